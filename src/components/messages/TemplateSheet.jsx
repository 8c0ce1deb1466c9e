// Edits one template, with placeholders inserted by a tap and a preview that follows the typing.
import { useState } from 'react';
import { View } from 'react-native';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { useBound } from '@/components/common/formFields.jsx';
import { keepWording, resetWording } from '@/data/messages/templates.js';
import { messageText, standardWording } from '@/i18n/messageText.js';
import { FILLED_IN, templateEntry, withPlaceholder } from '@/rules/templates.js';
import { useAcademy, useToday, writeBooks } from '@/state/database.js';
import { useWords, wordsNow } from '@/state/useLocale.js';
import {
  CORNER,
  GAP,
  Ink,
  Labelled,
  PushButton,
  TARGET,
  Touch,
  WritingBox,
  stylesFrom,
} from '@/ui/index.js';
import { InLanguage, SpeechBubble } from './InLanguage.jsx';
import { exampleFacts } from './exampleMessage.js';

export function WordingSheet({ kind, language, body }) {
  const { t } = useWords();
  const theirWords = wordsNow(language);
  const standard = standardWording(kind, theirWords);
  return (
    <FormSheet
      title={t(`wording.kinds.${kind}`)}
      detail={theirWords.t('common.thisLanguage')}
      schema={templateEntry}
      initial={{ body }}
      save={(typed) =>
        writeBooks(typed.body === standard ? resetWording : keepWording, { kind, language }, typed)
      }
    >
      {(form) => <WordingFields form={form} kind={kind} words={theirWords} standard={standard} />}
    </FormSheet>
  );
}

/** `words` are in the template's language. */
function WordingFields({ form, kind, words, standard }) {
  const { t } = useWords();
  const academy = useAcademy();
  const example = exampleFacts(kind, useToday(), words);
  const [{ error, ...box }, ref] = useBound({ form, name: 'body', label: t('wording.body') });
  const [selection, setSelection] = useState();

  function insertPlaceholder(name) {
    const { body, caret } = withPlaceholder(box.value, name, selection);
    box.onChange(body);
    setSelection({ start: caret });
  }

  return (
    <>
      <Labelled label={box.label} error={error}>
        <InLanguage language={words.language}>
          <WritingBox
            {...box}
            ref={ref}
            multiline
            rows={6}
            invalid={Boolean(error)}
            onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
          />
        </InLanguage>
      </Labelled>
      <PlaceholderChips names={FILLED_IN[kind]} onPick={insertPlaceholder} />
      <Labelled label={t('wording.preview')}>
        <SpeechBubble
          language={words.language}
          text={messageText(box.value, example, { words, academy })}
        />
      </Labelled>
      <PushButton
        kind="quiet"
        icon="refresh"
        title={t('wording.reset')}
        disabled={box.value === standard}
        onPress={() => box.onChange(standard)}
      />
    </>
  );
}

function PlaceholderChips({ names, onPick }) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Labelled label={t('wording.insert')}>
      <View style={styles.chips}>
        {names.map((name) => {
          const title = t(`wording.placeholders.${name}`);
          return (
            <Touch
              key={name}
              label={t('wording.insertOne', { name: title })}
              onPress={() => onPick(name)}
            >
              <View style={styles.chip}>
                <Ink kind="small" tone="brand" centred>
                  {title}
                </Ink>
              </View>
            </Touch>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = stylesFrom((palette) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: {
    minWidth: TARGET,
    paddingHorizontal: 10,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.pill,
    backgroundColor: palette.wash.brand,
  },
}));

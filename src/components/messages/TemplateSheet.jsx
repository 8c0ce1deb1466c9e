// Edits one template, with placeholders inserted by a tap and a preview that follows the typing.
import { useState } from 'react';
import { View } from 'react-native';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { useFormField } from '@/components/common/formFields.jsx';
import { deleteCustomTemplate, saveCustomTemplate } from '@/data/messages/templates.js';
import { defaultTemplate } from '@/i18n/messageText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { PLACEHOLDERS_BY_KIND, templateSchema, withPlaceholder } from '@/rules/templates.js';
import { runWrite } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import {
  AppButton,
  AppText,
  FieldFrame,
  GAP,
  InputBox,
  RADIUS,
  TOUCH_TARGET,
  Touchable,
  makeStyles,
} from '@/ui/index.js';
import { InLanguage } from './InLanguage.jsx';
import { TemplatePreview } from './TemplatePreview.jsx';

export function TemplateSheet({ kind, language, body }) {
  const { t } = useLocale();

  const standard = defaultTemplate(kind, getLocale(language));
  return (
    <FormSheet
      title={t(`templates.kinds.${kind}`)}
      detail={t(`templates.languages.${language}`)}
      schema={templateSchema}
      initial={{ body }}
      save={(typed) =>
        runWrite(
          typed.body === standard ? deleteCustomTemplate : saveCustomTemplate,
          { kind, language },
          typed,
        )
      }
    >
      {(form) => <TemplateFields form={form} kind={kind} language={language} standard={standard} />}
    </FormSheet>
  );
}

function TemplateFields({ form, kind, language, standard }) {
  const { t } = useLocale();

  const [{ error, ...box }, ref] = useFormField({ form, name: 'body', label: t('templates.body') });
  const [selection, setSelection] = useState();

  function insertPlaceholder(name) {
    const { body, caret } = withPlaceholder(box.value, name, selection);
    box.onChange(body);
    setSelection({ start: caret });
  }

  return (
    <>
      <FieldFrame label={box.label} error={error}>
        <InLanguage language={language}>
          <InputBox
            {...box}
            ref={ref}
            multiline
            rows={9}
            invalid={Boolean(error)}
            onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
          />
        </InLanguage>
      </FieldFrame>
      <PlaceholderChips names={PLACEHOLDERS_BY_KIND[kind]} onPick={insertPlaceholder} />
      <FieldFrame label={t('templates.preview')}>
        <TemplatePreview kind={kind} language={language} body={box.value} />
      </FieldFrame>
      <AppButton
        kind="quiet"
        icon="refresh"
        title={t('templates.reset')}
        disabled={box.value === standard}
        onPress={() => box.onChange(standard)}
      />
    </>
  );
}

function PlaceholderChips({ names, onPick }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <FieldFrame label={t('templates.insert')}>
      <View style={styles.chips}>
        {names.map((name) => {
          const title = t(`templates.placeholders.${name}`);
          return (
            <Touchable
              key={name}
              label={t('templates.insertOne', { name: title })}
              onPress={() => onPick(name)}
            >
              <View style={styles.chip}>
                <AppText kind="small" tone="brand" centered>
                  {title}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((palette) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: {
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: GAP.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.wash.brand,
  },
}));

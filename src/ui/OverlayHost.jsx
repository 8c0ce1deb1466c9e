// Draws the sheet, the dialog and the confirmation over the screens.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, Ink, Subheading } from './AppText.jsx';
import { Covered } from './Layer';
import { PushButton } from './buttons.jsx';
import { Down } from './layout.jsx';
import { useOverlays } from './overlays.js';
import { RaisedSheet } from './sheets.jsx';
import { stylesFrom } from './theme.jsx';
import { CORNER, GAP } from './tokens.js';
import { useBackKey } from './useBackKey';

const FLASH_MS = 2800;

export function Overlaid({ children }) {
  const { sheet, questions, flash } = useOverlays();
  const [question] = questions;
  return (
    <>
      <Covered covered={Boolean((sheet && !sheet.closing) || question)}>{children}</Covered>
      {sheet && (
        // A sheet on its way down takes no more taps, so a second tap cannot save again.
        <Covered key={sheet.key} covered={sheet.closing || Boolean(question)}>
          <RaisedSheet sheet={sheet} />
        </Covered>
      )}
      {question && <Question key={question.key} question={question} />}
      {flash && <Confirmation key={flash.key} text={flash.text} />}
    </>
  );
}

function Question({ question: { title, body, content, choices, dismiss, answer } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useBackKey(() => answer());
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
        <Subheading>{title}</Subheading>
        <ScrollView contentContainerStyle={styles.body} tabIndex={0}>
          {body ? <Ink>{body}</Ink> : null}
          {content}
        </ScrollView>
        <Down gap="sm">
          {choices.map(({ value, ...choice }) => (
            <PushButton key={choice.title} onPress={() => answer(value)} {...choice} />
          ))}
          <PushButton
            kind={choices.length ? 'quiet' : 'solid'}
            title={dismiss ?? t(choices.length ? 'common.cancel' : 'common.ok')}
            onPress={answer}
          />
        </Down>
      </View>
    </View>
  );
}

function Confirmation({ text }) {
  const clearOfStatusBar = { top: useSafeAreaInsets().top + GAP.sm };
  useEffect(() => {
    const timer = setTimeout(() => useOverlays.setState({ flash: null }), FLASH_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="status" aria-live="polite" style={[useStyles().flash, clearOfStatusBar]}>
      <Glyph name="checkmark-circle" size={20} tone="onFill" />
      <Ink kind="small" tone="onFill">
        {text}
      </Ink>
    </View>
  );
}

const useStyles = stylesFrom((palette) => ({
  scrim: { backgroundColor: palette.scrim, justifyContent: 'center', padding: GAP.lg },
  dialog: {
    maxHeight: '88%',
    gap: GAP.md,
    padding: GAP.lg,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  body: { gap: GAP.md },
  flash: {
    position: 'absolute',
    start: GAP.lg,
    end: GAP.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: 48,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.md,
    backgroundColor: palette.fill.good,
    boxShadow: '0 3px 10px #00000040',
    pointerEvents: 'none',
  },
}));

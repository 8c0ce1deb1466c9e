// Draws the sheet, the dialog and the confirmation over the screens.
import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../i18n/useLocale.js';
import { ActiveContext } from '../lib/activeContext.js';
import { AppIcon, AppText, Subheading } from './AppText.jsx';
import { Layer } from './Layer';
import { SheetHost } from './SheetHost.jsx';
import { TapShield } from './TapShield.jsx';
import { AppButton, Touchable } from './buttons.jsx';
import { VStack } from './layout.jsx';
import { useOverlays } from './overlays.js';
import { makeStyles } from './theme.jsx';
import { GAP, RADIUS, TOUCH_TARGET } from './tokens.js';
import { useBackKey } from './useBackKey';

const FOOTER_HEIGHT = 84;
const SNACKBAR_MS = 2800;
const SNACKBAR_WITH_ACTION_MS = 8000;

export function OverlayHost({ children }) {
  const { sheet, questions, snackbar } = useOverlays();
  const [question] = questions;
  return (
    <>
      <Layer covered={Boolean((sheet && !sheet.closing) || question)}>{children}</Layer>
      {sheet && (
        // A sheet on its way down takes no more taps, so a second tap cannot save again.
        <Layer key={sheet.key} covered={sheet.closing || Boolean(question)}>
          <ActiveContext value={!sheet.closing}>
            <SheetHost sheet={sheet} />
          </ActiveContext>
        </Layer>
      )}
      {question && <ChoiceDialog key={question.key} question={question} />}
      {snackbar && <Snackbar key={snackbar.key} text={snackbar.text} action={snackbar.action} />}
      <TapShield />
    </>
  );
}

function ChoiceDialog({ question }) {
  const { title, body, content, choices, dismiss, dismissKind, answer } = question;
  const { t } = useLocale();
  const styles = useStyles();
  useBackKey(() => answer());
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
        <Subheading>{title}</Subheading>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.body}
          tabIndex={0}
        >
          {body ? <AppText>{body}</AppText> : null}
          {content}
        </ScrollView>
        <VStack gap="sm">
          {choices.map(({ value, ...choice }) => (
            <AppButton key={choice.title} onPress={() => answer(value)} {...choice} />
          ))}
          <AppButton
            kind={dismissKind ?? (choices.length ? 'quiet' : 'solid')}
            title={dismiss ?? t(choices.length ? 'common.cancel' : 'common.ok')}
            onPress={answer}
          />
        </VStack>
      </View>
    </KeyboardAvoidingView>
  );
}

function hideSnackbar() {
  useOverlays.setState({ snackbar: null });
}

function Snackbar({ text, action }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // One with a button lies in the thumb's reach, clear of any footer. Others lie over the title.
  const place = action ? { bottom: insets.bottom + FOOTER_HEIGHT } : { top: insets.top + GAP.sm };
  useEffect(() => {
    const timer = setTimeout(hideSnackbar, action ? SNACKBAR_WITH_ACTION_MS : SNACKBAR_MS);
    return () => clearTimeout(timer);
  }, [action]);
  return (
    <View style={[styles.snackbar, place]}>
      <View role="status" aria-live="polite" style={styles.message}>
        <AppIcon name="checkmark-circle" size={20} tone="onFill" />
        <AppText kind="small" tone="onFill">
          {text}
        </AppText>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        >
          <AppText kind="strong" tone="onFill">
            {action.title}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim, justifyContent: 'center', padding: GAP.lg },
  dialog: {
    maxHeight: '88%',
    gap: GAP.md,
    padding: GAP.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  // With room for a field's focus ring.
  scroller: { marginHorizontal: -GAP.xs },
  body: { gap: GAP.md, paddingHorizontal: GAP.xs },

  snackbar: {
    position: 'absolute',
    start: GAP.lg,
    end: GAP.lg,
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    backgroundColor: palette.fill.good,
    boxShadow: '0 3px 10px #00000040',
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.sm,
    pointerEvents: 'none',
  },
  action: { paddingHorizontal: GAP.lg, borderStartWidth: 1, borderStartColor: '#FFFFFF55' },
}));

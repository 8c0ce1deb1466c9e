// A screen: the header, a body clear of the keyboard and the phone's bars, and a fixed footer.
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Ink } from './AppText.jsx';
import { GlyphButton } from './buttons.jsx';
import { Across, Down } from './layout.jsx';
import { agreesToDiscard } from './overlays.js';
import { stylesFrom } from './theme.jsx';
import { GAP } from './tokens.js';

/** Goes back, or Home from a screen that a link opened. */
export function leavePage() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * `tab` is for the five screens over the tab bar, which have no Back. `actions` are header buttons
 * as `{ icon, label, onPress }`. `pinned` stays above the body. The body is a `LongList` or a
 * `Scrolling`. While `unsaved`, leaving asks first.
 */
export function PageFrame({
  title,
  detail,
  tab,
  actions = [],
  unsaved = false,
  onDiscard,
  pinned,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const underStatusBar = { paddingTop: insets.top };
  const overHomeBar = { height: tab ? 0 : insets.bottom };

  usePreventRemove(unsaved, async ({ data }) => {
    if (!(await agreesToDiscard(t))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.header, underStatusBar]}>
        <Across gap="xs" style={[styles.bar, tab && styles.barWithoutBack]}>
          {!tab && (
            <GlyphButton
              icon="arrow-back"
              tone="onFill"
              label={t('common.back')}
              onPress={leavePage}
            />
          )}
          <Down grow>
            <Ink kind="figure" tone="onFill" role="heading" lines={1}>
              {title}
            </Ink>
            {detail ? (
              <Ink kind="secondary" tone="onFillSoft" lines={1}>
                {detail}
              </Ink>
            ) : null}
          </Down>
          {actions.map((action) => (
            <GlyphButton key={action.label} tone="onFill" {...action} />
          ))}
        </Across>
      </View>
      {pinned ? (
        <Down gap="xs" style={styles.pinned}>
          {pinned}
        </Down>
      ) : null}
      <Down grow>{children}</Down>
      {footer ? (
        <Down gap="sm" style={[styles.raised, styles.footer]}>
          {footer}
        </Down>
      ) : null}
      <View style={[overHomeBar, footer && styles.raised]} />
    </KeyboardAvoidingView>
  );
}

/** The body of a screen that is not a long list. */
export function Scrolling({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().content}>
      {children}
    </ScrollView>
  );
}

const useStyles = stylesFrom((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { backgroundColor: palette.header },
  bar: { minHeight: 64, padding: GAP.xs },
  barWithoutBack: { paddingStart: GAP.lg },
  pinned: {
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.md,
    paddingBottom: GAP.xs,
    marginBottom: -GAP.sm,
    backgroundColor: palette.page,
    zIndex: 1,
  },
  content: { padding: GAP.lg, gap: GAP.md },
  raised: { backgroundColor: palette.card },
  footer: {
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));

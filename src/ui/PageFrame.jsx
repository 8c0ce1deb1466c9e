// A screen: the header, a body clear of the keyboard and the phone's bars, and a fixed footer.
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../i18n/useLocale.js';
import { AppText } from './AppText.jsx';
import { DetailLine } from './DetailLine.jsx';
import { IconOnlyButton } from './buttons.jsx';
import { HStack, VStack } from './layout.jsx';
import { confirmDiscard } from './overlays.js';
import { makeStyles } from './theme.jsx';
import { GAP } from './tokens.js';

const TITLE_LETTERS = 26;
const LETTERS_PER_ACTION = 4;

/** Goes back, or Home from a screen that a link opened. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * `tab` is for the five screens over the tab bar, which have no Back. `actions` are header buttons
 * as `{ icon, label, onPress }`. `pinned` stays above the body. The body is a `VirtualList` or a
 * `ScrollBody`. While `unsaved`, leaving asks first.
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
  const { t } = useLocale();
  const styles = useStyles();

  const insets = useSafeAreaInsets();
  // A long name is set smaller, on two lines, since the page shows it nowhere else.
  const long = title?.length > TITLE_LETTERS - LETTERS_PER_ACTION * actions.length;
  const underStatusBar = { paddingTop: insets.top };
  const overHomeBar = { height: tab ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {unsaved && <AskBeforeLeaving onDiscard={onDiscard} />}
      <View style={[styles.header, underStatusBar]}>
        <HStack gap="xs" style={[styles.bar, tab && styles.barWithoutBack]}>
          {!tab && (
            <IconOnlyButton
              icon="arrow-back"
              tone="onFill"
              label={t('common.back')}
              onPress={goBack}
            />
          )}
          <VStack grow>
            <AppText
              kind={long ? 'heading' : 'figure'}
              tone="onFill"
              role="heading"
              lines={long ? 2 : 1}
            >
              {title}
            </AppText>
            <DetailLine text={detail} tone="onFillSoft" />
          </VStack>
          {actions.map((action) => (
            <IconOnlyButton key={action.label} tone="onFill" {...action} />
          ))}
        </HStack>
      </View>
      {pinned ? (
        <VStack gap="xs" style={styles.pinned}>
          {pinned}
        </VStack>
      ) : null}
      <VStack grow>{children}</VStack>
      {footer ? (
        <VStack gap="sm" style={[styles.raised, styles.footer]}>
          {footer}
        </VStack>
      ) : null}
      <View style={[overHomeBar, footer && styles.raised]} />
    </KeyboardAvoidingView>
  );
}

// Apart from the frame, because whatever uses this hook is redrawn at each move between screens.
function AskBeforeLeaving({ onDiscard }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  usePreventRemove(true, async ({ data }) => {
    if (!(await confirmDiscard(t))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
  return null;
}

/** The body of a screen that is not a long list. */
export function ScrollBody({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().content}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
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

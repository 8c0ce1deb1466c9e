// The bottom sheet. It is drawn in the app's own tree, not a modal, so that dialogs, the share
// sheet and the camera can open over it at any moment.
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLocale } from '../i18n/useLocale.js';
import { AppText, Subheading } from './AppText.jsx';
import { acceptTap } from './TapShield.jsx';
import { IconOnlyButton } from './buttons.jsx';
import { HStack, ListGroup, VStack } from './layout.jsx';
import { ListItem } from './lists.jsx';
import { closeSheet, confirmDiscard, useOverlays } from './overlays.js';
import { makeStyles } from './theme.jsx';
import { GAP, RADIUS } from './tokens.js';
import { useBackKey } from './useBackKey';

const SheetContext = createContext(null);
const BACKDROP = { accessible: false, focusable: false, tabIndex: -1 };

export function SheetHost({ sheet: { key, Content, props, closing } }) {
  const { t } = useLocale();
  const actionSheet = useRef(null);
  const unsaved = useRef(false);
  const controls = useMemo(
    () => ({
      setUnsaved: (value) => void (unsaved.current = value),
      async dismiss() {
        if (!unsaved.current || (await confirmDiscard(t))) closeSheet();
      },
    }),
    [t],
  );
  const { dismiss } = controls;

  useEffect(() => {
    if (closing) actionSheet.current.hide();
    else actionSheet.current.show();
  }, [closing]);

  useBackKey(dismiss);

  return (
    // Only sheets use gestures. At the app's root, this would load Reanimated before Home is drawn.
    <GestureHandlerRootView>
      <ActionSheet
        ref={actionSheet}
        isModal={false}
        closeOnPressBack={false}
        closeOnTouchBackdrop={false}
        onTouchBackdrop={(event) => acceptTap(event) && dismiss()}
        onClose={() =>
          useOverlays.setState(({ sheet }) => ({ sheet: sheet?.key === key ? null : sheet }))
        }
        defaultOverlayOpacity={0.4}
        backdropProps={BACKDROP}
        containerStyle={useStyles().container}
      >
        <SheetContext value={controls}>
          <Content {...props} />
        </SheetContext>
      </ActionSheet>
    </GestureHandlerRootView>
  );
}

/** A sheet's heading, scrolling body and fixed `footer`. While `unsaved`, closing asks first. */
export function SheetFrame({ title, detail, lead, unsaved = false, footer, children }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { dismiss, setUnsaved } = useContext(SheetContext);
  useEffect(() => setUnsaved(unsaved), [setUnsaved, unsaved]);
  return (
    <View role="dialog" aria-label={title} aria-modal style={styles.frame}>
      <HStack gap="md" style={styles.heading}>
        {lead}
        <VStack grow>
          <Subheading lines={2}>{title}</Subheading>
          {detail ? <AppText kind="secondary">{detail}</AppText> : null}
        </VStack>
        <IconOnlyButton icon="close" tone="secondary" label={t('common.close')} onPress={dismiss} />
      </HStack>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
        tabIndex={0}
      >
        {children}
      </ScrollView>
      {footer ? (
        <VStack gap="sm" style={styles.footer}>
          {footer}
        </VStack>
      ) : null}
    </View>
  );
}

/** A card of `actions`, each a ListItem's props. Falsy ones are left out. */
export function ActionList({ actions }) {
  return (
    <ListGroup>
      {actions.filter(Boolean).map((action) => (
        <ListItem key={action.title} trail={null} {...action} />
      ))}
    </ListGroup>
  );
}

const useStyles = makeStyles((palette) => ({
  container: {
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  frame: { flexShrink: 1 },
  heading: { paddingStart: GAP.lg, paddingEnd: GAP.xs, paddingTop: GAP.md, paddingBottom: GAP.xs },
  body: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingTop: GAP.xs, paddingBottom: GAP.md },
  footer: {
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));

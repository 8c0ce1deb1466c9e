// The bottom sheet. It is drawn in the app's own tree, not a modal, so that dialogs, the share
// sheet and the camera can open over it at any moment.
import { useEffect, useMemo, useRef } from 'react';
import ActionSheet from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLocale } from '../i18n/useLocale.js';
import { acceptTap } from './TapShield.jsx';
import { closeSheet, confirmDiscard, useOverlays } from './overlays.js';
import { SheetContext } from './sheets.jsx';
import { makeStyles } from './theme.jsx';
import { RADIUS } from './tokens.js';
import { useBackKey } from './useBackKey';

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

const useStyles = makeStyles((palette) => ({
  container: {
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
}));

// The bottom sheet. It is drawn in the app's own tree, not a modal, so that dialogs, the share
// sheet and the camera can open over it at any moment.
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { Ink, Subheading } from './AppText.jsx';
import { GlyphButton } from './buttons.jsx';
import { Across, Down, Ruled } from './layout.jsx';
import { ListLine } from './lists.jsx';
import { agreesToDiscard, lowerSheet, useOverlays } from './overlays.js';
import { stylesFrom } from './theme.jsx';
import { CORNER, GAP } from './tokens.js';
import { useBackKey } from './useBackKey';

const Sheet = createContext(null);
const BACKDROP = { accessible: false, focusable: false, tabIndex: -1 };

export function RaisedSheet({ sheet: { key, Content, props, closing } }) {
  const { t } = useTranslation();
  const drawer = useRef(null);
  const [unsaved, setUnsaved] = useState(false);

  useEffect(() => {
    if (closing) drawer.current.hide();
    else drawer.current.show();
  }, [closing]);

  async function dismiss() {
    if (!unsaved || (await agreesToDiscard(t))) lowerSheet();
  }
  useBackKey(dismiss);

  return (
    <ActionSheet
      ref={drawer}
      isModal={false}
      closeOnPressBack={false}
      closeOnTouchBackdrop={false}
      onTouchBackdrop={dismiss}
      onClose={() =>
        useOverlays.setState(({ sheet }) => ({ sheet: sheet?.key === key ? null : sheet }))
      }
      defaultOverlayOpacity={0.4}
      backdropProps={BACKDROP}
      containerStyle={useStyles().drawer}
    >
      <Sheet value={{ dismiss, setUnsaved }}>
        <Content {...props} />
      </Sheet>
    </ActionSheet>
  );
}

/** A sheet's heading, scrolling body and fixed `footer`. While `unsaved`, closing asks first. */
export function SheetFrame({ title, detail, lead, unsaved = false, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dismiss, setUnsaved } = useContext(Sheet);
  useEffect(() => setUnsaved(unsaved), [setUnsaved, unsaved]);
  return (
    <View role="dialog" aria-label={title} aria-modal style={styles.frame}>
      <Across gap="md" style={styles.heading}>
        {lead}
        <Down grow>
          <Subheading lines={2}>{title}</Subheading>
          {detail ? <Ink kind="secondary">{detail}</Ink> : null}
        </Down>
        <GlyphButton icon="close" tone="secondary" label={t('common.close')} onPress={dismiss} />
      </Across>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
        tabIndex={0}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Down gap="sm" style={styles.footer}>
          {footer}
        </Down>
      ) : null}
    </View>
  );
}

/** A card of `actions`, each a ListLine's props. Falsy ones are left out. */
export function ActionList({ actions }) {
  return (
    <Ruled>
      {actions.filter(Boolean).map((action) => (
        <ListLine key={action.title} trail={null} {...action} />
      ))}
    </Ruled>
  );
}

const useStyles = stylesFrom((palette) => ({
  drawer: {
    backgroundColor: palette.card,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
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

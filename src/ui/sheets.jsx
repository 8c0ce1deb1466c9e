// What goes inside a bottom sheet: its frame, and a list of actions.
import { createContext, useContext, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { AppText, Subheading } from './AppText.jsx';
import { IconOnlyButton } from './buttons.jsx';
import { HStack, ListGroup, VStack } from './layout.jsx';
import { ListItem } from './lists.jsx';
import { makeStyles } from './theme.jsx';
import { GAP } from './tokens.js';

/** `{ dismiss, setUnsaved }`, from the `SheetHost`. */
export const SheetContext = createContext(null);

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

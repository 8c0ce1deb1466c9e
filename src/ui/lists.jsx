// Rows, and the virtualised list that draws them as one card.
import { isValidElement, memo } from 'react';
import { Dimensions, FlatList, View } from 'react-native';
import { AppIcon, AppText } from './AppText.jsx';
import { DetailLine } from './DetailLine.jsx';
import { Touchable } from './buttons.jsx';
import { VStack } from './layout.jsx';
import { makeStyles } from './theme.jsx';
import { GAP, RADIUS, TOUCH_TARGET } from './tokens.js';

/**
 * A title over a `detail` (text or an element), between `lead` (or an `icon`) and `trail`. With `onPress` and no `trail`
 * it ends in a chevron. With `ticked` true or false it is a checkbox.
 */
export function ListItem({
  title,
  detail,
  icon,
  lead,
  trail,
  tone,
  struck,
  ticked,
  onPress,
  ...touch
}) {
  const styles = useStyles();
  const tickable = ticked !== undefined;
  const content = (
    <>
      {tickable && (
        <AppIcon
          name={ticked ? 'checkbox' : 'square-outline'}
          size={24}
          tone={ticked ? 'brand' : 'secondary'}
        />
      )}
      {icon ? <AppIcon name={icon} tone={tone ?? 'brand'} /> : lead}
      <VStack style={styles.titles}>
        <AppText kind="strong" tone={tone} lines={2} struck={struck}>
          {title}
        </AppText>
        {detailElement(detail, Boolean(lead))}
      </VStack>
      {trail === undefined && onPress && !tickable ? (
        <AppIcon name="chevron-forward" size={18} />
      ) : (
        trail
      )}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.line} testID={touch.testID}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={tickable ? 'checkbox' : 'button'}
      aria-checked={ticked}
      onPress={onPress}
      style={styles.line}
      {...touch}
    >
      {content}
    </Touchable>
  );
}

function detailElement(detail, oneLine) {
  if (!detail || isValidElement(detail)) return detail || null;
  return oneLine ? <DetailLine text={detail} /> : <AppText kind="secondary">{detail}</AppText>;
}

/** A row that is one choice of several, inside a `radiogroup`. */
export function RadioItem({ chosen, trail = null, ...line }) {
  const icon = chosen ? 'radio-button-on' : 'radio-button-off';
  return <ListItem role="radio" aria-checked={chosen} icon={icon} trail={trail} {...line} />;
}

/** One row's slice of the list's card. */
export function ListItemFrame({ index, count, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
    </View>
  );
}

// The least that a screen's bars take of its height, and a list's header or controls again.
const BARS_HEIGHT = 140;

/**
 * The props that every long list shares. `header` scrolls with the rows. `rowHeight` is a row's
 * least height. From it, and whether the list is `underControls`, only a screenful is drawn at first.
 */
export function useListProps({
  items,
  keyOf = (item) => item.id,
  header,
  footer,
  empty,
  more,
  floating,
  rowHeight = 60,
  underControls = Boolean(header),
}) {
  const room = Dimensions.get('window').height - BARS_HEIGHT * (underControls ? 2 : 1);
  const styles = useStyles();
  return {
    data: items,
    keyExtractor: (item) => String(keyOf(item)),
    ListHeaderComponent: header ? (
      <VStack gap="md" style={styles.header}>
        {header}
      </VStack>
    ) : null,
    ListFooterComponent: footer ? (
      <VStack gap="md" style={styles.footer}>
        {footer}
      </VStack>
    ) : null,
    ListEmptyComponent: empty,
    onEndReached: more && (() => more(items.length)),
    onEndReachedThreshold: 1,
    initialNumToRender: Math.max(1, Math.ceil(room / rowHeight)),
    windowSize: 3,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, floating && styles.underFloating],
  };
}

/**
 * Draws `items` with `renderRow(item, index)`. It also takes `header`, `footer`, `empty`, `keyOf`,
 * `more` from `usePagedRead`, `floating` to clear a floating button, and FlatList's own `list` props.
 */
export function VirtualList({ renderRow, list, ...shared }) {
  return (
    <FlatList
      {...useListProps(shared)}
      renderItem={({ item, index }) => (
        <VirtualRow item={item} index={index} count={shared.items.length} renderRow={renderRow} />
      )}
      {...list}
    />
  );
}

// A list asks for all its rows again whenever it draws a few more.
const VirtualRow = memo(function VirtualRow({ item, index, count, renderRow }) {
  return (
    <ListItemFrame index={index} count={count}>
      {renderRow(item, index)}
    </ListItemFrame>
  );
});

const useStyles = makeStyles((palette) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.md,
    minHeight: TOUCH_TARGET + GAP.xs,
    paddingHorizontal: GAP.md,
    paddingVertical: 10,
  },
  // With less room than this for a name, the row's end drops to a line of its own.
  titles: { flexGrow: 1, flexBasis: 104, minWidth: 0 },
  slice: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  header: { marginBottom: GAP.md },
  footer: { marginTop: GAP.md },
  content: { padding: GAP.lg },
  underFloating: { paddingBottom: 84 },
}));

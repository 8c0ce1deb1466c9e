// Rows, and the virtualised list that draws them as one card.
import { FlatList, View } from 'react-native';
import { Glyph, Ink } from './AppText.jsx';
import { Touch } from './buttons.jsx';
import { Down } from './layout.jsx';
import { stylesFrom } from './theme.jsx';
import { CORNER, GAP, TARGET } from './tokens.js';

/**
 * A title over a `detail`, between `lead` (or an `icon`) and `trail`. With `onPress` and no `trail`
 * it ends in a chevron. With `ticked` true or false it is a checkbox.
 */
export function ListLine({ title, detail, icon, lead, trail, tone, ticked, onPress, ...touch }) {
  const styles = useStyles();
  const tickable = ticked !== undefined;
  const content = (
    <>
      {tickable && (
        <Glyph
          name={ticked ? 'checkbox' : 'square-outline'}
          size={24}
          tone={ticked ? 'brand' : 'secondary'}
        />
      )}
      {icon ? <Glyph name={icon} tone={tone ?? 'brand'} /> : lead}
      <Down style={styles.titles}>
        <Ink kind="strong" tone={tone} lines={2}>
          {title}
        </Ink>
        {detail ? (
          <Ink kind="secondary" lines={lead ? 1 : undefined}>
            {detail}
          </Ink>
        ) : null}
      </Down>
      {trail === undefined && onPress && !tickable ? (
        <Glyph name="chevron-forward" size={18} />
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
    <Touch
      role={tickable ? 'checkbox' : 'button'}
      aria-checked={ticked}
      onPress={onPress}
      style={styles.line}
      {...touch}
    >
      {content}
    </Touch>
  );
}

/** A row that is one choice of several, inside a `radiogroup`. */
export function RadioLine({ chosen, trail = null, ...line }) {
  const icon = chosen ? 'radio-button-on' : 'radio-button-off';
  return <ListLine role="radio" aria-checked={chosen} icon={icon} trail={trail} {...line} />;
}

/** One row's slice of the list's card. */
export function CardSlice({ index, count, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
    </View>
  );
}

/** The props that every long list shares. `header` scrolls with the rows. */
export function useListProps({
  items,
  keyOf = (item) => item.id,
  header,
  footer,
  empty,
  more,
  floating,
}) {
  const styles = useStyles();
  return {
    data: items,
    keyExtractor: (item) => String(keyOf(item)),
    ListHeaderComponent: header ? (
      <Down gap="md" style={styles.header}>
        {header}
      </Down>
    ) : null,
    ListFooterComponent: footer ? (
      <Down gap="md" style={styles.footer}>
        {footer}
      </Down>
    ) : null,
    ListEmptyComponent: empty,
    onEndReached: more && (() => more(items.length)),
    onEndReachedThreshold: 1,
    initialNumToRender: 10,
    windowSize: 5,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, floating && styles.underFloating],
  };
}

/**
 * Draws `items` with `renderLine(item, index)`. It also takes `header`, `footer`, `empty`, `keyOf`,
 * `more` from `usePagedRead`, `floating` to clear a floating button, and FlatList's own `list` props.
 */
export function LongList({ renderLine, list, ...shared }) {
  return (
    <FlatList
      {...useListProps(shared)}
      renderItem={({ item, index }) => (
        <CardSlice index={index} count={shared.items.length}>
          {renderLine(item, index)}
        </CardSlice>
      )}
      {...list}
    />
  );
}

const useStyles = stylesFrom((palette) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.md,
    minHeight: TARGET + GAP.xs,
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
  first: { borderTopWidth: 1, borderTopLeftRadius: CORNER.md, borderTopRightRadius: CORNER.md },
  last: { borderBottomLeftRadius: CORNER.md, borderBottomRightRadius: CORNER.md },
  header: { marginBottom: GAP.md },
  footer: { marginTop: GAP.md },
  content: { padding: GAP.lg },
  underFloating: { paddingBottom: 84 },
}));

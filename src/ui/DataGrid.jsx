// A table that scrolls both ways, with its names and its headings always in view. The names stand
// outside the part that scrolls sideways, so nothing depends on the direction of writing.
import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { Animated, Platform, ScrollView, View, useWindowDimensions } from 'react-native';
import { sumBy } from '../lib/lists.js';
import { GridCell, GridHeading, GridName } from './gridCells.jsx';
import { makeStyles, useTheme } from './theme.jsx';
import { GAP, TOUCH_TARGET } from './tokens.js';

const ROW_HEIGHT = 56;
const NAME_WIDTH = 132;
const LETTER_WIDTH = 8;
// Rows are drawn this many at a time, and as many again beyond each edge of the screen.
const BATCH = 5;

/**
 * Fills the body of a page. `corner` heads the names.
 * - `columns` are `{ key, title, detail?, width?, marked? }`; a `marked` one has the gold edge.
 * - `rows` are `{ key, title, detail?, tone?, onPress?, cells }`; `tone` colours the detail.
 * - `cells` has for each column null, or `{ text, detail?, tone?, label?, onPress? }`.
 *
 * With `fromEnd` it opens on its last columns.
 */
export function DataGrid({ label, corner, columns, rows, fromEnd }) {
  const styles = useStyles();
  const { rtl } = useTheme();
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  const sizes = useMemo(() => sizesOf(columns, scale), [columns, scale]);
  const { drawn, space, pinned, onScroll, onLayout } = useRowsInView(rows, sizes.row.height);
  // The columns out of view are drawn a moment after those in view.
  const complete = useDeferredValue(true, false);
  const span = useMemo(
    () => columnsWithin(complete ? Infinity : screenWidth, sizes, fromEnd),
    [complete, screenWidth, sizes, fromEnd],
  );
  const across = useRef(null);
  const showEnd = (width) => across.current.scrollTo({ x: rtl ? -width : width, animated: false });

  return (
    <Animated.ScrollView
      role="group"
      aria-label={label}
      onScroll={onScroll}
      onLayout={onLayout}
      scrollEventThrottle={16}
      style={styles.grid}
      contentContainerStyle={styles.row}
    >
      <View style={[styles.names, sizes.names]}>
        <Animated.View style={[styles.headings, sizes.heading, pinned]}>
          <GridHeading corner title={corner} />
        </Animated.View>
        <View style={space}>
          {drawn.map((row) => (
            <GridName key={row.key} row={row} size={sizes.row} letters={sizes.letters} />
          ))}
        </View>
      </View>
      <ScrollView
        ref={across}
        horizontal
        tabIndex={0}
        onContentSizeChange={fromEnd ? showEnd : undefined}
        style={styles.across}
        contentContainerStyle={styles.columns}
      >
        <Animated.View style={[styles.headings, sizes.heading, pinned]}>
          {columns.map(({ key, ...column }, index) => (
            <GridHeading key={key} {...column} size={sizes.columns[index]} />
          ))}
        </Animated.View>
        <View style={space}>
          {drawn.map((row) => (
            <GridCells key={row.key} cells={row.cells} sizes={sizes} span={span} />
          ))}
        </View>
      </ScrollView>
    </Animated.ScrollView>
  );
}

/** What stands above a grid, within the page's margins. */
export function GridControls({ children }) {
  return <View style={useStyles().controls}>{children}</View>;
}

function sizesOf(columns, scale) {
  const nameWidth = NAME_WIDTH * Math.min(scale, 1.15);
  return {
    heading: { height: Math.round(TOUCH_TARGET * scale) },
    row: { height: Math.round(ROW_HEIGHT * scale) },
    names: { width: nameWidth },
    letters: nameWidth / (LETTER_WIDTH * scale),
    columns: columns.map(({ width = TOUCH_TARGET }) => ({ width: width * scale, flexGrow: 1 })),
  };
}

/** The columns `from` and `to` that show on a screen of this width, and a style for the `gap` before. */
function columnsWithin(screenWidth, { names, columns }, fromEnd) {
  let room = screenWidth - names.width;
  let count = 0;
  for (; count < columns.length && room > 0; count += 1)
    room -= columns.at(fromEnd ? -1 - count : count).width;
  const from = fromEnd ? columns.length - count : 0;
  return {
    from,
    to: from + count,
    gap: { paddingStart: sumBy(columns.slice(0, from), ({ width }) => width) },
  };
}

/** The rows to be `drawn`, the `space` that the others would take, and a style to stay `pinned`. */
function useRowsInView(rows, rowHeight) {
  const [height, setHeight] = useState(BATCH * ROW_HEIGHT);
  const [batch, setBatch] = useState(0);
  const scrolling = useMemo(() => {
    const y = new Animated.Value(0);
    return {
      pinned: { transform: [{ translateY: y }] },
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { y } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }) =>
          setBatch(Math.floor(nativeEvent.contentOffset.y / rowHeight / BATCH)),
      }),
    };
  }, [rowHeight]);
  const first = Math.max(0, Math.min((batch - 1) * BATCH, rows.length - BATCH));
  return {
    ...scrolling,
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height || height),
    drawn: rows.slice(first, (batch + 1) * BATCH + Math.ceil(height / rowHeight)),
    space: { height: rows.length * rowHeight, paddingTop: first * rowHeight },
  };
}

const GridCells = memo(function GridCells({ cells, sizes, span: { from, to, gap } }) {
  return (
    <View style={[useStyles().row, sizes.row, gap]}>
      {cells.map(
        (cell, index) =>
          index >= from &&
          index < to && <GridCell key={index} {...cell} size={sizes.columns[index]} />,
      )}
    </View>
  );
});

const useStyles = makeStyles((palette) => ({
  controls: { gap: GAP.sm, paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  grid: { borderTopWidth: 1, borderTopColor: palette.border },
  row: { flexDirection: 'row' },
  names: { backgroundColor: palette.card, borderEndWidth: 1, borderEndColor: palette.outline },
  across: { flex: 1, backgroundColor: palette.card },
  columns: { flexDirection: 'column', flexGrow: 1 },
  headings: {
    flexDirection: 'row',
    zIndex: 1,
    backgroundColor: palette.wash.brand,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
}));

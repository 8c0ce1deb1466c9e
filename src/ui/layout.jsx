// Rows, columns and cards, so that screens need few styles of their own.
import { Children, Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Subheading } from './AppText.jsx';
import { makeStyles } from './theme.jsx';
import { GAP, RADIUS } from './tokens.js';

/** A row. `even` gives its children equal widths, aligned at the top. */
export function HStack({ gap = 'sm', wrap, spread, even, grow, style, children }) {
  return (
    <View
      style={[
        plain.row,
        gaps[gap],
        wrap && plain.wrap,
        spread && plain.spread,
        even && plain.top,
        grow && plain.grow,
        style,
      ]}
    >
      {even
        ? Children.map(children, (child) => child && <View style={plain.grow}>{child}</View>)
        : children}
    </View>
  );
}

/** A column. `align` is 'start', 'center' or 'end'; without it, children fill the width. */
export function VStack({ gap, align, grow, style, ...view }) {
  return <View style={[gaps[gap], plain[align], grow && plain.grow, style]} {...view} />;
}

/** A flat, bordered card. `today` gives it the gold edge. */
export function Surface({ today, style, ...view }) {
  const styles = useStyles();
  return <View style={[styles.surface, plain.padded, today && styles.today, style]} {...view} />;
}

/** A card of a few rows with a line between each. A list that can grow long uses `VirtualList`. */
export function ListGroup({ children, ...view }) {
  const styles = useStyles();
  return (
    <View style={styles.surface} {...view}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export const Separator = memo(function Separator() {
  return <View style={useStyles().line} />;
});

/** A heading over its content. */
export function TitledSection({ title, children }) {
  return (
    <VStack gap="sm">
      <Subheading>{title}</Subheading>
      {children}
    </VStack>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(GAP).map(([name, gap]) => [name, { gap }])),
);

const plain = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'stretch' },
  grow: { flex: 1, minWidth: 0 },
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  padded: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md, gap: GAP.sm },
});

const useStyles = makeStyles((palette) => ({
  surface: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  today: { borderStartWidth: 4, borderStartColor: palette.fill.gold },
  line: { height: 1, backgroundColor: palette.border },
}));

// The three kinds of box in a DataGrid: a heading, a name and a cell.
import { memo } from 'react';
import { View } from 'react-native';
import { scriptOf } from '../lib/scripts.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './buttons.jsx';
import { makeStyles } from './theme.jsx';
import { GAP } from './tokens.js';

export const GridHeading = memo(function GridHeading({ title, detail, marked, corner, size }) {
  const styles = useStyles();
  return (
    <View style={[styles.heading, corner && styles.inset, marked && styles.marked, size]}>
      <AppText kind="small" tone="brand" centered={!corner} lines={1}>
        {title}
      </AppText>
      {detail ? (
        <AppText kind="label" tone="text" centered lines={1} style={styles.fine}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
});

/** A name as one line or two. The second is filled first, since names differ most at their ends. */
function nameLines(name, letters) {
  const words = name.split(' ');
  let end = words.pop();
  while (words.length > 0 && `${words.at(-1)} ${end}`.length <= letters)
    end = `${words.pop()} ${end}`;
  return words.length > 0 ? [words.join(' '), end] : [end];
}

/** About so many `letters` fit on a line. */
export const GridName = memo(function GridName({
  row: { title, detail, tone, onPress },
  size,
  letters,
}) {
  const styles = useStyles();
  const tight = (text) => (scriptOf(text) === 'latin' ? styles.tight : styles.tightUrdu);
  return (
    <GridBox onPress={onPress} style={[styles.box, styles.inset, size]}>
      {nameLines(title, letters).map((line, index) => (
        <AppText key={index} kind="small" lines={1} style={tight(line)}>
          {line}
        </AppText>
      ))}
      {detail ? (
        <AppText kind="label" tone={tone} lines={1} style={[tight(detail), styles.fine]}>
          {detail}
        </AppText>
      ) : null}
    </GridBox>
  );
});

export const GridCell = memo(function GridCell({ text, detail, tone, size, ...box }) {
  const styles = useStyles();
  return (
    <GridBox style={[styles.box, styles.cell, styles[tone], size]} {...box}>
      <AppText kind={text?.length === 1 ? 'strong' : 'small'} tone={tone} centered lines={1}>
        {text}
      </AppText>
      {detail ? (
        <AppText kind="label" tone={tone} centered lines={1} style={styles.fine}>
          {detail}
        </AppText>
      ) : null}
    </GridBox>
  );
});

function GridBox({ label, onPress, ...view }) {
  if (onPress) return <Touchable label={label} onPress={onPress} {...view} />;
  return label ? <View accessible role="group" aria-label={label} {...view} /> : <View {...view} />;
}

const useStyles = makeStyles((palette, rtl) => ({
  // Only what needs attention is tinted, so that it stands out from a full grid.
  bad: { backgroundColor: palette.wash.bad },
  warn: { backgroundColor: palette.wash.warn },
  info: { backgroundColor: palette.wash.info },
  heading: { justifyContent: 'center', paddingHorizontal: 2 },
  marked: { borderBottomWidth: 3, borderBottomColor: palette.fill.gold, paddingTop: 3 },
  box: { justifyContent: 'center', borderBottomWidth: 1, borderColor: palette.border },
  cell: { borderEndWidth: 1 },
  inset: { paddingStart: GAP.md, paddingEnd: GAP.xs },
  // Three lines share a row by overlapping the room above and below their letters.
  tight: { flexShrink: 0, marginVertical: -1 },
  tightUrdu: { flexShrink: 0, marginVertical: -2 },
  fine: { fontSize: rtl ? 12 : 11 },
}));

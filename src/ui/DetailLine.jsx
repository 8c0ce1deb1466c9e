// One line of details under a title, as `joinDetails` writes them.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { URDU_LETTER } from '../lib/scripts.js';
import { AppText } from './AppText.jsx';
import { HStack } from './layout.jsx';

const BETWEEN_DETAILS = /\u200F? (·) /;

/**
 * Cut as one text, a line in two scripts would lose the start of a name. So each detail is then its
 * own text, and the longest is cut at its own end. With `keepsEnd`, the first is always the one cut.
 */
export const DetailLine = memo(function DetailLine({ text, keepsEnd, style, ...props }) {
  if (!text) return null;
  const apart = keepsEnd || (URDU_LETTER.test(text) && /[a-z]{3}/i.test(text));
  const parts = apart ? text.split(BETWEEN_DETAILS) : [text];
  const lengths = parts.map(({ length }) => length);
  const cutAt = keepsEnd ? 0 : lengths.indexOf(Math.max(...lengths));
  const uncut = parts.length > 3 ? styles.oneOfMany : styles.oneOfTwo;
  const texts = parts.map((part, at) => (
    <AppText
      key={at}
      kind="secondary"
      lines={1}
      style={at === cutAt ? style : [uncut, style]}
      {...props}
    >
      {part}
    </AppText>
  ));
  return texts.length > 1 ? (
    <HStack gap="xs" style={styles.row}>
      {texts}
    </HStack>
  ) : (
    texts
  );
});

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  oneOfTwo: { flexShrink: 0, maxWidth: '70%' },
  oneOfMany: { flexShrink: 0, maxWidth: '38%' },
});

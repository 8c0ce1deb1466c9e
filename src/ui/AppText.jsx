// All text and icons.
import { Ionicons } from '@react-native-vector-icons/ionicons';
import { Children, isValidElement, memo } from 'react';
import { Platform, Text } from 'react-native';
import { keepNumbersInOrder, scriptOf, splitAtUrdu } from '../lib/scripts.js';
import { makeStyles, typeface, useTheme } from './theme.jsx';
import { TONES, TYPE } from './tokens.js';

/** `kind` is a key of TYPE and `tone` a colour of the palette. `grow` takes a row's spare width. */
export const AppText = memo(function AppText({
  kind = 'body',
  tone,
  centered,
  grow,
  struck,
  lines,
  style,
  children,
  ...props
}) {
  const { rtl } = useTheme();
  const styles = useStyles();
  const usual = kind === 'secondary' || kind === 'label' ? 'secondary' : 'text';
  const text = plainTextOf(children);
  const script = text === null ? (rtl ? 'urdu' : 'latin') : scriptOf(text);
  const inOrder =
    text !== null && (rtl || script === 'mixed') ? keepNumbersInOrder(text) : children;
  // Text that may be cut short runs in its own direction, so that it is cut at its own end.
  const ownDirection = lines && (script === 'urdu' || (script === 'latin' && /[a-z]/i.test(text)));
  return (
    <Text
      numberOfLines={lines}
      style={[
        styles.any,
        styles[`${kind}-${script}`],
        styles[`${tone ?? usual}-tone`],
        ownDirection && styles[script],
        centered && styles.centered,
        grow && styles.grow,
        struck && styles.struck,
        style,
      ]}
      {...props}
    >
      {script === 'mixed'
        ? splitAtUrdu(inOrder).map((piece, at) =>
            at % 2 ? (
              <Text key={at} style={styles[`${kind}-urdu`]}>
                {piece}
              </Text>
            ) : (
              piece
            ),
          )
        : inOrder}
    </Text>
  );
});

/** Null if there is an element among the children. */
function plainTextOf(children) {
  if (typeof children === 'string') return children;
  const pieces = Children.toArray(children);
  return pieces.some(isValidElement) ? null : pieces.join('');
}

/** The title of a card, a section, a sheet or a dialog. */
export function Subheading(text) {
  return <AppText kind="heading" role="heading" aria-level={2} {...text} />;
}

/** An Ionicons icon. Those named back or forward turn round in Urdu. */
export const AppIcon = memo(function AppIcon({ name, size = 22, tone = 'secondary' }) {
  const { palette, rtl } = useTheme();
  const facing = rtl
    ? name.replace(/back|forward/, (way) => (way === 'back' ? 'forward' : 'back'))
    : name;
  return <Ionicons name={facing} size={size} color={palette[tone]} aria-hidden />;
});

/** Latin letters and digits are in the phone's own sans face, whatever stands around them. */
function facesOf(kind) {
  const [latin, urdu] = [typeface(kind, false), { ...typeface(kind, true), fontWeight: '400' }];
  const lineHeight = Math.round(urdu.fontSize * 1.6);
  return [
    [`${kind}-latin`, { ...latin, lineHeight: Math.round(latin.fontSize * 1.35) }],
    [`${kind}-urdu`, { ...urdu, lineHeight }],
    [`${kind}-mixed`, { ...latin, lineHeight }],
  ];
}

const useStyles = makeStyles((palette, rtl) => ({
  ...Object.fromEntries(Object.keys(TYPE).flatMap(facesOf)),
  ...Object.fromEntries(
    [...TONES, 'onFill', 'onFillSoft', 'onGold'].map((tone) => [
      `${tone}-tone`,
      { color: palette[tone] },
    ]),
  ),
  latin: { writingDirection: 'ltr' },
  urdu: { writingDirection: 'rtl' },
  any: {
    flexShrink: 1,
    // On a phone 'left' already means the side that writing starts from.
    textAlign: rtl && Platform.OS === 'web' ? 'right' : 'left',
    writingDirection: rtl ? 'rtl' : 'ltr',
  },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));

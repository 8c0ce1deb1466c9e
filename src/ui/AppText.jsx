// All text and icons.
import { Ionicons } from '@react-native-vector-icons/ionicons';
import { Platform, Text } from 'react-native';
import { makeStyles, typeface, useTheme } from './theme.jsx';
import { TONES, TYPE } from './tokens.js';

/** `kind` is a key of TYPE and `tone` a colour of the palette. `grow` takes a row's spare width. */
export function AppText({ kind = 'body', tone, centered, grow, struck, lines, style, ...text }) {
  const [kinds, tones, styles] = [useKinds(), useTones(), useStyles()];
  const usual = kind === 'secondary' || kind === 'label' ? 'secondary' : 'text';
  return (
    <Text
      numberOfLines={lines}
      style={[
        styles.any,
        kinds[kind],
        tones[tone ?? usual],
        centered && styles.centered,
        grow && styles.grow,
        struck && styles.struck,
        style,
      ]}
      {...text}
    />
  );
}

/** The title of a card, a section, a sheet or a dialog. */
export function Subheading(text) {
  return <AppText kind="heading" role="heading" aria-level={2} {...text} />;
}

/** An Ionicons icon. Those named back or forward turn round in Urdu. */
export function AppIcon({ name, size = 22, tone = 'secondary' }) {
  const { palette, rtl } = useTheme();
  const facing = rtl
    ? name.replace(/back|forward/, (way) => (way === 'back' ? 'forward' : 'back'))
    : name;
  return <Ionicons name={facing} size={size} color={palette[tone]} aria-hidden />;
}

const useKinds = makeStyles((palette, rtl) =>
  Object.fromEntries(
    Object.keys(TYPE).map((kind) => {
      const face = typeface(kind, rtl);
      return [kind, { ...face, lineHeight: Math.round(face.fontSize * (rtl ? 1.6 : 1.35)) }];
    }),
  ),
);

const useTones = makeStyles((palette) =>
  Object.fromEntries(
    [...TONES, 'onFill', 'onFillSoft', 'onGold'].map((tone) => [tone, { color: palette[tone] }]),
  ),
);

const useStyles = makeStyles((palette, rtl) => ({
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

// All text and icons.
import { Ionicons } from '@react-native-vector-icons/ionicons';
import { Platform, Text } from 'react-native';
import { stylesFrom, typeface, useLook } from './theme.jsx';
import { TONES, TYPE } from './tokens.js';

/** `kind` is a key of TYPE and `tone` a colour of the palette. `grow` takes a row's spare width. */
export function Ink({ kind = 'body', tone, centred, grow, lines, style, ...text }) {
  const [kinds, tones, styles] = [useKinds(), useTones(), useStyles()];
  const usual = kind === 'secondary' || kind === 'label' ? 'secondary' : 'text';
  return (
    <Text
      numberOfLines={lines}
      style={[
        styles.any,
        kinds[kind],
        tones[tone ?? usual],
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
      {...text}
    />
  );
}

/** The title of a card, a section, a sheet or a dialog. */
export function Subheading(ink) {
  return <Ink kind="heading" role="heading" aria-level={2} {...ink} />;
}

/** An Ionicons icon. Those named back or forward turn round in Urdu. */
export function Glyph({ name, size = 22, tone = 'secondary' }) {
  const { palette, rtl } = useLook();
  const facing = rtl
    ? name.replace(/back|forward/, (way) => (way === 'back' ? 'forward' : 'back'))
    : name;
  return <Ionicons name={facing} size={size} color={palette[tone]} aria-hidden />;
}

const useKinds = stylesFrom((palette, rtl) =>
  Object.fromEntries(
    Object.keys(TYPE).map((kind) => {
      const face = typeface(kind, rtl);
      return [kind, { ...face, lineHeight: Math.round(face.fontSize * (rtl ? 1.6 : 1.35)) }];
    }),
  ),
);

const useTones = stylesFrom((palette) =>
  Object.fromEntries(
    [...TONES, 'onFill', 'onFillSoft', 'onGold'].map((tone) => [tone, { color: palette[tone] }]),
  ),
);

const useStyles = stylesFrom((palette, rtl) => ({
  any: {
    flexShrink: 1,
    // On a phone 'left' already means the side that writing starts from.
    textAlign: rtl && Platform.OS === 'web' ? 'right' : 'left',
    writingDirection: rtl ? 'rtl' : 'ltr',
  },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
}));

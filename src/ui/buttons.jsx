// Things to press. Each is at least 48 dp and dims under the thumb.
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Glyph, Ink } from './AppText.jsx';
import { stylesFrom, useLook } from './theme.jsx';
import { CORNER, GAP, TARGET } from './tokens.js';

/** `onPress` is called with no arguments. */
export function Touch({ label, role = 'button', disabled, onPress, style, ...pressable }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        plain.target,
        style,
        pressed && plain.pressed,
        disabled && plain.disabled,
      ]}
      {...pressable}
    />
  );
}

const TEXT_TONE = {
  solid: 'onFill',
  danger: 'onFill',
  gold: 'onGold',
  outline: 'brand',
  quiet: 'brand',
  warning: 'bad',
};

/** `kind` is 'solid', 'outline', 'quiet' or 'gold'; 'warning' leads to a deletion, 'danger' does it. */
export function PushButton({ title, icon, kind = 'solid', busy, disabled, style, ...touch }) {
  const styles = useStyles();
  const { palette } = useLook();
  const tone = TEXT_TONE[kind];
  return (
    <Touch
      disabled={disabled || busy}
      aria-busy={busy}
      style={[plain.button, styles[kind], style]}
      {...touch}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={20} tone={tone} />
      )}
      <Ink kind="strong" tone={tone} centred>
        {title}
      </Ink>
    </Touch>
  );
}

export function GlyphButton({ icon, tone = 'brand', ...touch }) {
  return (
    <Touch style={plain.square} {...touch}>
      <Glyph name={icon} size={24} tone={tone} />
    </Touch>
  );
}

export function DeleteButton(button) {
  return <PushButton kind="warning" icon="trash-outline" {...button} />;
}

/** The gold button that floats over a list. */
export function FloatingAdd(button) {
  return <PushButton kind="gold" icon="add" style={plain.floating} {...button} />;
}

/** A solid tile with a gold icon over its title. */
export function QuickTile({ title, icon, ...touch }) {
  return (
    <Touch style={[plain.tile, useStyles().solid]} {...touch}>
      <Glyph name={icon} size={24} tone="goldOnFill" />
      <Ink kind="label" tone="onFill" centred>
        {title}
      </Ink>
    </Touch>
  );
}

const plain = StyleSheet.create({
  target: { minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.sm,
  },
  square: { width: TARGET, alignItems: 'center' },
  floating: {
    position: 'absolute',
    bottom: GAP.lg,
    end: GAP.lg,
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: CORNER.pill,
    boxShadow: '0 3px 10px #00000040',
  },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    gap: GAP.xs,
    paddingHorizontal: 2,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.md,
  },
});

const useStyles = stylesFrom((palette) => {
  const outline = { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card };
  return {
    solid: { backgroundColor: palette.fill.brand },
    danger: { backgroundColor: palette.fill.bad },
    gold: { backgroundColor: palette.fill.gold },
    outline,
    warning: outline,
  };
});

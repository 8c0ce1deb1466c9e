// Things to press. Each is at least 48 dp and dims under the thumb.
import { memo } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { AppIcon, AppText } from './AppText.jsx';
import { acceptTap } from './TapShield.jsx';
import { makeStyles, useTheme } from './theme.jsx';
import { GAP, RADIUS, TOUCH_TARGET } from './tokens.js';

/** `onPress` is called with no arguments, and once for a double tap unless it is `repeatable`. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  repeatable,
  onPress,
  style,
  ...pressable
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => (repeatable || acceptTap(event)) && onPress()}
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
export function AppButton({ title, icon, kind = 'solid', busy, disabled, style, ...touch }) {
  const styles = useStyles();
  const { palette } = useTheme();
  const tone = TEXT_TONE[kind];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[plain.button, styles[kind], style]}
      {...touch}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <AppIcon name={icon} size={20} tone={tone} />
      )}
      <AppText kind="strong" tone={tone} centered>
        {title}
      </AppText>
    </Touchable>
  );
}

export const IconOnlyButton = memo(function IconOnlyButton({ icon, tone = 'brand', ...touch }) {
  return (
    <Touchable style={plain.square} {...touch}>
      <AppIcon name={icon} size={24} tone={tone} />
    </Touchable>
  );
});

export function DeleteButton(button) {
  return <AppButton kind="warning" icon="trash-outline" {...button} />;
}

/** The gold button that floats over a list. */
export const FloatingAddButton = memo(function FloatingAddButton(button) {
  return <AppButton kind="gold" icon="add" style={plain.floating} {...button} />;
});

/** A solid tile with a gold icon over its title. */
export function QuickTile({ title, icon, ...touch }) {
  return (
    <Touchable style={[plain.tile, useStyles().solid]} {...touch}>
      <AppIcon name={icon} size={24} tone="goldOnFill" />
      <AppText kind="label" tone="onFill" centered>
        {title}
      </AppText>
    </Touchable>
  );
}

const plain = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.sm,
  },
  square: { width: TOUCH_TARGET, alignItems: 'center' },
  floating: {
    position: 'absolute',
    bottom: GAP.lg,
    end: GAP.lg,
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: '0 3px 10px #00000040',
  },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    gap: GAP.xs,
    paddingHorizontal: 2,
    paddingVertical: GAP.sm,
    borderRadius: RADIUS.md,
  },
});

const useStyles = makeStyles((palette) => {
  const outline = { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card };
  return {
    solid: { backgroundColor: palette.fill.brand },
    danger: { backgroundColor: palette.fill.bad },
    gold: { backgroundColor: palette.fill.gold },
    outline,
    warning: outline,
  };
});

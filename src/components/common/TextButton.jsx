// A small text button, for rows and cards where a full one would crowd.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppIcon, AppText, GAP, Touchable, useTheme } from '@/ui/index.js';

/** `about` tells a screen reader whose row it is on. The rest is Touchable's. */
export function TextButton({ title, about, icon, tone = 'brand', busy, disabled, ...touch }) {
  const { palette } = useTheme();
  return (
    <Touchable
      label={about ? `${title}: ${about}` : undefined}
      disabled={disabled || busy}
      aria-busy={busy}
      style={styles.action}
      {...touch}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        <AppIcon name={icon} size={20} tone={tone} />
      )}
      <AppText kind="small" tone={tone}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: GAP.xs },
});

// A small text button, for rows and cards where a full one would crowd.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GAP, Glyph, Ink, Touch, useLook } from '@/ui/index.js';

/** `about` tells a screen reader whose row it is on. The rest is Touch's. */
export function LineAction({ title, about, icon, tone = 'brand', busy, disabled, ...touch }) {
  const { palette } = useLook();
  return (
    <Touch
      label={about ? `${title}: ${about}` : title}
      disabled={disabled || busy}
      aria-busy={busy}
      style={styles.action}
      {...touch}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        <Glyph name={icon} size={20} tone={tone} />
      )}
      <Ink kind="small" tone={tone}>
        {title}
      </Ink>
    </Touch>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: GAP.xs },
});

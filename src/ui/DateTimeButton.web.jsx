// Lays the browser's own date or time input, unseen, over its children.
import { StyleSheet, View } from 'react-native';
import { TARGET } from './tokens.js';

const UNSEEN = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function MomentPicker({ label, mode = 'date', value, latest, onChange, children }) {
  return (
    <View style={styles.target}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={latest}
        onClick={(event) => event.target.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={UNSEEN}
      />
    </View>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TARGET, justifyContent: 'center' } });

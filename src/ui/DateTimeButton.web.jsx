// Lays the browser's own date or time input, unseen, over its children.
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from './tokens.js';

const INVISIBLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function DateTimeButton({
  label,
  mode = 'date',
  value,
  earliest,
  latest,
  onChange,
  children,
}) {
  return (
    <View style={styles.target}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={earliest}
        max={latest}
        onClick={(event) => event.target.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={INVISIBLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });

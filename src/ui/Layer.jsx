// A layer of the app. While `covered`, neither a finger nor a screen reader reaches it.
import { StyleSheet, View } from 'react-native';

export function Layer({ covered, children }) {
  return (
    // Never flattened, so that covering it does not move its native views to a new parent.
    <View
      collapsable={false}
      aria-hidden={covered}
      style={[StyleSheet.absoluteFill, covered && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ covered: { pointerEvents: 'none' } });

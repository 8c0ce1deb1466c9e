// The padding round an input that stands as a row of a long list.
import { StyleSheet } from 'react-native';
import { Down, GAP } from '@/ui/index.js';

export function Inset({ children }) {
  return (
    <Down gap="xs" style={styles.inset}>
      {children}
    </Down>
  );
}

const styles = StyleSheet.create({ inset: { padding: GAP.md } });

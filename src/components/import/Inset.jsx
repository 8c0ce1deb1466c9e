// The padding round an input that stands as a row of a long list.
import { StyleSheet } from 'react-native';
import { GAP, VStack } from '@/ui/index.js';

export function Inset({ children }) {
  return (
    <VStack gap="xs" style={styles.inset}>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({ inset: { padding: GAP.md } });

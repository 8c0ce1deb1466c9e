// What a change will do to several students, with those it affects alike in one row.
import { StyleSheet } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { groupBy } from '@/lib/lists.js';
import { AppText, GAP, ListGroup, VStack } from '@/ui/index.js';

export function EffectList({ students, describe, named = true }) {
  const { list } = useLocale();
  return (
    <ListGroup>
      {[...groupBy(students, describe)].map(([effect, alike]) => (
        <VStack key={effect} style={styles.row}>
          <AppText>{effect}</AppText>
          {named && <AppText kind="secondary">{list(alike.map(({ name }) => name))}</AppText>}
        </VStack>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { padding: GAP.md } });

// A month's Collected, less its expenses.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { FigureRow, GAP, Separator, Surface, VStack } from '@/ui/index.js';

export function NetSummary({ figures }) {
  const { t, money } = useLocale();
  return (
    <Surface style={styles.card}>
      <VStack>
        <FigureRow
          label={t('figures.collected')}
          value={money(figures.collected)}
          onPress={() => router.push(`/collected?month=${figures.month}`)}
        />
        <FigureRow label={t('figures.expenses')} value={money(-figures.expenses)} />
      </VStack>
      <Separator />
      <FigureRow
        kind="figure"
        label={t('figures.net')}
        value={money(figures.net)}
        tone={figures.net < 0 ? 'bad' : 'good'}
      />
    </Surface>
  );
}

// The first row is a button, and brings its own space above.
const styles = StyleSheet.create({ card: { paddingTop: 0, gap: GAP.md } });

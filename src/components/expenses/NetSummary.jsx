// A month's Collected, less its expenses.
import { router } from 'expo-router';
import { useLocale } from '@/i18n/useLocale.js';
import { FigureRow, Separator, Surface, VStack } from '@/ui/index.js';

export function NetSummary({ figures }) {
  const { t, money } = useLocale();
  return (
    <Surface>
      <VStack>
        <FigureRow
          label={t('figures.collected')}
          value={money(figures.collected)}
          onPress={() => router.push(`/collected?month=${figures.month}`)}
        />
        <FigureRow label={t('expenses.less')} value={money(figures.expenses)} />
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

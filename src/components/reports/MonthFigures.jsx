// A month's due, collected, outstanding and arrears. Each figure opens the list behind it.
import { router } from 'expo-router';
import { useLocale } from '@/i18n/useLocale.js';
import { divideHalfUp } from '@/rules/money.js';
import { FigureText, HStack, PercentBar, Separator, VStack } from '@/ui/index.js';

export function MonthFigures({ figures }) {
  const { t, money } = useLocale();
  const { month, due, paid, outstanding, arrears } = figures;
  const figure = (name, route = `/dues?figure=${name}&`) => ({
    label: t(`figures.${name}`),
    value: money(figures[name]),
    onPress: () => router.push(`${route}month=${month}`),
  });

  return (
    <VStack gap="xs">
      <PercentBar
        label={t('figures.paidShare')}
        fill="gold"
        percent={due ? divideHalfUp(paid * 100, due) : 0}
      />
      <HStack spread wrap>
        <FigureText {...figure('due')} />
        <FigureText {...figure('paid')} tone="good" />
        <FigureText {...figure('outstanding')} tone={outstanding ? 'bad' : 'text'} />
      </HStack>
      <Separator />
      <HStack spread wrap>
        <FigureText {...figure('collected', '/collected?')} />
        {arrears > 0 && <FigureText {...figure('arrears')} tone="bad" />}
      </HStack>
    </VStack>
  );
}

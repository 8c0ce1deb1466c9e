// A month's due, collected, outstanding and arrears. Each figure opens the list behind it.
import { router } from 'expo-router';
import { useLocale } from '@/i18n/useLocale.js';
import { divideHalfUp } from '@/rules/money.js';
import {
  AppText,
  FigureRow,
  FigureText,
  HStack,
  PercentBar,
  Separator,
  VStack,
} from '@/ui/index.js';

export function MonthFigures({ figures }) {
  const { t, money } = useLocale();
  const { month, due, outstanding, arrears } = figures;
  const figure = (name, route = `/dues?figure=${name}&`) => ({
    label: t(`figures.${name}`),
    value: money(figures[name]),
    onPress: () => router.push(`${route}month=${month}`),
  });
  const notes = ['forOtherMonths', 'paidInOtherMonths', 'refunded'].filter(
    (name) => figures[name] > 0,
  );
  return (
    <VStack gap="xs">
      <PercentBar
        label={t('figures.paidShare')}
        fill="gold"
        percent={due ? divideHalfUp((due - outstanding) * 100, due) : 0}
      />
      <HStack spread wrap>
        <FigureText {...figure('due')} />
        <FigureText {...figure('collected', '/collected?')} tone="good" />
        <FigureText {...figure('outstanding')} tone={outstanding ? 'bad' : 'text'} />
      </HStack>
      {notes.length > 0 && (
        <AppText kind="secondary">
          {notes.map((name) => t(`figures.${name}`, { amount: money(figures[name]) })).join(' ')}
        </AppText>
      )}
      {arrears > 0 && (
        <VStack>
          <Separator />
          <FigureRow {...figure('arrears')} tone="bad" />
        </VStack>
      )}
    </VStack>
  );
}

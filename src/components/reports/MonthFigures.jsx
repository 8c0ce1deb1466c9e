// A month's due, collected, outstanding and arrears. Each figure opens the list behind it.
import { router } from 'expo-router';
import { divideHalfUp } from '@/rules/money.js';
import { useWords } from '@/state/useLocale.js';
import { Across, Down, Gauge, Hairline, Ink, Tally, TallyLine } from '@/ui/index.js';

export function MonthFigures({ figures }) {
  const { t, money } = useWords();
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
    <Down gap="xs">
      <Gauge
        label={t('figures.paidShare')}
        fill="gold"
        percent={due ? divideHalfUp((due - outstanding) * 100, due) : 0}
      />
      <Across spread wrap>
        <Tally {...figure('due')} />
        <Tally {...figure('collected', '/collected?')} tone="good" />
        <Tally {...figure('outstanding')} tone={outstanding ? 'bad' : 'text'} />
      </Across>
      {notes.length > 0 && (
        <Ink kind="secondary">
          {notes.map((name) => t(`figures.${name}`, { amount: money(figures[name]) })).join(' ')}
        </Ink>
      )}
      {arrears > 0 && (
        <Down>
          <Hairline />
          <TallyLine {...figure('arrears')} tone="bad" />
        </Down>
      )}
    </Down>
  );
}

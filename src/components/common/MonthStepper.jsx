// Picks a month, up to this one, a step at a time.
import { monthOf, shiftMonth } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { BackAndForth, Ink } from '@/ui/index.js';

export function MonthStepper({ value, onChange }) {
  const { t, month } = useWords();
  const latest = monthOf(useToday());
  return (
    <BackAndForth
      back={{ label: t('calendar.previousMonth'), onPress: () => onChange(shiftMonth(value, -1)) }}
      forward={{
        label: t('calendar.nextMonth'),
        onPress: () => onChange(shiftMonth(value, 1)),
        disabled: value >= latest,
      }}
    >
      <Ink kind="strong" centred>
        {month(value)}
      </Ink>
    </BackAndForth>
  );
}

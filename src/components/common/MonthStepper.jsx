// Picks a month, up to this one, a step at a time.
import { useLocale } from '@/i18n/useLocale.js';
import { monthOf, shiftMonth } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { AppText, ArrowStepper } from '@/ui/index.js';

export function MonthStepper({ value, onChange }) {
  const { t, month } = useLocale();
  const latest = monthOf(useToday());
  return (
    <ArrowStepper
      back={{ label: t('calendar.previousMonth'), onPress: () => onChange(shiftMonth(value, -1)) }}
      forward={{
        label: t('calendar.nextMonth'),
        onPress: () => onChange(shiftMonth(value, 1)),
        disabled: value >= latest,
      }}
    >
      <AppText kind="strong" centered>
        {month(value)}
      </AppText>
    </ArrowStepper>
  );
}

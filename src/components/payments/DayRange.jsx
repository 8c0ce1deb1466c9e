// A range of days, kept in the screen's link beside the day that ends it.
import { router, useLocalSearchParams } from 'expo-router';
import { useLocale } from '@/i18n/useLocale.js';
import { EARLIEST_DAY, parseDay } from '@/rules/days.js';
import { tryParse } from '@/rules/inputs.js';
import { useToday } from '@/state/database.js';
import { DateTimeField, HStack } from '@/ui/index.js';

/** The link's `from`, no later than `last`, or null for a single day; and a way to change it. */
export function useRangeStart(last) {
  const { from } = useLocalSearchParams();
  const first = tryParse(() => parseDay(from)).value ?? null;
  return [first > last ? last : first, (day) => router.setParams({ from: day ?? '' })];
}

export function DayRange({ first, last, onFirst, onLast }) {
  const { t, shortDay } = useLocale();
  return (
    <HStack even>
      <DateTimeField
        label={t('collection.from')}
        value={first}
        shown={shortDay(first)}
        earliest={EARLIEST_DAY}
        latest={last}
        onChange={onFirst}
      />
      <DateTimeField
        label={t('collection.to')}
        value={last}
        shown={shortDay(last)}
        latest={useToday()}
        onChange={onLast}
      />
    </HStack>
  );
}

// Picks a day, today or earlier: a step at a time, or from the calendar.
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { readPastDay, shiftDay } from '@/rules/days.js';
import { tryReading } from '@/rules/inputs.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { Across, BackAndForth, Glyph, Ink, MomentPicker } from '@/ui/index.js';
import { tryAndTell } from './actions.js';

/** The day in the screen's link, or else today, and a way to change it that refuses the future. */
export function useRouteDay() {
  const { date } = useLocalSearchParams();
  const today = useToday();
  const choose = (day) => tryAndTell(() => router.setParams({ date: readPastDay(day, today) }));
  return [tryReading(() => readPastDay(date, today)).value ?? today, choose];
}

export function DayStepper({ value, onChange }) {
  const { t, namedDay } = useWords();
  const today = useToday();
  return (
    <BackAndForth
      back={{ label: t('calendar.previousDay'), onPress: () => onChange(shiftDay(value, -1)) }}
      forward={{
        label: t('calendar.nextDay'),
        onPress: () => onChange(shiftDay(value, 1)),
        disabled: value >= today,
      }}
    >
      <MomentPicker label={t('common.date')} value={value} latest={today} onChange={onChange}>
        <Across style={styles.centred}>
          <Glyph name="calendar-outline" size={20} tone="brand" />
          <Ink kind="strong" centred>
            {namedDay(value)}
          </Ink>
        </Across>
      </MomentPicker>
    </BackAndForth>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });

// Picks a day, today or earlier: a step at a time, or from the calendar.
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { parsePastDay, shiftDay } from '@/rules/days.js';
import { tryParse } from '@/rules/inputs.js';
import { useToday } from '@/state/database.js';
import { AppIcon, AppText, ArrowStepper, DateTimeButton, HStack } from '@/ui/index.js';
import { runAction } from './actions.js';

/**
 * The day in the screen's link, or else today, and a way to change it that refuses the future.
 * A screen on Today follows midnight, unless it `keepsDay` because work is being done on that day.
 */
export function useRouteDay({ keepsDay = false } = {}) {
  const { date } = useLocalSearchParams();
  const navigation = useNavigation();
  const today = useToday();
  const choose = (day) =>
    runAction(() =>
      navigation.setParams({ date: parsePastDay(day, today) === today && !keepsDay ? '' : day }),
    );
  return [tryParse(() => parsePastDay(date, today)).value ?? today, choose];
}

export function DayStepper({ value, onChange }) {
  const { t, longDay } = useLocale();
  const today = useToday();
  return (
    <ArrowStepper
      back={{ label: t('calendar.previousDay'), onPress: () => onChange(shiftDay(value, -1)) }}
      forward={{
        label: t('calendar.nextDay'),
        onPress: () => onChange(shiftDay(value, 1)),
        disabled: value >= today,
      }}
    >
      <DateTimeButton label={t('common.date')} value={value} latest={today} onChange={onChange}>
        <HStack style={styles.centered}>
          <AppIcon name="calendar-outline" size={20} tone="brand" />
          <AppText kind="strong" centered>
            {longDay(value)}
          </AppText>
        </HStack>
      </DateTimeButton>
    </ArrowStepper>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });

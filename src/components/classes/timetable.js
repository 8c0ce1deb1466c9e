// A class's days and times, in words.
import { WEEK } from '@/rules/days.js';

export function formatTimetable({ days, startTime, endTime }, { t, joinDetails, timeSpan }) {
  const held = WEEK.filter((day) => days.includes(day));
  const names = held.map((day) => t(`calendar.shortWeekdays.${day}`));
  const unbroken = held.length > 2 && WEEK.join('').includes(held.join(''));
  const when = unbroken
    ? t('calendar.span', { from: names[0], to: names.at(-1) })
    : names.join(t('common.comma'));
  return joinDetails(when, timeSpan(startTime, endTime));
}

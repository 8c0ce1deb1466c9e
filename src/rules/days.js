// Days are local 'YYYY-MM-DD' strings and months 'YYYY-MM'; both compare as text.
import dayjs from 'dayjs';
import { Refusal } from './refusal.js';

const DAY = 'YYYY-MM-DD';
export const EARLIEST_DAY = '1990-01-01';
export const LATEST_DAY = '2099-12-31';

/** The day on the phone's own calendar at a moment in time. */
export function dayOf(moment) {
  return dayjs(moment).format(DAY);
}

export function monthOf(day) {
  return day.slice(0, 7);
}

export function dayInMonth(month, number) {
  return `${month}-${String(number).padStart(2, '0')}`;
}

/** A month's first and last day. */
export function monthSpan(month) {
  const first = dayInMonth(month, 1);
  return [first, dayInMonth(month, dayjs(first).daysInMonth())];
}

export function shiftDay(day, count, unit = 'day') {
  return dayjs(day).add(count, unit).format(DAY);
}

export function shiftMonth(month, count) {
  return monthOf(shiftDay(dayInMonth(month, 1), count, 'month'));
}

/** The months from `first` to `last`, both included. */
export function monthsFrom(first, last) {
  const months = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

/** 0 for Sunday, up to 6 for Saturday. */
export function weekdayOf(day) {
  return dayjs(day).day();
}

/** Weekdays in the order they are shown: Monday first. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** A month as rows of seven days, with nulls before its first and after its last. */
export function weeksOf(month) {
  const first = dayjs(dayInMonth(month, 1));
  const blanks = WEEK.indexOf(first.day());
  const dayAt = (number) =>
    number >= 1 && number <= first.daysInMonth() ? dayInMonth(month, number) : null;
  const length = Math.ceil((blanks + first.daysInMonth()) / 7);
  return Array.from({ length }, (_, row) =>
    WEEK.map((weekday, column) => dayAt(row * 7 + column - blanks + 1)),
  );
}

/** The later of two days, or of two months. */
export function laterOf(one, other) {
  return one > other ? one : other;
}

export function parseDay(day) {
  const real = typeof day === 'string' && dayOf(day) === day;
  if (!real || day < EARLIEST_DAY || day > LATEST_DAY) throw new Refusal('badDate');
  return day;
}

export function parseMonth(month) {
  return monthOf(parseDay(`${month}-01`));
}

/** A day that is today or earlier. */
export function parsePastDay(day, today) {
  if (parseDay(day) > today) throw new Refusal('futureDate');
  return day;
}

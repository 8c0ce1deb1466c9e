// Attendance: the three marks, and the percentage that leaves leave out.
import * as v from 'valibot';
import { parseDay, shiftDay } from './days.js';
import { crossFieldRule, numberSet, parsedBy, pastDayField } from './inputs.js';
import { divideHalfUp } from './money.js';

export const ATTENDANCE_MARKS = ['present', 'absent', 'leave'];

/** Null when there is nothing but leave, or nothing at all. */
export function attendancePercent({ present, absent }) {
  return present + absent === 0 ? null : divideHalfUp(present * 100, present + absent);
}

/** "18/20": the lessons attended, out of those that the percentage counts. */
export function formatPresentOutOf({ present, absent }) {
  return `${present}/${present + absent}`;
}

export function countAttendance(marks) {
  return Object.fromEntries(
    ATTENDANCE_MARKS.map((kind) => [kind, marks.filter((mark) => mark === kind).length]),
  );
}

/** How many lessons in a row a student must miss to be pointed out. */
export const MISSED_IN_A_ROW = 3;

const LONGEST_HOLIDAY = 100;

/** The days from `first` to `last`, both included. */
export function daysFrom(first, last) {
  const days = [];
  for (let day = first; day <= last; day = shiftDay(day, 1)) days.push(day);
  return days;
}

/** A blank `last` makes it one day long, and no `classIds` means every class. */
export const holidaySchema = v.pipe(
  v.object({
    first: parsedBy(parseDay),
    last: parsedBy((day) => (day ? parseDay(day) : null)),
    classIds: numberSet,
  }),
  crossFieldRule(
    ['first', 'last'],
    ({ first, last }) => !last || last >= first,
    'holidayEndsEarly',
  ),
  crossFieldRule(
    ['first', 'last'],
    ({ first, last }) => !last || last < shiftDay(first, LONGEST_HOLIDAY),
    'holidayTooLong',
    { most: LONGEST_HOLIDAY },
  ),
);

export function registerMoveSchema(today) {
  return v.object({ date: pastDayField(today) });
}

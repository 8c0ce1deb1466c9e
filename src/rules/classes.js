// What a class accepts, in its form and in the write behind it.
import * as v from 'valibot';
import {
  LONGEST_NAME,
  crossFieldRule,
  numberSet,
  optionalAmountField,
  parsedBy,
  requiredText,
} from './inputs.js';
import { formatAmount } from './money.js';
import { Refusal } from './refusal.js';

/**
 * Attendance and tests belong to a class, so those of students with no class go under this id. Its
 * row has no name and no enrolments, is never active, and is never listed among the classes.
 */
export const NO_CLASS_ID = -1;

export const DEFAULT_TIMETABLE = { days: [1, 2, 3, 4, 5, 6], startTime: '16:00', endTime: '17:00' };
export const NEW_CLASS = { name: '', ...DEFAULT_TIMETABLE, monthlyFee: '', active: true };

const timeField = parsedBy((time) => {
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) throw new Refusal('badTime');
  return time;
});

export const classSchema = v.pipe(
  v.object({
    name: requiredText(LONGEST_NAME),
    days: numberSet,
    startTime: timeField,
    endTime: timeField,
    monthlyFee: optionalAmountField,
    active: v.optional(v.boolean(), true),
  }),
  crossFieldRule(
    ['startTime', 'endTime'],
    (times) => times.endTime > times.startTime,
    'endsBeforeStart',
  ),
);

/** A stored class, as the form holds one. */
export function classFormValues({ name, days, startTime, endTime, monthlyFee, active }) {
  return {
    name,
    days,
    startTime,
    endTime,
    monthlyFee: monthlyFee ? formatAmount(monthlyFee) : '',
    active,
  };
}

/** Whether an active class's fee goes up, so that its students could be kept on the old one. */
export function feeRises(before, after) {
  return after.active && before.monthlyFee !== null && after.monthlyFee > before.monthlyFee;
}

// When the phone's date cannot be trusted, and how the owner confirms it.
import * as v from 'valibot';
import { dayInMonth, shiftDay } from './days.js';
import { oneOf, wholeBetween } from './inputs.js';

/** 'back' or 'forward' for a date too far from the last use; otherwise null. */
export function dateJump(lastUsedOn, today) {
  if (today < shiftDay(lastUsedOn, -1)) return 'back';
  return today > shiftDay(lastUsedOn, 2, 'month') ? 'forward' : null;
}

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Today's date as the owner types it. It comes out as 'YYYY-MM-DD'. */
export const typedDateSchema = v.pipe(
  v.object({
    day: wholeBetween(1, 31),
    month: oneOf(MONTH_NUMBERS),
    year: wholeBetween(1990, 2099),
  }),
  v.transform(({ day, month, year }) =>
    dayInMonth(`${year}-${String(month).padStart(2, '0')}`, day),
  ),
);

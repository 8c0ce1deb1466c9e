// The owner's PIN: its form, the waits after wrong tries, and when a forgotten one is cleared.
import dayjs from 'dayjs';
import * as v from 'valibot';
import { crossFieldRule, parsedBy } from './inputs.js';
import { Refusal } from './refusal.js';
import { plainDigits } from './text.js';

export const PIN_LENGTH = 4;
export const RECOVERY_CODE_LENGTH = 12;
export const LOCK_AFTER_MINUTES = 5;
export const RESET_AFTER_DAYS = 3;

// By the number of wrong tries in a row. The last holds from then on.
const WAIT_SECONDS = [0, 0, 0, 30, 60, 120, 300, 600, 900];

export const newPinSchema = v.pipe(
  v.object({
    pin: parsedBy((typed) => {
      const pin = plainDigits(typed);
      if (pin.length !== PIN_LENGTH || /\D/.test(pin))
        throw new Refusal('pinLength', { digits: PIN_LENGTH });
      return pin;
    }),
    again: parsedBy(plainDigits),
  }),
  crossFieldRule(['pin', 'again'], ({ pin, again }) => pin === again, 'pinsDiffer'),
);

/** Milliseconds until the PIN may be tried again. */
export function pinWaitLeft({ wrongTries = 0, lastTriedAt = 0 }, now) {
  const wait = WAIT_SECONDS[Math.min(wrongTries, WAIT_SECONDS.length - 1)] * 1000;
  return Math.max(0, wait - Math.max(0, now - lastTriedAt));
}

/** A clock that has gone back cannot say how long it was, so that locks too. */
export function awayTooLong(leftAt, now) {
  return now < leftAt || now - leftAt >= LOCK_AFTER_MINUTES * 60_000;
}

export function pinResetTime(requestedAt) {
  return dayjs(requestedAt).add(RESET_AFTER_DAYS, 'day').valueOf();
}

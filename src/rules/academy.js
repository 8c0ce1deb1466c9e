// What the academy’s settings accept.
import * as v from 'valibot';
import { LONGEST_NAME, oneOf, parseInput, parsedBy, requiredText, wholeBetween } from './inputs.js';
import { PHONE_COUNTRIES } from './phones.js';
import { Refusal } from './refusal.js';

export const LAST_RECEIPT_NO = 999_999_999;

export const onboardingSchema = v.object({
  name: requiredText(LONGEST_NAME),
  currency: requiredText(8, 'currencyMissing'),
  feeDay: wholeBetween(1, 28),
  graceDays: wholeBetween(0, 365),
});

/** The next receipt number can be raised from `nextReceiptNo`, and never lowered. */
export function academySchema({ nextReceiptNo }) {
  return v.object({
    ...onboardingSchema.entries,
    walletA: requiredText(24),
    walletB: requiredText(24),
    country: oneOf(PHONE_COUNTRIES),
    nextReceiptNo: parsedBy((typed) => {
      const number = parseInput(wholeBetween(1, LAST_RECEIPT_NO), typed);
      if (number < nextReceiptNo) throw new Refusal('receiptLowered', { least: nextReceiptNo });
      return number;
    }),
  });
}

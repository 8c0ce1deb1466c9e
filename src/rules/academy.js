// What the academy’s settings accept.
import * as v from 'valibot';
import { DEFAULT_COUNTRY } from './countries.js';
import {
  LONGEST_NAME,
  crossFieldRule,
  oneOf,
  parseInput,
  parsedBy,
  requiredText,
  wholeBetween,
} from './inputs.js';
import { PHONE_COUNTRIES } from './phones.js';
import { Refusal } from './refusal.js';
import { normalizeText } from './text.js';

export const LAST_RECEIPT_NO = 999_999_999;

export const onboardingSchema = v.object({
  name: requiredText(LONGEST_NAME),
  currency: requiredText(8, 'currencyMissing'),
  feeDay: wholeBetween(1, 28),
  graceDays: wholeBetween(0, 365),
  country: oneOf(PHONE_COUNTRIES, DEFAULT_COUNTRY),
  tutoring: parsedBy(Boolean),
});

// Both languages' names for the two other methods.
const METHOD_NAMES = ['cash', 'bank', 'نقد', 'کیش', 'بینک'];

const walletField = parsedBy((typed) => {
  const name = parseInput(requiredText(24), typed);
  if (METHOD_NAMES.includes(normalizeText(name))) throw new Refusal('methodNameTaken');
  return name;
});

/** The next receipt number can be anything past the last one issued. */
export function academySchema({ lastIssuedNo }) {
  return v.pipe(
    v.object({
      ...onboardingSchema.entries,
      walletA: walletField,
      walletB: walletField,
      feeDayFromJoining: parsedBy(Boolean),
      nextReceiptNo: parsedBy((typed) => {
        const number = parseInput(wholeBetween(1, LAST_RECEIPT_NO), typed);
        if (number <= lastIssuedNo)
          throw new Refusal('receiptLowered', { least: lastIssuedNo + 1 });
        return number;
      }),
    }),
    crossFieldRule(
      ['walletA', 'walletB'],
      ({ walletA, walletB }) => normalizeText(walletA) !== normalizeText(walletB),
      'methodNameTaken',
    ),
  );
}

/** The stored academy, as the form holds it. */
export function academyFormValues(academy) {
  const texts = Object.keys(academySchema(academy).entries).map((name) => [
    name,
    String(academy[name] ?? ''),
  ]);
  return {
    ...Object.fromEntries(texts),
    tutoring: Boolean(academy.tutoring),
    feeDayFromJoining: Boolean(academy.feeDayFromJoining),
  };
}

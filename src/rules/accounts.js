// What the academy's wallet and bank details accept.
import * as v from 'valibot';
import { LONGEST_NAME, checkLength, optionalText, parsedBy } from './inputs.js';
import { cleanPhone } from './phones.js';
import { Refusal } from './refusal.js';

const LONGEST_ACCOUNT = 50;

// Unbroken, a number can be copied into a wallet's app, and keeps its order in a line of Urdu.
const accountNumberField = parsedBy((typed) => {
  const number = cleanPhone(typed)
    .replace(/ /g, '')
    .replace(/-(?=\d)/g, '');
  if (!/^[\w@.+-]*$/.test(number)) throw new Refusal('badAccountNumber');
  return checkLength(number, LONGEST_ACCOUNT) || null;
});

export const accountsSchema = v.object({
  walletANumber: accountNumberField,
  walletBNumber: accountNumberField,
  bankName: optionalText(LONGEST_NAME),
  bankNumber: accountNumberField,
  accountName: optionalText(LONGEST_NAME),
});

// Phone numbers: one international form, however they were typed.
import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { isValidPhoneNumber as isMobileNumber } from 'libphonenumber-js/mobile';
import { cleanText, westernDigits } from './text.js';

const DIALLED = /^\+?[\d ()./-]+$/;

/** The countries offered in Settings. A number typed with its own + code works under any. */
export const PHONE_COUNTRIES = [
  'PK',
  'IN',
  'BD',
  'AF',
  'AE',
  'SA',
  'QA',
  'OM',
  'KW',
  'BH',
  'GB',
  'US',
  'CA',
  'AU',
];

export function cleanPhone(typed) {
  return westernDigits(cleanText(typed)).replace(/[\u2010-\u2015]/g, '-');
}

export function looksLikePhone(typed) {
  return DIALLED.test(cleanPhone(typed));
}

/** '+923000000001', or null for a number that no message could reach. */
export function internationalPhone(typed, country) {
  const text = cleanPhone(typed);
  const number = text ? parsePhoneNumberFromString(text, country) : undefined;
  return number?.isValid() ? number.number : null;
}

/** `phoneKey` is a valid number in international form. */
export function isLandline(phoneKey) {
  // Every Pakistani mobile starts so. Parsing each of a long list of them takes a cheap phone too long.
  return !phoneKey.startsWith('+923') && !isMobileNumber(phoneKey);
}

/**
 * What to look for among stored numbers when `query` is three or more digits of one; else null.
 * A query that starts the way a number is dialled matches only the start of a number.
 */
export function phoneFragment(query, country) {
  const text = cleanPhone(query).replace(/[^\d+]/g, '');
  if (!looksLikePhone(query) || text.length < 3) return null;
  const code = getCountryCallingCode(country);
  const start = new RegExp(`^((\\+|00)${code}0?|0(?=[1-9]))`);
  return {
    digits: text.replace('+', ''),
    dialled: internationalPhone(text, country) ?? text.replace(start, `+${code}`),
  };
}

// Fees, balances and discounts as a register writes them: "Rs. 1,500/-", "Nil", "10%".
import { tryParse } from '../inputs.js';
import { LARGEST_AMOUNT, MINOR, parseWholeNumber } from '../money.js';
import { Refusal } from '../refusal.js';
import { normalizeText } from '../text.js';
import { exactly, squashed } from './spelling.js';

const RUPEES = /rupees?|rs\.?:?|pkr|₨\.?|روپے|روپیہ|only|(\/ ?|per )month|p\.?m\.?$|ماہانہ/g;
const CLOSING_STROKE = /(\/ ?[-=–_]*|=\/?-?) *$/;
const NOTHING = 'nill? none no zero صفر نہیں کوئینہیں کچھنہیں';
const NOTHING_OWED = exactly(
  `${NOTHING} (all|fully?)?(paid|clear(ed)?) nodues? ادا(شدہ)? کلیئر بےباق`,
);
const NO_DISCOUNT = exactly(NOTHING);
const FREE = exactly('(full)?free waived مفت فری معاف');
const HALF = exactly('half(fee)? نصف آدھی');

export const FULL_PRICE = { discountType: 'none', discountValue: 0 };

function inDigits(value, currency) {
  return (
    normalizeText(value)
      .replace(RUPEES, '')
      .replace(CLOSING_STROKE, '')
      .replace(normalizeText(currency), '')
      .trim()
      .replace(/^[-–—]+$/, '0')
      .replace(/^(\d+(?:\.\d{1,3})?) ?(k|ہزار)$/, (all, thousands) => Math.round(thousands * 1000))
      .replace(/^([\d. ]+),00$/, (all, whole) => whole.replace(/\./g, ','))
      // As a comma, a space must be a real grouping, so "1500 500" is never read as one number.
      .replace(/(\d)(?:, |[ '’])(?=\d)/g, '$1,')
  );
}

function parseRupees(value, currency) {
  const digits = inDigits(value, currency);
  if (/^[-−–] ?\d|^\([\d,. ]+\)$|\d-$/.test(digits)) throw new Refusal('belowZero', { value });
  const { value: whole, refusal } = tryParse(() => parseWholeNumber(digits));
  if (refusal)
    throw new Refusal(refusal.code === 'notWhole' ? 'amountUnclear' : 'amountInWords', { value });
  if (whole * MINOR > LARGEST_AMOUNT)
    throw new Refusal('amountTooLarge', { amount: LARGEST_AMOUNT });
  return whole * MINOR;
}

/** A balance or an advance. */
export function parseBalanceCell(value, currency) {
  return NOTHING_OWED.test(squashed(value)) ? 0 : parseRupees(value, currency);
}

export function parseFeeCell(value, currency) {
  const word = squashed(value);
  return FREE.test(word) || NO_DISCOUNT.test(word) ? 0 : parseRupees(value, currency);
}

function discountOf(discountType, discountValue) {
  if (discountType === 'percent' && discountValue > 100) throw new Refusal('discountOver100');
  return discountValue ? { discountType, discountValue } : FULL_PRICE;
}

/** A bare 10 could be rupees or per cent, so it is refused. */
export function parseDiscountCell(value, currency) {
  const word = squashed(value);
  if (NO_DISCOUNT.test(word)) return FULL_PRICE;
  if (FREE.test(word)) return discountOf('percent', 100);
  if (HALF.test(word)) return discountOf('percent', 50);
  const text = normalizeText(value);
  // A cell that Excel shows as 10% holds 0.1.
  if (/^0\.\d\d?$/.test(text)) return discountOf('percent', Math.round(text * 100));
  const number = text.replace(/[%٪]|per ?cent|فی ?صد/, '');
  if (number !== text) return discountOf('percent', parseWholeNumber(number));
  if (Number(text) > 0 && Number(text) <= 100) throw new Refusal('discountUnclear', { value });
  return discountOf('flat', parseRupees(value, currency));
}

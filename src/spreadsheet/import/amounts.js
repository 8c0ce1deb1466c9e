// Fees, balances and discounts as a register writes them: "Rs. 1,500/-", "Nil", "Paid", "10%".
import { exactly, squash } from '../../rules/import/spelling.js';
import { tryParse } from '../../rules/inputs.js';
import { LARGEST_AMOUNT, MINOR, parseWholeNumber } from '../../rules/money.js';
import { Refusal } from '../../rules/refusal.js';
import { normalizeText } from '../../rules/text.js';

const RUPEES = /rupees?|rs\.?:?|pkr|₨\.?|روپے|روپیہ|only|(\/ ?|per )month|p\.?m\.?$|ماہانہ/g;
const CLOSING_STROKE = /(\/ ?[-=–_]*|=\/?-?) *$/;
const NOTHING = exactly('nill? none no(dues?)? zero صفر نہیں کوئینہیں کچھنہیں');
const SETTLED = exactly(`(all|fully?|fees?)?(paid|clear(ed)?|received) (ادا|وصول|جمع)(شدہ)? کلیئر
  بےباق`);
const NOTHING_DUE = exactly('p y yes ok done true left ہاں جی خارج');
const UNPAID = exactly(`(un|not)(paid|received) pending (over)?due defaulter باقی بقایا ادانہیں
  غیرادا(شدہ)?`);
const FREE = exactly('(full)?free waived مفت فری معاف');
const HALF = exactly('half(fee)? نصف آدھی');

export const saysPaid = (cell) => SETTLED.test(squash(cell)) || /^[✓✔√✅☑]/.test(cell);

export const saysUnpaid = (cell) => UNPAID.test(squash(cell)) || /^[✗✘×❌]/.test(cell);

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

export function parseRupees(value, currency) {
  if (/^\d{1,7}$/.test(value)) return value * MINOR;
  if (!value || NOTHING.test(squash(value))) return 0;
  const digits = inDigits(value, currency);
  if (/^[-−–] ?\d|^\([\d,. ]+\)$|\d-$/.test(digits)) throw new Refusal('belowZero', { value });
  const amount = tryParse(() => parseWholeNumber(digits)).value * MINOR;
  if (Number.isNaN(amount)) throw new Refusal('amountUnclear', { value });
  if (amount > LARGEST_AMOUNT) throw new Refusal('amountTooLarge', { amount: LARGEST_AMOUNT });
  return amount;
}

/** A balance or an advance. */
export function parseBalanceCell(value, { currency }) {
  return isNaN(value) && saysPaid(value) ? 0 : parseRupees(value, currency);
}

export function parseFeeCell(value, { currency }) {
  return isNaN(value) && FREE.test(squash(value)) ? 0 : parseRupees(value, currency);
}

/** What was received: an amount, or Infinity for a word that says all of it was. */
export function parseReceivedCell(value, { currency }) {
  if (!isNaN(value)) return parseRupees(value, currency);
  const word = squash(value);
  if (saysPaid(value) || NOTHING_DUE.test(word) || FREE.test(word)) return Infinity;
  return saysUnpaid(value) || /^([xnu]|false)$/i.test(value) ? 0 : parseRupees(value, currency);
}

function discountOf(discountType, discountValue) {
  if (discountType === 'percent' && discountValue > 100) throw new Refusal('discountOver100');
  return discountValue ? { discountType, discountValue } : null;
}

/** A bare 10 could be rupees or per cent, so it is refused. */
export function parseDiscountCell(value, { currency }) {
  if (FREE.test(squash(value))) return discountOf('percent', 100);
  if (HALF.test(squash(value))) return discountOf('percent', 50);
  const text = normalizeText(value);
  // Of a cell that shows 10%, an .xls or .ods file gives only the 0.1 that it holds.
  if (/^0\.\d\d?$/.test(text)) return discountOf('percent', Math.round(text * 100));
  const number = text.replace(/[%٪]|per ?cent|فی ?صد/, '');
  if (number !== text) return discountOf('percent', parseWholeNumber(number));
  if (text > 0 && text <= 100) throw new Refusal('discountUnclear', { value });
  return discountOf('flat', parseRupees(value, currency));
}

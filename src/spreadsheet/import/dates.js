// Dates and months as people type them.
import { parseDay, shiftDay, shiftMonth } from '../../rules/days.js';
import { exactly, wordsOf } from '../../rules/import/spelling.js';
import { tryParse } from '../../rules/inputs.js';
import { normalizeText } from '../../rules/text.js';

export const MONTH_NAMES = `jan(uary)?|جنوری feb(ruary)?|فروری mar(ch)?|مارچ apr(il)?|اپریل may|مئی
  june?|جون july?|جولائی aug(ust)?|اگست sep(t|tember)?|ستمبر oct(ober)?|اکتوبر nov(ember)?|نومبر
  dec(ember)?|دسمبر`;
const MONTHS = MONTH_NAMES.split(/\s+/).map(exactly);
const FILLER = exactly('st nd rd th of ء (mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?');
const EXCEL_DAY_OF_2000 = 36526;

/** 1 to 12, or 0 for a word that names no month. */
function monthNumber(word) {
  return MONTHS.findIndex((name) => name.test(word)) + 1;
}

function dateParts(typed) {
  const text = normalizeText(typed)
    .replace(/[ t]\d\d?:\d\d.*$/, '')
    .replace(/^(\d{5})[.,]\d+$/, '$1')
    .replace(/^(20\d\d)([01]\d)(\d\d)$/, '$1-$2-$3');
  return wordsOf(text).filter((part) => !FILLER.test(part));
}

/** 'YYYY-MM-DD', or undefined for what is not a whole, real date. */
export function parseDateCell(typed, monthFirst = false) {
  const parts = /^\d{4}-\d\d-\d\d$/.test(typed) ? typed.split('-') : dateParts(typed);
  if (/^[34]\d{4}$/.test(parts.join())) return shiftDay('2000-01-01', parts[0] - EXCEL_DAY_OF_2000);
  if (parts.length !== 3) return undefined;
  const [first, second, third] = parts;
  const startsWithMonth = /\D/.test(first) || (monthFirst && /\d/.test(second));
  const reordered = startsWithMonth ? [third, first, second] : [third, second, first];
  const [year, month, day] = /^\d{4}$/.test(first) ? parts : reordered;
  const fullYear = year.length === 2 ? (year < '90' ? '20' : '19') + year : year;
  const numbers = [fullYear, monthNumber(month) || month, day];
  return tryParse(() => parseDay(numbers.map((n) => `${n}`.padStart(2, '0')).join('-'))).value;
}

/** The month that a heading names, or ''. With no year, the latest such month up to the next one. */
export function monthOfHeading(heading, thisMonth) {
  const words = wordsOf(parseDateCell(heading) ?? heading);
  const year = words.find((word) => /^20\d\d$/.test(word));
  const inDigits = year && !words.some(isNaN) && words.find((word) => word >= 1 && word <= 12);
  const number = words.map(monthNumber).find(Boolean) ?? inDigits;
  if (!number) return '';
  if (year) return shiftMonth(`${year}-01`, number - 1);
  return shiftMonth(thisMonth, 1 - ((Number(thisMonth.slice(5)) + 13 - number) % 12));
}

/** How many months a cell gives: "3", "3 months", "Oct, Nov, Dec" or "Oct-Dec". Otherwise null. */
export function countMonths(cell) {
  const text = normalizeText(cell);
  const [, count] = /^([0-3]?\d)(?:\.0+)?( ?(months?|ماہ|مہین[ےہ]))?$/.exec(text) ?? [];
  if (count) return Number(count);
  const months = wordsOf(text).map(monthNumber).filter(Boolean);
  const isRange = months.length === 2 && /[-–] ?\D| (to|till|تا|سے) /.test(text);
  return isRange ? ((months[1] - months[0] + 12) % 12) + 1 : months.length || null;
}

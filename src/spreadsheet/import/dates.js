// Join dates as people type them. The day comes first unless the column shows otherwise.
import { parseDay, shiftDay } from '../../rules/days.js';
import { exactly } from '../../rules/import/spelling.js';
import { tryParse } from '../../rules/inputs.js';
import { Refusal } from '../../rules/refusal.js';
import { normalizeText } from '../../rules/text.js';

export const MONTH_NAMES = [
  'jan(uary)? جنوری',
  'feb(ruary)? فروری',
  'mar(ch)? مارچ',
  'apr(il)? اپریل',
  'may مئی',
  'june? جون',
  'july? جولائی',
  'aug(ust)? اگست',
  'sep(t|tember)? ستمبر',
  'oct(ober)? اکتوبر',
  'nov(ember)? نومبر',
  'dec(ember)? دسمبر',
];
const MONTHS = MONTH_NAMES.map(exactly);
const TRIMMINGS = exactly(
  'st nd rd th of ء (mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?',
);
const TIME_OF_DAY = /[ t]\d\d?:\d\d.*$/;
const EXCEL_DAY_OF_2000 = 36526;

function partsOf(typed) {
  const text = normalizeText(typed)
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{5})\.\d+$/, '$1');
  const parts = text
    .replace(/^(20\d\d)([01]\d)(\d\d)$/, '$1-$2-$3')
    .match(/\d+|[a-z]+|[\u0621-\u06D3]+/g);
  return (parts ?? []).filter((part) => !TRIMMINGS.test(part));
}

function yearMonthDay(parts, monthFirst) {
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return parts;
  const leadsWithMonth = /\D/.test(first) || (monthFirst && /\d/.test(second));
  return leadsWithMonth ? [third, first, second] : [third, second, first];
}

function spelledOut(parts, monthFirst) {
  if (/^\d{5}$/.test(parts.join())) return shiftDay('2000-01-01', parts[0] - EXCEL_DAY_OF_2000);
  if (parts.length !== 3) return null;
  const [year, month, day] = yearMonthDay(parts, monthFirst);
  const century = year < '90' ? '20' : '19';
  const number = MONTHS.findIndex((name) => name.test(month)) + 1 || month;
  const text = [year.length === 2 ? century + year : year, number, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return /^\d{4}-\d\d-\d\d$/.test(text) ? text : null;
}

export function parseDateCell(value, monthFirst) {
  const day = spelledOut(partsOf(value), monthFirst);
  if (!day) throw new Refusal('dateUnclear', { value });
  if (tryParse(() => parseDay(day)).refusal) {
    throw new Refusal(monthFirst ? 'noSuchDateMonthFirst' : 'noSuchDate', { value });
  }
  return day;
}

/**
 * `monthFirst` is whether more of a column's dates need that order, or null if it cannot be told.
 * `swapped` is whether it looks as a day-first column does after a month-first Excel took in the dates it could.
 */
export function dateHabits(column) {
  const dates = [...new Set(column)].filter(Boolean);
  const isStored = (typed) => /^\d{4}-\d\d-\d\d$/.test(typed);
  const stored = dates.filter(isStored);
  const written = dates.filter((typed) => !isStored(typed) && partsOf(typed).length === 3);
  const readable = (monthFirst) =>
    written.filter((typed) => tryParse(() => parseDateCell(typed, monthFirst)).value).length;
  const [byDay, byMonth] = [readable(false), readable(true)];
  return {
    monthFirst: byMonth === byDay ? null : byMonth > byDay,
    eitherWay: byDay > 0 && byMonth === byDay,
    swapped:
      byDay > 0 &&
      byMonth === 0 &&
      stored.length > 1 &&
      stored.every((day) => day.slice(8) <= '12'),
  };
}

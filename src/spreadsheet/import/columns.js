// What each column holds, by its heading and its values. Money that is not understood is asked about.
import { tryParse } from '../../rules/inputs.js';
import { MINOR } from '../../rules/money.js';
import { westernDigits } from '../../rules/text.js';
import { parseRupees, saysPaid, saysUnpaid } from './amounts.js';
import { isBlank } from './cells.js';
import { countMonths, parseDateCell } from './dates.js';
import { meaningOf, rankOf } from './headings.js';

/** The columns from which a balance can be worked out. */
export const BALANCE_MEANINGS = ['balance', 'total', 'paid', 'month', 'unpaidMonths', 'paidUntil'];

/** All that the owner can say a column holds. */
export const MEANINGS = `unused name middleName lastName father phone roll classes section subjects
  joined joinedMonthFirst fee agreedFee discount flatOff percentOff feeDay ${BALANCE_MEANINGS.join(' ')}
  advance status left notes serial ref`.split(/\s+/);

const REPEATABLE = ['unused', 'phone', 'notes', 'subjects', ...BALANCE_MEANINGS];
const MONEY = [...BALANCE_MEANINGS, 'fee', 'agreedFee', 'advance'];
const AMOUNT_CHOICES = ['unused', 'balance', 'paid', 'fee', 'agreedFee', 'discount', 'advance'];
const NOTE_CHOICES = ['notes', 'month', 'balance'];

const VALUES_SAMPLED = 60;
// Below this a number is more likely a count than rupees.
const SMALLEST_AMOUNT = 40 * MINOR;

export const columnKey = (layoutKey, at) => `column ${at} ${layoutKey}`;

export const isMoneyColumn = ({ meaning }) => MONEY.includes(meaning);

function kindOfValue(cell, currency) {
  const { value, refusal } = tryParse(() => parseRupees(cell, currency));
  if (value === 0) return 'nothing';
  if (value >= SMALLEST_AMOUNT || refusal?.code === 'belowZero') return 'amount';
  if (/^(\d+ ?%|\d{1,7}\.\d+)$/.test(cell)) return 'amount';
  if (saysUnpaid(cell)) return 'unpaid';
  if (saysPaid(cell) || /^(paid|received)\b.*\d/i.test(cell)) return 'paid';
  if (parseDateCell(cell) ?? parseDateCell(cell, true)) return 'date';
  if (countMonths(cell) && cell.length < 30) return value ? 'count' : 'months';
  return /^(y|yes|true|ہاں)$/i.test(cell) ? 'yes' : 'text';
}

function dateMeanings(values) {
  const needs = (monthFirst) =>
    values.some((cell) => !parseDateCell(cell, !monthFirst) && parseDateCell(cell, monthFirst));
  if (!needs(true)) return ['joined'];
  return needs(false) ? ['joined', 'joinedMonthFirst'] : ['joinedMonthFirst'];
}

/** For a table with a column of payment dates: it has no other of payments, and no running balance. */
function onlyDatesTellWhoPaid(headings) {
  const payments = headings.filter((heading) => ['paid', 'month'].includes(meaningOf(heading)));
  return payments.length === 1 && !/bal|remain|outstanding|last pa|بقای|باقی|آخری/i.test(headings);
}

/** One meaning if it is sure, and otherwise those to choose from, the likeliest first. */
function likelyMeanings({ heading, values }, headings, currency) {
  const meaning = meaningOf(heading);
  if (['name', 'father', 'phone', 'roll', 'ref', 'serial'].includes(meaning)) return [meaning];
  const kinds = values.slice(0, VALUES_SAMPLED).map((cell) => kindOfValue(cell, currency));
  const count = (...wanted) => kinds.filter((kind) => wanted.includes(kind)).length;
  const mostly = (...wanted) => count(...wanted) * 3 > kinds.length - count('nothing');
  const numbers = values.map((cell) => Number(westernDigits(cell)));

  const isMoneyLeft = meaning === 'left' && (count('amount') || numbers.some((n) => n > 1));
  if (meaning === 'balance' || isMoneyLeft) {
    if (count('amount')) return ['balance'];
    if (count('count', 'months')) return ['unpaidMonths'];
    return [count('unpaid') ? 'month' : mostly('date') ? 'unused' : 'balance'];
  }
  if (meaning === 'discount' && numbers.some((n) => n > 1) && !numbers.some((n) => n > 100))
    return ['percentOff', 'flatOff'];
  if (meaning === 'joined' && !(mostly('amount') && !values.some((cell) => parseDateCell(cell))))
    return dateMeanings(values.filter((cell) => !/^\d{4}/.test(cell)));
  if (meaning === 'feeDay' && mostly('date')) return ['unused'];
  if (meaning === 'paid' && count('amount', 'paid', 'unpaid', 'yes', 'nothing')) return ['paid'];
  if (meaning === 'paid' && mostly('date') && onlyDatesTellWhoPaid(headings)) return ['paid'];
  if (meaning === 'total' && count('amount')) return ['total'];
  const isOpen = [undefined, 'paid', 'total', 'joined'].includes(meaning);
  const marks = count('paid', 'unpaid', /fee|clear|فیس/i.test(heading) && 'yes');
  if ((isOpen || /^(status|fee)$/.test(meaning)) && marks > count('amount')) return ['month'];
  if (meaning === 'notes' && mostly('paid', 'unpaid', 'amount')) return NOTE_CHOICES;
  if (!isOpen) return [meaning];
  const countsUp = numbers.length > 1 && numbers[1] === numbers[0] + 1;
  if (mostly('amount') && !countsUp) return AMOUNT_CHOICES;
  return mostly('months') ? ['unused', 'unpaidMonths'] : ['unused'];
}

/** Each column as `{ key, at, heading, values, meaning }`. The owner's choice is `answers[key]`. */
export function describeColumns({ key, headings, stated, lines }, { ask, answers, currency }) {
  const width = lines.reduce((most, { cells }) => Math.max(most, cells.length), headings.length);
  const columns = Array.from({ length: width }, (_, at) => ({
    key: columnKey(key, at),
    stated: stated[at],
    at,
    heading: headings[at] ?? '',
    values: [...new Set(lines.map(({ cells }) => cells[at]))].filter((cell) => !isBlank(cell)),
  })).filter(({ heading, values }) => heading || values.length > 0);
  const guesses = new Map(
    columns.map((column) => [column, likelyMeanings(column, headings, currency)]),
  );
  const hasDues = [...guesses.values()].some(([guess]) => /^(balance|paid|month)$/.test(guess));

  // Of two columns with one meaning, the owner's choice keeps it, or else the better heading.
  const order = (column) => (answers[column.key] ? -2 : rankOf(column.heading));
  const taken = new Set();
  for (const column of [...columns].sort((one, other) => order(one) - order(other))) {
    let likely = guesses.get(column);
    if (taken.has(likely[0]) || (likely[0] === 'total' && !hasDues))
      likely = /fee|off|discount|advance|total/i.test(likely[0]) ? AMOUNT_CHOICES : ['unused'];
    column.meaning = answers[column.key] ?? likely[0];
    const choices = [...new Set([...likely, column.meaning])].map((value) => ({ value }));
    if (likely.length > 1) ask({ key: column.key, kind: 'column', column, choices });
    if (!REPEATABLE.includes(column.meaning)) taken.add(column.meaning);
  }
  return columns;
}

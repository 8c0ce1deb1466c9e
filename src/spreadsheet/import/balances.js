// The ways in which a register's columns can make up a balance, and the choice between them.
// A formula is a list of steps, each a column with an `op`, as `workOutBalance` takes them.
import { sumBy } from '../../lib/lists.js';
import { monthOf, shiftMonth } from '../../rules/days.js';
import { BALANCE_MEANINGS } from './columns.js';
import { monthOfHeading } from './dates.js';
import { meaningOf } from './headings.js';

const isTotal = ({ heading }) =>
  /total|payable|net|(amount|fee) due|^due( amount| fee)?$|کل|قابل|واجب/i.test(heading);
const isBroughtForward = ({ heading }) =>
  !meaningOf(heading) || /arr?ear|prev|old|open|last|سابق|پچھل/i.test(heading);
const isFilled = ({ values }) => values.length > 0;

const steps = (op, columns) => columns.map((column) => ({ ...column, op }));
const sumOf = (...columns) => steps('add', columns);
const stepsKey = (formula) => formula.map(({ op, at }) => op + at).join() || 'none';

/** The month columns from the first one filled, up to the last one filled, this month or the last. */
function monthRanges(columns, thisMonth) {
  const at = (wanted) => columns.findIndex(({ month }) => month === wanted);
  return [columns.findLastIndex(isFilled), at(thisMonth), at(shiftMonth(thisMonth, -1))]
    .map((end) => columns.slice(Math.max(0, columns.findIndex(isFilled)), end + 1))
    .filter((range) => range.length > 0);
}

/** Some registers put the latest month first. */
function inTimeOrder(columns) {
  const [first, second] = new Set(columns.map(({ month }) => month.slice(5)).filter(Boolean));
  return (first - second + 12) % 12 === 1 ? [...columns].reverse() : columns;
}

/** The `formulas` that fit, the likeliest first, and the `proofs` that would show it to be right. */
function possibleFormulas(money, thisMonth) {
  const having = (pattern) => inTimeOrder(money.filter(({ meaning }) => pattern.test(meaning)));
  const [owed, months] = [having(/balance/), having(/^month/)];
  // Beside a column for each month, "Paid" is their total.
  const paid = months.length > 1 ? months : having(/^(paid|month)$/);
  const total = having(/balance|total/).findLast((each) => each.at < paid[0]?.at && isTotal(each));
  const final = owed.findLast((column) => column !== total && !isBroughtForward(column));
  const earlier = sumOf(...owed.filter(isBroughtForward));
  const sum = sumOf(...owed.filter((column) => !isTotal(column)));

  const lessPaid = total ? [[...sumOf(total), ...steps('subtract', paid)]] : [];
  const fromFees = [
    ...monthRanges(paid, thisMonth).map((range) => steps('month', range)),
    ...having(/unpaidMonths|paidUntil/).map((column) => steps(column.meaning, [column])),
  ].map((formula) => [...earlier, ...formula]);
  const isRunning = final && (fromFees.length > 0 || /bal|total|کل/i.test(final.heading));
  const likely = [isRunning ? sumOf(final) : [], ...lessPaid, ...fromFees, sum];
  const singles = having(/balance|total|unpaidMonths/).slice(-4);
  const others = [...singles.map((column) => sumOf(column)), sumOf(...months)];
  const proofs = [...fromFees, ...(earlier.length > 0 ? [] : lessPaid)];
  if (final && isTotal(final) && fromFees.length === 0) proofs.push(sum);
  const formulas = [...likely, ...others].filter((formula) => formula.length > 0);
  return { formulas: [...formulas, []], proofs: isRunning ? proofs.map(stepsKey) : [] };
}

/**
 * The formula for a layout's balances. It asks, unless there is one plain balance column, or the
 * other columns work out to the last one for every student. `tryOut` gives the rows under a formula.
 */
export function chooseFormula({ key, columns }, tryOut, { ask, today }) {
  const money = columns
    .filter(({ meaning }) => BALANCE_MEANINGS.includes(meaning))
    .map((column) => ({ ...column, month: monthOfHeading(column.heading, monthOf(today)) }))
    .filter((column) => isFilled(column) || (column.month && column.meaning !== 'balance'));
  const isPlain = ({ meaning, stated }) => meaning === 'balance' && stated === 'balance';
  if (money.length <= 1 && money.every(isPlain)) return sumOf(...money);

  const { formulas, proofs } = possibleFormulas(money, monthOf(today));
  const distinct = new Map(formulas.map((formula) => [stepsKey(formula), formula]));
  const [first, ...rest] = [...distinct].map(([value, formula]) => {
    const rows = tryOut(formula);
    const owed = rows.map(({ values }) => values && (values.balance ?? 0));
    const example = rows[owed.findIndex(Boolean)] ?? rows.find(({ values }) => values);
    return { value, formula, owed, example, total: sumBy(owed, Number) };
  });
  const agrees = ({ value, owed }) => proofs.includes(value) && `${owed}` === `${first.owed}`;
  if (rest.some(agrees)) return first.formula;
  const choices = [first, ...rest].filter(({ example, value }) => example || value === 'none');
  return ask({ key: `balance ${key}`, kind: 'formula', columns: money, choices }).formula;
}

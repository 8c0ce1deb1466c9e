// Working out one student's balance from their cells in several columns.
import dayjs from 'dayjs';
import { monthOf } from '../../rules/days.js';
import { paidMonthly } from '../../rules/import/merging.js';
import { Refusal } from '../../rules/refusal.js';
import { parseBalanceCell, parseReceivedCell } from './amounts.js';
import { countMonths, monthOfHeading, parseDateCell } from './dates.js';

/** The months since the one that a cell names, up to this one. Negative if it lies ahead. */
function monthsSince(cell, thisMonth) {
  const month = monthOfHeading(cell, thisMonth);
  if (!month) throw new Refusal('dateUnclear', { value: cell });
  return dayjs(thisMonth).diff(month, 'month');
}

/**
 * Gives each step its `amount`, by its `op`: 'add' what is owed, 'subtract' what was received, the
 * fee for a 'month' less what its cell holds, or the fees for 'unpaidMonths' or since 'paidUntil'.
 */
export function workOutBalance(steps, student, academy) {
  const lastEntry = steps.findLastIndex(({ cell }) => cell);
  const hasLeft = student.status || /left|خارج/i.test(steps[lastEntry]?.cell);
  let balance = 0;

  function fees(count) {
    if (count && paidMonthly(student) === null) throw new Refusal('noFeeToWorkFrom');
    return count * paidMonthly(student);
  }

  function amountOf({ op, cell, month }, at) {
    if (op === 'paidUntil') return fees(monthsSince(cell, monthOf(academy.today)));
    if (op === 'unpaidMonths' && countMonths(cell)) return fees(countMonths(cell));
    if (op === 'unpaidMonths' || op === 'add') return parseBalanceCell(cell, academy);
    // A date says when the fee was paid.
    const paid = isNaN(cell) && parseDateCell(cell) ? Infinity : parseReceivedCell(cell, academy);
    if (op === 'subtract') return paid === Infinity ? -balance : -paid;
    const isAway = month < monthOf(student.joined ?? '') || (hasLeft && at > lastEntry);
    return paid === Infinity || (month && !cell && isAway) ? 0 : fees(1) - paid;
  }

  const working = steps.map((step, at) => {
    const amount = amountOf(step, at);
    balance += amount;
    return { ...step, amount };
  });
  return { working, balance };
}

// What a month costs, and when it becomes overdue.
import { sumBy } from '../lib/lists.js';
import { dayInMonth, laterOf, monthOf, shiftDay } from './days.js';
import { shareOf } from './money.js';

/** The classes' fees less the discount; null, for no fee at all, when `gross` is null. */
export function applyDiscount(gross, { discountType, discountValue }) {
  if (gross === null) return null;
  if (discountType === 'percent') return shareOf(gross, 100 - discountValue, 100);
  return Math.max(0, gross - discountValue);
}

/** What the active ones among `classes` cost together, or null if none is active. */
export function grossFee(classes) {
  const running = classes.filter((classGroup) => classGroup.active);
  return running.length ? sumBy(running, (classGroup) => classGroup.monthlyFee) : null;
}

/** Grace never starts before a student joins, or before a late bill was raised. */
export function graceStart(month, joinDate, billedLateOn = '') {
  return laterOf(monthOf(joinDate) === month ? joinDate : dayInMonth(month, 1), billedLateOn);
}

/**
 * A due is past its grace exactly when its `graceFrom` is before the day returned.
 * Grace counts from the later of the fee day and `graceFrom`, which lies in the due's own month,
 * so one comparison settles it in SQL as in JavaScript.
 */
export function overdueCutoff({ feeDay, graceDays }, today) {
  const cutoff = shiftDay(today, -graceDays);
  const month = monthOf(cutoff);
  return dayInMonth(month, feeDay) < cutoff ? cutoff : dayInMonth(month, 1);
}

/** A stored due with what depends on today: `status`, `unpaid` and `overdue`. */
export function withDueStatus(due, cutoff) {
  const unpaid = due.waived ? 0 : due.amount - due.paid;
  const overdue = due.graceFrom < cutoff ? unpaid : 0;
  return { ...due, unpaid, overdue, status: statusOf(due, unpaid, overdue) };
}

function statusOf(due, unpaid, overdue) {
  if (due.waived) return 'waived';
  if (unpaid === 0) return 'paid';
  if (due.paid > 0) return 'partial';
  return overdue ? 'overdue' : 'pending';
}

/** Which of the list's chips a student's balance falls under. */
export function balanceStatus({ owes, overdue }) {
  if (overdue > 0) return 'overdue';
  return owes > 0 ? 'pending' : 'paid';
}

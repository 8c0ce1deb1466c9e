// What a month costs, and when it becomes overdue.
import { sumBy } from '../lib/lists.js';
import { dayInMonth, laterOf, monthOf } from './days.js';
import { MINOR, shareOf, splitAmount } from './money.js';

/** The discount of a student who has none. */
export const FULL_PRICE = { discountType: 'none', discountValue: 0 };

/** A month's fees less the discount. */
export function applyDiscount(gross, { discountType, discountValue }) {
  if (discountType === 'percent') return shareOf(gross, 100 - discountValue, 100);
  return Math.max(0, gross - discountValue);
}

/** Splits `amount` between classes in proportion to `parts`, which are `{ classId, amount }`. */
export function scaleParts(parts, amount) {
  const ordered = [...parts].sort((one, other) => one.classId - other.classId);
  return splitAmount(
    amount,
    ordered.map((part) => part.amount / MINOR),
  )
    .map((share, index) => ({ classId: ordered[index].classId, amount: share }))
    .filter((part) => part.amount > 0);
}

/**
 * What a student in these `classes` pays a month, and each class's part of it. The `amount` is
 * null for a student who is not billed.
 */
export function studentPrice(student, classes) {
  const active = classes.filter((classGroup) => classGroup.active);
  const fees = active.map(({ id, monthlyFee }) => ({ classId: id, amount: monthlyFee ?? 0 }));
  const gross = sumBy(fees, (fee) => fee.amount);
  const billed = student.agreedFee ? active.length > 0 || classes.length === 0 : gross > 0;
  if (!billed) return { amount: null, parts: [] };

  const amount = student.agreedFee || applyDiscount(gross, student);
  const equally = student.agreedFee && fees.some((fee) => fee.amount === 0);
  const weights = equally ? fees.map((fee) => ({ ...fee, amount: MINOR })) : fees;
  return { amount, parts: scaleParts(weights, amount) };
}

/** Grace never starts before a student joins, or before a late bill was raised. */
export function graceStart(month, joinDate, billedLateOn = '') {
  return laterOf(monthOf(joinDate) === month ? joinDate : dayInMonth(month, 1), billedLateOn);
}

/** Adds `status` and `unpaid` to a due, and how much is `overdue` if it is `pastGrace`. */
export function withDueStatus({ pastGrace, ...due }) {
  const unpaid = due.waived ? 0 : due.amount - due.paid;
  const overdue = pastGrace ? unpaid : 0;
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

// One student's ledger, as their page and their statement show it.
import { withDueStatus } from '../../rules/fees.js';
import { paymentsAndRefundsSql } from '../payments/paymentsAndRefunds.js';
import { readOverdueCutoff } from '../settings/academy.js';

/** Every fee and charge, oldest first, each with its `status`, `unpaid` and `overdue`. */
export async function readLedger(db, studentId) {
  const late = await readOverdueCutoff(db);
  const dues = await db.all(
    `SELECT id, studentId, month, place, name, carried, source, amount, paid, waived, edited, graceFrom
     FROM FeeMonth WHERE month IN BilledMonth AND studentId = ? ORDER BY month, place`,
    [studentId],
  );
  return dues.map((due) => withDueStatus(due, late));
}

/** Payments and refunds, newest first. A refund has a `refundId` and a negative amount. */
export function readPaymentsAndRefunds(db, studentId) {
  return db.all(
    `${paymentsAndRefundsSql('studentId = $studentId')}
     ORDER BY date DESC, refundId DESC, receiptNo DESC`,
    { studentId },
  );
}

// What came in over some days, and what was refunded, by method.
import { defineOwnerRead } from '../../db/jobs.js';
import { sumBy } from '../../lib/lists.js';
import { PAYMENT_METHODS } from '../../rules/payments.js';
import { NEWEST_FIRST, paymentsAndRefundsSql, withCancelledSql } from './paymentsAndRefunds.js';

const IN_PERIOD = 'date BETWEEN $first AND $last';

/**
 * The totals from the `first` day to the `last`. `cash.inHand` is the cash `received`, less that
 * `refunded` and `spent`.
 */
export const readCollectionTotals = defineOwnerRead(async (db, { first, last }) => {
  const sums = await db.all(
    `SELECT method, sum(amount) AS amount, sum(max(-amount, 0)) AS refunded, count(DISTINCT receiptNo) AS payments
     FROM (${paymentsAndRefundsSql(IN_PERIOD)}) GROUP BY method`,
    { first, last },
  );
  const { spent } = await db.first(
    `SELECT coalesce(sum(amount), 0) AS spent FROM Expense WHERE ${IN_PERIOD} AND method = 'cash'`,
    { first, last },
  );
  const sumOf = (method) => sums.find((sum) => sum.method === method) ?? { amount: 0, refunded: 0 };
  const { amount: kept, refunded } = sumOf('cash');
  return {
    byMethod: Object.fromEntries(PAYMENT_METHODS.map((method) => [method, sumOf(method).amount])),
    total: sumBy(sums, (sum) => sum.amount),
    payments: sumBy(sums, (sum) => sum.payments),
    cash: { received: kept + refunded, refunded, spent, inHand: kept - spent },
  };
});

/**
 * The newest `limit` entries of those days, with no total. A family's receipt is one entry with
 * several `names`; a refund has a `refundId` and a negative amount. A cancelled receipt has an
 * amount of 0, and what it was for as `cancelled`.
 */
export async function readCollectionEntries(db, { first, last, limit = -1 }) {
  const entries = await db.all(
    `SELECT m.*, iif(cancelled,
       (SELECT json_group_array(studentName) FROM CancelledPayment
        WHERE date = m.date AND receiptNo = m.receiptNo),
       (SELECT json_group_array(name) FROM Student WHERE id = m.studentId
        OR id IN (SELECT studentId FROM Payment WHERE receiptNo = m.receiptNo))) AS names
     FROM (
       SELECT receiptNo, refundId, min(studentId) AS studentId, sum(amount) AS amount,
         sum(cancelled) AS cancelled, method, date
       FROM (${withCancelledSql(IN_PERIOD)}) AS entry
       GROUP BY date, refundId, receiptNo, entry.cancelled IS NULL ${NEWEST_FIRST} LIMIT $limit
     ) AS m`,
    { first, last, limit },
  );
  return entries.map((entry) => ({ ...entry, names: JSON.parse(entry.names) }));
}

/** The totals and the `entries` together. */
export async function readCollection(db, period) {
  return {
    ...(await readCollectionTotals(db, period)),
    entries: await readCollectionEntries(db, period),
  };
}

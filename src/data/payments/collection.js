// What came in over some days, and what was refunded, by method.
import { sumBy } from '../../lib/lists.js';
import { PAYMENT_METHODS } from '../../rules/payments.js';
import { NEWEST_FIRST, paymentsAndRefundsSql, withCancelledSql } from './paymentsAndRefunds.js';

const IN_PERIOD = 'date BETWEEN $first AND $last';

/**
 * The totals from the `first` day to the `last`, and the newest `limit` entries. A family's receipt
 * is one entry with several `names`; a refund has a `refundId` and a negative amount. A
 * cancelled receipt has an amount of 0, and what it was for as `cancelled`.
 */
export async function readCollection(db, { first, last, limit = -1 }) {
  const sums = await db.all(
    `SELECT method, sum(amount) AS amount, count(DISTINCT receiptNo) AS payments FROM (${paymentsAndRefundsSql(IN_PERIOD)}) GROUP BY method`,
    { first, last },
  );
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
  const totalBy = (method) => sums.find((sum) => sum.method === method)?.amount ?? 0;
  return {
    byMethod: Object.fromEntries(PAYMENT_METHODS.map((method) => [method, totalBy(method)])),
    total: sumBy(sums, (sum) => sum.amount),
    payments: sumBy(sums, (sum) => sum.payments),
    entries: entries.map((entry) => ({ ...entry, names: JSON.parse(entry.names) })),
  };
}

// Payments less refunds. Every list and total of what was collected is built on this.

/** SQL for the payments and refunds that match `where`. A refund's amount is negative. */
export function paymentsAndRefundsSql(where) {
  return `
    SELECT receiptNo, NULL AS refundId, studentId, amount, method, date, note
    FROM Payment WHERE ${where}
    UNION ALL
    SELECT NULL, id, studentId, -amount, method, date, note FROM Refund WHERE ${where}`;
}

export function collectedSql(where) {
  return `(SELECT coalesce(sum(amount), 0) FROM (${paymentsAndRefundsSql(where)}))`;
}

/** SQL: the same rows with a null `cancelled`, and cancelled payments, whose amount is 0. */
export function withCancelledSql(where) {
  return `
    SELECT *, NULL AS cancelled FROM (${paymentsAndRefundsSql(where)})
    UNION ALL
    SELECT receiptNo, NULL, studentId, 0, method, date, NULL, amount FROM CancelledPayment WHERE ${where}`;
}

export const NEWEST_FIRST = 'ORDER BY date DESC, refundId DESC, receiptNo DESC';

/** A student's payments and refunds, newest first. */
export function readPaymentsAndRefunds(db, studentId, { withCancelled = false } = {}) {
  const rows = (withCancelled ? withCancelledSql : paymentsAndRefundsSql)('studentId = $studentId');
  return db.all(`${rows} ${NEWEST_FIRST}`, { studentId });
}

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

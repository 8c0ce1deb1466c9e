// A student's account as one list in date order, with a running balance.

function linesOfDue(due) {
  const billed = { kind: 'due', due, date: due.graceFrom, billed: due.amount, paid: 0 };
  if (!due.waived) return [billed];
  return [billed, { ...billed, kind: 'waiver', billed: due.paid - due.amount }];
}

function lineOfPayment(payment) {
  const kind = payment.refundId ? 'refund' : 'payment';
  return { kind, payment, date: payment.date, billed: 0, paid: payment.amount };
}

/**
 * `dues` and `payments`, refunds among them, arrive oldest first. A waiver is a negative `billed`
 * under its due, a refund a negative `paid`, and an advance a negative `balance`.
 */
export function statementLines(dues, payments) {
  let balance = 0;
  return [...dues.flatMap(linesOfDue), ...payments.map(lineOfPayment)]
    .sort((one, other) => Number(one.date > other.date) - Number(one.date < other.date))
    .map((line) => ({ ...line, balance: (balance += line.billed - line.paid) }));
}

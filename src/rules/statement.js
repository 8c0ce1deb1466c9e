// A student's account as one list in date order, with a running balance.

function linesOfDue(due) {
  const billed = { kind: 'due', due, date: due.graceFrom, billed: due.amount, paid: 0 };
  if (!due.waived) return [billed];
  return [billed, { ...billed, kind: 'waiver', billed: due.paid - due.amount }];
}

function lineOfMove(move) {
  const kind = move.refundId ? 'refund' : 'payment';
  return { kind, move, date: move.date, billed: 0, paid: move.amount };
}

/**
 * `dues` and `moves` arrive oldest first. A waiver is a negative `billed` under its due, a refund a
 * negative `paid`, and an advance a negative `balance`.
 */
export function statementLines(dues, moves) {
  let balance = 0;
  return [...dues.flatMap(linesOfDue), ...moves.map(lineOfMove)]
    .sort((one, other) => Number(one.date > other.date) - Number(one.date < other.date))
    .map((line) => ({ ...line, balance: (balance += line.billed - line.paid) }));
}

// Checks that the ledger balances. An upgrade and a restore both have to pass them.
import { IS_MONTHLY_FEE } from './dueKinds.js';

const BROKEN_WHEN = {
  // A payment is not its allocations, its refunds and its credit.
  payments: `SELECT 1 FROM Payment p WHERE spare < 0 OR amount != spare
    + (SELECT coalesce(sum(amount), 0) FROM Allocation WHERE paymentId = p.id)
    + (SELECT coalesce(sum(amount), 0) FROM RefundShare WHERE paymentId = p.id)`,
  // A due's `paid` is out of range, or is not what the same student's payments gave it.
  dues: `SELECT 1 FROM FeeMonth f WHERE paid NOT BETWEEN 0 AND amount OR paid != (
    SELECT coalesce(sum(a.amount), 0) FROM Allocation a CROSS JOIN Payment p ON p.id = a.paymentId
    WHERE a.feeMonthId = f.id AND p.studentId = f.studentId)`,
  // Some allocation is counted by no due of its own student.
  allocations: `SELECT 1 WHERE (SELECT total(amount) FROM Allocation) != (SELECT total(paid) FROM FeeMonth)`,
  refunds: `SELECT 1 FROM Refund r WHERE amount != (
    SELECT coalesce(sum(s.amount), 0) FROM RefundShare s CROSS JOIN Payment p ON p.id = s.paymentId
    WHERE s.refundId = r.id AND p.studentId = r.studentId)`,
  // A fee's class parts do not add up to it.
  classParts: `SELECT 1 FROM FeePart GROUP BY feeMonthId
    HAVING sum(amount) != (SELECT amount FROM FeeMonth WHERE id = feeMonthId)`,
  idleCredit: 'SELECT 1 FROM StudentCredit JOIN OpenDue USING (studentId)',
  billedTwice: `SELECT 1 FROM FeeMonth WHERE ${IS_MONTHLY_FEE} GROUP BY month, studentId HAVING count(*) > 1`,
};

// The checks that need a later schema than the first. A database is checked before its upgrade too.
const SINCE_VERSION = { classParts: 2 };

/** The names of the checks that fail; empty for a sound ledger. */
export async function findLedgerErrors(db, version = Infinity) {
  const checks = Object.entries(BROKEN_WHEN)
    .filter(([name]) => version >= (SINCE_VERSION[name] ?? 1))
    .map(([name, sql]) => `EXISTS (${sql}) AS ${name}`);
  const broken = await db.first(`SELECT ${checks.join(', ')}`);
  return Object.keys(broken).filter((name) => broken[name]);
}

/** The sums that no upgrade may change. */
export function readMoneyTotals(db) {
  return db.first(
    `SELECT total(amount) AS billedTotal, total(paid) AS paidTotal,
       total(amount * waived) AS waivedTotal,
       (SELECT total(amount) FROM Payment) AS paymentsTotal,
       (SELECT total(amount) FROM Refund) AS refundsTotal,
       (SELECT total(amount) FROM Expense) AS expensesTotal
     FROM FeeMonth`,
  );
}

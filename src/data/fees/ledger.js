// One student's ledger, as their page and their statement show it.
import { withDueStatus } from '../../rules/fees.js';
import { IS_OVERDUE } from './overdue.js';

/**
 * Every fee and charge, oldest first, each with its `status`, `unpaid` and `overdue`, and its
 * `partialWaivers` as `{ className, amount }`.
 */
export async function readLedger(db, studentId) {
  const dues = await db.all(
    `SELECT id, studentId, month, place, name, carried, source, amount, paid, waived, edited,
       graceFrom, ${IS_OVERDUE} AS pastGrace,
       iif(lowered, (
         SELECT json_group_array(json_object('className', c.name, 'amount', w.amount))
         FROM PartialWaiver w LEFT JOIN ClassGroup c ON c.id = w.classId WHERE w.feeMonthId = f.id
       ), '[]') AS partialWaivers
     FROM FeeMonth f WHERE month IN BilledMonth AND studentId = $studentId ORDER BY month, place`,
    { studentId, today: db.today },
  );
  return dues.map((due) =>
    withDueStatus({ ...due, partialWaivers: JSON.parse(due.partialWaivers) }),
  );
}

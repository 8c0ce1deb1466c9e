// Students who leave, and who come back. Their ledger stays as it is.
import { jsonList, updateRows } from '../../db/bulk.js';
import { IS_MONTHLY_FEE } from '../../db/dueKinds.js';
import { defineWrite } from '../../db/jobs.js';
import { monthOf } from '../../rules/days.js';
import { Refusal } from '../../rules/refusal.js';
import { billedUpTo } from '../fees/billing.js';
import { updateDues } from '../fees/dues.js';
import { billLate } from '../fees/feePlans.js';

/** This month's fees that these students have not paid in full. */
export function readUnpaidThisMonth(db, studentIds) {
  return db.all(
    `SELECT * FROM OpenDue WHERE studentId IN ${jsonList('?')} AND month = ? AND ${IS_MONTHLY_FEE}`,
    [JSON.stringify(studentIds), monthOf(db.today)],
  );
}

/** With `forgiveThisMonth`, what is unpaid of this month's fee is waived. */
export const markLeft = defineWrite(async (db, studentIds, { forgiveThisMonth = false } = {}) => {
  const ids = JSON.stringify(studentIds);
  const marked = await db.all(
    `UPDATE Student SET status = 'left', leftDate = ?
     WHERE id IN ${jsonList('?')} AND +status = 'active' RETURNING id`,
    [db.today, ids],
  );
  if (marked.length < studentIds.length) throw new Refusal('alreadyLeft');
  await db.run(`UPDATE FeePlan SET billedThrough = NULL WHERE id IN ${jsonList('?')}`, [ids]);
  if (!forgiveThisMonth) return;
  const dues = await readUnpaidThisMonth(db, studentIds);
  await updateDues(
    db,
    dues.map((due) => ({ due, kind: 'waived', waived: 1, keeps: due.paid })),
  );
});

/** Bills this month if it has no fee, and never the months away. The free limit does not apply. */
export const restoreStudent = defineWrite(async (db, studentId) => {
  const restored = await db.first(
    `UPDATE Student SET status = 'active', leftDate = NULL WHERE id = ? AND status = 'left' RETURNING id`,
    [studentId],
  );
  if (!restored) throw new Refusal('alreadyActive');
  const { billFrom } = await db.first('SELECT billFrom FROM FeePlan WHERE id = ?', [studentId]);
  const billedThrough = billedUpTo(monthOf(db.today), billFrom);
  await updateRows(db, 'FeePlan', [{ id: studentId, billedThrough }]);
  await billLate(db, [studentId]);
});

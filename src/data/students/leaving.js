// Students who leave, and who come back. Every row of their ledger stays.
import { STORED_MARKS, unpackDay } from '../../db/attendanceFormat.js';
import { jsonList, updateRows } from '../../db/bulk.js';
import { IS_MONTHLY_FEE } from '../../db/dueKinds.js';
import { defineWrite } from '../../db/jobs.js';
import { sumBy } from '../../lib/lists.js';
import { monthOf, parsePastDay } from '../../rules/days.js';
import { Refusal } from '../../rules/refusal.js';
import { createEnrollments, endEnrollments } from '../classes/enrollments.js';
import { startBilling } from '../fees/billing.js';
import { trackChanges } from '../fees/changeTracking.js';
import { selectDues, updateDues } from '../fees/dueChanges.js';
import { waiverOf } from '../fees/waivers.js';
import { addHistory } from '../history/history.js';
import { readStudent } from './studentList.js';

/** The last day that a student was present, if they have been marked absent since; else null. */
export async function readLastPresentDay(db, studentId) {
  const lastMarked = (mark) =>
    `max(date) FILTER (WHERE mark = ${STORED_MARKS.indexOf(mark)}) AS ${mark}`;
  const { present, absent } = await db.first(
    `SELECT ${lastMarked('present')}, ${lastMarked('absent')} FROM StudentAttendance WHERE studentId = ?`,
    [studentId],
  );
  return present && absent > present ? unpackDay(present) : null;
}

/**
 * `date` is the day they stopped coming. Fees for later months are waived whole and, with
 * `waiveLastMonth`, so is what is unpaid of that day's month. The `result` is that unpaid amount.
 */
export const markLeft = defineWrite(
  'owner',
  async (db, studentIds, { waiveLastMonth = false, date = db.today } = {}) => {
    const month = monthOf(parsePastDay(date, db.today));
    const ids = JSON.stringify(studentIds);
    return trackChanges(db, studentIds, async () => {
      const marked = await db.run(
        `UPDATE Student SET status = 'left', leftDate = ? WHERE id IN ${jsonList('?')} AND +status = 'active'`,
        [date, ids],
      );
      if (marked < studentIds.length) throw new Refusal('alreadyLeft');
      await db.run(`UPDATE FeePlan SET billedThrough = NULL WHERE id IN ${jsonList('?')}`, [ids]);
      await addHistory(
        db,
        studentIds.map((studentId) => ({ studentId, kind: 'left', day: date })),
      );

      // A balance carried in from a spreadsheet is older than the month that it is filed under.
      const fees = await selectDues(
        db,
        `month IN BilledMonth AND month >= ? AND studentId IN ${jsonList('?')}
       AND ${IS_MONTHLY_FEE} AND amount > 0 AND NOT waived AND NOT carried`,
        [month, ids],
      );
      const unpaid = fees.filter((fee) => fee.month === month && fee.paid < fee.amount);
      const waived = [
        ...(waiveLastMonth ? unpaid : []),
        ...fees.filter((fee) => fee.month > month),
      ];
      await updateDues(
        db,
        waived.map((fee) =>
          waiverOf(fee, { whole: fee.month > month, flags: { waivedByLeaving: 1 } }),
        ),
      );
      return sumBy(unpaid, (fee) => fee.amount - fee.paid);
    });
  },
);

/**
 * Bills this month if it has no fee, and never the months away. The free limit does not apply.
 * With `undoWaivers`, the waivers that leaving made are undone. The `result` is those dues.
 */
export const restoreStudent = defineWrite(
  'desk',
  async (db, studentId, { undoWaivers = false } = {}) => {
    const { status, classIds, leftDate } = await readStudent(db, studentId);
    if (status === 'active') throw new Refusal('alreadyActive');
    return trackChanges(db, [studentId], async () => {
      if (leftDate < db.today) await endEnrollments(db, [studentId], classIds);
      await updateRows(db, 'Student', [{ id: studentId, status: 'active', leftDate: null }]);
      await createEnrollments(db, [studentId], classIds);
      await addHistory(db, [{ studentId, kind: 'restored' }]);

      const waived = await selectDues(
        db,
        'month IN BilledMonth AND studentId = ? AND waivedByLeaving',
        [studentId],
      );
      if (undoWaivers)
        await updateDues(
          db,
          waived.map((due) => ({ due, kind: 'waiverUndone' })),
        );
      else
        await updateRows(
          db,
          'FeeMonth',
          waived.map(({ id }) => ({ id, waivedByLeaving: 0 })),
        );
      await startBilling(db, [studentId]);
      return waived;
    });
  },
);

// Everything on Home, in one read.
import { monthOf } from '../../rules/days.js';
import { readClassesOn } from '../attendance/registers.js';
import { IS_LISTED_CLASS } from '../classes/classes.js';
import { IS_OVERDUE } from '../fees/overdue.js';
import { countDuePromises } from '../messages/promises.js';
import { paymentsAndRefundsSql } from '../payments/paymentsAndRefunds.js';
import { readMonthFigures } from '../reports/figures.js';
import { readFeesDueToday } from '../students/feesDueToday.js';

async function readTotals(db) {
  const day = await db.first(
    `SELECT count(DISTINCT receiptNo) AS paymentsToday, coalesce(sum(amount), 0) AS collectedToday,
       (SELECT count(DISTINCT studentId) FROM OpenDue WHERE ${IS_OVERDUE}
        AND studentId NOT IN (SELECT id FROM Student WHERE status = 'left')) AS overdueCount
     FROM (${paymentsAndRefundsSql('date = $today')})`,
    { today: db.today },
  );
  return { ...day, figures: await readMonthFigures(db, monthOf(db.today)) };
}

/** The totals are left out while the app is locked. */
export async function readHome(db) {
  const { hasStudents, hasClasses } = await db.first(
    `SELECT EXISTS (SELECT 1 FROM Student) AS hasStudents,
       EXISTS (SELECT 1 FROM ClassGroup WHERE ${IS_LISTED_CLASS}) AS hasClasses`,
  );
  return {
    hasStudents: Boolean(hasStudents),
    hasClasses: Boolean(hasClasses),
    classes: await readClassesOn(db, db.today, { timetabledOnly: true }),
    feesDueToday: await readFeesDueToday(db),
    duePromises: await countDuePromises(db),
    ...(!db.locked && (await readTotals(db))),
  };
}

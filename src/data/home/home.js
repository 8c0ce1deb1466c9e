// Everything on Home, in one read.
import { monthOf } from '../../rules/days.js';
import { readClassesOn } from '../attendance/registers.js';
import { IS_LISTED_CLASS } from '../classes/classes.js';
import { IS_OVERDUE } from '../fees/overdue.js';
import { countDuePromises } from '../messages/promises.js';
import { paymentsAndRefundsSql } from '../payments/paymentsAndRefunds.js';
import { readMonthFigures } from '../reports/figures.js';
import { readFeesDueToday } from '../students/feesDueToday.js';

function readTodaysTotals(db) {
  return db.first(
    `SELECT count(DISTINCT receiptNo) AS paymentsToday, coalesce(sum(amount), 0) AS collectedToday,
       (SELECT count(DISTINCT studentId) FROM OpenDue WHERE ${IS_OVERDUE}
        AND studentId NOT IN (SELECT id FROM Student WHERE status = 'left')) AS overdueCount
     FROM (${paymentsAndRefundsSql('date = $today')})`,
    { today: db.today },
  );
}

/** The totals are left out while the app is locked. */
export async function readHome(db) {
  // Start waits for these, so they share their trips to SQLite's thread.
  const [exists, classes, feesDueToday, duePromises, totals, figures] = await Promise.all([
    db.first(
      `SELECT EXISTS (SELECT 1 FROM Student) AS students,
         EXISTS (SELECT 1 FROM ClassGroup WHERE ${IS_LISTED_CLASS}) AS classes`,
    ),
    readClassesOn(db, db.today, { timetabledOnly: true }),
    readFeesDueToday(db),
    countDuePromises(db),
    !db.locked && readTodaysTotals(db),
    !db.locked && readMonthFigures(db, monthOf(db.today)),
  ]);
  return {
    hasStudents: Boolean(exists.students),
    hasClasses: Boolean(exists.classes),
    classes,
    feesDueToday,
    duePromises,
    ...(!db.locked && { ...totals, figures }),
  };
}

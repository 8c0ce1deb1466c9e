// Everything on Home, in one read.
import { monthOf } from '../../rules/days.js';
import { readClassesOn } from '../attendance/registers.js';
import { IS_OVERDUE } from '../fees/overdue.js';
import { paymentsAndRefundsSql } from '../payments/paymentsAndRefunds.js';
import { readMonthFigures } from '../reports/figures.js';

export async function readHome(db) {
  const day = await db.first(
    `SELECT count(DISTINCT receiptNo) AS paymentsToday,
       coalesce(sum(amount), 0) AS collectedToday,
       (SELECT count(DISTINCT studentId) FROM OpenDue WHERE ${IS_OVERDUE}
          AND studentId NOT IN (SELECT id FROM Student WHERE status = 'left')) AS overdueCount,
       EXISTS (SELECT 1 FROM ClassGroup WHERE NOT deleted) AS hasClasses
     FROM (${paymentsAndRefundsSql('date = $today')})`,
    { today: db.today },
  );
  return {
    ...day,
    classes: await readClassesOn(db, db.today, { timetabledOnly: true }),
    figures: await readMonthFigures(db, monthOf(db.today)),
  };
}

// Whose own fee day it is.
import { monthOf } from '../../rules/days.js';
import { selectStudents } from './studentList.js';

/** The active students whose own fee day is today and who have not paid this month in full. */
export function readFeesDueToday(db) {
  return selectStudents(
    db,
    `WHERE s.id IN (SELECT id FROM Student INDEXED BY Student_own_fee_day WHERE feeDay = $day)
       AND +s.status = 'active'
       AND EXISTS (SELECT 1 FROM OpenDue WHERE studentId = s.id AND month = $month)
     ORDER BY s.nameKey, s.id`,
    { day: Number(db.today.slice(8)), month: monthOf(db.today) },
  );
}

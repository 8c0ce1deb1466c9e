// Everyone who owes, in one class or in all, leavers included.
import { defineOwnerRead } from '../../db/jobs.js';
import { readClass } from '../classes/classes.js';
import { IS_OVERDUE } from '../fees/overdue.js';
import { selectStudents } from '../students/studentList.js';

/** The first `limit` students by name, with the `count` of them all and what they `owe` together. */
export const readDuesList = defineOwnerRead(async (db, { classId = null, limit = -1 } = {}) => {
  const theirDues = `FROM OpenDue WHERE $classId IS NULL
    OR studentId IN (SELECT studentId FROM Enrollment WHERE classId = $classId)`;
  const totals = await db.first(
    `SELECT count(DISTINCT studentId) AS count, coalesce(sum(unpaid), 0) AS owe,
       coalesce(sum(unpaid) FILTER (WHERE ${IS_OVERDUE}), 0) AS overdue ${theirDues}`,
    { classId, today: db.today },
  );
  const students = await selectStudents(
    db,
    `WHERE s.id IN (
       SELECT id FROM Student WHERE id IN (SELECT studentId ${theirDues}) ORDER BY nameKey, id LIMIT $limit
     ) ORDER BY s.nameKey, s.id`,
    { classId, limit },
  );
  return { ...totals, students, className: classId && (await readClass(db, classId)).name };
});

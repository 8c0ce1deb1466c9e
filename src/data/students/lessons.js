// A tutor's lessons: the attendance of the students who have no class.
import { STORED_MARKS, packDay } from '../../db/attendanceFormat.js';
import { defineWrite } from '../../db/jobs.js';
import { NO_CLASS_ID } from '../../rules/classes.js';
import { monthOf, monthSpan } from '../../rules/days.js';
import { saveRegister } from '../attendance/registers.js';
import { CURRENT_IDS_SQL } from '../classes/classStudents.js';
import { selectStudents } from './studentList.js';

/**
 * The first `limit` of them by name, with their balances. Each has their `mark` on `date`, or null,
 * and how many `lessons` they came to in its month.
 */
export async function readLessons(db, { date, limit = -1 }) {
  const [first, last] = monthSpan(monthOf(date)).map(packDay);
  const params = { classId: NO_CLASS_ID, day: packDay(date) };
  const students = await selectStudents(
    db,
    `WHERE s.id IN (${CURRENT_IDS_SQL}
       UNION SELECT studentId FROM AttendanceRecord WHERE date = $day AND classId = $classId)
     ORDER BY s.nameKey, s.id LIMIT $limit`,
    { ...params, limit },
  );
  const rows = await db.all(
    `SELECT studentId, sum(mark = $present) AS lessons, max(iif(date = $day, mark, NULL)) AS mark
     FROM Register CROSS JOIN AttendanceRecord USING (date, classId)
     WHERE classId = $classId AND date BETWEEN $first AND $last GROUP BY studentId`,
    { ...params, first, last, present: STORED_MARKS.indexOf('present') },
  );
  const marked = new Map(rows.map((row) => [row.studentId, row]));
  return students.map((student) => ({
    ...student,
    lessons: marked.get(student.id)?.lessons ?? 0,
    mark: STORED_MARKS[marked.get(student.id)?.mark] ?? null,
  }));
}

/** Marks one student for one day, or with a `mark` of null clears it. */
export const saveLesson = defineWrite('desk', (db, studentId, date, mark) =>
  saveRegister(db, NO_CLASS_ID, date, { [studentId]: mark }),
);

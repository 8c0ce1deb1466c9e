// The students who may have stopped coming.
import { STORED_MARKS, unpackDay } from '../../db/attendanceFormat.js';
import { MISSED_IN_A_ROW } from '../../rules/attendance.js';
import { CURRENT_IDS_SQL } from '../classes/classStudents.js';
import { readClass } from '../classes/classes.js';
import { readStudents } from '../students/studentList.js';

/**
 * The class's active `students` who were absent from each of its last three registers, the latest
 * of which is on `date`. Each has the day they `lastCame` to it, or null.
 */
export async function readMissedLessons(db, classId) {
  const rows = await db.all(
    `WITH latest AS (
       SELECT date, classId FROM Register WHERE classId = $classId
       ORDER BY date DESC LIMIT ${MISSED_IN_A_ROW}
     )
     SELECT a.studentId, max(a.date) AS date, (
         SELECT date FROM Register CROSS JOIN AttendanceRecord came USING (date, classId)
         WHERE classId = $classId AND came.studentId = a.studentId AND came.mark = $present
         ORDER BY date DESC LIMIT 1
       ) AS lastCame
     FROM latest CROSS JOIN AttendanceRecord a USING (date, classId)
     WHERE a.mark = $absent AND a.studentId IN (${CURRENT_IDS_SQL})
     GROUP BY a.studentId HAVING count(*) = ${MISSED_IN_A_ROW}`,
    { classId, present: STORED_MARKS.indexOf('present'), absent: STORED_MARKS.indexOf('absent') },
  );
  if (rows.length === 0) return { date: null, students: [] };
  const lastCame = new Map(
    rows.map((row) => [row.studentId, row.lastCame && unpackDay(row.lastCame)]),
  );
  const students = await readStudents(db, [...lastCame.keys()]);
  return {
    classGroup: await readClass(db, classId),
    date: unpackDay(rows[0].date),
    students: students.map((student) => ({ ...student, lastCame: lastCame.get(student.id) })),
  };
}

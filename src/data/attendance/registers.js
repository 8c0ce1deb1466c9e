// Registers, and each student's attendance.
import { STORED_MARKS, packDay, unpackDay } from '../../db/attendanceFormat.js';
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { EARLIEST_DAY, LATEST_DAY, monthSpan, parsePastDay, weekdayOf } from '../../rules/days.js';
import { Refusal } from '../../rules/refusal.js';
import { CLASS_STUDENT_COLUMNS, classStudentsSql } from '../classes/classStudents.js';
import { readClass } from '../classes/classes.js';

/**
 * The active classes, and any other with a register for the day, those on its timetable first.
 * `present` is null until a class's register is saved.
 */
export function readClassesOn(db, date, { timetabledOnly = false } = {}) {
  return db.all(
    `SELECT id, name, startTime, endTime, headcount, present
     FROM ClassGroup c LEFT JOIN Register r ON r.date = $date AND r.classId = c.id
     WHERE ${timetabledOnly ? 'active AND instr(days, $weekday)' : 'active OR (present >= 0 AND NOT deleted)'}
     ORDER BY instr(days, $weekday) = 0, startTime, id`,
    { date: packDay(date), weekday: String(weekdayOf(date)) },
  );
}

/**
 * Each student's `mark` is the saved one. On a register not yet `saved` it is 'present' for those
 * enrolled by that day. Otherwise it is null.
 */
export async function readRegister(db, classId, date) {
  const day = packDay(parsePastDay(date, db.today));
  const classGroup = await readClass(db, classId);
  const marked =
    'SELECT studentId, mark FROM AttendanceRecord WHERE date = $day AND classId = $classId';
  const rows = await db.all(
    `SELECT ${CLASS_STUDENT_COLUMNS}, r.mark, e.since ${classStudentsSql(marked)}`,
    {
      classId,
      day,
    },
  );
  const saved = rows.some(({ mark }) => mark !== null);
  const students = rows.map(({ since, mark, ...student }) => ({
    ...student,
    mark: STORED_MARKS[mark] ?? (!saved && since <= date ? 'present' : null),
  }));
  return { classGroup, date, saved, students };
}

/** `marks` gives a mark, or null for none, by student id. Anyone without one is left as they are. */
export const saveRegister = defineWrite(async (db, classId, date, marks) => {
  const day = packDay(parsePastDay(date, db.today));
  const rows = Object.entries(marks)
    .filter(([, mark]) => mark)
    .map(([id, mark]) => ({
      date: day,
      classId,
      studentId: Number(id),
      mark: STORED_MARKS.indexOf(mark),
    }));
  if (rows.length === 0) throw new Refusal('noOneMarked');
  await insertRows(
    db,
    'AttendanceRecord',
    rows,
    'ON CONFLICT DO UPDATE SET mark = excluded.mark WHERE mark != excluded.mark',
  );
});

/** A class's newest `limit` registers, in one `month` or in any, each with its date and counts. */
export async function readClassRegisters(db, { classId, month, limit = -1 }) {
  const span = month ? monthSpan(month) : [EARLIEST_DAY, LATEST_DAY];
  const registers = await db.all(
    'SELECT * FROM Register WHERE classId = ? AND date BETWEEN ? AND ? ORDER BY date DESC LIMIT ?',
    [classId, ...span.map(packDay), limit],
  );
  return registers.map((register) => ({ ...register, date: unpackDay(register.date) }));
}

/** These students' marks from the `first` day to the `last`, as `{ studentId, date, mark }`. */
export async function readAttendanceBetween(db, studentIds, first, last) {
  const rows = await db.all(
    `SELECT * FROM StudentAttendance WHERE studentId IN ${jsonList('?')} AND date BETWEEN ? AND ?
     ORDER BY date, mark`,
    [JSON.stringify(studentIds), packDay(first), packDay(last)],
  );
  return rows.map((row) => ({ ...row, date: unpackDay(row.date), mark: STORED_MARKS[row.mark] }));
}

/** A student's `counts` since they joined, and their `marks` in one month. */
export async function readStudentAttendance(db, studentId, month) {
  const sums = STORED_MARKS.map((mark) => `coalesce(sum(${mark}), 0) AS ${mark}`);
  return {
    counts: await db.first(`SELECT ${sums.join(', ')} FROM Attendee WHERE studentId = ?`, [
      studentId,
    ]),
    marks: await readAttendanceBetween(db, [studentId], ...monthSpan(month)),
  };
}

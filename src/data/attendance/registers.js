// Registers, and each student's attendance.
import { STORED_MARKS, packDay, unpackDay } from '../../db/attendanceFormat.js';
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { registerMoveSchema } from '../../rules/attendance.js';
import { EARLIEST_DAY, LATEST_DAY, monthSpan, parsePastDay, weekdayOf } from '../../rules/days.js';
import { parseInput } from '../../rules/inputs.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { CLASS_STUDENT_COLUMNS, classStudentsSql } from '../classes/classStudents.js';
import { IS_LISTED_CLASS, readClass } from '../classes/classes.js';
import { addHistory } from '../history/history.js';

const MARKS_OF_REGISTER =
  'SELECT studentId, mark FROM AttendanceRecord WHERE date = $day AND classId = $classId';

/**
 * The active classes, and any other with a register for the day, those that meet on it first.
 * `present` is null until a class's register is saved, and `holiday` is 1 if it has the day off.
 */
export function readClassesOn(db, date, { timetabledOnly = false } = {}) {
  return db.all(
    `SELECT id, uuid, name, startTime, endTime, headcount, present,
       EXISTS (SELECT 1 FROM Holiday h WHERE h.date = $date AND h.classId = c.id) AS holiday
     FROM ClassGroup c LEFT JOIN Register r ON r.date = $day AND r.classId = c.id
     WHERE ${timetabledOnly ? 'active AND instr(days, $weekday)' : `active OR (present >= 0 AND ${IS_LISTED_CLASS})`}
     ORDER BY instr(days, $weekday) = 0, holiday, startTime, id`,
    { date, day: packDay(date), weekday: String(weekdayOf(date)) },
  );
}

/**
 * Each student's `mark` is the saved one. On a register not yet `saved` it is 'present' for those
 * in the class that day, unless it is the day they left. Otherwise it is null.
 */
export async function readRegister(db, classId, date) {
  const day = packDay(parsePastDay(date, db.today));
  const classGroup = await readClass(db, classId);
  const rows = await db.all(
    `SELECT ${CLASS_STUDENT_COLUMNS}, s.leftDate, r.mark ${classStudentsSql(MARKS_OF_REGISTER)}`,
    { classId, day, date },
  );
  const saved = rows.some(({ mark }) => mark !== null);
  const students = rows.map(({ mark, leftDate, ...student }) => {
    const expected = !saved && !student.apart && leftDate !== date;
    return { ...student, mark: STORED_MARKS[mark] ?? (expected ? 'present' : null) };
  });
  return { classGroup, date, saved, students };
}

/** A register's saved marks, by student id. */
async function readSavedMarks(db, classId, day) {
  const rows = await db.all(MARKS_OF_REGISTER, { classId, day });
  return Object.fromEntries(rows.map(({ studentId, mark }) => [studentId, STORED_MARKS[mark]]));
}

/**
 * `marks` gives a mark by student id, or null to clear one. Anyone else is left as they are.
 * Gives these students' marks as they were, which saved again undo this.
 */
export const saveRegister = defineWrite('desk', async (db, classId, date, marks) => {
  const day = packDay(parsePastDay(date, db.today));
  const before = await readSavedMarks(db, classId, day);
  const ids = Object.keys(marks).map(Number);
  const cleared = ids.filter((id) => before[id] && !marks[id]);
  const rows = ids
    .filter((id) => marks[id])
    .map((id) => ({ date: day, classId, studentId: id, mark: STORED_MARKS.indexOf(marks[id]) }));
  if (rows.length + cleared.length === 0) throw new Refusal('noOneMarked');
  await insertRows(
    db,
    'AttendanceRecord',
    rows,
    'ON CONFLICT DO UPDATE SET mark = excluded.mark WHERE mark != excluded.mark',
  );
  if (cleared.length > 0)
    await db.run(
      `DELETE FROM AttendanceRecord WHERE date = ? AND classId = ? AND studentId IN ${jsonList('?')}`,
      [day, classId, JSON.stringify(cleared)],
    );
  return Object.fromEntries(ids.map((id) => [id, before[id] ?? null]));
});

async function removeMarks(db, classId, date) {
  const day = packDay(date);
  const marks = await readSavedMarks(db, classId, day);
  requireRecord(
    await db.run('DELETE FROM AttendanceRecord WHERE date = ? AND classId = ?', [day, classId]),
  );
  return marks;
}

async function addRegisterHistory(db, classId, entry) {
  await addHistory(db, [{ ...entry, className: (await readClass(db, classId)).name }]);
}

/** Gives the marks that it had, by student id, which `restoreRegister` takes. */
export const deleteRegister = defineWrite('owner', async (db, classId, date) => {
  await addRegisterHistory(db, classId, { kind: 'registerDeleted', day: date });
  return removeMarks(db, classId, date);
});

export const restoreRegister = defineWrite('owner', async (db, classId, date, marks) => {
  await saveRegister(db, classId, date, marks);
  await addHistory(db, [{ kind: 'undone' }]);
});

/** Moves the register of the day `from` to the `date` typed, which must not have one. */
export const moveRegister = defineWrite('desk', async (db, classId, from, typed) => {
  const { date } = parseInput(registerMoveSchema(db.today), typed);
  if (date === from) throw new Refusal('sameDay', { field: 'date' });
  if (await db.first(MARKS_OF_REGISTER, { classId, day: packDay(date) }))
    throw new Refusal('dayHasRegister', { field: 'date', date });
  await saveRegister(db, classId, date, await removeMarks(db, classId, from));
  await addRegisterHistory(db, classId, { kind: 'registerMoved', day: from, toDay: date });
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

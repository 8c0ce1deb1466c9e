// Registers, and each student's attendance.
import { insertRows, listed } from '../db/bulk.js';
import { STORED_MARKS, packDay, unpackDay } from '../db/packing.js';
import { EARLIEST_DAY, LATEST_DAY, monthSpan, readPastDay, weekdayOf } from '../rules/days.js';
import { Refusal, stillThere } from '../rules/refusal.js';
import { readClass } from './classes.js';
import { ROLL_COLUMNS, classRollWith } from './classRoll.js';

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
  const day = packDay(readPastDay(date, db.today));
  const group = await readClass(db, classId);
  const marked =
    'SELECT studentId, mark FROM AttendanceRecord WHERE date = $day AND classId = $classId';
  const rows = await db.all(`SELECT ${ROLL_COLUMNS}, r.mark, e.since ${classRollWith(marked)}`, {
    classId,
    day,
  });
  const saved = rows.some(({ mark }) => mark !== null);
  const students = rows.map(({ since, mark, ...student }) => ({
    ...student,
    mark: STORED_MARKS[mark] ?? (!saved && since <= date ? 'present' : null),
  }));
  return { group, date, saved, students };
}

/** `marks` gives a mark, or null for none, by student id. Anyone without one is left as they are. */
export async function keepRegister(db, classId, date, marks) {
  const day = packDay(readPastDay(date, db.today));
  const rows = Object.entries(marks)
    .filter(([, mark]) => mark)
    .map(([id, mark]) => ({
      date: day,
      classId,
      studentId: Number(id),
      mark: STORED_MARKS.indexOf(mark),
    }));
  if (rows.length === 0) throw new Refusal('noOneMarked');
  await insertRows(db, 'AttendanceRecord', rows, 'ON CONFLICT DO UPDATE SET mark = excluded.mark');
}

/** A class's newest `limit` registers, each with its date and three counts. */
export async function readClassRegisters(db, { classId, limit }) {
  const registers = await db.all(
    'SELECT * FROM Register WHERE classId = ? ORDER BY date DESC LIMIT ?',
    [classId, limit],
  );
  return registers.map((register) => ({ ...register, date: unpackDay(register.date) }));
}

/** `{ studentId, present, absent, leave }` for each of these students, over all their classes. */
export function readMarkCounts(db, studentIds, first = EARLIEST_DAY, last = LATEST_DAY) {
  const counts = STORED_MARKS.map(
    (name, mark) => `count(*) FILTER (WHERE mark = ${mark}) AS ${name}`,
  );
  return db.all(
    `SELECT s.id AS studentId, ${counts.join(', ')} FROM Student s
     LEFT JOIN AttendanceRecord a ON a.studentId = s.id AND date BETWEEN ? AND ?
     WHERE s.id IN ${listed('?')} GROUP BY s.id`,
    [packDay(first), packDay(last), JSON.stringify(studentIds)],
  );
}

/** A student's `counts` since they joined, and their `marks` in one month. */
export async function readPresence(db, studentId, month) {
  const counts = stillThere((await readMarkCounts(db, [studentId]))[0]);
  const rows = await db.all(
    `SELECT date, mark FROM AttendanceRecord INDEXED BY AttendanceRecord_by_student
     WHERE studentId = ? AND date BETWEEN ? AND ?`,
    [studentId, ...monthSpan(month).map(packDay)],
  );
  return {
    counts,
    marks: rows.map(({ date, mark }) => ({ date: unpackDay(date), mark: STORED_MARKS[mark] })),
  };
}

// A class's attendance for a month: its students against the days.
import { STORED_MARKS, packDay } from '../../db/attendanceFormat.js';
import { groupBy } from '../../lib/lists.js';
import { countAttendance, daysFrom } from '../../rules/attendance.js';
import { monthSpan, weekdayOf } from '../../rules/days.js';
import { readGridStudents } from '../classes/classStudents.js';
import { readClass } from '../classes/classes.js';
import { readClassRegisters } from './registers.js';

async function readDays(db, classGroup, month) {
  const span = monthSpan(month);
  const registers = await readClassRegisters(db, { classId: classGroup.id, month });
  const holidays = await db.all(
    'SELECT date FROM Holiday WHERE classId = ? AND date BETWEEN ? AND ?',
    [classGroup.id, ...span],
  );
  return daysFrom(...span).map((date) => ({
    date,
    timetabled: classGroup.days.includes(weekdayOf(date)),
    holiday: holidays.some((holiday) => holiday.date === date),
    register: registers.find((register) => register.date === date) ?? null,
  }));
}

/**
 * Gives every one of the month's `days`, and the `students` who were in the class or marked on any.
 * Each has their `counts`, and `marks` with a mark or null for each day.
 */
export async function readAttendanceGrid(db, { classId, month }) {
  const classGroup = await readClass(db, classId);
  const days = await readDays(db, classGroup, month);
  const [first, last] = monthSpan(month);
  const records = await db.all(
    `SELECT studentId, date % 100 AS day, mark FROM Register CROSS JOIN AttendanceRecord USING (date, classId)
     WHERE classId = ? AND date BETWEEN ? AND ?`,
    [classId, packDay(first), packDay(last)],
  );
  const recordsOf = groupBy(records, ({ studentId }) => studentId);
  const listed = await readGridStudents(db, {
    classId,
    first,
    last,
    alsoIds: [...recordsOf.keys()],
  });
  const students = listed.map((student) => {
    const marks = days.map(() => null);
    for (const { day, mark } of recordsOf.get(student.id) ?? [])
      marks[day - 1] = STORED_MARKS[mark];
    return { ...student, marks, counts: countAttendance(marks) };
  });
  return { classGroup, month, days, students };
}

/** The same with no marks, for those still in the class at the month's end. */
export async function readBlankAttendanceGrid(db, { classId, month }) {
  const classGroup = await readClass(db, classId);
  const [, last] = monthSpan(month);
  return {
    classGroup,
    month,
    blank: true,
    days: await readDays(db, classGroup, month),
    students: await readGridStudents(db, { classId, first: last, last }),
  };
}

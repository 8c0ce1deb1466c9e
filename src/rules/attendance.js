// Attendance: the three marks, and the percentage that leaves leave out.
import { divideHalfUp } from './money.js';

export const ATTENDANCE_MARKS = ['present', 'absent', 'leave'];

/** Null when there is nothing but leave, or nothing at all. */
export function attendancePercent({ present, absent }) {
  return present + absent === 0 ? null : divideHalfUp(present * 100, present + absent);
}

export function countAttendance(marks) {
  return Object.fromEntries(
    ATTENDANCE_MARKS.map((kind) => [kind, marks.filter((mark) => mark === kind).length]),
  );
}

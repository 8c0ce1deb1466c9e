// All that result cards hold: marks, ranks and recent attendance.
import { groupBy } from '../../lib/lists.js';
import { countAttendance } from '../../rules/attendance.js';
import { shiftDay } from '../../rules/days.js';
import { Refusal } from '../../rules/refusal.js';
import { readAttendanceBetween } from '../attendance/registers.js';
import { readStudents } from '../students/studentList.js';
import { readResults } from './tests.js';

const RECENT_DAYS = 30;

/**
 * A card for each of these students who has a result, in the order given. It holds one test if
 * `testId` is given, and otherwise those from the `first` day to the `last`, oldest first.
 */
export async function readResultCards(db, { studentIds, testId, first, last }) {
  const wanted = await readResults(db, studentIds, { testId, first, last });
  if (wanted.length === 0) throw new Refusal('noResultsForCard');
  const results = groupBy(wanted.reverse(), (result) => result.studentId);
  const students = groupBy(await readStudents(db, studentIds), (student) => student.id);
  const presence = groupBy(
    await readAttendanceBetween(db, studentIds, shiftDay(db.today, 1 - RECENT_DAYS), db.today),
    (day) => day.studentId,
  );
  const cards = studentIds
    .filter((id) => results.has(id))
    .map((id) => ({
      student: students.get(id)[0],
      results: results.get(id),
      counts: countAttendance((presence.get(id) ?? []).map(({ mark }) => mark)),
    }));
  return { cards, period: testId ? null : { first, last } };
}

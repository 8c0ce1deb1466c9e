// All that result cards hold: marks, ranks and recent attendance.
import { shiftDay } from '../rules/days.js';
import { groupedBy } from '../rules/lists.js';
import { Refusal } from '../rules/refusal.js';
import { readMarkCounts } from './attendance.js';
import { readStudents } from './studentList.js';
import { readResults } from './tests.js';

const RECENT_DAYS = 30;

/**
 * A card for each of these students who has a result, in the order given. It holds one test if
 * `testId` is given, and otherwise those from the `first` day to the `last`, oldest first.
 */
export async function readResultCards(db, { studentIds, testId, first, last }) {
  const wanted = (await readResults(db, studentIds)).filter((result) =>
    testId ? result.testId === testId : result.date >= first && result.date <= last,
  );
  if (wanted.length === 0) throw new Refusal('noResultsForCard');
  const results = groupedBy(wanted.reverse(), (result) => result.studentId);
  const students = groupedBy(await readStudents(db, studentIds), (student) => student.id);
  const presence = groupedBy(
    await readMarkCounts(db, studentIds, shiftDay(db.today, 1 - RECENT_DAYS), db.today),
    (counts) => counts.studentId,
  );
  const cards = studentIds
    .filter((id) => results.has(id))
    .map((id) => ({
      student: students.get(id)[0],
      results: results.get(id),
      counts: presence.get(id)[0],
    }));
  return { cards, period: testId ? null : { first, last } };
}

// A marks sheet, with the one that follows it.
import { jsonList } from '../../db/bulk.js';
import { testsToMark } from '../../rules/exams.js';
import { readExam } from './exams.js';
import { TESTS, readMarksSheet } from './tests.js';

/** `nextTest` is the next with no marks in the test's exam, or among the tests `otherIds`. */
export async function readMarksEntry(db, testId, otherIds) {
  const sheet = await readMarksSheet(db, testId);
  const { examId, classId } = sheet.test;
  if (examId) {
    const { tests } = await readExam(db, examId);
    const follows = (test) => (test.classId - classId || test.id - testId) > 0;
    return { ...sheet, nextTest: testsToMark(tests).find(follows) };
  }
  const nextTest = await db.first(
    `${TESTS} WHERE t.id IN ${jsonList('?')} AND t.id > ? ORDER BY t.id`,
    [JSON.stringify(otherIds), testId],
  );
  return { ...sheet, nextTest };
}

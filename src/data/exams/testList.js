// What the Tests screen lists: exams and single tests together.
import { newestFirst } from '../../rules/marks.js';
import { selectExams } from './exams.js';
import { readTests } from './tests.js';

/** The newest `limit` of one class, or of them all. An exam is the one that has `tests`. */
export async function readTestsAndExams(db, { classId = null, limit }) {
  const exams = await selectExams(db, {
    where: `EXISTS (SELECT 1 FROM Test CROSS JOIN ClassGroup c ON c.id = Test.classId
      WHERE Test.examId = x.id AND NOT c.deleted AND c.id = coalesce(?, c.id))`,
    params: [classId],
    limit,
  });
  return newestFirst([...exams, ...(await readTests(db, { classId, limit }))]).slice(0, limit);
}

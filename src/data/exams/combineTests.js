// Makes an exam out of single tests.
import { jsonList, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { MOST_SUBJECTS, combinedTestsSchema, subjectKey, subjectsOf } from '../../rules/exams.js';
import { parseInput } from '../../rules/inputs.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { insertExam } from './exams.js';

/** A subject counts once for a student, so two of its tests can share neither a class nor a student. */
function clash(one, other) {
  if (subjectKey(one) !== subjectKey(other)) return false;
  return (
    one.classId === other.classId || one.studentIds.some((id) => other.studentIds.includes(id))
  );
}

/** Gives the new exam's id. */
export const combineTests = defineWrite('desk', async (db, typed) => {
  const { name, tests: chosen } = parseInput(combinedTestsSchema, typed);
  const stored = await db.all(
    `SELECT id, classId, (SELECT json_group_array(studentId) FROM Mark WHERE testId = id) AS studentIds
     FROM Test WHERE examId IS NULL AND id IN ${jsonList('?')}`,
    [JSON.stringify(chosen.map(({ testId }) => testId))],
  );
  const tests = chosen.map(({ testId, title }) => {
    const test = requireRecord(stored.find(({ id }) => id === testId));
    return { ...test, title, studentIds: JSON.parse(test.studentIds) };
  });
  const twice = tests.findIndex((test, index) =>
    tests.slice(0, index).some((other) => clash(test, other)),
  );
  if (twice !== -1) throw new Refusal('subjectTwice', { field: `tests.${twice}.title` });
  if (subjectsOf(tests).length > MOST_SUBJECTS)
    throw new Refusal('tooManySubjects', { most: MOST_SUBJECTS });

  const examId = await insertExam(db, name);
  await updateRows(
    db,
    'Test',
    tests.map(({ id, title }) => ({ id, title, examId })),
  );
  return examId;
});

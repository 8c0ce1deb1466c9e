// Exams: setting one, changing its classes and subjects, and deleting it.
import { v4 as uuid } from 'uuid';
import { insertRows, jsonList, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { groupBy } from '../../lib/lists.js';
import { examSchema, subjectKey, subjectSchema, subjectsOf } from '../../rules/exams.js';
import { parseInput } from '../../rules/inputs.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { readClassesToTest } from '../classes/classes.js';
import { STUDENTS_ON_TEST_DAY, TESTS, changeTests, deleteTests, readTests } from './tests.js';

/**
 * The newest exams of those that `where` picks from Exam `x`. Each has its `tests`, its `firstDate`
 * and its last `date`. Each test has its count of `students`, or with `marks` its marks instead, as
 * `examTotals` takes them.
 */
export async function selectExams(db, { where = 'true', params = [], limit = -1, marks = false }) {
  const exams = await db.all(
    `SELECT x.*, min(t.date) AS firstDate, max(t.date) AS date
     FROM Exam x CROSS JOIN Test t ON t.examId = x.id
     WHERE ${where} GROUP BY x.id ORDER BY max(t.date) DESC, x.id DESC LIMIT ?`,
    [...params, limit],
  );
  if (exams.length === 0) return [];
  const extra = marks
    ? '(SELECT json_group_array(json_array(studentId, marks)) FROM Mark WHERE testId = t.id) AS marks'
    : `(${STUDENTS_ON_TEST_DAY}) AS students`;
  const tests = await db.all(
    `SELECT t.*, ${extra} FROM (${TESTS}) AS t WHERE examId IN ${jsonList('?')} ORDER BY t.id`,
    [JSON.stringify(exams.map(({ id }) => id))],
  );
  if (marks) for (const test of tests) test.marks = JSON.parse(test.marks);
  const byExam = groupBy(tests, (test) => test.examId);
  return exams.map((exam) => ({ ...exam, tests: byExam.get(exam.id) }));
}

export async function readExam(db, examId, { marks } = {}) {
  return requireRecord((await selectExams(db, { where: 'x.id = ?', params: [examId], marks }))[0]);
}

/** The exams, with all their marks, in which any of these students has a result. */
export function readExamsTakenBy(db, studentIds) {
  return selectExams(db, {
    where: `x.id IN (SELECT examId FROM Mark CROSS JOIN Test ON id = testId WHERE studentId IN ${jsonList('?')})`,
    params: [JSON.stringify(studentIds)],
    marks: true,
  });
}

/** The `exam` to change, or for a new one the `last`, and whether there are tests to combine. */
export async function readExamForm(db, examId) {
  const classes = await readClassesToTest(db);
  if (examId) return { classes, exam: await readExam(db, examId) };
  const [last] = await selectExams(db, { limit: 1 });
  return { classes, last, canCombine: (await readTests(db, { limit: 2 })).length === 2 };
}

function testRow(examId, classId, { title, date, maxMarks }) {
  return { uuid: uuid(), examId, classId, title, date, maxMarks };
}

/** An exam that has no tests yet. Gives its id. */
export async function insertExam(db, name) {
  return (await insertRows(db, 'Exam', [{ name, uuid: uuid() }], 'RETURNING id'))[0].id;
}

/** Gives the new exam's id. */
export const createExam = defineWrite('desk', async (db, typed) => {
  const { name, classIds, subjects } = parseInput(examSchema, typed);
  const examId = await insertExam(db, name);
  await insertRows(
    db,
    'Test',
    subjects.flatMap((subject) => classIds.map((classId) => testRow(examId, classId, subject))),
  );
  return examId;
});

/** Sets one more subject for one class. Gives the test's id. */
export const addExamTest = defineWrite('desk', async (db, examId, classId, typed) => {
  const subject = parseInput(subjectSchema, typed);
  const { tests } = await readExam(db, examId);
  if (tests.some((test) => test.classId === classId && subjectKey(test) === subjectKey(subject)))
    throw new Refusal('subjectTwice');
  return (await insertRows(db, 'Test', [testRow(examId, classId, subject)], 'RETURNING id'))[0].id;
});

/** Only the fields that were changed reach the tests, so a class keeps a date or maximum of its own. */
async function updateSubject(db, tests, { before, after, index }) {
  const changed = ['title', 'date', 'maxMarks'].filter((field) => after[field] !== before[field]);
  if (changed.length === 0) return;
  const changes = Object.fromEntries(changed.map((field) => [field, after[field]]));
  await changeTests(db, tests, changes, `subjects.${index}.maxMarks`);
}

/** Gives the tests that went with the classes and subjects that were removed. */
export const updateExam = defineWrite('owner', async (db, examId, typed) => {
  const { name, classIds, subjects } = parseInput(examSchema, typed);
  const { tests } = await readExam(db, examId);
  const stays = (test) =>
    classIds.includes(test.classId) && subjects.some(({ key }) => key === subjectKey(test));
  const newClassIds = classIds.filter((id) => !tests.some(({ classId }) => classId === id));
  const staying = groupBy(tests.filter(stays), subjectKey);

  await updateRows(db, 'Exam', [{ id: examId, name }]);
  for (const [index, after] of subjects.entries()) {
    const before = subjectsOf(tests).find(({ key }) => key === after.key);
    const own = staying.get(after.key);
    if (own) await updateSubject(db, own, { before, after, index });
    await insertRows(
      db,
      'Test',
      (own ? newClassIds : classIds).map((classId) => testRow(examId, classId, after)),
    );
  }
  const removed = tests.filter((test) => !stays(test));
  await deleteTests(db, removed);
  return removed;
});

/** With `keepTests`, its subjects stay as single tests with their marks. Gives the tests that went. */
export const deleteExam = defineWrite('owner', async (db, examId, { keepTests = false } = {}) => {
  const { tests } = await readExam(db, examId);
  if (keepTests) await db.run('UPDATE Test SET examId = NULL WHERE examId = ?', [examId]);
  await db.run('DELETE FROM Exam WHERE id = ?', [examId]);
  return keepTests ? [] : tests;
});

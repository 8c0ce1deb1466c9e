// Tests, their marks and their rankings.
import { v4 as uuid } from 'uuid';
import { insertRows, jsonList, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { EARLIEST_DAY, LATEST_DAY } from '../../rules/days.js';
import { parseInput } from '../../rules/inputs.js';
import {
  WAS_ABSENT,
  classAverage,
  formatMarks,
  inPositionOrder,
  newTestsSchema,
  parseMarks,
  testSchema,
} from '../../rules/marks.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { CLASS_STUDENT_COLUMNS, classStudentsSql } from '../classes/classStudents.js';
import { readClassesToTest } from '../classes/classes.js';
import { clearOpened } from '../messages/messageLog.js';

export const TESTS = `
  SELECT t.*, c.name AS className, (SELECT name FROM Exam WHERE id = t.examId) AS examName,
    (SELECT count(*) FROM Mark WHERE testId = t.id) AS entered
  FROM Test t JOIN ClassGroup c ON c.id = t.classId`;

/** SQL for how many students test `t` is for. One dated before anyone joined is for today's class. */
export const STUDENTS_ON_TEST_DAY = `
  SELECT coalesce(
    nullif(count(DISTINCT iif(t.date BETWEEN since AND coalesce(until, t.date), studentId, NULL)), 0),
    sum(until IS NULL), 0
  ) FROM EnrollmentSpan WHERE classId = t.classId`;

/** The marks of whole tests, each with its `position`, which ties share. */
function marksWithPositions(testIds) {
  return `
    SELECT *, iif(absent, NULL, rank() OVER (PARTITION BY testId ORDER BY marks DESC)) AS position
    FROM Mark WHERE testId IN ${testIds}`;
}

export async function readTest(db, testId) {
  return requireRecord(await db.first(`${TESTS} WHERE t.id = ?`, [testId]));
}

/** The newest `limit` single tests of one class, or of them all. */
export function readTests(db, { classId = null, limit = -1 }) {
  const order = 'ORDER BY t.date DESC, t.id DESC';
  return db.all(
    `${TESTS} WHERE t.id IN (
       SELECT t.id FROM ClassGroup c CROSS JOIN Test t ON t.classId = c.id
       WHERE NOT c.deleted AND c.id = coalesce(?, c.id) AND t.examId IS NULL ${order} LIMIT ?
     ) ${order}`,
    [classId, limit],
  );
}

/** Gives the new test's id. */
export const createTest = defineWrite('desk', async (db, typed) => {
  const test = { ...parseInput(testSchema, typed), uuid: uuid() };
  return (await insertRows(db, 'Test', [test], 'RETURNING id'))[0].id;
});

/** The same test for each of several classes. Gives their ids. */
export const createTests = defineWrite('desk', async (db, typed) => {
  const { classIds, ...test } = parseInput(newTestsSchema, typed);
  const ids = [];
  for (const classId of classIds) ids.push(await createTest(db, { ...test, classId }));
  return ids;
});

/** A result that has changed is to be sent again, so its message no longer counts as opened. */
async function clearResultTicks(db, { id, examId }, studentIds) {
  await clearOpened(db, { kind: 'result', testId: id, studentIds });
  if (examId) await clearOpened(db, { kind: 'result', examId, studentIds });
}

function readTestMarks(db, testId) {
  return db.all('SELECT studentId, marks, absent FROM Mark WHERE testId = ?', [testId]);
}

/** Makes the same `changes` to each test. `field` is where the form has their maximum. */
export async function changeTests(db, tests, changes, field) {
  for (const test of tests.filter(({ maxMarks }) => maxMarks !== (changes.maxMarks ?? maxMarks))) {
    const entered = await readTestMarks(db, test.id);
    const highest = Math.max(...entered.map(({ marks }) => marks));
    if (highest > changes.maxMarks * 100)
      throw new Refusal('belowEnteredMark', { highest: formatMarks(highest), field });
    await clearResultTicks(
      db,
      test,
      entered.map(({ studentId }) => studentId),
    );
  }
  await updateRows(
    db,
    'Test',
    tests.map(({ id }) => ({ ...changes, id })),
  );
}

/** The subject and the class of an exam's test are changed through the exam. */
export const updateTest = defineWrite('desk', async (db, testId, typed) => {
  const { title, classId, ...changes } = parseInput(testSchema, typed);
  const test = await readTest(db, testId);
  if (test.entered > 0 && classId !== test.classId)
    throw new Refusal('testHasMarks', { field: 'classId' });
  await changeTests(db, [test], test.examId ? changes : { ...changes, title, classId }, 'maxMarks');
});

export async function deleteTests(db, tests) {
  for (const test of tests) {
    const entered = await readTestMarks(db, test.id);
    await clearResultTicks(
      db,
      test,
      entered.map(({ studentId }) => studentId),
    );
    await db.run('DELETE FROM Test WHERE id = ?', [test.id]);
  }
}

/** An exam goes with its last test. Gives the `tests` and the `examId` that went. */
export const deleteTest = defineWrite('owner', async (db, testId) => {
  const test = await readTest(db, testId);
  await deleteTests(db, [test]);
  const emptied = await db.run(
    'DELETE FROM Exam WHERE id = $id AND NOT EXISTS (SELECT 1 FROM Test WHERE examId = $id)',
    { id: test.examId },
  );
  return { tests: [test], examId: emptied ? test.examId : null };
});

/** The test and its students in roll order, each with `marks`, `absent` and `position`, or nulls. */
export async function readMarksSheet(db, testId) {
  const test = await readTest(db, testId);
  const students = await db.all(
    `SELECT ${CLASS_STUDENT_COLUMNS}, s.leftDate, r.marks, r.absent, r.position ${classStudentsSql(marksWithPositions('($testId)'))}`,
    { testId, classId: test.classId, date: test.date },
  );
  return { test, students };
}

/** Without marks, later arrivals are left out, and so is anyone who stopped coming that day. */
export async function readRanking(db, testId) {
  const { test, students } = await readMarksSheet(db, testId);
  const listed = students.filter(
    ({ absent, apart, leftDate }) => absent !== null || (!apart && leftDate !== test.date),
  );
  return {
    test,
    students: inPositionOrder(listed),
    average: classAverage(students, test.maxMarks),
  };
}

/** `typed` gives text or WAS_ABSENT by student id. A blank clears a mark; others are untouched. */
export const saveTestMarks = defineWrite('desk', async (db, testId, typed) => {
  const test = await readTest(db, testId);
  const stored = new Map((await readTestMarks(db, testId)).map((row) => [row.studentId, row]));
  const changed = Object.entries(typed)
    .map(([id, text]) => {
      const absent = text === WAS_ABSENT;
      return {
        testId,
        studentId: Number(id),
        absent,
        marks: absent ? null : parseMarks(text, test.maxMarks),
      };
    })
    .filter(({ studentId, absent, marks }) => {
      const before = stored.get(studentId) ?? { marks: null };
      return absent !== Boolean(before.absent) || marks !== before.marks;
    });
  const studentIds = changed.map((row) => row.studentId);
  await db.run(`DELETE FROM Mark WHERE testId = ? AND studentId IN ${jsonList('?')}`, [
    testId,
    JSON.stringify(studentIds),
  ]);
  await insertRows(
    db,
    'Mark',
    changed.filter((row) => row.absent || row.marks !== null),
  );
  await clearResultTicks(db, test, studentIds);
});

/**
 * These students' results, newest test first, with how many `sat` each test. A `testId`, or a
 * `first` and `last` day, narrows them, and `singleOnly` leaves out the subjects of exams.
 */
export function readResults(
  db,
  studentIds,
  { testId = null, first = EARLIEST_DAY, last = LATEST_DAY, singleOnly = false } = {},
) {
  const theirs = `studentId IN ${jsonList('$ids')}`;
  const wanted = `(SELECT testId FROM Mark CROSS JOIN Test ON id = testId
    WHERE ${theirs} AND testId = coalesce($testId, testId) AND date BETWEEN $first AND $last
      ${singleOnly ? 'AND examId IS NULL' : ''})`;
  return db.all(
    `SELECT m.*, t.title, t.date, t.maxMarks, t.classId, t.examId, c.name AS className,
       (SELECT name FROM Exam WHERE id = t.examId) AS examName,
       (SELECT count(marks) FROM Mark WHERE testId = t.id) AS sat
     FROM (${marksWithPositions(wanted)}) AS m
     CROSS JOIN Test t ON t.id = m.testId CROSS JOIN ClassGroup c ON c.id = t.classId
     WHERE ${theirs} ORDER BY t.date DESC, t.id DESC`,
    { ids: JSON.stringify(studentIds), testId, first, last },
  );
}

/** The `test` to change, or for a new one the maximum of the last that was set. */
export async function readTestForm(db, testId) {
  const classes = await readClassesToTest(db);
  if (testId) return { classes, test: await readTest(db, testId) };
  const last = await db.first(
    'SELECT maxMarks FROM Test WHERE examId IS NULL ORDER BY id DESC LIMIT 1',
  );
  return { classes, lastMaxMarks: last?.maxMarks };
}

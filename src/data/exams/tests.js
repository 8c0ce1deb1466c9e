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
  inRankOrder,
  parseMarks,
  testSchema,
} from '../../rules/marks.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { CLASS_STUDENT_COLUMNS, classStudentsSql } from '../classes/classStudents.js';
import { readClasses } from '../classes/classes.js';

const TESTS = `
  SELECT t.*, c.name AS className, (SELECT count(*) FROM Mark WHERE testId = t.id) AS entered
  FROM Test t JOIN ClassGroup c ON c.id = t.classId`;

/** The marks of whole tests, each with its `rank`, which ties share. */
function rankedMarks(testIds) {
  return `
    SELECT *, iif(absent, NULL, rank() OVER (PARTITION BY testId ORDER BY marks DESC)) AS rank
    FROM Mark WHERE testId IN ${testIds}`;
}

export async function readTest(db, testId) {
  return requireRecord(await db.first(`${TESTS} WHERE t.id = ?`, [testId]));
}

/** The newest `limit` tests of one class, or of them all. */
export function readTests(db, { classId = null, limit = -1 }) {
  const order = 'ORDER BY t.date DESC, t.id DESC';
  return db.all(
    `${TESTS} WHERE t.id IN (
       SELECT t.id FROM ClassGroup c CROSS JOIN Test t ON t.classId = c.id
       WHERE NOT c.deleted AND c.id = coalesce(?, c.id) ${order} LIMIT ?
     ) ${order}`,
    [classId, limit],
  );
}

/** Gives the new test's id. */
export const createTest = defineWrite(async (db, typed) => {
  const test = { ...parseInput(testSchema, typed), uuid: uuid() };
  return (await insertRows(db, 'Test', [test], 'RETURNING id'))[0].id;
});

export const updateTest = defineWrite(async (db, testId, typed) => {
  const test = parseInput(testSchema, typed);
  const { classId, entered } = await readTest(db, testId);
  const { highest } = await db.first('SELECT max(marks) AS highest FROM Mark WHERE testId = ?', [
    testId,
  ]);
  if (highest > test.maxMarks * 100) {
    throw new Refusal('belowEnteredMark', { highest: formatMarks(highest), field: 'maxMarks' });
  }
  if (entered > 0 && test.classId !== classId)
    throw new Refusal('testHasMarks', { field: 'classId' });
  await updateRows(db, 'Test', [{ ...test, id: testId }]);
});

export const deleteTest = defineWrite(async (db, testId) => {
  await db.run('DELETE FROM Test WHERE id = ?', [testId]);
});

/** The test and its students in roll order, each with `marks`, `absent` and `rank`, or nulls. */
export async function readMarksSheet(db, testId) {
  const test = await readTest(db, testId);
  const students = await db.all(
    `SELECT ${CLASS_STUDENT_COLUMNS}, r.marks, r.absent, r.rank ${classStudentsSql(rankedMarks('($testId)'))}`,
    { testId, classId: test.classId, date: test.date },
  );
  return { test, students };
}

export async function readRanking(db, testId) {
  const { test, students } = await readMarksSheet(db, testId);
  return { test, students: inRankOrder(students), average: classAverage(students, test.maxMarks) };
}

/** `typed` gives text or WAS_ABSENT by student id. A blank clears a mark; others are untouched. */
export const saveTestMarks = defineWrite(async (db, testId, typed) => {
  const { maxMarks } = await readTest(db, testId);
  const rows = Object.entries(typed).map(([id, text]) => {
    const absent = text === WAS_ABSENT;
    return {
      testId,
      studentId: Number(id),
      absent,
      marks: absent ? null : parseMarks(text, maxMarks),
    };
  });
  await db.run(`DELETE FROM Mark WHERE testId = ? AND studentId IN ${jsonList('?')}`, [
    testId,
    JSON.stringify(rows.map((row) => row.studentId)),
  ]);
  await insertRows(
    db,
    'Mark',
    rows.filter((row) => row.absent || row.marks !== null),
  );
});

/**
 * These students' results, newest test first, with how many `sat` each test. A `testId`, or a
 * `first` and `last` day, narrows them.
 */
export function readResults(
  db,
  studentIds,
  { testId = null, first = EARLIEST_DAY, last = LATEST_DAY } = {},
) {
  const theirs = `studentId IN ${jsonList('$ids')}`;
  const wanted = `(SELECT testId FROM Mark CROSS JOIN Test ON id = testId
    WHERE ${theirs} AND testId = coalesce($testId, testId) AND date BETWEEN $first AND $last)`;
  return db.all(
    `SELECT m.*, t.title, t.date, t.maxMarks, t.classId, c.name AS className,
       (SELECT count(marks) FROM Mark WHERE testId = t.id) AS sat
     FROM (${rankedMarks(wanted)}) AS m
     CROSS JOIN Test t ON t.id = m.testId CROSS JOIN ClassGroup c ON c.id = t.classId
     WHERE ${theirs} ORDER BY t.date DESC, t.id DESC`,
    { ids: JSON.stringify(studentIds), testId, first, last },
  );
}

export async function readTestForm(db, testId) {
  return { classes: await readClasses(db), test: testId && (await readTest(db, testId)) };
}

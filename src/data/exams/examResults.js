// An exam's result sheet: every student's subjects, total, grade and positions.
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { classesOf, remarkSchema, subjectsOf } from '../../rules/exams.js';
import { gradeOf } from '../../rules/grades.js';
import { parseInput } from '../../rules/inputs.js';
import { requireRecord } from '../../rules/refusal.js';
import { examStandings } from '../../rules/standings.js';
import { ROLL_ORDER } from '../classes/classStudents.js';
import { readExam } from './exams.js';
import { readGradeBands } from './gradeBands.js';

/**
 * The `exam`, its `subjects` and its `students` in order of position: those of one class, or of all.
 * Each student has their `result` from `examStandings`, with a `grade`, and their `remark`.
 */
export async function readExamResults(db, { examId, classId }) {
  const exam = await readExam(db, examId, { marks: true });
  const bands = await readGradeBands(db);
  const results = new Map(
    examStandings(exam.tests, classId).map((result) => [
      result.studentId,
      { ...result, grade: gradeOf(result.percent, bands) },
    ]),
  );
  const rows = await db.all(
    `SELECT s.*, r.text AS remark FROM Student s
     LEFT JOIN ExamRemark r ON r.studentId = s.id AND r.examId = ?
     WHERE s.id IN ${jsonList('?')} ORDER BY ${ROLL_ORDER}`,
    [examId, JSON.stringify([...results.keys()])],
  );
  const place = ({ result }) => result.overall ?? rows.length + 1;
  const students = rows
    .map((student) => ({ ...student, result: results.get(student.id) }))
    .sort((one, other) => place(one) - place(other));

  const counted = new Set(students.flatMap(({ result }) => result.scores.map(({ test }) => test)));
  const tests = exam.tests.filter(
    (test) => !classId || test.classId === classId || counted.has(test),
  );
  const classes = classesOf(exam.tests).filter(({ id }) => !classId || id === classId);
  return { exam, classes, subjects: subjectsOf(tests), students };
}

/** The `exam`, and one `student` of its result sheet. */
export async function readExamResult(db, which, studentId) {
  const { exam, students } = await readExamResults(db, which);
  return { exam, student: requireRecord(students.find(({ id }) => id === studentId)) };
}

/** A blank removes it. */
export const saveExamRemark = defineWrite('desk', async (db, examId, studentId, typed) => {
  const { text } = parseInput(remarkSchema, typed);
  if (text === null)
    await db.run('DELETE FROM ExamRemark WHERE examId = ? AND studentId = ?', [examId, studentId]);
  else
    await insertRows(
      db,
      'ExamRemark',
      [{ examId, studentId, text }],
      'ON CONFLICT DO UPDATE SET text = excluded.text WHERE text != excluded.text',
    );
});

// One student's result in a test or an exam, as a message gives it.
import { gradeOf } from '../../rules/grades.js';
import { fullTestTitle, marksPercent } from '../../rules/marks.js';
import { requireRecord } from '../../rules/refusal.js';
import { readExamResult } from './examResults.js';
import { readGradeBands } from './gradeBands.js';
import { readResults } from './tests.js';

async function readTestSummary(db, testId, studentId) {
  const result = requireRecord((await readResults(db, [studentId], { testId }))[0]);
  const { date, className, marks, maxMarks, position, sat } = result;
  const percent = marksPercent(marks, maxMarks);
  const grade = gradeOf(percent, await readGradeBands(db));
  return {
    title: fullTestTitle(result),
    date,
    className,
    subjects: [],
    marks,
    maxMarks,
    percent,
    grade,
    position,
    sat,
  };
}

async function readExamSummary(db, examId, studentId) {
  const {
    exam,
    student: { result },
  } = await readExamResult(db, { examId }, studentId);
  const { className, maxMarks, percent, grade, position, sat } = result;
  return {
    title: exam.name,
    date: exam.date,
    className,
    subjects: result.scores.map(({ test, marks }) => ({
      title: test.title,
      marks,
      maxMarks: test.maxMarks,
    })),
    marks: percent === null ? null : result.marks,
    maxMarks,
    percent,
    grade,
    position,
    sat,
  };
}

/** Null `marks` are an absence. `position` is in the class, among those who `sat`. */
export function readResultSummary(db, { testId, examId }, studentId) {
  return examId ? readExamSummary(db, examId, studentId) : readTestSummary(db, testId, studentId);
}

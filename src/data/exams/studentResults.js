// One student’s results, for their page.
import { gradeOf } from '../../rules/grades.js';
import { marksPercent, newestFirst } from '../../rules/marks.js';
import { examStandings } from '../../rules/standings.js';
import { readExamsTakenBy } from './exams.js';
import { readGradeBands } from './gradeBands.js';
import { readResults } from './tests.js';

/** Their exams and single tests, newest first. Each has an `examId` or a `testId`. */
export async function readStudentResults(db, studentId) {
  const bands = await readGradeBands(db);
  const exams = (await readExamsTakenBy(db, [studentId])).map(({ id, name, date, tests }) => {
    const { className, marks, maxMarks, percent, position } = examStandings(tests).find(
      (result) => result.studentId === studentId,
    );
    return {
      examId: id,
      title: name,
      date,
      className,
      marks,
      maxMarks,
      percent,
      position,
      absent: percent === null,
      grade: gradeOf(percent, bands),
    };
  });
  const tests = (await readResults(db, [studentId], { singleOnly: true })).map((result) => ({
    ...result,
    percent: marksPercent(result.marks, result.maxMarks),
  }));
  return newestFirst([...exams, ...tests]);
}

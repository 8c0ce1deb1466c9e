// All that result cards hold: marks, positions, recent attendance and earlier exams.
import { groupBy } from '../../lib/lists.js';
import { countAttendance } from '../../rules/attendance.js';
import { shiftDay } from '../../rules/days.js';
import { Refusal } from '../../rules/refusal.js';
import { examTotals } from '../../rules/standings.js';
import { readAttendanceBetween } from '../attendance/registers.js';
import { readStudents } from '../students/studentList.js';
import { readExamResults } from './examResults.js';
import { readExamsTakenBy } from './exams.js';
import { readGradeBands } from './gradeBands.js';
import { readRanking, readResults } from './tests.js';

const RECENT_DAYS = 30;
const EXAMS_CHARTED = 6;

/** Gives a function from a student's id to their attendance counts. */
async function readRecentAttendance(db, studentIds) {
  const days = groupBy(
    await readAttendanceBetween(db, studentIds, shiftDay(db.today, 1 - RECENT_DAYS), db.today),
    (day) => day.studentId,
  );
  return (id) => countAttendance((days.get(id) ?? []).map(({ mark }) => mark));
}

/**
 * A card for each of these students who has a result, in the order given. It holds one test if
 * `testId` is given, and otherwise those from the `first` day to the `last`, oldest first.
 */
export async function readResultCards(db, { studentIds, testId, first, last }) {
  const wanted = await readResults(db, studentIds, { testId, first, last });
  if (wanted.length === 0) throw new Refusal('noResultsForCard');
  const results = groupBy(wanted.reverse(), (result) => result.studentId);
  const students = groupBy(await readStudents(db, studentIds), (student) => student.id);
  const countsOf = await readRecentAttendance(db, studentIds);
  return {
    cards: studentIds
      .filter((id) => results.has(id))
      .map((id) => ({
        student: students.get(id)[0],
        results: results.get(id),
        counts: countsOf(id),
      })),
    period: testId ? null : { first, last },
    average: testId ? (await readRanking(db, testId)).average : null,
    bands: await readGradeBands(db),
  };
}

/** A Map from each student to their `{ name, percent }` in the exams up to this one, oldest first. */
async function readExamProgress(db, examId, studentIds) {
  const exams = await readExamsTakenBy(db, studentIds);
  const points = exams
    .slice(exams.findIndex(({ id }) => id === examId))
    .reverse()
    .flatMap(({ id, name, tests }) =>
      examTotals(tests).map(({ studentId, percent }) => ({ studentId, examId: id, name, percent })),
    )
    .filter(({ percent }) => percent !== null);
  return groupBy(points, (point) => point.studentId);
}

/** An exam's cards, class by class in order of position: all of them, a class's, or one student's. */
export async function readExamCards(db, { examId, classId, studentId }) {
  const { exam, students: everyone } = await readExamResults(db, { examId, classId });
  const students = everyone
    .filter(({ id }) => !studentId || id === studentId)
    .sort((one, other) => one.result.classId - other.result.classId);
  if (students.length === 0) throw new Refusal('noExamMarks');
  const ids = students.map(({ id }) => id);
  const countsOf = await readRecentAttendance(db, ids);
  const progress = await readExamProgress(db, examId, ids);
  return {
    exam,
    bands: await readGradeBands(db),
    cards: students.map((student) => ({
      student,
      counts: countsOf(student.id),
      progress: (progress.get(student.id) ?? []).slice(-EXAMS_CHARTED),
    })),
  };
}

// Totals and positions in an exam. Each test comes with `marks`, a list of `[studentId, marks]` in
// which null is an absence. A student who is not in that list does not take the subject.
import { groupBy, sumBy } from '../lib/lists.js';
import { classesOf, subjectKey } from './exams.js';
import { marksPercent } from './marks.js';

/** Someone in two of the classes may be on a subject's sheet in both. It counts once. */
function countedScores(scores) {
  return [...groupBy(scores, (score) => score.key).values()].map(
    (same) => same.findLast(({ marks }) => marks !== null) ?? same[0],
  );
}

function totalOf(studentId, everyScore) {
  const scores = countedScores(everyScore);
  const marks = sumBy(scores, (score) => score.marks ?? 0);
  const maxMarks = sumBy(scores, ({ test }) => test.maxMarks);
  const satAny = scores.some((score) => score.marks !== null);
  const countedIn = (classId) => scores.filter(({ test }) => test.classId === classId).length;
  const classIds = [...new Set(everyScore.map(({ test }) => test.classId))].sort(
    (one, other) => countedIn(other) - countedIn(one) || one - other,
  );
  return {
    studentId,
    scores,
    marks,
    maxMarks,
    percent: satAny ? marksPercent(marks, maxMarks) : null,
    classIds,
  };
}

/**
 * Each student's `scores` as `{ key, test, marks }`, with their `marks`, `maxMarks` and `percent`,
 * which is null if they sat nothing. `classIds` starts with the class of most of their subjects.
 */
export function examTotals(tests) {
  const scores = tests.flatMap((test) => {
    const key = subjectKey(test);
    return test.marks.map(([studentId, marks]) => ({ studentId, key, test, marks }));
  });
  return [...groupBy(scores, (score) => score.studentId)].map(([studentId, own]) =>
    totalOf(studentId, own),
  );
}

/** A Map from each student who sat something to their position, by exact percentage. */
function positionsAmong(totals) {
  const lead = (one, other) => other.marks * one.maxMarks - one.marks * other.maxMarks;
  const ordered = totals.filter(({ percent }) => percent !== null).sort(lead);
  const positions = new Map();
  ordered.forEach((total, index) => {
    const above = ordered[index - 1];
    const tied = above && lead(above, total) === 0;
    positions.set(total.studentId, tied ? positions.get(above.studentId) : index + 1);
  });
  return positions;
}

/**
 * The totals, each with its `position` among those who `sat` in its class, and its `overall`
 * position among `satOverall`. With a `classId`, only that class's students, placed in that class.
 */
export function examStandings(tests, classId = undefined) {
  const totals = examTotals(tests);
  const inClass = (id) => totals.filter(({ classIds }) => classIds.includes(id));
  const overall = positionsAmong(totals);
  const classes = new Map(
    classesOf(tests).map(({ id, name }) => [
      id,
      { id, name, positions: positionsAmong(inClass(id)) },
    ]),
  );
  return (classId ? inClass(classId) : totals).map((total) => {
    const { id, name, positions } = classes.get(classId ?? total.classIds[0]);
    return {
      ...total,
      classId: id,
      className: name,
      position: positions.get(total.studentId) ?? null,
      sat: positions.size,
      overall: overall.get(total.studentId) ?? null,
      satOverall: overall.size,
    };
  });
}

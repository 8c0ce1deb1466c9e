// How marks, grades and positions are written, on screens and on paper.
import { formatMarks, marksOutOf } from '../rules/marks.js';

/** "2 of 28". */
export function positionAmong(position, sat, { t }) {
  return position ? t('pdf.positionAmong', { position, sat }) : '—';
}

/** "40/50", or "Absent" for null. */
export function scoreText(marks, maxMarks, { t, ltr }) {
  return marks === null ? t('attendance.absent') : ltr(marksOutOf(marks, maxMarks));
}

export function gradeText(grade, { isolate }) {
  return grade ? isolate(grade) : '—';
}

/** A cell under a subject's heading. It gives the maximum only where its class has another. */
export function subjectScoreText({ scores }, subject, locale) {
  const score = scores.find(({ key }) => key === subject.key);
  if (!score) return '';
  const { marks, test } = score;
  const plain = marks !== null && test.maxMarks === subject.maxMarks;
  return plain ? formatMarks(marks) : scoreText(marks, test.maxMarks, locale);
}

/** For `t`: "Class average" and its like lose the word "class" where the students have none. */
export function classWording({ className }) {
  return className ? {} : { context: 'noClass' };
}

// Tests and their marks. Marks are held in hundredths, so that ties and sums are exact.
import * as v from 'valibot';
import { sumBy } from '../lib/lists.js';
import { parseDay } from './days.js';
import { parsedBy, requiredText, wholeBetween } from './inputs.js';
import { someIds } from './listInputs.js';
import { divideHalfUp, plainNumber } from './money.js';
import { Refusal } from './refusal.js';

/** What a marks sheet holds for an absent student, in place of typed text. */
export const WAS_ABSENT = null;

export const testSchema = v.object({
  title: requiredText(80, 'titleMissing'),
  classId: parsedBy((classId) => {
    if (!classId) throw new Refusal('choiceMissing');
    return classId;
  }),
  date: parsedBy(parseDay),
  maxMarks: wholeBetween(1, 10_000),
});

/** A new test can be set for several classes at once. */
export const newTestsSchema = v.object({
  ...v.omit(testSchema, ['classId']).entries,
  classIds: someIds('classesMissing'),
});

/** A test's own title, or "Round 1 (Maths)" for a subject of an exam. */
export function fullTestTitle({ title, examName }) {
  return examName ? `${examName} (${title})` : title;
}

/** Typed marks in hundredths, or null for a blank. */
export function parseMarks(typed, maxMarks) {
  // Some keypads offer a comma as the decimal point.
  const text = plainNumber(typed)
    .replace(/,(?=\d{3})/, '')
    .replace(',', '.');
  if (text === '') return null;
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(text)) throw new Refusal('notNumber');
  if (text.startsWith('-') || Number(text) > maxMarks)
    throw new Refusal('outOfRange', { least: 0, most: maxMarks });
  if (/\.\d{3}/.test(text)) throw new Refusal('twoDecimals');
  return Math.round(Number(text) * 100);
}

/** 4050 hundredths is "40.5". */
export function formatMarks(marks) {
  return String(marks / 100);
}

/** "40/50". */
export function marksOutOf(marks, maxMarks) {
  return `${formatMarks(marks)}/${maxMarks}`;
}

/** Null for an absence. */
export function marksPercent(marks, maxMarks) {
  return marks === null ? null : divideHalfUp(marks, maxMarks);
}

/** The mean `marks` and `percent` of those who sat the test, and the `highest`; null if no one did. */
export function classAverage(students, maxMarks) {
  const sat = students.filter(({ marks }) => marks !== null);
  if (sat.length === 0) return null;
  const total = sumBy(sat, ({ marks }) => marks);
  return {
    marks: divideHalfUp(total, sat.length),
    percent: marksPercent(total, maxMarks * sat.length),
    highest: Math.max(...sat.map(({ marks }) => marks)),
  };
}

/** Those with a position, then blanks, then absentees. Ties keep the order that they came in. */
export function inPositionOrder(students) {
  const last = students.length + 1;
  const place = ({ position, absent }) => position ?? last + Number(Boolean(absent));
  return [...students].sort((one, other) => place(one) - place(other));
}

/** Tests, exams or results. Those of one day keep the order that they came in. */
export function newestFirst(dated) {
  return [...dated].sort(
    (one, other) => Number(one.date < other.date) - Number(one.date > other.date),
  );
}

/** The first three, which lists and documents pick out. */
export function isTopPosition(position) {
  return position !== null && position <= 3;
}

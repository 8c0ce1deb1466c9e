// Grades: the bands that turn a percentage into one, and what the owner may change them to.
import * as v from 'valibot';
import { requiredText, wholeBetween } from './inputs.js';
import { findRepeat, rowRule } from './listInputs.js';
import { normalizeText } from './text.js';

/** Highest first. Each grade holds `from` its percentage up to the band above. */
export const DEFAULT_GRADE_BANDS = [
  { grade: 'A+', from: 80 },
  { grade: 'A', from: 70 },
  { grade: 'B', from: 60 },
  { grade: 'C', from: 50 },
  { grade: 'D', from: 40 },
  { grade: 'E', from: 33 },
  { grade: 'F', from: 0 },
];

export const MOST_GRADES = 12;

export function gradeOf(percent, bands) {
  return percent === null ? null : bands.find(({ from }) => percent >= from).grade;
}

function findBandFault(bands) {
  const twice = findRepeat(bands.map(({ grade }) => normalizeText(grade)));
  if (twice !== -1) return { index: twice, field: 'grade', code: 'gradeTwice' };
  const starts = bands.slice(0, -1).map(({ from }) => from);
  if (starts.includes(0)) return { index: starts.indexOf(0), field: 'from', code: 'gradeFromZero' };
  const shared = findRepeat(starts);
  return shared === -1 ? null : { index: shared, field: 'from', code: 'gradeStartTwice' };
}

/** The last band takes all that is below the others, which may be typed in any order. */
export const gradeBandsSchema = v.object({
  bands: v.pipe(
    v.array(v.object({ grade: requiredText(12, 'gradeMissing'), from: wholeBetween(0, 100) })),
    v.transform((bands) => [...bands.slice(0, -1), { ...bands.at(-1), from: 0 }]),
    rowRule(findBandFault),
    v.sortItems((one, other) => other.from - one.from),
  ),
});

// What the student form suggests: the monthly fee, a part month, the fee day and the roll number.
import { EARLIEST_DAY, monthOf, monthSpan } from './days.js';
import { studentPrice } from './fees.js';
import { parseInput, tryParse } from './inputs.js';
import { MINOR, shareOf } from './money.js';
import { studentSchema } from './students.js';
import { cleanText, normalizeText } from './text.js';

const LAST_FEE_DAY = 28;

/**
 * What the classes ticked come to, less the discount typed. Null if they have no fee, or while the
 * discount cannot be read.
 */
export function listPrice({ classIds, discountType, discountValue }, classes) {
  const typed = {
    name: '?',
    joinDate: EARLIEST_DAY,
    discountValue,
    discountType: cleanText(discountValue) ? discountType : 'none',
  };
  const { value: student } = tryParse(() => parseInput(studentSchema, typed));
  if (!student) return null;
  return studentPrice(
    student,
    classes.filter(({ id }) => classIds.includes(id)),
  ).amount;
}

/** The `days` from joining to the month's end, and their `amount` of the fee. Null for a whole month. */
export function partMonth(fee, joinDate) {
  const [joined, last] = [joinDate, monthSpan(monthOf(joinDate))[1]].map((day) =>
    Number(day.slice(8)),
  );
  const days = last - joined + 1;
  return days < last ? { days, amount: Math.max(MINOR, shareOf(fee, days, last)) } : null;
}

export function joiningFeeDay(joinDate) {
  return Math.min(Number(joinDate.slice(8)), LAST_FEE_DAY);
}

/** The form in which roll numbers are compared: "07" and "7" are one. */
export function rollKey(rollNo) {
  return normalizeText(rollNo).replace(/(^|\D)0+(?=\d)/g, '$1');
}

/**
 * One past the highest of the `classRolls`, in its pattern: "9A-07" is followed by "9A-08". An
 * academy in which no two of `allRolls` are alike numbers everyone together, so those are skipped.
 */
export function nextRollNo(classRolls, allRolls) {
  const [highest] = classRolls
    .map((rollNo) => /^(.*?)(\d{1,9})$/.exec(rollNo))
    .filter(Boolean)
    .sort((one, other) => other[2] - one[2]);
  if (!highest) return '';
  const [, prefix, digits] = highest;
  const after = (step) => prefix + String(Number(digits) + step).padStart(digits.length, '0');
  const used = new Set(allRolls);
  let step = 1;
  while (used.size === allRolls.length && used.has(after(step))) step += 1;
  return after(step);
}

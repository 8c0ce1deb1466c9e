// A teacher's terms, and what they earn under them.
// Terms are `{ fromMonth, salary, shares }`, where each share is `{ classId, percent }`.
import * as v from 'valibot';
import { sumBy } from '../lib/lists.js';
import { monthOf, shiftMonth } from './days.js';
import { LONGEST_NAME, crossFieldRule, oneOf, parsedBy, requiredText } from './inputs.js';
import { formatAmount, parseAmount, parseWholeNumber, shareOf } from './money.js';
import { Refusal } from './refusal.js';
import { cleanText } from './text.js';

export const EMPTY_TERMS = { salary: 0, shares: [] };

/** When new terms may start. */
export const TERMS_STARTS = ['thisMonth', 'nextMonth'];

export const NEW_TEACHER = { name: '', salary: '', shares: [], start: 'thisMonth' };

const isBlankOrZero = (typed) => cleanText(typed) === '' || parseWholeNumber(typed) === 0;

const percentField = parsedBy((typed) => {
  const percent = isBlankOrZero(typed) ? 0 : parseWholeNumber(typed);
  if (percent > 100) throw new Refusal('outOfRange', { least: 1, most: 100 });
  return percent;
});

export const teacherSchema = v.object({
  name: requiredText(LONGEST_NAME),
  salary: parsedBy((typed) => (isBlankOrZero(typed) ? 0 : parseAmount(typed))),
  shares: v.optional(v.array(v.object({ classId: v.number(), percent: percentField })), []),
  start: oneOf(TERMS_STARTS, 'thisMonth'),
});

/** The form also asks for some pay, so that terms are never emptied by a slip. */
export const teacherFormSchema = v.pipe(
  teacherSchema,
  crossFieldRule(
    ['shares', 'salary'],
    ({ salary, shares }) => salary > 0 || shares.some(({ percent }) => percent > 0),
    'payMissing',
  ),
);

export const teacherLeavingSchema = v.object({ start: oneOf(TERMS_STARTS, 'nextMonth') });

/** The month that one of `TERMS_STARTS` means today. */
export function startMonthOf(start, today) {
  return shiftMonth(monthOf(today), TERMS_STARTS.indexOf(start));
}

export function isEmptyTerms({ salary, shares }) {
  return salary === 0 && shares.length === 0;
}

function percentOf({ shares }, classId) {
  return shares.find((share) => share.classId === classId)?.percent;
}

export function isSameTerms(one, other) {
  return (
    one.salary === other.salary &&
    one.shares.length === other.shares.length &&
    one.shares.every(({ classId, percent }) => percentOf(other, classId) === percent)
  );
}

/** The terms that hold in a month. A teacher's `terms` are oldest first. */
export function termsIn({ terms }, month) {
  return terms.filter(({ fromMonth }) => fromMonth <= month).at(-1) ?? EMPTY_TERMS;
}

/** The month from which a teacher who has gone, or is going, earns nothing. Otherwise null. */
export function leftFrom({ terms }) {
  const latest = terms.at(-1);
  return isEmptyTerms(latest) ? latest.fromMonth : null;
}

/** A teacher and the last terms on which they taught, as the form holds them. */
export function teacherFormValues({ name, terms }, today) {
  const last = terms.filter((each) => !isEmptyTerms(each)).at(-1) ?? EMPTY_TERMS;
  return {
    name,
    salary: last.salary ? formatAmount(last.salary) : '',
    shares: last.shares
      .filter((share) => !share.classDeleted)
      .map(({ classId, percent }) => ({ classId, percent: percent ? String(percent) : '' })),
    start: last.fromMonth > monthOf(today) ? 'nextMonth' : 'thisMonth',
  };
}

/** Refuses terms that, with those of the `others`, take over 100% of a class in any month. */
export function checkShares({ fromMonth, shares }, others) {
  const changes = others.flatMap(({ terms }) => terms.map((each) => each.fromMonth));
  const months = new Set([fromMonth, ...changes.filter((month) => month > fromMonth).sort()]);
  for (const month of months) {
    shares.forEach(({ classId, percent }, index) => {
      const heldBy = (teacher) => percentOf(termsIn(teacher, month), classId) ?? 0;
      const most = 100 - sumBy(others, heldBy);
      if (percent <= most) return;
      const names = others.filter(heldBy).map(({ name }) => name);
      throw new Refusal('shareTaken', { field: `shares.${index}.percent`, most, month, names });
    });
  }
}

/**
 * Those of `months` in which the teacher has something to earn from, each with its `salary`, its
 * `shares` and their total, `earned`. `feesPaidTo(classId, month)` is what that month's fees hold.
 */
export function earningsByMonth(teacher, months, feesPaidTo) {
  return months
    .map((month) => {
      const { salary, shares: agreed } = termsIn(teacher, month);
      const shares = agreed
        .map(({ classId, className, percent }) => {
          const feesPaid = feesPaidTo(classId, month);
          return { classId, className, percent, feesPaid, earned: shareOf(feesPaid, percent, 100) };
        })
        .filter(({ percent, feesPaid }) => percent > 0 && feesPaid > 0);
      return { month, salary, shares, earned: salary + sumBy(shares, (share) => share.earned) };
    })
    .filter((earning) => !isEmptyTerms(earning));
}

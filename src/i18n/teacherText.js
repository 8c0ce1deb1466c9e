// A teacher's terms in words.
import { monthOf } from '../rules/days.js';
import { isEmptyTerms, termsIn } from '../rules/teachers.js';

/** "Rs 8,000 a month · 25% of Class 9 · Class 10", where Class 10 is taught for no share. */
function describeTerms({ salary, shares }, locale) {
  const { t, money, isolate, joinDetails } = locale;
  const classes = shares
    .filter((share) => !share.classDeleted)
    .map(({ className, percent }) =>
      percent
        ? t('teachers.percentOf', { percent: locale.percent(percent), whole: isolate(className) })
        : className,
    );
  return joinDetails(salary && t('teachers.salaryAMonth', { amount: money(salary) }), ...classes);
}

/** A line for the terms that hold today, and one for each change to come. */
export function describeTermsAhead(teacher, today, locale) {
  const month = monthOf(today);
  return teacher.terms
    .filter((terms) => terms.fromMonth > month || terms === termsIn(teacher, month))
    .map((terms) => {
      const values = { month: locale.month(terms.fromMonth), terms: describeTerms(terms, locale) };
      if (isEmptyTerms(terms)) return locale.t('teachers.noPayFrom', values);
      return terms.fromMonth > month ? locale.t('teachers.termsFrom', values) : values.terms;
    })
    .filter(Boolean);
}

/** What remains to be paid or, below zero, what was paid in advance, as `{ label, value }`. */
export function describeRemaining(remaining, { t, money }) {
  return {
    label: t(remaining < 0 ? 'teachers.paidAhead' : 'teachers.remaining'),
    value: money(Math.abs(remaining)),
  };
}

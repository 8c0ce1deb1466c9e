// Words for what a change to a student or a class does to fees.
import { sumBy } from '@/lib/lists.js';

/** The dues that a write added for one of the students from `trackChanges`. */
export function newDues({ dues }) {
  return dues.filter(({ before }) => !before).map(({ after }) => after);
}

/** "7 months and admission, Rs 14,500". */
export function formatBill(dues, { t, money }) {
  if (dues.length === 0) return t('admission.nothingNow');
  const { length: count } = dues.filter(({ name }) => !name);
  const amount = money(sumBy(dues, (due) => due.amount));
  if (count === 0) return t('admission.feeOnly', { amount });
  return t(count < dues.length ? 'admission.monthsAndFee' : 'admission.months', { count, amount });
}

/** How the monthly fee changed for one of the students from `trackChanges`, if it did. */
export function formatFeeChange({ plan, status }, { t, money }) {
  const [from, to] = [plan?.before.monthlyFee, plan?.after.monthlyFee];
  if (from === to || status === 'left') return null;
  if (to === null) return t('feeChange.stops');
  if (from === null) return t('feeChange.starts', { amount: money(to) });
  return t('move.newFee', { from: money(from), to: money(to) });
}

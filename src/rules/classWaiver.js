// What waiving one class's month means for each of its students.
import { MINOR, shareOf } from './money.js';

/**
 * `due` is the student's fee for the month, if there is one, and `otherFees` what their other
 * active classes cost. With `whole`, money paid for this class becomes an advance; else it stays.
 *
 * Gives `{ skipped: why }`, or the due's new `amount` and `waived` with the money it `keeps`.
 */
export function planClassWaiver({ due, otherFees }, classGroup, whole) {
  if (!due) return { skipped: 'noFee' };
  if (due.waived) return { skipped: 'waived' };
  if (due.edited) return { skipped: 'edited' };
  if (!whole && due.paid === due.amount) return { skipped: 'paid' };
  if (otherFees === 0) return { amount: due.amount, waived: 1, keeps: whole ? 0 : due.paid };

  const fee = classGroup.active ? classGroup.monthlyFee : 0;
  const lowered = due.amount - shareOf(due.amount, fee / MINOR, (fee + otherFees) / MINOR);
  if (lowered === due.amount) return { skipped: 'noShare' };
  const amount = whole ? lowered : Math.max(lowered, due.paid);
  return { amount, waived: 0, keeps: Math.min(amount, due.paid) };
}

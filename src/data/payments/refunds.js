// Giving an advance back.
import { v4 as uuid } from 'uuid';
import { insertRows } from '../../db/bulk.js';
import { pour } from '../../rules/allocation.js';
import { accept, reasonEntry } from '../../rules/inputs.js';
import { paymentEntry } from '../../rules/payments.js';
import { Refusal, stillThere } from '../../rules/refusal.js';
import { catchUp } from '../fees/billing.js';
import { applyCredit, readSparePayments } from '../fees/credit.js';
import { noteCorrections } from '../history/history.js';

/** Comes only out of credit, highest receipt number first. Gives the refund's id. */
export async function giveRefund(db, studentId, typed) {
  const refund = accept(paymentEntry(db.today), typed);
  await catchUp(db);
  const newestFirst = (await readSparePayments(db, [studentId])).reverse();
  const { portions, rest } = pour(refund.amount, newestFirst, (payment) => payment.spare);
  if (rest > 0)
    throw new Refusal('refundAboveAdvance', { amount: refund.amount - rest, field: 'amount' });

  const [{ id }] = await insertRows(
    db,
    'Refund',
    [{ ...refund, studentId, uuid: uuid() }],
    'RETURNING id',
  );
  const shares = portions.map(({ item, amount }) => ({ refundId: id, paymentId: item.id, amount }));
  await insertRows(db, 'RefundShare', shares);
  const { amount, note, ...money } = refund;
  await noteCorrections(db, [
    { studentId, kind: 'refunded', money, before: 0, after: amount, reason: note },
  ]);
  return id;
}

export async function removeRefund(db, refundId, typed = {}) {
  const { reason } = accept(reasonEntry, typed);
  await catchUp(db);
  const { studentId, amount, ...money } = stillThere(
    await db.first('DELETE FROM Refund WHERE id = ? RETURNING studentId, amount, method, date', [
      refundId,
    ]),
  );
  await noteCorrections(db, [
    { studentId, kind: 'refundDeleted', money, before: amount, after: 0, reason },
  ]);
  await applyCredit(db, [studentId]);
}

// Giving an advance back.
import { v4 as uuid } from 'uuid';
import { insertRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { takeInOrder } from '../../rules/allocation.js';
import { parseInput, reasonSchema } from '../../rules/inputs.js';
import { paymentSchema } from '../../rules/payments.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { applyCredit, readCreditPayments } from '../fees/credit.js';
import { addHistory } from '../history/history.js';

/** Comes only out of credit, highest receipt number first. Gives the refund's id. */
export const createRefund = defineWrite(async (db, studentId, typed) => {
  const refund = parseInput(paymentSchema(db.today), typed);
  const newestFirst = (await readCreditPayments(db, [studentId])).reverse();
  const { portions, rest } = takeInOrder(refund.amount, newestFirst, (payment) => payment.spare);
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
  await addHistory(db, [
    { studentId, kind: 'refunded', money, before: 0, after: amount, reason: note },
  ]);
  return id;
});

export const deleteRefund = defineWrite(async (db, refundId, typed = {}) => {
  const { reason } = parseInput(reasonSchema, typed);
  const { studentId, amount, ...money } = requireRecord(
    await db.first('DELETE FROM Refund WHERE id = ? RETURNING studentId, amount, method, date', [
      refundId,
    ]),
  );
  await addHistory(db, [
    { studentId, kind: 'refundDeleted', money, before: amount, after: 0, reason },
  ]);
  await applyCredit(db, [studentId]);
});

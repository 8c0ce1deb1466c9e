// Giving an advance back.
import { v4 as uuid } from 'uuid';
import { insertRows, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { sumBy } from '../../lib/lists.js';
import { takeInOrder } from '../../rules/allocation.js';
import { parseInput, reasonSchema } from '../../rules/inputs.js';
import { paymentCorrectionSchema, paymentSchema } from '../../rules/payments.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { applyCredit, readCreditPayments } from '../fees/credit.js';
import { addHistory } from '../history/history.js';

/** Takes the refund out of the credit of payments dated no later than it, highest receipt first. */
async function fundRefund(db, { id, studentId, amount, date }) {
  const credit = (await readCreditPayments(db, [studentId])).reverse();
  const total = sumBy(credit, (payment) => payment.spare);
  if (amount > total) throw new Refusal('refundAboveAdvance', { amount: total, field: 'amount' });
  const { portions, rest } = takeInOrder(amount, credit, (payment) =>
    payment.date <= date ? payment.spare : 0,
  );
  if (rest > 0) throw new Refusal('refundBeforePayment', { field: 'date' });
  await insertRows(
    db,
    'RefundShare',
    portions.map((portion) => ({
      refundId: id,
      paymentId: portion.item.id,
      amount: portion.amount,
    })),
  );
}

export async function readRefund(db, refundId) {
  return requireRecord(
    await db.first(
      'SELECT r.*, s.name AS studentName FROM Refund r CROSS JOIN Student s ON s.id = studentId WHERE r.id = ?',
      [refundId],
    ),
  );
}

/** Gives the refund's id. */
export const createRefund = defineWrite('owner', async (db, studentId, typed) => {
  const refund = parseInput(paymentSchema(db.today), typed);
  const [{ id }] = await insertRows(
    db,
    'Refund',
    [{ ...refund, studentId, uuid: uuid() }],
    'RETURNING id',
  );
  await fundRefund(db, { ...refund, id, studentId });
  const { amount, note, ...money } = refund;
  await addHistory(db, [
    { studentId, kind: 'refunded', money, before: 0, after: amount, reason: note },
  ]);
  return id;
});

export const correctRefund = defineWrite('owner', async (db, refundId, typed) => {
  const { reason, ...after } = parseInput(paymentCorrectionSchema(db.today), typed);
  const { studentId, amount, method, date, note } = await readRefund(db, refundId);
  const before = { amount, method, date, note };
  if (Object.keys(before).every((key) => before[key] === after[key])) return;
  await updateRows(db, 'Refund', [{ ...after, id: refundId }]);
  if (after.amount !== amount || after.date !== date) {
    await db.run('DELETE FROM RefundShare WHERE refundId = ?', [refundId]);
    await fundRefund(db, { ...after, id: refundId, studentId });
    await applyCredit(db, [studentId]);
  }
  await addHistory(db, [{ studentId, kind: 'refundCorrected', before, after, reason }]);
});

export const deleteRefund = defineWrite('owner', async (db, refundId, typed = {}) => {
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

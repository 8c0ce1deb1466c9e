// Correcting and deleting payments. A receipt that goes stays on record as cancelled.
import { jsonList, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { parseInput, reasonSchema } from '../../rules/inputs.js';
import { MINOR } from '../../rules/money.js';
import { paymentCorrectionSchema, withTransactionNo } from '../../rules/payments.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { applyCredit } from '../fees/credit.js';
import { readDue, selectDues, updateDues } from '../fees/dueChanges.js';
import { createPartialWaivers } from '../fees/waivers.js';
import { addHistory } from '../history/history.js';
import { readAcademy } from '../settings/academy.js';
import { readStudents } from '../students/studentList.js';
import { createPayment } from './payments.js';
import { readReceipt } from './receipts.js';

async function readReceiptPayments(db, receiptNo) {
  const payments = await db.all(
    `SELECT *, (SELECT min(r.date) FROM RefundShare CROSS JOIN Refund r ON r.id = refundId
                WHERE paymentId = p.id) AS refundedOn
     FROM Payment p JOIN Receipt USING (receiptNo) WHERE receiptNo = ?`,
    [receiptNo],
  );
  requireRecord(payments[0]);
  return payments;
}

/** Moves the payments, as `p`, that match `where` to CancelledPayment. Gives their receipt numbers and amounts. */
export async function cancelPayments(db, where, { reason = null, ...params }) {
  const cancelled = await db.all(
    `INSERT INTO CancelledPayment
       (uuid, receiptNo, studentId, studentName, amount, method, date, cancelledOn, reason)
     SELECT p.uuid, receiptNo, studentId, s.name, amount, method, date, $today, $reason
     FROM Payment p CROSS JOIN Student s ON s.id = studentId WHERE ${where} ORDER BY receiptNo
     RETURNING receiptNo, amount`,
    { ...params, reason, today: db.today },
  );
  await db.run(`DELETE FROM Payment WHERE ${where}`, params);
  await db.run(
    `DELETE FROM Receipt WHERE receiptNo IN ${jsonList('?')}
     AND NOT EXISTS (SELECT 1 FROM Payment WHERE receiptNo = Receipt.receiptNo)`,
    [JSON.stringify(cancelled.map((payment) => payment.receiptNo))],
  );
  return cancelled;
}

/** Cancels a receipt. Gives its students' ids, and the waived dues that it paid or waived, as they were. */
async function cancelReceipt(db, receiptNo, entry) {
  const payments = await readReceiptPayments(db, receiptNo);
  if (payments.some((payment) => payment.refundedOn)) throw new Refusal('fundedRefund');
  const waivedDues = await selectDues(
    db,
    `waived AND id IN (
       SELECT feeMonthId FROM Payment p CROSS JOIN Allocation ON paymentId = p.id
       WHERE receiptNo = $receiptNo
       UNION SELECT value FROM Receipt, json_each(waivedDueIds) WHERE receiptNo = $receiptNo)`,
    { receiptNo },
  );
  await cancelPayments(db, 'receiptNo = $receiptNo', { receiptNo, reason: entry.reason });
  await addHistory(
    db,
    payments.map(({ studentId, amount, method, date }) => ({
      studentId,
      receiptNo,
      money: { method, date },
      before: amount,
      after: 0,
      ...entry,
    })),
  );
  return { studentIds: payments.map((payment) => payment.studentId), waivedDues };
}

/**
 * Reopens all that the receipt paid, and undoes the waiver of any rest. Its number is never used
 * again. Gives its `students` with their new balances, and the `reopened` dues that were waived.
 */
export const deletePayment = defineWrite('owner', async (db, receiptNo, typed = {}) => {
  const entry = { ...parseInput(reasonSchema, typed), kind: 'paymentDeleted' };
  const { studentIds, waivedDues } = await cancelReceipt(db, receiptNo, entry);
  await updateDues(
    db,
    waivedDues.map((due) => ({ due, kind: 'waiverUndone' })),
  );
  await applyCredit(db, studentIds);
  return { students: await readStudents(db, studentIds), reopened: waivedDues };
});

async function updateDetails(db, payments, after, reason) {
  const [{ receiptNo, method, date, note, transactionNo }] = payments;
  const before = { method, date, note, transactionNo };
  if (Object.keys(before).every((key) => before[key] === after[key])) return;
  const refunded = payments.find(({ refundedOn }) => refundedOn && refundedOn < after.date);
  if (refunded && after.date !== date)
    throw new Refusal('datedAfterRefund', { date: refunded.refundedOn, field: 'date' });
  await updateRows(
    db,
    'Payment',
    payments.map(({ id }) => ({ id, method: after.method, date: after.date, note: after.note })),
  );
  await db.run('UPDATE Receipt SET transactionNo = ? WHERE receiptNo = ?', [
    after.transactionNo,
    receiptNo,
  ]);
  await addHistory(
    db,
    payments.map(({ studentId }) => ({
      studentId,
      kind: 'paymentCorrected',
      receiptNo,
      before,
      after,
      reason,
    })),
  );
}

// While the new payment is taken, each due whose rest was waived is open for just what it held.
// If that is filled again it is as before; if not, it is lowered by the rest.
async function keepingWaivers(db, waivedDues, takePayment) {
  await updateRows(
    db,
    'FeeMonth',
    waivedDues.map(({ id, paid }) => ({ id, amount: paid, waived: 0 })),
  );
  await takePayment();
  for (const { id, amount, paid } of waivedDues) {
    const due = await readDue(db, id);
    const filled = due.paid === paid;
    await updateRows(db, 'FeeMonth', [{ id, amount, waived: Number(filled) }]);
    if (!filled)
      await createPartialWaivers(db, [{ due: { ...due, amount }, amount: amount - paid }]);
  }
}

async function readNames(db, studentIds) {
  return (await readStudents(db, studentIds)).map(({ name }) => name);
}

/**
 * Corrects a receipt. Most changes keep its number. A new amount, or other `studentIds`, cancels
 * it and issues another. Gives the receipt as it then is, and the `formerPayers` who are off it.
 */
export const correctPayment = defineWrite(
  'owner',
  async (db, receiptNo, { studentIds, ...typed }) => {
    const old = await readReceipt(db, receiptNo);
    const given = { ...old, amount: old.amount / MINOR, ...typed };
    const { amount, reason, ...details } = parseInput(
      withTransactionNo(paymentCorrectionSchema(db.today)),
      given,
    );
    const oldIds = old.parts.map((part) => part.studentId);
    const newIds = studentIds ?? oldIds;
    if (amount === old.amount && String(newIds) === String(oldIds)) {
      await updateDetails(db, await readReceiptPayments(db, receiptNo), details, reason);
      return { ...(await readReceipt(db, receiptNo)), formerPayers: [] };
    }

    const { nextReceiptNo: replacedBy } = await readAcademy(db);
    const formerIds = oldIds.filter((id) => !newIds.includes(id));
    const entry = { replacedBy, after: amount, reason };
    const { waivedDues } = await cancelReceipt(db, receiptNo, {
      ...entry,
      kind: 'paymentReplaced',
      ...(formerIds.length > 0 && { kind: 'paymentMovedOut', names: await readNames(db, newIds) }),
    });
    const addedIds = newIds.filter((id) => !oldIds.includes(id));
    const movedIn = { ...entry, kind: 'paymentMovedIn', receiptNo, before: old.amount };
    const names = old.parts.map((part) => part.student.name);
    await addHistory(
      db,
      addedIds.map((studentId) => ({ ...movedIn, studentId, names })),
    );

    await db.run('UPDATE CancelledPayment SET replacedBy = ? WHERE date = ? AND receiptNo = ?', [
      replacedBy,
      old.date,
      receiptNo,
    ]);
    await keepingWaivers(db, waivedDues, async () => {
      await applyCredit(db, oldIds);
      await createPayment(db, newIds, given);
    });
    return {
      ...(await readReceipt(db, replacedBy)),
      formerPayers: await readStudents(db, formerIds),
    };
  },
);

/** A cancelled receipt: what it was for, and when and why it went. */
export async function readCancelledReceipt(db, receiptNo) {
  const receipt = await db.first(
    `SELECT receiptNo, sum(amount) AS amount, method, date, cancelledOn, reason, replacedBy,
       count(studentId) = 0 AS studentDeleted, json_group_array(studentName) AS names
     FROM CancelledPayment WHERE receiptNo = ?`,
    [receiptNo],
  );
  return { ...receipt, names: JSON.parse(receipt.names) };
}

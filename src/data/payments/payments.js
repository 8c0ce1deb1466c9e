// Taking payments. A family's goes the same way as one student's.
import { v4 as uuid } from 'uuid';
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite, requireOwner } from '../../db/jobs.js';
import { sumBy } from '../../lib/lists.js';
import { previewPayment } from '../../rules/allocation.js';
import { parseInput } from '../../rules/inputs.js';
import { paymentSchema, withRestWaived, withTransactionNo } from '../../rules/payments.js';
import { applyCredit, readCreditPayments, readOpenDues } from '../fees/credit.js';
import { selectDues, updateDues } from '../fees/dueChanges.js';
import { waiverOf } from '../fees/waivers.js';
import { readAcademy } from '../settings/academy.js';

/**
 * One receipt for these students. The first one keeps any excess. With `waiveRest`, all
 * that they would still owe is waived. Gives the receipt's number.
 */
export const createPayment = defineWrite('desk', async (db, studentIds, typed) => {
  const { amount, ...details } = parseInput(withTransactionNo(paymentSchema(db.today)), typed);
  // The last use is later than today if the clock has been put back a day.
  if (db.locked && details.date < (await readAcademy(db)).lastUsedOn) requireOwner(db);
  const spare = await readCreditPayments(db, studentIds);
  const students = [...new Set(studentIds)].map((id) => ({
    id,
    credit: sumBy(spare, (payment) => (payment.studentId === id ? payment.spare : 0)),
  }));
  const parts = previewPayment(amount, students, await readOpenDues(db, studentIds));
  const receiptNo = await createReceipts(db, [
    { parts: typed.waiveRest ? withRestWaived(parts) : parts, ...details },
  ]);
  if (typed.waiveRest) await waiveRest(db, studentIds, receiptNo);
  return receiptNo;
});

/** The receipt remembers these waivers, so that deleting it undoes them. */
async function waiveRest(db, studentIds, receiptNo) {
  const open = await selectDues(
    db,
    `id IN (SELECT id FROM OpenDue WHERE studentId IN ${jsonList('?')})`,
    [JSON.stringify(studentIds)],
  );
  await updateDues(
    db,
    open.map((due) => waiverOf(due)),
  );
  await db.run('UPDATE Receipt SET waivedDueIds = ? WHERE receiptNo = ?', [
    JSON.stringify(open.map(({ id }) => id)),
    receiptNo,
  ]);
}

/**
 * Stores planned payments, each `{ parts, method, date, note }`, under the next receipt numbers.
 * Gives the first of those numbers.
 */
export async function createReceipts(db, planned) {
  const { first } = await db.first(
    `UPDATE Academy SET nextReceiptNo = nextReceiptNo + $count, lastIssuedNo = nextReceiptNo + $count - 1
     RETURNING nextReceiptNo - $count AS first`,
    { count: planned.length },
  );
  const receipts = planned.map((receipt, index) => ({ ...receipt, receiptNo: first + index }));
  const payments = receipts.flatMap(({ parts, transactionNo, ...details }) =>
    parts
      .filter((part) => part.amount > 0)
      .map(({ studentId, amount }) => ({
        ...details,
        studentId,
        amount,
        spare: amount,
        uuid: uuid(),
      })),
  );
  await insertRows(
    db,
    'Receipt',
    receipts.map(({ receiptNo, parts, transactionNo = null }) => ({
      receiptNo,
      parts,
      transactionNo,
    })),
  );
  await insertRows(db, 'Payment', payments);
  await applyCredit(
    db,
    payments.map((payment) => payment.studentId),
  );
  return first;
}

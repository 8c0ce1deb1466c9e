// Taking payments. A family's goes the same way as one student's.
import { v4 as uuid } from 'uuid';
import { insertRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { sumBy } from '../../lib/lists.js';
import { previewPayment } from '../../rules/allocation.js';
import { parseInput } from '../../rules/inputs.js';
import { paymentSchema } from '../../rules/payments.js';
import { applyCredit, readCreditPayments, readOpenDues } from '../fees/credit.js';

/** One receipt for these students. The first one keeps any excess. Gives the receipt's number. */
export const createPayment = defineWrite(async (db, studentIds, typed) => {
  const { amount, ...details } = parseInput(paymentSchema(db.today), typed);
  const spare = await readCreditPayments(db, studentIds);
  const students = [...new Set(studentIds)].map((id) => ({
    id,
    credit: sumBy(spare, (payment) => (payment.studentId === id ? payment.spare : 0)),
  }));
  const parts = previewPayment(amount, students, await readOpenDues(db, studentIds));
  return createReceipts(db, [{ parts, ...details }]);
});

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
  const payments = receipts.flatMap(({ parts, ...details }) =>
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
    receipts.map(({ receiptNo, parts }) => ({ receiptNo, parts })),
  );
  await insertRows(db, 'Payment', payments);
  await applyCredit(
    db,
    payments.map((payment) => payment.studentId),
  );
  return first;
}

// Reading a receipt back as it was issued.
import { sumBy } from '../../lib/lists.js';
import { requireRecord } from '../../rules/refusal.js';
import { readStudents } from '../students/studentList.js';

/**
 * The method, date and note are today's; the `parts` are as issued (see `previewPayment`), each with
 * its `student`. `amount`, `balance` and `credit` are their totals.
 */
export async function readReceipt(db, receiptNo) {
  const receipt = requireRecord(
    await db.first(
      `SELECT receiptNo, parts, method, date, note FROM Receipt JOIN Payment USING (receiptNo)
       WHERE receiptNo = ?`,
      [receiptNo],
    ),
  );
  const issued = JSON.parse(receipt.parts);
  const students = await readStudents(
    db,
    issued.map((part) => part.studentId),
  );
  const parts = issued
    .map((part) => ({ ...part, student: students.find(({ id }) => id === part.studentId) }))
    .filter((part) => part.student);
  const total = (key) => sumBy(parts, (part) => part[key]);
  return {
    ...receipt,
    parts,
    amount: total('amount'),
    balance: total('balance'),
    credit: total('credit'),
  };
}

// Reading a receipt back as it was issued.
import { sumBy } from '../../lib/lists.js';
import { normalizeTransactionNo } from '../../rules/payments.js';
import { requireRecord } from '../../rules/refusal.js';
import { readStudents } from '../students/studentList.js';

/**
 * The method, date and note are today's; the `parts` are as issued (see `previewPayment`), each with
 * its `student`. `amount`, `balance` and `credit` are their totals.
 */
export async function readReceipt(db, receiptNo) {
  const receipt = requireRecord(
    await db.first(
      `SELECT receiptNo, parts, method, date, note, transactionNo
       FROM Receipt JOIN Payment USING (receiptNo)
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

const SHORTEST_SEARCH = 4;
const MOST_FOUND = 5;

/** The newest receipts with this transaction number or, with `partly`, with it anywhere in theirs. */
export async function readReceiptsByTransaction(db, typed, { partly = false } = {}) {
  const number = normalizeTransactionNo(typed);
  if (partly && (number.length < SHORTEST_SEARCH || !/\d/.test(number))) return [];
  const receipts = await db.all(
    `SELECT receiptNo, transactionNo, date, method, sum(amount) AS amount, json_group_array(s.name) AS names
     FROM Receipt INDEXED BY Receipt_by_transaction
     CROSS JOIN Payment USING (receiptNo) CROSS JOIN Student s ON s.id = studentId
     WHERE transactionNo IS NOT NULL AND ${partly ? 'instr(transactionNo, ?)' : 'transactionNo = ?'}
     GROUP BY receiptNo ORDER BY receiptNo DESC LIMIT ${MOST_FOUND}`,
    [number],
  );
  return receipts.map((receipt) => ({ ...receipt, names: JSON.parse(receipt.names) }));
}

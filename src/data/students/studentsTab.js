// What the Students tab shows for a search: students, and receipts by their transaction number.
import { readReceiptsByTransaction } from '../payments/receipts.js';
import { searchStudents } from './studentList.js';

export async function searchStudentsAndReceipts(db, options) {
  return {
    ...(await searchStudents(db, options)),
    receipts: await readReceiptsByTransaction(db, options.query, { partly: true }),
  };
}

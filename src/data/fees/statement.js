// All that a student's fee statement holds.
import { statementLines } from '../../rules/statement.js';
import { readPaymentsAndRefunds } from '../payments/paymentsAndRefunds.js';
import { readStudent } from '../students/studentList.js';
import { readLedger } from './ledger.js';

export async function readStatement(db, studentId) {
  const student = await readStudent(db, studentId);
  const payments = (await readPaymentsAndRefunds(db, studentId)).reverse();
  return { student, lines: statementLines(await readLedger(db, studentId), payments) };
}

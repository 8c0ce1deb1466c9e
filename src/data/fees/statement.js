// All that a student's fee statement holds.
import { statementLines } from '../../rules/statement.js';
import { readStudent } from '../students/studentList.js';
import { readLedger, readMoneyMoves } from './ledger.js';

export async function readStatement(db, studentId) {
  const student = await readStudent(db, studentId);
  const moves = (await readMoneyMoves(db, studentId)).reverse();
  return { student, lines: statementLines(await readLedger(db, studentId), moves) };
}

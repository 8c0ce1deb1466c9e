// What each kind of message has to say. A `subject` names one message, and is one of:
//   { kind: 'reminder', studentIds, round? }      { kind: 'absence', studentIds, classId, date }
//   { kind: 'receipt', studentIds, receiptNo }    { kind: 'result', studentIds, testId }
import { sumOf } from '../../lib/lists.js';
import { Refusal, stillThere } from '../../rules/refusal.js';
import { readClass } from '../classes/classes.js';
import { readTest } from '../exams/tests.js';
import { readOpenDues } from '../fees/credit.js';
import { readReceipt } from '../payments/receipts.js';
import { readLateLine } from '../settings/academy.js';
import { readStudents } from '../students/studentList.js';

async function reminderFacts(db, { studentIds }, students) {
  const open = await readOpenDues(db, studentIds);
  if (open.length === 0) throw new Refusal('nothingToRemind');
  const late = await readLateLine(db);
  const overdue = open.filter((due) => due.graceFrom < late);
  const dues = overdue.length > 0 ? overdue : open;
  return {
    students: students.filter((student) => student.owes > 0),
    amount: sumOf(dues, (due) => due.unpaid),
    dues,
    date: db.today,
  };
}

async function receiptFacts(db, { receiptNo }) {
  const { parts, amount, balance, date } = await readReceipt(db, receiptNo);
  return {
    students: parts.map((part) => part.student),
    dues: parts.flatMap((part) => part.lines),
    amount,
    balance,
    date,
  };
}

async function absenceFacts(db, { classId, date }) {
  return { date, className: (await readClass(db, classId)).name };
}

async function resultFacts(db, { testId }, [student]) {
  const { title, maxMarks, date, className } = await readTest(db, testId);
  const { marks } = stillThere(
    await db.first('SELECT marks FROM Mark WHERE testId = ? AND studentId = ?', [
      testId,
      student.id,
    ]),
  );
  return { date, className, result: { title, marks, maxMarks } };
}

const FACTS_OF = {
  reminder: reminderFacts,
  receipt: receiptFacts,
  absence: absenceFacts,
  result: resultFacts,
};

/** Gives `students`, `balance` and `date`; and by kind, `amount`, `dues`, `className`, `result`. */
export async function readMessageFacts(db, subject) {
  const students = await readStudents(db, subject.studentIds);
  stillThere(students[0]);
  return {
    students,
    balance: sumOf(students, (student) => student.owes),
    ...(await FACTS_OF[subject.kind](db, subject, students)),
  };
}

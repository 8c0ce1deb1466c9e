// What each kind of message has to say. A `subject` names one message, and is one of:
//   { kind: 'reminder', studentIds, round? }      { kind: 'absence', studentIds, classId, date }
//   { kind: 'receipt', studentIds, receiptNo }    { kind: 'result', studentIds, testId }
import { sumBy } from '../../lib/lists.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { readClass } from '../classes/classes.js';
import { readTest } from '../exams/tests.js';
import { readOpenDues } from '../fees/credit.js';
import { readReceipt } from '../payments/receipts.js';
import { readAcademy, readOverdueCutoff } from '../settings/academy.js';
import { readStudents } from '../students/studentList.js';
import { readCustomTemplates } from './templates.js';

async function readReminderData(db, { studentIds }, students) {
  const open = await readOpenDues(db, studentIds);
  if (open.length === 0) throw new Refusal('nothingToRemind');
  const late = await readOverdueCutoff(db);
  const overdue = open.filter((due) => due.graceFrom < late);
  const dues = overdue.length > 0 ? overdue : open;
  return {
    students: students.filter((student) => student.owes > 0),
    amount: sumBy(dues, (due) => due.unpaid),
    dues,
    date: db.today,
  };
}

async function readReceiptData(db, { receiptNo }) {
  const { parts, amount, balance, date } = await readReceipt(db, receiptNo);
  return {
    students: parts.map((part) => part.student),
    dues: parts.flatMap((part) => part.lines),
    amount,
    balance,
    date,
  };
}

async function readAbsenceData(db, { classId, date }) {
  return { date, className: (await readClass(db, classId)).name };
}

async function readResultData(db, { testId }, [student]) {
  const { title, maxMarks, date, className } = await readTest(db, testId);
  const { marks } = requireRecord(
    await db.first('SELECT marks FROM Mark WHERE testId = ? AND studentId = ?', [
      testId,
      student.id,
    ]),
  );
  return { date, className, result: { title, marks, maxMarks } };
}

const READERS = {
  reminder: readReminderData,
  receipt: readReceiptData,
  absence: readAbsenceData,
  result: readResultData,
};

/** Gives `students`, `balance` and `date`; and by kind, `amount`, `dues`, `className`, `result`. */
export async function readMessageData(db, subject) {
  const students = await readStudents(db, subject.studentIds);
  requireRecord(students[0]);
  return {
    students,
    balance: sumBy(students, (student) => student.owes),
    ...(await READERS[subject.kind](db, subject, students)),
  };
}

/** All that a message is written from. `customTemplate` is missing where the owner has none. */
export async function readMessage(db, subject, appLanguage) {
  const academy = await readAcademy(db);
  const language = academy.messageLanguage ?? appLanguage;
  return {
    academy,
    language,
    kind: subject.kind,
    data: await readMessageData(db, subject),
    customTemplate: (await readCustomTemplates(db, language))[subject.kind],
  };
}

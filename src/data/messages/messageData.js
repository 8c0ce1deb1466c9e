// What each kind of message has to say. A `subject` names one message. It is a topic, one of
//   { kind: 'reminder', round? }          { kind: 'absence', classId, date }
//   { kind: 'receipt', receiptNo }        { kind: 'result', testId or examId }
//   { kind: 'notice', notice, round }
// with the `studentIds` that it is about. It goes to the first one's parent.
import { sumBy } from '../../lib/lists.js';
import { duesToRemindOf } from '../../rules/recipients.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { readResultSummary } from '../exams/resultSummary.js';
import { readOpenDues } from '../fees/credit.js';
import { readReceipt } from '../payments/receipts.js';
import { readAcademy } from '../settings/academy.js';
import { readStudents } from '../students/studentList.js';
import { readFamilyLanguage } from './familyLanguage.js';
import { readCustomTemplates } from './templates.js';

async function readReminderData(db, { studentIds }, students) {
  const open = await readOpenDues(db, studentIds);
  if (open.length === 0) throw new Refusal('nothingToRemind');
  const dues = duesToRemindOf(open);
  return {
    students: students.filter(({ id }) => dues.some((due) => due.studentId === id)),
    amount: sumBy(dues, (due) => due.unpaid),
    dues,
    date: db.today,
  };
}

async function readReceiptData(db, { receiptNo }) {
  const { parts, amount, balance, date } = await readReceipt(db, receiptNo);
  return {
    students: parts.filter((part) => part.amount > 0).map((part) => part.student),
    dues: parts.flatMap((part) => part.lines),
    leavesAdvance: parts.some((part) => part.advance > 0),
    amount,
    balance,
    date,
  };
}

async function readAbsenceData(db, { classId, date }) {
  const { name } = requireRecord(
    await db.first('SELECT name FROM ClassGroup WHERE id = ?', [classId]),
  );
  return { date, className: name };
}

async function readResultData(db, topic, [student]) {
  const result = await readResultSummary(db, topic, student.id);
  return { date: result.date, className: result.className, result };
}

const READERS = {
  reminder: readReminderData,
  receipt: readReceiptData,
  absence: readAbsenceData,
  result: readResultData,
  notice: (db, { notice }) => ({ notice }),
};

/**
 * Gives the `kind`, the `recipient`, the `students` to name and their `balance`; and by kind, `date`,
 * `amount`, `dues`, `leavesAdvance`, `className`, `result` or `notice`.
 */
export async function readMessageData(db, subject) {
  const students = await readStudents(db, subject.studentIds);
  return {
    kind: subject.kind,
    recipient: requireRecord(students.find(({ id }) => id === subject.studentIds[0])),
    students,
    balance: sumBy(students, (student) => student.owes),
    ...(await READERS[subject.kind](db, subject, students)),
  };
}

/** All that a message is written from. `customTemplate` is missing where the owner has none. */
export async function readMessage(db, subject, appLanguage) {
  const academy = await readAcademy(db);
  const data = await readMessageData(db, subject);
  const language =
    (await readFamilyLanguage(db, data.recipient.id)) ?? academy.messageLanguage ?? appLanguage;
  const customTemplate = (await readCustomTemplates(db, language))[subject.kind];
  return { academy, language, data, customTemplate };
}

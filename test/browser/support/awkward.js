// Academies and files with long names and large amounts, and one of each record that has a sheet.
import { markHoliday } from '../../../src/data/attendance/holidays.js';
import { saveRegister } from '../../../src/data/attendance/registers.js';
import { updateClassGroup } from '../../../src/data/classes/classes.js';
import { createExam, readExam } from '../../../src/data/exams/exams.js';
import { saveTestMarks } from '../../../src/data/exams/tests.js';
import { saveExpense } from '../../../src/data/expenses/expenses.js';
import { createCharge, createPastDue, updateDueAmount } from '../../../src/data/fees/dues.js';
import { savePromise } from '../../../src/data/messages/promises.js';
import { correctPayment, deletePayment } from '../../../src/data/payments/corrections.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { createRefund } from '../../../src/data/payments/refunds.js';
import { updateAcademy } from '../../../src/data/settings/academy.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { updateTeacher } from '../../../src/data/teachers/teachers.js';
import { shiftDay } from '../../../src/rules/days.js';
import { WAS_ABSENT } from '../../../src/rules/marks.js';
import { sampleDatabase } from '../../support/academy.js';
import { csvFile } from '../../support/spreadsheets.js';
import { aTutoredStudent, tutorDatabase } from '../../support/tutor.js';

const LONG = {
  en: {
    name: 'Abdul Rehman Muhammad Shah Bukhari Naqshbandi',
    className: 'Intermediate Pre-Engineering Evening Batch',
    title: 'Second Term Board Preparation Series',
  },
  ur: {
    name: 'آغا محمد عبدالرحمن شاہ بخاری نقشبندی',
    className: 'انٹرمیڈیٹ پری انجینئرنگ شام کی کلاس',
    title: 'دوسری سہ ماہی میں بورڈ کی تیاری کا سلسلہ',
  },
};
export const LONG_NAME = /Bukhari|بخاری/;
export const LONG_CLASS = /Evening Batch|شام کی کلاس/;
export const LONG_TITLE = /Preparation|تیاری/;

const STUDENTS = 16;
export const LEAVER_ID = STUDENTS + 1;

/** Student 1 owes and has a sibling, student 3 has an advance, and exam 3 is half marked. */
export async function awkwardAcademy(language) {
  const { name, className, title } = LONG[language];
  const gate = await sampleDatabase({ students: STUDENTS, months: 3, language });
  const { write, today } = gate;
  await write(updateAcademy, { name: className });
  await write(updateClassGroup, 1, { name: className });
  const phones = { phone: '0300-0000099', phone2: '0300-0000098' };
  await write(updateStudentDetails, 1, { name, fatherName: name, notes: title, ...phones });
  await write(updateStudentDetails, 2, { phone: phones.phone });
  await write(updateTeacher, 1, { name, salary: 125_000, shares: [{ classId: 1, percent: 40 }] });
  for (const back of [0, 1, 2])
    await write(saveRegister, 1, shiftDay(today, -back), { 1: 'absent' });
  await write(markHoliday, { first: shiftDay(today, 2), last: null, classIds: [1] });
  await addMoney(gate, title);

  const subjects = [title, className].map((subject) => ({
    title: subject,
    date: today,
    maxMarks: 1000,
  }));
  const examId = await write(createExam, { name: title, classIds: [1, 2], subjects });
  const [marked] = (await gate.read(readExam, examId)).tests;
  await write(saveTestMarks, marked.id, { 1: '999.75', 3: WAS_ABSENT });
  return gate;
}

async function addMoney({ write, today }, title) {
  await write(createPastDue, 1, { month: '2026-09', amount: 125_000 });
  await write(updateDueAmount, 1, { amount: 100 });
  await write(createCharge, [1, 2], { name: title, amount: 12_500 });
  await write(savePromise, [1], { date: today });
  await write(createPayment, [3], { amount: 120_000 });
  await write(createRefund, 3, { amount: 10_000 });
  await write(deletePayment, await write(createPayment, [1], { amount: 12_500 }), {
    reason: title,
  });
  const receiptNo = await write(createPayment, [1], { amount: 12_500 });
  await write(correctPayment, receiptNo, { method: 'wallet_b', transactionNo: '12345678901' });
  for (const date of ['2027-01-02', '2027-02-02'])
    await write(saveExpense, { category: 'other', amount: 125_000, note: title, date });
}

/** Both students' fees are due today. */
export async function awkwardTutor(language) {
  const { name } = LONG[language];
  const gate = await tutorDatabase(
    [1, 2].map((n) => aTutoredStudent(`${name} ${n}`, { fee: 125_000, feeDay: 10 })),
  );
  await gate.write(updateAcademy, { name });
  return gate;
}

/** It has a column to ask about, a problem row, namesakes, and a student on two rows. */
export function awkwardFile(language) {
  const { name, className, title } = LONG[language];
  return csvFile(
    { en: 'Name,Phone,Class,Fee,Udhaar', ur: 'نام,فون,کلاس,فیس,متفرق' }[language],
    `${name} 2,03000000097,${className} 2,12500,125000`,
    `${name} 2,03000000097,${title},12500,`,
    `${name} 3,0300,${title},12500,500`,
    `${name} 4,,${title},12500,500`,
    `${name} 4,,${className} 2,12500,700`,
    `${name} 5,,${title},-1,`,
  ).bytes;
}

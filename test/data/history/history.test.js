// The history, as the sentences that an owner reads.
import {
  deleteRegister,
  moveRegister,
  restoreRegister,
  saveRegister,
} from '../../../src/data/attendance/registers.js';
import { moveToClass } from '../../../src/data/classes/classActions.js';
import { deleteExpenses, saveExpense } from '../../../src/data/expenses/expenses.js';
import { undoChanges } from '../../../src/data/fees/changeTracking.js';
import { createCharge } from '../../../src/data/fees/dues.js';
import { readAcademyHistory, readStudentHistory } from '../../../src/data/history/history.js';
import { correctPayment } from '../../../src/data/payments/corrections.js';
import { deleteStudent } from '../../../src/data/students/deleteStudent.js';
import { describeHistory } from '../../../src/i18n/historyText.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const ALI = [aClass(), aStudent('Ali')];
const MARCH = { student: 'Ali', month: '2027-03' };
const english = createLocale('en', { currency: 'Rs' });

/** Oldest first, each entry with its details. */
async function historyOf(gate) {
  return (await gate.read(readAcademyHistory))
    .flat()
    .reverse()
    .map((entry) => describeHistory(entry, english))
    .map(({ sentence, details }) => [sentence, ...details].join(' ').replace(/\s/g, ' '));
}

test('a waiver and its undoing name the money that moved', async () => {
  const gate = await databaseAfter([
    ...ALI,
    aPayment('Ali', 2500),
    { on: '2027-04-02', do: 'waive', ...MARCH, whole: true },
    { do: 'unwaive', ...MARCH },
  ]);
  expect(await historyOf(gate)).toEqual([
    'Rs 2,000 was waived for March 2027. Rs 2,000 paid on it went to April 2027, the advance.',
    'The waiver of Rs 2,000 for March 2027 was undone. Rs 2,000 came back to it from the advance, April 2027.',
  ]);
});

test('what is added by hand is on record, so that its Undo points at nothing else', async () => {
  const gate = await databaseAfter([
    ...ALI,
    { do: 'pastDue', ...MARCH, month: '2027-01', amount: 700 },
  ]);
  const { undo } = await gate.write(createCharge, [1], { name: 'Notes', amount: 300 });
  await gate.write(undoChanges, undo);
  expect(await historyOf(gate)).toEqual([
    'Rs 700 was added for January 2027.',
    'Rs 300 was added for Notes.',
    'The change before this was undone.',
  ]);
});

test('a move at the same price does not read as a new fee', async () => {
  const gate = await databaseAfter([...ALI, aClass('B')]);
  await gate.write(moveToClass, { classId: 1, toClassId: 2, studentIds: [1], thisMonth: true });
  expect(await historyOf(gate)).toEqual([
    'Moved from A to B.',
    'March 2027 now counts for their new classes.',
  ]);
});

test('a deleted student leaves their name, what they paid and their receipts', async () => {
  const gate = await databaseAfter([
    ...ALI,
    aPayment('Ali', 500),
    aPayment('Ali', 2500),
    { do: 'refund', student: 'Ali', amount: 400 },
  ]);
  await gate.write(deleteStudent, 1);
  expect(await historyOf(gate)).toEqual([
    'Ali was deleted. They had paid Rs 2,600. Receipts: 1, 2',
  ]);
});

test('the academy’s history is paged by action, and a student’s holds only theirs', async () => {
  const gate = await databaseAfter([
    ...ALI,
    aStudent('Sana'),
    { do: 'editMonth', ...MARCH, amount: 900 },
    { do: 'waiveClass', class: 'A', month: '2027-03' },
    { do: 'leave', student: 'Sana' },
  ]);
  expect(await gate.read(readAcademyHistory, { limit: 2 })).toMatchObject([
    [{ kind: 'left', studentName: 'Sana' }],
    [{ kind: 'waived' }, { kind: 'waived' }],
  ]);
  expect(await gate.read(readStudentHistory, 1)).toMatchObject([
    { kind: 'waived' },
    { kind: 'edited' },
  ]);
});

test('a payment corrected to another student names each in the other’s history', async () => {
  const gate = await databaseAfter([...ALI, aStudent('Sana'), aPayment('Ali', 1500)]);
  expect(await gate.write(correctPayment, 1, { studentIds: [2] })).toMatchObject({
    formerPayers: [{ name: 'Ali', owes: 200_000 }],
  });
  expect(await historyOf(gate)).toEqual([
    'Receipt 1 for Rs 1,500 was cancelled, and receipt 2 for Rs 1,500 issued to Sana.',
    'Receipt 2 for Rs 1,500 was issued in place of receipt 1, which was for Ali.',
  ]);
  expect(await gate.read(readStudentHistory, 2)).toHaveLength(1);
});

test('an expense whose amount changes, or that is deleted, leaves a trace', async () => {
  const gate = await databaseAfter(ALI);
  const rent = { category: 'rent', amount: 9000, note: 'Upstairs' };
  await gate.write(saveExpense, rent);
  await gate.write(saveExpense, { ...rent, note: 'Hall' }, 1);
  await gate.write(saveExpense, { ...rent, note: 'Hall', amount: 900 }, 1);
  await gate.write(deleteExpenses, [1]);
  expect(await historyOf(gate)).toEqual([
    'An expense (Cash, 10 March 2027) was changed from Rs 9,000 to Rs 900. Rent · Hall',
    'An expense of Rs 900 (Cash, 10 March 2027) was deleted. Rent · Hall',
  ]);
});

test('so does a register that is moved, deleted or brought back', async () => {
  const gate = await databaseAfter(ALI);
  await gate.write(saveRegister, 1, '2027-03-10', { 1: 'absent' });
  await gate.write(moveRegister, 1, '2027-03-10', { date: '2027-03-09' });
  const marks = await gate.write(deleteRegister, 1, '2027-03-09');
  await gate.write(restoreRegister, 1, '2027-03-09', marks);
  expect(await historyOf(gate)).toEqual([
    'The attendance of A was moved from 10 March 2027 to 9 March 2027.',
    'The attendance of A for 9 March 2027 was deleted.',
    'The change before this was undone.',
  ]);
});

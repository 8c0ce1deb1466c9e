// The fee rules that the worked examples do not reach.
import { saveRegister } from '../../../src/data/attendance/registers.js';
import { updateClassGroup } from '../../../src/data/classes/classes.js';
import { saveExpense } from '../../../src/data/expenses/expenses.js';
import { deleteDue } from '../../../src/data/fees/dues.js';
import { waiveDue } from '../../../src/data/fees/waivers.js';
import { readHome } from '../../../src/data/home/home.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import {
  markLeft,
  readLastPresentDay,
  restoreStudent,
} from '../../../src/data/students/leaving.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { accountOf, linesOf, openOn } from '../../support/ledgers.js';

const ALI = [aClass(), aStudent('Ali')];
const PHONE = { phone: '0300-0000001' };
const FAMILY = [aClass(), aStudent('Ali', PHONE), aStudent('Sana', PHONE)];

async function linesOn(gate, day) {
  await openOn(gate, day);
  return linesOf(gate);
}

describe('editing the join date', () => {
  test('to an earlier month bills nothing backwards', async () => {
    const gate = await databaseAfter(ALI);
    await gate.write(updateStudentDetails, 1, { joinDate: '2026-11-01' });
    expect(await linesOn(gate, TODAY)).toEqual(['2027-03 0/2000 pending']);
  });

  test('from next month to last month bills only this one', async () => {
    const gate = await databaseAfter([aClass(), aStudent('Ali', { joined: '2027-04-03' })]);
    await gate.write(updateStudentDetails, 1, { joinDate: '2027-02-03' });
    expect(await linesOn(gate, TODAY)).toEqual(['2027-03 0/2000 pending']);
  });

  test('further ahead puts off the first bill', async () => {
    const gate = await databaseAfter([aClass(), aStudent('Ali', { joined: '2027-04-03' })]);
    await gate.write(updateStudentDetails, 1, { joinDate: '2027-06-20' });
    expect(await linesOn(gate, '2027-06-30')).toEqual(['2027-06 0/2000 pending']);
  });
});

test('a new fee offers to reprice only this month’s untouched rows, with old and new', async () => {
  const edited = { do: 'editMonth', student: 'Sana', month: '2027-03', amount: 2000 };
  const gate = await databaseAfter([...FAMILY, edited]);
  expect((await gate.write(updateClassGroup, 1, { name: 'Renamed' })).result).toEqual([]);
  expect((await gate.write(updateClassGroup, 1, { monthlyFee: 2500 })).result).toMatchObject([
    { studentName: 'Ali', amount: 200_000, newAmount: 250_000 },
  ]);
  expect((await accountOf(gate)).owes).toBe(2000);
});

test('a deleted past due turns what it held into credit, and a monthly fee cannot be deleted', async () => {
  const gate = await databaseAfter([
    ...ALI,
    { do: 'pastDue', student: 'Ali', month: '2027-01', amount: 700 },
    aPayment('Ali', 2700),
  ]);
  await expect(gate.write(deleteDue, 1)).rejects.toMatchObject({ code: 'automaticFee' });
  await gate.write(deleteDue, 2);
  expect(await accountOf(gate)).toMatchObject({ lines: ['2027-03 2000/2000 paid'], credit: 700 });
});

test('marking left can waive the rest of this month, and older debts stay', async () => {
  const gate = await databaseAfter([
    ...ALI,
    aPayment('Ali', 500),
    { do: 'pastDue', student: 'Ali', month: '2027-01', amount: 700 },
  ]);
  await gate.write(markLeft, [1], { waiveLastMonth: true });
  expect((await accountOf(gate)).lines).toEqual([
    '2027-01 0/700 overdue',
    '2027-03 500/2000 waived',
  ]);
});

test('a month’s figures follow their definitions', async () => {
  const gate = await databaseAfter([
    aClass(),
    ...['Ali', 'Sana', 'Omar', 'Hira'].map((name) => aStudent(name)),
    aPayment('Hira', 2600),
    aPayment('Ali', 5000, { on: '2027-04-03' }),
    { do: 'refund', student: 'Ali', amount: 400 },
    aPayment('Sana', 2500),
    { do: 'waive', student: 'Sana', month: '2027-04' },
    { do: 'leave', student: 'Omar' },
  ]);
  await gate.write(saveExpense, { category: 'rent', amount: 9000 });
  await gate.write(saveExpense, { category: 'bills', amount: 50, date: '2027-03-31' });
  expect(await gate.read(readMonthFigures, '2027-04')).toEqual({
    month: '2027-04',
    due: 650_000,
    paid: 310_000,
    outstanding: 340_000,
    arrears: 200_000,
    collected: 710_000,

    expenses: 900_000,
    net: -190_000,
  });
});

test('a refunded advance leaves the month’s figures as if it had never been paid', async () => {
  const gate = await databaseAfter([
    ...ALI,
    aPayment('Ali', 6000),
    { do: 'refund', student: 'Ali', amount: 4000 },
  ]);
  expect(await gate.read(readHome)).toMatchObject({
    collectedToday: 200_000,
    figures: { due: 200_000, paid: 200_000, outstanding: 0, collected: 200_000 },
  });
});

describe('restoring a student who stopped coming in March', () => {
  async function leaverInMay() {
    return databaseAfter([
      ...ALI,
      aPayment('Ali', 2500),
      { on: '2027-05-02', do: 'waive', student: 'Ali', month: '2027-05' },
      { do: 'leave', student: 'Ali', date: '2027-03-20' },
    ]);
  }

  test('can undo the waivers that leaving made, and no others', async () => {
    const gate = await leaverInMay();
    await gate.write(restoreStudent, 1, { undoWaivers: true });
    expect(await linesOf(gate)).toEqual([
      '2027-03 2000/2000 paid',
      '2027-04 500/2000 partial',
      '2027-05 0/2000 waived',
    ]);
  });

  test('offers those waivers only once', async () => {
    const gate = await leaverInMay();
    expect((await gate.write(restoreStudent, 1)).result).toMatchObject([{ month: '2027-04' }]);
    await gate.write(markLeft, [1]);
    expect((await gate.preview(restoreStudent, 1)).result).toEqual([]);
  });
});

test('the day last present is offered only if the student has been absent since', async () => {
  const gate = await databaseAfter([aClass(), aStudent('Ali', { joined: '2027-03-01' })]);
  const offered = [];
  for (const [day, mark] of ['absent', 'present', 'leave', 'absent'].entries()) {
    await gate.write(saveRegister, 1, `2027-03-0${day + 1}`, { 1: mark });
    offered.push(await gate.read(readLastPresentDay, 1));
  }
  expect(offered).toEqual([null, null, null, '2027-03-02']);
});

test('a fee of 0 cannot be waived', async () => {
  const gate = await databaseAfter([aClass(), aStudent('Ali', { discount: '100%' })]);
  await expect(gate.write(waiveDue, 1, { whole: true })).rejects.toMatchObject({
    code: 'nothingToWaive',
  });
});

test('leaving waives neither a later charge nor an imported balance', async () => {
  const gate = await databaseAfter([
    ...ALI,
    { do: 'pastDue', student: 'Ali', month: '2027-02', amount: 700 },
    { do: 'charge', student: 'Ali', name: 'Notes', amount: 300 },
  ]);
  await gate.connection.run(`UPDATE FeeMonth SET carried = 1 WHERE month = '2027-02'`);
  await gate.write(markLeft, [1], { date: '2027-01-20' });
  expect(await linesOf(gate)).toEqual([
    '2027-02 0/700 overdue',
    '2027-03 0/2000 waived',
    '2027-03 Notes 0/300 pending',
  ]);
});

// The fee rules that the worked examples do not reach.
import { describeLedgers } from '../../../dev/replay/history.js';
import { updateClassGroup } from '../../../src/data/classes/classes.js';
import { saveExpense } from '../../../src/data/expenses/expenses.js';
import { countFutureFees } from '../../../src/data/fees/billing.js';
import { catchUpBilling, confirmDate, deleteFutureFees } from '../../../src/data/fees/clock.js';
import { deleteDue } from '../../../src/data/fees/dues.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import { markLeft } from '../../../src/data/students/leaving.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const ALI = [aClass(), aStudent('Ali')];
const PHONE = { phone: '0300-0000001' };
const FAMILY = [aClass(), aStudent('Ali', PHONE), aStudent('Sana', PHONE)];

async function accountOf(gate, name = 'Ali') {
  return (await gate.read(describeLedgers)).students[name];
}

async function linesOn(gate, day, name) {
  gate.today = day;
  await gate.write(confirmDate);
  return (await accountOf(gate, name)).lines;
}

describe('the phone’s date', () => {
  test('more than two months on, nothing is billed or paid until it is confirmed', async () => {
    const gate = await databaseAfter(ALI);
    gate.today = '2027-05-11';
    await expect(gate.write(catchUpBilling)).rejects.toMatchObject({ code: 'dateUnconfirmed' });
    await expect(gate.write(createPayment, [1], { amount: 100 })).rejects.toMatchObject({
      code: 'dateUnconfirmed',
    });
    gate.today = '2027-05-10';
    await gate.write(catchUpBilling);
    expect((await accountOf(gate)).owes).toBe(6000);
  });

  test('set back, it deletes nothing until asked, and those months are billed again in their time', async () => {
    const gate = await databaseAfter([...ALI, aPayment('Ali', 3000, { on: '2027-05-02' })]);
    expect(await linesOn(gate, TODAY)).toHaveLength(3);
    expect(await gate.read(countFutureFees)).toBe(2);
    await gate.write(deleteFutureFees);
    expect(await accountOf(gate)).toMatchObject({
      lines: ['2027-03 2000/2000 paid'],
      credit: 1000,
    });
    expect(await linesOn(gate, '2027-04-01')).toEqual([
      '2027-03 2000/2000 paid',
      '2027-04 1000/2000 partial',
    ]);
  });
});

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
  expect(await gate.write(updateClassGroup, 1, { name: 'Renamed' })).toEqual([]);
  expect(await gate.write(updateClassGroup, 1, { monthlyFee: 2500 })).toMatchObject([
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

test('marking left can forgive the rest of this month, and older debts stay', async () => {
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
    outstanding: 340_000,
    arrears: 200_000,
    collected: 710_000,
    refunded: 40_000,
    forOtherMonths: 500_000,
    paidInOtherMonths: 60_000,
    expenses: 900_000,
    net: -190_000,
  });
});

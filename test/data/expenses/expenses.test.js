// Repeating last month's expenses, and the cash in hand.
import { readExpenses, saveExpense } from '../../../src/data/expenses/expenses.js';
import { readCollectionTotals } from '../../../src/data/payments/collection.js';
import { MINOR } from '../../../src/rules/money.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { aPayout, aTeacher } from '../../support/teachers.js';

async function offeredAfter(expenses, month = '2027-03') {
  const gate = await databaseAfter([
    aTeacher('Asif', { salary: 5000 }),
    aPayout('Asif', 5000, { date: '2027-02-28' }),
  ]);
  for (const [date, category, amount, note] of expenses)
    await gate.write(saveExpense, { date: `2027-${date}`, category, amount, note });
  const { toRepeat } = await gate.read(readExpenses, month);
  return toRepeat.map(({ category, note, amount }) => `${note ?? category} ${amount / MINOR}`);
}

test('rent, bills and what came two months running are offered, but no teacher’s pay or one-off', async () => {
  const offered = await offeredAfter([
    ['01-09', 'other', 300, 'tea'],
    ['02-01', 'rent', 9000],
    ['02-09', 'other', 350, 'Tea'],
    ['02-10', 'other', 4000, 'Whiteboard'],
    ['02-12', 'bills', 2000, 'Gas'],
    ['02-13', 'salary', 5000, 'asif'],
  ]);
  expect(offered).toEqual(['rent 9000', 'Tea 350', 'Gas 2000']);
});

test('what this month already has is not offered, whether its amount or its note differs', async () => {
  const offered = await offeredAfter([
    ['02-01', 'rent', 9000, 'February rent'],
    ['02-02', 'bills', 2000, 'Gas'],
    ['02-03', 'salary', 3000],
    ['02-04', 'salary', 4000],
    ['03-01', 'rent', 9000, 'March rent'],
    ['03-02', 'bills', 1700, 'Gas'],
    ['03-03', 'salary', 4000],
  ]);
  expect(offered).toEqual(['salary 3000']);
});

test('a past month is offered them only while it has none of its own', async () => {
  const rent = ['01-01', 'rent', 9000];
  expect(await offeredAfter([rent], '2027-02')).toEqual(['rent 9000']);
  expect(await offeredAfter([rent, ['02-05', 'bills', 10]], '2027-02')).toEqual([]);
});

test('cash in hand is cash received, less cash refunded and spent', async () => {
  const gate = await databaseAfter([
    aClass(),
    aStudent('Ali'),
    aPayment('Ali', 700, { date: '2027-03-09' }),
    aPayment('Ali', 3000),
    aPayment('Ali', 500, { method: 'bank' }),
    aPayment('Ali', 999),
    { do: 'deleteReceipt', receipt: 4 },
    { do: 'refund', student: 'Ali', amount: 200 },
    { do: 'refund', student: 'Ali', amount: 50, method: 'bank' },
    aTeacher('Asif', { salary: 1000 }),
    aPayout('Asif', 1000),
  ]);
  await gate.write(saveExpense, { category: 'other', amount: 150 });
  await gate.write(saveExpense, { category: 'rent', amount: 9000, method: 'bank' });
  const cashFrom = async (first) =>
    (await gate.read(readCollectionTotals, { first, last: TODAY })).cash;
  expect(await cashFrom(TODAY)).toEqual({
    received: 300_000,
    refunded: 20_000,
    spent: 115_000,
    inHand: 165_000,
  });
  expect((await cashFrom('2027-03-09')).inHand).toBe(235_000);
});

// Teachers' terms and payouts, on real SQLite.
import { deleteExpenses, readExpenses, saveExpense } from '../../../src/data/expenses/expenses.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readTeacherAccount } from '../../../src/data/teachers/accounts.js';
import {
  createTeacher,
  deleteTeacher,
  markTeacherLeft,
  readClassTeachers,
  updateTeacher,
} from '../../../src/data/teachers/teachers.js';
import { MINOR } from '../../../src/rules/money.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  databaseAfter,
  everyRow,
} from '../../support/academy.js';
import { ASIF_ON_A_SHARE, aPayout, aTeacher } from '../../support/teachers.js';

const refusal = (code, values = {}) => ({ code, values });
const onAShare = (name, percent, start) => ({ name, start, shares: [{ classId: 1, percent }] });

async function earnings(gate, teacherId) {
  const { months } = await gate.read(readTeacherAccount, teacherId);
  return months.map(({ month, earned }) => `${month} ${earned / MINOR}`).reverse();
}

test('a share is rounded half up for each class and month', async () => {
  const gate = await databaseAfter([
    { ...aClass('A', 1050), on: '2027-02-01' },
    aClass('B', 1050),
    aTeacher('Asif', { shares: { A: 45, B: 45 } }),
    aStudent('Ali', { classes: ['A', 'B'] }),
    aPayment('Ali', 4200, { on: TODAY }),
  ]);
  expect(await earnings(gate, 1)).toEqual(['2027-02 946', '2027-03 946']);
});

test('terms from next month leave this one alone, and later ones replace them', async () => {
  const gate = await databaseAfter([aTeacher('Asif', { salary: 5000 })]);
  await gate.write(updateTeacher, 1, { name: 'Asif', salary: '۶٬۰۰۰', start: 'nextMonth' });
  gate.today = '2027-04-01';
  expect(await earnings(gate, 1)).toEqual(['2027-03 5000', '2027-04 6000']);
  gate.today = TODAY;
  await gate.write(updateTeacher, 1, { name: 'Asif', salary: 5500 });
  gate.today = '2027-04-01';
  expect(await earnings(gate, 1)).toEqual(['2027-03 5500', '2027-04 5500']);
});

test('a share is refused if a later month would pass 100%, naming who has the rest', async () => {
  const gate = await databaseAfter(ASIF_ON_A_SHARE);
  await gate.write(createTeacher, onAShare('Nadia', 30, 'nextMonth'));
  const before = await gate.read(everyRow);
  await expect(gate.write(createTeacher, onAShare('Zahid', 11))).rejects.toMatchObject(
    refusal('shareTaken', { most: 10, month: '2027-04', names: ['Asif', 'Nadia'] }),
  );
  expect(await gate.read(everyRow)).toEqual(before);
});

test('a teacher who goes keeps this month and late fees, and frees the share from the next', async () => {
  const gate = await databaseAfter(ASIF_ON_A_SHARE);
  await gate.write(markTeacherLeft, 1);
  await expect(gate.write(createTeacher, onAShare('Nadia', 50))).rejects.toMatchObject(
    refusal('shareTaken'),
  );
  const nadia = await gate.write(createTeacher, onAShare('Nadia', 50, 'nextMonth'));
  expect(await gate.read(readClassTeachers, 1)).toEqual([{ id: 1, name: 'Asif' }]);

  gate.today = '2027-04-02';
  await gate.write(createPayment, [1], { amount: 3000 });
  expect(await earnings(gate, 1)).toEqual(['2027-02 1200', '2027-03 1200']);
  expect(await earnings(gate, nadia)).toEqual(['2027-04 1000']);
  expect(await gate.read(readClassTeachers, 1)).toEqual([{ id: nadia, name: 'Nadia' }]);
});

test('a payout is a salary expense, and keeps its teacher from being deleted', async () => {
  const gate = await databaseAfter([...ASIF_ON_A_SHARE, aPayout('Asif', 1000)]);
  await gate.write(saveExpense, { category: 'rent', amount: 2000 }, 1);
  expect(await gate.read(readExpenses, '2027-03')).toMatchObject({
    expenses: [{ category: 'salary', teacherName: 'Asif', method: 'cash' }],
    figures: { net: 1000 * MINOR },
  });
  expect((await gate.read(readTeacherAccount, 1)).remaining).toBe(-200 * MINOR);
  await expect(gate.write(deleteTeacher, 1)).rejects.toMatchObject(refusal('teacherHasPayouts'));
  await gate.write(deleteExpenses, [1]);
  await gate.write(deleteTeacher, 1);
  expect(await gate.read(everyRow)).toMatchObject({
    Teacher: [],
    TeacherTerms: [],
    TeacherShare: [],
  });
});

test.each([
  ['nameMissing', { name: ' ' }],
  ['teacherNameTaken', { name: 'ASIF' }],
  ['negative', { name: 'Nadia', salary: '-5' }],
  ['amountTooLarge', { name: 'Nadia', salary: '10000001' }],
  ['notWhole', onAShare('Nadia', '12.5')],
  ['outOfRange', onAShare('Nadia', '101')],
  ['gone', { name: 'Nadia', shares: [{ classId: 9, percent: 10 }] }],
])('a bad teacher is refused as %s', async (code, typed) => {
  const gate = await databaseAfter(ASIF_ON_A_SHARE);
  await expect(gate.write(createTeacher, typed)).rejects.toMatchObject(refusal(code));
});

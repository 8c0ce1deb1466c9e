// A fee knows which classes it was billed for, and a class's figures and waivers follow that.
import { STEPS } from '../../../dev/replay/steps.js';
import { readClassPage } from '../../../src/data/classes/classActions.js';
import { updateDueAmount } from '../../../src/data/fees/dues.js';
import { undoWaiver } from '../../../src/data/fees/waivers.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { accountOf, classPartsOf, linesOf } from '../../support/ledgers.js';

const BOTH = { classes: ['A', 'B'] };
const ALI_IN_BOTH = [aClass(), aClass('B', 1000), aStudent('Ali', BOTH)];
const waiveClass = (name, month, more) => ({ do: 'waiveClass', class: name, month, ...more });

test('waiving March for one class and then the other leaves nothing owed', async () => {
  const gate = await databaseAfter([
    ...ALI_IN_BOTH,
    waiveClass('A', '2027-03'),
    waiveClass('B', '2027-03'),
  ]);
  expect(await accountOf(gate)).toMatchObject({ lines: ['2027-03 0/1000 waived'], owes: 0 });
});

test('a class that has closed since keeps its part of a month waived for another', async () => {
  const gate = await databaseAfter([
    { ...aClass('A', 1500), on: '2027-02-01' },
    aClass('B', 1000),
    aStudent('Ali', BOTH),
    aPayment('Ali', 2500),
    { on: TODAY, do: 'editClass', class: 'A', active: false },
    waiveClass('B', '2027-02', { whole: true }),
  ]);
  expect(await linesOf(gate)).toEqual(['2027-02 1500/1500 paid', '2027-03 1000/2500 partial']);
});

test('waiving February for a class joined in March changes nothing', async () => {
  const gate = await databaseAfter([
    { ...aClass(), on: '2027-02-01' },
    aClass('B', 1000),
    aStudent('Ali'),
    { on: TODAY, do: 'editStudent', student: 'Ali', ...BOTH, thisMonth: true },
    waiveClass('B', '2027-02', { whole: true }),
  ]);
  expect(await linesOf(gate)).toEqual(['2027-02 0/2000 overdue', '2027-03 0/3000 pending']);
});

test('a payment by a student in two classes is shared between their pages', async () => {
  const gate = await databaseAfter([...ALI_IN_BOTH, aPayment('Ali', 2000)]);
  expect((await gate.read(readClassPage, 1)).totals).toEqual({
    due: 200_000,
    paid: 133_300,
    outstanding: 66_700,
  });
  expect((await gate.read(readClassPage, 2)).totals).toEqual({
    due: 100_000,
    paid: 66_700,
    outstanding: 33_300,
  });
});

test('an agreed fee is split equally if a class’s fee is blank, and an edit keeps the proportions', async () => {
  const gate = await databaseAfter([
    aClass(),
    aClass('B', null),
    aClass('C', 500),
    aStudent('Ali', { classes: ['C', 'B', 'A'], fee: 1000 }),
  ]);
  expect(await classPartsOf(gate)).toEqual([
    'Ali 2027-03 A 0/333',
    'Ali 2027-03 B 0/334',
    'Ali 2027-03 C 0/333',
  ]);
  await gate.write(updateDueAmount, 1, { amount: 3000 });
  expect(await classPartsOf(gate)).toEqual([
    'Ali 2027-03 A 0/999',
    'Ali 2027-03 B 0/1002',
    'Ali 2027-03 C 0/999',
  ]);
});

test('waiving what is unpaid lets the money cover the other class first, and skips a paid fee', async () => {
  const gate = await databaseAfter([
    ...ALI_IN_BOTH,
    aStudent('Sana'),
    aPayment('Ali', 2500),
    aPayment('Sana', 2000),
    waiveClass('A', '2027-03'),
  ]);
  expect(await classPartsOf(gate)).toEqual([
    'Ali 2027-03 A 1500/1500',
    'Ali 2027-03 B 1000/1000',
    'Sana 2027-03 A 2000/2000',
  ]);
  expect(await linesOf(gate, 'Sana')).toEqual(['2027-03 2000/2000 paid']);
});

test('waivers are undone latest first, and a fee once lowered is never repriced', async () => {
  const gate = await databaseAfter([
    aClass(),
    aClass('B', 1000),
    aClass('C', 500),
    aStudent('Ali', { classes: ['A', 'B', 'C'] }),
    ...['B', 'A', 'C'].map((name) => waiveClass(name, '2027-03')),
  ]);
  for (const owes of [500, 2500, 3500]) {
    await gate.write(undoWaiver, 1);
    expect(await accountOf(gate)).toMatchObject({ owes });
  }
  await expect(gate.write(undoWaiver, 1)).rejects.toMatchObject({ code: 'notWaived' });
  await STEPS.editClass(gate, { class: 'A', fee: 9000, thisMonth: true });
  expect(await linesOf(gate)).toEqual(['2027-03 0/3500 pending']);
});

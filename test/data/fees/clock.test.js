// A wrong date on the phone does no harm.
import { describeLedgers } from '../../../dev/replay/history.js';
import { STEPS } from '../../../dev/replay/steps.js';
import {
  catchUpBilling,
  confirmDate,
  deleteFutureFees,
  readFutureRecords,
} from '../../../src/data/fees/clock.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  databaseAfter,
  everyRow,
} from '../../support/academy.js';
import { accountOf, linesOf, openOn } from '../../support/ledgers.js';

const ALI = [aClass(), aStudent('Ali')];
const UNCONFIRMED = { code: 'dateUnconfirmed' };

test('more than two months on, nothing is billed or paid until the date is confirmed', async () => {
  const gate = await databaseAfter(ALI);
  gate.today = '2027-05-11';
  await expect(gate.write(catchUpBilling)).rejects.toMatchObject(UNCONFIRMED);
  await expect(gate.write(createPayment, [1], { amount: 100 })).rejects.toMatchObject(UNCONFIRMED);
  gate.today = '2027-05-10';
  await gate.write(catchUpBilling);
  expect((await accountOf(gate)).owes).toBe(6000);
});

test('with the clock at 2010 no student is added, and the true date does not confirm it', async () => {
  const gate = await databaseAfter(ALI);
  const before = await gate.read(everyRow);
  gate.today = '2010-01-01';
  await expect(STEPS.addStudent(gate, aStudent('Sana'))).rejects.toMatchObject(UNCONFIRMED);
  await expect(gate.write(confirmDate, { date: TODAY })).rejects.toMatchObject({
    code: 'dateDiffers',
  });
  gate.today = TODAY;
  await gate.write(catchUpBilling);
  expect(await gate.read(everyRow)).toEqual(before);
});

test('one day back is allowed, but the date cannot creep back a day at a time', async () => {
  const gate = await databaseAfter(ALI);
  gate.today = '2027-03-09';
  expect(await gate.write(createPayment, [1], { amount: 100 })).toBe(1);
  gate.today = '2027-03-08';
  await expect(gate.write(catchUpBilling)).rejects.toMatchObject(UNCONFIRMED);
});

test('after a jump forward the owner can start from this month, and the months between stay unbilled', async () => {
  const gate = await databaseAfter(ALI);
  gate.today = '2027-07-02';
  expect(await gate.preview(confirmDate)).toEqual({ count: 4, amount: 800_000 });
  expect(await gate.write(confirmDate, { fromThisMonth: true })).toEqual({
    count: 1,
    amount: 200_000,
  });
  await openOn(gate, '2027-08-01');
  expect(await linesOf(gate)).toEqual([
    '2027-03 0/2000 overdue',
    '2027-07 0/2000 overdue',
    '2027-08 0/2000 pending',
  ]);
});

test('set back, it deletes nothing until asked, and those months are billed again in their time', async () => {
  const gate = await databaseAfter([...ALI, aPayment('Ali', 3000, { on: '2027-05-02' })]);
  await openOn(gate, TODAY);
  expect(await linesOf(gate)).toHaveLength(3);
  expect((await gate.read(readFutureRecords)).fees).toEqual({ count: 2, amount: 400_000 });
  await gate.write(deleteFutureFees);
  expect(await accountOf(gate)).toMatchObject({ lines: ['2027-03 2000/2000 paid'], credit: 1000 });
  await openOn(gate, '2027-04-01');
  expect(await linesOf(gate)).toEqual(['2027-03 2000/2000 paid', '2027-04 1000/2000 partial']);
});

test('six weeks back and forward again keeps leavers’ debts, waivers, months away and old prices', async () => {
  const gate = await databaseAfter([
    aClass(),
    aClass('B', 1000),
    ...['Ali', 'Leaver', 'Waived', 'Away'].map((name) => aStudent(name)),
    aStudent('Repriced', { classes: ['B'] }),
    { do: 'leave', student: 'Away' },
    { on: '2027-04-20', do: 'editClass', class: 'B', fee: 1500 },
    { on: '2027-05-01', do: 'leave', student: 'Leaver' },
    { do: 'waive', student: 'Waived', month: '2027-05' },
    { do: 'restore', student: 'Away' },
  ]);
  const before = await gate.read(describeLedgers);
  await openOn(gate, '2027-03-20');
  // Ali's April and May, and the May of the one who was away and of the one repriced.
  expect((await gate.read(readFutureRecords)).fees).toEqual({ count: 4, amount: 750_000 });
  await gate.write(deleteFutureFees);
  await openOn(gate, '2027-05-01');
  expect(await gate.read(describeLedgers)).toEqual(before);
});

test('removing future fees stops at a month away, however often it is asked for', async () => {
  const gate = await databaseAfter([
    ...ALI,
    { on: '2027-04-20', do: 'leave', student: 'Ali' },
    { on: '2027-06-01', do: 'restore', student: 'Ali' },
    { on: TODAY, do: 'removeFuture' },
    { do: 'removeFuture' },
  ]);
  expect(await linesOf(gate)).toEqual(['2027-03 0/2000 pending', '2027-04 0/2000 pending']);
  await openOn(gate, '2027-06-01');
  expect((await accountOf(gate)).owes).toBe(6000);
});

test('a student restored under an earlier date is billed for every month from then on', async () => {
  const gate = await databaseAfter([
    ...ALI,
    { do: 'leave', student: 'Ali' },
    { on: '2027-09-01', do: 'open' },
    { on: '2027-04-02', do: 'restore', student: 'Ali' },
    { on: '2027-05-02', do: 'open' },
  ]);
  expect((await accountOf(gate)).owes).toBe(6000);
});

test('a payment and a join date left in the future are pointed out, but not a join date chosen ahead', async () => {
  const gate = await databaseAfter([
    ...ALI,
    aPayment('Ali', 100),
    aStudent('Omar', { joined: '2027-09-01' }),
    aPayment('Ali', 700, { on: '2027-05-02' }),
    aStudent('Sana'),
  ]);
  await openOn(gate, TODAY);
  expect(await gate.read(readFutureRecords)).toMatchObject({
    payments: [{ receiptNo: 2, date: '2027-05-02' }],
    students: [{ name: 'Sana', joinDate: '2027-05-02' }],
  });
});

// The fee rules that the worked examples do not reach.
import { describeBooks } from '../../dev/replay/history.js';
import { amendAcademy } from '../../src/data/academy.js';
import { catchUp, confirmDate, countFutureFees, removeFutureFees } from '../../src/data/billing.js';
import { amendClass, readClasses, removeClass } from '../../src/data/classes.js';
import { readCollection } from '../../src/data/collection.js';
import { readCorrections } from '../../src/data/corrections.js';
import { editDue, removeDue, waiveDue } from '../../src/data/dues.js';
import { keepExpense } from '../../src/data/expenses.js';
import { readFamily, setNotSibling } from '../../src/data/families.js';
import { readMonthFigures } from '../../src/data/figures.js';
import { markLeft } from '../../src/data/leaving.js';
import { correctPayment, removePayment, takePayment } from '../../src/data/payments.js';
import { readReceipt } from '../../src/data/receipts.js';
import { removeRefund } from '../../src/data/refunds.js';
import { amendStudent, eraseStudent } from '../../src/data/students.js';
import {
  foreseeClassWaiver,
  foreseeMove,
  moveToClass,
  waiveClassMonth,
} from '../../src/data/wholeClass.js';
import { TODAY, aClass, aPayment, aStudent, booksAfter } from '../support/books.js';

const ALI = [aClass(), aStudent('Ali')];
const PHONE = { phone: '0300-0000001' };
const FAMILY = [aClass(), aStudent('Ali', PHONE), aStudent('Sana', PHONE)];

async function accountOf(desk, name = 'Ali') {
  return (await desk.read(describeBooks)).students[name];
}

async function linesOn(desk, day, name) {
  desk.today = day;
  await desk.write(confirmDate);
  return (await accountOf(desk, name)).lines;
}

describe('the phone’s date', () => {
  test('more than two months on, nothing is billed or paid until it is confirmed', async () => {
    const desk = await booksAfter(ALI);
    desk.today = '2027-05-11';
    await expect(desk.write(catchUp)).rejects.toMatchObject({ code: 'dateUnconfirmed' });
    await expect(desk.write(takePayment, [1], { amount: 100 })).rejects.toMatchObject({
      code: 'dateUnconfirmed',
    });
    desk.today = '2027-05-10';
    await desk.write(catchUp);
    expect((await accountOf(desk)).owes).toBe(6000);
  });

  test('set back, it deletes nothing until asked, and those months are billed again in their time', async () => {
    const desk = await booksAfter([...ALI, aPayment('Ali', 3000, { on: '2027-05-02' })]);
    expect(await linesOn(desk, TODAY)).toHaveLength(3);
    expect(await desk.read(countFutureFees)).toBe(2);
    await desk.write(removeFutureFees);
    expect(await accountOf(desk)).toMatchObject({
      lines: ['2027-03 2000/2000 paid'],
      credit: 1000,
    });
    expect(await linesOn(desk, '2027-04-01')).toEqual([
      '2027-03 2000/2000 paid',
      '2027-04 1000/2000 partial',
    ]);
  });
});

describe('editing the join date', () => {
  test('to an earlier month bills nothing backwards', async () => {
    const desk = await booksAfter(ALI);
    await desk.write(amendStudent, 1, { joinDate: '2026-11-01' });
    expect(await linesOn(desk, TODAY)).toEqual(['2027-03 0/2000 pending']);
  });

  test('from next month to last month bills only this one', async () => {
    const desk = await booksAfter([aClass(), aStudent('Ali', { joined: '2027-04-03' })]);
    await desk.write(amendStudent, 1, { joinDate: '2027-02-03' });
    expect(await linesOn(desk, TODAY)).toEqual(['2027-03 0/2000 pending']);
  });

  test('further ahead puts off the first bill', async () => {
    const desk = await booksAfter([aClass(), aStudent('Ali', { joined: '2027-04-03' })]);
    await desk.write(amendStudent, 1, { joinDate: '2027-06-20' });
    expect(await linesOn(desk, '2027-06-30')).toEqual(['2027-06 0/2000 pending']);
  });
});

test('a new fee offers to reprice only this month’s untouched rows, with old and new', async () => {
  const edited = { do: 'editMonth', student: 'Sana', month: '2027-03', amount: 2000 };
  const desk = await booksAfter([...FAMILY, edited]);
  expect(await desk.write(amendClass, 1, { name: 'Renamed' })).toEqual([]);
  expect(await desk.write(amendClass, 1, { monthlyFee: 2500 })).toMatchObject([
    { studentName: 'Ali', amount: 200_000, newAmount: 250_000 },
  ]);
  expect((await accountOf(desk)).owes).toBe(2000);
});

test('closing and reopening a class keeps its fee', async () => {
  const desk = await booksAfter([
    ...ALI,
    { do: 'editClass', class: 'A', active: false },
    { do: 'editClass', class: 'A', active: true },
  ]);
  expect(await linesOn(desk, '2027-04-01')).toContain('2027-04 0/2000 pending');
});

test('a class with students cannot be deleted, and says how many; an empty one can', async () => {
  const desk = await booksAfter([...FAMILY, aClass('B')]);
  await expect(desk.write(removeClass, 1)).rejects.toMatchObject({
    code: 'classHasStudents',
    values: { count: 2 },
  });
  await desk.write(removeClass, 2);
  expect(await desk.read(readClasses)).toMatchObject([{ name: 'A' }]);
});

test('a deleted past due turns what it held into credit, and a monthly fee cannot be deleted', async () => {
  const desk = await booksAfter([
    ...ALI,
    { do: 'pastDue', student: 'Ali', month: '2027-01', amount: 700 },
    aPayment('Ali', 2700),
  ]);
  await expect(desk.write(removeDue, 1)).rejects.toMatchObject({ code: 'automaticFee' });
  await desk.write(removeDue, 2);
  expect(await accountOf(desk)).toMatchObject({ lines: ['2027-03 2000/2000 paid'], credit: 700 });
});

test('marking left can forgive the rest of this month, and older debts stay', async () => {
  const desk = await booksAfter([
    ...ALI,
    aPayment('Ali', 500),
    { do: 'pastDue', student: 'Ali', month: '2027-01', amount: 700 },
  ]);
  await desk.write(markLeft, [1], { forgiveThisMonth: true });
  expect((await accountOf(desk)).lines).toEqual([
    '2027-01 0/700 overdue',
    '2027-03 500/2000 waived',
  ]);
});

test('a month’s figures follow their definitions', async () => {
  const desk = await booksAfter([
    aClass(),
    ...['Ali', 'Sana', 'Omar', 'Hira'].map((name) => aStudent(name)),
    aPayment('Hira', 2600),
    aPayment('Ali', 5000, { on: '2027-04-03' }),
    { do: 'refund', student: 'Ali', amount: 400 },
    aPayment('Sana', 2500),
    { do: 'waive', student: 'Sana', month: '2027-04' },
    { do: 'leave', student: 'Omar' },
  ]);
  await desk.write(keepExpense, { category: 'rent', amount: 9000 });
  await desk.write(keepExpense, { category: 'bills', amount: 50, date: '2027-03-31' });
  expect(await desk.read(readMonthFigures, '2027-04')).toEqual({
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

describe('receipts', () => {
  test('one read again has the lines and balance it was issued with, and its corrected method', async () => {
    const desk = await booksAfter([...ALI, aPayment('Ali', 500), aPayment('Ali', 1500)]);
    await desk.write(editDue, 1, { amount: 100 });
    await desk.write(correctPayment, 1, { method: 'bank', date: '2027-02-28' });
    expect(await desk.read(readReceipt, 1)).toMatchObject({
      method: 'bank',
      date: '2027-02-28',
      balance: 150_000,
      parts: [{ lines: [{ month: '2027-03', amount: 50_000, left: 150_000 }] }],
    });
  });

  test('the next number can be raised to follow a paper book, and never lowered', async () => {
    const desk = await booksAfter(ALI);
    await desk.write(amendAcademy, { nextReceiptNo: '۵۰۱' });
    await expect(desk.write(amendAcademy, { nextReceiptNo: 500 })).rejects.toMatchObject({
      code: 'receiptLowered',
    });
    expect(await desk.write(takePayment, [1], { amount: 100 })).toBe(501);
  });
});

describe('families', () => {
  test('deleting a child removes only their share of a family receipt', async () => {
    const desk = await booksAfter([...FAMILY, aPayment('Sana', 4500, { family: true })]);
    await desk.write(eraseStudent, 1);
    expect(await desk.read(readReceipt, 1)).toMatchObject({
      amount: 250_000,
      parts: [{ student: { name: 'Sana' } }],
    });
    expect(await desk.read(readCollection, { first: TODAY, last: TODAY })).toMatchObject({
      total: 250_000,
      payments: 1,
    });
  });

  test('"Not a sibling" takes one out, both ways round, and students with no phone are no family', async () => {
    const desk = await booksAfter([
      ...FAMILY,
      aStudent('Omar', { phone: '۰۳۰۰۰۰۰۰۰۰۱' }),
      aStudent('Hira'),
      aStudent('Zain'),
    ]);
    await desk.write(setNotSibling, 2, true);
    const familyOf = async (id) => (await desk.read(readFamily, id)).map(({ name }) => name);
    expect(await Promise.all([3, 2, 4].map(familyOf))).toEqual([
      ['Omar', 'Ali'],
      ['Sana'],
      ['Hira'],
    ]);
  });
});

test('deleting a refund frees its payment, and the history explains the missing receipt', async () => {
  const desk = await booksAfter([
    ...ALI,
    aPayment('Ali', 3000),
    { do: 'refund', student: 'Ali', amount: 600 },
  ]);
  await expect(desk.write(removePayment, 1)).rejects.toMatchObject({ code: 'fundedRefund' });
  await desk.write(removeRefund, 1);
  await desk.write(removePayment, 1, { reason: 'Wrong child' });
  await desk.write(waiveDue, 1, { reason: 'Illness' });
  expect(await desk.read(readCorrections, 1)).toMatchObject([
    {
      kind: 'waived',
      date: TODAY,
      due: { month: '2027-03' },
      before: 200_000,
      after: 0,
      reason: 'Illness',
    },
    { kind: 'paymentDeleted', receiptNo: 1, before: 300_000, after: 0, reason: 'Wrong child' },
    { kind: 'refundDeleted', before: 60_000 },
    { kind: 'refunded', after: 60_000 },
  ]);
});

describe('a whole class', () => {
  const CLASS = [
    aClass(),
    aClass('B', 1000),
    aStudent('Ali'),
    aStudent('Hira'),
    aStudent('Omar'),
    aStudent('Sana', { classes: ['A', 'B'], discount: '10%' }),
    aPayment('Ali', 500),
    { do: 'editMonth', student: 'Hira', month: '2027-03', amount: 1500 },
    { do: 'waive', student: 'Omar', month: '2027-03' },
  ];
  const TICKED = { classId: 1, studentIds: [1, 2, 3, 4] };

  test.each([
    [true, { lines: ['2027-03 0/2000 waived'], credit: 500 }],
    [false, { lines: ['2027-03 500/2000 waived'], credit: 0 }],
  ])(
    'waiving its month (whole: %s) lowers a second class’s student by its share and skips touched rows',
    async (whole, ali) => {
      const desk = await booksAfter(CLASS);
      const wanted = { ...TICKED, month: '2027-03', whole };
      expect((await desk.read(foreseeClassWaiver, wanted)).map(({ skipped }) => skipped)).toEqual([
        undefined,
        'edited',
        'waived',
        undefined,
      ]);
      expect(await desk.write(waiveClassMonth, wanted)).toBe(2);
      expect(await accountOf(desk)).toMatchObject(ali);
      expect((await accountOf(desk, 'Sana')).lines).toEqual(['2027-03 0/900 pending']);
      expect(await desk.write(waiveClassMonth, wanted)).toBe(0);
    },
  );

  test('moving it bills next month what the preview showed', async () => {
    const desk = await booksAfter(CLASS);
    const wanted = { ...TICKED, toClassId: 2 };
    expect((await desk.read(foreseeMove, wanted)).map(({ newFee }) => newFee)).toEqual([
      100_000, 100_000, 100_000, 90_000,
    ]);
    await desk.write(moveToClass, wanted);
    expect(await linesOn(desk, '2027-04-01', 'Sana')).toEqual([
      '2027-03 0/2700 overdue',
      '2027-04 0/900 pending',
    ]);
  });
});

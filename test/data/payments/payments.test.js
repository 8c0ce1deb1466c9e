// Receipts, family payments and refunds.
import { updateDueAmount } from '../../../src/data/fees/dues.js';
import { undoWaiver, waiveDue } from '../../../src/data/fees/waivers.js';
import { readStudentHistory } from '../../../src/data/history/history.js';
import { readCollection } from '../../../src/data/payments/collection.js';
import {
  correctPayment,
  deletePayment,
  readCancelledReceipt,
} from '../../../src/data/payments/corrections.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readReceipt } from '../../../src/data/payments/receipts.js';
import { correctRefund, createRefund, deleteRefund } from '../../../src/data/payments/refunds.js';
import { updateAcademy } from '../../../src/data/settings/academy.js';
import { deleteStudent } from '../../../src/data/students/deleteStudent.js';
import { readFamily, updateNotSibling } from '../../../src/data/students/families.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { accountOf, linesOf } from '../../support/ledgers.js';

const ALI = [aClass(), aStudent('Ali')];
const PHONE = { phone: '0300-0000001' };
const FAMILY = [aClass(), aStudent('Ali', PHONE), aStudent('Sana', PHONE)];

describe('receipts', () => {
  test('one read again has the lines and balance it was issued with, and its corrected method', async () => {
    const gate = await databaseAfter([...ALI, aPayment('Ali', 500), aPayment('Ali', 1500)]);
    await gate.write(updateDueAmount, 1, { amount: 100 });
    await gate.write(correctPayment, 1, { method: 'bank', date: '2027-02-28' });
    expect(await gate.read(readReceipt, 1)).toMatchObject({
      method: 'bank',
      date: '2027-02-28',
      balance: 150_000,
      parts: [{ lines: [{ month: '2027-03', amount: 50_000, left: 150_000 }] }],
    });
  });

  test('the next number can follow a paper book, and be lowered as far as one past the last issued', async () => {
    const gate = await databaseAfter(ALI);
    await gate.write(updateAcademy, { nextReceiptNo: '۵۰۱' });
    expect(await gate.write(createPayment, [1], { amount: 100 })).toBe(501);
    await gate.write(deletePayment, 501);
    await gate.write(updateAcademy, { nextReceiptNo: 50_002 });
    await expect(gate.write(updateAcademy, { nextReceiptNo: 501 })).rejects.toMatchObject({
      code: 'receiptLowered',
    });
    await gate.write(updateAcademy, { nextReceiptNo: 502 });
    expect(await gate.write(createPayment, [1], { amount: 100 })).toBe(502);
  });
});

describe('families', () => {
  test('deleting a child removes only their share of a family receipt', async () => {
    const gate = await databaseAfter([...FAMILY, aPayment('Sana', 4500, { family: true })]);
    await gate.write(deleteStudent, 1);
    expect(await gate.read(readReceipt, 1)).toMatchObject({
      amount: 250_000,
      parts: [{ student: { name: 'Sana' } }],
    });
    expect(await gate.read(readCollection, { first: TODAY, last: TODAY })).toMatchObject({
      total: 250_000,
      payments: 1,
    });
  });

  test('"Not a sibling" takes one out, both ways round, and students with no phone are no family', async () => {
    const gate = await databaseAfter([
      ...FAMILY,
      aStudent('Omar', { phone: '۰۳۰۰۰۰۰۰۰۰۱' }),
      aStudent('Hira'),
      aStudent('Zain'),
    ]);
    await gate.write(updateNotSibling, 2, true);
    const familyOf = async (id) => (await gate.read(readFamily, id)).map(({ name }) => name);
    expect(await Promise.all([3, 2, 4].map(familyOf))).toEqual([
      ['Omar', 'Ali'],
      ['Sana'],
      ['Hira'],
    ]);
  });
});

test('deleting a refund frees its payment, and the history explains the missing receipt', async () => {
  const gate = await databaseAfter([
    ...ALI,
    aPayment('Ali', 3000),
    { do: 'refund', student: 'Ali', amount: 600 },
  ]);
  await expect(gate.write(deletePayment, 1)).rejects.toMatchObject({ code: 'fundedRefund' });
  await gate.write(deleteRefund, 1);
  await gate.write(deletePayment, 1, { reason: 'Wrong child' });
  await gate.write(waiveDue, 1, { reason: 'Illness' });
  expect(await gate.read(readStudentHistory, 1)).toMatchObject([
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

describe('1,500 paid of 2,000, with the rest waived', () => {
  const SETTLED = [
    ...FAMILY,
    aPayment('Ali', 1500),
    { do: 'waive', student: 'Ali', month: '2027-03' },
  ];

  test('deleted and taken again, is held by the month', async () => {
    const gate = await databaseAfter([
      ...SETTLED,
      { do: 'deleteReceipt', receipt: 1 },
      aPayment('Ali', 1500),
    ]);
    expect(await accountOf(gate)).toMatchObject({
      lines: ['2027-03 1500/2000 partial'],
      credit: 0,
    });
  });

  test.each([
    [{ amount: 1200 }, { lines: ['2027-03 1200/1500 partial'], credit: 0 }],
    [{ amount: 1800 }, { lines: ['2027-03 1500/2000 waived'], credit: 300 }],
    [{ studentIds: [2] }, { lines: ['2027-03 0/1500 pending'], credit: 0 }],
  ])(
    'corrected to %j, gets a new receipt and keeps the 500 waived',
    async (correction, account) => {
      const gate = await databaseAfter(SETTLED);
      expect(await gate.write(correctPayment, 1, correction)).toMatchObject({ receiptNo: 2 });
      expect(await accountOf(gate)).toMatchObject(account);
      expect(await gate.read(readCancelledReceipt, 1)).toMatchObject({
        amount: 150_000,
        replacedBy: 2,
      });
      await gate.write(undoWaiver, 1);
      expect(await linesOf(gate)).toEqual([expect.stringMatching(/\/2000 (partial|pending)/)]);
    },
  );
});

describe('refunds', () => {
  const ADVANCES = [
    ...ALI,
    aPayment('Ali', 2500, { date: '2027-03-02' }),
    aPayment('Ali', 700, { date: '2027-03-08' }),
  ];

  test.each([
    ['the highest receipt', TODAY, 2, 1],
    ['a payment dated no later', '2027-03-07', 1, 2],
  ])('one comes out of %s', async (title, date, pinned, free) => {
    const gate = await databaseAfter([
      ...ADVANCES,
      { do: 'refund', student: 'Ali', amount: 400, date },
    ]);
    await expect(gate.write(deletePayment, pinned)).rejects.toMatchObject({ code: 'fundedRefund' });
    await gate.write(deletePayment, free);
  });

  test('one cannot be dated before its advance, nor the advance after it', async () => {
    const gate = await databaseAfter(ADVANCES);
    const early = { amount: 400, date: '2027-02-20' };
    await expect(gate.write(createRefund, 1, early)).rejects.toMatchObject({
      code: 'refundBeforePayment',
    });
    const id = await gate.write(createRefund, 1, { amount: 400, date: '2027-03-04' });
    await expect(gate.write(correctRefund, id, early)).rejects.toMatchObject({
      code: 'refundBeforePayment',
    });
    await expect(gate.write(correctPayment, 1, { date: '2027-03-05' })).rejects.toMatchObject({
      code: 'datedAfterRefund',
    });
    await gate.write(correctPayment, 1, { date: '2027-03-04' });
  });

  test('lowering or deleting one pays what has been billed since', async () => {
    const gate = await databaseAfter([...ADVANCES, { do: 'refund', student: 'Ali', amount: 1200 }]);
    gate.today = '2027-04-02';
    await gate.write(correctRefund, 1, { amount: 200, date: TODAY });
    expect(await linesOf(gate)).toEqual(['2027-03 2000/2000 paid', '2027-04 1000/2000 partial']);
    await gate.write(deleteRefund, 1);
    expect(await linesOf(gate)).toContain('2027-04 1200/2000 partial');
  });
});

test.each([{ walletA: 'cash' }, { walletB: 'نقد' }, { walletB: 'jazzcash' }])(
  'no two methods can have one name: %j',
  async (names) => {
    const gate = await databaseAfter(ALI);
    await expect(gate.write(updateAcademy, names)).rejects.toMatchObject({
      code: 'methodNameTaken',
    });
  },
);

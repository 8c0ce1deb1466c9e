// Receipts, family payments and refunds.
import { updateDueAmount } from '../../../src/data/fees/dues.js';
import { waiveDue } from '../../../src/data/fees/waivers.js';
import { readStudentHistory } from '../../../src/data/history/history.js';
import { readCollection } from '../../../src/data/payments/collection.js';
import { correctPayment, deletePayment } from '../../../src/data/payments/corrections.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readReceipt } from '../../../src/data/payments/receipts.js';
import { deleteRefund } from '../../../src/data/payments/refunds.js';
import { updateAcademy } from '../../../src/data/settings/academy.js';
import { deleteStudent } from '../../../src/data/students/deleteStudent.js';
import { readFamily, updateNotSibling } from '../../../src/data/students/families.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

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

  test('the next number can be raised to follow a paper book, and never lowered', async () => {
    const gate = await databaseAfter(ALI);
    await gate.write(updateAcademy, { nextReceiptNo: '۵۰۱' });
    await expect(gate.write(updateAcademy, { nextReceiptNo: 500 })).rejects.toMatchObject({
      code: 'receiptLowered',
    });
    expect(await gate.write(createPayment, [1], { amount: 100 })).toBe(501);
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

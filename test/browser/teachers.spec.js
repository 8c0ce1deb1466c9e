// Teachers and the month's end in Chromium.
import { saveExpense } from '../../src/data/expenses/expenses.js';
import { aPayment, databaseAfter } from '../support/academy.js';
import { ASIF_ON_A_SHARE, aPayout } from '../support/teachers.js';
import { control, countTaps, expect, expectFigure, fill, openApp, tap } from './support/app.js';
import { test } from './support/outbox.js';

test('a teacher is paid what remains in 5 taps, and the statement shows the working', async ({
  page,
  outbox,
}) => {
  await openApp(page, { database: await databaseAfter(ASIF_ON_A_SHARE) });
  const taps = await countTaps(page);
  await tap(page, 'More', 'tab');
  await tap(page, 'Teachers');
  await tap(page, /^Asif/);
  await tap(page, 'Pay');
  await tap(page, 'Save');
  await expectFigure(page, 'Remaining Rs 0');
  expect(await taps()).toBe(5);

  await tap(page, 'Share statement');
  const { text } = await outbox.nextPdf();
  expect(text).toContain('March 2027 Rs 600 A 1 Rs 2,000 Rs 1,000 60% Rs 600');
  expect(text).toContain('February 2027 Rs 1,200 A 1 Rs 2,000 Rs 2,000 60% Rs 1,200');
  expect(text).toContain('10 March 2027 Cash Rs 1,800');
});

test('last month’s expenses are repeated in 4 taps', async ({ page }) => {
  const database = await databaseAfter([]);
  for (const [category, amount] of Object.entries({ rent: 9000, salary: 3000, bills: 2000 }))
    await database.write(saveExpense, { category, amount, date: '2027-02-03' });
  await openApp(page, { database });
  const taps = await countTaps(page);
  await tap(page, 'More', 'tab');
  await tap(page, 'Expenses');
  await tap(page, /^Repeat last month’s expenses/);
  await tap(page, 'Add Rs 14,000');
  await expectFigure(page, 'Net −Rs 14,000');
  expect(await taps()).toBe(4);
  await expect(control(page, /^Repeat/)).toBeHidden();
});

test('Collection takes a range of days, and shares its cash in hand', async ({ page, outbox }) => {
  const earlier = aPayment('Ali', 500, { date: '2027-03-02', method: 'bank' });
  const database = await databaseAfter([...ASIF_ON_A_SHARE, earlier, aPayout('Asif', 1000)]);
  await openApp(page, { database, path: '/collection' });
  await expectFigure(page, 'Cash in hand Rs 2,000');
  await expect(control(page, /^Bank/, 'group')).toBeHidden();

  await tap(page, 'Show several days');
  await expectFigure(page, 'Bank Rs 500');
  await tap(page, 'Share');
  expect((await outbox.nextMessage()).text.replaceAll('\u00A0', ' ').split('\n')).toEqual([
    'Roshni Academy',
    'Collection: 1 March 2027 – 10 March 2027',
    '',
    'Total: Rs 3500',
    'Cash: Rs 3000',
    'Bank: Rs 500',
    '',
    'Cash received: Rs 3000',
    'Cash spent: −Rs 1000',
    'Cash in hand: Rs 2000',
  ]);
  await fill(page, { To: '2027-03-09' });
  await expectFigure(page, 'Total Rs 500');
  await tap(page, 'Home', 'tab');
  await tap(page, /^Collected today/);
  await expectFigure(page, 'Total Rs 3,000');
});

test('the classes in Reports add up to the academy, and each opens its students', async ({
  page,
}) => {
  const notes = { do: 'charge', student: 'Ali', name: 'Notes', amount: 300 };
  await openApp(page, {
    database: await databaseAfter([...ASIF_ON_A_SHARE, notes]),
    path: '/reports',
    pro: true,
  });
  await expectFigure(page, 'A Due Rs 2,000 Paid Rs 1,000 Outstanding Rs 1,000');
  await expectFigure(page, 'Total Due Rs 2,300 Paid Rs 1,000 Outstanding Rs 1,300');
  await expect(control(page, /^(Waived|Refunds)/)).toHaveCount(0);
  await tap(page, 'No class Due Rs 300 Paid Rs 0 Outstanding Rs 300');
  await expect(control(page, /^Ali.*Rs\s300/)).toBeVisible();
});

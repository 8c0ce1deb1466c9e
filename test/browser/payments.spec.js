// Payments and Collection in Chromium.
import { aClass, aPayment, aStudent, databaseAfter, manyStudents } from '../support/academy.js';
import {
  control,
  countTaps,
  expect,
  expectFigure,
  fill,
  openApp,
  setDay,
  swipe,
  tap,
  test,
} from './support/app.js';

const ALI = [aClass(), aStudent('Ali Raza')];

test('Acceptance 2: a payment settles the oldest month first', async ({ page }) => {
  await openApp(page, {
    database: await databaseAfter(ALI),
    today: '2027-04-06',
    path: '/student/1',
  });
  await tap(page, 'Add payment');
  await fill(page, { Amount: '3000' });
  await expect(control(page, 'This pays', 'group')).toHaveText(
    'March 2027Rs 2,000PaidApril 2027Rs 1,000PartialStill owedRs 1,000',
  );
  await tap(page, 'Save Rs 3,000 cash');
  await tap(page, 'Done');
  await expect(control(page, 'March 2027 Rs 2,000 Paid')).toBeVisible();
  await expect(control(page, 'April 2027 Rs 1,000 paid Rs 2,000 Partial')).toBeVisible();
});

test('Acceptance 3: an advance pays next month as the day turns', async ({ page }) => {
  await openApp(page, {
    database: await databaseAfter([...ALI, aPayment('Ali Raza', 2000)]),
    path: '/student/1',
  });
  await tap(page, 'Add payment');
  await fill(page, { Amount: '4000' });
  await tap(page, 'Save Rs 4,000 cash');
  await tap(page, 'Done');
  await expectFigure(page, 'Advance Rs 4,000');
  await setDay(page, '2027-04-01');
  await expect(control(page, 'April 2027 Rs 2,000 Paid')).toBeVisible();
  await expectFigure(page, 'Advance Rs 2,000');
});

test('Acceptance 5: the day’s collection is split by method', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(ALI) });
  for (const [Amount, Method] of [
    ['1000', 'Cash'],
    ['1000', 'Cash'],
    ['500', 'Bank'],
  ]) {
    await tap(page, 'Add payment');
    await tap(page, /^Ali Raza/);
    await fill(page, { Amount, Method });
    await tap(page, /^Save Rs/);
    await tap(page, 'Done');
  }
  await tap(page, 'Collection', 'tab');
  for (const figure of ['Cash Rs 2,000', 'Bank Rs 500', 'Total Rs 2,500'])
    await expectFigure(page, figure);
  await tap(page, 'Previous day');
  await expectFigure(page, 'Total Rs 0');
  await tap(page, 'Home', 'tab');
  await tap(page, 'Collected today · 3 payments Rs 2,500');
  await expectFigure(page, 'Total Rs 2,500');
});

test('one of 150 who owe pays in full in 3 taps', async ({ page }) => {
  await openApp(page, {
    database: await databaseAfter([aClass(), ...manyStudents(149), aStudent('Zainab Shah')]),
  });
  const taps = await countTaps(page);
  await tap(page, 'Add payment');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('zai');
  await tap(page, /^Zainab Shah/);
  await tap(page, 'Save Rs 2,000 cash');
  await expect(control(page, 'Payment saved', 'dialog')).toBeVisible();
  expect(await taps()).toBe(3);
});

test('one who owes pays in full by wallet in 4 taps', async ({ page }) => {
  const earlier = aPayment('Ali Raza', 500, { method: 'wallet_a' });
  await openApp(page, { database: await databaseAfter([...ALI, earlier, aStudent('Zainab')]) });
  const taps = await countTaps(page);
  await tap(page, 'Add payment');
  await tap(page, /^Zainab/);
  await tap(page, 'JazzCash', 'checkbox');
  await tap(page, /^Save Rs 2,000/);
  await expect(control(page, 'Payment saved', 'dialog')).toBeVisible();
  expect(await taps()).toBe(4);
  await tap(page, 'Done');
  await tap(page, 'Collection', 'tab');
  await expectFigure(page, 'JazzCash Rs 2,500');
});

test('a father pays for three children in 4 taps, with one receipt', async ({ page }) => {
  const children = ['Ali', 'Hira', 'Sana'].map((name) => aStudent(name, { phone: '0300-0000001' }));
  await openApp(page, { database: await databaseAfter([aClass(), ...children]) });
  const taps = await countTaps(page);
  await tap(page, 'Add payment');
  await tap(page, /^Hira/);
  await tap(page, /^Pay for the family/, 'checkbox');
  await tap(page, 'Save Rs 6,000 cash');
  expect(await taps()).toBe(4);
  await tap(page, 'Done');
  await tap(page, 'Collected today · 1 payment Rs 6,000');
  await expectFigure(page, 'Total Rs 6,000');
  await expect(control(page, /Receipt/)).toHaveText('Ali, Hira, SanaReceipt 1 · CashRs 6,000');
});

test('a double tap on Save makes one payment', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(ALI), path: '/student/1' });
  await tap(page, 'Add payment');
  await control(page, 'Save Rs 2,000 cash').evaluate((save) => [save.click(), save.click()]);
  await tap(page, 'Done');
  await page.goto('/');
  await expect(control(page, 'Collected today · 1 payment Rs 2,000')).toBeVisible();
});

test('totals past 32 bits stay exact', async ({ page }) => {
  const payments = [10_000_000, 10_000_000, 9_999_999].map((amount) =>
    aPayment('Ali Raza', amount),
  );
  await openApp(page, { database: await databaseAfter([...ALI, ...payments]) });
  await expectFigure(page, 'Collected Rs 29,999,999');
});

for (const [language, towards, pay] of [
  ['en', -1, 'Payment'],
  ['ur', 1, 'وصولی'],
]) {
  test(`a swipe uncovers a row’s actions (${language})`, async ({ page }) => {
    await openApp(page, { database: await databaseAfter(ALI), path: '/students', language });
    await swipe(page, control(page, /^Ali Raza/), towards * 160);
    await tap(page, pay);
    await expect(control(page, 'Ali Raza', 'dialog')).toBeVisible();
  });
}

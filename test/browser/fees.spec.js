// Fees in Chromium.
import { aClass, aStudent, databaseAfter } from '../support/academy.js';
import { control, expect, expectFigure, fill, openApp, swipe, tap, test } from './support/app.js';

const ALI = [aClass(), aStudent('Ali Raza')];

test('Acceptance 1: a fee comes from the class and the discount, and it all survives a reload', async ({
  page,
}) => {
  await openApp(page, { today: '2027-03-27' });
  await fill(page, { 'Academy name': 'Roshni Academy' });
  await tap(page, 'Get started');
  await tap(page, /Add your first class/);
  await fill(page, { 'Class name': 'A', 'Monthly fee': '3000' });
  await tap(page, 'Save');
  await tap(page, 'Add student');
  await tap(page, 'A · Rs 3,000', 'checkbox');
  await tap(page, 'Percent', 'radio');
  await fill(page, { Name: 'Ali Raza', 'Percent off each month': '10' });
  await tap(page, 'Save');
  await expect(control(page, 'March 2027 Rs 2,700 Pending')).toBeVisible();

  await tap(page, 'Add payment');
  await tap(page, 'Save Rs 2,700 cash');
  await tap(page, 'Done');
  await page.reload();
  await expect(control(page, 'March 2027 Rs 2,700 Paid')).toBeVisible();
});

test('Acceptance 4: a waiver lowers what is outstanding', async ({ page }) => {
  await openApp(page, {
    database: await databaseAfter([...ALI, aStudent('Sana', { discount: 500 })]),
  });
  await tap(page, 'Outstanding Rs 3,500');
  await tap(page, /^Ali Raza/);
  await tap(page, 'March 2027 Rs 2,000 Pending');
  await tap(page, /^Waive this month/);
  await tap(page, 'Waive this month');
  await expect(control(page, 'March 2027 Rs 2,000 Waived')).toBeVisible();
  await tap(page, 'Back');
  await expectFigure(page, '1 student Rs 1,500');
  await tap(page, 'Back');
  await expectFigure(page, 'Outstanding Rs 1,500');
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

test('a second tap where Save was leaves the receipt open and the payment standing', async ({
  page,
}) => {
  await openApp(page, { database: await databaseAfter(ALI), path: '/student/1' });
  await tap(page, 'Add payment');
  const save = control(page, 'Save Rs 2,000 cash');
  await save.tap({ trial: true });
  const { x, y, width, height } = await save.boundingBox();
  // The receipt's Undo comes to lie under this spot.
  const spot = [x + width / 4, y + height / 2];
  await Promise.all([
    page.touchscreen.tap(...spot),
    page.waitForTimeout(150).then(() => page.touchscreen.tap(...spot)),
  ]);
  await tap(page, 'Done');
  await expect(control(page, 'March 2027 Rs 2,000 Paid')).toBeVisible();
});

test('a leaving is previewed, saved and undone', async ({ page }) => {
  const database = await databaseAfter([aClass(), aStudent('Ali Raza', { joined: '2027-01-04' })]);
  await openApp(page, { database, path: '/student/1' });
  await tap(page, 'More actions');
  await tap(page, 'Mark left');
  await fill(page, { 'Stopped coming on': '2027-02-20' });
  await expectFigure(page, 'Still owed Rs 4,000');
  await tap(page, 'Yes, mark left');
  await expect(control(page, 'March 2027 Rs 2,000 Waived')).toBeVisible();
  await tap(page, 'Undo');
  await expect(control(page, 'March 2027 Rs 2,000 Pending')).toBeVisible();
});

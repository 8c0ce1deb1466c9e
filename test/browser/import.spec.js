// Moving in from a spreadsheet, and out again, in Chromium.
import { AxeBuilder } from '@axe-core/playwright';
import { databaseAfter } from '../support/academy.js';
import { importCase, longCsvFile, workbookRows } from '../support/spreadsheets.js';
import {
  control,
  downloadFile,
  expect,
  expectFigure,
  fill,
  openApp,
  pickFile,
  tap,
  test,
} from './support/app.js';

async function openRowsOf(page, file, profile) {
  await openApp(page, { database: await databaseAfter([]), path: '/students', ...profile });
  await tap(page, 'Import students');
  await pickFile(page, 'Choose a file', file);
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
}

/** Imports 150 students into a new Pro academy, and gives its export. */
async function moveInAndOut(page, file) {
  await openRowsOf(page, file, { pro: true });
  await tap(page, 'Next');
  await tap(page, 'Next');
  await expect(control(page, 'Import 150 students')).toBeDisabled();
  await tap(page, /^Yes, included/, 'radio');
  const figures = ['Outstanding Rs 97,500', 'Old dues Rs 52,500'];
  for (const figure of ['Due for March Rs 97,500', 'Fees each month Rs 292,500', ...figures])
    await expectFigure(page, figure);
  await tap(page, 'Import 150 students');
  for (const figure of ['Due Rs 97,500', ...figures]) await expectFigure(page, figure);

  await page.goto('/export');
  await tap(page, 'Make the Excel file');
  return downloadFile(page, 'Save to phone');
}

test('150 students move in, Home agrees with the preview, and their export moves them on', async ({
  page,
  browser,
}) => {
  const first = await moveInAndOut(page, longCsvFile(150));
  const otherPhone = await browser.newPage();
  const second = await moveInAndOut(otherPhone, first);
  await otherPhone.close();
  const { Students: students } = await workbookRows(first);
  expect(students).toHaveLength(151);
  expect((await workbookRows(second)).Students).toEqual(students);
});

test('a register with a column for each month is imported, and then undone', async ({ page }) => {
  await openApp(page, { database: await databaseAfter([]), path: '/import' });
  await pickFile(page, 'Choose a file', importCase('registers/column-a-month.xlsx'));
  await expect(control(page, 'Next')).toBeDisabled();
  await tap(page, /^Fee minus payment, for Oct to Dec/, 'radio');
  for (const step of ['Oct: 1500 Rs 0', 'Nov: blank Rs 1,500', 'Balance Rs 3,000'])
    await expectFigure(page, step);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  for (const step of [2, 3, 4]) {
    await tap(page, 'Next');
    await expect(page.getByText(`Step ${step} of 4`)).toBeVisible();
  }
  await tap(page, /^No, add it/, 'radio');
  await expectFigure(page, 'Owed in all Rs 7,000');
  await tap(page, 'Import 2 students');
  await expectFigure(page, 'Old dues Rs 4,000');
  await page.goto('/students');
  await expect(control(page, /Ali.*4,500/)).toBeVisible();
  await expect(control(page, /Sana.*2,500/)).toBeVisible();

  await page.goto('/import');
  await tap(page, 'Undo import');
  await tap(page, 'Remove them');
  await expect(page.getByText('Import undone')).toBeVisible();
  await page.goto('/students');
  await expect(control(page, 'Import students')).toBeVisible();
  await expect(page.getByText('Sana')).toHaveCount(0);
});

test('buying Pro from the preview makes room for everyone', async ({ page }) => {
  await openRowsOf(page, longCsvFile(40));
  await expect(control(page, 'No room 10', 'radio')).toBeVisible();
  await tap(page, 'Get Pro');
  await tap(page, /^Purchase/);
  await expect(control(page, 'To add 40', 'radio')).toBeVisible();
});

test('a row is corrected or left out, and leaving the preview asks first', async ({ page }) => {
  await openRowsOf(page, importCase('bad-rows.csv'));
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await tap(page, /^Row 5 · Omar Javed/);
  await fill(page, { Balance: '3000' });
  await tap(page, 'Use this row');
  await tap(page, /^Row 4/);
  await tap(page, 'Leave this row out');
  for (const chip of ['To add 5', 'To fix later 2', 'Skipped 1'])
    await expect(control(page, chip, 'radio')).toBeVisible();
  await tap(page, 'Back');
  await expect(control(page, 'Leave without saving?', 'alertdialog')).toBeVisible();
});

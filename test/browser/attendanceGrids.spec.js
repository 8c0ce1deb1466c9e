// A class's attendance and fee grids, on screen and as real PDFs, in Chromium.
import { saveRegister } from '../../src/data/attendance/registers.js';
import { createLocale } from '../../src/i18n/locale.js';
import { daysFrom } from '../../src/rules/attendance.js';
import { aClass, aPayment, databaseAfter, manyStudents } from '../support/academy.js';
import { control, expect, openApp, tap } from './support/app.js';
import { test } from './support/outbox.js';

const LAST_DAY = '2027-03-31';

/** 150 students marked on all 31 days. The last was absent on the first three, and the first has paid. */
async function fullMonth() {
  const database = await databaseAfter([
    { on: '2027-03-01', ...aClass() },
    ...manyStudents(150),
    { on: LAST_DAY, ...aPayment('Student 001', 1500) },
  ]);
  for (const date of daysFrom('2027-03-01', LAST_DAY)) {
    const marks = Object.fromEntries(Array.from({ length: 150 }, (_, at) => [at + 1, 'present']));
    await database.write(saveRegister, 1, date, {
      ...marks,
      ...(date <= '2027-03-03' && { 150: 'absent' }),
    });
  }
  return database;
}

for (const language of ['en', 'ur']) {
  const { t, list, dayAndMonth, month } = createLocale(language);

  test(`names and headings stay in view while 150 by 31 scrolls (${language})`, async ({
    page,
  }) => {
    await openApp(page, {
      database: await fullMonth(),
      language,
      path: '/attendance-grid?classId=1',
    });
    const cell = (name, day, mark) =>
      control(page, list([name, dayAndMonth(day), t(`attendance.${mark}`)]));
    await expect(cell('Student 001', LAST_DAY, 'present')).toBeInViewport();
    await page.mouse.move(180, 400);
    await page.mouse.wheel(language === 'ur' ? 2000 : -2000, 0);
    await expect(cell('Student 001', '2027-03-01', 'present')).toBeInViewport();
    await control(page, t('grids.attendance'), 'group').evaluate(
      (grid) => (grid.scrollTop = grid.scrollHeight),
    );
    await expect(cell('Student 150', '2027-03-01', 'absent')).toBeInViewport();
    await expect(control(page, /^Student 150.*28\/31.*90%/)).toBeInViewport({ ratio: 1 });
    await expect(
      page.getByText(t('calendar.shortWeekdays.1'), { exact: true }).first(),
    ).toBeInViewport();
    await cell('Student 150', '2027-03-01', 'absent').tap();
    await expect(page).toHaveURL(/register.*date=2027-03-01/);
  });

  test(`150 by 31 prints whole under repeated headings, filled or blank (${language})`, async ({
    page,
    outbox,
  }) => {
    await openApp(page, {
      database: await fullMonth(),
      language,
      path: '/attendance-grid?classId=1',
    });
    await tap(page, t('pdf.share'));
    const filled = await outbox.nextPdf();
    await tap(page, t('grids.blank'));
    await tap(page, month('2027-03'));
    const blank = await outbox.nextPdf();
    for (const { pages, text } of [filled, blank]) {
      expect(new Set(text.match(/Student \d{3}/g)).size).toBe(150);
      for (const sheet of pages) expect(sheet).toMatch(/ 1 2 3 .* 29 30 31|31 30 29 .* 3 2 1 /);
    }
    expect(filled.text.match(/100%/g)).toHaveLength(150);
    expect(filled.pages.at(-1)).toContain('90%');
    expect(blank.text).not.toMatch(/\d%/);
    if (language === 'en')
      expect(filled.text).toContain(`Student 150 A A A ${'P '.repeat(28)}28 3 0 90%`);
  });
}

test('the fee sheet prints what each has paid and owes, and totals that add up', async ({
  page,
  outbox,
}) => {
  await openApp(page, { database: await fullMonth(), path: '/fee-grid?classId=1' });
  await tap(page, 'Share PDF');
  const { pages, text } = await outbox.nextPdf();
  expect(text.match(/Student \d{3}/g)).toHaveLength(150);
  for (const sheet of pages) expect(sheet).toMatch(/April May .* February March/);
  expect(text).toContain('Student 002 2,000 0 2,000');
  expect(pages.at(-1)).toMatch(/Due 300,000 Paid 1,500 1,500 Outstanding 298,500 298,500/);
});

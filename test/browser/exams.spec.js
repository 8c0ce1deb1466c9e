// Tests, exams and their printed results in Chromium.
import { saveLetterhead } from '../../src/data/settings/letterhead.js';
import { createLocale } from '../../src/i18n/locale.js';
import { aClass, aStudent, databaseAfter, manyStudents } from '../support/academy.js';
import { examDatabase, largeExamDatabase } from '../support/exams.js';
import { control, countTaps, expect, expectFigure, fill, openApp, tap } from './support/app.js';
import { test } from './support/outbox.js';

const CLASS = [aClass(), ...['Ali', 'Hira', 'Omar', 'Sana'].map((name) => aStudent(name))];

test('Acceptance 7: ties share a rank, and the absentee is last and unranked', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(CLASS), path: '/more' });
  await tap(page, 'Tests');
  await tap(page, 'Add test');
  await fill(page, { Title: 'Algebra', 'Maximum marks': '50' });
  await tap(page, 'Save');
  await tap(page, 'Absent: Hira', 'checkbox');
  await tap(page, 'Marks: Ali', 'textbox');
  await page.keyboard.type('30\n40\n40\n');
  await tap(page, 'Save');
  const rows = control(page, /^(Position \d|No position)/);
  await expect(rows).toHaveText(['1Omar40/5080%', '1Sana40/5080%', '3Ali30/5060%', '—HiraAbsent']);
  await expectFigure(page, 'Class average 36.67/50 · 73%');
  await tap(page, 'Back');
  await expect(control(page, /^Algebra .* 4 marked$/)).toBeVisible();
});

test('an exam like the last one is set in at most 6 taps', async ({ page }) => {
  await openApp(page, { database: await examDatabase() });
  const taps = await countTaps(page);
  await tap(page, 'More', 'tab');
  await tap(page, 'Tests');
  await tap(page, /^Add exam/);
  await tap(page, 'Start from Round 1');
  await expect(control(page, 'Exam name', 'textbox')).toHaveValue('Round 2');
  await tap(page, 'Exam name', 'textbox');
  await fill(page, { 'Exam name': 'Mid-term' });
  await tap(page, 'Save');
  await expectFigure(page, 'Marks sheets entered 0 of 4');
  await expect(control(page, 'Mid-term', 'heading')).toBeVisible();
  expect(await taps()).toBe(6);
});

test('all of an exam’s cards are shared in 4 taps', async ({ page, outbox }) => {
  await openApp(page, { database: await examDatabase(), pro: true });
  const taps = await countTaps(page);
  await tap(page, 'More', 'tab');
  await tap(page, 'Tests');
  await tap(page, /^Round 1/);
  await tap(page, 'All result cards');
  expect((await outbox.nextPdf()).pages).toHaveLength(5);
  expect(await taps()).toBe(4);
});

/** Shares the open exam's sheet, and gives it as printed. */
async function printSheet(page, outbox, t) {
  await tap(page, t('exams.share'));
  await tap(page, t('exams.sheetPdf'));
  return outbox.nextPdf();
}

const POSITIONS = [
  { name: 'Ali', overall: 2, inClass: 1 },
  { name: 'Omar', overall: 4, inClass: 2 },
  { name: 'Zia', overall: '—', inClass: '—' },
  { name: 'Hira', overall: 1, inClass: 1 },
  { name: 'Sana', overall: 2, inClass: 2 },
];

for (const language of ['en', 'ur']) {
  const { t, rtl } = createLocale(language);
  // A printed line is read from the left, and Nastaliq's letters come out of it in pieces.
  const figures = (text) => text.replace(/[^ -~—]| of /g, ' ').replace(/ +/g, ' ');
  const line = (...cells) => new RegExp(` ${(rtl ? cells.reverse() : cells).join(' ')} `);

  test(`the printed sheet and cards give the right positions, in ${language}`, async ({
    page,
    outbox,
  }) => {
    await openApp(page, { database: await examDatabase(), path: '/exams/1', language, pro: true });
    await tap(page, t('resultCards.wholeClass'));
    const cards = (await outbox.nextPdf()).pages.map(figures);
    const sheet = figures((await printSheet(page, outbox, t)).text);
    for (const [index, { name, overall, inClass }] of POSITIONS.entries()) {
      expect(sheet).toMatch(
        line(overall, name, '[^/]+', '[\\d.]+/\\d+', '(\\d+%|—)', '\\S+', inClass),
      );
      expect(cards[index]).toContain(name);
      expect(cards[index]).toMatch(
        name === 'Zia' ? line('0/200', '— — — —') : line('[A-F]\\+?', inClass, 2, overall, 4),
      );
    }
  });

  test(`150 students by 10 subjects print whole, under repeated headings, in ${language}`, async ({
    page,
    outbox,
  }) => {
    await openApp(page, { database: await largeExamDatabase(150, 10), path: '/exams/1', language });
    const { pages, text } = await printSheet(page, outbox, t);
    expect(pages.length).toBeGreaterThan(3);
    for (const sheet of pages)
      for (const heading of ['Round 1', 'Mathematics', 'Economics'])
        expect(sheet).toContain(heading);
    for (const [index, { student }] of manyStudents(150).entries()) {
      const marks = 99.75 - index / 4;
      expect(figures(text)).toMatch(
        line(
          index + 1,
          student,
          ...Array(10).fill(marks),
          `${marks * 10}/1000`,
          `${Math.round(marks)}%`,
          '[AB]\\+?',
        ),
      );
    }
  });

  test(`a card of 15 subjects with its chart stays on one sheet, in ${language}`, async ({
    page,
    outbox,
  }) => {
    const database = await largeExamDatabase(2, 15, ['Round 1', 'Round 2']);
    await database.write(saveLetterhead, { address: 'Lahore', footLine: 'Admissions open' });
    await openApp(page, { database, path: '/exams/2', language, pro: true });
    await tap(page, t('resultCards.wholeClass'));
    expect((await outbox.nextPdf()).pages).toHaveLength(2);
  });
}

test('an exam’s results go to each parent in order of position', async ({ page, outbox }) => {
  await openApp(page, { database: await examDatabase(), path: '/exams/1' });
  await tap(page, 'Share results');
  await tap(page, 'Message each parent');
  await tap(page, /^Open/);
  expect((await outbox.nextMessage()).text).toMatch(/Hira[^]*159.5\/200/);
});

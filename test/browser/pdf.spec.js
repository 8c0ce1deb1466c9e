// The documents as real PDFs, Reports, and the Pro gates on both, in Chromium.
import fs from 'node:fs';
import { createTest, saveTestMarks } from '../../src/data/exams/tests.js';
import { readStatement } from '../../src/data/fees/statement.js';
import { createPayment } from '../../src/data/payments/payments.js';
import { raiseReceiptNumber, readAcademy } from '../../src/data/settings/academy.js';
import { createLocale } from '../../src/i18n/locale.js';
import { withNastaliq } from '../../src/pdf/nastaliq.js';
import { statementPdf } from '../../src/pdf/statement.js';
import { TODAY, aClass, aStudent, databaseAfter, manyStudents } from '../support/academy.js';
import { AWKWARD_NAME, siblingDatabase, twicePaidDatabase } from '../support/messages.js';
import { control, expect, expectFigure, fill, openApp, tap } from './support/app.js';
import { test } from './support/outbox.js';

const NASTALIQ =
  'node_modules/@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf';

test('the list, the page, the reminder, the receipt and the statement all say 5,500', async ({
  page,
  outbox,
}) => {
  await openApp(page, { database: await twicePaidDatabase(), path: '/students' });
  await tap(page, /^Ali.*Rs\s5,500/);
  await expectFigure(page, 'Owes Rs 5,500');
  await tap(page, 'Send reminder');
  expect((await outbox.nextMessage()).text).toContain('Rs 5500 is due');
  await tap(page, 'Share statement');
  expect((await outbox.nextPdf()).text).toContain('Total Rs 10,000 Rs 4,500 Rs 5,500');

  await tap(page, 'Payments', 'tab');
  for (const [receiptNo, thousands] of [
    [2, 5],
    [1, 7],
  ]) {
    await tap(page, new RegExp(`Receipt ${receiptNo}`));
    await tap(page, 'Share receipt');
    expect((await outbox.nextPdf()).text).toContain(
      `Balance after this payment Rs ${thousands},500`,
    );

    expect((await outbox.nextMessage()).text).toContain(
      `The remaining balance is Rs ${thousands}500.`,
    );
    await tap(page, 'Close');
  }
});

const LONG_PDFS = [
  { language: 'en', statement: 'Share statement', list: 'Share PDF', heading: /Balance|Owes/ },
  // Nastaliq's letters come out of a PDF with gaps between them.
  {
    language: 'ur',
    statement: 'حساب بھیجیں',
    list: 'پی ڈی ایف بھیجیں',
    heading: /ب ?ق ?ا ?ی ?ا/,
  },
];

for (const { language, statement, list, heading } of LONG_PDFS) {
  test(`36 months and 150 names run over pages under their headings, in ${language}`, async ({
    page,
    outbox,
  }) => {
    const database = await databaseAfter([
      aClass(),
      aStudent(AWKWARD_NAME, { joined: '2024-04-01' }),
      ...manyStudents(149),
    ]);
    await openApp(page, { database, language, path: '/student/1' });
    await tap(page, statement);
    const ledger = await outbox.nextPdf();
    await page.goto('/dues-list');
    await tap(page, list);
    const names = await outbox.nextPdf();

    expect(ledger.text).toContain(AWKWARD_NAME);
    expect(ledger.pages.at(-1)).toContain('Rs 72,000');
    expect(names.pages.at(-1)).toContain('Rs 370,000');
    expect(names.text.match(/Student \d{3}/g)).toHaveLength(149);
    for (const { pages, fonts } of [ledger, names]) {
      expect(pages.length).toBeGreaterThan(1);
      for (const sheet of pages) expect(sheet).toMatch(heading);
      expect(fonts.includes('NotoNastaliqUrdu')).toBe(language === 'ur');
    }
  });
}

test('result cards need Pro, and come for a class, a student or a period', async ({
  page,
  outbox,
}) => {
  const database = await siblingDatabase();
  for (const [title, date] of [
    ['Sets', '2027-02-10'],
    ['Algebra', TODAY],
  ]) {
    const testId = await database.write(createTest, { title, date, classId: 1, maxMarks: 50 });
    await database.write(saveTestMarks, testId, { 1: '30', 2: '45' });
  }
  await openApp(page, { database, path: '/tests/2' });
  await tap(page, 'All result cards');
  await expect(page.getByText('Result card PDFs come with Pro.')).toBeVisible();
  expect(await outbox.waiting('pdfs')).toBe(0);
  await tap(page, /^Purchase/);
  expect((await outbox.nextPdf()).pages).toEqual([
    expect.stringMatching(/Sara.*45\/50 90% A\+ 1 of 2/),
    expect.stringMatching(/Ali.*30\/50 60% B 2 of 2/),
  ]);

  await tap(page, 'Result card PDF: Ali');
  expect((await outbox.nextPdf()).text).not.toMatch(/Sara|Sets/);

  await tap(page, /^Position 2 Ali/);
  await tap(page, 'Results', 'tab');
  await tap(page, 'Share result card');
  await tap(page, 'This month', 'radio');
  await expect(page.getByText('The card will hold 1 test.')).toBeVisible();
  await tap(page, '6 months', 'radio');
  await tap(page, 'Share PDF');
  expect((await outbox.nextPdf()).text).toMatch(/Sets.*Algebra.*60\/100 60% B/);
});

test('no link passes the gates on bulk reminders and reports', async ({ page }) => {
  await openApp(page, { database: await siblingDatabase(), path: '/reminders' });
  await expect(page.getByText('Bulk reminders come with Pro.')).toBeVisible();
  for (const path of ['/adjustments?kind=waived', '/reports']) {
    await page.goto(path);
    await expect(page.getByText('Monthly reports come with Pro.')).toBeVisible();
  }
  await tap(page, /^Purchase/);
  await expectFigure(page, 'Due Rs 3,000');
});

test('each figure in Reports opens the list behind it', async ({ page, outbox }) => {
  const database = await siblingDatabase([
    { do: 'charge', student: 'Ali', name: 'Lab fee', amount: 300 },
    { do: 'waive', student: 'Sara', month: '2027-03' },
    { do: 'pay', student: 'Ali', amount: 4000 },
    { do: 'refund', student: 'Ali', amount: 200 },
  ]);
  await openApp(page, { database, path: '/reports', pro: true });
  const rowBehind = {
    'Due Rs 1,800': /^Ali.*1,800/,
    'Collected Rs 3,800': /Ali.*4,000/,
    'Net Rs 3,800': /^Add/,
    'Charges Rs 300': /^Ali Lab fee/,
    'Waived Rs 1,500': /^Sara March 2027/,
    'Refunds Rs 200': /^Ali Today/,
  };
  for (const [figure, row] of Object.entries(rowBehind)) {
    await tap(page, figure);
    await expect(control(page, row).first()).toBeVisible();
    await tap(page, 'Back');
  }
  await tap(page, /^Feb 2027, Collected/);
  await expectFigure(page, 'Outstanding Rs 1,500');
  await tap(page, 'Share PDF');
  expect((await outbox.nextPdf()).text).toMatch(
    /Monthly report February 2027 .* Rs 3,000 Rs 1,500 Rs 1,500/,
  );
});

test('every sheet of a long Urdu receipt has its number and the student’s name', async ({
  page,
  outbox,
}) => {
  const database = await databaseAfter([aClass(), aStudent('Ali', { joined: '2025-04-01' })]);
  await database.write(raiseReceiptNumber, 7531);
  await database.write(createPayment, [1], { amount: 48_000 });
  const { t } = createLocale('ur');
  await openApp(page, { database, language: 'ur', path: '/collection' });
  await tap(page, /Ali/);
  await tap(page, t('pdf.shareReceipt'));
  const { pages } = await outbox.nextPdf();
  expect(pages.length).toBeGreaterThan(1);
  for (const sheet of pages) expect(sheet).toMatch(/Ali.*7531|7531.*Ali/);
});

test('in an English table, Urdu keeps its row’s height, and an amount in روپے its line and its sign', async ({
  page,
}) => {
  const database = await databaseAfter([
    aClass('A', 9_000_000),
    aStudent('Ali', { joined: '2026-01-01' }),
    { do: 'charge', student: 'Ali', name: 'کتابیں', amount: 300 },
    { do: 'waive', student: 'Ali', month: '2027-03' },
  ]);
  async function layOut(currency) {
    const academy = { ...(await database.read(readAcademy)), currency };
    const context = {
      academy,
      today: TODAY,
      locale: createLocale('en', academy),
      repeatsHeadings: true,
    };
    await page.setViewportSize({ width: 697, height: 1000 });
    const readFonts = () => ({
      regular: fs.readFileSync(NASTALIQ, 'base64'),
      bold: fs.readFileSync(NASTALIQ, 'base64'),
    });
    const { html } = await withNastaliq(
      statementPdf(await database.read(readStatement, 1), context),
      readFonts,
    );
    await page.setContent(html);
    await page.evaluate(() => document.fonts.ready);
    const heights = await page
      .locator('tbody tr')
      .evaluateAll((rows) => rows.map((row) => row.offsetHeight));
    expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(3);
  }
  await layOut('Rs');
  await layOut('روپے');
  const [sign, digit] = await page
    .getByRole('cell', { name: /−/ })
    .evaluate(({ firstChild: text }) =>
      [0, 1].map((after) => {
        const range = new Range();
        range.setStart(text, text.data.indexOf('−') + after);
        range.setEnd(text, range.startOffset + 1);
        return range.getBoundingClientRect().left;
      }),
    );
  expect(sign).toBeLessThan(digit);
});

test('a logo that is not a picture is refused, and a large one is scaled down and printed', async ({
  page,
  outbox,
}) => {
  await openApp(page, { database: await siblingDatabase(), path: '/settings/letterhead' });
  async function choose(mimeType, buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tap(page, 'Choose logo'),
    ]);
    await chooser.setFiles({ name: 'logo', mimeType, buffer });
  }
  for (const mimeType of ['text/plain', 'image/png']) {
    await page.reload();
    await choose(mimeType, Buffer.from('not a picture'));
    await expect(page.getByRole('alert')).toHaveText(
      'That picture could not be read. Choose another.',
    );
  }
  const large = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 2000 }).toDataURL(),
  );
  await choose('image/png', Buffer.from(large.split(',')[1], 'base64'));
  await expect(control(page, 'Remove logo')).toBeVisible();
  await fill(page, {
    Address: 'Mall Road',
    Phone: '042-111',
    'Line at the bottom': 'Admissions open',
  });
  await tap(page, 'Save');
  await expect(page.getByText('Saved')).toBeVisible();

  await page.goto('/dues-list');
  await tap(page, 'Share PDF');
  expect((await outbox.nextPdf()).text).toMatch(
    /Roshni Academy Mall Road · 042-111 .* Admissions open/,
  );
  const [, logo] = (await page.locator('iframe').getAttribute('srcdoc')).match(
    /image\/png;base64,([^)]+)/,
  );
  const header = Buffer.from(logo, 'base64');
  expect([header.readUInt32BE(16), header.readUInt32BE(20)]).toEqual([360, 180]);
});

// Every route and sheet, in English light and Urdu dark, at 320 dp with 130% text and a long name.
import fs from 'node:fs';
import { keepRegister } from '../../src/data/attendance/registers.js';
import { amendClass } from '../../src/data/classes/classes.js';
import { addPastDue, editDue } from '../../src/data/fees/dues.js';
import { correctPayment, takePayment } from '../../src/data/payments/payments.js';
import { amendStudent } from '../../src/data/students/students.js';
import { wordsFor } from '../../src/i18n/locale.js';
import { sampleBooks } from '../support/academy.js';
import { archiveOf } from '../support/backups.js';
import { csvRoster } from '../support/spreadsheets.js';
import { expect, openApp, test } from './support/app.js';
import { enlargeText, seriousFindings, wordsOnShow } from './support/inspection.js';

const LONG = {
  en: [
    'Abdul Rehman Muhammad Shah Bukhari Naqshbandi',
    'Intermediate Pre-Engineering Evening Batch',
  ],
  ur: ['آغا محمد عبدالرحمن شاہ بخاری نقشبندی', 'انٹرمیڈیٹ پری انجینئرنگ شام کی کلاس'],
};
// The owner's own labels, a language's own name, file names, and what has to be typed as it is.
const KEPT_IN_URDU = /Rs|JazzCash|Easypaisa|English|DELETE|CSV|Qalamdan|records|xlsx|zip|{\w+}/g;

// Each visit is a link, then the controls to tap on it, named by their text's key or by a pattern.
const TOURS = {
  desk: [
    ['/'],
    ['/students'],
    ['/pay', /Bukhari|بخاری/, 'family.payForAll'],
    ['/collection', /Bukhari|بخاری/, 'payment.correct'],
    ['/collected', /Bukhari|بخاری/, 'common.delete'],
    ['/dues'],
    ['/expenses', 'expenses.kinds.rent', 'common.delete'],
    ['/more'],
  ],
  student: [
    [
      '/student/1',
      ...['payments', 'attendance', 'results', 'history'].map((tab) => `student.tabs.${tab}`),
    ],
    ['/student/1', 'status.partial', 'ledger.editAmount', 'common.close', 'ledger.addPastDue'],
    [
      '/student/1',
      /Siblings|بہن بھائی/,
      'common.close',
      'common.moreActions',
      'erasure.erase',
      'erasure.leaveInstead',
    ],
    ['/student/3', 'common.moreActions', 'refund.give'],
    ['/student/form', 'student.discounts.percent', 'admission.saveAndAdd', 'student.cartoon'],
  ],
  classroom: [
    ['/classes'],
    ['/class/form?id=1', 'classes.delete'],
    ['/class/1', 'classes.tabs.registers', 'classes.tabs.tests'],
    [
      '/class/1',
      'classes.select',
      'common.selectAll',
      'classWaiver.title',
      'common.close',
      'move.short',
      'common.close',
      'charge.add',
    ],
    ['/attendance'],
    ['/register?classId=1'],
    ['/tests'],
    ['/tests/1'],
    ['/tests/form?id=1'],
    ['/tests/marks?id=1'],
  ],
  parents: [
    ['/absentees?classId=1'],
    ['/reminders', 'round.begin', 'round.skip', 'round.stop'],
    ['/templates', 'wording.kinds.reminder'],
    ['/student/1', 'student.tabs.results', 'cards.share'],
    ['/dues-list'],
    ['/reports'],
    ['/adjustments'],
  ],
  settings: [
    ['/settings'],
    ['/settings/academy'],
    [
      '/settings/backup',
      'backup.now',
      'backup.notYet',
      'restoring.start',
      'restoring.replace',
      'common.done',
    ],
    ['/export', 'workbook.make'],
    [
      '/import',
      'roster.choose',
      'roster.next',
      'roster.next',
      'roster.skip',
      'roster.confirmFees',
      'roster.included',
    ],
  ],
  free: [['/paywall?feature=students'], ['/']],
  'first run': [['/onboarding']],
};

async function awkwardBooks(language) {
  const [name, className] = LONG[language];
  const books = await sampleBooks({ students: 40, months: 3, language });
  await books.write(amendClass, 1, { name: className });
  await books.write(amendStudent, 1, { name, fatherName: name, phone: '0300-0000099' });
  await books.write(amendStudent, 2, { phone: '0300-0000099' });
  await books.write(addPastDue, 1, { month: '2026-09', amount: 125_000 });
  await books.write(keepRegister, 1, books.today, { 1: 'absent' });
  await books.write(editDue, 1, { amount: 100 });
  await books.write(takePayment, [3], { amount: 20_000 });
  await books.write(correctPayment, await books.write(takePayment, [1], { amount: 12_500 }), {
    method: 'wallet_b',
  });
  return books;
}

function awkwardRoster(language) {
  const [name, className] = LONG[language];
  const headings = { en: 'Name,Class,Fee,Balance', ur: 'نام,کلاس,فیس,بقایا' }[language];
  return csvRoster(headings, `${name} 2,${className} 2,12500,125000`, `${name} 3,,,-1`).bytes;
}

async function inspect(page, language, where) {
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  await enlargeText(page, 1.3);
  const findings = await seriousFindings(page);
  const words = await wordsOnShow(page);
  const untranslated = language === 'ur' ? /[a-z]/i : /[a-z]\.[a-z]+[A-Z.]|undefined|NaN|null/;
  const faults = [
    ...findings,
    ...words.filter(({ broken, off }) => broken || off).map(({ word }) => `does not fit: ${word}`),
    ...words
      .filter(({ word }) => untranslated.test(word.replace(KEPT_IN_URDU, '')))
      .map(({ word }) => `untranslated: ${word}`),
  ];
  expect.soft([...new Set(faults)], where).toEqual([]);
  if (process.env.SCREENSHOTS)
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${language}-${where.replace(/\W+/g, '-')}.png`,
    });
}

for (const [language, theme] of [
  ['en', 'light'],
  ['ur', 'dark'],
]) {
  for (const [tour, visits] of Object.entries(TOURS)) {
    test(`the ${tour} screens hold (${language}, ${theme})`, async ({ page }) => {
      test.slow();
      const { t } = wordsFor(language);
      const controlFor = (key) =>
        ['tab', 'button', 'checkbox', 'radio']
          .map((role) => page.getByRole(role, { name: typeof key === 'string' ? t(key) : key }))
          .reduce((one, other) => one.or(other))
          .first();
      const books = tour === 'first run' ? undefined : await awkwardBooks(language);
      await page.setViewportSize({ width: 320, height: 740 });
      await openApp(page, { books, language, theme, pro: tour !== 'free' });
      page.on('filechooser', async (chooser) => {
        const buffer = page.url().endsWith('/import')
          ? awkwardRoster(language)
          : await archiveOf(books);
        await chooser.setFiles({ name: '1', mimeType: 'application/octet-stream', buffer });
      });
      for (const [link, ...taps] of visits) {
        await page.goto(link);
        await expect(page.getByRole('main')).toBeVisible();
        await inspect(page, language, `${tour} ${link}`);
        for (const [turn, key] of taps.entries()) {
          await controlFor(key).tap();
          if (turn + 1 < taps.length) await controlFor(taps[turn + 1]).waitFor();
          if (key !== 'common.close')
            await inspect(page, language, `${tour} ${link} ${turn} ${key}`);
        }
      }
    });
  }
}

test('the tours above reach every route', () => {
  const routes = fs
    .readdirSync('app', { recursive: true })
    .filter((file) => /(^|\/)[^_+/][^/]*\.jsx$/.test(file))
    .map((file) =>
      `/${file.replace(/\(\w+\)\//g, '').replace(/\/?index\.jsx|\.jsx/, '')}`.replace('[id]', '1'),
    );
  const visited = Object.values(TOURS).flatMap((visits) =>
    visits.map(([link]) => link.split('?')[0]),
  );
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});

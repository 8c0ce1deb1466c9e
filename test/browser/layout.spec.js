// Every route and sheet, in English light and Urdu dark, at 320 dp with 130% text and a long name.
import fs from 'node:fs';
import { saveRegister } from '../../src/data/attendance/registers.js';
import { updateClassGroup } from '../../src/data/classes/classes.js';
import { createPastDue, updateDueAmount } from '../../src/data/fees/dues.js';
import { correctPayment } from '../../src/data/payments/corrections.js';
import { createPayment } from '../../src/data/payments/payments.js';
import { updateStudentDetails } from '../../src/data/students/students.js';
import { createLocale } from '../../src/i18n/locale.js';
import { sampleDatabase } from '../support/academy.js';
import { archiveOf } from '../support/backups.js';
import { csvFile } from '../support/spreadsheets.js';
import { expect, openApp, test } from './support/app.js';
import { enlargeText, seriousFindings, visibleWords } from './support/inspection.js';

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
  gate: [
    ['/'],
    ['/students'],
    ['/pay', /Bukhari|بخاری/, 'family.payForAll'],
    ['/collection', /Bukhari|بخاری/, 'payments.correct'],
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
    ['/student/1', 'status.partial', 'fees.editAmount', 'common.close', 'fees.addPastDue'],
    [
      '/student/1',
      /Siblings|بہن بھائی/,
      'common.close',
      'common.moreActions',
      'deleteStudent.title',
      'deleteStudent.leaveInstead',
    ],
    ['/student/3', 'common.moreActions', 'refund.give'],
    [
      '/student/form',
      'student.discounts.percent',
      'admission.saveAndAdd',
      'student.more',
      'student.cartoon',
    ],
  ],
  classroom: [
    ['/classes'],
    ['/class/form?id=1', 'classes.delete'],
    ['/class/add-students?id=1'],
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

    ['/tests'],
    ['/tests/1'],
    ['/tests/form?id=1'],
    ['/tests/marks?id=1'],
  ],
  parents: [
    ['/absentees?classId=1'],
    ['/reminders', 'bulkReminders.begin', 'round.stop', 'round.previous', 'templates.language'],
    ['/promises', /Was to pay|وعدہ گزر گیا/],
    ['/notice', 'notices.types.time', 'notices.types.other'],
    ['/templates', 'templates.kinds.reminder', 'common.close', 'accounts.title'],
    ['/student/1', 'student.tabs.results', 'resultCards.share'],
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
      'restore.start',
      'restore.replace',
      'common.done',
    ],
    ['/export', 'export.make'],
    [
      '/import',
      'import.choose',
      'import.next',
      'import.skip',
      'import.next',
      'import.withBalances.later',
    ],
  ],
  attendance: [
    ['/attendance', 'holiday.mark'],
    ['/register?classId=1', 'common.moreActions', 'attendance.move'],
    ['/attendance-grid?classId=1', 'grids.blank'],
    ['/fee-grid?classId=1'],
  ],
  free: [['/paywall?feature=students'], ['/']],
  'first run': [['/onboarding']],
};

async function awkwardDatabase(language) {
  const [name, className] = LONG[language];
  const database = await sampleDatabase({ students: 40, months: 3, language });
  await database.write(updateClassGroup, 1, { name: className });
  await database.write(updateStudentDetails, 1, { name, fatherName: name, phone: '0300-0000099' });
  await database.write(updateStudentDetails, 2, { phone: '0300-0000099' });
  await database.write(createPastDue, 1, { month: '2026-09', amount: 125_000 });
  await database.write(saveRegister, 1, database.today, { 1: 'absent' });
  await database.write(updateDueAmount, 1, { amount: 100 });
  await database.write(createPayment, [3], { amount: 20_000 });
  await database.write(
    correctPayment,
    await database.write(createPayment, [1], { amount: 12_500 }),
    {
      method: 'wallet_b',
    },
  );
  return database;
}

function awkwardFile(language) {
  const [name, className] = LONG[language];
  const headings = { en: 'Name,Class,Fee,Balance', ur: 'نام,کلاس,فیس,بقایا' }[language];
  return csvFile(headings, `${name} 2,${className} 2,12500,125000`, `${name} 3,,,-1`).bytes;
}

async function inspect(page, language, where) {
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  await enlargeText(page, 1.3);
  const findings = await seriousFindings(page);
  const words = await visibleWords(page);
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
      const { t } = createLocale(language);
      const controlFor = (key) =>
        ['tab', 'button', 'checkbox', 'radio']
          .map((role) => page.getByRole(role, { name: typeof key === 'string' ? t(key) : key }))
          .reduce((one, other) => one.or(other))
          .first();
      const database = tour === 'first run' ? undefined : await awkwardDatabase(language);
      await page.setViewportSize({ width: 320, height: 740 });
      await openApp(page, { database, language, theme, pro: tour !== 'free' });
      page.on('filechooser', async (chooser) => {
        const buffer = page.url().endsWith('/import')
          ? awkwardFile(language)
          : await archiveOf(database);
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

// Every route and sheet, in English light and Urdu dark, at 320 dp with 130% text and long names.
import fs from 'node:fs';
import { i18n } from '../../src/i18n/i18n.js';
import { createLocale } from '../../src/i18n/locale.js';
import { archiveOf } from '../support/backups.js';
import { expect, openApp, test } from './support/app.js';
import { awkwardAcademy, awkwardFile } from './support/awkward.js';
import { enlargeText, seriousFindings, untilStill, visibleWords } from './support/inspection.js';
import { TOURS, WAYS_BACK } from './support/tours.js';

const THEMES = { en: 'light', ur: 'dark' };
// The owner's own labels and grades, a language's own name, file names, and what is typed as it is.
const KEPT_IN_URDU =
  /Rs|JazzCash|Easypaisa|\b[A-F]\b|English|DELETE|CSV|Qalamdan|records|xlsx|zip|{\w+}/g;
const UNTRANSLATED = { en: /[a-z]\.[a-z]+[A-Z.]|undefined|NaN|null/, ur: /[a-z]/i };

/** Finds a control by a pattern, or by its text's key with anything in the text's blanks. */
function controlFor(page, language, key) {
  const pattern = (text) => new RegExp(text.replace(/[()?.+]/g, '\\$&').replace(/{{\w+}}/g, '.+'));
  const name =
    key instanceof RegExp ? key : pattern(i18n.getResource(language, 'translation', key));
  const roles = /(^|\.)tabs\./.test(key) ? ['tab'] : ['tab', 'button', 'checkbox', 'radio'];
  return roles
    .map((role) => page.getByRole(role, { name }))
    .reduce((one, other) => one.or(other))
    .first();
}

/** What a step does, and the name of the `sheet` that it opens, if any. */
function parseStep(step) {
  const [sheet, action] = step?.constructor === Object ? Object.entries(step)[0] : [null, step];
  return { sheet, action, taps: Boolean(action) && typeof action !== 'function' };
}

async function inspect(page, language, where) {
  await expect(
    page.locator('[role=progressbar]:not([aria-valuenow], [aria-hidden]):visible'),
  ).toHaveCount(0);
  await untilStill(page);
  await enlargeText(page, 1.3);
  const words = await visibleWords(page);
  const faults = [
    ...(await seriousFindings(page)),
    ...words.filter(({ broken, off }) => broken || off).map(({ word }) => `does not fit: ${word}`),
    ...words
      .filter(({ word }) => UNTRANSLATED[language].test(word.replace(KEPT_IN_URDU, '')))
      .map(({ word }) => `untranslated: ${word}`),
  ];
  expect.soft([...new Set(faults)], where).toEqual([]);
  if (process.env.SCREENSHOTS)
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${language}-${where.replace(/\W+/g, '-')}.png`,
    });
}

async function makeVisit(page, language, label, [link, ...steps]) {
  await page.goto(link);
  await expect(page.getByRole('main')).toBeVisible();
  await inspect(page, language, `${label} 00 ${link}`);
  for (const [turn, step] of steps.entries()) {
    const [{ sheet, action, taps }, next] = [step, steps[turn + 1]].map(parseStep);
    if (taps) await controlFor(page, language, action).tap();
    else await action(page, createLocale(language));
    if (sheet) await expect(page.getByRole('dialog'), sheet).toBeVisible();
    if (next.taps) await controlFor(page, language, next.action).waitFor();
    const where = `${label} ${String(turn + 1).padStart(2, '0')} ${sheet ?? (taps ? action : 'typed')}`;
    if (!WAYS_BACK.includes(action)) await inspect(page, language, where);
  }
}

for (const [language, theme] of Object.entries(THEMES)) {
  for (const [feature, { visits, pro = true, ...tour }] of Object.entries(TOURS)) {
    test(`the ${feature} screens hold (${language}, ${theme})`, async ({ page }) => {
      test.slow();
      const database = await (tour.database ?? awkwardAcademy)(language);
      await page.setViewportSize({ width: 320, height: 740 });
      await openApp(page, { database, language, theme, pro });
      page.on('filechooser', async (chooser) => {
        const buffer = page.url().endsWith('/import')
          ? awkwardFile(language)
          : await archiveOf(database);
        await chooser.setFiles({ name: '1', mimeType: 'application/octet-stream', buffer });
      });
      for (const [index, visit] of visits.entries())
        await makeVisit(page, language, `${feature} ${index}`, visit);
    });
  }
}

const VISITS = Object.values(TOURS).flatMap(({ visits }) => visits);
const filesIn = (folder) =>
  fs.readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.jsx'));

test('the tours reach every route', () => {
  const routes = filesIn('app')
    .filter((file) => /(^|\/)[^_+/][^/]*$/.test(file))
    .map((file) =>
      `/${file.replace(/\(\w+\)\//g, '').replace(/\/?index\.jsx|\.jsx/, '')}`.replace('[id]', '1'),
    );
  const visited = VISITS.map(([link]) => link.split('?')[0]);
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});

test('the tours open every sheet', () => {
  const code = ['app', 'src/components']
    .flatMap((folder) =>
      filesIn(folder).map((file) => fs.readFileSync(`${folder}/${file}`, 'utf8')),
    )
    .join('\n');
  const sheets = code
    .match(/(?<=openSheet\()[^,)]+/g)
    .join(' ')
    .match(/\b[A-Z][a-z]+[A-Z]\w+/g);
  const opened = VISITS.flat().map((step) => parseStep(step).sheet);
  expect(sheets.filter((sheet) => !opened.includes(sheet))).toEqual([]);
});

// Opening the app in Chromium, and finding things on it the way an owner would: by their words.
import fs from 'node:fs';
import { expect, test as plainTest } from '@playwright/test';
import { prepareProfile } from '../../../dev/prepared/profile.js';
import { TODAY } from '../../support/academy.js';

export { expect };

/** Any uncaught error or `console.error` in the page fails the test. */
export const test = plainTest.extend({
  faults: [
    async ({ page }, run) => {
      const faults = [];
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('console', (line) => line.type() === 'error' && faults.push(line.text()));
      await run(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export function setDay(page, day) {
  return page.clock.setSystemTime(new Date(`${day}T15:00:00+05:00`));
}

/** `database` is a gate to start from, or a SQLite file's bytes. It also takes `language`, `theme` and `pro`. */
export async function openApp(
  page,
  { database, today = database?.today ?? TODAY, path = '/', ...profile } = {},
) {
  const databaseUrl = database && '/prepared.db';
  if (database)
    await page.route(`**${databaseUrl}`, (route) =>
      route.fulfill({ body: database.connection?.database.serialize() ?? database }),
    );
  await prepareProfile(page, { databaseUrl, ...profile });
  await setDay(page, today);
  await page.goto(path);
  await expect(page.getByRole('main')).toBeVisible();
}

/** What is behind a sheet, a dialog or another screen has no role, so it is never found. */
export function control(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export function tap(page, name, role) {
  return control(page, name, role).tap();
}

/** Two quick touches at the middle of `target`, whatever comes to be there between them. */
export async function doubleTap(page, target) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  // However busy the machine is, the page sees a fifth of a second between them.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(500);
  await page.clock.runFor(200);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

/** Types into, or picks a value for, the fields with these labels. */
export async function fill(page, fields) {
  for (const [label, value] of Object.entries(fields)) {
    const reachable = page.locator(
      ':is(input, textarea, select):not([inert] *, [aria-hidden=true] *)',
    );
    const field = page.getByLabel(label, { exact: true }).and(reachable);
    if (await field.evaluate((element) => element.tagName === 'SELECT'))
      await field.selectOption({ label: value });
    else await field.fill(value);
  }
}

/** A labelled figure, such as "Outstanding Rs 2,000". */
export function expectFigure(page, name) {
  return expect(control(page, name, 'group').or(control(page, name))).toBeVisible();
}

/** Starts counting the touches that reach the page, and gives a way to read the count. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('touchstart', () => (window.taps += 1), true);
  });
  return () => page.evaluate(() => window.taps);
}

/** Drags a finger sideways from the middle of `target`. */
export async function swipe(page, target, distance) {
  const { x, y, width, height } = await target.boundingBox();
  const device = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= 10; step += 1) {
    await touch(step ? 'touchMove' : 'touchStart', [
      { x: x + width / 2 + (distance * step) / 10, y: y + height / 2 },
    ]);
  }
  // A finger that lifts while moving starts a fling, and Chromium spends the next tap stopping it.
  await page.waitForTimeout(200);
  await touch('touchEnd', []);
}

/** Marks a student in an open register. */
export function mark(page, student, kind) {
  return tap(control(page, student, 'radiogroup'), kind, 'radio');
}

/** Taps `button`, and answers the file dialog with a file of this `name` and these `bytes`. */
export async function pickFile(page, button, { name, bytes }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: bytes });
}

/** Taps `button`, and gives the `name` and `bytes` of the file that it downloads. */
export async function downloadFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
}

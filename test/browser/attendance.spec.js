// Registers, marks and rankings in Chromium.
import { CARTOON_COUNT } from '../../src/rules/cartoons.js';
import { aClass, aStudent, databaseAfter } from '../support/academy.js';
import {
  control,
  countTaps,
  doubleTap,
  expect,
  expectFigure,
  fill,
  mark,
  openApp,
  tap,
  test,
} from './support/app.js';

const CLASS = [aClass(), ...['Ali', 'Hira', 'Omar', 'Sana'].map((name) => aStudent(name))];

test('Acceptance 6: leave is left out of the percentage, for a student added today', async ({
  page,
}) => {
  await openApp(page, { database: await databaseAfter([aClass(), aStudent('Ali')]) });
  await tap(page, 'Take attendance');
  const days = { '06': 'Present', '07': 'Present', '08': 'Leave', '09': 'Present', 10: 'Absent' };
  for (const [day, kind] of Object.entries(days).sort()) {
    await fill(page, { Date: `2027-03-${day}` });
    await tap(page, /^A .* Not marked$/);
    await mark(page, 'Ali', kind);
    await tap(page, 'Save');
    await expect(control(page, 'All present')).toBeHidden();
  }
  await page.goto('/student/1');
  await tap(page, 'Attendance', 'tab');
  await expectFigure(page, 'Attendance so far 75%');
  await expect(control(page, '8 March, Leave', 'img')).toBeVisible();
});

test('Acceptance 12: with the network off everything saves, and no other host is ever asked', async ({
  page,
  context,
  baseURL,
}) => {
  const asked = new Set();
  const cartoons = [];
  context.on(
    'requestfinished',
    (request) => request.url().includes('/cartoons/') && cartoons.push(request),
  );
  context.on('request', (request) => asked.add(new URL(request.url()).origin));
  await openApp(page, { database: await databaseAfter([aClass()]) });
  // A phone has the cartoons installed; a browser has to finish fetching them.
  await expect.poll(() => cartoons.length).toBe(CARTOON_COUNT);
  await context.setOffline(true);

  await tap(page, 'Add student');
  await fill(page, { Name: 'Ali' });
  await tap(page, 'A · Rs 2,000', 'checkbox');
  await tap(page, 'Save');
  await expectFigure(page, 'Owes Rs 2,000');
  await tap(page, 'Add payment');
  await tap(page, 'Save Rs 2,000 cash');
  await tap(page, 'Done');
  await tap(page, 'Back');
  await tap(page, /Not marked$/);
  await tap(page, 'Save');
  await expect(control(page, /1 present$/)).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(control(page, /1 present$/)).toBeVisible();
  await expectFigure(page, 'Collected Rs 2,000');
  expect([...asked]).toEqual([baseURL]);
});

test('today’s register with two absent takes 4 taps', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(CLASS) });
  const taps = await countTaps(page);
  await tap(page, /Not marked$/);
  await mark(page, 'Hira', 'Absent');
  await mark(page, 'Sana', 'Absent');
  await tap(page, 'Save');
  await expect(page.getByRole('status')).toContainText('Saved');
  expect(await taps()).toBe(4);
  await page.goto('/');
  await expect(control(page, /2 present$/)).toBeVisible();
});

test('a register cannot be taken for tomorrow', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(CLASS), path: '/register?classId=1' });
  await expect(control(page, 'Next day')).toBeDisabled();
  await fill(page, { Date: '2027-03-11' });
  await expect(page.getByRole('alertdialog')).toContainText('Choose today or an earlier day.');
});

for (const [language, name] of [
  ['en', (end) => `Muhammad Abdul Rehman ${['Siddiqui', 'Qureshi'][end]}`],
  ['ur', (end) => `محمد عبدالرحمن ${['صدیقی', 'قریشی'][end]}`],
])
  test(`a register shows eight long names whole, and labels clear of their edges (${language})`, async ({
    page,
  }) => {
    const students = Array.from({ length: 12 }, (_, at) =>
      aStudent(name(at % 2), { roll: String(at + 1) }),
    );
    await openApp(page, {
      database: await databaseAfter([aClass(), ...students]),
      path: '/register?classId=1',
      language,
    });
    const eighth = page.getByRole('radiogroup').nth(7);
    await expect(eighth).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(name(1), { exact: true }).nth(3)).toBeInViewport({ ratio: 1 });
    for (const segment of await eighth.getByRole('radio').all()) {
      const { width, height, label } = await segment.evaluate((element) => {
        const words = new Range();
        words.selectNodeContents(element.firstElementChild);
        return {
          ...element.getBoundingClientRect().toJSON(),
          label: words.getBoundingClientRect().width,
        };
      });
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      expect(width - label).toBeGreaterThanOrEqual(8);
    }
  });

test('a double tap on Save does not close the screen that it opens', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(CLASS) });
  await tap(page, /Not marked$/);
  await mark(page, 'Hira', 'Absent');
  await doubleTap(page, control(page, 'Save'));
  await tap(page, 'Done');
  await expect(control(page, /3 present$/)).toBeVisible();
});

test('a double tap on Back goes back once, and on an arrow steps twice', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(CLASS) });
  await tap(page, 'Take attendance');
  await tap(page, /Not marked$/);
  await expect(control(page, 'All present')).toBeVisible();
  await doubleTap(page, control(page, 'Back'));
  await doubleTap(page, control(page, 'Previous day'));
  await expect(page.getByText('Monday, 8 March')).toBeVisible();
});

test('a saved register never flashes its old marks as it closes', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(CLASS), path: '/register?classId=1' });
  await mark(page, 'Hira', 'Absent');
  const absent = control(control(page, 'Hira', 'radiogroup'), 'Absent', 'radio');
  await expect(absent).toBeChecked();
  await absent.evaluate((button) => {
    window.flashed = false;
    new MutationObserver(() => (window.flashed = true)).observe(button, {
      attributeFilter: ['aria-checked'],
    });
  });
  await tap(page, 'Save');
  await expect(control(page, 'Notify absentees', 'heading')).toBeVisible();
  expect(await page.evaluate(() => window.flashed)).toBe(false);
});

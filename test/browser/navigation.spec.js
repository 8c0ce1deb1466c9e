// Moving between screens and sheets.
import { aClass, aStudent, databaseAfter } from '../support/academy.js';
import { control, expect, openApp, tap, test } from './support/app.js';

test('a screen opened straight after Back stays open when the browser is slow to go back', async ({
  page,
}) => {
  await openApp(page, { database: await databaseAfter([aClass(), aStudent('Ali')]) });
  await page.evaluate(() => {
    const go = history.go.bind(history);
    history.go = (steps) => setTimeout(go, 700, steps);
    window.wentBack = new Promise((resolve) => addEventListener('popstate', () => resolve()));
  });

  await tap(page, 'Take attendance');
  await tap(page, 'Back');
  await tap(page, /^Due Rs/);
  await page.evaluate(() => window.wentBack);

  await expect(page).toHaveURL(/dues/);
  await expect(control(page, 'Due', 'heading')).toBeVisible();
  await page.goBack();
  await expect(control(page, 'Add student')).toBeVisible();
});

test('with animations on, a sheet slides fully into view and out again', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page, { database: await databaseAfter([aClass(), aStudent('Ali')]), path: '/pay' });
  await tap(page, /^Ali/);
  await expect(control(page, 'Save Rs 2,000 cash')).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');
  await expect(page.getByText('This pays')).toHaveCount(0);
});

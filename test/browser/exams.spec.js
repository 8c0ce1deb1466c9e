// Tests and rankings in Chromium.
import { aClass, aStudent, databaseAfter } from '../support/academy.js';
import { control, expect, expectFigure, fill, openApp, tap, test } from './support/app.js';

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
  const rows = control(page, /^(Rank \d|Unranked)/);
  await expect(rows).toHaveText(['1Omar40/5080%', '1Sana40/5080%', '3Ali30/5060%', '—HiraAbsent']);
  await expectFigure(page, 'Class average 36.67/50 · 73%');
  await tap(page, 'Back');
  await expect(control(page, /^Algebra .* 4 marked$/)).toBeVisible();
});

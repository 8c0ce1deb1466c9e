// How much React draws again, which unlike time is the same on every machine.
import { installRenderCounter } from '../../dev/bench/renders.js';
import { sampleDatabase } from '../support/academy.js';
import { control, expect, openApp, tap, test } from './support/app.js';

// The navigators' own redraws come to about half of this. A list of students is over a thousand.
const FEW = 200;

test('a screen is not drawn again when a sheet or another screen covers it', async ({ page }) => {
  await page.addInitScript(() => sessionStorage.setItem('countRenders', 'yes'));
  await page.addInitScript(installRenderCounter);
  await openApp(page, {
    database: await sampleDatabase({ students: 28, months: 2 }),
    path: '/class/1',
  });
  async function redrawsOf(name, shown) {
    await page.evaluate(() => (window.renders = 0));
    await tap(page, name);
    await expect(shown).toBeVisible();
    return page.evaluate(() => window.renders);
  }
  await expect(page.getByRole('button', { name: /^Add payment: / }).nth(12)).toBeAttached();

  const underSheet = await redrawsOf('More actions', control(page, 'Fee sheet'));
  await tap(page, 'Close');
  await expect(page.getByText('Fee sheet')).toHaveCount(0);
  const underScreen = await redrawsOf('Add existing', page.getByText('Add existing students'));
  for (const redraws of [underSheet, underScreen]) {
    expect(redraws).toBeGreaterThan(0);
    expect(redraws).toBeLessThan(FEW);
  }
});

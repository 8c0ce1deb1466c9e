// The free limit and the paywall in Chromium, against the local purchases.
import { aClass, databaseAfter, manyStudents } from '../support/academy.js';
import { control, expect, fill, openApp, setDay, tap, test } from './support/app.js';

const fullDatabase = () => databaseAfter([aClass(), ...manyStudents(30)]);

function purchasesWill(page, behaviour) {
  return page.evaluate((how) => globalThis.localStore.behave(how), behaviour);
}

test('Acceptance 8: the 31st student opens the paywall, until one is marked left', async ({
  page,
}) => {
  await openApp(page, { database: await fullDatabase(), path: '/students' });
  await tap(page, 'Add');
  await expect(page.getByText('The free plan holds 30 active students.')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, /^Student 001/);
  await tap(page, 'More actions');
  await tap(page, 'Mark left');
  await tap(page, 'Yes, mark left');
  await tap(page, 'Back');
  await tap(page, 'Add');
  await fill(page, { Name: 'Zain' });
  await tap(page, 'Save');
  await expect(control(page, 'Zain', 'heading')).toBeVisible();
});

for (const [product, status] of Object.entries({
  Monthly: 'Pro until 10 April 2027',
  Yearly: 'Pro until 10 March 2028',
  Lifetime: 'Pro for life',
})) {
  test(`buying ${product} goes on to the form, removes the banner and outlasts a reload`, async ({
    page,
  }) => {
    await openApp(page, { database: await fullDatabase() });
    await expect(page.getByText('Advertisement')).toBeVisible();
    await tap(page, 'Add student');
    await tap(page, new RegExp(`^${product} .* Rs`), 'radio');
    await tap(page, 'Purchase');
    await expect(control(page, 'Add student', 'heading')).toBeVisible();
    await tap(page, 'Back');
    await expect(control(page, 'Take attendance')).toBeVisible();
    await expect(page.getByText('Advertisement')).toHaveCount(0);
    await page.goto('/settings');
    await expect(page.getByText(status)).toBeVisible();
  });
}

test('Restore purchases brings back what the store knows of', async ({ page }) => {
  await openApp(page, { database: await fullDatabase(), path: '/settings', pro: true });
  await purchasesWill(page, 'offline');
  await page.evaluate(() => localStorage.removeItem('qalamdan/entitlement'));
  await page.reload();
  await expect(control(page, /^Get Pro/)).toBeVisible();
  await purchasesWill(page, 'normal');
  await tap(page, 'Restore purchases');
  await expect(page.getByText('Pro for life')).toBeVisible();
});

const SETBACKS = {
  cancel: [],
  refuse: [/refused the purchase/],
  slow: [/not answering.*try again/],
  unreachable: [/not answering.*try again/],
  offline: [/no internet/],
};

for (const [behaviour, messages] of Object.entries(SETBACKS)) {
  test(`a purchase that meets "${behaviour}" changes nothing`, async ({ page }) => {
    await openApp(page, { database: await fullDatabase(), path: '/settings' });
    await tap(page, /^Get Pro/);
    await expect(control(page, 'Purchase')).toBeVisible();
    await purchasesWill(page, behaviour);
    await tap(page, 'Purchase');
    await page.clock.fastForward(11_000);
    await expect(control(page, 'Purchase')).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveText(messages);
    await tap(page, 'Back');
    await expect(control(page, /^Get Pro/)).toBeVisible();
  });
}

test('the paywall waits while the owner takes 18 s to pay, and sells nothing else meanwhile', async ({
  page,
}) => {
  await openApp(page, { database: await fullDatabase(), path: '/settings' });
  await purchasesWill(page, 'linger');
  await tap(page, /^Get Pro/);
  await tap(page, 'Purchase');
  await expect(control(page, 'Waiting for the store')).toBeVisible();
  await page.clock.fastForward(11_000);
  await expect(control(page, 'Waiting for the store')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(control(page, /^Monthly/, 'radio')).toBeDisabled();
  await page.clock.fastForward(7000);
  await expect(page.getByText('Pro until 10 March 2028')).toBeVisible();
});

test('offline, Pro stays even past its expiry, and ends only when the store says so', async ({
  page,
}) => {
  await openApp(page, { database: await fullDatabase(), path: '/settings' });
  await tap(page, /^Get Pro/);
  await tap(page, /^Monthly/, 'radio');
  await tap(page, 'Purchase');
  await expect(page.getByText('Pro until 10 April 2027')).toBeVisible();
  await purchasesWill(page, 'offline');
  await setDay(page, '2027-04-20');
  await page.reload();
  await expect(page.getByText('Last checked with the store on 10 March 2027')).toBeVisible();
  await purchasesWill(page, 'normal');
  await page.reload();
  await expect(control(page, /^Get Pro/)).toBeVisible();
});

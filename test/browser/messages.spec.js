// Messages to parents, their templates and bulk reminders, in Chromium.
import { saveRegister } from '../../src/data/attendance/registers.js';
import { createTest, saveTestMarks } from '../../src/data/exams/tests.js';
import { TODAY, aPayment, aStudent } from '../support/academy.js';
import {
  AWKWARD_NAME,
  REMINDER_FOR_ALI,
  aSibling,
  overdueDatabase,
  siblingDatabase,
} from '../support/messages.js';
import { control, countTaps, expect, fill, mark, openApp, swipe, tap } from './support/app.js';
import { test } from './support/outbox.js';

test('Acceptance 9: a reminder opens with the name and 1500 filled in, and nothing is sent', async ({
  page,
  outbox,
}) => {
  await openApp(page, { database: await overdueDatabase(), path: '/student/1' });
  await expect(control(page, 'Send reminder')).toBeEnabled();
  await expect(page.getByText(/opened in/)).toHaveCount(0);
  expect(await outbox.waiting('links')).toBe(0);
  await tap(page, 'Send reminder');
  expect(await outbox.nextMessage()).toEqual({
    to: 'https://wa.me/923000000001',
    text: REMINDER_FOR_ALI,
  });
  await expect(page.getByText(/Reminder opened in WhatsApp · Today/)).toBeVisible();
});

test('Acceptance 11: in Urdu the layout is right to left and the templates are Urdu', async ({
  page,
}) => {
  await openApp(page, { database: await overdueDatabase(), path: '/more' });
  await tap(page, 'Settings');
  await tap(page, 'اردو', 'radio');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await tap(page, 'واپس');
  await tap(page, 'پیغامات کے نمونے');
  await expect(page.getByText(/^السلام علیکم/)).toHaveCount(4);
  await expect(page.getByText(/Assalam/)).toHaveCount(0);
  expect((await control(page, 'واپس').boundingBox()).x).toBeGreaterThan(280);
});

test('a swipe sends a reminder with the name exactly as it was typed', async ({ page, outbox }) => {
  await openApp(page, {
    database: await overdueDatabase([aSibling(AWKWARD_NAME, 1)]),
    path: '/students',
  });
  await swipe(page, page.getByRole('button', { name: AWKWARD_NAME }), -160);
  await tap(page, 'Send reminder');
  expect((await outbox.nextMessage()).text).toContain(`Rs 1500 is due for ${AWKWARD_NAME} (`);
});

test('one reminder covers the family, and a child who has paid cannot be reminded', async ({
  page,
  outbox,
}) => {
  await openApp(page, {
    database: await siblingDatabase([aSibling('Omar', 1), aPayment('Omar', 1500)]),
    path: '/student/3',
  });
  await expect(control(page, 'Send reminder')).toBeDisabled();
  await expect(page.getByText('Nothing owed')).toBeVisible();
  await tap(page, /Family owes/);
  await tap(page, 'Send one reminder for the family');
  expect((await outbox.nextMessage()).text).toMatch(/Rs 3000 is due for Ali, Sara .* Rs 6000/s);
});

test('an unusable number leads to the form, and the PDF can still be shared', async ({
  page,
  outbox,
}) => {
  await openApp(page, {
    database: await overdueDatabase([aStudent('Ali', { phone: '123' })]),
    path: '/student/1',
  });
  await expect(control(page, 'Send reminder')).toBeDisabled();
  await tap(page, 'Share statement');
  await expect.poll(() => outbox.waiting('pdfs')).toBe(1);
  await tap(page, /Add a valid phone number/);
  await fill(page, { Phone: '۰۳۰۰۰۰۰۰۰۰۱' });
  await tap(page, 'Save');
  await tap(page, 'Send reminder');
  expect((await outbox.nextMessage()).to).toBe('https://wa.me/923000000001');
});

test('a blocked tab is owned up to, and nothing is logged', async ({ page }) => {
  await page.addInitScript(() => (window.open = () => null));
  await openApp(page, { database: await overdueDatabase(), path: '/student/1' });
  await tap(page, 'Send reminder');
  await expect(page.getByRole('alertdialog')).toContainText('The browser blocked the message');
  await tap(page, 'OK');
  await expect(page.getByText(/opened in/)).toHaveCount(0);
});

test('absentees and results are ticked once their message is opened', async ({ page, outbox }) => {
  const database = await siblingDatabase();
  await database.write(createTest, { title: 'Algebra', classId: 1, date: TODAY, maxMarks: 50 });
  await database.write(saveTestMarks, 1, { 1: '40', 2: '35' });
  await openApp(page, { database, path: '/register?classId=1' });
  for (const name of ['Ali', 'Sara']) await mark(page, name, 'Absent');
  await tap(page, 'Save');
  await tap(page, 'Notify: Sara');
  expect((await outbox.nextMessage()).text).toContain('Sara was absent from A on 10 March 2027.');
  await expect(control(page, 'Opened: Sara')).toBeVisible();
  await expect(page.getByText('1 of 2 opened')).toBeVisible();

  await page.goto('/tests/1');
  await tap(page, 'Send result: Ali');
  expect((await outbox.nextMessage()).text).toContain(
    'Test: Algebra\nDate: 10 March 2027\nMarks: 40/50',
  );
  await expect(control(page, 'Opened: Ali')).toBeVisible();
  await expect(control(page, 'Send result: Sara')).toBeVisible();
});

test('bulk reminders open one message a parent, skip, and carry on after a reload', async ({
  page,
  outbox,
}) => {
  const children = [
    aSibling('Ali', 1),
    aSibling('Bilal', 2),
    aSibling('Hira', 3),
    aSibling('Omar', 4),
    aSibling('Sara', 1),
    aStudent('Zain'),
  ];
  await openApp(page, { database: await overdueDatabase(children), path: '/reminders', pro: true });
  await expect(control(page, /^Zain/, 'checkbox')).toBeDisabled();
  await tap(page, /^Omar/, 'checkbox');
  await tap(page, 'Start reminders');
  await tap(page, 'Open in WhatsApp');
  expect((await outbox.nextMessage()).text).toContain('Rs 3000 is due for Ali, Sara');
  await expect(page.getByText('Parent 2 of 3')).toBeVisible();
  await tap(page, 'Skip');
  await expect(page.getByText('Parent 3 of 3')).toBeVisible();

  await page.reload();
  await tap(page, 'Open in WhatsApp');
  expect((await outbox.nextMessage()).to).toBe('https://wa.me/923000000003');
  await expect(page.getByText('2 opened, 1 skipped')).toBeVisible();
  await tap(page, 'Done');
  await tap(page, 'More', 'tab');
  await tap(page, 'Bulk reminders');
  await expect(control(page, /Reminded: Today/, 'checkbox')).toHaveText([/Ali/, /Hira/, /Sara/]);
});

async function doubleTap(page, name) {
  await control(page, name).tap({ trial: true });
  const { x, y, width, height } = await control(page, name).boundingBox();
  const spot = [x + width * 0.75, y + height / 2];
  await page.touchscreen.tap(...spot);
  await page.touchscreen.tap(...spot);
}

test('a double tap on Start or on Skip is one step', async ({ page, outbox }) => {
  const children = [aSibling('Ali', 1), aSibling('Bilal', 2), aSibling('Hira', 3)];
  await openApp(page, { database: await overdueDatabase(children), path: '/reminders', pro: true });
  await doubleTap(page, 'Start reminders');
  await expect(page.getByText('Parent 1 of 3')).toBeVisible();
  await doubleTap(page, 'Skip');
  await expect(page.getByText('Parent 2 of 3')).toBeVisible();
  await tap(page, 'Open in WhatsApp');
  expect((await outbox.nextMessage()).text).toContain('is due for Bilal');
});

test('absentees are told one after another', async ({ page, outbox }) => {
  const database = await siblingDatabase();
  await database.write(saveRegister, 1, TODAY, { 1: 'absent', 2: 'absent' });
  await openApp(page, { database, path: '/absentees?classId=1' });
  await tap(page, 'Notify all, one by one');
  for (const name of ['Ali', 'Sara']) {
    await expect(page.getByText(`${name} was absent`)).toBeVisible();
    await tap(page, 'Open in WhatsApp');
    expect((await outbox.nextMessage()).text).toContain(`${name} was absent`);
  }
  await tap(page, 'Done');
  await expect(page.getByText('2 of 2 opened')).toBeVisible();
});

test('a promise takes 3 taps from a reminder’s row', async ({ page }) => {
  await openApp(page, { database: await overdueDatabase(), path: '/reminders', pro: true });
  const taps = await countTaps(page);
  await tap(page, /Will pay on…: Ali/);
  await tap(page, '1 March', 'radio');
  await tap(page, 'Save');
  await expect(control(page, /Will pay on 1 March: Ali/)).toBeVisible();
  await expect(control(page, /^Ali/, 'checkbox')).not.toBeChecked();
  expect(await taps()).toBe(3);
});

test('a part payment leads to a promise, which the student’s page then shows', async ({ page }) => {
  await openApp(page, { database: await overdueDatabase(), path: '/student/1' });
  await tap(page, 'Add payment');
  await fill(page, { Amount: '500' });
  await tap(page, /^Save Rs/);
  await tap(page.getByRole('dialog'), 'Will pay on…');
  await fill(page, { 'Will pay on': '2027-03-15' });
  await tap(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Payment saved' })).toContainText(
    'Will pay on 15 March',
  );
  await tap(page, 'Done');
  await expect(control(page, 'Will pay on 15 March')).toBeVisible();
});

test('sharing tomorrow’s holiday with a group takes 3 taps', async ({ page, outbox }) => {
  await openApp(page, { database: await siblingDatabase() });
  const taps = await countTaps(page);
  await tap(page, 'More', 'tab');
  await tap(page, 'Notice to parents');
  await tap(page, 'Share to a group');
  expect(await outbox.nextMessage()).toEqual({
    to: 'https://wa.me/',
    text: expect.stringContaining('There will be no lessons on Thursday 11 March.'),
  });
  expect(await taps()).toBe(3);
});

test('the owner rewords a template, sets messages to Urdu by SMS, and resets it', async ({
  page,
  outbox,
}) => {
  await openApp(page, { database: await overdueDatabase(), path: '/templates' });
  await tap(page, 'SMS', 'radio');
  await tap(page, 'اردو', 'tab');
  await tap(page, 'Send messages in Urdu');
  await expect(page.getByText(/^السلام علیکم/)).toHaveCount(4);
  await tap(page, /^Fee reminder/);
  await fill(page, { Message: 'فیس {fee}' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('{fee} cannot be filled in');
  for (let letters = '{fee}'.length; letters > 0; letters -= 1)
    await control(page, 'Message', 'textbox').press('Backspace');
  await tap(page, 'Insert Amount');
  await expect(page.getByRole('dialog').getByText('فیس Rs 1500')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByText('Your wording')).toBeVisible();

  await page.goto('/student/1');
  await tap(page, 'Send reminder');
  expect(await outbox.nextMessage()).toEqual({ to: 'sms:+923000000001', text: 'فیس Rs 1500' });
  await expect(page.getByText(/Reminder opened in SMS/)).toBeVisible();

  await page.goto('/templates');
  await tap(page, 'اردو', 'tab');
  await tap(page, /^Fee reminder/);
  await tap(page, 'Reset to the standard wording');
  await tap(page, 'Save');
  await expect(page.getByText('Your wording')).toBeHidden();
});

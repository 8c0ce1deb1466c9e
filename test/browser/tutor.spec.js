// A home tutor in Chromium. The two months' figures come from this sum, with 10 days of grace:
//
//            Joins   Fee day   March   April   Billed    Paid    Owes
//   Ayesha  10 Mar        10   3,000   3,000    6,000   5,000   1,000   overdue from 21 April
//   Bilal   20 Mar        20   1,500   4,000    5,500   1,500   4,000   March is lowered at admission
//                              4,500   7,000   11,500   6,500   5,000
import { createLocale } from '../../src/i18n/locale.js';
import { TODAY } from '../support/academy.js';
import { aTutoredStudent, tutorDatabase } from '../support/tutor.js';
import { control, countTaps, expect, fill, mark, openApp, setDay, tap } from './support/app.js';
import { test } from './support/outbox.js';
import { ownerAt } from './support/owner.js';
import { typeInto } from './support/typing.js';

const NAMES = { en: ['Ayesha', 'Bilal'], ur: ['عائشہ', 'بلال'] };

test('a tutor gets from the first screen to a first student in seven taps', async ({ page }) => {
  await openApp(page);
  const taps = await countTaps(page);
  await tap(page, 'A home tutor', 'radio');
  await typeInto(page, 'Your name, as parents see it', 'Miss Hina');
  await tap(page, 'Get started');
  await tap(page, 'Add student');
  await typeInto(page, 'Name', 'Ayesha', { focused: true });
  await typeInto(page, 'Phone', '03000000001');
  await typeInto(page, 'Monthly fee', '3000');
  await tap(page, 'Save');
  await expect(control(page, 'March 2027 Rs 3,000 Pending')).toBeVisible();
  expect(await taps()).toBe(7);
});

test('today’s lesson is one tap, with no scrolling', async ({ page }) => {
  await openApp(page, {
    database: await tutorDatabase([aTutoredStudent('Ayesha', { feeDay: 10 })]),
  });
  const taps = await countTaps(page);
  const tick = control(page, 'Today’s lesson: Ayesha', 'checkbox');
  await expect(tick).toBeInViewport({ ratio: 1 });
  await tick.tap();
  await expect(tick).toBeChecked();
  expect(await taps()).toBe(1);
  await page.reload();
  await expect(page.getByText('1 lesson in March')).toBeVisible();
});

for (const language of ['en', 'ur']) {
  const [ayesha, bilal] = NAMES[language];

  test(`set-up shows Restore, the date and the country with no scrolling (${language})`, async ({
    page,
  }) => {
    const { t, date } = createLocale(language);
    await page.setViewportSize({ width: 360, height: 740 });
    await openApp(page, { language });
    for (const part of [
      control(page, t('restore.start')),
      page.getByText(date(TODAY)),
      page.getByLabel(t('academy.country')),
      page.getByLabel(t('academy.graceDays')),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
  });

  test(`a tutor’s two months add up (${language})`, async ({ page, outbox }) => {
    test.slow();
    const { t, press, open, type, sees, collects, rupees, monthName, isolate } = ownerAt(
      page,
      language,
    );
    const lessons = (count, month) =>
      page.getByText(t('lessons.inMonth', { count, month: monthName(month) }));
    const dueToday = (name, amount) =>
      control(page, t('dueToday.line', { who: isolate(name), amount: rupees(amount) }));
    async function on(day) {
      await setDay(page, day);
      await page.goto('/');
    }
    async function teaches(name) {
      const tick = control(page, t('lessons.mark', { name }), 'checkbox');
      await tick.tap();
      await expect(tick).toBeChecked();
    }
    async function admits(name, phone, fee, firstFee) {
      await press('students.add');
      await type({ 'student.name': name, 'student.phone': phone, 'classes.fee': fee });
      if (firstFee) {
        const month = monthName('2027-03');
        await tap(page, t('admission.changeFirst', { month }));
        await fill(page, { [t('admission.firstFee', { month })]: firstFee });
      }
      await press('common.save');
      await expect(control(page, t('student.edit'))).toBeVisible();
      await press('common.back');
    }
    function expectNoClassIn(text) {
      expect(text).not.toMatch(new RegExp(`${t('classes.one')}|undefined|null|[{}]`, 'i'));
    }

    await test.step('March', async () => {
      await openApp(page, { today: '2027-03-10', language, pro: true });
      await open(t('onboarding.tutor'), 'radio');
      await type({ 'academy.tutorName': 'Miss Hina' });
      await press('onboarding.begin');
      await admits(ayesha, '0300-0000001', '3000');
      await teaches(ayesha);
      await collects(ayesha, 3000);

      await on('2027-03-20');
      await admits(bilal, '0300-0000002', '4000', '1500');
      await teaches(ayesha);
      await teaches(bilal);
      await expect(lessons(2, '2027-03')).toBeVisible();
      await sees({ due: 4500, collected: 3000, outstanding: 1500 });
      await collects(bilal, 1500);
    });

    await test.step('April’s fees fall due on each one’s own day', async () => {
      await on('2027-04-10');
      await expect(lessons(0, '2027-04')).toHaveCount(2);
      await expect(dueToday(ayesha, 3000)).toBeVisible();
      await teaches(ayesha);
      await collects(ayesha, 2000);

      await on('2027-04-20');
      await expect(dueToday(bilal, 4000)).toBeVisible();
      await press('tabs.students');
      await expect(control(page, `${t('status.pending')} 2`, 'radio')).toBeVisible();

      await on('2027-04-21');
      await sees({ due: 7000, collected: 2000, outstanding: 5000 });
      await press('tabs.students');
      await expect(control(page, `${t('status.overdue')} 1`, 'radio')).toBeVisible();
      await press('tabs.index');
    });

    await test.step('an absence notice names no class', async () => {
      await press('attendance.take');
      await mark(page, bilal, t('attendance.absent'));
      await press('attendance.notify');
      await open(`${t('messages.notify')}: ${bilal}`);
      const { to, text } = await outbox.nextMessage();
      expect(to).toContain('923000000002');
      expect(text.split(bilal)).toHaveLength(2);
      expectNoClassIn(text);
    });

    await test.step('nor does a result card', async () => {
      await page.goto('/tests');
      await press('tests.add');
      await type({ 'tests.title': 'Fractions', 'tests.maxMarks': '20' });
      await press('common.save');
      await fill(page, { [`${t('tests.marks')}: ${ayesha}`]: '18' });
      await press('common.save');
      await open(`${t('resultCards.one')}: ${ayesha}`);
      const { text } = await outbox.nextPdf();
      expect(text).toMatch(/18\s*\/\s*20/);
      expectNoClassIn(text);
    });
  });
}

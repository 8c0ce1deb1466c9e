// Three months of an academy, from its spreadsheet to a new phone. The figures come from this sum:
//
//            Before   March  April    May   Billed     Paid   Owes
//   Ali       1,000   2,000  2,400  2,400    7,800    7,800      0
//   Sara          -   1,500  1,900  1,900    5,300    5,300      0   Rs 500 off
//   Omar      3,000   1,500      -  1,500    6,000    5,000  1,000   away in April
//   Hira          -   2,000  2,400  2,400    6,800    5,000  1,800
//   Zain          -   3,650  3,510  3,510   10,670    7,160  3,510   10% off, Rs 500 admission
//             4,000  10,650 10,210 11,710   36,570   30,260  6,310
import { csvFile } from '../support/spreadsheets.js';
import {
  control,
  downloadFile,
  expect,
  expectFigure,
  fill,
  openApp,
  pickFile,
  setDay,
} from './support/app.js';
import { test } from './support/outbox.js';
import { ownerAt } from './support/owner.js';

const NAMES = {
  en: 'Ali Sara Omar Hira Zain Maths Physics Algebra Name,Mobile,Class,Fee,Dues',
  ur: 'علی سارہ عمر حرا زین ریاضی فزکس الجبرا نام,موبائل,کلاس,فیس,بقایا',
};
const MAY = { due: 11_710, collected: 11_200, outstanding: 6310 };

for (const language of ['en', 'ur']) {
  const [ali, sara, omar, hira, zain, maths, physics, algebra, headings] =
    NAMES[language].split(' ');

  test(`a whole term adds up (${language})`, async ({ page, outbox, browser }) => {
    test.slow();
    const { t, press, open, type, sees, collects, takesRegister, visits, ...locale } = ownerAt(
      page,
      language,
    );

    await test.step('move in from a spreadsheet', async () => {
      await openApp(page, { today: '2027-03-03', language });
      await type({ 'academy.name': 'Roshni' });
      await press('onboarding.begin', 'tabs.students', 'settings.importStudents');
      const spreadsheet = csvFile(
        headings,
        `${ali},0300-0000001,${maths},2000,1000`,
        `${sara},0300-0000001,${maths},1500,0`,
        `${omar},0300-0000002,${physics},1500,3000`,
        `${hira},0300-0000003,${maths},2000,0`,
      );
      await pickFile(page, t('import.choose'), spreadsheet);
      await expect(page.getByText(omar)).toBeVisible();
      await press('import.next');
      await expect(page.getByText(t('import.timetableHint'))).toBeVisible();
      await press('import.next');
      await open(t('import.withBalances.now'), 'radio');
      await open(t('import.import', { count: 4 }));
      await sees({ due: 7000, arrears: 4000 });
    });

    await test.step('admit and collect', async () => {
      await press('students.add');
      for (const name of [maths, physics]) await open(name, 'checkbox');
      await open(t('student.discounts.percent'), 'radio');
      await type({ 'student.name': zain, 'student.percentOff': '10', 'admission.fee': '500' });
      await press('common.save');
      await expectFigure(page, `${t('fees.owed')} ${locale.rupees(3650)}`);
      await press('common.back');
      await collects(ali, 3000);
      await collects(sara, 1500);
      await collects(hira, 5000);
      await collects(zain, 2000);
      await sees({ due: 10_650, collected: 11_500, outstanding: 3150, arrears: 3000 });
    });

    await test.step('remind, take a register and set a test', async () => {
      await setDay(page, '2027-03-19');
      await expect(control(page, t('home.overdue', { students: 2 }))).toBeVisible();
      await visits('tabs.students', omar, () => press('messages.remind'));
      expect((await outbox.nextMessage()).text).toContain('Rs 4500');
      await takesRegister(maths, ali);
      await visits('tabs.more', t('more.tests'), async () => {
        await press('tests.add');
        await type({ 'tests.title': algebra, 'classes.one': maths, 'tests.maxMarks': '50' });
        await press('common.save');
        for (const [name, marks] of Object.entries({
          [ali]: 20,
          [sara]: 45,
          [hira]: 40,
          [zain]: 31.5,
        }))
          await fill(page, { [`${t('tests.marks')}: ${name}`]: String(marks) });
        await press('common.save');
        await expect(control(page, /\d\/50/)).toContainText([sara, hira, zain, ali]);
        await press('common.back');
      });
    });

    await test.step('raise a fee from April', async () => {
      await visits('tabs.classes', maths, async () => {
        await press('classes.edit');
        await type({ 'classes.fee': '2400' });
        await press('common.save', 'reprice.later');
        await expect(control(page, t('classes.edit'))).toBeVisible();
      });
      await sees({ due: 10_650 });
      await setDay(page, '2027-04-02');
      await sees({ due: 11_710, collected: 0, outstanding: 9310, arrears: 6150 });
    });

    await test.step('lose a student', async () => {
      await visits('tabs.students', omar, async () => {
        await press('common.moreActions', 'leaving.mark');
        await open(locale.rupees(1500), 'checkbox');
        await press('leaving.confirm');
      });
      await collects(ali, 2400);
      await collects(zain, 5160);
      await takesRegister(maths);
      await sees({ due: 10_210, collected: 7560, outstanding: 1900, arrears: 4500 });
    });

    await test.step('get them back in May', async () => {
      await setDay(page, '2027-05-04');
      await sees({ collected: 0, due: 10_210 });
      await press('tabs.students');
      await open(t('status.left'), 'radio');
      await open(omar);
      await press('common.moreActions');
      await open(t('leaving.restore'));
      await press('common.back', 'tabs.index');
      await collects(omar, 5000);
      await collects(sara, 6200, { family: true });
      await takesRegister(maths);
      await sees(MAY);
    });

    await test.step('close the month', async () => {
      await visits('tabs.more', t('more.expenses'), async () => {
        await press('common.add');
        await type({ 'common.amount': '3000' });
        await press('common.save');
      });
      await visits('tabs.more', t('more.reports'), async () => {
        await press('pro.purchase');
        await sees({ ...MAY, expenses: 3000, net: 8200 });
        await press('pdf.share');
        expect((await outbox.nextPdf()).text).toContain('Rs 8,200');
      });
    });

    await test.step('move to a new phone', async () => {
      await press('tabs.more', 'more.settings');
      await open(t('backup.title'));
      const backup = await downloadFile(page, t('backup.now'));
      const newPhone = await browser.newPage();
      const owner = ownerAt(newPhone, language);
      await openApp(newPhone, { today: '2027-05-31' });
      await pickFile(newPhone, 'Restore a backup', backup);
      await control(newPhone, 'Restore').tap();
      await owner.press('common.done');
      await owner.sees(MAY);
      await owner.collects(hira, 1800);
      await owner.sees({ collected: 13_000, outstanding: 4510 });
      await owner.press('tabs.collection');
      await expect(newPhone.getByText(t('payments.receipt', { number: 9 }))).toBeVisible();
      await owner.visits('tabs.students', ali, async () => {
        await owner.press('student.tabs.attendance');
        await expectFigure(newPhone, `${t('attendance.rate')} ${locale.percent(67)}`);
      });
      await newPhone.close();
    });
  });
}

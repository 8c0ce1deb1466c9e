// Three months of an academy, from its spreadsheet to a new phone. The figures come from this sum:
//
//            Before   March  April    May   Billed     Paid   Owes
//   Ali       1,000   2,000  2,400  2,400    7,800    7,800      0
//   Sara          -   1,500  1,900  1,900    5,300    5,300      0   an agreed fee
//   Omar      3,000   1,500      -  1,500    6,000    5,000  1,000   away in April
//   Hira          -   2,000  2,400  2,400    6,800    5,000  1,800
//   Zain          -   3,650  3,510  3,510   10,670    7,160  3,510   10% off, Rs 500 admission
//             4,000  10,650 10,210 11,710   36,570   30,260  6,310
//
// Asif gets 40% of what is paid of the Maths fees. Maths is 1,800 of Zain's fee, and then 2,160.
//
//             Ali    Sara    Hira    Zain     Paid    Share
//   March   2,000   1,500   2,000   1,800    7,300    2,920
//   April   2,400   1,900   2,400   2,160    8,860    3,544
//   May     2,400   1,900     600       0    4,900    1,960
//                                           21,060    8,424
import fs from 'node:fs';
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
  en: 'Ali Sara Omar Hira Zain Asif Maths Physics Algebra Geometry Final Name,Mobile,Class,Fee,Dues',
  ur: 'علی سارہ عمر حرا زین آصف ریاضی فزکس الجبرا جیومیٹری سالانہ نام,موبائل,کلاس,فیس,بقایا',
};
const MAY = { due: 11_710, collected: 11_200, outstanding: 6310 };

function releasedDatabase() {
  // These two bytes mark a file in WAL mode, which SQLite cannot open from memory.
  return fs.readFileSync('test/cases/released/schema-1.db').fill(1, 18, 20);
}

for (const language of ['en', 'ur']) {
  const [ali, sara, omar, hira, zain, asif, maths, physics, algebra, geometry, final, headings] =
    NAMES[language].split(' ');

  test(`a whole term adds up (${language})`, async ({ page, outbox, browser }) => {
    test.slow();
    const {
      t,
      press,
      open,
      type,
      sees,
      collects,
      takesRegister,
      visits,
      hires,
      seesTeacher,
      agreesFee,
      ...locale
    } = ownerAt(page, language);

    async function entersMarks(sheet) {
      for (const [name, marks] of Object.entries(sheet))
        await fill(page, { [`${t('tests.marks')}: ${name}`]: String(marks) });
      await press('common.save');
    }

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

    await test.step('take on a teacher for a share', async () => {
      await hires(asif, maths, 40);
    });

    await test.step('remind, take a register and set a test', async () => {
      await setDay(page, '2027-03-19');
      await expect(control(page, t('home.overdue', { students: 2 }))).toBeVisible();
      await visits('tabs.students', omar, () => press('messages.remind'));
      expect((await outbox.nextMessage()).text).toContain('Rs 4500');
      await takesRegister(maths, ali);
      await visits('tabs.more', t('more.tests'), async () => {
        await press('tests.add');
        await open(maths, 'checkbox');
        await type({ 'tests.title': algebra, 'tests.maxMarks': '50' });
        await press('common.save');
        await entersMarks({ [ali]: 20, [sara]: 45, [hira]: 40, [zain]: 31.5 });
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
      // The class's rise does not touch the fee that Sara came in with.
      await agreesFee(sara, { from: 1500, to: 1900 });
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
      await press('leaving.restore', 'leaving.confirmRestore');
      await press('common.back', 'tabs.index');
      await collects(omar, 5000);
      await collects(sara, 6200, { family: true });
      await takesRegister(maths);
      await sees(MAY);
    });

    await test.step('hold an exam', async () => {
      await visits('tabs.more', t('more.tests'), async () => {
        await open(t('exams.add'));
        await open(maths, 'checkbox');
        await type({ 'exams.name': final });
        await press('exams.addSubject');
        await fill(page, {
          [t('exams.subjectNo', { number: 1 })]: algebra,
          [t('exams.subjectNo', { number: 2 })]: geometry,
        });
        await press('common.save', 'tests.enterMarks');
        await entersMarks({ [ali]: 50, [sara]: 90, [hira]: 80, [zain]: 60.5 });
        await expect(page.getByRole('heading', { name: geometry, level: 2 })).toBeVisible();
        await entersMarks({ [ali]: 14, [sara]: 75, [hira]: 85, [zain]: 70 });
        // 165 of 200 is 82.5%, 130.5 is 65.25%, and 64 is 32%.
        for (const [name, total, percent, grade, position] of [
          [sara, 165, 83, 'A+', 1],
          [hira, 165, 83, 'A+', 1],
          [zain, 130.5, 65, 'B', 3],
          [ali, 64, 32, 'F', 4],
        ]) {
          await page.getByRole('button', { name }).first().tap();
          await expectFigure(page, `${t('pdf.total')} ${locale.ltr(`${total}/200`)}`);
          await expectFigure(
            page,
            `${t('exams.grade')} ${locale.joinDetails(grade, locale.percent(percent))}`,
          );
          await expectFigure(
            page,
            `${t('exams.inClass')} ${t('pdf.positionAmong', { position, sat: 4 })}`,
          );
          await press('common.close');
        }
        await press('common.back');
      });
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
      await seesTeacher(asif, { earned: 8424, remaining: 8424 }, async () => {
        await press('teachers.pay');
        await type({ 'common.amount': '5000' });
        await press('common.save');
        await sees({ paidOut: 5000, remaining: 3424 }, 'teachers');
      });
      await visits('tabs.more', t('more.expenses'), () => sees({ net: 3200 }));
    });

    await test.step('move to a new phone', async () => {
      await press('tabs.more', 'more.settings');
      await open(t('backup.title'));
      const backup = await downloadFile(page, t('backup.now'));
      const newPhone = await browser.newPage();
      const owner = ownerAt(newPhone, language);
      // No language has been chosen on it, so it takes the backup's.
      await setDay(newPhone, '2027-05-31');
      await newPhone.goto('/');
      await pickFile(newPhone, 'Restore a backup', backup);
      await control(newPhone, 'Restore').tap();
      await owner.press('common.done');
      await owner.sees(MAY);
      await owner.collects(hira, 1800);
      await owner.sees({ collected: 13_000, outstanding: 4510 });
      // Hira's Rs 1,800 for May adds Rs 720.
      await owner.seesTeacher(asif, { earned: 9144, paidOut: 5000, remaining: 4144 });
      await owner.press('tabs.collection');
      await expect(newPhone.getByText(t('payments.receipt', { number: 9 }))).toBeVisible();
      await owner.visits('tabs.students', ali, async () => {
        await owner.press('student.tabs.attendance');
        await expectFigure(newPhone, `${t('attendance.rate')} ${locale.percent(67)}`);
      });
      await newPhone.close();
    });
  });

  // The released database was last opened on 17 May 2028. S2 has left, owing Rs 888.
  //
  //        Advance   June   Pays   July   Advance
  //   S0     6,210    450      -    600     5,160   class A, with an agreed fee from July
  //   S1     3,412    426    700    426     3,260
  test(`a term begun in version 1.0.0 goes on after the upgrade (${language})`, async ({
    page,
  }) => {
    const { t, rupees, ...owner } = ownerAt(page, language);
    await openApp(page, { database: releasedDatabase(), today: '2028-06-17', language });
    await owner.sees({ due: 876, collected: 0, outstanding: 0, arrears: 888 });
    await owner.collects('S1', 700);
    await owner.press('tabs.collection');
    await expect(page.getByText(t('payments.receipt', { number: 8 }))).toBeVisible();
    await owner.hires(asif, 'A', 50);
    await owner.agreesFee('S0', { from: 450, to: 600 });

    await setDay(page, '2028-07-03');
    await page.reload();
    await owner.sees({ due: 1026, collected: 0, outstanding: 0, arrears: 888 });
    for (const [name, advance] of Object.entries({ S0: 5160, S1: 3260 }))
      await owner.visits('tabs.students', name, () =>
        expectFigure(page, `${t('status.advance')} ${rupees(advance)}`),
      );
    await owner.seesTeacher(asif, { earned: 525 });
  });
}

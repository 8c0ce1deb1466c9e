// Saving an imported roster, and taking the records out again.
import readExcelFile from 'read-excel-file/universal';
import { readAllRecords } from '../../../src/data/export/records.js';
import { catchUp } from '../../../src/data/fees/billing.js';
import { readLedger } from '../../../src/data/fees/ledger.js';
import { findImbalances } from '../../../src/data/fees/ledgerChecks.js';
import { readAcademyForImport, saveRoster } from '../../../src/data/import/importStudents.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import { wordsFor } from '../../../src/i18n/locale.js';
import { discounted } from '../../../src/rules/fees.js';
import { NO_CHOICES, findNewcomers } from '../../../src/rules/import/newStudents.js';
import { planImport } from '../../../src/rules/import/plan.js';
import { blankRoster, recordsWorkbook } from '../../../src/spreadsheet/export/workbook.js';
import { openRoster } from '../../../src/spreadsheet/import/file.js';
import { readRosterRows } from '../../../src/spreadsheet/import/rows.js';
import { usedLayouts } from '../../../src/spreadsheet/import/tables.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  booksAfter,
  everyRow,
  sampleBooks,
} from '../../support/academy.js';
import { csvRoster, longRoster, pickedFile, rosterCase } from '../../support/spreadsheets.js';

const INCLUDED = { includesThisMonth: true };
const NOT_INCLUDED = { includesThisMonth: false };
const PAID_TODAY = { advanceMethod: 'bank', advanceDate: TODAY };
const wordsIn = (language) =>
  wordsFor(language, { currency: 'Rs', walletA: 'JazzCash', walletB: 'Easypaisa', today: TODAY });

async function previewIn(books, file, given) {
  const choices = { ...NO_CHOICES, ...given };
  const academy = await books.read(readAcademyForImport);
  const { rows } = await readRosterRows(await openRoster(file), academy);
  const found = findNewcomers(rows, academy, choices);
  const save = (report) => books.write(saveRoster, rows, choices, report);
  return { ...found, ...planImport(found.newcomers, academy, choices), save };
}

async function importedInto(books, file, choices) {
  await (await previewIn(books, file, choices)).save();
  expect(await books.read(findImbalances)).toEqual([]);
  return books;
}

async function ledgerOf(books, studentId) {
  const dues = await books.read(readLedger, studentId);
  return dues.map((due) => `${wordsIn('en').dueName(due)} ${due.paid / 100}/${due.amount / 100}`);
}

async function exportOf(books, language = 'en') {
  const { name, bytes } = await recordsWorkbook(
    await books.read(readAllRecords),
    wordsIn(language),
  );
  return pickedFile(name, bytes);
}

describe('importing', () => {
  const owing = csvRoster(
    'Name,Class,Joined,Fee,Status,Balance',
    'Ali,IX,1/1/2025,2000,,5000',
    'Sana,IX,1/1/2025,1500,,700',
    'Omar,IX,1/1/2025,2000,,0',
    'Hira,IX,1/1/2025,2000,Left,900',
  );

  async function ledgersInApril(choices) {
    const books = await importedInto(await booksAfter([]), owing, choices);
    books.today = '2027-04-01';
    await books.write(catchUp);
    return Promise.all([1, 2, 3, 4].map((id) => ledgerOf(books, id)));
  }

  test('balances that include this month are split, and billing starts next month', async () => {
    expect(await ledgersInApril(INCLUDED)).toEqual([
      ['Previous balance 0/3000', 'March 2027 0/2000', 'April 2027 0/2000'],
      ['March 2027 0/700', 'April 2027 0/1500'],
      ['April 2027 0/2000'],
      ['Previous balance 0/900'],
    ]);
  });

  test('otherwise this month is billed on top, and nothing back to the join date', async () => {
    expect(await ledgersInApril(NOT_INCLUDED)).toEqual([
      ['Previous balance 0/5000', 'March 2027 0/2000', 'April 2027 0/2000'],
      ['Previous balance 0/700', 'March 2027 0/1500', 'April 2027 0/1500'],
      ['March 2027 0/2000', 'April 2027 0/2000'],
      ['Previous balance 0/900'],
    ]);
  });

  const withAdvances = csvRoster(
    'Name,Class,Fee,Discount,Balance,Advance,Joined',
    'Ali,IX,2000,,500,3000,',
    'Sana,IX,1050,55%,900,1000,',
    'Omar,,,,400,,',
    'Hira,IX,2000,,,,1/6/2027',
  );

  test.each([INCLUDED, NOT_INCLUDED])('Home agrees with the preview: %j', async (answer) => {
    const books = await booksAfter([]);
    const { figures, save } = await previewIn(books, withAdvances, { ...answer, ...PAID_TODAY });
    await save();
    const { due, outstanding, arrears, advances: collected } = figures;
    expect(await books.read(readMonthFigures, '2027-03')).toMatchObject({
      due,
      outstanding,
      arrears,
      collected,
    });
    expect(collected).toBe(4000_00);
  });

  test.each([
    ['the month’s question is unanswered', withAdvances, PAID_TODAY, 'importUnanswered'],
    [
      'an advance has no method',
      withAdvances,
      { ...INCLUDED, advanceDate: TODAY },
      'choiceMissing',
    ],
    ['an advance has no date', withAdvances, { ...INCLUDED, advanceMethod: 'cash' }, 'badDate'],
    ['a class has no fee', rosterCase('clean.csv'), INCLUDED, 'numberMissing'],
    ['two rows may be one child', csvRoster('Name', 'Ali', 'Ali'), INCLUDED, 'importUnanswered'],
  ])('nothing is saved while %s', async (_, file, choices, code) => {
    const books = await booksAfter([]);
    const before = await books.read(everyRow);
    await expect(importedInto(books, file, choices)).rejects.toMatchObject({ code });
    expect(await books.read(everyRow)).toEqual(before);
  });

  test('importing a file twice adds no one and asks nothing', async () => {
    const choices = {
      ...NOT_INCLUDED,
      fees: [
        ['IX', '2000'],
        ['X', '2500'],
      ],
    };
    const books = await importedInto(await booksAfter([]), rosterCase('clean.csv'), choices);
    const before = await books.read(everyRow);
    for (const name of ['clean.csv', 'as-typed.csv', 'sheet-per-class.xlsx'])
      await importedInto(books, rosterCase(name), choices);
    expect(await books.read(everyRow)).toEqual(before);
  });

  test('a student already here keeps their ledger, and their class keeps its fee', async () => {
    const books = await booksAfter([aClass(), aStudent('Ali', { phone: '0300-0000001' })]);
    const file = csvRoster(
      'Name,Phone,Class,Fee,Balance',
      'ALI,3000000001,B,900,9000',
      'Sana,,a,2500,0',
    );
    const preview = await previewIn(books, file, NOT_INCLUDED);
    expect(preview).toMatchObject({
      newClasses: [],
      underbilled: [{ name: 'Sana', shortfall: 500_00 }],
    });
    await preview.save();
    expect([await ledgerOf(books, 1), await ledgerOf(books, 2)]).toEqual([
      ['March 2027 0/2000'],
      ['March 2027 0/2000'],
    ]);
  });

  test.each([
    ['sum', 800],
    ['first', 500],
    ['last', 300],
  ])('two balances answered “%s” come to %d', async (answer, owes) => {
    const books = await booksAfter([]);
    const file = csvRoster(
      'Name,Father,Subject,Balance',
      'Ali,Tariq,Maths,500',
      'Ali,Tariq,Physics,300',
    );
    const [{ key }] = (await previewIn(books, file)).questions;
    expect((await previewIn(books, file, { answers: { [key]: answer } })).students).toMatchObject([
      { owes: owes * 100 },
    ]);
  });

  test('renaming joins two spellings of a class, and gives one to those with none', async () => {
    const file = csvRoster('Name,Class,Fee', 'Ali,IX,2000', 'Sana,9th,2000', 'Omar,,1500');
    const preview = await previewIn(await booksAfter([]), file, {
      renamed: [
        ['IX', '9TH'],
        ['', '9th'],
      ],
    });
    expect(preview.newClasses).toMatchObject([{ name: '9th', headcount: 3, typedFee: '2,000' }]);
    expect(preview.students[2].discount).toEqual({ discountType: 'flat', discountValue: 500_00 });
  });

  test('the free tier takes the first 30, and Pro the rest, with progress', async () => {
    const books = Object.assign(await booksAfter([]), { pro: false });
    const free = await previewIn(books, longRoster(150), INCLUDED);
    expect([await free.save(), free.noRoom.length]).toEqual([30, 120]);
    books.pro = true;
    const report = jest.fn();
    expect(await (await previewIn(books, longRoster(150), INCLUDED)).save(report)).toBe(120);
    expect(report.mock.calls.flat()).toEqual([50 / 120, 100 / 120, 1]);
  });
});

describe('exporting', () => {
  test.each(['en', 'ur'])(
    'an export in %s gives an empty app the same students and balances',
    async (language) => {
      const books = await sampleBooks({ students: 150, months: 2, language });
      const copy = await importedInto(await booksAfter([]), await exportOf(books, language), {
        ...INCLUDED,
        ...PAID_TODAY,
      });
      async function studentsIn(desk) {
        const { students } = await desk.read(readAllRecords);
        return students.map((student) => ({
          ...student,
          classes: student.classes.sort(),
          pays: discounted(student.gross, student),
        }));
      }
      expect(await studentsIn(copy)).toEqual(await studentsIn(books));
      expect(await previewIn(books, await exportOf(books, language))).toMatchObject({
        newcomers: [],
        questions: [],
      });
    },
  );

  test('charges, waivers, refunds and a family’s receipt are there, as numbers and dates', async () => {
    const family = { phone: '0300-0000001' };
    const books = await booksAfter([
      aClass(),
      aStudent('=1+1', family),
      aStudent('Sana', family),
      aStudent('Omar'),
      { do: 'charge', student: 'Sana', name: 'Notes', amount: 400 },
      { do: 'waive', student: 'Omar', month: '2027-03' },
      aPayment('Sana', 5000, { family: true, method: 'wallet_a' }),
      { do: 'refund', student: 'Sana', amount: 100 },
    ]);
    const sheets = await readExcelFile((await exportOf(books)).bytes);
    const rowsOf = (name) => sheets.find(({ sheet }) => sheet === name).data.slice(1);
    const [march, today] = [new Date('2027-03-01'), new Date(TODAY)];
    expect(rowsOf('Students')[1]).toEqual([
      2,
      'Sana',
      null,
      '0300-0000001',
      null,
      'A',
      today,
      2000,
      null,
      null,
      'Active',
      0,
      500,
      null,
    ]);
    expect(rowsOf('Fees').slice(2)).toEqual([
      [2, 'Sana', march, 'Notes', 400, 400, null, 0, 'Paid'],
      [3, 'Omar', march, 'Monthly fee', 2000, 0, 2000, 0, 'Waived'],
    ]);
    expect(rowsOf('Payments')).toEqual([
      [today, 1, 1, '=1+1', 'Family payment', 2000, 'JazzCash', null],
      [today, 1, 2, 'Sana', 'Family payment', 3000, 'JazzCash', null],
      [today, null, 2, 'Sana', 'Refund', -100, 'Cash', null],
    ]);
  });

  test('every attendance mark, test mark and expense is counted', async () => {
    const books = await sampleBooks({ students: 10, months: 3 });
    const { AttendanceRecord, Mark, Expense } = await books.read(everyRow);
    const [expenses, attendance, marks] = (await readExcelFile((await exportOf(books)).bytes))
      .slice(3)
      .map(({ data }) => data.slice(1));
    const counted = attendance
      .flatMap((row) => row.slice(4, 7))
      .reduce((sum, count) => sum + count);
    expect([expenses.length, counted, marks.length]).toEqual([
      Expense.length,
      AttendanceRecord.length,
      Mark.length,
    ]);
  });

  test.each(['en', 'ur'])('every heading of the %s template is understood', async (language) => {
    const { name, bytes } = await blankRoster(wordsIn(language));
    const [{ meanings }] = usedLayouts(await openRoster(pickedFile(name, bytes)));
    expect(meanings.join(' ')).toBe(
      'name father phone roll classes joined fee discount status balance advance',
    );
  });
});

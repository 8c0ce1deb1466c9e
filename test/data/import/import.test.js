// Saving an imported spreadsheet, and taking the records out again.
import readExcelFile from 'read-excel-file/universal';
import { readAllRecords } from '../../../src/data/export/records.js';
import { catchUpBilling } from '../../../src/data/fees/clock.js';
import { readLedger } from '../../../src/data/fees/ledger.js';
import { readAcademyForImport, saveImport } from '../../../src/data/import/importStudents.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import { findLedgerErrors } from '../../../src/db/ledgerChecks.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { applyDiscount } from '../../../src/rules/fees.js';
import { NO_CHOICES, findNewStudents } from '../../../src/rules/import/newStudents.js';
import { planImport } from '../../../src/rules/import/plan.js';
import { blankSpreadsheet, recordsWorkbook } from '../../../src/spreadsheet/export/workbook.js';
import { openSpreadsheet } from '../../../src/spreadsheet/import/file.js';
import { parseImportRows } from '../../../src/spreadsheet/import/rows.js';
import { usedLayouts } from '../../../src/spreadsheet/import/tables.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  databaseAfter,
  everyRow,
  sampleDatabase,
} from '../../support/academy.js';
import { csvFile, importCase, longCsvFile, pickedFile } from '../../support/spreadsheets.js';

const INCLUDED = { includesThisMonth: true };
const NOT_INCLUDED = { includesThisMonth: false };
const PAID_TODAY = { advanceMethod: 'bank', advanceDate: TODAY };
const wordsIn = (language) =>
  createLocale(language, {
    currency: 'Rs',
    walletA: 'JazzCash',
    walletB: 'Easypaisa',
    today: TODAY,
  });

async function previewIn(ledgers, file, given) {
  const choices = { ...NO_CHOICES, ...given };
  const academy = await ledgers.read(readAcademyForImport);
  const { rows } = await parseImportRows(await openSpreadsheet(file), academy);
  const found = findNewStudents(rows, academy, choices);
  const save = (report) => ledgers.write(saveImport, rows, choices, report);
  return { ...found, ...planImport(found.newStudents, academy, choices), save };
}

async function importedInto(ledgers, file, choices) {
  await (await previewIn(ledgers, file, choices)).save();
  expect(await ledgers.read(findLedgerErrors)).toEqual([]);
  return ledgers;
}

async function ledgerOf(ledgers, studentId) {
  const dues = await ledgers.read(readLedger, studentId);
  return dues.map((due) => `${wordsIn('en').dueName(due)} ${due.paid / 100}/${due.amount / 100}`);
}

async function exportOf(ledgers, language = 'en') {
  const { name, bytes } = await recordsWorkbook(
    await ledgers.longJob(readAllRecords),
    wordsIn(language),
  );
  return pickedFile(name, bytes);
}

describe('importing', () => {
  const owing = csvFile(
    'Name,Class,Joined,Fee,Status,Balance',
    'Ali,IX,1/1/2025,2000,,5000',
    'Sana,IX,1/1/2025,1500,,700',
    'Omar,IX,1/1/2025,2000,,0',
    'Hira,IX,1/1/2025,2000,Left,900',
  );

  async function ledgersInApril(choices) {
    const ledgers = await importedInto(await databaseAfter([]), owing, choices);
    ledgers.today = '2027-04-01';
    await ledgers.write(catchUpBilling);
    return Promise.all([1, 2, 3, 4].map((id) => ledgerOf(ledgers, id)));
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

  const withAdvances = csvFile(
    'Name,Class,Fee,Discount,Balance,Advance,Joined',
    'Ali,IX,2000,,500,3000,',
    'Sana,IX,1050,55%,900,1000,',
    'Omar,,,,400,,',
    'Hira,IX,2000,,,,1/6/2027',
  );

  test.each([INCLUDED, NOT_INCLUDED])('Home agrees with the preview: %j', async (answer) => {
    const ledgers = await databaseAfter([]);
    const { figures, save } = await previewIn(ledgers, withAdvances, { ...answer, ...PAID_TODAY });
    await save();
    const { due, outstanding, arrears, advances: collected } = figures;
    expect(await ledgers.read(readMonthFigures, '2027-03')).toMatchObject({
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
    ['a class has no fee', importCase('clean.csv'), INCLUDED, 'numberMissing'],
    ['two rows may be one child', csvFile('Name', 'Ali', 'Ali'), INCLUDED, 'importUnanswered'],
  ])('nothing is saved while %s', async (_, file, choices, code) => {
    const ledgers = await databaseAfter([]);
    const before = await ledgers.read(everyRow);
    await expect(importedInto(ledgers, file, choices)).rejects.toMatchObject({ code });
    expect(await ledgers.read(everyRow)).toEqual(before);
  });

  test('importing a file twice adds no one and asks nothing', async () => {
    const choices = {
      ...NOT_INCLUDED,
      fees: [
        ['IX', '2000'],
        ['X', '2500'],
      ],
    };
    const ledgers = await importedInto(await databaseAfter([]), importCase('clean.csv'), choices);
    const before = await ledgers.read(everyRow);
    for (const name of ['clean.csv', 'as-typed.csv', 'sheet-per-class.xlsx'])
      await importedInto(ledgers, importCase(name), choices);
    expect(await ledgers.read(everyRow)).toEqual(before);
  });

  test('a student already here keeps their ledger, and their class keeps its fee', async () => {
    const ledgers = await databaseAfter([aClass(), aStudent('Ali', { phone: '0300-0000001' })]);
    const file = csvFile(
      'Name,Phone,Class,Fee,Balance',
      'ALI,3000000001,B,900,9000',
      'Sana,,a,2500,0',
    );
    const preview = await previewIn(ledgers, file, NOT_INCLUDED);
    expect(preview).toMatchObject({
      newClasses: [],
      underbilled: [{ name: 'Sana', shortfall: 500_00 }],
    });
    await preview.save();
    expect([await ledgerOf(ledgers, 1), await ledgerOf(ledgers, 2)]).toEqual([
      ['March 2027 0/2000'],
      ['March 2027 0/2000'],
    ]);
  });

  test.each([
    ['sum', 800],
    ['first', 500],
    ['last', 300],
  ])('two balances answered “%s” come to %d', async (answer, owes) => {
    const ledgers = await databaseAfter([]);
    const file = csvFile(
      'Name,Father,Subject,Balance',
      'Ali,Tariq,Maths,500',
      'Ali,Tariq,Physics,300',
    );
    const [{ key }] = (await previewIn(ledgers, file)).questions;
    expect((await previewIn(ledgers, file, { answers: { [key]: answer } })).students).toMatchObject(
      [{ owes: owes * 100 }],
    );
  });

  test('renaming joins two spellings of a class, and gives one to those with none', async () => {
    const file = csvFile('Name,Class,Fee', 'Ali,IX,2000', 'Sana,9th,2000', 'Omar,,1500');
    const preview = await previewIn(await databaseAfter([]), file, {
      renamed: [
        ['IX', '9TH'],
        ['', '9th'],
      ],
    });
    expect(preview.newClasses).toMatchObject([{ name: '9th', headcount: 3, typedFee: '2,000' }]);
    expect(preview.students[2].discount).toEqual({ discountType: 'flat', discountValue: 500_00 });
  });

  test('the free tier takes the first 30, and Pro the rest, with progress', async () => {
    const ledgers = Object.assign(await databaseAfter([]), { pro: false });
    const free = await previewIn(ledgers, longCsvFile(150), INCLUDED);
    expect([await free.save(), free.noRoom.length]).toEqual([30, 120]);
    ledgers.pro = true;
    const report = jest.fn();
    expect(await (await previewIn(ledgers, longCsvFile(150), INCLUDED)).save(report)).toBe(120);
    expect(report.mock.calls.flat()).toEqual([50 / 120, 100 / 120, 1]);
  });
});

describe('exporting', () => {
  test.each(['en', 'ur'])(
    'an export in %s gives an empty app the same students and balances',
    async (language) => {
      const ledgers = await sampleDatabase({ students: 150, months: 2, language });
      const copy = await importedInto(await databaseAfter([]), await exportOf(ledgers, language), {
        ...INCLUDED,
        ...PAID_TODAY,
      });
      async function studentsIn(gate) {
        const { students } = await gate.longJob(readAllRecords);
        return students.map((student) => ({
          ...student,
          classes: student.classes.sort(),
          pays: applyDiscount(student.gross, student),
        }));
      }
      expect(await studentsIn(copy)).toEqual(await studentsIn(ledgers));
      expect(await previewIn(ledgers, await exportOf(ledgers, language))).toMatchObject({
        newStudents: [],
        questions: [],
      });
    },
  );

  test('charges, waivers, refunds and a family’s receipt are there, as numbers and dates', async () => {
    const family = { phone: '0300-0000001' };
    const ledgers = await databaseAfter([
      aClass(),
      aStudent('=1+1', family),
      aStudent('Sana', family),
      aStudent('Omar'),
      { do: 'charge', student: 'Sana', name: 'Notes', amount: 400 },
      { do: 'waive', student: 'Omar', month: '2027-03' },
      aPayment('Sana', 5000, { family: true, method: 'wallet_a' }),
      { do: 'refund', student: 'Sana', amount: 100 },
    ]);
    const sheets = await readExcelFile((await exportOf(ledgers)).bytes);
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
    const ledgers = await sampleDatabase({ students: 10, months: 3 });
    const { AttendanceRecord, Mark, Expense } = await ledgers.read(everyRow);
    const [expenses, attendance, marks] = (await readExcelFile((await exportOf(ledgers)).bytes))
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
    const { name, bytes } = await blankSpreadsheet(wordsIn(language));
    const [{ meanings }] = usedLayouts(await openSpreadsheet(pickedFile(name, bytes)));
    expect(meanings.join(' ')).toBe(
      'name father phone roll classes joined fee discount status balance advance',
    );
  });
});

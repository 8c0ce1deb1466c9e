// Saving an imported spreadsheet, and taking the records out again.
import { exportRecords } from '../../../src/data/export/records.js';
import { catchUpBilling } from '../../../src/data/fees/clock.js';
import { createCharge } from '../../../src/data/fees/dues.js';
import { readLedger } from '../../../src/data/fees/ledger.js';
import { readAcademyHistory } from '../../../src/data/history/history.js';
import { readAcademyForImport, saveImport } from '../../../src/data/import/importStudents.js';
import { readImportFollowUp, undoImport } from '../../../src/data/import/imports.js';
import { deletePayment } from '../../../src/data/payments/corrections.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import { selectStudents } from '../../../src/data/students/studentList.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { findLedgerErrors } from '../../../src/db/ledgerChecks.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { sumBy } from '../../../src/lib/lists.js';
import { NO_CHOICES, findNewStudents } from '../../../src/rules/import/newStudents.js';
import { planImport } from '../../../src/rules/import/plan.js';
import { blankSpreadsheet, recordsWorkbook } from '../../../src/spreadsheet/export/workbook.js';
import { parseRow } from '../../../src/spreadsheet/import/cells.js';
import { openSpreadsheet } from '../../../src/spreadsheet/import/file.js';
import { readLayouts } from '../../../src/spreadsheet/import/layouts.js';
import { parseImportRows } from '../../../src/spreadsheet/import/rows.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  databaseAfter,
  everyRow,
  sampleDatabase,
} from '../../support/academy.js';
import {
  csvFile,
  importCase,
  longCsvFile,
  pickedFile,
  workbookRows,
} from '../../support/spreadsheets.js';
import { tutorDatabase } from '../../support/tutor.js';

const INCLUDED = { includesThisMonth: true };
const NOT_INCLUDED = { includesThisMonth: false };
const PAID_TODAY = { advanceMethod: 'bank', advanceDate: TODAY };
const localeIn = (language) =>
  createLocale(language, {
    currency: 'Rs',
    walletA: 'JazzCash',
    walletB: 'Easypaisa',
    today: TODAY,
  });

async function previewIn(gate, file, given) {
  const choices = { ...NO_CHOICES, ...given };
  const academy = await gate.read(readAcademyForImport);
  const rows = await parseImportRows(readLayouts(await openSpreadsheet(file), academy), academy);
  const found = findNewStudents(rows, academy, choices);
  const save = (report) => gate.write(saveImport, rows, choices, report);
  return { ...found, ...planImport(found.newStudents, academy, choices), rows, academy, save };
}

async function importedInto(gate, file, choices) {
  await (await previewIn(gate, file, choices)).save();
  expect(await gate.read(findLedgerErrors)).toEqual([]);
  return gate;
}

async function ledgerOf(gate, studentId) {
  const dues = await gate.read(readLedger, studentId);
  return dues.map((due) => `${localeIn('en').dueName(due)} ${due.paid / 100}/${due.amount / 100}`);
}

async function exportOf(gate, language = 'en') {
  const { name, bytes } = await recordsWorkbook(
    (add) => gate.longJob(exportRecords, add),
    localeIn(language),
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
    const gate = await importedInto(await databaseAfter([]), owing, choices);
    gate.today = '2027-04-01';
    await gate.write(catchUpBilling);
    return Promise.all([1, 2, 3, 4].map((id) => ledgerOf(gate, id)));
  }

  test('a tutor’s students are due on their joining day, unless the file says otherwise', async () => {
    const file = csvFile(
      'Name,Joined,Fee,Fee day',
      'Ali,31/1/2025,2000,',
      'Sana,14/1/2025,2000,5',
      'Omar,,2000,',
    );
    const gate = await importedInto(await tutorDatabase([]), file, NOT_INCLUDED);
    const students = await gate.read(selectStudents, 'ORDER BY s.id');
    expect(students.map(({ feeDay }) => feeDay)).toEqual([28, 5, null]);
  });

  test('balances that include this month are split, and billing starts next month', async () => {
    expect(await ledgersInApril(INCLUDED)).toEqual([
      ['Old dues 0/3000', 'March 2027 0/2000', 'April 2027 0/2000'],
      ['March 2027 0/700', 'April 2027 0/1500'],
      ['April 2027 0/2000'],
      ['Old dues 0/900'],
    ]);
  });

  test('otherwise this month is billed on top, and nothing back to the join date', async () => {
    expect(await ledgersInApril(NOT_INCLUDED)).toEqual([
      ['Old dues 0/5000', 'March 2027 0/2000', 'April 2027 0/2000'],
      ['Old dues 0/700', 'March 2027 0/1500', 'April 2027 0/1500'],
      ['March 2027 0/2000', 'April 2027 0/2000'],
      ['Old dues 0/900'],
    ]);
  });

  const withAdvances = csvFile(
    'Name,Class,Fee,Discount,Balance,Advance,Joined',
    'Ali,IX,2000,,500,3000,',
    'Sana,IX,1050,55%,900,1000,',
    'Omar,,,,400,,',
    'Hira,IX,2000,,,,1/6/2027',
    'Zara,IX,2000,,5000,,2/3/2027',
  );

  test.each([INCLUDED, NOT_INCLUDED])('Home agrees with the preview: %j', async (answer) => {
    const gate = await databaseAfter([]);
    const { figures, save } = await previewIn(gate, withAdvances, { ...answer, ...PAID_TODAY });
    await save();
    const { due, outstanding, arrears, advances: collected } = figures;
    expect(await gate.read(readMonthFigures, '2027-03')).toMatchObject({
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
    [
      'a class’s fee is no number',
      importCase('clean.csv'),
      { ...INCLUDED, fees: [['IX', 'two']] },
      'notNumber',
    ],
    ['two rows may be one child', csvFile('Name', 'Ali', 'Ali'), INCLUDED, 'importUnanswered'],
  ])('nothing is saved while %s', async (_, file, choices, code) => {
    const gate = await databaseAfter([]);
    const before = await gate.read(everyRow);
    await expect(importedInto(gate, file, choices)).rejects.toMatchObject({ code });
    expect(await gate.read(everyRow)).toEqual(before);
  });

  test('importing a file twice adds no one and asks nothing', async () => {
    const choices = {
      ...NOT_INCLUDED,
      fees: [
        ['IX', '2000'],
        ['X', '2500'],
      ],
    };
    const gate = await importedInto(await databaseAfter([]), importCase('clean.csv'), choices);
    const before = await gate.read(everyRow);
    for (const name of ['clean.csv', 'as-typed.csv', 'sheet-per-class.xlsx'])
      await importedInto(gate, importCase(name), choices);
    expect(await gate.read(everyRow)).toEqual(before);
  });

  test('a student already here keeps their ledger, and their class keeps its fee', async () => {
    const gate = await databaseAfter([aClass(), aStudent('Ali', { phone: '0300-0000001' })]);
    const file = csvFile(
      'Name,Phone,Class,Fee,Balance',
      'ALI,3000000001,B,900,9000',
      'Sana,,a,2500,0',
    );
    const preview = await previewIn(gate, file, NOT_INCLUDED);
    expect(preview).toMatchObject({
      newClasses: [],
      alreadyHere: [{ row: 2 }],
    });
    await preview.save();
    expect([await ledgerOf(gate, 1), await ledgerOf(gate, 2)]).toEqual([
      ['March 2027 0/2000'],
      ['March 2027 0/2500'],
    ]);
  });

  test.each([
    ['sum', 800],
    ['first', 500],
    ['last', 300],
  ])('two balances answered “%s” come to %d', async (answer, owes) => {
    const gate = await databaseAfter([]);
    const file = csvFile(
      'Name,Father,Subject,Balance',
      'Ali,Tariq,Maths,500',
      'Ali,Tariq,Physics,300',
    );
    const [{ key }] = (await previewIn(gate, file)).questions;
    expect((await previewIn(gate, file, { answers: { [key]: answer } })).students).toMatchObject([
      { owes: owes * 100 },
    ]);
  });

  test('renaming merges two classes, and gives one to those with none', async () => {
    const file = csvFile('Name,Class,Fee', 'Ali,Matric,2000', 'Sana,9th,2000', 'Omar,,1500');
    const preview = await previewIn(await databaseAfter([]), file, {
      renamed: [
        ['Matric', '9TH'],
        ['', '9th'],
      ],
    });
    expect(preview.newClasses).toMatchObject([{ name: '9th', headcount: 3, typedFee: '2,000' }]);
    expect(preview.students[2].terms.agreedFee).toBe(1500_00);
  });

  test('the free tier takes the first 30, and Pro the rest, with progress', async () => {
    const gate = Object.assign(await databaseAfter([]), { pro: false });
    const free = await previewIn(gate, longCsvFile(150), INCLUDED);
    expect([(await free.save()).count, free.noRoom.length]).toEqual([30, 120]);
    gate.pro = true;
    const report = jest.fn();
    expect(await (await previewIn(gate, longCsvFile(150), INCLUDED)).save(report)).toMatchObject({
      count: 120,
    });
    expect(report.mock.calls.flat()).toEqual([0.1, 0.475, 0.85, 1]);
  });

  test('a class is offered at its commonest fee, and the others keep their own', async () => {
    const file = csvFile(
      'Name,Class,Fee',
      'A,9,1500',
      'B,9,2500',
      'C,9,1500',
      'D,9,1000',
      'E,9,Free',
      'F,,700',
      'G,Hifz,',
    );
    const gate = await databaseAfter([]);
    const { newClasses, students, save } = await previewIn(gate, file, NOT_INCLUDED);
    expect(newClasses).toMatchObject([{ monthlyFee: 1500_00 }, { name: 'Hifz', monthlyFee: null }]);
    expect(students.map(({ terms }) => terms.agreedFee / 100)).toEqual([
      0, 2500, 0, 1000, 0, 700, 0,
    ]);
    await save();
    const { FeeMonth } = await gate.read(everyRow);
    expect(Object.fromEntries(FeeMonth.map((fee) => [fee.studentId, fee.amount / 100]))).toEqual({
      1: 1500,
      2: 2500,
      3: 1500,
      4: 1000,
      5: 0,
      6: 700,
    });
  });

  test.each([INCLUDED, NOT_INCLUDED])(
    'no balance is dated before its student joined: %j',
    async (answer) => {
      const file = csvFile(
        'Name,Fee,Joined,Status,Balance',
        'Ali,1000,5/3/2027,,2500',
        'Sana,1000,20/2/2027,,2500',
        'Omar,1000,,,2500',
        'Hira,1000,5/3/2027,Left,2500',
        'Zara,1000,20/9/2027,,2500',
      );
      const gate = await importedInto(await databaseAfter([]), file, answer);
      const { FeeMonth, Student } = await gate.read(everyRow);
      expect(FeeMonth.filter((due) => due.graceFrom < Student[due.studentId - 1].joinDate)).toEqual(
        [],
      );
      expect(sumBy(FeeMonth, ({ amount }) => amount / 100)).toBe(
        answer === INCLUDED ? 12_500 : 16_500,
      );
    },
  );

  test('sections can split a class, and “Nazra & Tajweed” is one class or two', async () => {
    const file = csvFile('Name,Class,Section', 'Ali,9th,A', 'Sana,IX,B', 'Omar,Nazra & Tajweed,');
    const gate = await databaseAfter([]);
    const classesWith = async (choices) =>
      (await previewIn(gate, file, choices)).newClasses.map(({ name }) => name);
    expect(await classesWith({})).toEqual(['9th', 'Nazra & Tajweed']);
    const [{ key }] = (await previewIn(gate, file)).pairs;
    expect(await classesWith({ bySection: true, keptWhole: { [key]: false } })).toEqual([
      '9th A',
      '9th B',
      'Nazra',
      'Tajweed',
    ]);
  });

  test('a corrected name is not added again by a second import', async () => {
    const lines = ['Name,Father,Class,Balance', 'Aly Rza,Tariq,IX,500', ',Noor,IX,700'];
    const gate = await databaseAfter([]);
    const { rows, academy } = await previewIn(gate, csvFile(...lines));
    const named = (row, name) => [
      row.key,
      parseRow({ ...row, typed: { ...row.typed, name } }, academy),
    ];
    const corrected = Object.fromEntries([named(rows[0], 'Ali Raza'), named(rows[1], 'Sana')]);
    await importedInto(gate, csvFile(...lines), { ...INCLUDED, corrected });
    const promoted = lines.join('\n').replace('Tariq,IX', 'Tariq,9th');
    expect(await previewIn(gate, csvFile(promoted))).toMatchObject({
      newStudents: [],
      problems: [],
      questions: [],
    });
  });

  test('what could not be read is kept in the notes, and listed until it is mended', async () => {
    const file = csvFile(
      'Name,Phone,Joined,Address',
      'Ali,0300123,Aug 2026,House 4',
      'Sana,0300-0000001 / 0321-0000002,,',
    );
    const gate = await importedInto(await databaseAfter([]), file, {
      ...INCLUDED,
      keepsExtras: true,
    });
    expect((await gate.read(everyRow)).Student).toMatchObject([
      { notes: '0300123\nAug 2026\nAddress: House 4' },
      { phone: '0300-0000001', phone2: '0321-0000002', notes: null },
    ]);
    const toFix = async () => (await gate.read(readImportFollowUp)).toFix.map(({ text }) => text);
    expect(await toFix()).toEqual(['0300123', 'Aug 2026']);
    await gate.write(updateStudentDetails, 1, { phone: '0300-1234567' });
    expect(await toFix()).toEqual(['Aug 2026']);
  });
});

describe('undoing an import', () => {
  const file = csvFile('Name,Class,Fee,Balance,Advance', 'Sana,IX,1500,3000,', 'Omar,A,2000,,2500');

  async function afterImport() {
    const gate = await databaseAfter([aClass(), aStudent('Ali'), aPayment('Ali', 500)]);
    const before = await gate.read(readMonthFigures, '2027-03');
    const { id } = await (await previewIn(gate, file, { ...NOT_INCLUDED, ...PAID_TODAY })).save();
    return { gate, id, before };
  }

  test('takes out its students, money and classes, so that the file can come in again', async () => {
    const { gate, id, before } = await afterImport();
    await gate.write(undoImport, id);
    expect(await gate.read(readMonthFigures, '2027-03')).toEqual(before);
    expect(await gate.read(readAcademyForImport)).toMatchObject({
      students: [{ name: 'Ali' }],
      classes: [{ name: 'A', headcount: 1 }],
    });
    const history = (await gate.read(readAcademyHistory)).flat();
    expect(history).toMatchObject([
      { kind: 'importUndone', count: 2, receipts: [2] },
      { kind: 'imported', count: 2 },
    ]);
    await importedInto(gate, file, { ...INCLUDED, ...PAID_TODAY });
    expect((await gate.read(everyRow)).Receipt.map(({ receiptNo }) => receiptNo)).toEqual([1, 3]);
  });

  test('is still offered after a new month and another student’s payment', async () => {
    const { gate, id } = await afterImport();
    gate.today = '2027-04-02';
    await gate.write(createPayment, [1], { amount: '100' });
    expect((await gate.read(readImportFollowUp)).undoable).toEqual({ id, date: TODAY, count: 2 });
  });

  test.each([
    ['a payment', (gate) => gate.write(createPayment, [2], { amount: '100' })],
    ['a charge', (gate) => gate.write(createCharge, [2], { name: 'Notes', amount: '100' })],
    ['a cancelled advance', (gate) => gate.write(deletePayment, 2)],
    [
      'attendance',
      (gate) => gate.connection.run('INSERT INTO AttendanceRecord VALUES (20270310, 1, 3, 1)'),
    ],
  ])('is refused once one of them has %s', async (_, record) => {
    const { gate, id } = await afterImport();
    await record(gate);
    expect((await gate.read(readImportFollowUp)).undoable).toBeNull();
    await expect(gate.write(undoImport, id)).rejects.toMatchObject({ code: 'importInUse' });
  });
});

describe('exporting', () => {
  test.each(['en', 'ur'])(
    'an export in %s gives an empty app the same students and balances',
    async (language) => {
      const gate = await sampleDatabase({ students: 150, months: 2, language });
      await gate.write(updateStudentDetails, 1, {
        name: 'Student',
        agreedFee: '777',
        discountType: 'none',
        feeDay: '12',
        phone2: '0321-0000002',
      });
      await gate.write(updateStudentDetails, 2, {
        name: 'Total',
        fatherName: 'N/A',
        notes: 'left <b> & _x0041_ \u0007\n"',
      });
      const copy = await importedInto(await databaseAfter([]), await exportOf(gate, language), {
        ...INCLUDED,
        ...PAID_TODAY,
      });
      async function studentsIn(source) {
        const [students] = Object.values(await workbookRows(await exportOf(source)));
        return students.map((row) => row.map((cell) => String(cell).split('\n').sort()));
      }
      expect(await studentsIn(copy)).toEqual(await studentsIn(gate));
      expect(await previewIn(gate, await exportOf(gate, language))).toMatchObject({
        newStudents: [],
        questions: [],
      });
    },
  );

  test('charges, waivers, refunds and a family’s receipt are there, as numbers and dates', async () => {
    const family = { phone: '0300-0000001' };
    const gate = await databaseAfter([
      aClass(),
      aStudent('=1+1', family),
      aStudent('Sana', family),
      aStudent('Omar'),
      { do: 'charge', student: 'Sana', name: 'Notes', amount: 400 },
      { do: 'waive', student: 'Omar', month: '2027-03' },
      aPayment('Sana', 5000, { family: true, method: 'wallet_a' }),
      { do: 'refund', student: 'Sana', amount: 100 },
      aPayment('Omar', 300),
      { do: 'deleteReceipt', receipt: 2 },
    ]);
    await gate.write(createPayment, [3], { amount: '50', method: 'bank', transactionNo: '0012' });
    const sheets = await workbookRows(await exportOf(gate));
    const rowsOf = (name) => sheets[name].slice(1);
    const [march, today] = [new Date('2027-03-01'), new Date(TODAY)];
    expect(rowsOf('Students')[1].filter((cell) => cell !== null)).toEqual([
      2,
      'Sana',
      '0300-0000001',
      'A',
      today,
      2000,
      'Active',
      0,
      500,
    ]);
    expect(rowsOf('Fees').slice(2)).toEqual([
      [2, 'Sana', march, 'Notes', 400, 400, null, 0, 'Paid'],
      [3, 'Omar', march, 'Monthly fee', 2000, 0, 2000, 0, 'Waived'],
    ]);
    expect(rowsOf('Payments')).toEqual([
      [today, 1, 1, '=1+1', 'Family payment', 2000, 'JazzCash', null, null, null],
      [today, 1, 2, 'Sana', 'Family payment', 3000, 'JazzCash', null, null, null],
      [today, 2, 3, 'Omar', 'Cancelled', null, 'Cash', null, 300, null],
      [today, 3, 3, 'Omar', 'Payment', 50, localeIn('en').method('bank'), '0012', null, null],
      [today, null, 2, 'Sana', 'Refund', -100, 'Cash', null, null, null],
    ]);
  });

  test('an export imports with more students than any other file may have', async () => {
    const students = Array.from({ length: 10_001 }, (_, at) => ({
      id: at + 1,
      name: 'Ali',
      status: 'active',
      classNames: [],
    }));
    const { name, bytes } = await recordsWorkbook(
      (add) => add('students', students),
      localeIn('en'),
    );
    const preview = await previewIn(await databaseAfter([]), pickedFile(name, bytes));
    expect([preview.students.length, preview.questions]).toEqual([10_001, []]);
  });

  test('exams and teachers get their sheets once they are used', async () => {
    const steps = [aClass(), aStudent('Ali'), aPayment('Ali', 2000)];
    const sheetsAfter = async (more) =>
      workbookRows(await exportOf(await databaseAfter([...steps, ...more])));
    expect(Object.keys(await sheetsAfter([]))).toEqual(['Students', 'Fees', 'Payments']);
    const sheets = await sheetsAfter([
      {
        do: 'examPaper',
        exam: 'Midterm',
        class: 'A',
        subject: 'Maths',
        max: 50,
        marks: { Ali: 40.5 },
      },
      { do: 'teacher', teacher: 'Asif', salary: 5000, shares: { A: 40 } },
      { do: 'payTeacher', teacher: 'Asif', amount: 1000 },
    ]);
    expect(sheets.Exams[1]).toEqual(['Midterm', 'A', 1, 'Ali', 40.5, 50, 0.81, 'A+', 1, 1, null]);
    expect(sheets.Teachers[1]).toEqual(['Asif', 5800, 1000, 4800]);
    expect(sheets['Teachers by month'].slice(1).map((row) => row.slice(2))).toEqual([
      ['Salary', null, null, 5000],
      ['A', 2000, 0.4, 800],
    ]);
    expect(sheets.Expenses[1].slice(1, 5)).toEqual(['Salary', 1000, 'Cash', 'Asif']);
  });

  test('every attendance mark, test mark and expense is counted', async () => {
    const gate = await sampleDatabase({ students: 10, months: 3 });
    const { AttendanceRecord, Mark, Expense } = await gate.read(everyRow);
    const sheets = await workbookRows(await exportOf(gate));
    const [expenses, attendance, marks] = ['Expenses', 'Attendance', 'Marks'].map((name) =>
      sheets[name].slice(1),
    );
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
    const { name, bytes } = blankSpreadsheet(localeIn(language));
    const { layouts } = readLayouts(await openSpreadsheet(pickedFile(name, bytes)), {
      today: TODAY,
    });
    const meanings = layouts[0].columns.map(({ meaning }) => meaning);
    expect(meanings.join(' ')).toBe(
      'name father phone roll classes joined fee discount status balance advance',
    );
  });
});

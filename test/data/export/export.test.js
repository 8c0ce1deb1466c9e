// The exported workbook, and importing it again.
import { exportRecords } from '../../../src/data/export/records.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { blankSpreadsheet, recordsWorkbook } from '../../../src/spreadsheet/export/workbook.js';
import { openSpreadsheet } from '../../../src/spreadsheet/import/file.js';
import { readLayouts } from '../../../src/spreadsheet/import/layouts.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  databaseAfter,
  everyRow,
  sampleDatabase,
} from '../../support/academy.js';
import { pickedFile, workbookRows } from '../../support/spreadsheets.js';
import { INCLUDED, PAID_TODAY, importedInto, previewIn } from '../../support/imports.js';

const localeIn = (language) =>
  createLocale(language, {
    currency: 'Rs',
    walletA: 'JazzCash',
    walletB: 'Easypaisa',
    today: TODAY,
  });

async function exportOf(gate, language = 'en') {
  const { name, bytes } = await recordsWorkbook(
    (add) => gate.longJob(exportRecords, add),
    localeIn(language),
  );
  return pickedFile(name, bytes);
}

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

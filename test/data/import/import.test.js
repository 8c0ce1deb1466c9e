// Saving an imported spreadsheet.
import { catchUpBilling } from '../../../src/data/fees/clock.js';
import { readLedger } from '../../../src/data/fees/ledger.js';
import { readImportFollowUp } from '../../../src/data/import/imports.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import { selectStudents } from '../../../src/data/students/studentList.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { sumBy } from '../../../src/lib/lists.js';
import { parseRow } from '../../../src/spreadsheet/import/cells.js';
import { TODAY, aClass, aStudent, databaseAfter, everyRow } from '../../support/academy.js';
import { csvFile, importCase, longCsvFile } from '../../support/spreadsheets.js';
import { tutorDatabase } from '../../support/tutor.js';
import {
  INCLUDED,
  NOT_INCLUDED,
  PAID_TODAY,
  importedInto,
  previewIn,
} from '../../support/imports.js';

const { dueName } = createLocale('en');

async function ledgerOf(gate, studentId) {
  const dues = await gate.read(readLedger, studentId);
  return dues.map((due) => `${dueName(due)} ${due.paid / 100}/${due.amount / 100}`);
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

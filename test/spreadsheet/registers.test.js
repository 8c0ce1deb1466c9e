// Fee registers: each is read rightly or asked about, and a clear one is not asked about.
import fs from 'node:fs';
import { writeOds } from 'hucre/ods';
import { previewImportFile } from '../../dev/import/preview.js';
import { IMPORT_CASES, csvFile, importCase, xlsxFile } from '../support/spreadsheets.js';

const preview = (file) => previewImportFile(file, '2027-01-08');

/** "Ali 500, Sana 0", ending in "?" if anything is asked. */
function summary({ students, questions, problems }) {
  const owed = students.map(({ name, owes, advance }) => `${name} ${advance ? -advance : owes}`);
  return [...owed, ...problems.map(({ row }) => `row ${row}`)].join(', ') + (questions ? '?' : '');
}

describe('the worked examples', () => {
  const names = fs
    .readdirSync(`${IMPORT_CASES}/registers`)
    .filter((name) => !name.endsWith('.json'));

  test.each(names)('%s', async (name) => {
    const twin = JSON.parse(importCase(`registers/${name.replace(/\w+$/, 'json')}`).bytes);
    const { students, problems, questions } = await preview(importCase(`registers/${name}`));
    expect(students.map((student) => ({ left: false, ...student }))).toMatchObject(twin.students);
    expect(problems).toEqual([]);
    if (!twin.mayAsk) expect(questions).toBeUndefined();
  });

  test.each(names.filter((name) => name.endsWith('.csv')))(
    '%s in capitals, with semicolons',
    async (name) => {
      const file = importCase(`registers/${name}`);
      const other = csvFile(String(file.bytes).toUpperCase().replaceAll(',', ';'));
      expect(summary(await preview(other))).toBe(summary(await preview(file)).toUpperCase());
    },
  );

  test('stray cells far from the table are passed over', async () => {
    expect(summary(await preview(importCase('sprawling/two-stray-cells.xlsx')))).toBe(
      'Ali 500, Sana 0',
    );
  });
});

// Each is a title, what is expected of it, and then its lines.
const REGISTERS = fs
  .readFileSync('test/spreadsheet/registers.txt', 'utf8')
  .split(/^# /m)
  .slice(1)
  .map((register) => register.split('\n'))
  .map(([title, expected, ...lines]) => [title, expected.slice(2), lines]);

test.each(REGISTERS)('%s', async (_, expected, lines) => {
  expect(summary(await preview(csvFile(...lines)))).toBe(expected);
});

describe('workbooks', () => {
  const rows = [
    ['Name', 'Fee', 'Balance'],
    ['Ali', 1500, 900],
    ['Sana', 1500, null],
  ];
  const rowDefs = new Map([[2, { hidden: true }]]);
  const merges = [{ startRow: 1, endRow: 2, startCol: 2, endCol: 2 }];

  test.each([
    ['a row hidden by hand is skipped', { rowDefs }, 'Ali 900'],
    [
      'a row hidden by a filter is asked about',
      { rowDefs, autoFilter: { range: 'A1:C3' } },
      'Ali 900, Sana 0?',
    ],
    ['a balance merged over two siblings counts once', { merges }, 'Ali 900, Sana 0?'],
    [
      'a formula with no result is not 0',
      { cells: new Map([['2,2', { formula: 'B3' }]]) },
      'Ali 900, row 3',
    ],
  ])('%s', async (_, options, expected) => {
    expect(summary(await preview(await xlsxFile({ Sheet1: { rows, ...options } })))).toBe(expected);
  });

  test('of a sheet for each month, the last is proposed', async () => {
    const file = await xlsxFile({ Nov: rows, Dec: [rows[0], ['Ali', 1500, 2400]] });
    expect(summary(await preview(file))).toBe('Ali 2400?');
  });

  test('an .ods file does not say which sheets are hidden, so last year’s is asked about', async () => {
    const file = await xlsxFile({ Sheet1: rows, 'Fees 2024': [rows[0], ['Omar', 1, 2]] }, writeOds);
    expect(summary(await preview(file))).toBe('Ali 900, Sana 0?');
  });

  test('an .ods file’s percentages, which come as fractions, are discounts', async () => {
    const list = [
      ['Name', 'Fee', 'Discount'],
      ['Ali', 2000, 0.1],
      ['Sana', 2000, 1],
    ];
    const { students } = await preview(await xlsxFile({ Sheet1: list }, writeOds));
    expect(students.map(({ fee }) => fee)).toEqual([1800, 0]);
  });
});

test('a question shows sample values', async () => {
  const { questions } = await preview(csvFile('Name,Van', 'Ali,500', 'Sana,700'));
  expect(questions).toMatchObject([{ samples: { Van: '500 · 700' } }]);
});

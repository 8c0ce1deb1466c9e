// Spreadsheet files for tests, shaped as `chooseFile` gives them.
import fs from 'node:fs';
import { readXlsx, writeXlsx } from 'hucre/xlsx';

export const IMPORT_CASES = 'test/cases/roster';

export function pickedFile(name, bytes) {
  return { name, bytes, size: bytes.length, read: async () => new Uint8Array(bytes) };
}

export function importCase(name) {
  return pickedFile(name, fs.readFileSync(`${IMPORT_CASES}/${name}`));
}

export function csvFile(...lines) {
  return pickedFile('students.csv', Buffer.from(lines.join('\n')));
}

/** Takes each sheet under its name: its rows, or `{ rows }` with hucre's other options. */
export async function xlsxFile(byName, write = writeXlsx) {
  const sheets = Object.entries(byName).map(([name, sheet]) => ({
    name,
    ...(sheet.rows ? sheet : { rows: sheet }),
  }));
  return pickedFile('students.xlsx', await write({ sheets }));
}

/** A workbook's rows, by the name of their sheet. */
export async function workbookRows({ bytes }) {
  const { sheets } = await readXlsx(new Uint8Array(bytes));
  return Object.fromEntries(sheets.map(({ name, rows }) => [name, rows]));
}

/** Three classes at Rs 2,000. Every tenth student pays Rs 1,500, and every third owes Rs 3,000. */
export function longCsvFile(count) {
  const rows = Array.from({ length: count }, (_, at) =>
    [
      `Student ${at + 1}`,
      `0300${String(at + 1).padStart(7, '0')}`,
      `Class ${8 + (at % 3)}`,
      at % 10 ? 2000 : 1500,
      at % 3 ? 0 : 3000,
    ].join(),
  );
  return csvFile('Name,Mobile,Class,Fee,Balance', ...rows);
}

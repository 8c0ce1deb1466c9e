// Spreadsheet files for tests, shaped as `chooseFile` gives them.
import fs from 'node:fs';
import writeExcelFile from 'write-excel-file/universal-single-thread';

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

/** Takes each sheet's rows under its name. */
export async function xlsxFile(sheets) {
  const workbook = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  const bytes = await writeExcelFile(workbook, { dateFormat: 'dd/mm/yyyy' }).toArrayBuffer();
  return pickedFile('students.xlsx', new Uint8Array(bytes));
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

// Opening a spreadsheet: from a file's bytes to the tables in it, or to a refusal that says what to do.
import { ignoreProgress } from '../../lib/progress.js';
import { hasLostLetters } from '../../rules/import/spelling.js';
import { Refusal } from '../../rules/refusal.js';
import { parseCsvSheet } from './csv.js';
import { MAX_MB, checkSize } from './limits.js';
import { findTables } from './tables.js';
import { parseWorkbookSheets } from './workbook.js';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];

function parseSheets(bytes, report) {
  const startsWith = (signature) => signature.every((byte, at) => bytes[at] === byte);
  if (startsWith(ZIP)) return parseWorkbookSheets(bytes, true, report);
  checkSize(bytes.length, MAX_MB.text);
  return startsWith(OLD_EXCEL) ? parseWorkbookSheets(bytes, false) : [parseCsvSheet(bytes)];
}

/** Takes a file as `chooseFile` gives it. Gives the sheets that hold anything, with their `tables`. */
export async function openSpreadsheet({ size, read }, report = ignoreProgress) {
  checkSize(size, MAX_MB.file);
  const bytes = await read();
  await report(0.1);
  const texts = await parseSheets(bytes, report);
  await report(0.5);
  const sheets = texts
    .filter(({ lines }) => lines.some(({ cells }) => cells.some(Boolean)))
    .map((sheet) => ({ ...sheet, key: `sheet ${sheet.name}`, tables: findTables(sheet) }));
  if (sheets.length === 0) throw new Refusal('importEmpty');
  if (sheets.some(({ tables }) => tables.length > 0)) return sheets;
  const lost = texts[0].lines.slice(0, 100).some(({ cells }) => hasLostLetters(cells.join()));
  throw new Refusal(lost ? 'importLettersLost' : 'noNameColumn');
}

// Opening a spreadsheet: from a file's bytes to the tables in it, or to a refusal that says what to do.
import { ignoreProgress } from '../../lib/progress.js';
import { hasLostLetters } from '../../rules/import/spelling.js';
import { Refusal } from '../../rules/refusal.js';
import { parseCsvSheet } from './csv.js';
import { checkFileSize } from './limits.js';
import { findTables } from './tables.js';
import { parseWorkbookSheets } from './xlsx.js';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
// An old .xls and a workbook with a password come in the same container.
const OLD_CONTAINER = [0xd0, 0xcf, 0x11, 0xe0];

async function sheetsOf(name, bytes) {
  const opensWith = (signature) => signature.every((byte, at) => bytes[at] === byte);
  if (opensWith(OLD_CONTAINER))
    throw new Refusal(/\.xlsx$/i.test(name) ? 'lockedWorkbook' : 'oldWorkbook');
  return opensWith(ZIP) ? parseWorkbookSheets(bytes) : [parseCsvSheet(bytes)];
}

/** Takes `{ name, size, read }`, as `chooseFile` gives it. Gives what `findTables` does. */
export async function openSpreadsheet({ name, size, read }, report = ignoreProgress) {
  checkFileSize(size);
  const bytes = await read();
  await report(0.2);
  const sheets = await sheetsOf(name, bytes);
  await report(0.8);
  const spreadsheet = findTables(sheets);
  if (spreadsheet.tables.length > 0) return spreadsheet;
  const text = sheets.flatMap(({ rows }) => rows.slice(0, 100).flat()).join(' ');
  if (!text.trim()) throw new Refusal('importEmpty');
  throw new Refusal(hasLostLetters(text) ? 'importLettersLost' : 'noNameColumn');
}

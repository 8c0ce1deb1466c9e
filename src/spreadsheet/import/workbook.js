// An .xlsx, .xls or .ods workbook as sheets of text. Nothing here needs a Worker, which Hermes lacks.
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readOds } from 'hucre/ods';
import { colToLetter, readXls, readXlsx } from 'hucre/xlsx';
import { Refusal } from '../../rules/refusal.js';
import { MAX_COLUMNS, MAX_LINES, MAX_MB, checkSize } from './limits.js';

// Without it the reader fills in every cell up to the furthest stray one.
const RANGE = `A1:${colToLetter(MAX_COLUMNS - 1)}${MAX_LINES}`;
// The name, in UTF-16, of the part that a workbook with a password has.
const ENCRYPTED = [...'EncryptedPackage'].join('\0');

/** Of the app's own export only the students are unpacked, and as a step apart, which shows progress. */
async function readOwnExport(bytes, report) {
  const parts = unzipSync(bytes, { filter: ({ name }) => !/sheet(?!1\.)\d/.test(name) });
  const stored = zipSync(parts, { level: 0 });
  await report(0.25);
  return readXlsx(stored, { sheets: [0] });
}

function readZipped(bytes, report) {
  let unpacked = 0;
  function filter({ name, originalSize }) {
    unpacked += originalSize;
    return ['mimetype', 'docProps/app.xml'].includes(name) && originalSize < 10_000;
  }
  const { mimetype, 'docProps/app.xml': madeBy } = unzipSync(bytes, { filter });
  if (madeBy && strFromU8(madeBy).includes('>Qalamdan<')) return readOwnExport(bytes, report);
  checkSize(unpacked, MAX_MB.unpacked);
  return mimetype ? readOds(bytes) : readXlsx(bytes, { range: RANGE, readStyles: true });
}

function readOldFormat(bytes) {
  if (strFromU8(bytes, true).includes(ENCRYPTED)) throw new Refusal('lockedWorkbook');
  return readXls(bytes);
}

function cellAsText(value, details) {
  // A formula that was never worked out must not pass for a balance of 0.
  if (value === null) return details?.formulaResult === null ? '#N/A' : '';
  // The reader gives a date cell's day in UTC, whatever the phone's time zone.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '####';
  if (typeof value !== 'number') return String(value);
  const percent = details?.style?.numFmt?.endsWith('0%') ? '%' : '';
  // Excel itself keeps 15 digits, so 1499.9999999999998 is the 1500 that it shows.
  return Number((percent ? value * 100 : value).toPrecision(15)) + percent;
}

/** A cell merged down a column is copied to each of its lines, which mark that column as `merged`. */
function sheetAsText({ name, rows, cells, merges = [], rowDefs, autoFilter, hidden, veryHidden }) {
  const lines = rows.slice(0, MAX_LINES).map((values, at) => ({
    row: at + 1,
    hidden: rowDefs?.get(at)?.hidden,
    merged: [],
    cells: (values.some((value) => value !== null) ? values.slice(0, MAX_COLUMNS) : []).map(
      (value, column) => cellAsText(value, cells?.get(`${at},${column}`)),
    ),
  }));
  for (const { startRow, endRow, startCol } of merges) {
    for (const line of lines.slice(startRow + 1, endRow + 1)) {
      if (line.cells.length > 0) line.cells[startCol] = lines[startRow].cells[startCol];
      line.merged[startCol] = true;
    }
  }
  return { name, lines, hidden: hidden || veryHidden, filtered: Boolean(autoFilter) };
}

export async function parseWorkbookSheets(bytes, zipped, report) {
  try {
    const { sheets } = await (zipped ? readZipped(bytes, report) : readOldFormat(bytes));
    return sheets.map(sheetAsText);
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal('notASpreadsheet', {}, { cause });
  }
}

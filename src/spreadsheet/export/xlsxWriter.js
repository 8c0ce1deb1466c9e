// Writes an .xlsx file a few rows at a time, so that only the compressed bytes are ever held.
// The libraries that write this format hold every row, or need a compressor that Hermes lacks.
import { Zip, ZipDeflate, strToU8 } from 'fflate';
import { sumBy } from '../../lib/lists.js';
import { SHEET_END, sheetStart, styleIndex, supportingParts } from './xlsxParts.js';

// Compressing harder takes a phone several times as long, and saves little.
const COMPRESSION = { level: 1, mem: 4 };
const DAY_MS = 86_400_000;
const EXCEL_DAY_OF_1970 = 25_569;

function concatBytes(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

/** A day, or the first of a month, as the number that a spreadsheet keeps for it. */
function excelDay(day) {
  return Date.parse(day.length === 7 ? `${day}-01` : day) / DAY_MS + EXCEL_DAY_OF_1970;
}

/**
 * Call `startSheet` and then `addRows` for each sheet in turn, and `finish` for the file's bytes.
 * A column is `{ heading, width, format, pick(record) }`; a value is text, a number or null.
 */
export function createXlsxWriter({ rtl }) {
  const [chunks, sheetNames, strings] = [[], [], new Map()];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let sheet = null;

  function startPart(path) {
    const part = new ZipDeflate(path, COMPRESSION);
    zip.add(part);
    return (xml, isLast = false) => part.push(strToU8(xml), isLast);
  }

  function cellWriter(format) {
    const start = format === 'plain' ? '<c' : `<c s="${styleIndex(format)}"`;
    const isDate = format === 'day' || format === 'month';
    return (value) => {
      if (value === null || value === undefined) return `${start}/>`;
      if (isDate) return `${start}><v>${excelDay(value)}</v></c>`;
      if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
      if (!strings.has(value)) strings.set(value, strings.size);
      return `${start} t="s"><v>${strings.get(value)}</v></c>`;
    };
  }

  function startSheet(name, columns) {
    sheet?.write(SHEET_END, true);
    sheet = {
      write: startPart(`xl/worksheets/sheet${sheetNames.push(name)}.xml`),
      cells: columns.map(({ format, pick }) => [cellWriter(format), pick]),
      rowCount: 1,
    };
    const headings = columns.map(({ heading }) => cellWriter('heading')(heading));
    sheet.write(`${sheetStart(columns, rtl)}<row r="1">${headings.join('')}</row>`);
  }

  function addRows(records) {
    const rows = records.map((record) => {
      const cells = sheet.cells.map(([write, pick]) => write(pick(record)));
      return `<row r="${(sheet.rowCount += 1)}">${cells.join('')}</row>`;
    });
    sheet.write(rows.join(''));
  }

  function finish() {
    sheet.write(SHEET_END, true);
    for (const [path, xml] of supportingParts(sheetNames, [...strings.keys()]))
      startPart(path)(xml, true);
    zip.end();
    return concatBytes(chunks);
  }

  return { startSheet, addRows, finish };
}

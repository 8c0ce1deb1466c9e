// An .xlsx workbook as sheets of text. Nothing here needs a Worker, which Hermes lacks.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile, { readSheet } from 'read-excel-file/universal';
import { Refusal } from '../../rules/refusal.js';
import { meaningOf } from './headings.js';
import { MOST_UNPACKED } from './limits.js';

// The reader fills in every cell up to the furthest one, which would not fit in memory.
const FAR_CELL = /<c r="([A-Z]{3}\d+|[A-Z]{2}\d{5,}|[A-Z]\d{6,})"[^>/]*>/;
const FORMULA_WITHOUT_RESULT =
  /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** The reader gives a failed formula as a blank, which would turn a balance of #REF! into 0. */
function withFailuresShown(part) {
  const xml = strFromU8(part);
  const far = FAR_CELL.exec(xml);
  if (far) throw new Refusal('importTooWide', { cell: far[1] });
  const shown = xml
    .replace(/ t="e"/g, ' t="str"')
    .replace(FORMULA_WITHOUT_RESULT, '<c $1 t="str"><v>=$2</v></c>');
  return shown === xml ? part : strToU8(shown);
}

/** The same workbook, uncompressed: the reader would start a Worker to inflate it. */
function restored(bytes) {
  const isXml = ({ name }) => /\.(xml|rels)$/.test(name);
  let unpacked = 0;
  unzipSync(bytes, { filter: (entry) => void (unpacked += isXml(entry) ? entry.originalSize : 0) });
  if (unpacked > MOST_UNPACKED) throw new Refusal('importUnpacksTooLarge');
  const parts = unzipSync(bytes, { filter: isXml });
  for (const name of Object.keys(parts)) {
    if (name.startsWith('xl/worksheets/')) parts[name] = withFailuresShown(parts[name]);
  }
  return zipSync(parts, { level: 0 });
}

function asText(cell) {
  // The reader gives a date cell's day in UTC, whatever the phone's time zone.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '####';
  // Excel itself keeps 15 digits, so 1499.9999999999998 is the 1500 that it shows.
  return String(typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''));
}

async function sheetsIn(workbook) {
  const first = await readSheet(workbook);
  const ourOwn = first[0]?.some((heading) => meaningOf(asText(heading)) === 'ref');
  return ourOwn ? [{ sheet: '', data: first }] : readExcelFile(workbook);
}

/** Of the app's own export, only the students sheet is read. */
export async function parseWorkbookSheets(bytes) {
  try {
    const sheets = await sheetsIn(restored(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(asText)),
    }));
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal('notASpreadsheet', {}, { cause });
  }
}

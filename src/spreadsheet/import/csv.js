// A CSV file as one sheet of text.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { Refusal } from '../../rules/refusal.js';
import { countMeanings } from './headings.js';
import { MAX_COLUMNS, MAX_LINES } from './limits.js';

const SEPARATORS = [',', ';', '\t', '|'];
const PADDING = new Set([...SEPARATORS, ' ', '\r', '\n', '\0', '\x1A']);
const MAX_CELLS = 1_000_000;
// Excel obeys such a first line, and neither shows nor numbers it.
const SEPARATOR_LINE = /^"?sep=."?(\r\n?|\n)/i;
const CONTACTS = /^\s*BEGIN:VCARD|^.*Phone 1 - Value/i;

function decodeText(bytes) {
  const text = legacyHookDecode(bytes);
  if (/\0[^\0]|^%PDF/.test(text)) throw new Refusal('notASpreadsheet');
  if (CONTACTS.test(text.slice(0, 2000))) throw new Refusal('contactsFile');
  // A � that the file does not itself hold stands for bytes that are not UTF-8.
  if (text.includes('\uFFFD') && !strFromU8(bytes, true).includes('\xEF\xBF\xBD'))
    throw new Refusal('oldEncoding');
  let end = text.length;
  while (PADDING.has(text[end - 1])) end -= 1;
  // The last line keeps its empty cells, which show whether a comma has split one.
  const [emptyCells] = /^[,;|\t]{0,200}/.exec(text.slice(end));
  return (text.slice(0, end) + emptyCells).replace(SEPARATOR_LINE, '');
}

/** The one that brings out the most headings. Title rows mislead a guess from column counts. */
function separatorOf(text) {
  const counts = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, 100_000), { delimiter, preview: 100 });
    return Math.max(0, ...data.map((cells) => countMeanings(cells.slice(0, MAX_COLUMNS))));
  });
  return SEPARATORS[counts.indexOf(Math.max(...counts))];
}

export function parseCsvSheet(bytes) {
  const lines = decodeText(bytes).split(/\r{0,2}\n|\r/, MAX_LINES + 1);
  const text = lines.join('\n');
  if (lines.length > MAX_LINES || text.split(/[,;|\t]/, MAX_CELLS).length === MAX_CELLS)
    throw new Refusal('importTooLong');
  const { data, errors } = Papa.parse(text, { delimiter: separatorOf(text), newline: '\n' });
  // A stray quotation mark swallows the rows after it.
  if (errors.length > 0) throw new Refusal('strayQuote', { row: errors[0].row + 1 });
  const toLine = (cells, at) => ({ row: at + 1, cells: cells.slice(0, MAX_COLUMNS) });
  return { name: '', lines: data.map(toLine) };
}

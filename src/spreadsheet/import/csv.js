// A CSV file as one sheet of text.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { Refusal } from '../../rules/refusal.js';
import { headingCount } from './headings.js';
import { checkLineCount } from './limits.js';

const SEPARATORS = [',', ';', '\t', '|'];
const FILLED_LINE = /[^,;|\s"].*/g;
const ROWS_TO_FIND_HEADER = 100;
// Excel obeys such a first line, and neither shows nor numbers it.
const SEPARATOR_LINE = /^"?sep=."?(\r\n?|\n)/i;

/** The one that brings out the most headings. Title rows mislead a guess from column counts. */
function separatorOf(text) {
  const counts = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, preview: ROWS_TO_FIND_HEADER });
    return Math.max(0, ...data.map(headingCount));
  });
  return SEPARATORS[counts.indexOf(Math.max(...counts))];
}

export function parseCsvSheet(bytes) {
  const text = legacyHookDecode(bytes)
    .replace(SEPARATOR_LINE, '')
    .replace(/\r{1,2}\n|\r/g, '\n');
  if (/\0[^\0]/.test(text)) throw new Refusal('notASpreadsheet');
  checkLineCount(text.match(FILLED_LINE)?.length ?? 0);
  const { data, errors } = Papa.parse(text, { delimiter: separatorOf(text), newline: '\n' });
  // A stray quotation mark swallows the rows after it.
  if (errors.length > 0) throw new Refusal('strayQuote', { row: errors[0].row + 1 });
  return { name: '', rows: data };
}

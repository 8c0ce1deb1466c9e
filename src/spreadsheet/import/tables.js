// Finding the tables on a sheet: under title rows, one below another, or side by side.
import { squash } from '../../rules/import/spelling.js';
import { cleanText } from '../../rules/text.js';
import { countMeanings, isNameHeading, meaningOf } from './headings.js';
import { announcedClass, classOfTab } from './labels.js';

const TITLE_ROWS = 30;
const LONGEST_CELL = 2500;
const DITTO = /^(["“”〃]{1,2}|''|,,|\/\/|-+ ?do ?-+|do|ditto|same( as above)?|ایضاً?)$/i;
// What keeps a spreadsheet from reading '0300… or ="012" as a number.
const WRAPPING = /^'(?=[\d+=-])|^=?"(.+)"$/;

function tidyLines(lines) {
  let above = [];
  return lines.map((line) => {
    above = Array.from(line.cells, (typed = '', column) => {
      const cell = typed.slice(0, LONGEST_CELL).normalize('NFKC').trim();
      return DITTO.test(cell) ? (above[column] ?? '') : cell.replace(WRAPPING, '$1');
    });
    return { ...line, cells: above };
  });
}

function holdsNumber(cells) {
  return cells.some((cell) => /^(rs)?\d{3,}$/.test(squash(cell)) && !meaningOf(cell));
}

/**
 * A name heading and one more make a header. Under a header, a line with an amount, a phone or a
 * name in the name column is a student, whatever its other cells say.
 */
function findHeaders(lines) {
  const places = [];
  let nameColumn = -1;
  lines.forEach(({ cells }, at) => {
    if (!cells.some(isNameHeading) || countMeanings(cells) < 2) return;
    const isNamed = cells[nameColumn] && !meaningOf(cells[nameColumn]);
    if (places.length > 0 && (isNamed || holdsNumber(cells) || places.at(-1) === at - 1)) return;
    places.push(at);
    nameColumn = cells.findIndex(isNameHeading);
  });
  if (places.length > 0) return places;
  const top = lines.slice(0, TITLE_ROWS).map(({ cells }) => cells);
  const nameless = top.findIndex((cells) => countMeanings(cells) > 1 && !holdsNumber(cells));
  const nearest = nameless >= 0 ? nameless : top.findIndex((cells) => cells.some(isNameHeading));
  return nearest < 0 ? [] : [nearest];
}

/** Whether a line next to a header is its other half, as "Oct" is over "Paid" and "Balance". */
function isHalfOf(header, line) {
  if (!line || Math.abs(line.row - header.row) > 1 || holdsNumber(line.cells)) return false;
  const name = line.cells[header.cells.findIndex(isNameHeading)];
  const filled = line.cells.filter(Boolean);
  if ((filled.length === 1 && line.cells[0]) || (name && !meaningOf(name))) return false;
  return filled.filter(meaningOf).length > filled.length / 2;
}

/** A heading on the upper line also stands over the columns after it, up to the next one. */
function joinHeadings(upper, lower) {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const own = lower[column] ?? '';
    const over = upper[column] || (own && group);
    group = over === own || !own ? '' : over;
    const both = cleanText(over === own ? own : `${over} ${own}`);
    return meaningOf(both) || !meaningOf(own) ? both : own;
  });
}

function splitHeader(above, [header, ...lines]) {
  if (isHalfOf(header, lines[0]))
    return { headings: joinHeadings(header.cells, lines[0].cells), lines: lines.slice(1) };
  const upper = isHalfOf(header, above) ? above.cells : [];
  return { headings: joinHeadings(upper, header.cells), lines };
}

/** A page-wide register repeats its headings for a second list to the side. */
function splitSideBySide({ headings, lines }) {
  const keys = headings.map(squash);
  const start = keys.findIndex(Boolean);
  const next = keys.indexOf(keys[start], start + 2);
  const repeats = next > 0 && keys.slice(next).every((key, at) => !key || key === keys[start + at]);
  if (!repeats || !headings.slice(next).some(isNameHeading)) return [{ headings, lines }];
  function part(from, to) {
    const cut = (cells) => cells?.slice(from, to);
    const cutLine = (line) => ({ ...line, cells: cut(line.cells), merged: cut(line.merged) });
    return { headings: cut(headings), lines: lines.map(cutLine) };
  }
  return [part(start, next), ...splitSideBySide(part(next))];
}

/** Each table's `headings` and `lines`, its header's `row`, and any `className` that it stands under. */
export function findTables({ name: sheet, lines: allLines, filtered }) {
  const filled = allLines.filter(({ cells }) => cells.some(cleanText));
  // The app's own export is taken exactly as it is.
  if (filled[0]?.cells.some((cell) => meaningOf(cell) === 'ref'))
    return [{ sheet, row: 1, headings: filled[0].cells, lines: filled.slice(1), exported: true }];
  const lines = tidyLines(filled);
  const places = findHeaders(lines);
  let className = '';
  return places.flatMap((place, turn) => {
    const announced = lines
      .slice(turn === 0 ? 0 : places[turn - 1] + 1, place)
      .map(({ cells }) => cells.filter(Boolean))
      .filter((cells) => turn === 0 || cells.length === 1)
      .map((cells) => cleanText(cells.map(announcedClass).join(' ')))
      .findLast(Boolean);
    className = (places.length > 1 && announced) || className || classOfTab(sheet) || announced;
    const whole = splitHeader(lines[place - 1], lines.slice(place, places[turn + 1]));
    const { row } = lines[place];
    return splitSideBySide(whole).map((table) => ({ ...table, sheet, row, className, filtered }));
  });
}

// Finding the lists on a spreadsheet's sheets: under title rows, one below another, or side by side.
import { groupBy, sumBy } from '../../lib/lists.js';
import { exactly, squashed } from '../../rules/import/spelling.js';
import { cleanText } from '../../rules/text.js';
import { announcedClass, classOfTab, isOtherRecordsTab } from './classNames.js';
import { UNUSED, headingCount, isNameHeading, mayRepeat, meaningsOf } from './headings.js';
import { checkLineCount } from './limits.js';

const TITLE_ROWS = 30;
const OF_LEDGER = exactly('month مہینہ');

/** Without the wrapping that keeps a spreadsheet from reading '0300… or ="012" as a number. */
function unwrapped(cell) {
  return (
    cell &&
    cell
      .trim()
      .replace(/^'(?=[\d+=-])|^=?"(.+)"$/, '$1')
      .normalize('NFKC')
  );
}

function filledLines(rows) {
  const lines = [];
  rows.forEach((cells, index) => {
    if (cleanText(cells.join(''))) lines.push({ row: index + 1, cells });
  });
  return lines;
}

/** A name heading and one more make a header. Failing that, the nearest thing to one near the top. */
function headerPlaces(lines) {
  const places = lines.flatMap(({ cells }, at) =>
    cells.some(isNameHeading) && headingCount(cells) > 1 ? [at] : [],
  );
  if (places.length > 0) return places;
  const top = lines.slice(0, TITLE_ROWS);
  const nameless = top.findIndex(({ cells }) => headingCount(cells) > 1);
  const nearest =
    nameless >= 0 ? nameless : top.findLastIndex(({ cells }) => cells.some(isNameHeading));
  return nearest < 0 ? [] : [nearest];
}

/** Headings may take two rows, as with "Fee" over "Monthly" and "Balance". */
function underHeader([header, ...lines]) {
  const below = lines[0]?.row === header.row + 1 ? lines[0].cells : [];
  const both = header.cells.map((cell, column) => cleanText(`${cell} ${below[column] ?? ''}`));
  const twoRows =
    !/\d/.test(below.join('')) &&
    headingCount(below) > 0 &&
    both.some(isNameHeading) &&
    headingCount(both) >= headingCount(header.cells);
  return twoRows
    ? { headings: both, lines: lines.slice(1) }
    : { headings: header.cells.map(cleanText), lines };
}

/** A page-wide register repeats its headings for a second list to the side. */
function sideBySide({ headings, lines }) {
  const keys = headings.map(squashed);
  const start = keys.findIndex(Boolean);
  const next = keys.indexOf(keys[start], start + 2);
  const repeats =
    next > 0 && keys[next + 1] === keys[start + 1] && headings.slice(next).some(isNameHeading);
  if (!repeats) return [{ headings, lines }];
  const part = (from, to) => ({
    headings: headings.slice(from, to),
    lines: lines.map(({ row, cells }) => ({ row, cells: cells.slice(from, to) })),
  });
  return [part(start, next), ...sideBySide(part(next))];
}

function tablesOn({ name, lines }) {
  const places = headerPlaces(lines);
  return places.flatMap((place, turn) => {
    const from = turn === 0 ? 0 : Math.max(places[turn - 1] + 1, place - 3);
    const titles = lines
      .slice(from, place)
      .map(({ cells }) => cells.filter(Boolean))
      .filter((cells) => turn === 0 || cells.length === 1);
    const announced = titles
      .map((cells) => cleanText(cells.map(announcedClass).join(' ')))
      .findLast(Boolean);
    const className = (places.length > 1 && announced) || classOfTab(name) || announced || '';
    return sideBySide(underHeader(lines.slice(place, places[turn + 1]))).map((table) => ({
      ...table,
      sheet: name,
      row: lines[place].row,
      className,
      continues: turn > 0 && !announced,
    }));
  });
}

function layoutOf({ headings, lines }) {
  const width = lines.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    headings.length,
  );
  const columns = Array.from({ length: width }, (_, column) => column);
  const padded = columns.map((column) => headings[column] ?? '');
  return {
    headings: padded,
    meanings: meaningsOf(padded),
    samples: columns.map((column) =>
      cleanText(lines.find(({ cells }) => cells[column])?.cells[column]),
    ),
  };
}

/**
 * Gives `{ sheets, layouts, tables }`. Tables with the same headings share a layout, so that the
 * owner corrects its `meanings` once. The owner can also change whether a sheet is `used`.
 */
export function findTables(sheetsOfText) {
  const filled = sheetsOfText
    .map(({ name, rows }) => ({ name, lines: filledLines(rows) }))
    .filter(({ lines }) => lines.length > 0);
  checkLineCount(sumBy(filled, ({ name, lines }) => (isOtherRecordsTab(name) ? 0 : lines.length)));

  const layouts = {};
  const tables = filled
    .flatMap(({ name, lines }) =>
      tablesOn({
        name,
        lines: lines.map(({ row, cells }) => ({ row, cells: cells.map(unwrapped) })),
      }),
    )
    .map((table) => {
      const layout = `:${table.headings.map(squashed).join()}`;
      layouts[layout] ??= layoutOf(table);
      return { ...table, layout };
    });
  return { sheets: describeSheets(filled, tables, layouts), layouts, tables };
}

/** `namelessRow` is the header of what look like students, on a sheet with no name column. */
function describeSheets(filled, tables, layouts) {
  const sheets = filled.map(({ name }) => {
    const own = tables.filter(({ sheet }) => sheet === name);
    const having = (...wanted) =>
      own.find(({ layout }) =>
        layouts[layout].meanings.some((meaning) => wanted.includes(meaning)),
      );
    const named = Boolean(having('name'));
    const isLedger = own.some(({ headings }) =>
      headings.some((heading) => OF_LEDGER.test(squashed(heading))),
    );
    const ofStudents = !isOtherRecordsTab(name) && !isLedger;
    const namelessRow = ofStudents && !named ? having('father', 'phone', 'roll')?.row : undefined;
    return { name, headed: own.length > 0, named, likely: named && ofStudents, namelessRow };
  });
  const best = ['likely', 'named'].find((mark) => sheets.some((sheet) => sheet[mark])) ?? 'headed';
  return sheets.map((sheet) => ({ ...sheet, used: sheet[best] }));
}

/** The tables on the sheets that are in use. */
export function usedTables({ sheets, tables }) {
  return tables.filter((table) => sheets.some(({ name, used }) => used && name === table.sheet));
}

/** Their layouts, each with its `key` and the names of the `sheets` that have it. */
export function usedLayouts(spreadsheet) {
  return [...groupBy(usedTables(spreadsheet), (table) => table.layout)].map(([key, tables]) => ({
    ...spreadsheet.layouts[key],
    key,
    sheets: [...new Set(tables.map(({ sheet }) => sheet))],
  }));
}

/** The spreadsheet with a column's meaning changed. A column that had that meaning loses it. */
export function withMeaning(spreadsheet, key, column, meaning) {
  const layout = spreadsheet.layouts[key];
  const meanings = layout.meanings.map((other) =>
    other === meaning && !mayRepeat(other) ? UNUSED : other,
  );
  meanings[column] = meaning;
  return { ...spreadsheet, layouts: { ...spreadsheet.layouts, [key]: { ...layout, meanings } } };
}

export function withSheetUsed(spreadsheet, name, used) {
  const sheets = spreadsheet.sheets.map((sheet) =>
    sheet.name === name ? { ...sheet, used } : sheet,
  );
  return { ...spreadsheet, sheets };
}

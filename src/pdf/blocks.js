// The pieces from which documents are laid out.
import { markup } from './markup.js';

// Short enough that two such tables share a page.
const ROWS_UNDER_A_HEADING = { en: 14, ur: 11 };

function labelledValue([label, value]) {
  return markup`<dt>${label}</dt><dd>${value}</dd>`;
}

/** `[label, value]` pairs in two columns. Those with no value are left out. */
export function detailsGrid(facts) {
  return markup`<dl class="facts">${facts.filter(([, value]) => value).map(labelledValue)}</dl>`;
}

/** Who a document is about, as pairs for `detailsGrid`. */
export function studentDetails({ name, fatherName, rollNo, classNames }, { t, isolate, list }) {
  return [
    [t('student.name'), isolate(name)],
    [t('student.father'), fatherName && isolate(fatherName)],
    [t('classes.one'), list(classNames.filter(Boolean))],
    [t('student.rollNo'), rollNo && isolate(rollNo)],
  ];
}

/** Marks the figure that matters most. */
export const MAIN = 'main';

/** A row of boxes, each `[label, value]` or `[label, value, MAIN]`. */
export function figureBoxes(figures) {
  const boxes = figures.map(
    (figure) => markup`<div class="${figure[2]}">${labelledValue(figure)}</div>`,
  );
  return markup`<dl class="boxes">${boxes}</dl>`;
}

function withoutEmptyColumns(columns, rows) {
  const used = columns.map(
    ({ optional }, index) => !optional || rows.some(({ cells }) => cells[index]),
  );
  const kept = (items) => items.filter((item, index) => used[index]);
  return { columns: kept(columns), rows: rows.map((row) => ({ ...row, cells: kept(row.cells) })) };
}

function cellClasses(column) {
  return ['figure', 'centered', 'shaded'].filter((name) => column[name]).join(' ');
}

/**
 * `columns` are `{ title, width, figure, centered, shaded, optional }`, with widths in per cent. A
 * figure or a centred cell is never broken, and an `optional` column is left out if it is empty.
 * `rows` are `{ cells, kind }`: 'lead' opens a group, 'top' is picked out and 'total' closes the
 * table. A `caption` heads every page that the table runs onto, and `grid` makes it ruled and compact.
 */
export function pdfTable({ locale, repeatsHeadings }, allColumns, allRows, { grid, caption } = {}) {
  const { columns, rows } = withoutEmptyColumns(allColumns, allRows);
  const titles = columns.map(
    (column) =>
      markup`<th class="${cellClasses(column)}" style="width: ${column.width ? `${column.width}%` : 'auto'}">${column.title}</th>`,
  );
  const heading = [
    caption && markup`<tr><td class="caption" colspan="${columns.length}">${caption}</td></tr>`,
    markup`<tr>${titles}</tr>`,
  ];
  const lines = rows.map(({ cells, kind }) => {
    const line = cells.map(
      (cell, index) => markup`<td class="${cellClasses(columns[index])}">${cell}</td>`,
    );
    return markup`<tr class="${kind}">${line}</tr>`;
  });
  const tableOf = (body) =>
    markup`<table class="${grid && 'grid'}"><thead>${heading}</thead><tbody>${body}</tbody></table>`;
  if (repeatsHeadings) return tableOf(lines);

  // A run of short tables that never split also starts every page with a heading.
  const size = ROWS_UNDER_A_HEADING[locale.language];
  const entries = rows.filter(({ kind }) => kind !== 'total');
  const length = Math.max(1, Math.ceil(entries.length / size));
  return Array.from({ length }, (_, part) => {
    const end = part === length - 1 ? lines.length : (part + 1) * size;
    return markup`<div class="whole">${tableOf(lines.slice(part * size, end))}</div>`;
  });
}

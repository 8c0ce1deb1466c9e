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
    [t('classes.one'), list(classNames)],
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

/**
 * `columns` are `{ title, width, figure }`, with widths in per cent. `rows` are `{ cells, kind }`,
 * where a `kind` of 'lead' opens a group and 'total' closes the table.
 */
export function pdfTable({ locale, repeatsHeadings }, columns, rows) {
  const alignment = (index) => columns[index].figure && 'figure';
  const heading = columns.map(
    ({ title, width }, index) =>
      markup`<th class="${alignment(index)}" style="width: ${width ? `${width}%` : 'auto'}">${title}</th>`,
  );
  const lines = rows.map(({ cells, kind }) => {
    const line = cells.map((cell, index) => markup`<td class="${alignment(index)}">${cell}</td>`);
    return markup`<tr class="${kind}">${line}</tr>`;
  });
  const tableOf = (body) =>
    markup`<table><thead><tr>${heading}</tr></thead><tbody>${body}</tbody></table>`;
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

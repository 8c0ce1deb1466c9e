// Reading every row of a roster, and noting each reading that the owner should know of.
import { groupedBy } from '../lists.js';
import { Refusal } from '../refusal.js';
import { inBatches } from './batches.js';
import { dateHabits } from './dates.js';
import { UNUSED } from './headings.js';
import { checkRowCount } from './limits.js';
import { siftTable } from './lines.js';
import { checkedRow, rosterRowEntry } from './rowEntry.js';
import { usedLayouts, usedTables } from './tables.js';

function siftSheet(tables, layouts) {
  let className = '';
  const sifted = tables.map((table) => {
    const result = siftTable(
      table,
      layouts[table.layout],
      table.continues ? className : table.className,
    );
    className = result.className;
    return result;
  });
  const rows = sifted.flatMap((table) => table.rows);
  checkRowCount(rows.length);
  const { monthFirst, swapped } = dateHabits(rows.map(({ typed }) => typed.joined));
  const remarks = [...new Set(sifted.flatMap((table) => table.remarks))];
  const notes = [
    remarks.length > 0 && { kind: 'remarks', items: remarks },
    sifted.some((table) => table.filledDown) && { kind: 'filledDown' },
    monthFirst && { kind: 'monthFirst' },
    swapped && { kind: 'swappedDates' },
  ];
  return {
    rows: rows.map((row) => ({ ...row, monthFirst, exported: Boolean(row.typed.ref) })),
    notes: notes.filter(Boolean).map((note) => ({ ...note, sheet: tables[0].sheet })),
  };
}

function columnNotes(sheets, layouts) {
  const unread = sheets.filter(({ used }) => !used).map(({ name }) => name);
  const unused = layouts.flatMap(({ headings, meanings, samples }) =>
    headings.filter((heading, at) => heading && samples[at] && meanings[at] === UNUSED),
  );
  const has = (...wanted) =>
    layouts.some(({ meanings, samples }) =>
      meanings.some((meaning, at) => wanted.includes(meaning) && samples[at]),
    );
  const takesOff = has('fee') && has('discount', 'flatOff', 'percentOff') && !has('netFee', 'ref');
  return [
    unread.length > 0 && { kind: 'unreadSheets', items: unread },
    unused.length > 0 && { kind: 'unusedColumns', items: [...new Set(unused)] },
    !has('balance') && { kind: 'noBalances' },
    takesOff && { kind: 'discountTakenOff' },
  ].filter(Boolean);
}

/**
 * Gives the `rows`, as `checkedRow` does and each with a `key`, and `notes` as
 * `{ kind, sheet, items }`. `academy` is `{ country, currency, classes }`.
 */
export async function readRosterRows(roster, academy, onProgress) {
  const layouts = usedLayouts(roster);
  if (layouts.some(({ meanings }) => !meanings.includes('name'))) throw new Refusal('noNameColumn');
  const sheets = [...groupedBy(usedTables(roster), (table) => table.sheet).values()].map((tables) =>
    siftSheet(tables, roster.layouts),
  );
  const found = sheets.flatMap((sheet) => sheet.rows).map((row, key) => ({ ...row, key }));
  checkRowCount(found.length);
  if (found.length === 0) throw new Refusal('rosterEmpty');

  const schemas = {};
  function check({ spills, ...row }) {
    // An unquoted 1,500 pushes the rest of a CSV row along, and would be read as 1.
    if (spills) return { ...row, says: null, faults: [{ refusal: new Refusal('rowSpills') }] };
    return checkedRow(
      row,
      (schemas[[row.monthFirst, row.exported]] ??= rosterRowEntry(academy, row)),
    );
  }
  return {
    rows: await inBatches(found, (batch) => batch.map(check), onProgress),
    notes: [...columnNotes(roster.sheets, layouts), ...sheets.flatMap((sheet) => sheet.notes)],
  };
}

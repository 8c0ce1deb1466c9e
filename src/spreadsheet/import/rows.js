// Reading every row of a spreadsheet, and noting each reading that the owner should know of.
import { groupBy, sumBy } from '../../lib/lists.js';
import { ignoreProgress, inBatches } from '../../lib/progress.js';
import { Refusal } from '../../rules/refusal.js';
import { dateHabits } from './dates.js';
import { UNUSED, isSerialHeading, meaningOf } from './headings.js';
import { checkRowCount } from './limits.js';
import { siftTable } from './lines.js';
import { checkedRow, importRowSchema } from './rowSchema.js';
import { usedLayouts, usedTables } from './tables.js';

function siftSheet(sheet, tables, layouts) {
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
  return {
    sheet,
    rows: sifted.flatMap((table) => table.rows),
    remarks: [...new Set(sifted.flatMap((table) => table.remarks))],
    filledDown: sifted.some((table) => table.filledDown),
  };
}

/** A sheet whose dates could go either way is month first only if all the others that tell are. */
function withDateHabits(sheets) {
  const habits = sheets.map(({ rows }) => dateHabits(rows.map(({ typed }) => typed.joined)));
  const orders = habits.map(({ monthFirst }) => monthFirst);
  const usually = orders.includes(true) && !orders.includes(false);
  return sheets.map((sheet, at) => ({
    ...sheet,
    monthFirst: orders[at] ?? usually,
    dayFirst: habits[at].eitherWay && !usually,
    swappedDates: habits[at].swapped,
  }));
}

function sheetNotes({ sheet, remarks, ...habits }) {
  const kinds = ['filledDown', 'dayFirst', 'monthFirst', 'swappedDates'].filter(
    (kind) => habits[kind],
  );
  const notes = kinds.map((kind) => ({ kind, sheet }));
  return remarks.length > 0 ? [{ kind: 'remarks', sheet, items: remarks }, ...notes] : notes;
}

function columnNotes(sheets, layouts) {
  const unread = sheets.filter(({ used }) => !used).map(({ name }) => name);
  const unused = layouts.flatMap(({ headings, meanings, samples }) =>
    headings.filter(
      (heading, at) => !isSerialHeading(heading) && samples[at] && meanings[at] === UNUSED,
    ),
  );
  const has = (...wanted) =>
    layouts.some(({ meanings, samples }) =>
      meanings.some((meaning, at) => wanted.includes(meaning) && samples[at]),
    );
  const rivals = unused.filter((heading) => meaningOf(heading) === 'balance');
  const takesOff = has('fee') && has('discount', 'flatOff', 'percentOff') && !has('netFee', 'ref');
  return [
    unread.length > 0 && { kind: 'unreadSheets', items: unread },
    unused.length > 0 && { kind: 'unusedColumns', items: [...new Set(unused)] },
    rivals.length > 0 && { kind: 'otherDues', items: [...new Set(rivals)] },
    !has('balance') && { kind: 'noBalances' },
    takesOff && { kind: 'discountTakenOff' },
  ].filter(Boolean);
}

/**
 * Gives the `rows`, as `checkedRow` does and each with a `key`, and `notes` as
 * `{ kind, sheet, items }`. `academy` is `{ country, currency, classes }`.
 */
export async function parseImportRows(spreadsheet, academy, report = ignoreProgress) {
  const layouts = usedLayouts(spreadsheet);
  if (layouts.some(({ meanings }) => !meanings.includes('name'))) throw new Refusal('noNameColumn');
  const bySheet = groupBy(usedTables(spreadsheet), (table) => table.sheet);
  const sifted = [...bySheet].map(([sheet, tables]) =>
    siftSheet(sheet, tables, spreadsheet.layouts),
  );
  const count = sumBy(sifted, ({ rows }) => rows.length);
  checkRowCount(count);
  if (count === 0) throw new Refusal('importEmpty');
  const sheets = withDateHabits(sifted);
  const found = sheets
    .flatMap(({ rows, monthFirst }) => rows.map((row) => ({ ...row, monthFirst })))
    .map((row, key) => ({ ...row, key, exported: Boolean(row.typed.ref) }));

  const schemas = {};
  function check({ spills, ...row }) {
    if (spills) return { ...row, says: null, faults: [{ refusal: new Refusal('rowSpills') }] };
    return checkedRow(
      row,
      (schemas[[row.monthFirst, row.exported]] ??= importRowSchema(academy, row)),
    );
  }
  return {
    rows: await inBatches(found, report, (batch) => batch.map(check)),
    notes: [...columnNotes(spreadsheet.sheets, layouts), ...sheets.flatMap(sheetNotes)],
  };
}

// The Excel files that the app gives out: all the records, and a blank spreadsheet to fill in.
import { packWorkbook } from './packWorkbook.js';
import { textCell, workbookColumns } from './workbookColumns.js';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const HEADING = { fontWeight: 'bold', textColor: '#FFFFFF', backgroundColor: '#1B3A6B' };
// As text, so that Excel neither rounds a phone number nor swaps a date's day and month.
const TEMPLATE_TEXT = ['name', 'father', 'phone', 'roll', 'classes', 'joined'];
const TEMPLATE_REST = ['fee', 'discount', 'status', 'balance', 'advance'];
const TEMPLATE_ROWS = 500;
const TEMPLATE_WIDTH = 18;

function sheetOf(name, columns, rows, { t, rtl }) {
  return {
    sheet: t(`export.sheets.${name}`),
    data: [columns.map(([heading]) => ({ value: t(heading), ...HEADING })), ...rows],
    columns: columns.map(([, width]) => ({ width })),
    stickyRowsCount: 1,
    rightToLeft: rtl,
  };
}

async function fileOf(name, sheets, report) {
  return {
    name: `Qalamdan-${name}.xlsx`,
    bytes: await packWorkbook(sheets, report),
    mimeType: XLSX,
  };
}

/** Takes what `readAllRecords` gives. Gives `{ name, bytes, mimeType }`. */
export function recordsWorkbook(records, locale, report) {
  const sheets = Object.entries(workbookColumns(records, locale)).map(([name, columns]) => {
    const cells = columns.map(([, , cellOf]) => cellOf);
    const rows = records[name].map((record) => cells.map((cellOf) => cellOf(record)));
    return sheetOf(name, columns, rows, locale);
  });
  return fileOf(`records-${records.today}`, sheets, report);
}

export function blankSpreadsheet(locale) {
  const columns = [...TEMPLATE_TEXT, ...TEMPLATE_REST].map((meaning) => [
    `import.meanings.${meaning}`,
    TEMPLATE_WIDTH,
  ]);
  const rows = Array.from({ length: TEMPLATE_ROWS }, () => TEMPLATE_TEXT.map(() => textCell(null)));
  return fileOf('students-template', [sheetOf('students', columns, rows, locale)]);
}

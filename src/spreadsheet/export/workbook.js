// The Excel files that the app gives out: all the records, and a blank spreadsheet to fill in.
import { TEMPLATE_COLUMNS, exportColumns } from './sheets.js';
import { createXlsxWriter } from './xlsxWriter.js';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

function startWorkbook(columnsBySheet, { t, rtl }) {
  const writer = createXlsxWriter({ rtl });
  let current = null;
  return {
    add(sheet, records) {
      if (sheet !== current) {
        const columns = columnsBySheet[sheet].map((column) => ({
          ...column,
          heading: t(column.heading),
        }));
        writer.startSheet(t(`export.sheets.${sheet}`), columns);
        current = sheet;
      }
      writer.addRows(records);
    },
    finish: (name) => ({ name: `Qalamdan-${name}.xlsx`, bytes: writer.finish(), mimeType: XLSX }),
  };
}

/** `readInto(add)` runs `exportRecords` with `add`. Gives `{ name, bytes, mimeType }`. */
export async function recordsWorkbook(readInto, locale) {
  const { add, finish } = startWorkbook(exportColumns(locale), locale);
  const today = await readInto(add);
  return finish(`records-${today}`);
}

export function blankSpreadsheet(locale) {
  const { add, finish } = startWorkbook({ students: TEMPLATE_COLUMNS }, locale);
  add('students', []);
  return finish('students-template');
}

// What the import preview would show of a file in a new academy, as plain data.
import { importText } from '../../src/i18n/importText.js';
import { createLocale } from '../../src/i18n/locale.js';
import { sumBy } from '../../src/lib/lists.js';
import { paidMonthly } from '../../src/rules/import/merging.js';
import { NO_CHOICES, findNewStudents } from '../../src/rules/import/newStudents.js';
import { MINOR } from '../../src/rules/money.js';
import { openSpreadsheet } from '../../src/spreadsheet/import/file.js';
import { parseImportRows } from '../../src/spreadsheet/import/rows.js';

const NEW_ACADEMY = { country: 'PK', currency: 'Rs', classes: [], students: [] };

export const english = createLocale('en', NEW_ACADEMY);
const { place, faults, note } = importText(english);

function shown({ name, father, phoneKey, roll, classes, joined, owes, advance, terms, left }) {
  const fees = terms.map((says) => paidMonthly(says));
  return {
    name,
    father,
    phone: phoneKey,
    roll,
    classes,
    joined,
    owes: owes / MINOR,
    ...(!fees.includes(null) && { fee: sumBy(fees, (fee) => fee) / MINOR }),
    ...(left && { left }),
    ...(advance > 0 && { advance: advance / MINOR }),
  };
}

function asked({ kind, rows }) {
  return `${rows[0].says.name} (${rows.map(place).join('; ')}): ${english.t(`import.questions.${kind}`)}`;
}

/**
 * Gives `students`, `problems`, and the `remarks` that the preview makes beside them. Namesakes who
 * may be one child are listed apart. A child whose amounts hang on an answer is among the problems.
 */
export async function previewImportFile(file) {
  const spreadsheet = await openSpreadsheet(file);
  const { rows, notes } = await parseImportRows(spreadsheet, NEW_ACADEMY);
  const { newStudents, problems, questions } = findNewStudents(rows, NEW_ACADEMY, NO_CHOICES);
  const unsettled = newStudents.flatMap((child) => {
    const message = child.questions.map(asked).join('\n');
    return message ? child.rows.map((row) => ({ ...row, message })) : [];
  });
  const nameless = spreadsheet.sheets
    .filter(({ namelessRow }) => namelessRow)
    .map(({ name, namelessRow }) => ({
      key: -1,
      sheet: name,
      row: namelessRow,
      message: english.t('refused.noNameColumn'),
    }));
  return {
    students: newStudents.filter((child) => child.questions.length === 0).map(shown),
    problems: [
      ...problems.map((row) => ({ ...row, message: faults(row) })),
      ...unsettled,
      ...nameless,
    ]
      .sort((one, other) => one.key - other.key)
      .map(({ sheet, row, message }) => ({
        row,
        message: sheet ? english.t('import.noteOnSheet', { sheet, text: message }) : message,
      })),
    remarks: [...notes.map(note), ...questions.filter(({ kind }) => kind === 'child').map(asked)],
  };
}

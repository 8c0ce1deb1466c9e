// What the import preview would show of a file in a new academy, as plain data.
import { importText } from '../../src/i18n/importText.js';
import { createLocale } from '../../src/i18n/locale.js';
import { sumBy } from '../../src/lib/lists.js';
import { dayOf } from '../../src/rules/days.js';
import { paidMonthly } from '../../src/rules/import/merging.js';
import { NO_CHOICES, findNewStudents } from '../../src/rules/import/newStudents.js';
import { MINOR } from '../../src/rules/money.js';
import { openSpreadsheet } from '../../src/spreadsheet/import/file.js';
import { readLayouts } from '../../src/spreadsheet/import/layouts.js';
import { parseImportRows } from '../../src/spreadsheet/import/rows.js';

const NEW_ACADEMY = { country: 'PK', currency: 'Rs', classes: [], students: [] };

export const english = createLocale('en', NEW_ACADEMY);
const text = importText(english);

function printedStudent({
  name,
  father,
  phones,
  roll,
  classes,
  joined,
  owes,
  advance,
  feeRows,
  left,
}) {
  const fees = feeRows.map(({ values }) => paidMonthly(values));
  return {
    name,
    father,
    phone: phones[0]?.key ?? null,
    roll,
    classes,
    joined,
    owes: owes / MINOR,
    ...(!fees.includes(null) && { fee: sumBy(fees, Number) / MINOR }),
    ...(left && { left }),
    ...(advance > 0 && { advance: advance / MINOR }),
  };
}

function printedQuestion(question) {
  const { rows, column, columns = column ? [column] : [], choices } = question;
  const samples = columns.map((each) => [text.columnName(each), text.samples(each)]);
  return {
    ...(rows && { row: rows[0].row, name: rows[0].typed.name }),
    message: text.question(question),
    ...(samples.length > 0 && { samples: Object.fromEntries(samples) }),
    choices: choices.map((choice) => text.choice(question, choice)),
  };
}

/**
 * Gives `students`, `problems`, any `questions`, and the `remarks` that the preview makes beside them.
 * Each question is taken to have its first choice for an answer.
 */
export async function previewImportFile(file, today = dayOf(new Date())) {
  const academy = { ...NEW_ACADEMY, today };
  const reading = readLayouts(await openSpreadsheet(file), academy);
  const rows = await parseImportRows(reading, academy);
  const found = findNewStudents(rows, academy, NO_CHOICES);
  const questions = [...reading.questions, ...found.questions];
  const toFix = found.newStudents
    .flatMap((student) => student.rows)
    .filter((row) => row.unread.length > 0);
  return {
    students: found.newStudents.map(printedStudent),
    problems: found.problems.map((row) => ({
      row: row.row,
      message: (row.sheet && `${text.place(row)}: `) + text.faults(row.faults),
    })),
    ...(questions.length > 0 && { questions: questions.map(printedQuestion) }),
    remarks: [
      ...text.notes(reading),
      ...found.skipped.map((row) => `Skipped: ${text.place(row)}`),
      ...toFix.map((row) => `To fix later: ${text.place(row)}: ${text.faults(row.unread)}`),
    ],
  };
}

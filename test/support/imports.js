// Importing a spreadsheet through the gate, without the screens.
import { readAcademyForImport, saveImport } from '../../src/data/import/importStudents.js';
import { findLedgerErrors } from '../../src/db/ledgerChecks.js';
import { NO_CHOICES, findNewStudents } from '../../src/rules/import/newStudents.js';
import { planImport } from '../../src/rules/import/plan.js';
import { openSpreadsheet } from '../../src/spreadsheet/import/file.js';
import { readLayouts } from '../../src/spreadsheet/import/layouts.js';
import { parseImportRows } from '../../src/spreadsheet/import/rows.js';
import { TODAY } from './academy.js';

export const INCLUDED = { includesThisMonth: true };
export const NOT_INCLUDED = { includesThisMonth: false };
export const PAID_TODAY = { advanceMethod: 'bank', advanceDate: TODAY };

export async function previewIn(gate, file, given) {
  const choices = { ...NO_CHOICES, ...given };
  const academy = await gate.read(readAcademyForImport);
  const rows = await parseImportRows(readLayouts(await openSpreadsheet(file), academy), academy);
  const found = findNewStudents(rows, academy, choices);
  const save = (report) => gate.write(saveImport, rows, choices, report);
  return { ...found, ...planImport(found.newStudents, academy, choices), rows, academy, save };
}

export async function importedInto(gate, file, choices) {
  await (await previewIn(gate, file, choices)).save();
  expect(await gate.read(findLedgerErrors)).toEqual([]);
  return gate;
}

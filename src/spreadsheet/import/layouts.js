// How an opened spreadsheet is to be read: which sheets, which lines, and what their columns mean.
import { groupBy } from '../../lib/lists.js';
import { choicesOf, collectQuestions } from '../../rules/import/questions.js';
import { squash } from '../../rules/import/spelling.js';
import { Refusal } from '../../rules/refusal.js';
import { chooseFormula } from './balances.js';
import { parseRow } from './cells.js';
import { columnKey, describeColumns, isMoneyColumn } from './columns.js';
import { isNameHeading, meaningOf } from './headings.js';
import { isDatedTab, isOtherRecordsTab } from './labels.js';
import { MAX_STUDENTS } from './limits.js';
import { classifyLines } from './lines.js';
import { rowMaker } from './rows.js';

/** Each sheet with whether it is `used`. The owner's tick is `answers[key]`. */
function chooseSheets(sheets, { ask, answers }) {
  const headed = sheets.filter(({ tables }) => tables.length > 0);
  const named = headed.filter(({ tables }) => tables[0].headings.some(isNameHeading));
  const likely = named.filter(({ name, hidden }) => !hidden && !isOtherRecordsTab(name));
  const exported = headed.filter(({ tables }) => tables[0].exported).slice(0, 1);
  let used = [exported, likely, named, headed].find((some) => some.length > 0);
  const groups = groupBy(used, ({ name }) => isDatedTab(name) && name);
  const offered = new Set([groups.get(false), ...[...groups.values()].reverse(), used]);
  const choices = [...offered].filter(Boolean).map((group, value) => ({ value, sheets: group }));
  if (groups.size > 1) used = ask({ key: 'sheets', kind: 'sheets', choices }).sheets;
  return sheets.map((sheet) => ({ ...sheet, used: answers[sheet.key] ?? used.includes(sheet) }));
}

/** A filter hides students for a moment. Rows hidden by hand have been put away. */
function linesOf(table, meanings, { ask }) {
  const { sheet, filtered } = table;
  const lines = classifyLines(table, meanings).map((line) => ({ ...line, sheet }));
  const hidden = lines.filter((line) => line.hidden);
  const question = {
    key: `hidden ${table.row} ${sheet}`,
    kind: 'hidden',
    sheet,
    choices: choicesOf('read skip'),
  };
  if (!filtered || hidden.length === 0 || ask(question).value === 'skip')
    hidden.forEach((line) => (line.skipped = true));
  return lines;
}

/** An amount in a cell merged over several rows may be each student's, or one for them all. */
function settleMergedAmounts(column, lines, { ask }) {
  const { key, at, meaning } = column;
  const copies = lines.filter(({ merged, cells }) => merged?.[at] && cells[at]);
  const choices = choicesOf(meaning === 'fee' ? 'each once' : 'once each');
  const question = { key: `merged ${key}`, kind: 'merged', column, choices };
  if (copies.length > 0 && ask(question).value === 'once')
    copies.forEach((line) => (line.cells = Object.assign([...line.cells], { [at]: '0' })));
}

/** A class written once, at the top of its group, is how merged cells come out in a CSV file. */
function fillClassesDown(columns, lines) {
  const { at, values = [] } = columns.find(({ meaning }) => meaning === 'classes') ?? {};
  const written = lines.filter(({ cells }) => cells[at]);
  const isOnceEach = values.length > 1 && written.length === values.length;
  if (!isOnceEach || written[0] !== lines[0] || written.length * 2 >= lines.length) return false;
  lines.forEach((line, turn) => (line.className = line.cells[at] || lines[turn - 1].className));
  return true;
}

/** Tables with the same headings share a layout, so that the owner answers for them once. */
function readLayout(key, tables, context) {
  const { headings, exported } = tables[0];
  const stated = headings.map((text, at) => context.answers[columnKey(key, at)] ?? meaningOf(text));
  const lines = tables.flatMap((table) => linesOf(table, stated, context));
  const students = stated.includes('name') ? lines.filter(({ skipped }) => !skipped) : lines;
  context.studentCount += exported ? 0 : students.length;
  if (context.studentCount > MAX_STUDENTS) throw new Refusal('importTooLong');
  const columns = describeColumns({ key, headings, stated, lines: students }, context);
  columns.filter(isMoneyColumn).forEach((column) => settleMergedAmounts(column, lines, context));
  const filledDown = !exported && fillClassesDown(columns, students);
  const sheets = [...new Set(tables.map(({ sheet }) => sheet))];
  const layout = { key, headings, exported, columns, lines, sheets, filledDown };
  // Phone numbers are slow to check, and change no balance.
  const brief = { ...layout, columns: columns.filter(({ meaning }) => meaning !== 'phone') };
  const tryOut = (steps) =>
    students.map(rowMaker(brief, steps)).map((row) => parseRow(row, context));
  return { ...layout, formula: chooseFormula(layout, tryOut, context) };
}

/**
 * The `sheets` and `layouts` as the owner's `answers` leave them, and the `questions` about them.
 * Their rows are `ready` to read once each layout is `named` and each question is answered.
 */
export function readLayouts(opened, academy, answers = {}) {
  const { ask, questions } = collectQuestions(answers);
  const context = { ...academy, ask, answers, studentCount: 0 };
  const sheets = chooseSheets(opened, context);
  const tables = sheets.flatMap((sheet) => (sheet.used ? sheet.tables : []));
  const alike = groupBy(tables, ({ headings }) => headings.map(squash).join().replace(/,+$/, ''));
  const layouts = [...alike].map(([key, own]) => readLayout(key, own, context));
  const hasName = ({ columns }) => columns.some(({ meaning }) => meaning === 'name');
  const named = layouts.length > 0 && layouts.every(hasName);
  const ready = named && questions.every(({ answer }) => answer);
  return { sheets, layouts, questions, named, ready };
}

// Telling a table's students from its totals, footnotes, class headings and unused lines.
import { sumBy } from '../../lib/lists.js';
import { parseBalanceCell } from '../../rules/import/amounts.js';
import { squashed } from '../../rules/import/spelling.js';
import { tryParse } from '../../rules/inputs.js';
import { normalizeText } from '../../rules/text.js';
import { fieldParser, withoutDittos } from './cells.js';
import { announcedClass, isLeaversLabel, isStreamLabel } from './classNames.js';
import { UNUSED } from './headings.js';
import { isBlank } from './rowSchema.js';

const TOTAL =
  /(^|[ .-])((sub|grand)?totals?|ٹوٹل)($|[ :=(.-])|^(sum|average|(کل )?میزان( کل)?|مجموعہ) ?:?$|^کل($|[ :])/;
const FOOTNOTE =
  /^(notes?|prepared|checked|printed|generated|exported|signature|principal|page|end of|نوٹ|دستخط|پرنسپل|صفحہ)([ :]|$)/;
const NOT_A_NAME = /^[#*]|:|_{3}|( \S+){7}/;
const SUMMED = ['fee', 'netFee', 'balance', 'advance'];

function amountIn(cell) {
  return tryParse(() => parseBalanceCell(cell || '0', '')).value;
}

function isLabelledTotal({ name, father, phone }, filled) {
  const isTotal = (cell) => TOTAL.test(normalizeText(cell));
  if (/[^\d\s,]/.test(name)) return isTotal(name) || (!father && !phone && isTotal(filled[0]));
  return filled.some(isTotal);
}

function isFootnote(filled) {
  const first = normalizeText(filled[0]);
  if (filled.length === 1 && (NOT_A_NAME.test(first) || isStreamLabel(first))) return true;
  return filled.length <= 3 && FOOTNOTE.test(first);
}

/** An unquoted 1,500 pushes the rest of a CSV row past the last heading, and would be read as 1. */
function spills(cells, headings, { meanings }) {
  const isStray = (cell, at) =>
    at >= headings.length && cell && (meanings[at] ?? UNUSED) === UNUSED;
  const isSplit = (cell, at) =>
    SUMMED.includes(meanings[at]) && /\b\d{1,3},\d{3}\b/.test(`${cell},${cells[at + 1]}`);
  return cells.length > headings.length && (cells.some(isStray) || cells.some(isSplit));
}

/** A nameless line whose amounts are the sums of the rows above it. */
function isBareTotal(typed, above) {
  const adds = (field) =>
    amountIn(typed[field]) === sumBy(above, (row) => amountIn(row.typed[field]) ?? 0);
  return above.length > 1 && !typed.roll && SUMMED.every((field) => !typed[field] || adds(field));
}

/** 'student', 'unused' for a line that is only numbered, or 'remark' for a total or a footnote. */
function kindOf(typed, filled, above) {
  if (typed.ref) return 'student';
  if (!filled.some((cell) => squashed(cell) || /[?\uFFFD]/.test(cell))) return 'unused';
  if (isLabelledTotal(typed, filled) || isFootnote(filled)) return 'remark';
  if (typed.name || typed.father || typed.phone || typed.joined) return 'student';
  if (typed.classes && filled.length > 1) return 'student';
  if (SUMMED.some((field) => amountIn(typed[field]) !== 0)) {
    return above.at(-1)?.typed.name && isBareTotal(typed, above) ? 'remark' : 'student';
  }
  return filled.every((cell) => /^\d*$/.test(squashed(cell))) ? 'unused' : 'remark';
}

/** Whether each class is written once, at the top of its group, as merged cells leave it. */
function namesClassOnce(rows) {
  const named = rows.map(({ typed }) => typed.classes).filter(Boolean);
  const eachOnce = named.length > 1 && new Set(named).size === named.length;
  return (
    eachOnce &&
    named.length * 2 < rows.length &&
    Boolean(rows[0].typed.classes) &&
    !rows[0].typed.ref
  );
}

/**
 * Gives the table's `rows` as `{ sheet, row, typed, spills }`, the numbers of the `remarks` passed
 * over, and the `className` in force at its end.
 */
export function siftTable({ sheet, headings, lines }, layout, startingClass) {
  const fieldsOf = fieldParser(layout, lines);
  const leaversSheet = isLeaversLabel(sheet);
  const [rows, remarks] = [[], []];
  let className = hasClassColumn(layout) ? '' : startingClass;
  let leavers = false;
  for (const { row, cells } of withoutDittos(lines)) {
    const filled = cells.filter((cell) => !isBlank(cell));
    const alone = filled.length === 1 ? filled[0] : '';
    const typed = fieldsOf(cells);
    if (alone && (announcedClass(alone) || isLeaversLabel(alone))) {
      className = announcedClass(alone) || className;
      leavers = isLeaversLabel(alone);
      continue;
    }
    const kind = kindOf(typed, filled, rows);
    if (kind === 'remark') remarks.push(row);
    if (kind !== 'student') continue;
    if (leavers || leaversSheet) typed.status ||= 'Left';
    typed.classes ||= className;
    rows.push({ sheet, row, typed, spills: spills(cells, headings, layout) });
  }
  const filledDown = namesClassOnce(rows);
  if (filledDown) rows.forEach(({ typed }, at) => (typed.classes ||= rows[at - 1].typed.classes));
  return { rows, remarks, className, filledDown };
}

function hasClassColumn({ meanings }) {
  return meanings.includes('classes') || meanings.includes('subject');
}

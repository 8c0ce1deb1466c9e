// A table's lines as rows, each gathered from its columns into the fields that the owner can correct.
import { groupBy } from '../../lib/lists.js';
import { ignoreProgress, inBatches } from '../../lib/progress.js';
import { containing, exactly, squash } from '../../rules/import/spelling.js';
import { Refusal } from '../../rules/refusal.js';
import { westernDigits } from '../../rules/text.js';
import { saysPaid, saysUnpaid } from './amounts.js';
import { isBlank, parseRow } from './cells.js';
import { isMoneyColumn } from './columns.js';
import { STUDENT_WORDS } from './headings.js';

const CHILD_OF = /^(.+?)[ ,]+(?:[sd] ?[/\\] ?o\.?|son of|daughter of|ولد|دختر) (.+)$/i;
const SOURCE_FIELDS = ['name', 'father', 'phone', 'roll', 'classes'];
const STUDENTS_OWN = containing(STUDENT_WORDS);
const NOT_LEFT = exactly('no n false 0 nill? active نہیں');
const STUDYING = exactly(`active present regular current enrolled studying continued? continuing new
  old yes y true جاری فعال حاضر موجود زیرتعلیم داخل ہاں ایکٹو`);
const LEAVING =
  /\b(left|leaving|struck|drop(ped|out)|discontinued?|withdr[ae]wn?|quit|inactive|not coming|stopped|ch?hor)\b|چ[ھہه]وڑ|خارج|نہیں آ/i;

const isKnownStatus = (text) => STUDYING.test(squash(text)) || saysPaid(text) || saysUnpaid(text);

/** An unquoted 1,500 pushes the rest of a CSV row past the last heading, and would be read as 1. */
function spills({ cells }, { headings, columns }) {
  const isSplit = ({ at }) => /\b\d{1,3},\d{3}\b/.test(`${cells[at]},${cells[at + 1]}`);
  return cells.length > headings.length && columns.filter(isMoneyColumn).some(isSplit);
}

/** Gives a function that writes a bare discount with the unit that its heading or its column shows. */
function discountWriter({ meaning, values }) {
  const numbers = values.map((cell) => Number(westernDigits(cell)));
  const inRupees = numbers.some((number) => number > 100);
  const hasFractions = numbers.some((number) => number > 0 && number < 1);
  return (cell) => {
    const number = Number(westernDigits(cell));
    if (number === 1 && hasFractions) return '100%';
    if (meaning === 'percentOff') return number > 1 ? `${cell}%` : cell;
    return number >= (meaning === 'flatOff' ? 1 : inRupees ? 50 : Infinity) ? `Rs ${cell}` : cell;
  };
}

/** Gives a function from a line of `layout` to a row, as `parseRow` takes it. */
export function rowMaker(layout, formula) {
  const { columns, exported } = layout;
  const having = (pattern) => columns.filter(({ meaning }) => pattern.test(meaning));
  const discounts = having(/discount|Off/).map((column) => [column.at, discountWriter(column)]);
  // A parent's number comes before the student's own.
  const isOwn = ({ heading }) => STUDENTS_OWN.test(squash(heading));
  const phones = having(/phone/).sort((one, other) => isOwn(one) - isOwn(other));
  const [unused, remarks] = [having(/unused/), having(/^(name|notes|unused|month|status)$/)];
  const [subjects, notes] = [having(/subjects/), having(/notes/)];
  const place = Object.fromEntries(columns.map(({ meaning, at }) => [meaning, at]).reverse());
  const isOneColumn = formula.length === 1 && formula[0].op === 'add';

  return function toRow(line) {
    const cellAt = (at) => ((exported || !isBlank(line.cells[at])) && line.cells[at]) || '';
    const cell = (meaning) => cellAt(place[meaning]);
    const cellsOf = (some) => some.map(({ at }) => cellAt(at)).filter(Boolean);
    const fullName = ['name', 'middleName', 'lastName'].map(cell).filter(Boolean).join(' ');
    const [, name = fullName, father = ''] = (!exported && CHILD_OF.exec(fullName)) || [];
    const [phone = '', ...otherPhones] = cellsOf(phones);
    const hasLeft = line.leaver || (cell('left') && !NOT_LEFT.test(squash(cell('left'))));
    const status = hasLeft ? 'Left' : cell('status');
    const leaving = cellsOf(remarks).find((text) => LEAVING.test(text));
    const remark = !exported && (leaving ?? (isKnownStatus(status) ? '' : status));
    const offs = discounts.map(([at, write]) => write(cellAt(at)));
    const plain = ['roll', 'section', 'fee', 'agreedFee', 'feeDay', 'advance', 'ref'];
    const typed = {
      ...Object.fromEntries(plain.map((field) => [field, cell(field)])),
      name,
      father: cell('father') || father,
      phone,
      phone2: otherPhones.join(' / '),
      classes: cell('classes') || line.className || '',
      subjects: cellsOf(subjects).join(', '),
      joined: cell('joined') || cell('joinedMonthFirst'),
      discount: offs.find((off) => /[^0]/.test(off)) ?? '',
      status,
      balance: isOneColumn ? cellAt(formula[0].at) : '',
      notes: cellsOf(notes).join('\n'),
    };
    return {
      ...line,
      typed,
      exported: Boolean(typed.ref),
      monthFirst: 'joinedMonthFirst' in place,
      spills: spills(line, layout),
      steps: isOneColumn ? [] : formula.map((step) => ({ ...step, cell: cellAt(step.at) })),
      remark: remark && { text: remark, left: Boolean(leaving) },
      extras: unused.filter(({ at }) => cellAt(at)).map(({ at, heading }) => [heading, cellAt(at)]),
    };
  };
}

/** Every row, as `parseRow` gives it. Its `source`, who the file says it is, outlasts a correction. */
export async function parseImportRows(reading, academy, report = ignoreProgress) {
  const { sheets, layouts, named } = reading;
  if (!named) throw new Refusal('noNameColumn');
  const makers = layouts.map((layout) => rowMaker(layout, layout.formula));
  const lines = layouts.flatMap((layout, at) => layout.lines.map((line) => [line, makers[at]]));
  if (lines.length === 0) throw new Refusal('importEmpty');

  const seen = new Map();
  let key = 0;
  function parse([line, toRow]) {
    const row = toRow(line);
    const who = SOURCE_FIELDS.map((field) => row.typed[field].toLowerCase());
    seen.set(`${who}`, (seen.get(`${who}`) ?? 0) + 1);
    Object.assign(row, { key: (key += 1), source: JSON.stringify([...who, seen.get(`${who}`)]) });
    if (!row.spills) return parseRow(row, academy);
    return { ...row, values: null, unread: [], faults: [{ refusal: new Refusal('rowSpills') }] };
  }
  const bySheet = groupBy(lines, ([line]) => line.sheet);
  const inOrder = sheets.flatMap(({ name }) => bySheet.get(name) ?? []);
  return inBatches(inOrder, report, (batch) => batch.map(parse));
}

// The columns of each exported sheet, as `[heading, width, cell of a record]`.
import { groupBy } from '../../lib/lists.js';
import { ATTENDANCE_MARKS, attendancePercent } from '../../rules/attendance.js';
import { dayInMonth } from '../../rules/days.js';
import { formatMarks } from '../../rules/marks.js';
import { MINOR } from '../../rules/money.js';

const [NARROW, MEDIUM, WIDE] = [12, 16, 26];

/** Text that Excel leaves alone, even when edited: 0300… keeps its 0, and =1+1 is no sum. */
export function textCell(value) {
  return { type: String, value, format: '@' };
}

// A spreadsheet's dates have no time zone, and the writer takes them as UTC.
function dayCell(day, format = 'dd/mm/yyyy') {
  return { value: new Date(`${day}T00:00:00Z`), format };
}

function monthCell({ month }) {
  return dayCell(dayInMonth(month, 1), 'mmm yyyy');
}

function whole(amount) {
  return amount === null ? null : amount / MINOR;
}

/** The same few words fill thousands of cells, so each is translated once. */
function remembering(translate) {
  const known = {};
  return (key) => (known[key] ??= translate(key));
}

/** Headed by the meanings that the import knows, so that the sheet can be read back. */
function studentColumns(t) {
  const off = (type, cell) => (student) =>
    student.discountType === type ? cell(student.discountValue) : null;
  return [
    ['ref', MEDIUM, ({ id }) => id],
    ['name', WIDE, ({ name }) => textCell(name)],
    ['father', WIDE, ({ fatherName }) => textCell(fatherName)],
    ['phone', MEDIUM, ({ phone }) => textCell(phone)],
    ['roll', NARROW, ({ rollNo }) => textCell(rollNo)],
    ['classes', WIDE, ({ classes }) => ({ ...textCell(classes.join('\n')), wrap: true })],
    ['joined', NARROW, ({ joinDate }) => dayCell(joinDate)],
    ['fee', NARROW, ({ gross }) => whole(gross)],
    ['flatOff', MEDIUM, off('flat', whole)],
    ['percentOff', NARROW, off('percent', (percent) => ({ value: percent / 100, format: '0%' }))],
    ['status', NARROW, ({ status }) => t(`export.${status}`)],
    ['balance', NARROW, ({ owes }) => whole(owes)],
    ['advance', NARROW, ({ credit }) => whole(credit)],
    ['notes', WIDE, ({ notes }) => notes],
  ].map(([meaning, ...rest]) => [`import.meanings.${meaning}`, ...rest]);
}

/** By sheet, in the workbook's order. Headings are keys of the language files. */
export function workbookColumns({ students, payments }, locale) {
  const [t, method] = [remembering(locale.t), remembering(locale.method)];
  const names = new Map(students.map(({ id, name }) => [id, name]));
  const receipts = groupBy(payments, ({ receiptNo }) => receiptNo);
  const student = [
    ['import.meanings.ref', MEDIUM, ({ studentId }) => studentId],
    ['student.one', WIDE, ({ studentId }) => names.get(studentId)],
  ];
  const month = ['common.month', NARROW, monthCell];
  const date = ['common.date', NARROW, (record) => dayCell(record.date)];
  const amount = ['common.amount', NARROW, (record) => whole(record.amount)];
  const note = ['student.notes', WIDE, (record) => record.note];
  const className = ['classes.one', WIDE, (record) => record.className];

  function moveKind({ receiptNo }) {
    if (receiptNo === null) return t('refund.one');
    return t(receipts.get(receiptNo).length > 1 ? 'export.familyPayment' : 'export.payment');
  }

  return {
    students: studentColumns(t),
    fees: [
      ...student,
      month,
      [
        'export.item',
        WIDE,
        (due) => due.name ?? t(due.carried ? 'fees.previousBalance' : 'classes.fee'),
      ],
      amount,
      ['status.paid', NARROW, ({ paid }) => whole(paid)],
      ['status.waived', NARROW, (due) => (due.waived ? whole(due.amount - due.paid) : null)],
      ['figures.outstanding', NARROW, ({ unpaid }) => whole(unpaid)],
      ['import.meanings.status', NARROW, ({ status }) => t(`status.${status}`)],
    ],
    payments: [
      date,
      ['export.receipt', NARROW, ({ receiptNo }) => receiptNo],
      ...student,
      ['export.kind', MEDIUM, moveKind],
      amount,
      ['payments.method', MEDIUM, (move) => method(move.method)],
      note,
    ],
    expenses: [
      date,
      ['expenses.category', MEDIUM, ({ category }) => t(`expenses.kinds.${category}`)],
      amount,
      note,
    ],
    attendance: [
      month,
      className,
      ...student,
      ...ATTENDANCE_MARKS.map((mark) => [`attendance.${mark}`, NARROW, (counts) => counts[mark]]),
      ['export.rate', MEDIUM, attendancePercent],
    ],
    marks: [
      date,
      ['export.test', WIDE, ({ title }) => title],
      className,
      ...student,
      [
        'tests.marks',
        NARROW,
        ({ marks }) => (marks === null ? t('attendance.absent') : Number(formatMarks(marks))),
      ],
      ['tests.maxMarks', MEDIUM, ({ maxMarks }) => maxMarks],
    ],
  };
}

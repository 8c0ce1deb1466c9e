// The columns of each exported sheet. Its rows come from the entry of the same name in data/export.
import { ATTENDANCE_MARKS, attendancePercent } from '../../rules/attendance.js';
import { formatMarks } from '../../rules/marks.js';
import { MINOR } from '../../rules/money.js';

/** Gives a function that makes a column from its heading's key and a field's name or a function. */
function columnKind(format, width, convert = (value) => value) {
  return (heading, field) => {
    const read = typeof field === 'function' ? field : (record) => record[field];
    return { heading, format, width, pick: (record) => convert(read(record)) };
  };
}

const number = columnKind('plain', 14);
const word = columnKind('plain', 18);
const words = columnKind('plain', 26);
const code = columnKind('text', 16);
const text = columnKind('text', 26);
const lines = columnKind('lines', 26, (list) => list.join('\n') || null);
const day = columnKind('day', 13);
const month = columnKind('month', 12);
const money = columnKind('plain', 15, (amount) => amount && amount / MINOR);
const percent = columnKind('percent', 14, (share) => share && share / 100);

const importKey = (meaning) => `import.meanings.${meaning}`;

// Dates are text there, so that Excel does not swap their day and month.
export const TEMPLATE_COLUMNS = [
  ...['name', 'father'].map((meaning) => text(importKey(meaning))),
  ...['phone', 'roll', 'classes', 'joined'].map((meaning) => code(importKey(meaning))),
  ...['fee', 'discount', 'status', 'balance', 'advance'].map((meaning) =>
    number(importKey(meaning)),
  ),
];

/** The same few words fill thousands of cells, so each is translated once. */
function cached(translate) {
  const known = {};
  return (key) => (known[key] ??= translate(key));
}

/** By sheet. */
export function exportColumns(locale) {
  const [t, method] = [cached(locale.t), cached(locale.method)];
  const student = [number(importKey('ref'), 'studentId'), words('student.one', 'studentName')];
  const [date, amount] = [day('common.date', 'date'), money('common.amount', 'amount')];
  const [note, className] = [words('student.notes', 'note'), words('classes.one', 'className')];
  const paidBy = word('payments.method', (record) => record.method && method(record.method));
  const [exam, maxMarks] = [words('exams.one', 'examName'), number('tests.maxMarks', 'maxMarks')];
  const [teacher, earned] = [words('teachers.one', 'name'), money('teachers.earned', 'earned')];
  const off = (type) => (terms) => (terms.discountType === type ? terms.discountValue : null);
  const marks = number('tests.marks', (mark) =>
    mark.marks === null ? t('attendance.absent') : Number(formatMarks(mark.marks)),
  );

  function paymentKind({ receiptNo, cancelled, shared }) {
    if (cancelled) return t('payments.cancelled');
    if (receiptNo === null) return t('refund.one');
    return t(shared ? 'export.familyPayment' : 'export.payment');
  }

  return {
    // Headed as the import expects, so that this sheet can be read back.
    students: [
      number(importKey('ref'), 'id'),
      text(importKey('name'), 'name'),
      text(importKey('father'), 'fatherName'),
      code(importKey('phone'), 'phone'),
      code(importKey('phone2'), 'phone2'),
      code(importKey('roll'), 'rollNo'),
      lines(importKey('classes'), 'classNames'),
      day(importKey('joined'), 'joinDate'),
      money(importKey('fee'), 'classFees'),
      money(importKey('flatOff'), off('flat')),
      percent(importKey('percentOff'), off('percent')),
      money(importKey('agreedFee'), 'agreedFee'),
      number(importKey('feeDay'), 'feeDay'),
      number(importKey('status'), ({ status }) => t(`export.${status}`)),
      money(importKey('balance'), 'owes'),
      money(importKey('advance'), 'credit'),
      text(importKey('notes'), 'notes'),
    ],
    fees: [
      ...student,
      month('common.month', 'month'),
      words(
        'export.item',
        (due) => due.name ?? t(due.carried ? 'fees.previousBalance' : 'classes.fee'),
      ),
      amount,
      money('status.paid', 'paid'),
      money('status.waived', (due) => (due.waived ? due.amount - due.paid : null)),
      money('figures.outstanding', 'unpaid'),
      number(importKey('status'), ({ status }) => t(`status.${status}`)),
    ],
    payments: [
      date,
      number('export.receipt', 'receiptNo'),
      ...student,
      word('export.kind', paymentKind),
      amount,
      paidBy,
      code('pdf.transactionNo', 'transactionNo'),
      money('export.cancelledAmount', 'cancelled'),
      note,
    ],
    expenses: [
      date,
      word('expenses.category', ({ category }) => t(`expenses.kinds.${category}`)),
      amount,
      paidBy,
      words('teachers.one', 'teacherName'),
      note,
    ],
    attendance: [
      month('common.month', 'month'),
      className,
      ...student,
      ...ATTENDANCE_MARKS.map((mark) => number(`attendance.${mark}`, mark)),
      number('export.rate', attendancePercent),
    ],
    marks: [date, exam, words('export.test', 'title'), className, ...student, marks, maxMarks],
    exams: [
      exam,
      className,
      ...student,
      marks,
      maxMarks,
      percent('pdf.percentage', 'percent'),
      number('exams.grade', 'grade'),
      number('exams.inClass', 'position'),
      number('exams.overall', 'overall'),
      words('exams.remark', 'remark'),
    ],
    teachers: [
      teacher,
      earned,
      money('teachers.paidOut', 'paid'),
      money('teachers.remaining', 'remaining'),
    ],
    earnings: [
      teacher,
      month('common.month', 'month'),
      words('export.item', (item) => item.className ?? t('expenses.kinds.salary')),
      money('teachers.feesPaid', 'feesPaid'),
      percent('teachers.share', 'percent'),
      earned,
    ],
  };
}

// The records that go into the exported workbook, read a piece at a time.
import { STORED_MARKS } from '../../db/attendanceFormat.js';
import { defineLongJob } from '../../db/jobs.js';
import { eachWithProgress, ignoreProgress } from '../../lib/progress.js';
import { FULL_PRICE, studentPrice, withDueStatus } from '../../rules/fees.js';
import { readExamResults } from '../exams/examResults.js';
import { selectExpenses } from '../expenses/expenses.js';
import { IS_OVERDUE } from '../fees/overdue.js';
import { paymentsAndRefundsSql } from '../payments/paymentsAndRefunds.js';
import { STUDENT_SQL } from '../students/studentList.js';
import { readTeacherAccounts } from '../teachers/accounts.js';

const STUDENT_NAME = '(SELECT name FROM Student WHERE id = studentId) AS studentName';
const CLASS_NAME = '(SELECT name FROM ClassGroup WHERE id = classId) AS className';
const IN_PIECE = 'BETWEEN $first AND $last';

/** SQL that cuts the values of `column` in `source` into pieces, one for each value of `group`. */
function piecesSql(source, column, group) {
  return `SELECT min(${column}) AS first, max(${column}) AS last FROM ${source} GROUP BY ${group} ORDER BY 1`;
}

const byStudents = (count) => piecesSql('Student', 'id', `id / ${count}`);
const byMonth = (source) => piecesSql(source, 'date', 'substr(date, 1, 7)');

async function readStudentRecords(db, piece) {
  const students = await db.all(
    `SELECT *, ${STUDENT_SQL.owes} AS owes, ${STUDENT_SQL.credit} AS credit,
       (SELECT json_group_array(json_object('name', c.name, 'monthlyFee', c.monthlyFee, 'active', c.active))
        FROM Enrollment e CROSS JOIN ClassGroup c ON c.id = e.classId WHERE e.studentId = s.id) AS classes
     FROM Student s WHERE id ${IN_PIECE} ORDER BY id`,
    piece,
  );
  return students.map((student) => {
    const classes = JSON.parse(student.classes);
    const classFees = studentPrice(FULL_PRICE, classes).amount;
    return { ...student, classFees, classNames: classes.map(({ name }) => name) };
  });
}

async function readFeeRecords(db, piece) {
  const dues = await db.all(
    `SELECT studentId, ${STUDENT_NAME}, month, name, carried, amount, paid, waived,
       paid < amount AND ${IS_OVERDUE} AS pastGrace
     FROM FeeMonth WHERE month IN BilledMonth AND studentId ${IN_PIECE} ORDER BY studentId, month, place`,
    { ...piece, today: db.today },
  );
  return dues.map(withDueStatus);
}

// A refund is negative and has no receipt. A cancelled payment has no amount, so that no sum counts it.
const PAYMENTS = `
  SELECT date, receiptNo, studentId, ${STUDENT_NAME}, amount, NULL AS cancelled, method, note,
    (SELECT transactionNo FROM Receipt WHERE receiptNo = p.receiptNo) AS transactionNo,
    (SELECT count(*) > 1 FROM Payment WHERE receiptNo = p.receiptNo) AS shared
  FROM (${paymentsAndRefundsSql(`date ${IN_PIECE}`)}) AS p
  UNION ALL
  SELECT date, receiptNo, studentId, studentName, NULL, amount, method, reason, NULL, 0
  FROM CancelledPayment WHERE date ${IN_PIECE}
  ORDER BY date, receiptNo NULLS LAST, studentId`;

const PAYMENT_DATES = ['Payment', 'Refund', 'CancelledPayment'].map(
  (table) => `SELECT date FROM ${table}`,
);

const ATTENDANCE = `
  SELECT printf('%d-%02d', date / 10000, date / 100 % 100) AS month, studentId, ${STUDENT_NAME}, ${CLASS_NAME},
    ${STORED_MARKS.map((mark, stored) => `sum(mark = ${stored}) AS ${mark}`).join(', ')}
  FROM AttendanceRecord WHERE date ${IN_PIECE} GROUP BY classId, studentId`;

const MARKS = `
  SELECT date, title, ${CLASS_NAME}, studentId, ${STUDENT_NAME}, marks, maxMarks,
    (SELECT name FROM Exam WHERE id = examId) AS examName
  FROM Test t CROSS JOIN Mark ON testId = t.id WHERE date ${IN_PIECE} ORDER BY date, t.id, studentId`;

async function readExamRecords(db, piece) {
  const { exam, students } = await readExamResults(db, piece);
  return students.map(({ id, name, remark, result }) => ({
    ...result,
    examName: exam.name,
    studentId: id,
    studentName: name,
    remark,
  }));
}

/** A row for each salary and each share of a class, oldest month first. */
async function readEarningRecords(db) {
  return (await readTeacherAccounts(db)).flatMap(({ name, months }) =>
    months.reverse().flatMap(({ month, salary, shares }) =>
      [...(salary ? [{ earned: salary }] : []), ...shares].map((item) => ({
        ...item,
        name,
        month,
      })),
    ),
  );
}

const ANY_TEACHER = 'SELECT 1 FROM Teacher LIMIT 1';

const pieceReader = (sql) => (db, piece) => db.all(sql, piece);

// In the workbook's order. `pieces` is SQL, and each row that it gives is passed to `read`.
const SHEETS = {
  students: {
    pieces: `SELECT 0 AS first, 0 AS last UNION ${byStudents(500)}`,
    read: readStudentRecords,
  },
  fees: { pieces: byStudents(50), read: readFeeRecords },
  payments: { pieces: byMonth(`(${PAYMENT_DATES.join(' UNION ')})`), read: pieceReader(PAYMENTS) },
  expenses: {
    pieces: piecesSql('Expense', 'date', 'substr(date, 1, 4)'),
    read: async (db, piece) => (await selectExpenses(db, `date ${IN_PIECE}`, piece)).reverse(),
  },
  attendance: {
    pieces: piecesSql('Register', 'date', 'date / 100'),
    read: pieceReader(ATTENDANCE),
  },
  marks: { pieces: byMonth('Test'), read: pieceReader(MARKS) },
  exams: { pieces: 'SELECT id AS examId FROM Exam ORDER BY id', read: readExamRecords },
  teachers: { pieces: ANY_TEACHER, read: readTeacherAccounts },
  earnings: { pieces: ANY_TEACHER, read: readEarningRecords },
};

/** Calls `add(sheet, records)` for each piece. Only Students is there even if empty. Gives the day. */
export const exportRecords = defineLongJob('owner', async (db, add, report = ignoreProgress) => {
  const steps = [];
  for (const [sheet, { pieces, read }] of Object.entries(SHEETS))
    for (const piece of await db.all(pieces))
      steps.push(async () => add(sheet, await read(db, piece)));
  await eachWithProgress(steps, report, (step) => step());
  return db.today;
});

/** Which of the features that most academies do without have anything to export. */
export function readOptionalSheets(db) {
  return db.first(
    `SELECT EXISTS (SELECT 1 FROM Exam) AS exams, EXISTS (${ANY_TEACHER}) AS teachers`,
  );
}

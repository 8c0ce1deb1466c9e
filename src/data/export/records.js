// Every record that goes into the exported workbook.
import { STORED_MARKS, packDay, unpackDay } from '../../db/attendanceFormat.js';
import { defineLongJob } from '../../db/jobs.js';
import { ignoreProgress } from '../../lib/progress.js';
import { monthOf, monthSpan } from '../../rules/days.js';
import { withDueStatus } from '../../rules/fees.js';
import { IS_OVERDUE } from '../fees/overdue.js';
import { paymentsAndRefundsSql } from '../payments/paymentsAndRefunds.js';
import { STUDENT_SQL } from '../students/studentList.js';

const STUDENTS = `
  SELECT id, name, fatherName, phone, rollNo, joinDate, status, discountType, discountValue, notes,
    ${STUDENT_SQL.classNames} AS classes, ${STUDENT_SQL.owes} AS owes, ${STUDENT_SQL.credit} AS credit,
    (SELECT sum(c.monthlyFee * c.active) FROM Enrollment e CROSS JOIN ClassGroup c ON c.id = e.classId
     WHERE e.studentId = s.id) AS gross
  FROM Student s ORDER BY id`;

const DUES = `
  SELECT studentId, month, name, carried, amount, paid, waived, ${IS_OVERDUE} AS pastGrace
  FROM FeeMonth
  ORDER BY studentId, month, place`;

const PAYMENTS = `${paymentsAndRefundsSql('true')}
  ORDER BY date, receiptNo NULLS LAST, studentId`;

const MARKS = `
  SELECT t.date, t.title, c.name AS className, m.studentId, m.marks, t.maxMarks
  FROM Test t CROSS JOIN ClassGroup c ON c.id = t.classId CROSS JOIN Mark m ON m.testId = t.id
  ORDER BY t.date, t.id, m.studentId`;

const MONTH_OF_ATTENDANCE = `
  SELECT $month AS month, studentId, (SELECT name FROM ClassGroup WHERE id = classId) AS className,
    ${STORED_MARKS.map((mark, stored) => `sum(mark = ${stored}) AS ${mark}`).join(', ')}
  FROM AttendanceRecord WHERE date BETWEEN $first AND $last GROUP BY classId, studentId`;

async function readAttendanceByMonth(db, report) {
  const days = await db.all('SELECT min(date) AS day FROM Register GROUP BY date / 100');
  const months = [];
  for (const { day } of days) {
    const month = monthOf(unpackDay(day));
    const [first, last] = monthSpan(month).map(packDay);
    months.push(await db.all(MONTH_OF_ATTENDANCE, { month, first, last }));
    await report(months.length / (days.length + 1));
  }
  return months.flat();
}

/** `fees` include charges. Among `payments`, a refund is negative and has no receipt number. */
export const readAllRecords = defineLongJob(async (db, report = ignoreProgress) => {
  const students = await db.all(STUDENTS);
  const records = {
    today: db.today,
    students: students.map((student) => ({ ...student, classes: JSON.parse(student.classes) })),
    attendance: await readAttendanceByMonth(db, report),
    fees: (await db.all(DUES, { today: db.today })).map(withDueStatus),
    payments: await db.all(PAYMENTS),
    expenses: await db.all('SELECT date, category, amount, note FROM Expense ORDER BY date, id'),
    marks: await db.all(MARKS),
  };
  await report(1);
  return records;
});

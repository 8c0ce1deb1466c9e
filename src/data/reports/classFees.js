// A month's fees by class. What belongs to no class has a null `classId`.
import { defineOwnerRead } from '../../db/jobs.js';
import { sumBy } from '../../lib/lists.js';
import { requireRecord } from '../../rules/refusal.js';
import { BILLED } from './figures.js';

const FEES_OF_NO_CLASS = `SELECT studentId, ${BILLED} AS due, paid FROM FeeMonth f
  WHERE month = $month AND NOT EXISTS (SELECT 1 FROM FeePart WHERE feeMonthId = f.id)`;

function withOutstanding(fees) {
  return { ...fees, outstanding: fees.due - fees.paid };
}

/** `{ classId, name, due, paid, outstanding }` wherever something is due. They add up to the academy's. */
export const readFeesByClass = defineOwnerRead(async (db, month) => {
  const classes = await db.all(
    `SELECT c.id AS classId, c.name, fees.due, coalesce(p.paid, 0) AS paid
     FROM (SELECT classId, sum(due) AS due FROM ClassFee WHERE month = $month GROUP BY classId) AS fees
     CROSS JOIN ClassGroup c ON c.id = fees.classId
     LEFT JOIN ClassPaid p ON p.classId = c.id AND p.month = $month
     ORDER BY c.startTime, c.id`,
    { month },
  );
  const noClass = await db.first(
    `SELECT NULL AS classId, NULL AS name, sum(due) AS due, sum(paid) AS paid FROM (${FEES_OF_NO_CLASS})`,
    { month },
  );
  return [...classes, noClass].filter(({ due }) => due > 0).map(withOutstanding);
});

/** The `students` behind one of those lines, who owes most first, with its `name` and `totals`. */
export const readClassFees = defineOwnerRead(async (db, { classId, month }) => {
  const { name } = classId
    ? requireRecord(await db.first('SELECT name FROM ClassGroup WHERE id = ?', [classId]))
    : { name: null };
  const [fees, params] = classId
    ? ['SELECT * FROM ClassFee WHERE month = $month AND classId = $classId', { month, classId }]
    : [FEES_OF_NO_CLASS, { month }];
  const students = await db.all(
    `SELECT s.id, s.name, s.fatherName, s.rollNo, s.photoUri, s.avatarIndex, s.status,
       sum(due) AS due, sum(paid) AS paid
     FROM (${fees}) CROSS JOIN Student s ON s.id = studentId WHERE due > 0
     GROUP BY s.id ORDER BY sum(due - paid) DESC, s.nameKey, s.id`,
    params,
  );
  const [due, paid] = ['due', 'paid'].map((figure) => sumBy(students, (each) => each[figure]));
  return { name, students: students.map(withOutstanding), totals: withOutstanding({ due, paid }) };
});

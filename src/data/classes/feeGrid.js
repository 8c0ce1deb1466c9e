// A class's fees for twelve months: its students against the months.
import { defineOwnerRead } from '../../db/jobs.js';
import { groupBy, sumBy } from '../../lib/lists.js';
import { monthSpan, monthsFrom, shiftMonth } from '../../rules/days.js';
import { withDueStatus } from '../../rules/fees.js';
import { IS_OVERDUE } from '../fees/overdue.js';
import { readGridStudents } from './classStudents.js';
import { readClass } from './classes.js';

const MONTHS_IN_GRID = 12;

/** The class's part of each fee. A part that was waived away is there too, as nothing due. */
async function readClassFees(db, classId, months) {
  const rows = await db.all(
    `SELECT feeMonthId, studentId, month, sum(due) AS amount, sum(part.paid) AS paid,
       waived OR sum(due) = 0 AS waived, ${IS_OVERDUE} AS pastGrace
     FROM (
       SELECT feeMonthId, due, paid FROM ClassFee
       WHERE classId = $classId AND month BETWEEN $first AND $last
       UNION ALL SELECT feeMonthId, 0, 0 FROM PartialWaiver WHERE classId = $classId
     ) AS part CROSS JOIN FeeMonth ON FeeMonth.id = feeMonthId
     WHERE month BETWEEN $first AND $last GROUP BY feeMonthId`,
    { classId, first: months[0], last: months.at(-1), today: db.today },
  );
  return rows.map(withDueStatus);
}

function totalsOf(fees) {
  const paid = sumBy(fees, (fee) => fee.paid);
  const outstanding = sumBy(fees, (fee) => fee.unpaid);
  return { due: paid + outstanding, paid, outstanding };
}

/**
 * Gives the twelve `months` up to `lastMonth`, and the `students` who were in the class or billed
 * for it, whose `fees` has a fee or null for each month. Each month, each student and the `total`
 * have their `due`, `paid` and `outstanding`.
 */
export const readFeeGrid = defineOwnerRead(async (db, { classId, lastMonth }) => {
  const classGroup = await readClass(db, classId);
  const months = monthsFrom(shiftMonth(lastMonth, 1 - MONTHS_IN_GRID), lastMonth);
  const fees = await readClassFees(db, classId, months);
  const feesOf = groupBy(fees, ({ studentId }) => studentId);
  const students = await readGridStudents(db, {
    classId,
    first: monthSpan(months[0])[0],
    last: monthSpan(lastMonth)[1],
    alsoIds: [...feesOf.keys()],
  });
  return {
    classGroup,
    total: totalsOf(fees),
    months: months.map((month) => ({
      month,
      ...totalsOf(fees.filter((fee) => fee.month === month)),
    })),
    students: students.map((student) => {
      const own = feesOf.get(student.id) ?? [];
      const feeOf = (month) => own.find((fee) => fee.month === month) ?? null;
      return { ...student, ...totalsOf(own), fees: months.map(feeOf) };
    }),
  };
});

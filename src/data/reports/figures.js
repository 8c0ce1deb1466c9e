// A month's figures. Home, Expenses and Reports all read them here.
import { defineOwnerRead } from '../../db/jobs.js';
import { monthSpan } from '../../rules/days.js';
import { collectedSql } from '../payments/paymentsAndRefunds.js';

/** SQL for what a row of FeeMonth adds to Due: what was billed, less what was waived. */
export const BILLED = 'iif(waived, paid, amount)';

/**
 * `due` is billed less waived, of which `paid` is paid and `outstanding` is not. `arrears` is unpaid
 * from before. `collected` is the payments dated in the month less its refunds, whatever they paid.
 */
export const readMonthFigures = defineOwnerRead(async (db, month) => {
  const [first, last] = monthSpan(month);
  const figures = await db.first(
    `SELECT
       (SELECT coalesce(sum(amount), 0) FROM FeeMonth WHERE month = $month AND waived = 0)
       + (SELECT coalesce(sum(paid), 0) FROM FeeMonth WHERE month = $month AND waived = 1) AS due,
       ${collectedSql('date BETWEEN $first AND $last')} AS collected,
       (SELECT coalesce(sum(amount), 0) FROM Expense WHERE date BETWEEN $first AND $last) AS expenses,
       coalesce(sum(unpaid) FILTER (WHERE month = $month), 0) AS outstanding,
       coalesce(sum(unpaid) FILTER (WHERE month < $month), 0) AS arrears
     FROM OpenDue`,
    { month, first, last },
  );
  return {
    ...figures,
    month,
    paid: figures.due - figures.outstanding,
    net: figures.collected - figures.expenses,
  };
});

const BEHIND = {
  due: `SELECT studentId, ${BILLED} AS part FROM FeeMonth WHERE month = $month`,
  paid: 'SELECT studentId, paid AS part FROM FeeMonth WHERE month = $month',
  outstanding: 'SELECT studentId, unpaid AS part FROM OpenDue WHERE month = $month',
  arrears: 'SELECT studentId, unpaid AS part FROM OpenDue WHERE month < $month',
};

export const DUE_FIGURES = Object.keys(BEHIND);

/** The first `limit` students behind one of `DUE_FIGURES`, each with their `part` of its `total`. */
export const readStudentsInFigure = defineOwnerRead(async (db, { figure, month, limit = -1 }) => {
  const parts = `SELECT studentId, sum(part) AS part FROM (${BEHIND[figure]}) WHERE part > 0 GROUP BY studentId`;
  const students = await db.all(
    `SELECT s.id, s.name, s.fatherName, s.rollNo, s.photoUri, s.avatarIndex, s.status, part
     FROM (${parts}) CROSS JOIN Student s ON s.id = studentId
     ORDER BY part DESC, s.nameKey, s.id LIMIT $limit`,
    { month, limit },
  );
  const whole = await db.first(
    `SELECT count(*) AS count, coalesce(sum(part), 0) AS total FROM (${parts})`,
    { month },
  );
  return { students, ...whole };
});

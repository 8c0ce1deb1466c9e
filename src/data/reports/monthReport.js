// The monthly report, and the lists behind those of its figures that no other screen shows.
import { packDay } from '../../db/attendanceFormat.js';
import { IS_MONTHLY_FEE } from '../../db/dueKinds.js';
import { defineOwnerRead } from '../../db/jobs.js';
import { NO_CLASS_ID } from '../../rules/classes.js';
import { monthSpan, monthsFrom, shiftMonth } from '../../rules/days.js';
import { readCollectionTotals } from '../payments/collection.js';
import { collectedSql } from '../payments/paymentsAndRefunds.js';
import { readFeesByClass } from './classFees.js';
import { BILLED, readMonthFigures } from './figures.js';

const MONTHS_CHARTED = 6;

function datedIn(month) {
  return `date BETWEEN ${month} || '-01' AND ${month} || '-31'`;
}

// The charges within Due, what was waived out of it, and the refunds taken off Collected.
const ADJUSTED = {
  charges: `SELECT id, studentId, name AS dueName, graceFrom AS date, ${BILLED} AS part
    FROM FeeMonth WHERE month = $month AND NOT ${IS_MONTHLY_FEE}`,
  waived: `SELECT id, studentId, name AS dueName, NULL AS date, waived * (amount - paid)
      + (SELECT coalesce(sum(amount), 0) FROM PartialWaiver WHERE feeMonthId = f.id) AS part
    FROM FeeMonth f WHERE month = $month AND (waived OR lowered)`,
  refunds: `SELECT id, studentId, NULL AS dueName, date, amount AS part
    FROM Refund WHERE ${datedIn('$month')}`,
};

export const ADJUSTMENT_KINDS = Object.keys(ADJUSTED);

/** `trend` is collected and expenses for the six months up to this one, oldest first. */
export const readMonthReport = defineOwnerRead(async (db, month) => {
  const [first, last] = monthSpan(month);
  const adjustments = ADJUSTMENT_KINDS.map(
    (kind) => `(SELECT coalesce(sum(part), 0) FROM (${ADJUSTED[kind]})) AS ${kind}`,
  );
  return {
    figures: await readMonthFigures(db, month),
    adjustments: await db.first(`SELECT ${adjustments.join(', ')}`, { month }),
    feesByClass: await readFeesByClass(db, month),
    byMethod: (await readCollectionTotals(db, { first, last })).byMethod,
    spending: await db.all(
      'SELECT category, sum(amount) AS amount FROM Expense WHERE date BETWEEN ? AND ? GROUP BY category',
      [first, last],
    ),
    classes: await db.all(
      `SELECT c.id, c.name, c.deleted, coalesce(present, 0) AS present, coalesce(absent, 0) AS absent,
         coalesce(leave, 0) AS leave, coalesce(registers, 0) AS registers
       FROM ClassGroup c LEFT JOIN (
         SELECT classId, count(*) AS registers, sum(present) AS present, sum(absent) AS absent, sum(leave) AS leave
         FROM Register WHERE date BETWEEN ? AND ? GROUP BY +classId
       ) ON classId = c.id
       WHERE (c.active OR registers > 0) AND c.id != ${NO_CLASS_ID} ORDER BY c.startTime, c.id`,
      [packDay(first), packDay(last)],
    ),
    trend: await readTrend(db, month),
  };
});

function readTrend(db, month) {
  return db.all(
    `SELECT value AS month, ${collectedSql(datedIn('value'))} AS collected, 
       (SELECT coalesce(sum(amount), 0) FROM Expense WHERE ${datedIn('value')}) AS expenses
     FROM json_each(?) ORDER BY value`,
    [JSON.stringify(monthsFrom(shiftMonth(month, 1 - MONTHS_CHARTED), month))],
  );
}

/** The first `limit` entries behind one of `ADJUSTMENT_KINDS`, each with its `part` of the figure. */
export const readAdjustments = defineOwnerRead((db, { kind, month, limit = -1 }) => {
  return db.all(
    `SELECT a.*, s.name, s.photoUri, s.avatarIndex
     FROM (${ADJUSTED[kind]}) AS a CROSS JOIN Student s ON s.id = a.studentId
     WHERE part > 0 ORDER BY s.nameKey, a.id LIMIT $limit`,
    { month, limit },
  );
});

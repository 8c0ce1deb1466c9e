// Each student's monthly price, kept in step with their classes, discount and agreed fee.
import { jsonList, updateRows } from '../../db/bulk.js';
import { defineWrite, requireOwner } from '../../db/jobs.js';
import { monthOf } from '../../rules/days.js';
import { studentPrice } from '../../rules/fees.js';
import { startBilling } from './billing.js';
import { IS_AT_PLAN_PRICE, IS_UNTOUCHED, partsSql, saveParts } from './classParts.js';
import { updateDues } from './dueChanges.js';

/** Works the prices out again. Gives those that changed, each with the amount that it `was`. */
export async function savePrices(db, studentIds) {
  const students = await db.all(
    `SELECT s.id, discountType, discountValue, agreedFee, p.monthlyFee AS was,
       ${partsSql('PlanPart', 's.id')} AS oldParts,
       (SELECT json_group_array(json_object('id', c.id, 'active', active, 'monthlyFee', c.monthlyFee))
        FROM Enrollment CROSS JOIN ClassGroup c ON c.id = classId WHERE studentId = s.id) AS classes
     FROM Student s CROSS JOIN FeePlan p USING (id) WHERE s.id IN ${jsonList('?')}`,
    [JSON.stringify(studentIds)],
  );
  const changed = students
    .map((student) => ({ ...student, ...studentPrice(student, JSON.parse(student.classes)) }))
    .filter(
      ({ amount, was, parts, oldParts }) => amount !== was || JSON.stringify(parts) !== oldParts,
    );
  await updateRows(
    db,
    'FeePlan',
    changed.map(({ id, amount }) => ({ id, monthlyFee: amount })),
  );
  await saveParts(db, 'PlanPart', changed);
  return changed;
}

/**
 * Follows a change of price, and bills this month to anyone who had no fee until now. Gives this
 * month's fees that could be repriced too, each with its `newAmount`.
 */
export async function updateFeePlans(db, studentIds) {
  const changed = await savePrices(db, studentIds);
  if (changed.some(({ amount, was }) => (amount ?? 0) < was)) requireOwner(db);
  await startBilling(
    db,
    changed.filter(({ was }) => was === null).map(({ id }) => id),
  );
  return readRepricings(
    db,
    changed.map(({ id }) => id),
  );
}

function readRepricings(db, studentIds) {
  return db.all(
    `SELECT f.*, s.name AS studentName, p.monthlyFee AS newAmount,
       ${partsSql('PlanPart', 'p.id')} AS newParts
     FROM Student s CROSS JOIN FeePlan p USING (id) CROSS JOIN FeeMonth f ON f.studentId = s.id
     WHERE s.id IN ${jsonList('?')} AND +s.status = 'active' AND f.month = ?
       AND p.monthlyFee IS NOT NULL AND ${IS_UNTOUCHED} AND NOT ${IS_AT_PLAN_PRICE}
     ORDER BY s.nameKey`,
    [JSON.stringify(studentIds), monthOf(db.today)],
  );
}

/** Brings this month's automatic, untouched fees to today's prices and classes. */
export const repriceThisMonth = defineWrite('desk', async (db, studentIds) => {
  const dues = await readRepricings(db, studentIds);
  await updateDues(
    db,
    dues.map((due) => ({
      due,
      kind: due.newAmount === due.amount ? 'classesChanged' : 'repriced',
      amount: due.newAmount,
      parts: JSON.parse(due.newParts),
    })),
  );
});

// What each class accounts for in a fee (FeePart), or in a student's next fee (PlanPart).
import { insertRows, jsonList } from '../../db/bulk.js';
import { sumBy } from '../../lib/lists.js';

const OWNER = { FeePart: 'feeMonthId', PlanPart: 'studentId' };

/** SQL for the parts of the fee or plan `id`, as a JSON list of `{ classId, amount }`. */
export function partsSql(table, id) {
  return `(SELECT json_group_array(json_object('classId', classId, 'amount', amount))
    FROM (SELECT * FROM ${table} WHERE ${OWNER[table]} = ${id} ORDER BY classId))`;
}

/** SQL: the fee `f` has the amount and parts of its student's plan `p`. */
export const IS_AT_PLAN_PRICE = `(f.amount = p.monthlyFee
  AND ${partsSql('FeePart', 'f.id')} = ${partsSql('PlanPart', 'p.id')})`;

/** SQL: the fee `f` is as billing left it. */
export const IS_UNTOUCHED = `(f.source = 'auto' AND NOT (f.waived OR f.edited OR f.lowered))`;

/** Replaces the parts of each `{ id, parts }`. */
export async function saveParts(db, table, owners) {
  if (owners.length === 0) return;
  await db.run(`DELETE FROM ${table} WHERE ${OWNER[table]} IN ${jsonList('?')}`, [
    JSON.stringify(owners.map(({ id }) => id)),
  ]);
  const rows = owners.flatMap(({ id, parts }) =>
    parts
      .filter(({ amount }) => amount > 0)
      .map(({ classId, amount }) => ({
        [OWNER[table]]: id,
        classId,
        amount,
        earlier: sumBy(parts, (other) => (other.classId < classId ? other.amount : 0)),
      })),
  );
  await insertRows(db, table, rows);
}

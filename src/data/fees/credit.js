// The one path by which money reaches a due, and the one by which it leaves it.
import { insertRows, jsonList } from '../../db/bulk.js';
import { groupBy } from '../../lib/lists.js';
import { matchCredit, takeInOrder } from '../../rules/allocation.js';

/** What these students owe, in paying order: by month, then student, then fee before charges. */
export function readOpenDues(db, studentIds) {
  return db.all(
    `SELECT id, studentId, month, name, carried, graceFrom, unpaid FROM OpenDue
     WHERE studentId IN ${jsonList('?')} ORDER BY month, studentId, place`,
    [JSON.stringify(studentIds)],
  );
}

/** The payments that make up these students' credit, lowest receipt number first. */
export function readCreditPayments(db, studentIds) {
  return db.all(
    `SELECT id, studentId, spare FROM Payment INDEXED BY Payment_spare
     WHERE spare > 0 AND studentId IN ${jsonList('?')} ORDER BY receiptNo`,
    [JSON.stringify(studentIds)],
  );
}

/** Leaves none of these students with both credit and an open due. */
export async function applyCredit(db, studentIds) {
  const payments = await readCreditPayments(db, studentIds);
  if (payments.length === 0) return;
  const dues = await readOpenDues(
    db,
    payments.map((payment) => payment.studentId),
  );
  await insertRows(
    db,
    'Allocation',
    matchCredit(payments, dues),
    'ON CONFLICT DO UPDATE SET amount = amount + excluded.amount',
  );
}

/** Turns what each `due` holds beyond what it `keeps` into credit, highest receipt number first. */
export async function releaseSurplus(db, changes) {
  const over = changes.filter(({ due, keeps }) => due.paid > keeps);
  if (over.length === 0) return;
  const dueIds = [JSON.stringify(over.map(({ due }) => due.id))];
  const held = await db.all(
    `SELECT a.* FROM Allocation a CROSS JOIN Payment p ON p.id = a.paymentId
     WHERE a.feeMonthId IN ${jsonList('?')} ORDER BY p.receiptNo`,
    dueIds,
  );
  const heldBy = groupBy(held, (allocation) => allocation.feeMonthId);
  const kept = over.flatMap(
    ({ due, keeps }) =>
      takeInOrder(keeps, heldBy.get(due.id), (allocation) => allocation.amount).portions,
  );
  await db.run(`DELETE FROM Allocation WHERE feeMonthId IN ${jsonList('?')}`, dueIds);
  await insertRows(
    db,
    'Allocation',
    kept.map(({ item, amount }) => ({ ...item, amount })),
  );
}

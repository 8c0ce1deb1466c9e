// Every way that money reaches a due or leaves it.
import { insertRows, jsonList } from '../../db/bulk.js';
import { groupBy, sumBy } from '../../lib/lists.js';
import { matchCredit, planTakeBack, takeInOrder } from '../../rules/allocation.js';
import { IS_OVERDUE } from './overdue.js';

/** What these students owe, in paying order: by month, then student, then fee before charges. */
export function readOpenDues(db, studentIds) {
  return db.all(
    `SELECT id, studentId, month, name, carried, graceFrom, unpaid, ${IS_OVERDUE} AS overdue
     FROM OpenDue WHERE studentId IN ${jsonList('$ids')} ORDER BY month, studentId, place`,
    { ids: JSON.stringify(studentIds), today: db.today },
  );
}

/** The payments that make up these students' credit, lowest receipt number first. */
export function readCreditPayments(db, studentIds) {
  return db.all(
    `SELECT id, studentId, date, spare FROM Payment INDEXED BY Payment_spare
     WHERE spare > 0 AND studentId IN ${jsonList('?')} ORDER BY receiptNo`,
    [JSON.stringify(studentIds)],
  );
}

// Allocation and ReleasedMoney both hold an amount for each pair of a payment and a due.
async function addAmounts(db, table, moves) {
  const rows = moves.map(({ paymentId, feeMonthId, amount }) => ({
    paymentId,
    feeMonthId,
    amount,
  }));
  await insertRows(db, table, rows, 'ON CONFLICT DO UPDATE SET amount = amount + excluded.amount');
}

async function subtractAmounts(db, table, moves) {
  if (moves.length === 0) return;
  const pairOf = ({ paymentId, feeMonthId }) => `[${paymentId},${feeMonthId}]`;
  const byPair = groupBy(moves, pairOf);
  const before = await db.all(
    `DELETE FROM ${table}
     WHERE (paymentId, feeMonthId) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?)) RETURNING *`,
    [`[${[...byPair.keys()]}]`],
  );
  const after = before.map((row) => ({
    ...row,
    amount: row.amount - sumBy(byPair.get(pairOf(row)), (move) => move.amount),
  }));
  await addAmounts(
    db,
    table,
    after.filter((row) => row.amount !== 0),
  );
}

/** Leaves none of these students with both credit and an open due. Gives the allocations made. */
export async function applyCredit(db, studentIds) {
  const payments = await readCreditPayments(db, studentIds);
  if (payments.length === 0) return [];
  const dues = await readOpenDues(
    db,
    payments.map((payment) => payment.studentId),
  );
  const allocations = matchCredit(payments, dues);
  await addAmounts(db, 'Allocation', allocations);
  return allocations;
}

/**
 * Turns what each `due` holds beyond what it `keeps` into credit, highest receipt number first.
 * The due remembers what it gave up.
 */
export async function releaseSurplus(db, changes) {
  const over = changes.filter(({ due, keeps }) => due.paid > keeps);
  if (over.length === 0) return;
  const held = await db.all(
    `SELECT a.* FROM Allocation a CROSS JOIN Payment p ON p.id = a.paymentId
     WHERE a.feeMonthId IN ${jsonList('?')} ORDER BY p.receiptNo DESC`,
    [JSON.stringify(over.map(({ due }) => due.id))],
  );
  const heldBy = groupBy(held, (allocation) => allocation.feeMonthId);
  const released = over
    .flatMap(
      ({ due, keeps }) =>
        takeInOrder(due.paid - keeps, heldBy.get(due.id), ({ amount }) => amount).portions,
    )
    .map(({ item, amount }) => ({ ...item, amount }));
  await subtractAmounts(db, 'Allocation', released);
  await addAmounts(db, 'ReleasedMoney', released);
}

/** Gives these reopened dues the money they once released. Gives the moves: see `planTakeBack`. */
export async function takeBackReleased(db, dueIds) {
  if (dueIds.length === 0) return [];
  const ids = JSON.stringify(dueIds);
  const claims = await db.all(
    `SELECT r.*, p.spare, f.month, f.place, f.amount - f.paid AS unpaid FROM ReleasedMoney r
     CROSS JOIN FeeMonth f ON f.id = r.feeMonthId CROSS JOIN Payment p ON p.id = r.paymentId
     WHERE r.feeMonthId IN ${jsonList('?')} ORDER BY f.month, f.place, p.receiptNo`,
    [ids],
  );
  if (claims.length === 0) return [];
  const holdings = await db.all(
    `SELECT a.*, f.month, f.place, f.name, f.carried
     FROM Allocation a CROSS JOIN FeeMonth f ON f.id = a.feeMonthId
     WHERE a.paymentId IN ${jsonList('?')} AND NOT f.waived AND f.id NOT IN ${jsonList('?')}
     ORDER BY f.month DESC, f.place DESC`,
    [JSON.stringify(claims.map((claim) => claim.paymentId)), ids],
  );
  const moves = planTakeBack(claims, holdings);
  await subtractAmounts(
    db,
    'Allocation',
    moves.flatMap(({ from, amount }) => (from ? { ...from, amount } : [])),
  );
  await addAmounts(db, 'Allocation', moves);
  await subtractAmounts(db, 'ReleasedMoney', moves);
  return moves;
}

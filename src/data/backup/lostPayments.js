// The payments that going back to another database would lose.
import { jsonList } from '../../db/bulk.js';
import { groupBy, sumBy } from '../../lib/lists.js';
import { unlessDamaged } from './damage.js';

const MOST_LISTED = 100;

// None of these reads uses an index, so that they go on working in a damaged database.
function readPayments(db, exceptUuids) {
  return db.all(
    `SELECT receiptNo, studentId, amount, date FROM Payment NOT INDEXED
     WHERE uuid NOT IN ${jsonList('?')} ORDER BY receiptNo DESC, studentId`,
    [exceptUuids],
  );
}

// A receipt has each student's amount too, though not the date.
function readReceiptParts(db, fromReceiptNo) {
  return db.all(
    `SELECT receiptNo, value ->> 'studentId' AS studentId, value ->> 'amount' AS amount
     FROM Receipt, json_each(iif(json_valid(parts), parts, '[]'))
     WHERE receiptNo >= ? AND iif(type = 'object', value ->> 'amount', 0) > 0 ORDER BY receiptNo DESC`,
    [fromReceiptNo],
  );
}

async function readNames(databases, payments) {
  const ids = JSON.stringify(payments.map(({ studentId }) => studentId));
  for (const db of databases) {
    const sql = `SELECT id, name FROM Student NOT INDEXED WHERE id IN ${jsonList('?')}`;
    const students = await unlessDamaged(db.all(sql, [ids]));
    if (students) return new Map(students.map(({ id, name }) => [id, name]));
  }
  return new Map();
}

/**
 * The payments in `db` that `other` lacks: their `count`, their `total` and the `newest`. Null if
 * `db` is too damaged to tell.
 */
export async function readPaymentsNotIn(db, other) {
  const { uuids, nextReceiptNo } = await other.first(
    'SELECT nextReceiptNo, (SELECT json_group_array(uuid) FROM Payment) AS uuids FROM Academy',
  );
  const payments =
    (await unlessDamaged(readPayments(db, uuids))) ??
    (await unlessDamaged(readReceiptParts(db, nextReceiptNo)));
  if (!payments) return null;
  const receipts = [...groupBy(payments, ({ receiptNo }) => receiptNo).values()];
  const newest = receipts.slice(0, MOST_LISTED);
  const names = await readNames([db, other], newest.flat());
  return {
    count: receipts.length,
    total: sumBy(payments, ({ amount }) => amount),
    newest: newest.map((parts) => ({
      receiptNo: parts[0].receiptNo,
      date: parts[0].date,
      amount: sumBy(parts, ({ amount }) => amount),
      names: parts.flatMap(({ studentId }) => names.get(studentId) ?? []),
    })),
  };
}

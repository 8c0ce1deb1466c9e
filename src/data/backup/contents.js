// What a database holds, for a backup's manifest and for setting one beside another.
import { jsonList } from '../../db/bulk.js';

const LOST_PAYMENTS_SHOWN = 50;

/** The academy and its counts, as the owner knows them. Null before onboarding. */
export function readRecordCounts(db) {
  return db.first(
    `SELECT uuid, name, nextReceiptNo,
       (SELECT count(*) FROM Student) AS students,
       (SELECT count(*) FROM ClassGroup WHERE NOT deleted) AS classes,
       (SELECT count(DISTINCT receiptNo) FROM Payment) AS payments,
       (SELECT count(*) FROM Register) AS registers,
       (SELECT count(*) FROM Test) AS tests,
       (SELECT count(*) FROM Expense) AS expenses
     FROM Academy`,
  );
}

export async function readPhotoNames(db) {
  const rows = await db.all('SELECT DISTINCT photoUri FROM Student WHERE photoUri IS NOT NULL');
  return rows.map(({ photoUri }) => photoUri);
}

/** The payments in `db` that `other` lacks: their `count`, their `total` and the `newest`. */
export async function readPaymentsNotIn(db, other) {
  const { uuids } = await other.first('SELECT json_group_array(uuid) AS uuids FROM Payment');
  const rows = await db.all(
    `SELECT receiptNo, date, sum(amount) AS amount, json_group_array(s.name) AS names,
       count(*) OVER () AS count, sum(sum(amount)) OVER () AS total
     FROM Payment p CROSS JOIN Student s ON s.id = p.studentId
     WHERE p.uuid NOT IN ${jsonList('?')}
     GROUP BY receiptNo ORDER BY receiptNo DESC LIMIT ${LOST_PAYMENTS_SHOWN}`,
    [uuids],
  );
  return {
    count: rows[0]?.count ?? 0,
    total: rows[0]?.total ?? 0,
    newest: rows.map(({ receiptNo, date, amount, names }) => ({
      receiptNo,
      date,
      amount,
      names: JSON.parse(names),
    })),
  };
}

/** The payments from receipt `fromReceiptNo` on, counted no further than `most`. */
export function readPaymentsSinceBackup(db, { fromReceiptNo, most = -1 }) {
  return db.first(
    `SELECT count(*) AS payments, EXISTS (SELECT 1 FROM Student) AS hasStudents
     FROM (SELECT DISTINCT receiptNo FROM Payment WHERE receiptNo >= ? LIMIT ?)`,
    [fromReceiptNo, most],
  );
}

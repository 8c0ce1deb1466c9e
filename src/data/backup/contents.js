// What a database holds, for a backup's manifest and for setting one beside another. A copy may be
// of an earlier schema, so these reads use only what every schema has.
import { IS_LISTED_CLASS } from '../classes/classes.js';

/** The academy and its counts, as the owner knows them. Null before onboarding. */
export function readRecordCounts(db) {
  return db.first(
    `SELECT uuid, name, nextReceiptNo,
       (SELECT count(*) FROM Student) AS students,
       (SELECT count(*) FROM ClassGroup WHERE ${IS_LISTED_CLASS}) AS classes,
       (SELECT count(DISTINCT receiptNo) FROM Payment) AS payments,
       (SELECT count(*) FROM Register) AS registers,
       (SELECT count(*) FROM Test) AS tests,
       (SELECT count(*) FROM Expense) AS expenses
     FROM Academy`,
  );
}

/** In bytes. */
export async function readDatabaseSize(db) {
  const sql = 'SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size';
  return (await db.first(sql)).size;
}

/** Any column whose name ends in "Uri" names a photo. */
export async function readPhotoNames(db) {
  const columns = await db.all(
    `SELECT t.name AS owner, c.name FROM sqlite_schema t, pragma_table_info(t.name) c
     WHERE t.type = 'table' AND c.name GLOB '*Uri'`,
  );
  const selects = columns.map(
    ({ owner, name }) => `SELECT DISTINCT ${name} AS photo FROM ${owner}`,
  );
  return (await db.all(selects.join(' UNION '))).flatMap(({ photo }) => photo ?? []);
}

/** The payments from receipt `fromReceiptNo` on, counted no further than `most`. */
export function readPaymentsSinceBackup(db, { fromReceiptNo, most = -1 }) {
  return db.first(
    `SELECT count(*) AS payments, EXISTS (SELECT 1 FROM Student) AS hasStudents
     FROM (SELECT DISTINCT receiptNo FROM Payment WHERE receiptNo >= ? LIMIT ?)`,
    [fromReceiptNo, most],
  );
}

// The history of corrections: what was changed by hand in a student's ledger, and why.
import { insertRows } from '../../db/bulk.js';

/** Each entry is `{ studentId, kind, reason }` plus its details, such as `before` and `after`. */
export async function addHistory(db, entries) {
  const rows = entries.map(({ studentId, kind, reason, ...details }) => ({
    studentId,
    kind,
    reason,
    date: db.today,
    details: JSON.stringify(details),
  }));
  await insertRows(db, 'Correction', rows);
}

/** Newest first. */
export async function readStudentHistory(db, studentId) {
  const rows = await db.all('SELECT * FROM Correction WHERE studentId = ? ORDER BY id DESC', [
    studentId,
  ]);
  return rows.map(({ details, ...row }) => ({ ...JSON.parse(details), ...row }));
}

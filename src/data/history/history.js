// The history: what was changed by hand, when and why, for a student and for the whole academy.
import { insertRows } from '../../db/bulk.js';
import { defineClockWrite, defineOwnerRead } from '../../db/jobs.js';
import { groupBy } from '../../lib/lists.js';

/**
 * Adds the entries of one action. Each has a `kind`, perhaps a `studentId` and a `reason`, and its
 * details, such as `before` and `after`.
 */
export async function addHistory(db, entries) {
  if (entries.length === 0) return;
  const { batch } = await db.first('SELECT coalesce(max(batch), 0) + 1 AS batch FROM Correction');
  const rows = entries.map(({ studentId = null, kind, reason = null, ...details }) => ({
    studentId,
    kind,
    reason,
    batch,
    date: db.today,
    details: JSON.stringify(details),
  }));
  await insertRows(db, 'Correction', rows);
}

async function selectEntries(db, where, params) {
  const rows = await db.all(
    `SELECT c.*, s.name AS studentName FROM Correction c LEFT JOIN Student s ON s.id = studentId
     WHERE ${where} ORDER BY c.id DESC`,
    params,
  );
  return rows.map(({ details, ...row }) => ({ ...JSON.parse(details), ...row }));
}

/** Newest first. */
export function readStudentHistory(db, studentId) {
  return selectEntries(db, 'studentId = ?', [studentId]);
}

/** The newest `limit` actions, each as the list of its entries. */
export const readAcademyHistory = defineOwnerRead(async (db, { limit = -1 } = {}) => {
  const newest = 'batch IN (SELECT DISTINCT batch FROM Correction ORDER BY batch DESC LIMIT ?)';
  return [...groupBy(await selectEntries(db, newest, [limit]), ({ batch }) => batch).values()];
});

/** `how` is 'code' or 'request'. A changed clock can hurry a request, so no date stops this. */
export const recordPinCleared = defineClockWrite('desk', (db, how) =>
  addHistory(db, [{ kind: how === 'code' ? 'pinClearedByCode' : 'pinClearedByRequest' }]),
);

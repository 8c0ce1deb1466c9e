// Imports that have been saved: what is left to mend in them, and undoing one.
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { deleteClassGroup, readEnrolledIds } from '../classes/classes.js';
import { addHistory } from '../history/history.js';

const STUDENT_IDS = '(SELECT studentId FROM ImportedStudent WHERE importId = $id)';

// A row in any table that refers to a student counts as recorded since, but for what an import itself
// writes there, and the fees that come by themselves.
const RECORDED_SINCE = {
  ImportedStudent: 'false',
  Enrollment: 'false',
  FeePlan: 'false',
  PlanPart: 'false',
  FeeMonth: `source != 'auto' AND id > (SELECT lastDueId FROM Import WHERE id = $id)`,
  Payment: `receiptNo NOT IN ${jsonList('(SELECT receiptNos FROM Import WHERE id = $id)')}`,
};

/** `students` are those of the plan, each with their new `id`. Gives the import's id. */
export async function createImportRecord(db, students, classIds) {
  const { id: importId } = await db.first(
    `INSERT INTO Import (date, classIds, receiptNos, lastDueId) VALUES (?, ?,
       (SELECT json_group_array(receiptNo) FROM Payment WHERE studentId >= ?),
       (SELECT coalesce(max(id), 0) FROM FeeMonth)) RETURNING id`,
    [db.today, JSON.stringify(classIds), students[0].id],
  );
  const records = students.map(({ id: studentId, rows, joinDate }) => {
    const unread = rows.flatMap((row) => row.unread.map(({ field }) => [field, row.typed[field]]));
    const sources = rows.map(({ source }) => source);
    return {
      studentId,
      importId,
      sources,
      unread: unread.length > 0 ? Object.fromEntries(unread) : null,
      joinDate,
    };
  });
  await insertRows(db, 'ImportedStudent', records);
  return importId;
}

async function canUndoImport(db, id) {
  const links = await db.all(
    `SELECT t.name, k."from" AS studentColumn FROM sqlite_schema t, pragma_foreign_key_list(t.name) k
     WHERE t.type = 'table' AND k."table" = 'Student'`,
  );
  const tests = links.map(
    ({ name, studentColumn }) =>
      `EXISTS (SELECT 1 FROM ${name} WHERE ${studentColumn} IN ${STUDENT_IDS} AND ${RECORDED_SINCE[name] ?? 'true'})`,
  );
  const hasPhoto = `EXISTS (SELECT 1 FROM Student WHERE id IN ${STUDENT_IDS} AND photoUri IS NOT NULL)`;
  const { used } = await db.first(`SELECT ${[hasPhoto, ...tests].join(' OR ')} AS used`, { id });
  return !used;
}

/** The cells that could not be read, and that the owner has not filled in since. */
function readCellsToMend(db) {
  return db.all(
    `SELECT s.id AS studentId, s.name, cell.key AS field, cell.value AS text
     FROM ImportedStudent i CROSS JOIN Student s ON s.id = i.studentId, json_each(i.unread) AS cell
     WHERE CASE cell.key
       WHEN 'father' THEN s.fatherName IS NULL WHEN 'phone' THEN s.phone IS NULL
       WHEN 'phone2' THEN s.phone2 IS NULL WHEN 'roll' THEN s.rollNo IS NULL
       WHEN 'joined' THEN s.joinDate = i.joinDate WHEN 'feeDay' THEN s.feeDay IS NULL END`,
  );
}

/** The latest import as `undoable`, if it can still be undone, and all that is left `toFix`. */
export async function readImportFollowUp(db) {
  const last = await db.first(
    `SELECT id, date, count(*) AS count FROM Import JOIN ImportedStudent ON importId = id
     GROUP BY id ORDER BY id DESC LIMIT 1`,
  );
  const undoable = last && (await canUndoImport(db, last.id)) ? last : null;
  return { undoable, toFix: await readCellsToMend(db) };
}

/** Removes the import's students, and its classes if no one else is in them. No receipt number is reused. */
export const undoImport = defineWrite('owner', async (db, id) => {
  const { classIds, receiptNos } = requireRecord(
    await db.first('SELECT * FROM Import WHERE id = ?', [id]),
  );
  if (!(await canUndoImport(db, id))) throw new Refusal('importInUse');
  for (const table of ['Payment', 'Receipt'])
    await db.run(`DELETE FROM ${table} WHERE receiptNo IN ${jsonList('?')}`, [receiptNos]);
  const { length: count } = await db.all(
    `DELETE FROM Student WHERE id IN ${STUDENT_IDS} RETURNING id`,
    { id },
  );
  await db.run('DELETE FROM Import WHERE id = ?', [id]);
  for (const classId of JSON.parse(classIds))
    if ((await readEnrolledIds(db, classId)).length === 0) await deleteClassGroup(db, classId);
  await addHistory(db, [{ kind: 'importUndone', count, receipts: JSON.parse(receiptNos) }]);
});

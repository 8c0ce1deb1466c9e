// The language of one family's messages, where it is not the academy's.
import { jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { readFamily } from '../students/families.js';

async function readFamilyIds(db, studentId) {
  return JSON.stringify((await readFamily(db, studentId)).map(({ id }) => id));
}

/** Null follows the academy. A sibling who is admitted later has the family's language. */
export async function readFamilyLanguage(db, studentId) {
  const chosen = await db.first(
    `SELECT messageLanguage FROM Student WHERE id IN ${jsonList('?')} AND messageLanguage IS NOT NULL
     ORDER BY id != ?, id`,
    [await readFamilyIds(db, studentId), studentId],
  );
  return chosen?.messageLanguage ?? null;
}

export const updateFamilyLanguage = defineWrite('desk', async (db, studentId, language) => {
  await db.run(`UPDATE Student SET messageLanguage = ? WHERE id IN ${jsonList('?')}`, [
    language,
    await readFamilyIds(db, studentId),
  ]);
});

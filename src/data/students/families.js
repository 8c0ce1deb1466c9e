// Families: students who share a phone number, unless one was taken out.
import { defineWrite } from '../../db/jobs.js';
import { requireRecord } from '../../rules/refusal.js';
import { readOpenDues } from '../fees/credit.js';
import { readStudent, selectStudents } from './studentList.js';

/** The student first, then their siblings in the order added, leavers included. */
export async function readFamily(db, studentId) {
  const family = await selectStudents(
    db,
    `WHERE s.id = $studentId OR (NOT s.notSibling AND s.phoneKey =
       (SELECT phoneKey FROM Student WHERE id = $studentId AND NOT notSibling))
     ORDER BY s.id != $studentId, s.id`,
    { studentId },
  );
  requireRecord(family[0]);
  return family;
}

/** The top of a student's page. */
export async function readStudentWithFamily(db, studentId) {
  return { student: await readStudent(db, studentId), family: await readFamily(db, studentId) };
}

/** All that the payment sheet needs to preview a payment for any of the family. */
export async function readFamilyDues(db, studentId) {
  const family = await readFamily(db, studentId);
  const lastNotCash = await db.first(
    `SELECT method FROM Payment WHERE method != 'cash' ORDER BY id DESC LIMIT 1`,
  );
  return {
    family,
    usualMethod: lastNotCash?.method,
    dues: await readOpenDues(
      db,
      family.map(({ id }) => id),
    ),
  };
}

/** Takes a student out of the family that their number would put them in, or puts them back. */
export const updateNotSibling = defineWrite('desk', async (db, studentId, notSibling) => {
  await db.run('UPDATE Student SET notSibling = ? WHERE id = ?', [Number(notSibling), studentId]);
});

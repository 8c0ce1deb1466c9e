// The day on which each student's parent has promised to pay. A trigger ends it once nothing is owed.
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { parseInput } from '../../rules/inputs.js';
import { promiseSchema } from '../../rules/promises.js';
import { Refusal } from '../../rules/refusal.js';
import { readOpenDues } from '../fees/credit.js';
import { readFamily } from '../students/families.js';
import { selectStudents } from '../students/studentList.js';
import { withMessageDetails } from './recipients.js';

/** Notes the day for those of these students who owe, in place of any earlier promise. */
export const savePromise = defineWrite('desk', async (db, studentIds, typed) => {
  const { date } = parseInput(promiseSchema(db.today), typed);
  const owingIds = new Set((await readOpenDues(db, studentIds)).map((due) => due.studentId));
  if (owingIds.size === 0) throw new Refusal('nothingToPromise');
  await insertRows(
    db,
    'PaymentPromise',
    [...owingIds].map((studentId) => ({ studentId, date })),
    'ON CONFLICT DO UPDATE SET date = excluded.date',
  );
});

export const deletePromise = defineWrite('desk', async (db, studentIds) => {
  await db.run(`DELETE FROM PaymentPromise WHERE studentId IN ${jsonList('?')}`, [
    JSON.stringify(studentIds),
  ]);
});

/** Null with no promise. */
export async function readPromisedDay(db, studentId) {
  const promise = await db.first('SELECT date FROM PaymentPromise WHERE studentId = ?', [
    studentId,
  ]);
  return promise?.date ?? null;
}

/** How many promises fall `today`, and how many have been `missed`. */
export function countDuePromises(db) {
  return db.first(
    `SELECT count(*) FILTER (WHERE date = $today) AS today, count(*) FILTER (WHERE date < $today) AS missed
     FROM PaymentPromise`,
    { today: db.today },
  );
}

/** The students who have a promise: today's first, then the missed, then those to come. */
export async function readPromises(db) {
  const students = await selectStudents(
    db,
    `JOIN PaymentPromise promise ON promise.studentId = s.id
     ORDER BY promise.date != $day, promise.date, s.nameKey, s.id`,
    { day: db.today },
  );
  return withMessageDetails(db, students);
}

/** The student, then those of their siblings who owe, each with the day `promisedOn`. */
export async function readFamilyPromises(db, studentId) {
  const family = await readFamily(db, studentId);
  return withMessageDetails(
    db,
    family.filter(({ id, owes }) => id === studentId || owes > 0),
  );
}

// Classes: their days, times and fees.
import { v4 as uuid } from 'uuid';
import { insertRows, updateRows } from '../../db/bulk.js';
import { classAsTyped, classEntry } from '../../rules/classes.js';
import { accept } from '../../rules/inputs.js';
import { Refusal, stillThere } from '../../rules/refusal.js';
import { foldText } from '../../rules/text.js';
import { catchUp } from '../fees/billing.js';
import { refreshPlans } from '../fees/feePlans.js';

function unpacked(group) {
  return { ...group, days: JSON.parse(group.days), active: Boolean(group.active) };
}

/** Active classes first, each with the `headcount` of its active students. */
export async function readClasses(db) {
  const groups = await db.all(
    'SELECT * FROM ClassGroup WHERE NOT deleted ORDER BY active DESC, startTime, id',
  );
  return groups.map(unpacked);
}

export async function readClass(db, classId) {
  return unpacked(
    stillThere(await db.first('SELECT * FROM ClassGroup WHERE id = ? AND NOT deleted', [classId])),
  );
}

/** The ids of everyone enrolled, leavers included. */
export async function readEnrolledIds(db, classId) {
  const rows = await db.all('SELECT studentId FROM Enrollment WHERE classId = ?', [classId]);
  return rows.map((row) => row.studentId);
}

async function acceptClass(db, classId, typed) {
  const group = accept(classEntry, typed);
  const nameKey = foldText(group.name);
  const namesake = await db.first(
    'SELECT 1 FROM ClassGroup WHERE nameKey = ? AND id IS NOT ? AND NOT deleted',
    [nameKey, classId],
  );
  if (namesake) throw new Refusal('classNameTaken', { field: 'name' });
  return { ...group, nameKey };
}

/** Gives the new class's id. */
export async function openClass(db, typed) {
  const group = await acceptClass(db, null, typed);
  const [{ id }] = await insertRows(db, 'ClassGroup', [{ ...group, uuid: uuid() }], 'RETURNING id');
  return id;
}

/** Changes the fields given. Gives this month's fees that could be repriced too. */
export async function amendClass(db, classId, typed) {
  const before = classAsTyped(await readClass(db, classId));
  const group = await acceptClass(db, classId, { ...before, ...typed });
  await catchUp(db);
  await updateRows(db, 'ClassGroup', [{ id: classId, ...group }]);
  return refreshPlans(db, await readEnrolledIds(db, classId));
}

/** The class's registers and tests stay on its students' pages. */
export async function removeClass(db, classId) {
  const { length: count } = await readEnrolledIds(db, classId);
  if (count > 0) throw new Refusal('classHasStudents', { count });
  await db.run('UPDATE ClassGroup SET deleted = 1, active = 0 WHERE id = ?', [classId]);
}

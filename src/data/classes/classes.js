// Classes: their days, times and fees.
import { v4 as uuid } from 'uuid';
import { insertRows, jsonList, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { NO_CLASS_ID, classFormValues, classSchema, feeRises } from '../../rules/classes.js';
import { parseInput } from '../../rules/inputs.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { normalizeText } from '../../rules/text.js';
import { trackChanges } from '../fees/changeTracking.js';
import { updateFeePlans } from '../fees/feePlans.js';
import { readAcademy } from '../settings/academy.js';

/** SQL: this row of ClassGroup is one of the owner's classes. */
export const IS_LISTED_CLASS = `(NOT deleted AND id != ${NO_CLASS_ID})`;

function unpacked(classGroup) {
  return { ...classGroup, days: JSON.parse(classGroup.days), active: Boolean(classGroup.active) };
}

/** Active classes first, each with the `headcount` of its active students. */
export async function readClasses(db) {
  const classes = await db.all(
    `SELECT * FROM ClassGroup WHERE ${IS_LISTED_CLASS} ORDER BY active DESC, startTime, id`,
  );
  return classes.map(unpacked);
}

/** What a test can be set for: the classes and, for a tutor, the students with no class. */
export async function readClassesToTest(db) {
  const { tutoring } = await readAcademy(db);
  return [
    ...(await readClasses(db)),
    ...(tutoring ? [{ id: NO_CLASS_ID, name: '', active: true }] : []),
  ];
}

export async function readClass(db, classId) {
  return unpacked(
    requireRecord(
      await db.first('SELECT * FROM ClassGroup WHERE id = ? AND NOT deleted', [classId]),
    ),
  );
}

/** The ids of everyone enrolled, leavers included. */
export async function readEnrolledIds(db, classId) {
  const rows = await db.all('SELECT studentId FROM Enrollment WHERE classId = ?', [classId]);
  return rows.map((row) => row.studentId);
}

async function parseClassGroup(db, classId, typed) {
  requireRecord(classId !== NO_CLASS_ID);
  const classGroup = parseInput(classSchema, typed);
  const nameKey = normalizeText(classGroup.name);
  const namesake = await db.first(
    'SELECT 1 FROM ClassGroup WHERE nameKey = ? AND id IS NOT ? AND NOT deleted',
    [nameKey, classId],
  );
  if (namesake) throw new Refusal('classNameTaken', { field: 'name' });
  return { ...classGroup, nameKey };
}

/** Gives the new class's id. */
export const createClassGroup = defineWrite('owner', async (db, typed) => {
  const classGroup = await parseClassGroup(db, null, typed);
  const [{ id }] = await insertRows(
    db,
    'ClassGroup',
    [{ ...classGroup, uuid: uuid() }],
    'RETURNING id',
  );
  return id;
});

/**
 * Changes the fields given. With `keepOldFee`, its active students go on paying what they would
 * have at its old fee, and are given as `kept`.
 * See `trackChanges`; the `result` is what `updateFeePlans` gives.
 */
export const updateClassGroup = defineWrite(
  'owner',
  async (db, classId, { keepOldFee, ...typed }) => {
    const before = await readClass(db, classId);
    const classGroup = await parseClassGroup(db, classId, { ...classFormValues(before), ...typed });
    const studentIds = await readEnrolledIds(db, classId);
    async function saveAt(monthlyFee) {
      await updateRows(db, 'ClassGroup', [{ ...classGroup, id: classId, monthlyFee }]);
      return updateFeePlans(db, studentIds);
    }
    if (!keepOldFee || !feeRises(before, classGroup))
      return trackChanges(db, studentIds, () => saveAt(classGroup.monthlyFee));

    let kept;
    const changes = await trackChanges(db, studentIds, async () => {
      const repricings = await saveAt(before.monthlyFee);
      kept = await agreePresentFees(db, studentIds);
      await saveAt(classGroup.monthlyFee);
      return repricings;
    });
    return { ...changes, kept };
  },
);

/** Makes what each active student pays now their agreed fee. Nothing to pay becomes a full discount. */
function agreePresentFees(db, studentIds) {
  return db.all(
    `UPDATE Student SET agreedFee = nullif(p.monthlyFee, 0),
       discountType = iif(p.monthlyFee = 0, 'percent', 'none'),
       discountValue = iif(p.monthlyFee = 0, 100, 0)
     FROM FeePlan p WHERE p.id = Student.id AND p.id IN ${jsonList('?')}
       AND status = 'active' AND agreedFee IS NULL
     RETURNING name, coalesce(agreedFee, 0) AS fee`,
    [JSON.stringify(studentIds)],
  );
}

/** The class's registers and tests stay on its students' pages. */
export const deleteClassGroup = defineWrite('owner', async (db, classId) => {
  const { length: count } = await readEnrolledIds(db, classId);
  if (count > 0) throw new Refusal('classHasStudents', { count });
  await db.run('UPDATE ClassGroup SET deleted = 1, active = 0 WHERE id = ?', [classId]);
});

export async function readClassForm(db, classId) {
  return { classGroup: classId && (await readClass(db, classId)) };
}

// Admitting one student from the form, and what the form checks and suggests first.
import { jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { nextRollNo, rollKey } from '../../rules/admission.js';
import { monthOf } from '../../rules/days.js';
import { parseInput } from '../../rules/inputs.js';
import { internationalPhone } from '../../rules/phones.js';
import { admissionSchema, studentSchema } from '../../rules/students.js';
import { normalizeText } from '../../rules/text.js';
import { trackChanges } from '../fees/changeTracking.js';
import { selectDues, updateDues } from '../fees/dueChanges.js';
import { updateDueAmount } from '../fees/dues.js';
import { waiverOf } from '../fees/waivers.js';
import { readAcademy } from '../settings/academy.js';
import { readStudent, readStudents, selectStudents } from './studentList.js';
import { createStudentWithCharge } from './students.js';

/**
 * Takes the form's fields, with `billFrom` as `createStudents` does. `firstFee` replaces the join
 * month's fee, and `admissionFee` is a charge called `chargeName`. Gives what `readStudent` does,
 * with the `dues` that were billed.
 */
export const admitNewStudent = defineWrite('desk', async (db, { chargeName, ...typed }) => {
  const { firstFee, admissionFee, joinDate } = parseInput(admissionSchema, typed);
  const id = await createStudentWithCharge(
    db,
    typed,
    admissionFee && { name: chargeName, amount: typed.admissionFee },
  );
  const readDues = () => selectDues(db, 'month IN BilledMonth AND studentId = ?', [id]);
  if (firstFee) {
    const first = (await readDues()).find(
      ({ month, source }) => source === 'auto' && month === monthOf(joinDate),
    );
    if (first && first.amount !== firstFee)
      await updateDueAmount(db, first.id, { amount: typed.firstFee });
  }
  return { ...(await readStudent(db, id)), dues: await readDues() };
});

/** Waives the `feesBeforeJoining` that `updateStudentDetails` gave. What they held becomes credit. */
export const waiveFeesBeforeJoining = defineWrite('owner', async (db, studentId, dueIds) => {
  const dues = await selectDues(db, `id IN ${jsonList('?')} AND NOT waived`, [
    JSON.stringify(dueIds),
  ]);
  return trackChanges(db, [studentId], () =>
    updateDues(
      db,
      dues.map((due) => waiverOf(due, { whole: true })),
    ),
  );
});

/** SQL: student `s` is in one of the classes `$classIds` or, if that list is empty, in none. */
const IS_CLASSMATE = `iif($classIds = '[]', s.id NOT IN (SELECT studentId FROM Enrollment),
  s.id IN (SELECT studentId FROM Enrollment WHERE classId IN ${jsonList('$classIds')}))`;

/** Blank where these classes do not use roll numbers. A leaver's is not given again. */
export async function readNextRollNo(db, classIds) {
  const { theirs, everyones } = await db.first(
    `SELECT json_group_array(rollNo) FILTER (WHERE ${IS_CLASSMATE}) AS theirs,
       json_group_array(rollNo) AS everyones
     FROM Student s WHERE rollNo IS NOT NULL`,
    { classIds: JSON.stringify(classIds) },
  );
  return nextRollNo(JSON.parse(theirs), JSON.parse(everyones));
}

async function selectTwins(db, { id, name, fatherName, phone, phone2, rollNo, classIds }) {
  const { country } = await readAcademy(db);
  const numbers = (...phones) =>
    phones.filter(Boolean).map((each) => internationalPhone(each, country) ?? each);
  const sameHome = (other) =>
    numbers(other.phone, other.phone2).some((number) => numbers(phone, phone2).includes(number)) ||
    (fatherName && normalizeText(fatherName) === normalizeText(other.fatherName));
  const namesakes = await selectStudents(
    db,
    `WHERE s.status IN ('active', 'left') AND s.nameKey = $nameKey AND s.id IS NOT $id`,
    { id, nameKey: normalizeText(name) },
  );
  const classmates = rollNo
    ? await db.all(
        `SELECT id, rollNo FROM Student s WHERE status = 'active' AND id IS NOT $id AND ${IS_CLASSMATE}`,
        { id, classIds: JSON.stringify(classIds) },
      )
    : [];
  const sameRoll = classmates.filter((other) => rollKey(other.rollNo) === rollKey(rollNo));
  return {
    sameName: namesakes.filter(sameHome),
    sameRoll: await readStudents(
      db,
      sameRoll.map((other) => other.id),
    ),
  };
}

/**
 * Those with the `sameName` and the same phone or father as the student typed, leavers included,
 * and classmates with the `sameRoll`. For a saved student, only those that this change would add.
 */
export async function readTwins(db, typed, studentId = null) {
  const twins = await selectTwins(db, { ...parseInput(studentSchema, typed), id: studentId });
  if (!studentId) return twins;
  const known = await selectTwins(db, await readStudent(db, studentId));
  const added = (kind) =>
    twins[kind].filter(({ id }) => !known[kind].some((twin) => twin.id === id));
  return { sameName: added('sameName'), sameRoll: added('sameRoll') };
}

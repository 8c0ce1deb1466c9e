// A class's own page, and what can be done to several of its students at once.
import { jsonList } from '../../db/bulk.js';
import { IS_MONTHLY_FEE } from '../../db/dueKinds.js';
import { defineWrite } from '../../db/jobs.js';
import { planClassWaiver } from '../../rules/classWaiver.js';
import { monthOf } from '../../rules/days.js';
import { applyDiscount } from '../../rules/fees.js';
import { parseInput, reasonSchema } from '../../rules/inputs.js';
import { Refusal } from '../../rules/refusal.js';
import { updateDues } from '../fees/dues.js';
import { repriceThisMonth, updateFeePlans } from '../fees/feePlans.js';
import { BILLED } from '../reports/figures.js';
import { selectStudents } from '../students/studentList.js';
import { createEnrollments } from '../students/students.js';
import { readClass } from './classes.js';

const ENROLLED = '(SELECT studentId FROM Enrollment WHERE classId = $classId)';

/** The class, its active students, and this month's totals for all who are enrolled in it. */
export async function readClassPage(db, classId) {
  const classGroup = await readClass(db, classId);
  const students = await selectStudents(
    db,
    `WHERE s.id IN ${ENROLLED} AND +s.status = 'active' ORDER BY s.nameKey, s.id`,
    { classId },
  );
  const { due, paid } = await db.first(
    `SELECT coalesce(sum(${BILLED}), 0) AS due, coalesce(sum(paid), 0) AS paid
     FROM FeeMonth WHERE studentId IN ${ENROLLED} AND month = $month`,
    { classId, month: monthOf(db.today) },
  );
  return { classGroup, students, totals: { due, paid, outstanding: due - paid } };
}

/** These students, each with what their active classes cost apart from `classIds`. */
function readOtherFees(db, studentIds, classIds) {
  return db.all(
    `SELECT s.id, s.name, s.discountType, s.discountValue, p.monthlyFee,
       (SELECT coalesce(sum(c.monthlyFee), 0) FROM Enrollment e JOIN ClassGroup c ON c.id = e.classId
        WHERE e.studentId = s.id AND c.active AND c.id NOT IN ${jsonList('?')}) AS otherFees
     FROM Student s JOIN FeePlan p USING (id) WHERE s.id IN ${jsonList('?')} ORDER BY s.nameKey, s.id`,
    [JSON.stringify(classIds), JSON.stringify(studentIds)],
  );
}

/** What `waiveClassMonth` would do to each student: see `planClassWaiver`. */
export async function previewClassWaiver(db, { classId, studentIds, month, whole }) {
  const classGroup = await readClass(db, classId);
  const fees = await db.all(
    `SELECT * FROM FeeMonth WHERE studentId IN ${jsonList('?')} AND month = ? AND ${IS_MONTHLY_FEE}`,
    [JSON.stringify(studentIds), month],
  );
  const feeOf = new Map(fees.map((due) => [due.studentId, due]));
  return (await readOtherFees(db, studentIds, [classId])).map(({ id, name, otherFees }) => {
    const due = feeOf.get(id);
    return { id, name, due, ...planClassWaiver({ due, otherFees }, classGroup, whole) };
  });
}

/** Gives how many students' months were waived or lowered. */
export const waiveClassMonth = defineWrite(async (db, wanted) => {
  const { reason } = parseInput(reasonSchema, wanted);
  const changes = (await previewClassWaiver(db, wanted)).filter((change) => !change.skipped);
  await updateDues(
    db,
    changes.map((change) => ({ ...change, kind: change.waived ? 'waived' : 'edited', reason })),
  );
  return changes.length;
});

async function readDestination(db, classId, toClassId) {
  const target = await readClass(db, toClassId);
  if (!target.active || classId === toClassId) throw new Refusal('choiceMissing');
  return target;
}

/** Each student's `monthlyFee` now, and the `newFee` they would pay after the move. */
export async function previewMove(db, { classId, toClassId, studentIds }) {
  const target = await readDestination(db, classId, toClassId);
  return (await readOtherFees(db, studentIds, [classId, toClassId])).map((student) => ({
    ...student,
    newFee: applyDiscount(student.otherFees + target.monthlyFee, student),
  }));
}

/** The new fee applies from the next month billed or, with `thisMonth`, from this one. */
export const moveToClass = defineWrite(
  async (db, { classId, toClassId, studentIds, thisMonth = false }) => {
    await readDestination(db, classId, toClassId);
    await db.run(`DELETE FROM Enrollment WHERE classId = ? AND studentId IN ${jsonList('?')}`, [
      classId,
      JSON.stringify(studentIds),
    ]);
    await createEnrollments(db, studentIds, [toClassId]);
    await updateFeePlans(db, studentIds);
    if (thisMonth) await repriceThisMonth(db, studentIds);
  },
);

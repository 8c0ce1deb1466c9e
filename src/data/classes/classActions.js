// A class's own page, and moving its students to another.
import { defineWrite } from '../../db/jobs.js';
import { sumBy } from '../../lib/lists.js';
import { monthOf } from '../../rules/days.js';
import { Refusal } from '../../rules/refusal.js';
import { trackChanges } from '../fees/changeTracking.js';
import { repriceThisMonth, updateFeePlans } from '../fees/feePlans.js';
import { addHistory } from '../history/history.js';
import { readStudents, selectStudents } from '../students/studentList.js';
import { readClass } from './classes.js';
import { createEnrollments, endEnrollments } from './enrollments.js';

/**
 * The class, its active `students`, and this month's `totals` from its parts of the fees. `former`
 * are those no longer in it who still owe part of that, each with their `unpaid` part.
 */
export async function readClassPage(db, classId) {
  const classGroup = await readClass(db, classId);
  const students = await selectStudents(
    db,
    `WHERE s.id IN (SELECT studentId FROM Enrollment WHERE classId = $classId)
     AND +s.status = 'active' ORDER BY s.nameKey, s.id`,
    { classId },
  );
  const fees = await db.all(
    'SELECT studentId, due, paid FROM ClassFee WHERE month = ? AND classId = ?',
    [monthOf(db.today), classId],
  );
  const [due, paid] = ['due', 'paid'].map((name) => sumBy(fees, (fee) => fee[name]));
  const unpaid = new Map(
    fees.filter((fee) => fee.due > fee.paid).map((fee) => [fee.studentId, fee.due - fee.paid]),
  );
  students.forEach(({ id }) => unpaid.delete(id));
  const former = unpaid.size > 0 ? await readStudents(db, [...unpaid.keys()]) : [];
  return {
    classGroup,
    students,
    former: former.map((student) => ({ ...student, unpaid: unpaid.get(student.id) })),
    totals: db.locked ? null : { due, paid, outstanding: due - paid },
  };
}

/**
 * The new fee applies from the next month billed or, with `thisMonth`, from this one. The `result`
 * is this month's fees that can be repriced.
 */
export const moveToClass = defineWrite(
  'desk',
  async (db, { classId, toClassId, studentIds, thisMonth = false }) => {
    const [from, to] = [await readClass(db, classId), await readClass(db, toClassId)];
    if (!to.active || classId === toClassId) throw new Refusal('choiceMissing');
    return trackChanges(db, studentIds, async () => {
      await endEnrollments(db, studentIds, [classId]);
      await createEnrollments(db, studentIds, [toClassId]);
      await addHistory(
        db,
        studentIds.map((studentId) => ({
          studentId,
          kind: 'moved',
          className: from.name,
          toClassName: to.name,
        })),
      );
      const repricings = await updateFeePlans(db, studentIds);
      if (thisMonth) await repriceThisMonth(db, studentIds);
      return repricings;
    });
  },
);

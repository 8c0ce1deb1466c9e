// Taking existing students into a class.
import { defineWrite } from '../../db/jobs.js';
import { requireRecord } from '../../rules/refusal.js';
import { trackChanges } from '../fees/changeTracking.js';
import { repriceThisMonth, updateFeePlans } from '../fees/feePlans.js';
import { searchStudents } from '../students/studentList.js';
import { readClass, readEnrolledIds } from './classes.js';
import { createEnrollments } from './enrollments.js';

/** The class, and the first `limit` active `students` who match `query` and are not in it. */
export async function readStudentsOutside(db, { classId, query, limit }) {
  const classGroup = await readClass(db, classId);
  const enrolled = new Set(await readEnrolledIds(db, classId));
  const { students } = await searchStudents(db, { query, limit: limit + enrolled.size });
  return { classGroup, students: students.filter(({ id }) => !enrolled.has(id)).slice(0, limit) };
}

/**
 * They keep their other classes. A new fee applies from the next month billed or, with `thisMonth`,
 * from this one. See `trackChanges`; the `result` is this month's fees that can be repriced.
 */
export const addToClass = defineWrite(
  'desk',
  async (db, { classId, studentIds, thisMonth = false }) => {
    requireRecord((await readClass(db, classId)).active);
    return trackChanges(db, studentIds, async () => {
      await createEnrollments(db, studentIds, [classId]);
      const repricings = await updateFeePlans(db, studentIds);
      if (thisMonth)
        await repriceThisMonth(
          db,
          repricings.map((due) => due.studentId),
        );
      return repricings;
    });
  },
);

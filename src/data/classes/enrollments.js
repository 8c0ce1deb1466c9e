// Putting students in classes and taking them out. An enrolment that ends keeps its days.
import { jsonList } from '../../db/bulk.js';

/** Puts each student in each class that they are not in yet, from today or a later join date. */
export async function createEnrollments(db, studentIds, classIds) {
  await db.run(
    `INSERT INTO Enrollment (studentId, classId, since)
     SELECT s.id, c.id, max(s.joinDate, ?) FROM Student s, ClassGroup c
     WHERE s.id IN ${jsonList('?')} AND c.id IN ${jsonList('?')} AND NOT c.deleted
     ON CONFLICT DO NOTHING`,
    [db.today, JSON.stringify(studentIds), JSON.stringify(classIds)],
  );
}

/** Their last day in those classes is today or, for a leaver, the day they left. */
export async function endEnrollments(db, studentIds, classIds) {
  const chosen = `studentId IN ${jsonList('$students')} AND classId IN ${jsonList('$classes')}`;
  const params = { students: JSON.stringify(studentIds), classes: JSON.stringify(classIds) };
  await db.run(
    `INSERT INTO PastEnrollment
     SELECT studentId, classId, since, coalesce(leftDate, $today) AS until
     FROM Enrollment CROSS JOIN Student ON id = studentId WHERE ${chosen} AND since <= until
     ON CONFLICT DO UPDATE SET until = max(until, excluded.until)`,
    { ...params, today: db.today },
  );
  await db.run(`DELETE FROM Enrollment WHERE ${chosen}`, params);
}

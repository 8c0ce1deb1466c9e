// The students whose parents are to be told something.
import { jsonList } from '../../db/bulk.js';
import { isReminderHeldBack, messagePhone } from '../../rules/recipients.js';
import { readEnrolledIds } from '../classes/classes.js';
import { selectStudents } from '../students/studentList.js';

/** Adds `notSibling`, and the days `promisedOn` and last `remindedOn`, either of which may be null. */
export async function withMessageDetails(db, students) {
  const rows = await db.all(
    `SELECT id, notSibling, (SELECT date FROM PaymentPromise WHERE studentId = s.id) AS promisedOn,
       (SELECT substr(max(openedAt), 1, 10) FROM MessageLog
        WHERE studentId = s.id AND kind = 'reminder') AS remindedOn
     FROM Student s WHERE id IN ${jsonList('?')}`,
    [JSON.stringify(students.map(({ id }) => id))],
  );
  const details = new Map(rows.map((row) => [row.id, row]));
  return students.map((student) => ({ ...student, ...details.get(student.id) }));
}

/**
 * Everyone who owes, leavers included, by name. Those with a number for messages are `reachable`,
 * and bulk reminders start with those who are `ticked`.
 */
export async function readStudentsToRemind(db) {
  const owing = await selectStudents(
    db,
    'WHERE s.id IN (SELECT studentId FROM OpenDue) ORDER BY s.nameKey, s.id',
  );
  return (await withMessageDetails(db, owing)).map((student) => {
    const reachable = messagePhone(student) !== null;
    return { ...student, reachable, ticked: reachable && !isReminderHeldBack(student, db.today) };
  });
}

/** The ids of the active students of these classes, or with no class named, of all. By name. */
export async function readNoticeRecipientIds(db, classIds) {
  const active = await db.all(
    `SELECT id FROM Student WHERE status = 'active' ORDER BY nameKey, id`,
  );
  const enrolled = new Set();
  for (const classId of classIds)
    for (const id of await readEnrolledIds(db, classId)) enrolled.add(id);
  return active.map(({ id }) => id).filter((id) => classIds.length === 0 || enrolled.has(id));
}

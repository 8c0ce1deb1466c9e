// Which messages were opened. Whether one was then sent, the app cannot know.
import { v4 as uuid } from 'uuid';
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { searchStudents } from '../students/studentList.js';

function aboutOf({ round, receiptNo, testId, classId, date }) {
  return [round, receiptNo, testId, classId, date].filter(Boolean).join('/') || null;
}

/** `subject` is as `readMessageData` takes it, and `time` is 'HH:mm'. */
export const logOpenedMessage = defineWrite(async (db, subject, channel, time) => {
  const opening = {
    kind: subject.kind,
    about: aboutOf(subject),
    channel,
    openedAt: `${db.today} ${time}`,
  };
  await insertRows(
    db,
    'MessageLog',
    subject.studentIds.map((studentId) => ({ ...opening, studentId, uuid: uuid() })),
  );
});

/** Those of the subject's students for whom this very message has been opened. */
export async function readOpenedIds(db, subject) {
  const rows = await db.all(
    `SELECT DISTINCT studentId FROM MessageLog WHERE studentId IN ${jsonList('?')} AND kind = ? AND about = ?`,
    [JSON.stringify(subject.studentIds), subject.kind, aboutOf(subject)],
  );
  return rows.map((row) => row.studentId);
}

/** Null if none was ever opened for this student. */
export function readLastMessage(db, studentId) {
  return db.first(
    `SELECT kind, channel, substr(openedAt, 1, 10) AS day
     FROM MessageLog WHERE id = (SELECT max(+id) FROM MessageLog WHERE studentId = ?)`,
    [studentId],
  );
}

/** The students under the Overdue chip, each with `notSibling` and the day last `remindedOn`. */
export async function readOverdueToRemind(db) {
  const { students } = await searchStudents(db, { chip: 'overdue' });
  const rows = await db.all(
    `SELECT id, notSibling, (SELECT substr(max(openedAt), 1, 10) FROM MessageLog
       WHERE studentId = s.id AND kind = 'reminder') AS remindedOn
     FROM Student s WHERE id IN ${jsonList('?')}`,
    [JSON.stringify(students.map(({ id }) => id))],
  );
  const extras = new Map(rows.map((row) => [row.id, row]));
  return students.map((student) => ({ ...student, ...extras.get(student.id) }));
}

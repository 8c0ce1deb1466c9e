// Which messages were opened. Whether one was then sent, the app cannot know.
import { v4 as uuid } from 'uuid';
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';

function aboutOf({ round, receiptNo, testId, examId, classId, date }) {
  return (
    [round, receiptNo, testId, examId && `exam/${examId}`, classId, date]
      .filter(Boolean)
      .join('/') || null
  );
}

/** `subject` is as `readMessageData` takes it, and `time` is 'HH:mm'. */
export const logOpenedMessage = defineWrite('desk', async (db, subject, channel, time) => {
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

const THIS_MESSAGE = `studentId IN ${jsonList('?')} AND kind = ? AND about = ?`;

function thisMessage(subject) {
  return [JSON.stringify(subject.studentIds), subject.kind, aboutOf(subject)];
}

/** Those of the subject's students for whom this very message has been opened. */
export async function readOpenedIds(db, subject) {
  const rows = await db.all(
    `SELECT DISTINCT studentId FROM MessageLog WHERE ${THIS_MESSAGE}`,
    thisMessage(subject),
  );
  return rows.map((row) => row.studentId);
}

/** For a message whose facts have changed: it stays in the log, and can be sent afresh. */
export async function clearOpened(db, subject) {
  await db.run(`UPDATE MessageLog SET about = NULL WHERE ${THIS_MESSAGE}`, thisMessage(subject));
}

/** Null if none was ever opened for this student. */
export function readLastMessage(db, studentId) {
  return db.first(
    `SELECT kind, channel, substr(openedAt, 1, 10) AS day
     FROM MessageLog WHERE id = (SELECT max(+id) FROM MessageLog WHERE studentId = ?)`,
    [studentId],
  );
}

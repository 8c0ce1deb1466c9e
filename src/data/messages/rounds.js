// A round of messages, held against today's records. Who has been opened is read from the log.
import { v4 as uuid } from 'uuid';
import { groupBy } from '../../lib/lists.js';
import { duesToRemindOf } from '../../rules/recipients.js';
import { Refusal } from '../../rules/refusal.js';
import { isFamilyKind, roundProgress } from '../../rules/rounds.js';
import { readRegister } from '../attendance/registers.js';
import { readOpenDues } from '../fees/credit.js';
import { readStudents } from '../students/studentList.js';
import { readMessage } from './messageData.js';
import { readOpenedIds } from './messageLog.js';
import { readNoticeRecipientIds, withMessageDetails } from './recipients.js';

/** A round for these students, in this order. It keeps the dues that its reminders are about. */
export async function readNewRound(db, topic, studentIds) {
  if (studentIds.length === 0) throw new Refusal('noOneToTell');
  const open = topic.kind === 'reminder' ? await readOpenDues(db, studentIds) : [];
  const dues = [...groupBy(open, (due) => due.studentId).values()].flatMap(duesToRemindOf);
  return {
    // An absence or a result is told once. Reminders and notices are new each time.
    topic: isFamilyKind(topic.kind) ? { ...topic, round: uuid() } : topic,
    beganOn: db.today,
    studentIds,
    dueIds: dues.map(({ id }) => id),
    skippedIds: [],
    currentId: null,
  };
}

// Whom each kind of message still concerns. Since the round began a fee may have been paid, a mark
// corrected or a student marked left.
const STILL_CONCERNED = {
  async reminder(db, { studentIds, dueIds }) {
    const asked = new Set(dueIds);
    const open = await readOpenDues(db, studentIds);
    return open.filter(({ id }) => asked.has(id)).map((due) => due.studentId);
  },
  async absence(db, { topic: { classId, date } }) {
    const { students } = await readRegister(db, classId, date);
    return students.filter(({ mark }) => mark === 'absent').map(({ id }) => id);
  },
  async result(db, { topic: { testId = null, examId = null } }) {
    const marks = await db.all(
      'SELECT studentId FROM Mark WHERE testId IN (SELECT id FROM Test WHERE id = ? OR examId = ?)',
      [testId, examId],
    );
    return marks.map((mark) => mark.studentId);
  },
  notice: (db, { topic }) => readNoticeRecipientIds(db, topic.notice.classIds),
};

/** What `roundProgress` gives, with the `message` of the parent whose turn it is. */
export async function readRound(db, round, appLanguage) {
  const { topic } = round;
  const concerned = new Set(await STILL_CONCERNED[topic.kind](db, round));
  const studentIds = round.studentIds.filter((id) => concerned.has(id));
  const records = await withMessageDetails(db, await readStudents(db, studentIds));
  const byId = new Map(records.map((student) => [student.id, student]));
  const progress = roundProgress(
    round,
    studentIds.map((id) => byId.get(id)),
    await readOpenedIds(db, { ...topic, studentIds }),
  );
  const parent = progress.parents[progress.turn];
  if (!parent) return progress;
  const subject = { ...topic, studentIds: parent.students.map(({ id }) => id) };
  return { ...progress, message: await readMessage(db, subject, appLanguage) };
}

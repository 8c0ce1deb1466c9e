// A round of bulk reminders. Who is in it is kept on the phone, and who has been opened is read
// from the log, so the round outlives the app being closed behind WhatsApp.
import { v4 as uuid } from 'uuid';
import { readOpenedIds, readOverdueToRemind } from '../data/messages/messageLog.js';
import { deleteStored, readStored, saveStored } from '../device/storage.js';
import { roundProgress } from '../rules/reminderRound.js';
import { refreshScreens } from './database.js';
import { readMessage } from './messages.js';

const ROUND = 'draft/reminders';

/**
 * Gives the `overdue` students; and during a round its `progress`, with the `next` parent's message
 * and that message's `subject` while any parent is left.
 */
export async function readReminderRound(db) {
  const overdue = await readOverdueToRemind(db);
  const round = await readStored(ROUND);
  if (!round) return { overdue };
  const subjectFor = (studentIds) => ({ kind: 'reminder', round: round.id, studentIds });
  const openedIds = await readOpenedIds(db, subjectFor(round.studentIds));
  const { children, ...progress } = roundProgress(round, overdue, openedIds);
  if (!children) return { overdue, progress };
  const subject = subjectFor(children.map(({ id }) => id));
  return { overdue, progress, next: { subject, ...(await readMessage(db, subject)) } };
}

export async function beginRound(studentIds) {
  await saveStored(ROUND, { id: uuid(), studentIds, skippedIds: [] });
  refreshScreens();
}

export async function skipInRound(studentIds) {
  const round = await readStored(ROUND);
  await saveStored(ROUND, { ...round, skippedIds: [...round.skippedIds, ...studentIds] });
  refreshScreens();
}

export async function endRound() {
  await deleteStored(ROUND);
  refreshScreens();
}

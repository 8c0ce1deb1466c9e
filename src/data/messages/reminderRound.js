// Where a round of bulk reminders stands. Who has been opened is read from the log.
import { roundProgress } from '../../rules/reminderRound.js';
import { readMessage } from './messageData.js';
import { readOpenedIds, readOverdueToRemind } from './messageLog.js';

/**
 * Gives the `overdue` students; and during a `round` its `progress`, with the `next` parent's
 * message and that message's `subject` while any parent is left.
 */
export async function readReminderRound(db, round, appLanguage) {
  const overdue = await readOverdueToRemind(db);
  if (!round) return { overdue };
  const subjectFor = (studentIds) => ({ kind: 'reminder', round: round.id, studentIds });
  const openedIds = await readOpenedIds(db, subjectFor(round.studentIds));
  const { children, ...progress } = roundProgress(round, overdue, openedIds);
  if (!children) return { overdue, progress };
  const subject = subjectFor(children.map(({ id }) => id));
  return { overdue, progress, next: { subject, ...(await readMessage(db, subject, appLanguage)) } };
}

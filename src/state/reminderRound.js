// A round of bulk reminders. It is a draft, so it outlives the app being closed behind WhatsApp.
import { v4 as uuid } from 'uuid';
import { deleteDraft, saveDraft, useDrafts } from './drafts.js';

const ROUND = 'reminders';

export function useReminderRound() {
  return useDrafts((drafts) => drafts[ROUND] ?? null);
}

export function beginRound(studentIds) {
  return saveDraft(ROUND, { id: uuid(), studentIds, skippedIds: [] });
}

export function skipInRound(studentIds) {
  const round = useDrafts.getState()[ROUND];
  return saveDraft(ROUND, { ...round, skippedIds: [...round.skippedIds, ...studentIds] });
}

export function endRound() {
  return deleteDraft(ROUND);
}

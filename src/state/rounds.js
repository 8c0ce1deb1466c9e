// The round under way for each kind of message. It is a draft, so it outlives the app being closed
// behind WhatsApp.
import { deleteDraft, saveDraft, useDrafts } from './drafts.js';

const draftName = (kind) => `round/${kind}`;

export function useRound(kind) {
  return useDrafts((drafts) => drafts[draftName(kind)] ?? null);
}

export function saveRound(round) {
  return saveDraft(draftName(round.topic.kind), round);
}

export function endRound(kind) {
  return deleteDraft(draftName(kind));
}

// The draft of a register or a marks sheet: the rows that the owner has changed, by student id.
import { useMemo } from 'react';
import { deleteDraft, saveDraft, useDrafts } from './drafts.js';

const NO_CHANGES = {};

/** The same object for as long as `name` is the same. It is `resumed` if changes were waiting. */
export function useSheetDraft(name) {
  return useMemo(() => {
    const changes = () => useDrafts.getState()[name] ?? NO_CHANGES;
    return {
      name,
      changes,
      resumed: changes() !== NO_CHANGES,
      change: (rows) => saveDraft(name, { ...changes(), ...rows }),
      discard: () => deleteDraft(name),
    };
  }, [name]);
}

/** A row's value: its change if there is one, else what is `stored`. */
export function draftValue(changes, id, stored) {
  return id in changes ? changes[id] : stored;
}

export function useDraftChanges({ name }) {
  return useDrafts((drafts) => drafts[name] ?? NO_CHANGES);
}

/** Redraws its component only when this one row changes. */
export function useDraftRow({ name }, id, stored) {
  return useDrafts((drafts) => draftValue(drafts[name] ?? NO_CHANGES, id, stored));
}

export function useDraftChanged({ name }) {
  return useDrafts((drafts) => name in drafts);
}

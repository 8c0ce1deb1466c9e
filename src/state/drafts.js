// A half-filled register or marks sheet. It is kept on the phone at every tap, apart from the
// records, so it outlives the app being closed and counts for nothing until it is saved.
import { createStore, useStore } from 'zustand';
import { deleteStored, deleteStoredUnder, readStored, saveStored } from '../device/storage.js';

const DRAFTS = 'draft/';

/** Holds only the rows that the owner changed, by student id. `resumed` if some were waiting. */
export async function openDraft(name) {
  const key = DRAFTS + name;
  const waiting = await readStored(key);
  const store = createStore(() => waiting ?? {});
  return {
    name,
    store,
    resumed: waiting !== null,
    change(rows) {
      store.setState(rows);
      return saveStored(key, store.getState());
    },
    discard() {
      store.setState({}, true);
      return deleteStored(key);
    },
  };
}

/** A row's value: its change if there is one, else what is `stored`. */
export function draftValue(changes, id, stored) {
  return id in changes ? changes[id] : stored;
}

/** Redraws its component only when this one row changes. */
export function useDraftRow(draft, id, stored) {
  return useStore(draft.store, (changes) => draftValue(changes, id, stored));
}

export function useDraftChanged(draft) {
  return useStore(draft.store, (changes) => Object.keys(changes).length > 0);
}

/** For when the records that the drafts belong to have been replaced. */
export function discardAllDrafts() {
  return deleteStoredUnder(DRAFTS);
}

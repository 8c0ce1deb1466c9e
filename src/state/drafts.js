// Unfinished work, such as a half-filled register. It is stored at every tap, apart from the
// records, so it outlives the app being closed and counts for nothing until it is saved.
import { create } from 'zustand';
import { deleteStored, deleteStoredUnder, readStoredUnder, saveStored } from '../device/storage.js';

const PREFIX = 'draft/';

/** Every draft, by name. */
export const useDrafts = create(() => ({}));

export async function loadDrafts() {
  useDrafts.setState(await readStoredUnder(PREFIX), true);
}

export function saveDraft(name, value) {
  useDrafts.setState({ [name]: value });
  return saveStored(PREFIX + name, value);
}

export function deleteDraft(name) {
  const { [name]: deleted, ...others } = useDrafts.getState();
  useDrafts.setState(others, true);
  return deleteStored(PREFIX + name);
}

/** Does nothing if there is no draft called `from`. */
export async function renameDraft(from, to) {
  const value = useDrafts.getState()[from];
  if (value) await Promise.all([saveDraft(to, value), deleteDraft(from)]);
}

/** For when the records that the drafts belong to have been replaced. */
export function deleteAllDrafts() {
  useDrafts.setState({}, true);
  return deleteStoredUnder(PREFIX);
}

// The draft of a register or a marks sheet: the rows that the owner has changed, by student id.
// It lies over what is stored, so reading the records again never touches it.
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { deleteDraft, saveDraft, useDrafts } from './drafts.js';

const NO_CHANGES = {};
const SHEET_NAME = /^(register|marks)\//;

export function registerDraftName(classGroup, date) {
  return `register/${classGroup.uuid}/${date}`;
}

export function marksDraftName(test) {
  return `marks/${test.uuid}`;
}

function createSheetDraft(name) {
  const changes = () => useDrafts.getState()[name] ?? NO_CHANGES;
  let saved = NO_CHANGES;
  return {
    name,
    changes,
    resumed: changes() !== NO_CHANGES,
    isChanged: () => changes() !== NO_CHANGES,
    change: (rows) => saveDraft(name, { ...changes(), ...rows }),
    discard: () => deleteDraft(name),
    // A saved sheet closes before it is read again, so until then it goes on showing these rows.
    markSaved() {
      saved = changes();
      return deleteDraft(name);
    },
    selectShown: (drafts) => drafts[name] ?? saved,
  };
}

/** The same object for as long as `name` is the same. It is `resumed` if changes were waiting. */
export function useSheetDraft(name) {
  return useMemo(() => createSheetDraft(name), [name]);
}

/** A row's value: its change if there is one, else what is `stored`. */
export function draftValue(changes, id, stored) {
  return id in changes ? changes[id] : stored;
}

export function useDraftChanges(draft) {
  return useDrafts(draft.selectShown);
}

/** Redraws its component only when this one row changes. */
export function useDraftRow(draft, id, stored) {
  return useDrafts((drafts) => draftValue(draft.selectShown(drafts), id, stored));
}

export function useHasDraft(name) {
  return useDrafts((drafts) => name in drafts);
}

/** Every sheet with a draft, as its `kind`, its class's or test's `uuid`, and a register's `date`. */
export function useDraftedSheets() {
  const names = useDrafts(
    useShallow((drafts) => Object.keys(drafts).filter((name) => SHEET_NAME.test(name))),
  );
  return names.map((name) => {
    const [kind, uuid, date] = name.split('/');
    return { kind, uuid, date };
  });
}

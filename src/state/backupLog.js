// What this phone remembers of backups, copies and restores. It is no part of a backup.
import { create } from 'zustand';
import { readStored, saveStored } from '../device/storage.js';
import { createQueue } from '../lib/queue.js';

const LOG = 'backupLog';

const BLANK = {
  // `{ academy, since, fromReceiptNo, left }`: the day and receipt from which the academy with this
  // uuid has no backup elsewhere. `left` is false until one has left the phone.
  lastCopy: null,
  // The `counters` and `lastCopy` of each academy that a restore has replaced, by its uuid.
  replacedAcademies: {},
  // The automatic copies, newest first.
  copies: [],
  // The last day with a change that none of them has.
  changedOn: null,
  // Why they have stopped: 'space', 'folder', 'damage' or 'error'.
  problem: null,
  // `{ uri, name, backups }`: where the daily backup goes, and those written there, newest first.
  folder: null,
  folderOffered: false,
  folderTurnedOff: false,
  // The archives that version 1.0.0 made before a restore, as `{ name, madeAt, outline }`.
  safetyCopies: [],
  // A restore under way, with all that is to follow once its database is in place.
  pendingRestore: null,
  // `{ newPhone, safetyCopy }`, until the owner has closed the sheet that follows a restore.
  justRestored: null,
  // True if they closed it without giving the last receipt number.
  lastReceiptUnknown: false,
  // What damaged records had that the restored ones lack, until the owner has entered it again.
  paymentsToEnter: null,
  // True once the owner has chosen to start afresh, on a phone whose records have gone.
  startingAgain: false,
};

export const useBackupLog = create(() => BLANK);

const enqueue = createQueue();

export function loadBackupLog() {
  return enqueue(async () => useBackupLog.setState({ ...BLANK, ...(await readStored(LOG)) }));
}

/** Stores all the `changes` in one write. They may be a function of the log. */
export function updateBackupLog(changes) {
  return enqueue(async () => {
    const log = useBackupLog.getState();
    const changed = typeof changes === 'function' ? changes(log) : changes;
    await saveStored(LOG, { ...log, ...changed });
    useBackupLog.setState(changed);
  });
}

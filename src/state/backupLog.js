// What this phone remembers of backups and restores. It is no part of a backup.
import { create } from 'zustand';
import { readStored, saveStored } from '../device/storage.js';

const LOG = 'backupLog';

const BLANK = {
  // `{ academy, since, fromReceiptNo, left }`: the day and receipt from which the academy with this
  // uuid has no copy elsewhere. `left` is false until one has left the phone.
  lastCopy: null,
  // `{ name, madeAt, outline }` for each, newest first.
  safetyCopies: [],
  // A restore under way, with all that is to follow once its database is in place.
  pendingRestore: null,
  // `{ newPhone, safetyCopy }`, until the owner has closed the sheet that follows a restore.
  justRestored: null,
};

export const useBackupLog = create(() => BLANK);

export async function loadBackupLog() {
  useBackupLog.setState({ ...BLANK, ...(await readStored(LOG)) });
}

/** Stores all the `changes` in one write. */
export async function updateBackupLog(changes) {
  await saveStored(LOG, { ...useBackupLog.getState(), ...changes });
  useBackupLog.setState(changes);
}

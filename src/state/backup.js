// Backing up, and the record of when a copy last left the phone.
import dayjs from 'dayjs';
import { createBackupFile, zipUnreadableFiles } from '../data/backup/create.js';
import { OUTBOX, UNREADABLE } from '../db/fileStore.js';
import { fileStore } from '../device/fileStore';
import { updateBackupLog, useBackupLog } from './backupLog.js';
import { runLongJob, useDatabase } from './database.js';
import { usePreferences } from './preferences.js';
import { withProgress } from './progress.js';

/** What an archive made at this moment says of itself. */
export function archiveInfo() {
  return { madeAt: dayjs().format('YYYY-MM-DD HH:mm'), preferences: usePreferences.getState() };
}

/** A `lastCopy` for the log. */
export function lastCopyEntry({ uuid, nextReceiptNo }, since, left = true) {
  return { academy: uuid, since, fromReceiptNo: left ? nextReceiptNo : 1, left };
}

async function fromOutbox(name) {
  return { name, mimeType: 'application/zip', file: await fileStore.locate(OUTBOX, name) };
}

/** Gives a checked backup as `outgoing`, for `shareFile` or `saveToFolder`, and `markSent`. */
export async function backUp() {
  const { academy, today } = useDatabase.getState();
  const name = await withProgress('backingUp', (report) =>
    runLongJob(createBackupFile, fileStore, { ...archiveInfo(), report }),
  );
  return {
    outgoing: await fromOutbox(name),
    markSent: () => updateBackupLog({ lastCopy: lastCopyEntry(academy, today) }),
  };
}

/** An academy with no copy yet counts its days from the first one on this phone. */
export async function initLastCopy() {
  const { academy, today } = useDatabase.getState();
  const { lastCopy, pendingRestore } = useBackupLog.getState();
  if (!pendingRestore && lastCopy?.academy !== academy.uuid)
    await updateBackupLog({ lastCopy: lastCopyEntry(academy, today, false) });
}

/** Whether a restore has taken the place of a database that would not open. */
export async function hasUnreadableFiles() {
  return (await fileStore.list(UNREADABLE)).length > 0;
}

export async function exportUnreadableFiles() {
  return fromOutbox(
    await withProgress('backingUp', (report) => zipUnreadableFiles(fileStore, report)),
  );
}

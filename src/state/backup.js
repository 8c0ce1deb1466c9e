// Backing up, and the record of when a copy last left the phone.
import dayjs from 'dayjs';
import { makeBackup, packSetAside } from '../data/backup/create.js';
import { OUTBOX, SET_ASIDE } from '../db/fileStore.js';
import { vault } from '../device/fileStore';
import { noteInLog, useBackupLog } from './backupLog.js';
import { readBooks, useBooks } from './database.js';
import { usePreferences } from './preferences.js';
import { showingProgress } from './progress.js';

/** What an archive made at this moment says of itself. */
export function archiveLabel() {
  return { madeAt: dayjs().format('YYYY-MM-DD HH:mm'), preferences: usePreferences.getState() };
}

/** A `lastCopy` for the log. */
export function copyRecord({ uuid, nextReceiptNo }, since, left = true) {
  return { academy: uuid, since, fromReceiptNo: left ? nextReceiptNo : 1, left };
}

async function fromOutbox(name) {
  return { name, mimeType: 'application/zip', file: await vault.locate(OUTBOX, name) };
}

/** Gives a checked backup as `outgoing`, for `offerFile` or `saveToFolder`, and `noteItLeft`. */
export async function backUp() {
  const { academy, today } = useBooks.getState();
  const name = await showingProgress('backingUp', (report) =>
    readBooks(makeBackup, vault, { ...archiveLabel(), report }),
  );
  return {
    outgoing: await fromOutbox(name),
    noteItLeft: () => noteInLog({ lastCopy: copyRecord(academy, today) }),
  };
}

/** An academy with no copy yet counts its days from the first one on this phone. */
export async function startCountingDays() {
  const { academy, today } = useBooks.getState();
  const { lastCopy, pendingRestore } = useBackupLog.getState();
  if (!pendingRestore && lastCopy?.academy !== academy.uuid)
    await noteInLog({ lastCopy: copyRecord(academy, today, false) });
}

/** Whether a restore has taken the place of a database that would not open. */
export async function hasSetAside() {
  return (await vault.list(SET_ASIDE)).length > 0;
}

export async function setAsideAsFile() {
  return fromOutbox(await showingProgress('backingUp', (report) => packSetAside(vault, report)));
}

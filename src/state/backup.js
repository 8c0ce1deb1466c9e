// Backing up at the owner's request, and the record of when a backup last left the phone.
import { createBackupFile, zipUnreadableFiles } from '../data/backup/create.js';
import { isDamage } from '../data/backup/damage.js';
import { OUTBOX, UNREADABLE } from '../db/fileStore.js';
import { readLiveFiles } from '../device/databaseSwap';
import { fileStore } from '../device/fileStore';
import { updateBackupLog, useBackupLog } from './backupLog.js';
import { runAlone } from './backupQueue.js';
import { currentMoment } from './copies.js';
import { runLongJob, useDatabase } from './database.js';
import { requireUnlock } from './pin.js';
import { usePreferences } from './preferences.js';
import { withProgress } from './progress.js';
import { reportDamage, withRepair } from './repair.js';

/** A `lastCopy` for the log. */
export function lastCopyEntry({ uuid, nextReceiptNo }, since, left = true) {
  return { academy: uuid, since, fromReceiptNo: left ? nextReceiptNo : 1, left };
}

/** `write(report)` puts a zip in the outbox and gives its name. */
async function createOutgoingZip(write) {
  await requireUnlock();
  const name = await withProgress('backingUp', (report) => runAlone(() => write(report)));
  return { name, mimeType: 'application/zip', file: await fileStore.locate(OUTBOX, name) };
}

/**
 * Gives a checked backup as `outgoing`, for `shareFile` or `saveToFolder`, and `markSent`. Gives
 * null if the records are past repair, which a screen of its own then explains.
 */
export async function backUp() {
  const { academy, today } = useDatabase.getState();
  const about = { madeAt: currentMoment(), preferences: usePreferences.getState() };
  try {
    return {
      outgoing: await createOutgoingZip((report) =>
        withRepair(() => runLongJob(createBackupFile, fileStore, { ...about, report })),
      ),
      markSent: () => updateBackupLog({ lastCopy: lastCopyEntry(academy, today) }),
    };
  } catch (error) {
    if (!isDamage(error)) throw error;
    await reportDamage(error);
    return null;
  }
}

/** An academy with no backup yet counts its days from the first one on this phone. */
export async function initLastCopy() {
  const { academy, today } = useDatabase.getState();
  const { lastCopy, pendingRestore } = useBackupLog.getState();
  if (!pendingRestore && lastCopy?.academy !== academy.uuid)
    await updateBackupLog({ lastCopy: lastCopyEntry(academy, today, false), startingAgain: false });
}

/** Whether a restore has taken the place of a damaged database. */
export async function hasUnreadableFiles() {
  return (await fileStore.list(UNREADABLE)).length > 0;
}

/** Those databases as one file to share, with the live one too if it is out of use. */
export function exportUnreadableFiles() {
  return createOutgoingZip(async (report) =>
    zipUnreadableFiles(
      fileStore,
      useDatabase.getState().failure ? await readLiveFiles() : [],
      report,
    ),
  );
}

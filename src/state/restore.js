// A restore from start to finish. What must follow the new database is written to the log first,
// so that the next start can finish a restore that was cut short.
import { v4 as uuid } from 'uuid';
import {
  clearLeftovers,
  compareWithStaged,
  deleteStaged,
  hasStamp,
  prepareStaged,
  replaceDatabase,
  stageBackup,
} from '../data/backup/restore.js';
import { SAFETY, STAGING, clearFolder } from '../db/fileStore.js';
import { queueSwap } from '../device/databaseSwap';
import { fileStore } from '../device/fileStore';
import { progressRange } from '../lib/progress.js';
import { SAFETY_COPIES_KEPT } from '../rules/backup.js';
import { Refusal } from '../rules/refusal.js';
import { archiveInfo, lastCopyEntry } from './backup.js';
import { loadBackupLog, updateBackupLog, useBackupLog } from './backupLog.js';
import { startDay } from './clock.js';
import {
  openAppDatabase,
  refreshScreens,
  runLongJob,
  runRead,
  runReplace,
  useDatabase,
} from './database.js';
import { deleteAllDrafts } from './drafts.js';
import { savePreferences } from './preferences.js';
import { withProgress } from './progress.js';

/** A safety copy, as a file to restore. */
export function safetyFile({ name }) {
  return { undoing: true, read: () => fileStore.read(SAFETY, name) };
}

async function inspectBackup(file, report) {
  const staged = await stageBackup(fileStore, file, progressRange(report, 0, 0.85));
  try {
    const { failure } = useDatabase.getState();
    const found = failure ? { unreadable: true } : await runLongJob(compareWithStaged, staged);
    return { staged, undoing: file.undoing, ...found };
  } catch (error) {
    await deleteStaged(fileStore, staged);
    throw error;
  }
}

/** How the log will stand once the restore has happened. */
function logAfter({ staged: { outline, manifest }, here, undoing }, safetyCopy) {
  const { lastCopy, safetyCopies } = useBackupLog.getState();
  const kept = safetyCopy && { name: safetyCopy.name, madeAt: safetyCopy.madeAt, outline: here };
  return {
    safetyCopies: [kept, ...safetyCopies].filter(Boolean).slice(0, SAFETY_COPIES_KEPT),
    justRestored: { newPhone: !undoing && here?.uuid !== outline.uuid, safetyCopy: kept },
    // A file that brings an academy to this phone is itself a copy that left its last one.
    lastCopy:
      lastCopy?.academy === outline.uuid
        ? lastCopy
        : lastCopyEntry(outline, manifest.madeAt.slice(0, 10), !undoing),
  };
}

async function applyRestore(inspection, report) {
  const { staged, here, unreadable } = inspection;
  const safetyCopy = here ? { name: `${uuid()}.zip`, ...archiveInfo() } : null;
  await updateBackupLog({
    pendingRestore: {
      stamp: staged.stamp,
      preferences: staged.manifest.preferences,
      log: logAfter(inspection, safetyCopy),
      // Unreadable records get no safety copy, so their photos are in none.
      keepPhotos: unreadable,
    },
  });
  if (!unreadable) return runReplace(replaceDatabase, fileStore, staged, { safetyCopy, report });
  await prepareStaged(
    fileStore,
    staged,
    useDatabase.getState().academy,
    progressRange(report, 0, 0.5),
  );
  await queueSwap(staged.connection);
  await openAppDatabase();
  return refreshScreens();
}

/** Completes the pending restore if its database arrived, and clears up after it either way. */
async function finishPendingRestore() {
  const { pendingRestore } = useBackupLog.getState();
  if (!pendingRestore || useDatabase.getState().failure) return;
  const { stamp, preferences, log, keepPhotos } = pendingRestore;
  const arrived = await runRead(hasStamp, stamp);
  const { safetyCopies } = arrived ? log : useBackupLog.getState();
  // Space is freed first, in case the rest needs it.
  await runLongJob(clearLeftovers, fileStore, {
    safetyCopies: safetyCopies.map(({ name }) => name),
    keepPhotos,
  });
  if (arrived) await deleteAllDrafts().then(() => savePreferences(preferences));
  await updateBackupLog({ ...(arrived && log), pendingRestore: null });
}

async function runRestore(inspection, report) {
  try {
    await applyRestore(inspection, report).finally(() =>
      deleteStaged(fileStore, inspection.staged),
    );
    await finishPendingRestore();
  } catch (cause) {
    const { failure } = useDatabase.getState();
    if (!failure && (await runRead(hasStamp, inspection.staged.stamp)))
      throw new Refusal('restoreUnfinished', {}, { cause });
    await finishPendingRestore();
    throw cause instanceof Refusal ? cause : new Refusal('restoreFailed', {}, { cause });
  }
  await startDay();
}

/**
 * Checks `file`, and replaces everything with it if `agrees` does. That is given the `staged`
 * backup, `undoing`, and what `compareWithStaged` found.
 */
export async function restoreBackupFile(file, agrees) {
  const inspection = await withProgress('checking', (report) =>
    finishPendingRestore().then(() => inspectBackup(file, report)),
  );
  if (await agrees(inspection))
    await withProgress('restoring', (report) => runRestore(inspection, report));
  else await deleteStaged(fileStore, inspection.staged);
}

/** For start-up, once the database has been opened and the preferences loaded. */
export async function resumeRestore() {
  await loadBackupLog();
  // In a second browser tab, the staging folder is the first tab's.
  if (useDatabase.getState().failure?.code !== 'openElsewhere')
    await clearFolder(fileStore, STAGING);
  await finishPendingRestore();
}

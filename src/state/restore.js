// A restore from start to finish. What must follow the new database is written to the log first,
// so that the next start can finish a restore that was cut short.
import { unlessDamaged } from '../data/backup/damage.js';
import {
  clearLeftovers,
  compareWithStaged,
  hasStamp,
  prepareStaged,
  replaceDatabase,
} from '../data/backup/restore.js';
import { deleteStaged, stageBackup, stageCopy } from '../data/backup/staging.js';
import { SAFETY, STAGING, clearFolder } from '../db/fileStore.js';
import { queueSwap } from '../device/databaseSwap';
import { fileStore } from '../device/fileStore';
import { progressRange } from '../lib/progress.js';
import { Refusal } from '../rules/refusal.js';
import { updateBackupLog, useBackupLog } from './backupLog.js';
import { runAlone } from './backupQueue.js';
import { startDay } from './clock.js';
import { addCopy, takeSoundSnapshot, thinCopies } from './copies.js';
import {
  openAppDatabase,
  refreshScreens,
  runLongJob,
  runOnLiveFile,
  runRead,
  runReplace,
  setFailure,
  useDatabase,
} from './database.js';
import { deleteAllDrafts } from './drafts.js';
import { logAppError } from './errorLog.js';
import { restorePreferences, usePreferences } from './preferences.js';
import { withProgress } from './progress.js';
import { logAfterRestore } from './restoreLog.js';

/** Gives a `snapshot` of the records and the outline of what is `here`, or that they are `unreadable`. */
async function inspectRecords(staged, report) {
  const { failure, academy } = useDatabase.getState();
  if (!failure && !academy) return { unreadable: false };
  const snapshot = failure ? null : await unlessDamaged(takeSoundSnapshot(report));
  const comparable = !failure || failure.code === 'recordsDamaged';
  const comparison = comparable && (await runOnLiveFile(compareWithStaged, staged));
  return { ...comparison, snapshot, here: snapshot?.outline, unreadable: !snapshot };
}

async function inspectBackup({ stage, ownCopy }, report) {
  await finishPendingRestore();
  const staged = await stage(progressRange(report, 0, 0.7));
  try {
    const { changes } = useDatabase.getState();
    return {
      staged,
      ownCopy,
      changes,
      ...(await inspectRecords(staged, progressRange(report, 0.7, 1))),
    };
  } catch (cause) {
    await deleteStaged(fileStore, staged);
    throw new Refusal('safetyCopyFailed', {}, { cause });
  }
}

async function saveSafetyCopy({ snapshot, changes }, report) {
  const current =
    changes === useDatabase.getState().changes ? snapshot : await takeSoundSnapshot(report);
  return addCopy(current, { reason: 'restore', preferences: usePreferences.getState() });
}

async function applyRestore(inspection, report) {
  const { staged, here, unreadable } = inspection;
  const safetyCopy = here ? await saveSafetyCopy(inspection, progressRange(report, 0, 0.2)) : null;
  const log = await logAfterRestore(inspection, safetyCopy);
  await updateBackupLog({
    // Damaged records get no copy, so nothing else would keep their photos.
    pendingRestore: {
      stamp: staged.stamp,
      preferences: staged.manifest.preferences,
      log,
      keepPhotos: unreadable,
    },
  });
  const options = {
    counters: log.replacedAcademies[staged.outline.uuid]?.counters ?? {},
    report: progressRange(report, 0.2, 1),
  };
  if (!unreadable) return runReplace(replaceDatabase, fileStore, staged, options);
  await prepareStaged(fileStore, staged, options.counters, options.report);
  await queueSwap(staged.connection);
  await openAppDatabase().catch(setFailure);
  return refreshScreens();
}

/** Completes the pending restore if its database arrived, and clears up after it either way. */
async function finishPendingRestore() {
  const { pendingRestore } = useBackupLog.getState();
  if (!pendingRestore || useDatabase.getState().failure) return;
  const { stamp, preferences, log, keepPhotos } = pendingRestore;
  const arrived = await runRead(hasStamp, stamp);
  // Space is freed first, in case the rest needs it.
  if (!keepPhotos) await runLongJob(clearLeftovers, fileStore);
  if (arrived) await deleteAllDrafts().then(() => restorePreferences(preferences));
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
  await thinCopies().catch(logAppError);
  await startDay();
}

function restoreFrom(source, agrees) {
  return runAlone(async () => {
    const inspection = await withProgress('checking', (report) => inspectBackup(source, report));
    if (await agrees(inspection))
      await withProgress('restoring', (report) => runRestore(inspection, report));
    else await deleteStaged(fileStore, inspection.staged);
  });
}

/**
 * Checks `file`, and replaces everything with it if `agrees` does. That is given the `staged`
 * backup, what is `here` or that it is `unreadable`, and the payments that would be `lost`.
 */
export function restoreBackupFile(file, agrees) {
  return restoreFrom(
    { ownCopy: false, stage: (report) => stageBackup(fileStore, file, report) },
    agrees,
  );
}

/** The same for one of the log's `copies` or `safetyCopies`. */
export function restoreCopy(copy, agrees) {
  const stage = copy.name.endsWith('.zip')
    ? (report) => stageBackup(fileStore, { read: () => fileStore.read(SAFETY, copy.name) }, report)
    : (report) => stageCopy(fileStore, copy, report);
  return restoreFrom({ ownCopy: true, stage }, agrees);
}

/** For start-up, once the database has been opened and the preferences loaded. */
export async function resumeRestore() {
  // In a second browser tab, the staging folder is the first tab's.
  if (useDatabase.getState().failure?.code !== 'openElsewhere')
    await clearFolder(fileStore, STAGING);
  await finishPendingRestore();
}

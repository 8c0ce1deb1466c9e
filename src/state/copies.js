// The automatic copies on this phone: making one, and thinning the rest.
import dayjs from 'dayjs';
import { readDatabaseSize } from '../data/backup/contents.js';
import { deleteUnusedPhotos, findCopies, keepSnapshot } from '../data/backup/copies.js';
import { SNAPSHOT, checkSnapshot, takeSnapshot, writeSnapshot } from '../data/backup/snapshot.js';
import { COPIES, STAGING, clearFolder } from '../db/fileStore.js';
import { fileStore } from '../device/fileStore';
import { progressRange } from '../lib/progress.js';
import { copiesToKeep, hasRoomFor } from '../rules/copies.js';
import { updateBackupLog, useBackupLog } from './backupLog.js';
import { runAlone } from './backupQueue.js';
import { runBesideGate, runRead } from './database.js';
import { logAppError } from './errorLog.js';
import { withProgress } from './progress.js';
import { withRepair } from './repair.js';

/** The local time, as copies and backups are dated. */
export function currentMoment() {
  return dayjs().format('YYYY-MM-DD HH:mm');
}

/** Whether the phone has room for that many more of the database. */
export async function hasRoomForCopies(count) {
  return hasRoomFor(count * (await runRead(readDatabaseSize)), await fileStore.freeBytes());
}

/** Gives a checked snapshot of the records, which are repaired first if they need it. */
export function takeSoundSnapshot(report) {
  return withRepair(async () => {
    await runBesideGate(takeSnapshot, fileStore, progressRange(report, 0, 0.3));
    return checkSnapshot(fileStore, progressRange(report, 0.4, 1));
  });
}

/** Brings the log's list in step with the files, and gives it. */
export async function refreshCopies() {
  const copies = await findCopies(fileStore, useBackupLog.getState().copies);
  useBackupLog.setState({ copies });
  return copies;
}

/** Keeps the snapshot as the newest copy, and gives that. `details` has its `reason`. */
export async function addCopy(snapshot, details) {
  const earlier = await refreshCopies();
  const copy = {
    ...details,
    ...(await keepSnapshot(fileStore, snapshot, { madeAt: currentMoment(), ...details })),
  };
  await updateBackupLog({ copies: [copy, ...earlier] });
  return copy;
}

/** For after `addCopy`, so that only a good copy ever pushes out another. */
export async function thinCopies() {
  const copies = copiesToKeep(useBackupLog.getState().copies);
  await clearFolder(
    fileStore,
    COPIES,
    copies.map(({ name }) => name),
  );
  await updateBackupLog({ copies });
  await deleteUnusedPhotos(fileStore, copies);
}

/**
 * Saves a copy before a large change: `reason` is 'import' or 'dateJump'. It never rejects, since
 * the change may go ahead without one. Not for use inside a job.
 */
export function saveCopyBefore(reason) {
  async function copyRecords(report) {
    if (!(await hasRoomForCopies(1))) return;
    try {
      await addCopy(await takeSoundSnapshot(report), { reason });
      await thinCopies();
    } finally {
      await fileStore.remove(STAGING, SNAPSHOT);
    }
  }
  return withProgress('savingCopy', (report) => runAlone(() => copyRecords(report))).catch(
    logAppError,
  );
}

/** The `saveCopy` of `upgradeSchema`. It throws on damage, so that the upgrade waits for a repair. */
export async function saveCopyBeforeUpgrade(connection, report) {
  await writeSnapshot(connection, fileStore, progressRange(report, 0, 0.3));
  const snapshot = await checkSnapshot(fileStore, progressRange(report, 0.4, 1));
  if (snapshot.outline) await addCopy(snapshot, { reason: 'upgrade' }).then(thinCopies);
}

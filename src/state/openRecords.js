// Opening the records at start: repaired and upgraded if they need it, and never silently empty.
import { COPIES } from '../db/fileStore.js';
import { fileStore } from '../device/fileStore';
import { progressRange } from '../lib/progress.js';
import { Refusal } from '../rules/refusal.js';
import { loadBackupLog, updateBackupLog, useBackupLog } from './backupLog.js';
import { refreshCopies, saveCopyBeforeUpgrade } from './copies.js';
import { openAppDatabase, setFailure, useDatabase } from './database.js';
import { logAppError } from './errorLog.js';
import { withProgressIfAny } from './progress.js';
import { withRepair } from './repair.js';

// To SQLite, a file that has been emptied is a new one.
async function hadRecords() {
  const { lastCopy, startingAgain } = useBackupLog.getState();
  return !startingAgain && (lastCopy !== null || (await fileStore.list(COPIES)).length > 0);
}

/** Never rejects: what went wrong becomes the database's `failure`, for the screen that explains it. */
export async function openRecords() {
  const loadingLog = loadBackupLog().catch(logAppError);
  function open(report) {
    const saveCopy = (connection) =>
      loadingLog.then(() => saveCopyBeforeUpgrade(connection, progressRange(report, 0, 0.3)));
    return openAppDatabase({ saveCopy, report });
  }
  try {
    await withRepair(() => withProgressIfAny('upgrading', open)).finally(() => loadingLog);
    if (!useDatabase.getState().academy && (await hadRecords()))
      useDatabase.setState({ failure: new Refusal('recordsMissing') });
  } catch (error) {
    setFailure(error);
  }
}

/** Leaves records that have gone, for Onboarding. Their newest copy is kept for good. */
export async function startAgain() {
  const copies = (await refreshCopies()).map((copy, index) =>
    index === 0 ? { ...copy, irreplaceable: true } : copy,
  );
  await updateBackupLog({ copies, startingAgain: true });
  useDatabase.setState({ failure: null });
}

/** Goes on with records that are past repair, until the app next starts. */
export function acceptDamage() {
  useDatabase.setState({ failure: null, damageAccepted: true });
}

// Repairing the records when work on them meets damage.
import { isDamage } from '../data/backup/damage.js';
import { repairDatabase } from '../data/backup/repair.js';
import { fileStore } from '../device/fileStore';
import { Refusal } from '../rules/refusal.js';
import { updateBackupLog, useBackupLog } from './backupLog.js';
import { refreshScreens, runOnLiveFile, setFailure, useDatabase } from './database.js';
import { logAppError } from './errorLog.js';
import { withProgress } from './progress.js';

/** Throws an error that `isDamage` if the damage has reached the records themselves. */
export async function repairRecords() {
  try {
    await withProgress('repairing', (report) => runOnLiveFile(repairDatabase, fileStore, report));
  } finally {
    useDatabase.setState({ damageSeen: false });
  }
  useDatabase.setState({ justRepaired: true });
  refreshScreens();
}

/** Runs `work`, and if that meets damage, once more after a repair. */
export async function withRepair(work) {
  try {
    return await work();
  } catch (cause) {
    if (!isDamage(cause)) throw cause;
    logAppError(new Refusal('recordsDamaged', {}, { cause }));
  }
  await repairRecords();
  // The records have just passed their checks, so it is the phone's writing that is at fault.
  return work().catch((cause) => {
    throw isDamage(cause) ? new Refusal('backupFailedCheck', {}, { cause }) : cause;
  });
}

/** Notes why automatic copies have stopped. A full phone cannot store that, so it is shown first. */
export async function noteProblem(problem) {
  if (useBackupLog.getState().problem === problem) return;
  useBackupLog.setState({ problem });
  await updateBackupLog({ problem }).catch(logAppError);
}

/** For damage that no repair can mend: shows the screen that offers a copy. */
export function reportDamage(error) {
  setFailure(error);
  return noteProblem('damage');
}

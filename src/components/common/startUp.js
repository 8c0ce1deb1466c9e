// All that comes before the first screen: the settings, the database, billing and Home's figures.
import { prefetchBackupNotice } from '@/components/backup/lastBackup.jsx';
import { unlessDamaged } from '@/data/backup/damage.js';
import { readHome } from '@/data/home/home.js';
import { runAlone } from '@/state/backupQueue.js';
import { startDay } from '@/state/clock.js';
import { useDatabase } from '@/state/database.js';
import { loadDrafts } from '@/state/drafts.js';
import { loadErrorLog } from '@/state/errorLog.js';
import { openRecords } from '@/state/openRecords.js';
import { loadPin } from '@/state/pin.js';
import { loadPreferences } from '@/state/preferences.js';
import { loadEntitlement } from '@/state/pro.js';
import { resumeRestore } from '@/state/restore.js';
import { prefetchRead } from '@/state/useRead.js';
import { runAction } from './actions.js';

async function loadEverything() {
  const loads = [loadErrorLog, loadPreferences, loadPin, loadEntitlement, loadDrafts];
  await Promise.all([...loads.map(runAction), openRecords()]);
  await runAction(resumeRestore);
  // Damage that billing meets is repaired as soon as the app has started, and billed after that.
  await runAction(() => unlessDamaged(startDay()));
  if (useDatabase.getState().academy)
    await Promise.all([prefetchRead(readHome), prefetchBackupNotice()]);
}

let earlyStart = null;

/** For the entry point, so that the database opens while the router is still loading. */
export function startUpEarly() {
  earlyStart = startUp();
}

/** Joins the early start if there is one. A root that is drawn afresh, as after a crash, starts again. */
export function startUp() {
  const starting = earlyStart ?? runAlone(loadEverything);
  earlyStart = null;
  return starting;
}

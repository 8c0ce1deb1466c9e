// Keeps the records safe without being asked. When the app is idle or leaves the screen, it checks
// them, makes the day's copy and writes the day's backup to the owner's folder.
import { AppState } from 'react-native';
import { isDamage } from '../data/backup/damage.js';
import { STAGING, clearFolder } from '../db/fileStore.js';
import { fileStore } from '../device/fileStore';
import { clearOldCache } from '../device/files';
import { progressRange } from '../lib/progress.js';
import { dailyCopyTime, needsCopy } from '../rules/copies.js';
import { updateBackupLog, useBackupLog } from './backupLog.js';
import {
  GaveWayError,
  idleMs,
  noteActivity,
  runAlone,
  runInBackground,
  stopWaiting,
} from './backupQueue.js';
import {
  addCopy,
  currentMoment,
  hasRoomForCopies,
  takeSoundSnapshot,
  thinCopies,
} from './copies.js';
import { currentDay, useDatabase } from './database.js';
import { logAppError } from './errorLog.js';
import { backUpToFolder, needsFolderBackup } from './folderBackups.js';
import { useProgress, withProgress } from './progress.js';
import { noteProblem, repairRecords, reportDamage } from './repair.js';

const START_AFTER_IDLE_MS = 20_000;
const IDLE_CHECK_MS = 2000;
const RETRY_AFTER_MS = 30 * 60_000;
// A backup needs room for its snapshot, its archive, and that again if the folder is on the phone.
const COPIES_IN_A_BACKUP = 4;

function findDueWork() {
  const { gate, academy, failure, dateUnconfirmed } = useDatabase.getState();
  const log = useBackupLog.getState();
  if (!gate || !academy || failure || dateUnconfirmed || log.pendingRestore) return {};
  const stopped = log.problem !== null && log.problem !== 'folder';
  return {
    copy: stopped || needsCopy(log, academy, currentMoment()),
    backup: needsFolderBackup(log, academy, currentDay()),
  };
}

async function saveDailyCopy(snapshot, changesBefore) {
  const madeAt = dailyCopyTime(useBackupLog.getState().changedOn, currentMoment());
  await addCopy(snapshot, { reason: 'daily', madeAt });
  await updateBackupLog(() => ({
    changedOn: useDatabase.getState().changes === changesBefore ? null : currentDay(),
  }));
  await thinCopies();
}

async function copyRecords({ copy, backup }, report) {
  const { changes } = useDatabase.getState();
  try {
    const snapshot = await takeSoundSnapshot(progressRange(report, 0, backup ? 0.3 : 1));
    // The copy takes the snapshot's file, so it comes second, whatever becomes of the backup.
    try {
      if (backup) await backUpToFolder(snapshot, progressRange(report, 0.3, 1));
    } finally {
      if (copy) await saveDailyCopy(snapshot, changes);
    }
  } finally {
    await clearFolder(fileStore, STAGING);
  }
}

/** Never rejects: what went wrong becomes the log's `problem`. */
async function doDueWork(report) {
  const due = findDueWork();
  try {
    if (!due.copy && !due.backup) return;
    const room = await hasRoomForCopies(due.backup ? COPIES_IN_A_BACKUP : 1);
    if (room) await copyRecords(due, report);
    else if (due.copy && (await hasRoomForCopies(1))) await copyRecords({ copy: true }, report);
    await noteProblem(room ? null : 'space');
  } catch (error) {
    if (![error, error.cause].some((one) => one instanceof GaveWayError)) await noteFailure(error);
  }
}

function noteFailure(error) {
  if (isDamage(error)) return reportDamage(error);
  logAppError(error);
  return noteProblem(error.code === 'notSavedToFolder' ? 'folder' : 'error');
}

/** The same at the owner's request, with its progress shown. */
export function makeDueCopiesNow() {
  return withProgress('backingUp', (report) => runAlone(() => doDueWork(report)));
}

async function repairSeenDamage() {
  const { gate, damageSeen, damageAccepted } = useDatabase.getState();
  if (!gate || !damageSeen || damageAccepted) return;
  await repairRecords().then(() => useDatabase.setState({ failure: null }), noteFailure);
}

function followDatabase(state, before) {
  const repairing = useProgress.getState().step === 'repairing';
  if (state.damageSeen && !before.damageSeen && !repairing) runAlone(repairSeenDamage);
  if (state.changes === before.changes) return;
  noteActivity();
  if (useBackupLog.getState().changedOn === currentDay()) return;
  useBackupLog.setState({ changedOn: currentDay() });
  updateBackupLog({ changedOn: currentDay() }).catch(logAppError);
}

/** Gives a way to stop. */
export function startAutomaticCopies() {
  let running = false;
  let clearingCache = null;
  let failedAt = null;
  async function run() {
    clearingCache ??= clearOldCache().catch(logAppError);
    const { copy, backup } = findDueWork();
    const tooSoon = failedAt !== null && Math.abs(Date.now() - failedAt) < RETRY_AFTER_MS;
    const busy = running || useProgress.getState().step !== null;
    if (busy || tooSoon || !(copy || backup) || useDatabase.getState().damageAccepted) return;
    running = true;
    await runInBackground(doDueWork);
    failedAt = useBackupLog.getState().problem === null ? null : Date.now();
    running = false;
  }

  noteActivity();
  runAlone(repairSeenDamage);
  const unsubscribe = useDatabase.subscribe(followDatabase);
  const timer = setInterval(() => idleMs() >= START_AFTER_IDLE_MS && run(), IDLE_CHECK_MS);
  const leaving = AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    stopWaiting();
    run();
  });
  return () => {
    unsubscribe();
    clearInterval(timer);
    leaving.remove();
  };
}

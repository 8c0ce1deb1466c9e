// A history's `start`: a database or a backup, opened as the app would. The file is not changed.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { unlessDamaged } from '../../src/data/backup/damage.js';
import { repairDatabase } from '../../src/data/backup/repair.js';
import { replaceDatabase } from '../../src/data/backup/restore.js';
import { checkSnapshot, takeSnapshot } from '../../src/data/backup/snapshot.js';
import { deleteStaged, stageBackup } from '../../src/data/backup/staging.js';
import { openAcademyGate } from '../../src/data/gate.js';
import { ignoreProgress } from '../../src/lib/progress.js';
import { openNodeConnection, openNodeDatabase } from '../nodeDatabase.js';
import { fileAt, openNodeFileStore } from '../nodeFileStore.js';

async function restoreInto(connection, file, fileStore) {
  const gate = await openNodeDatabase({ connection });
  const staged = await stageBackup(fileStore, fileAt(file));
  await gate.longJob(replaceDatabase, fileStore, staged);
  await deleteStaged(fileStore, staged);
}

// As the app does when it makes the day's copy, or the one before an upgrade.
async function repairIfDamaged(connection, fileStore) {
  const gate = openAcademyGate(connection, () => ({}));
  const copying = gate
    .longJob(takeSnapshot, fileStore)
    .then(() => checkSnapshot(fileStore, ignoreProgress));
  if (!(await unlessDamaged(copying))) await gate.longJob(repairDatabase, fileStore);
}

/** Calls `work` with a connection to a temporary database that holds the records of `file`. */
export async function withStartFile(file, work) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'qalamdan-replay-'));
  const live = path.join(folder, 'live.db');
  const bytes = fs.readFileSync(file);
  const isBackup = bytes.toString('latin1', 0, 2) === 'PK';
  try {
    if (!isBackup) fs.writeFileSync(live, bytes);
    const [connection, fileStore] = [openNodeConnection(live), openNodeFileStore(folder)];
    await (isBackup
      ? restoreInto(connection, file, fileStore)
      : repairIfDamaged(connection, fileStore));
    return await work(connection);
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

// A history's `start`: a database or a backup, opened as the app would. The file is not changed.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { deleteStaged, replaceDatabase, stageBackup } from '../../src/data/backup/restore.js';
import { openNodeConnection, openNodeDatabase } from '../nodeDatabase.js';
import { fileAt, openNodeFileStore } from '../nodeFileStore.js';

async function restoreInto(connection, file, folder) {
  const gate = await openNodeDatabase({ connection });
  const fileStore = openNodeFileStore(folder);
  const staged = await stageBackup(fileStore, fileAt(file));
  await gate.longJob(replaceDatabase, fileStore, staged, { safetyCopy: null });
  await deleteStaged(fileStore, staged);
}

/** Calls `work` with a connection to a temporary database that holds the records of `file`. */
export async function withStartFile(file, work) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'qalamdan-replay-'));
  const live = path.join(folder, 'live.db');
  const bytes = fs.readFileSync(file);
  const isBackup = bytes.toString('latin1', 0, 2) === 'PK';
  try {
    if (!isBackup) fs.writeFileSync(live, bytes);
    const connection = openNodeConnection(live);
    if (isBackup) await restoreInto(connection, file, folder);
    return await work(connection);
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

// Replaces a database that SQLite cannot read, and so cannot overwrite, by moving files. The old
// one is set aside. A swap that was cut short is completed before the database next opens.
import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { LIVE_FILE } from '../db/expoConnection.js';
import { STAGING, UNREADABLE } from '../db/fileStore.js';
import { appFile, readBytes } from './disk.js';
import { fileStore } from './fileStore';

// The database itself goes last, so that a resumed swap gives all its files the same number.
const ENDINGS = ['-wal', '-shm', '-journal', ''];

function liveFile(ending) {
  return new File(`file://${encodeURI(defaultDatabaseDirectory)}`, LIVE_FILE + ending);
}

/** The database's files as they are, each as `[name, bytes]`. */
export async function readLiveFiles() {
  const files = ['', '-wal'].map(liveFile).filter((file) => file.exists);
  return Promise.all(files.map(async (file) => [file.name, await readBytes(file)]));
}

export async function queueSwap(source) {
  await fileStore.copyDatabase(source, STAGING, LIVE_FILE);
  await appFile(STAGING, LIVE_FILE).move(liveFile('.next'), { overwrite: true });
}

/** Does nothing unless a swap is queued. The database has to be closed. */
export async function completeSwap() {
  const next = liveFile('.next');
  if (!next.exists) return;
  const number =
    1 + (await fileStore.list(UNREADABLE)).filter((name) => name.endsWith('.db')).length;
  for (const ending of ENDINGS) {
    const old = liveFile(ending);
    if (old.exists)
      await old.move(appFile(UNREADABLE, `${number}.db${ending}`), { overwrite: true });
  }
  await next.move(liveFile(''));
}

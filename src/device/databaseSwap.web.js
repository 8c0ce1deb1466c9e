// Replaces a database that SQLite cannot read. A browser has no files to move, so the new one waits
// in the file store, and the old one is set aside only if SQLite can still give its pages.
import { deleteDatabaseAsync } from 'expo-sqlite';
import { LIVE_FILE, openExpoConnection } from '../db/expoConnection.js';
import { UNREADABLE, withConnection } from '../db/fileStore.js';
import { fileStore } from './fileStore';

const WAITING = 'swap';

export async function readLiveFiles() {
  const [pages] = await withConnection(openExpoConnection(LIVE_FILE), ({ database }) =>
    Promise.allSettled([database.serializeAsync()]),
  );
  return pages.value ? [[LIVE_FILE, pages.value]] : [];
}

export function queueSwap(source) {
  return fileStore.copyDatabase(source, WAITING, LIVE_FILE);
}

export async function completeSwap() {
  if (!(await fileStore.locate(WAITING, LIVE_FILE))) return;
  for (const [, pages] of await readLiveFiles())
    await fileStore.write(UNREADABLE, `${1 + (await fileStore.list(UNREADABLE)).length}.db`, [
      pages,
    ]);
  await withConnection(fileStore.openDatabase(WAITING, LIVE_FILE), async (source) => {
    await deleteDatabaseAsync(LIVE_FILE);
    await withConnection(openExpoConnection(LIVE_FILE), (connection) =>
      fileStore.overwrite(connection, source),
    );
  });
  await fileStore.remove(WAITING, LIVE_FILE);
}

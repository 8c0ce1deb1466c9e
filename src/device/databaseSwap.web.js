// Replaces a database that SQLite cannot read. A browser has no files to move, so the new one waits
// in the file store, and the old one is set aside only if SQLite can still give its pages.
import { deleteDatabaseAsync } from 'expo-sqlite';
import { LIVE_FILE, openExpoConnection } from '../db/expoConnection.js';
import { UNREADABLE } from '../db/fileStore.js';
import { fileStore } from './fileStore';

const WAITING = 'swap';

async function withConnection(opening, work) {
  const connection = await opening;
  return work(connection).finally(() => connection.close());
}

export async function queueSwap(source) {
  await fileStore.write(WAITING, LIVE_FILE, [await fileStore.snapshot(source)]);
}

export async function completeSwap() {
  if (!(await fileStore.locate(WAITING, LIVE_FILE))) return;
  const [old] = await withConnection(openExpoConnection(LIVE_FILE), (connection) =>
    Promise.allSettled([fileStore.snapshot(connection)]),
  );
  if (old.value)
    await fileStore.write(UNREADABLE, `${1 + (await fileStore.list(UNREADABLE)).length}.db`, [
      old.value,
    ]);
  await withConnection(
    fileStore.stage([await fileStore.read(WAITING, LIVE_FILE)]),
    async (source) => {
      await deleteDatabaseAsync(LIVE_FILE);
      await withConnection(openExpoConnection(LIVE_FILE), (connection) =>
        fileStore.overwrite(connection, source),
      );
    },
  );
  await fileStore.remove(WAITING, LIVE_FILE);
}

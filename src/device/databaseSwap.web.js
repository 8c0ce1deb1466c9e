// Replaces a database that SQLite cannot read. A browser has no files to move, so the new one waits
// in the vault, and the old one is set aside only if SQLite can still give its pages.
import { deleteDatabaseAsync } from 'expo-sqlite';
import { LIVE_FILE, openExpoStore } from '../db/expoConnection.js';
import { SET_ASIDE } from '../db/fileStore.js';
import { vault } from './fileStore';

const WAITING = 'swap';

async function withStore(opening, work) {
  const store = await opening;
  return work(store).finally(() => store.close());
}

export async function queueSwap(source) {
  await vault.write(WAITING, LIVE_FILE, [await vault.snapshot(source)]);
}

export async function completeSwap() {
  if (!(await vault.locate(WAITING, LIVE_FILE))) return;
  const [old] = await withStore(openExpoStore(LIVE_FILE), (store) =>
    Promise.allSettled([vault.snapshot(store)]),
  );
  if (old.value)
    await vault.write(SET_ASIDE, `${1 + (await vault.list(SET_ASIDE)).length}.db`, [old.value]);
  await withStore(vault.stage([await vault.read(WAITING, LIVE_FILE)]), async (source) => {
    await deleteDatabaseAsync(LIVE_FILE);
    await withStore(openExpoStore(LIVE_FILE), (store) => vault.overwrite(store, source));
  });
  await vault.remove(WAITING, LIVE_FILE);
}

// The vault in a browser: each folder is a store of blobs in IndexedDB, and staging is in memory.
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { DATA_NAME } from '../db/dataName.js';
import { overwriteStore, storeOver } from '../db/expoConnection.js';

const shelves = {};

function shelf(folder) {
  return (shelves[folder] ??= createStore(`${DATA_NAME}-${folder}`, folder));
}

async function bytesOf(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

export const vault = {
  locate: (folder, name) => get(name, shelf(folder)),
  list: (folder) => keys(shelf(folder)),
  read: async (folder, name) => bytesOf(await vault.locate(folder, name)),
  write: (folder, name, pieces) => set(name, new Blob(pieces), shelf(folder)),
  async move(folder, name, to) {
    await vault.write(to, name, [await vault.read(folder, name)]);
    await vault.remove(folder, name);
  },
  remove: (folder, name) => del(name, shelf(folder)),
  // The browser's SQLite has no WAL, so its pages are a whole database as they stand.
  snapshot: (db) => db.database.serializeAsync(),
  stage: async (pieces) =>
    storeOver(await deserializeDatabaseAsync(await bytesOf(new Blob(pieces)))),
  overwrite: overwriteStore,
};

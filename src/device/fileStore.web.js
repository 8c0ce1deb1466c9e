// The file store in a browser: each folder is an app store of blobs in IndexedDB, and staging is in memory.
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { DATA_NAME } from '../db/dataName.js';
import { overwriteDatabase, wrapExpoDatabase } from '../db/expoConnection.js';

const folderStores = {};

function folderStore(folder) {
  return (folderStores[folder] ??= createStore(`${DATA_NAME}-${folder}`, folder));
}

async function bytesOf(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

export const fileStore = {
  locate: (folder, name) => get(name, folderStore(folder)),
  list: (folder) => keys(folderStore(folder)),
  read: async (folder, name) => bytesOf(await fileStore.locate(folder, name)),
  write: (folder, name, pieces) => set(name, new Blob(pieces), folderStore(folder)),
  async move(folder, name, to) {
    await fileStore.write(to, name, [await fileStore.read(folder, name)]);
    await fileStore.remove(folder, name);
  },
  remove: (folder, name) => del(name, folderStore(folder)),
  // The browser's SQLite has no WAL, so its pages are a whole database as they stand.
  snapshot: (db) => db.database.serializeAsync(),
  copyDatabase: async (db, folder, name) =>
    fileStore.write(folder, name, [await fileStore.snapshot(db)]),
  stage: async (pieces) =>
    wrapExpoDatabase(await deserializeDatabaseAsync(await bytesOf(new Blob(pieces)))),
  overwrite: overwriteDatabase,
};

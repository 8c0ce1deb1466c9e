// The file store in a browser: each folder is a store of blobs in IndexedDB, and databases open in memory.
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { DATA_NAME } from '../db/dataName.js';
import { openExpoConnection, overwriteDatabase, wrapExpoDatabase } from '../db/expoConnection.js';

const folderStores = {};

function folderStore(folder) {
  return (folderStores[folder] ??= createStore(`${DATA_NAME}-${folder}`, folder));
}

async function bytesOf(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

async function openInMemory(blob) {
  if (blob.size === 0) return openExpoConnection(':memory:');
  return wrapExpoDatabase(await deserializeDatabaseAsync(await bytesOf(blob)));
}

export const fileStore = {
  locate: (folder, name) => get(name, folderStore(folder)),
  list: (folder) => keys(folderStore(folder)),
  read: async (folder, name) => bytesOf(await fileStore.locate(folder, name)),
  write: (folder, name, pieces) => set(name, new Blob(pieces), folderStore(folder)),
  async move(folder, name, to, newName = name) {
    await set(newName, await fileStore.locate(folder, name), folderStore(to));
    await fileStore.remove(folder, name);
  },
  remove: (folder, name) => del(name, folderStore(folder)),
  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  // The browser's SQLite has no WAL, so its pages are a whole database as they stand.
  copyDatabase: async (db, folder, name) =>
    fileStore.write(folder, name, [await db.database.serializeAsync()]),
  copiesPages: true,
  openDatabase: async (folder, name) => openInMemory(await fileStore.locate(folder, name)),
  stage: (pieces) => openInMemory(new Blob(pieces)),
  overwrite: overwriteDatabase,
};

// The file store on a phone: folders in the app's own storage.
import { Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';
import { openExpoConnection, overwriteDatabase } from '../db/expoConnection.js';
import { STAGING } from '../db/fileStore.js';
import { appFile, appFolder, deleteIfExists, plainPath, readBytes, writePieces } from './disk.js';

/** @type {import('../db/fileStore.js').FileStore} with `locate`, which gives a file that can be shared */
export const fileStore = {
  locate: async (folder, name) => appFile(folder, name),
  list: async (folder) => Array.from(appFolder(folder).list(), ({ name }) => name),
  read: (folder, name, report) => readBytes(appFile(folder, name), report),
  write: async (folder, name, pieces, report) =>
    void (await writePieces(appFile(folder, name), pieces, report)),
  move: (folder, name, to, newName = name) =>
    appFile(folder, name).move(appFile(to, newName), { overwrite: true }),
  remove: async (folder, name) => void deleteIfExists(appFile(folder, name)),
  freeBytes: async () => Paths.availableDiskSpace,
  // SQLite flushes the file that it writes. The File API never does.
  async copyDatabase(db, folder, name) {
    await db.run('VACUUM INTO ?', [plainPath(deleteIfExists(appFile(folder, name)))]);
  },
  openDatabase: (folder, name) => openExpoConnection(name, plainPath(appFolder(folder))),
  async stage(pieces) {
    const name = uuid();
    await fileStore.write(STAGING, name, pieces);
    const connection = await fileStore.openDatabase(STAGING, name);
    return {
      ...connection,
      close: () => connection.close().then(() => fileStore.remove(STAGING, name)),
    };
  },
  overwrite: overwriteDatabase,
};

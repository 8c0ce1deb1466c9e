// The file store on a phone: folders in the app's own storage.
import { openExpoConnection, overwriteDatabase } from '../db/expoConnection.js';
import { STAGING } from '../db/fileStore.js';
import {
  appFile,
  appFolder,
  copyToStaging,
  deleteIfExists,
  plainPath,
  readBytes,
  writePieces,
} from './disk.js';

/** @type {import('../db/fileStore.js').FileStore} with `locate`, which gives a file that can be shared */
export const fileStore = {
  locate: async (folder, name) => appFile(folder, name),
  list: async (folder) => Array.from(appFolder(folder).list(), ({ name }) => name),
  read: (folder, name) => readBytes(appFile(folder, name)),
  write: async (folder, name, pieces) => void writePieces(appFile(folder, name), pieces),
  move: (folder, name, to) => appFile(folder, name).move(appFile(to, name)),
  remove: async (folder, name) => void deleteIfExists(appFile(folder, name)),
  async snapshot(db) {
    const file = await copyToStaging(db);
    return readBytes(file).finally(() => file.delete());
  },
  async copyDatabase(db, folder, name) {
    await (await copyToStaging(db)).move(appFile(folder, name), { overwrite: true });
  },

  async stage(pieces) {
    const { name } = writePieces(appFile(STAGING, 'staged'), pieces);
    return openExpoConnection(name, plainPath(appFolder(STAGING)));
  },
  overwrite: overwriteDatabase,
};

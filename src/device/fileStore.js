// The vault on a phone: folders in the app's own storage.
import { openExpoStore, overwriteStore } from '../db/expoConnection.js';
import { STAGING } from '../db/fileStore.js';
import {
  copyToStaging,
  ownFile,
  ownFolder,
  plainPath,
  readBytes,
  vacated,
  writePieces,
} from './disk.js';

/** @type {import('../db/vault.js').Vault} with `locate`, which gives a file that can be shared */
export const vault = {
  locate: async (folder, name) => ownFile(folder, name),
  list: async (folder) => Array.from(ownFolder(folder).list(), ({ name }) => name),
  read: (folder, name) => readBytes(ownFile(folder, name)),
  write: async (folder, name, pieces) => void writePieces(ownFile(folder, name), pieces),
  move: (folder, name, to) => ownFile(folder, name).move(ownFile(to, name)),
  remove: async (folder, name) => void vacated(ownFile(folder, name)),
  async snapshot(db) {
    const file = await copyToStaging(db);
    return readBytes(file).finally(() => file.delete());
  },
  async stage(pieces) {
    const { name } = writePieces(ownFile(STAGING, 'staged'), pieces);
    return openExpoStore(name, plainPath(ownFolder(STAGING)));
  },
  overwrite: overwriteStore,
};

// The file store over a folder on this computer, for the tests and the benchmark.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { STAGING } from '../src/db/fileStore.js';
import { openNodeConnection } from './nodeDatabase.js';

/** Any database can be backed up. One that is restored into has to be on a file. */
export function openNodeFileStore(root) {
  function locate(folder, name = '') {
    fs.mkdirSync(path.join(root, folder), { recursive: true });
    return path.join(root, folder, name);
  }

  async function read(folder, name) {
    const { buffer, byteOffset, length } = fs.readFileSync(locate(folder, name));
    return new Uint8Array(buffer, byteOffset, length);
  }

  async function write(folder, name, pieces) {
    const file = fs.openSync(locate(folder, name), 'w');
    try {
      for (const piece of pieces) fs.writeFileSync(file, piece);
    } finally {
      fs.closeSync(file);
    }
  }

  async function remove(folder, name) {
    fs.rmSync(locate(folder, name), { force: true });
  }

  async function openDatabase(folder, name) {
    return openNodeConnection(locate(folder, name));
  }

  return {
    locate,
    read,
    write,
    remove,
    list: async (folder) => fs.readdirSync(locate(folder)),
    move: async (folder, name, to, newName = name) =>
      fs.renameSync(locate(folder, name), locate(to, newName)),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    async copyDatabase(db, folder, name) {
      await remove(folder, name);
      await db.run('VACUUM INTO ?', [locate(folder, name)]);
    },
    openDatabase,
    async stage(pieces) {
      const name = randomUUID();
      await write(STAGING, name, pieces);
      const connection = await openDatabase(STAGING, name);
      return { ...connection, close: () => connection.close().then(() => remove(STAGING, name)) };
    },
    overwrite: async (db, source) => void (await source.database.backup(db.database.name)),
  };
}

/** A file on this computer, as the phone's picker would give it. */
export function fileAt(location) {
  const fileStore = openNodeFileStore(path.dirname(location));
  return {
    size: fs.statSync(location).size,
    read: () => fileStore.read('', path.basename(location)),
  };
}

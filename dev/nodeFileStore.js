// The file store over a folder on this computer, for the tests and the benchmark.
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

  return {
    locate,
    read,
    write,
    remove,
    list: async (folder) => fs.readdirSync(locate(folder)),
    move: async (folder, name, to) => fs.renameSync(locate(folder, name), locate(to, name)),
    async snapshot(db) {
      await remove(STAGING, 'snapshot');
      await db.run('VACUUM INTO ?', [locate(STAGING, 'snapshot')]);
      return read(STAGING, 'snapshot').finally(() => remove(STAGING, 'snapshot'));
    },
    async copyDatabase(db, folder, name) {
      await write(folder, name, [await this.snapshot(db)]);
    },
    async stage(pieces) {
      await write(STAGING, 'staged', pieces);
      return openNodeConnection(locate(STAGING, 'staged'));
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

// The file store: all that backup and restore ask of files. src/device has the phone's and the browser's.

/**
 * @typedef {import('./connection.js').Connection} Connection
 *
 * @typedef {object} FileStore Named files in the flat folders listed below.
 * @property {(folder: string) => Promise<string[]>} list
 * @property {(folder: string, name: string, report?: Function) => Promise<Uint8Array>} read
 * @property {(folder: string, name: string, pieces: Uint8Array[], report?: Function) => Promise<void>} write
 * @property {(folder: string, name: string, to: string, newName?: string) => Promise<void>} move never leaves half a file
 * @property {(folder: string, name: string) => Promise<void>} remove
 * @property {() => Promise<number>} freeBytes
 * @property {(db: Connection, folder: string, name: string) => Promise<void>} copyDatabase a consistent copy, flushed, without WAL
 * @property {boolean} [copiesPages] whether that copy is page for page
 * @property {(folder: string, name: string) => Promise<Connection>} openDatabase opens such a copy, to read it
 * @property {(pieces: Uint8Array[]) => Promise<Connection>} stage a database that lasts until it is closed
 * @property {(db: Connection, source: Connection) => Promise<void>} overwrite all of `db`, in one transaction
 */

export const PHOTOS = 'photos';
/** Photos that the records no longer use, kept for as long as a copy does. */
export const OLD_PHOTOS = 'old-photos';
/** The automatic copies of the database. */
export const COPIES = 'copies';
/** Archives of what a restore replaced, made by version 1.0.0. */
export const SAFETY = 'safety';
/** Databases that could not be read, kept when a restore took their place. */
export const UNREADABLE = 'set-aside';
/** The backup on its way to the share sheet or a folder. */
export const OUTBOX = 'outbox';
/** Databases and photos that are being copied or checked. */
export const STAGING = 'staging';

/** Empties a folder of all but the names `kept`. */
export async function clearFolder(fileStore, folder, kept = []) {
  const wanted = new Set(kept);
  for (const name of await fileStore.list(folder)) {
    if (!wanted.has(name)) await fileStore.remove(folder, name);
  }
}

/** Calls `work` with the connection that is `opening`, and closes it afterwards. */
export async function withConnection(opening, work) {
  const connection = await opening;
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

// The file store: all that backup and restore ask of files. src/device has the phone's and the browser's.

/**
 * @typedef {import('./connection.js').Connection} Connection
 *
 * @typedef {object} FileStore Named files in the flat folders listed below.
 * @property {(folder: string) => Promise<string[]>} list
 * @property {(folder: string, name: string) => Promise<Uint8Array>} read
 * @property {(folder: string, name: string, pieces: Uint8Array[]) => Promise<void>} write
 * @property {(folder: string, name: string, to: string) => Promise<void>} move never leaves half a file
 * @property {(folder: string, name: string) => Promise<void>} remove
 * @property {(db: Connection) => Promise<Uint8Array>} snapshot a consistent copy of a database, without WAL
 * @property {(db: Connection, folder: string, name: string) => Promise<void>} copyDatabase saves such a copy
 * @property {(pieces: Uint8Array[]) => Promise<Connection>} stage opens such a copy, apart from the records
 * @property {(db: Connection, source: Connection) => Promise<void>} overwrite all of `db`, in one transaction
 */

export const PHOTOS = 'photos';
/** Whole archives of what each restore replaced. */
export const SAFETY = 'safety';
/** Copies of the database, made before it is upgraded. */
export const COPIES = 'copies';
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

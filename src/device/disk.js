// The phone's files, read and written in pieces so that the native side never holds a whole one.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { DATA_NAME } from '../db/dataName.js';
import { OUTBOX, STAGING } from '../db/fileStore.js';

const PIECE_BYTES = 2 ** 20;

/** One of the file store's folders. The phone may empty its cache at any time, so only the outbox is there. */
export function appFolder(name) {
  const root = name === OUTBOX ? Paths.cache : Paths.document;
  const folder = new Directory(root, `${DATA_NAME}-${name}`);
  folder.create({ idempotent: true });
  return folder;
}

export function appFile(folder, name) {
  return new File(appFolder(folder), name);
}

/** Gives `file`, with anything that stood in its place deleted. */
export function deleteIfExists(file) {
  if (file.exists) file.delete();
  return file;
}

function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    work(handle);
  } finally {
    handle.close();
  }
}

/** Calls `take(piece, offset)` for each piece of the file in turn. */
export function eachPiece(file, take, length = PIECE_BYTES) {
  const { size } = file;
  withHandle(file, FileMode.ReadOnly, (handle) => {
    for (let at = 0; at < size; at += length) take(handle.readBytes(length), at);
  });
}

export async function readBytes(file) {
  const bytes = new Uint8Array(file.size);
  eachPiece(file, (piece, at) => bytes.set(piece, at));
  return bytes;
}

/** Unlike `File.write` on Android, a handle throws when the disk has room for only a part. */
export function writePieces(file, pieces) {
  deleteIfExists(file).create();
  withHandle(file, FileMode.WriteOnly, (handle) => {
    for (const piece of pieces) handle.writeBytes(piece);
  });
  return file;
}

/** As SQLite wants it. */
export function plainPath({ uri }) {
  return decodeURIComponent(uri.replace('file://', ''));
}

/** Copies a database to a file in the staging folder, and gives that file. */
export async function copyToStaging(db) {
  const file = deleteIfExists(appFile(STAGING, 'snapshot'));
  await db.run('VACUUM INTO ?', [plainPath(file)]);
  return file;
}

// The phone's files, read and written in pieces so that the native side never holds a whole one.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { DATA_NAME } from '../db/dataName.js';
import { OUTBOX } from '../db/fileStore.js';
import { eachWithProgress, ignoreProgress } from '../lib/progress.js';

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

async function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    await work(handle);
  } finally {
    handle.close();
  }
}

/** Calls `take(piece, offset)` for each piece of the file in turn. */
export function eachPiece(file, take, { length = PIECE_BYTES, report = ignoreProgress }) {
  const { size } = file;
  return withHandle(file, FileMode.ReadOnly, async (handle) => {
    for (let at = 0; at < size; at += length) {
      await report(at / size);
      take(handle.readBytes(length), at);
    }
  });
}

export async function readBytes(file, report) {
  const bytes = new Uint8Array(file.size);
  await eachPiece(file, (piece, at) => bytes.set(piece, at), { report });
  return bytes;
}

/** Unlike `File.write` on Android, a handle throws when the disk has room for only a part. */
export async function writePieces(file, pieces, report = ignoreProgress) {
  deleteIfExists(file).create();
  await withHandle(file, FileMode.WriteOnly, (handle) =>
    eachWithProgress(pieces, report, (piece) => handle.writeBytes(piece)),
  );
  return file;
}

/** As SQLite wants it. */
export function plainPath({ uri }) {
  return decodeURIComponent(uri.replace('file://', ''));
}

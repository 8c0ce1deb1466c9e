// Files that come onto the phone or leave it: picked, shared, or saved to a folder.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { OUTBOX } from '../db/fileStore.js';
import { appFolder, deleteIfExists, readBytes, writePieces } from './disk.js';
import { chooseFolder, copyToFolder } from './folders';
import { whilePicking } from './picking.js';

/** True in a browser, which has neither a share sheet nor folders. */
export const ONLY_DOWNLOADS = false;

const OUTGOING = 'outgoing';
const INCOMING = 'incoming';
// The others are where Expo's own modules leave their files.
const CACHE_FOLDERS = [
  OUTGOING,
  INCOMING,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];
// The app that a file was shared with may read it long after the share sheet has closed.
const CACHE_KEPT_MS = 24 * 60 * 60 * 1000;

function cacheFile(folderName, name) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  return deleteIfExists(new File(folder, name));
}

// Another app's file may be a stream, which can be copied but neither measured nor read in pieces.
async function withLocalCopy(uri, work) {
  const copy = cacheFile(INCOMING, 'picked');
  try {
    await new File(uri).copy(copy);
    return await work(copy);
  } finally {
    deleteIfExists(copy);
  }
}

/**
 * Gives `{ name, size, read }`, or null if the owner cancels. `read(report)` gives the bytes.
 * `returnTo` is the route to come back to if the phone closes the app meanwhile.
 */
export async function chooseFile(returnTo) {
  // Any type, because other apps rename the files they carry. iOS copies the file whatever we ask.
  const options = { type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' };
  const { canceled, assets } = await whilePicking(returnTo, () => getDocumentAsync(options));
  if (canceled) return null;
  const [{ name, uri, size }] = assets;
  return {
    name,
    size: size || (await withLocalCopy(uri, (copy) => copy.size)),
    read: (report) => withLocalCopy(uri, (copy) => readBytes(copy, report)),
  };
}

/** A free place in the cache for a file that is about to be shared under `name`. */
export function outgoingFile(name) {
  return cacheFile(OUTGOING, name);
}

async function sourceOf({ name, bytes, file }) {
  return file ?? writePieces(outgoingFile(name), [bytes]);
}

/**
 * Takes a `name`, a `mimeType`, and either `bytes` or a `file` that the file store has located. Resolves
 * when the share sheet closes, which it does alike after a share and after a cancel.
 */
export async function shareFile(outgoing) {
  const { name, mimeType } = outgoing;
  await shareAsync((await sourceOf(outgoing)).uri, { mimeType, dialogTitle: name });
}

/** Asks for a folder, with `chooseFolder`'s `hint`, and writes there. Gives the folder, or null on a cancel. */
export async function saveToFolder(outgoing, hint) {
  const folder = await chooseFolder(hint);
  if (folder) await copyToFolder({ ...outgoing, file: await sourceOf(outgoing) }, folder);
  return folder;
}

/** Deletes the files that were picked or shared more than a day ago. */
export async function clearOldCache() {
  const folders = [
    appFolder(OUTBOX),
    ...CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name)),
  ];
  for (const file of folders.flatMap((folder) => (folder.exists ? folder.list() : []))) {
    if (Math.abs(Date.now() - file.lastModified) > CACHE_KEPT_MS) file.delete();
  }
}

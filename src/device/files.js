// Files that come onto the phone or leave it: picked, shared, or saved to a folder.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Refusal } from '../rules/refusal.js';
import { deleteIfExists, eachPiece, readBytes, writePieces } from './disk.js';

/** True in a browser, which has neither a share sheet nor folders. */
export const ONLY_DOWNLOADS = false;

// Not every folder that can be picked allows appending, so all but the largest files go in one write.
const FOLDER_PIECE_BYTES = 32 * 2 ** 20;

/** Gives `{ name, size, read }`, or null if the owner cancels. `read` gives the bytes. */
export async function chooseFile() {
  // Any type, because other apps rename the files they carry.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, read: () => readBytes(file) };
}

/** A free place in the cache for a file that is about to be shared under `name`. */
export function outgoingFile(name) {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  return deleteIfExists(new File(folder, name));
}

function sourceOf({ name, bytes, file }) {
  return file ?? writePieces(outgoingFile(name), [bytes]);
}

/**
 * Takes a `name`, a `mimeType`, and either `bytes` or a `file` that the file store has located. Resolves
 * when the share sheet closes, which it does alike after a share and after a cancel.
 */
export async function shareFile(outgoing) {
  const { name, mimeType } = outgoing;
  await shareAsync(sourceOf(outgoing).uri, { mimeType, dialogTitle: name });
}

// Android numbers a second file of the same name by itself. iOS refuses to create it.
function freeName(folder, name) {
  let free = name;
  for (let copy = 1; Platform.OS === 'ios' && new File(folder, free).exists; copy += 1)
    free = name.replace(/(\.\w+)?$/, ` (${copy})$1`);
  return free;
}

/** Asks for a folder, writes there and reads the copy back. False if the owner cancels. */
export async function saveToFolder(outgoing) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (/cancel/i.test(`${error.code} ${error.message}`)) return null;
    throw error;
  });
  if (!folder) return false;
  const source = sourceOf(outgoing);
  const copy = folder.createFile(freeName(folder, outgoing.name), outgoing.mimeType);
  try {
    eachPiece(source, (piece, at) => copy.write(piece, { append: at > 0 }), FOLDER_PIECE_BYTES);
    if (copy.md5 !== source.md5) throw new Error('The copy differs from its source');
    return true;
  } catch (cause) {
    deleteIfExists(copy);
    throw new Refusal('notSavedToFolder', {}, { cause });
  }
}

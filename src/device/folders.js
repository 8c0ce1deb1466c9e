// Folders outside the app, which the owner picks: `{ uri, name }`.
import { Directory, File } from 'expo-file-system';
import { Platform, ToastAndroid } from 'react-native';
import { Refusal } from '../rules/refusal.js';
import { deleteIfExists, eachPiece } from './disk.js';
import { whilePicking } from './picking.js';

/** Only Android lets the app go on writing to a picked folder after a restart. */
export const CAN_KEEP_FOLDER = Platform.OS === 'android';

// The picker would otherwise start at the top of the storage, which Android refuses to give.
const ANDROID_DOCUMENTS =
  'content://com.android.externalstorage.documents/document/primary%3ADocuments';

// Not every folder that can be picked allows appending, so all but the largest files go in one write.
const FOLDER_PIECE_BYTES = 32 * 2 ** 20;

function pickDirectory(hint) {
  if (Platform.OS !== 'android') return Directory.pickDirectoryAsync();
  if (hint) ToastAndroid.show(hint, ToastAndroid.LONG);
  return Directory.pickDirectoryAsync(ANDROID_DOCUMENTS);
}

/** Null if the owner cancels. Android shows `hint` over its picker. */
export function chooseFolder(hint) {
  return whilePicking(null, () => pickDirectory(hint)).catch((error) => {
    if (/cancel/i.test(`${error.code} ${error.message}`)) return null;
    throw error;
  });
}

// Android numbers a second file of the same name by itself. iOS refuses to create it.
function freeName(directory, name) {
  let free = name;
  for (let copy = 1; Platform.OS === 'ios' && new File(directory, free).exists; copy += 1)
    free = name.replace(/(\.\w+)?$/, ` (${copy})$1`);
  return free;
}

/** Writes a new file, and reads it back. `onCreate` is given its uri before any of it is written. */
export async function copyToFolder({ file, name, mimeType }, folder, { onCreate, report } = {}) {
  // On iOS the right to write belongs to the very object that the picker gave.
  const directory = folder instanceof Directory ? folder : new Directory(folder.uri);
  let copy;
  try {
    copy = directory.createFile(freeName(directory, name), mimeType);
    await onCreate?.(copy.uri);
    const write = (piece, at) => copy.write(piece, { append: at > 0 });
    await eachPiece(file, write, { length: FOLDER_PIECE_BYTES, report });
    if (copy.md5 !== file.md5) throw new Error('The copy differs from its source');
  } catch (cause) {
    if (copy) deleteIfExists(copy);
    throw new Refusal('notSavedToFolder', {}, { cause });
  }
}

/** For a file that `copyToFolder` wrote. 0 if it is gone. */
export function folderFileSize(uri) {
  const file = new File(uri);
  return file.exists ? file.size : 0;
}

export function deleteFolderFile(uri) {
  deleteIfExists(new File(uri));
}

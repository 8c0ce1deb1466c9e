// Files that come onto the phone or leave it: picked, shared, or saved to a folder.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Gives `{ name, size, read }`, or null if the owner cancels. `read` gives the bytes. */
export async function chooseFile() {
  // Any type, because other apps rename the files they carry.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, read: () => file.bytes() };
}

/** A free place in the cache for a file that is about to be shared under `name`. */
export function outgoingFile(name) {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

/** Resolves when the share sheet closes, which it does alike after a share and after a cancel. */
export async function offerFile({ name, bytes, mimeType }) {
  const file = outgoingFile(name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Asks for a folder and writes there. False if the owner cancels. */
export async function saveToFolder({ name, bytes, mimeType }) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (/cancel/i.test(`${error.code} ${error.message}`)) return null;
    throw error;
  });
  folder?.createFile(name, mimeType).write(bytes);
  return Boolean(folder);
}

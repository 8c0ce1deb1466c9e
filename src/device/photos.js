// Students' photos, in the app's document directory. Records hold a photo's name, never its path.
import { Directory, File, Paths } from 'expo-file-system';
import { DATA_NAME } from '../db/dataName.js';

function album() {
  const folder = new Directory(Paths.document, `${DATA_NAME}-photos`);
  folder.create({ idempotent: true });
  return folder;
}

/** What an Image can show, or null if the photo is missing. */
export async function locatePhoto(name) {
  const file = new File(album(), name);
  return file.exists ? file.uri : null;
}

/** Keeps the picture at `uri`, which the camera or the gallery gave. */
export function keepPhoto(name, uri) {
  return new File(uri).copy(new File(album(), name));
}

export async function discardPhoto(name) {
  const file = new File(album(), name);
  if (file.exists) file.delete();
}

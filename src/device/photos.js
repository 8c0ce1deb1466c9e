// Students' photos, in the app's document directory. Records hold a photo's name, never its path.
import { File } from 'expo-file-system';
import { PHOTOS } from '../db/fileStore.js';
import { ownFile, vacated } from './disk.js';

/** What an Image can show, or null if the photo is missing. */
export async function locatePhoto(name) {
  const file = ownFile(PHOTOS, name);
  return file.exists ? file.uri : null;
}

/** Keeps the picture at `uri`, which the camera or the gallery gave. */
export function keepPhoto(name, uri) {
  return new File(uri).copy(ownFile(PHOTOS, name));
}

export async function discardPhoto(name) {
  vacated(ownFile(PHOTOS, name));
}

// Students' photos, in the app's document directory. Records hold a photo's name, never its path.
import { File } from 'expo-file-system';
import { PHOTOS } from '../db/fileStore.js';
import { appFile, deleteIfExists } from './disk.js';

/** What an Image can show, or null if the photo is missing. */
export async function locatePhoto(name) {
  const file = appFile(PHOTOS, name);
  return file.exists ? file.uri : null;
}

/** Keeps the picture at `uri`, which the camera or the gallery gave. */
export function savePhotoFile(name, uri) {
  return new File(uri).copy(appFile(PHOTOS, name));
}

export async function deletePhotoFile(name) {
  deleteIfExists(appFile(PHOTOS, name));
}

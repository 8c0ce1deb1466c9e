// Students' photos, in the app's document directory. Records hold a photo's name, never its path.
import { File } from 'expo-file-system';
import { OLD_PHOTOS, PHOTOS } from '../db/fileStore.js';
import { appFile } from './disk.js';
import { fileStore } from './fileStore';

/** What an Image can show, or null if the photo is missing. */
export async function locatePhoto(name) {
  const file = appFile(PHOTOS, name);
  return file.exists ? file.uri : null;
}

/** Keeps the picture at `uri`, which the camera or the gallery gave. */
export function savePhotoFile(name, uri) {
  return new File(uri).copy(appFile(PHOTOS, name));
}

/** For a photo that the records no longer use. It is deleted once no copy uses it either. */
export async function retirePhotoFile(name) {
  if (appFile(PHOTOS, name).exists) await fileStore.move(PHOTOS, name, OLD_PHOTOS);
}

// Keeps a student's photo file in step with their record.
import { v4 as uuid } from 'uuid';
import { recoverPicture, takePicture } from '../device/camera.js';
import { retirePhotoFile, savePhotoFile } from '../device/photos';
import { deleteStored, readStored, saveStored } from '../device/storage.js';

const INTERRUPTED = 'draft/student';

/** A cheap phone may close the app while its camera is open, so the `form` is stored first. */
export async function takePictureFor(form, source) {
  await saveStored(INTERRUPTED, form);
  try {
    return await takePicture(source);
  } finally {
    await deleteStored(INTERRUPTED);
  }
}

let recovered = null;

/** The form that was stored, or null. Its values wait for the form to open, with the picture unless `pictureLost`. */
export async function recoverStudentForm() {
  const form = await readStored(INTERRUPTED);
  if (!form) return null;
  await deleteStored(INTERRUPTED);
  const picture = await recoverPicture();
  recovered = { ...form.values, picture: picture ?? form.values.picture };
  return { ...form, pictureLost: !picture };
}

export function takeRecoveredValues() {
  const values = recovered;
  recovered = null;
  return values;
}

/**
 * Stores a new `picture`, calls `write` with the photo's name, and then retires whichever file
 * the record no longer names: the one it had `before`, or the new one if the write failed.
 */
export async function writeWithPhoto({ picture, photoUri, before, extension = 'jpg' }, write) {
  const name = picture ? `${uuid()}.${extension}` : photoUri;
  if (picture) await savePhotoFile(name, picture);
  const result = await write(name).catch(async (error) => {
    if (picture) await retirePhotoFile(name);
    throw error;
  });
  if (before && before !== name) await retirePhotoFile(before);
  return result;
}

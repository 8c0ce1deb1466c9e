// Taking or choosing a picture, made small enough to keep and back up by the thousand.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Refusal } from '../rules/refusal.js';

const WIDTH = 320;
const SQUARE = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

async function resizePicture(picked) {
  if (!picked?.assets?.length) return null;
  try {
    const image = await ImageManipulator.manipulate(picked.assets[0].uri)
      .resize({ width: WIDTH })
      .renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })).uri;
  } catch (cause) {
    throw new Refusal('badPicture', {}, { cause });
  }
}

/** `source` is 'camera' or 'gallery'. Gives a temporary uri, or null if the owner cancels. */
export async function takePicture(source) {
  if (source === 'gallery') return resizePicture(await launchImageLibraryAsync(SQUARE));
  if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal('cameraDenied');
  return resizePicture(await launchCameraAsync(SQUARE));
}

/** The picture that was taken while Android had closed the screen. If it ended the whole app, there is none. */
export async function recoverPicture() {
  return resizePicture(await getPendingResultAsync());
}

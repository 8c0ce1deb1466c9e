// Choosing the academy's logo. It keeps its shape and its clear ground, which a photo does not.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Refusal } from '../rules/refusal.js';

// Sharp at the size it is printed, and small enough to ride in every receipt.
const LONGEST_SIDE = 360;

async function scaleDown(uri) {
  const whole = await ImageManipulator.manipulate(uri).renderAsync();
  const side = whole.width > whole.height ? 'width' : 'height';
  if (whole[side] <= LONGEST_SIDE) return whole;
  return ImageManipulator.manipulate(uri)
    .resize({ [side]: LONGEST_SIDE })
    .renderAsync();
}

/** Gives the temporary uri of a PNG, or null if the owner cancels. */
export async function pickLogo() {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (!assets?.length) return null;
    const image = await scaleDown(assets[0].uri);
    return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
  } catch (cause) {
    throw new Refusal('badPicture', {}, { cause });
  }
}

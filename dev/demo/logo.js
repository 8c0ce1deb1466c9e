// Gives the demo's letterhead its logo.
import { Asset } from 'expo-asset';
import { readAcademy } from '../../src/data/settings/academy.js';
import { saveLetterhead } from '../../src/data/settings/letterhead.js';
import { savePhotoFile } from '../../src/device/photos';

const NAME = 'sample-logo.png';

export async function addSampleLogo(gate) {
  const { localUri } = await Asset.fromModule(require('../sample/logo.png')).downloadAsync();
  await savePhotoFile(NAME, localUri);
  await gate.write(saveLetterhead, { ...(await gate.read(readAcademy)), logoUri: NAME });
}

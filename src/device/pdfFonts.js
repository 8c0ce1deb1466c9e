// The Nastaliq fonts that documents carry inside them.
import { NotoNastaliqUrdu_400Regular as regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoNastaliqUrdu_700Bold as bold } from '@expo-google-fonts/noto-nastaliq-urdu/700Bold';
import { Asset } from 'expo-asset';
import { base64At } from './pdf';

async function readFont(font) {
  const { localUri } = await Asset.fromModule(font).downloadAsync();
  return base64At(localUri);
}

/** Gives `{ regular, bold }` in base64. */
export async function loadPdfFonts() {
  return { regular: await readFont(regular), bold: await readFont(bold) };
}

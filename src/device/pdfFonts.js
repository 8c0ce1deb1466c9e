// The Nastaliq fonts that documents carry inside them.
import { NotoNastaliqUrdu_400Regular as regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoNastaliqUrdu_700Bold as bold } from '@expo-google-fonts/noto-nastaliq-urdu/700Bold';
import { Asset } from 'expo-asset';
import { base64At } from './pdf';

async function readFont(font) {
  // The module's own Asset trusts its first copy for ever, but the phone may have cleared the cache.
  const { name, type, hash, uri } = Asset.fromModule(font);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return base64At(localUri);
}

/** Gives `{ regular, bold }` in base64. */
export async function loadPdfFonts() {
  return { regular: await readFont(regular), bold: await readFont(bold) };
}

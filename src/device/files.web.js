// Files in a browser: picked with its dialog, and downloaded where a phone would share or save.
import { getDocumentAsync } from 'expo-document-picker';

export const ONLY_DOWNLOADS = true;

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function chooseFile() {
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (canceled) return null;
  const [{ file }] = assets;
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export async function shareFile({ name, bytes, file, mimeType }) {
  const href = URL.createObjectURL(new Blob([file ?? bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

export async function saveToFolder(outgoing) {
  await shareFile(outgoing);
  return true;
}

export async function clearOldCache() {}

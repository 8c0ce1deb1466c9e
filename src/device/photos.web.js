// Students' photos, in the browser's vault.
import { PHOTOS } from '../db/fileStore.js';
import { vault } from './fileStore';

const addresses = new Map();

export async function locatePhoto(name) {
  if (!addresses.has(name)) {
    const photo = await vault.locate(PHOTOS, name);
    if (!photo) return null;
    addresses.set(name, URL.createObjectURL(new Blob([photo], { type: 'image/jpeg' })));
  }
  return addresses.get(name);
}

export async function keepPhoto(name, uri) {
  const picture = await fetch(uri);
  await vault.write(PHOTOS, name, [new Uint8Array(await picture.arrayBuffer())]);
}

export async function discardPhoto(name) {
  addresses.delete(name);
  await vault.remove(PHOTOS, name);
}

// Students' photos, in the browser's file store.
import { OLD_PHOTOS, PHOTOS } from '../db/fileStore.js';
import { fileStore } from './fileStore';

const addresses = new Map();

export async function locatePhoto(name) {
  if (!addresses.has(name)) {
    const photo = await fileStore.locate(PHOTOS, name);
    if (!photo) return null;
    addresses.set(name, URL.createObjectURL(new Blob([photo], { type: 'image/jpeg' })));
  }
  return addresses.get(name);
}

export async function savePhotoFile(name, uri) {
  const picture = await fetch(uri);
  await fileStore.write(PHOTOS, name, [new Uint8Array(await picture.arrayBuffer())]);
}

export async function retirePhotoFile(name) {
  addresses.delete(name);
  if (await fileStore.locate(PHOTOS, name)) await fileStore.move(PHOTOS, name, OLD_PHOTOS);
}

// Students' photos, in the browser's IndexedDB.
import { createStore, del, get, set } from 'idb-keyval';
import { DATA_NAME } from '../db/dataName.js';

const album = createStore(`${DATA_NAME}-photos`, 'photos');
const addresses = new Map();

export async function locatePhoto(name) {
  if (!addresses.has(name)) {
    const bytes = await get(name, album);
    if (!bytes) return null;
    addresses.set(name, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
  }
  return addresses.get(name);
}

export async function keepPhoto(name, uri) {
  const picture = await fetch(uri);
  await set(name, new Uint8Array(await picture.arrayBuffer()), album);
}

export async function discardPhoto(name) {
  addresses.delete(name);
  await del(name, album);
}

// Small values that the phone keeps outside the database: preferences, Pro and unsaved drafts.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DATA_NAME } from '../db/dataName.js';

function stored(key) {
  return `${DATA_NAME}/${key}`;
}

/** Null if nothing is kept under `key`. */
export async function readStored(key) {
  return JSON.parse(await AsyncStorage.getItem(stored(key)));
}

export function saveStored(key, value) {
  return AsyncStorage.setItem(stored(key), JSON.stringify(value));
}

export function deleteStored(key) {
  return AsyncStorage.removeItem(stored(key));
}

async function keysUnder(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(stored(prefix)));
}

/** Every value whose key starts with `prefix`, by the rest of its key. */
export async function readStoredUnder(prefix) {
  const entries = (await keysUnder(prefix)).map(async (key) => [
    key.slice(stored(prefix).length),
    JSON.parse(await AsyncStorage.getItem(key)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function deleteStoredUnder(prefix) {
  await Promise.all((await keysUnder(prefix)).map((key) => AsyncStorage.removeItem(key)));
}

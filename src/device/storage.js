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

export async function deleteStoredUnder(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(stored(prefix))).map((key) => AsyncStorage.removeItem(key)),
  );
}

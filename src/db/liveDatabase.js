// Opens the academy's database. One that cannot be opened is left exactly as it is.
import { CONNECTION_SETTINGS } from './connection.js';
import { LIVE_FILE, openExpoStore } from './expoConnection.js';
import { upgradeSchema } from './migrate.js';

export async function openLiveStore() {
  const store = await openExpoStore(LIVE_FILE);
  try {
    await store.script(CONNECTION_SETTINGS);
    await upgradeSchema(store);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}

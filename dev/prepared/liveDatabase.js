// For the browser tests and the benchmark: a new profile starts from a database that they supply.
import { backupDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import { readAcademy } from '../../src/data/settings/academy.js';
import { openLiveStore as openUnprepared } from '../../src/db/liveDatabase.js';

export async function openLiveStore() {
  const store = await openUnprepared();
  if (!globalThis.preparedDatabase || (await readAcademy(store))) return store;
  const supplied = await fetch(globalThis.preparedDatabase);
  const sourceDatabase = await deserializeDatabaseAsync(
    new Uint8Array(await supplied.arrayBuffer()),
  );
  await backupDatabaseAsync({ sourceDatabase, destDatabase: store.database });
  await sourceDatabase.closeAsync();
  return store;
}

// For the browser tests and the benchmark: a new profile starts from a database that they supply.
import { backupDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import { readAcademy } from '../../src/data/settings/academy.js';
import { openLiveDatabase as openUnprepared } from '../../src/db/liveDatabase.js';

export async function openLiveDatabase() {
  const connection = await openUnprepared();
  if (!globalThis.preparedDatabase || (await readAcademy(connection))) return connection;
  const supplied = await fetch(globalThis.preparedDatabase);
  const sourceDatabase = await deserializeDatabaseAsync(
    new Uint8Array(await supplied.arrayBuffer()),
  );
  await backupDatabaseAsync({ sourceDatabase, destDatabase: connection.database });
  await sourceDatabase.closeAsync();
  return connection;
}

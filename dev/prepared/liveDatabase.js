// For the browser tests and the benchmark: a new profile starts from a database that they supply.
import { backupDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import { openLiveDatabase as openUnprepared } from '../../src/db/liveDatabase.js';
import { upgradeSchema } from '../../src/db/migrate.js';

const LOADED = 'preparedDatabaseLoaded';

export async function openLiveDatabase(upgrade) {
  const connection = await openUnprepared(upgrade);
  if (!globalThis.preparedDatabase || localStorage.getItem(LOADED)) return connection;
  const supplied = await fetch(globalThis.preparedDatabase);
  const sourceDatabase = await deserializeDatabaseAsync(
    new Uint8Array(await supplied.arrayBuffer()),
  );
  await backupDatabaseAsync({ sourceDatabase, destDatabase: connection.database });
  await sourceDatabase.closeAsync();
  localStorage.setItem(LOADED, 'yes');
  await upgradeSchema(connection, upgrade);
  return connection;
}

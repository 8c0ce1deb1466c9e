// Opens the academy's database. One that cannot be opened is left exactly as it is.
import { CONNECTION_SETTINGS } from './connection.js';
import { LIVE_FILE, openExpoConnection } from './expoConnection.js';
import { upgradeSchema } from './migrate.js';

/** `upgrade` is the options of `upgradeSchema`. */
export async function openLiveDatabase(upgrade) {
  const connection = await openExpoConnection(LIVE_FILE);
  try {
    await connection.script(CONNECTION_SETTINGS);
    await upgradeSchema(connection, upgrade);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

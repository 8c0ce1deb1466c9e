// The connection over expo-sqlite, on Android, on iOS and in the browser.
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DATA_NAME } from './dataName.js';

export const LIVE_FILE = `${DATA_NAME}.db`;

function bindable(params = []) {
  if (Array.isArray(params)) return params;
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [`$${name}`, value]));
}

/** @returns {import('./connection.js').Connection} with expo-sqlite's own handle as `database` */
export function wrapExpoDatabase(database) {
  // A statement that failed fails again when it is finalized. expo-sqlite's shorthands then throw
  // only that second error, which in a browser does not say what went wrong.
  async function execute(sql, params, take) {
    const statement = await database.prepareAsync(sql);
    const running = statement.executeAsync(bindable(params)).then(take);
    await Promise.allSettled([running]);
    const finalizing = statement.finalizeAsync();
    await Promise.allSettled([finalizing]);
    return (await Promise.all([running, finalizing]))[0];
  }
  const all = (sql, params) => execute(sql, params, (result) => result.getAllAsync());
  return {
    database,
    all,
    // Stepping to the end lets a write with RETURNING finish, and report any error, before we go on.
    first: async (sql, params) => (await all(sql, params))[0] ?? null,
    run: (sql, params) => execute(sql, params, ({ changes }) => changes),
    script: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

/** Without a `directory`, the file is in expo-sqlite's own. */
export async function openExpoConnection(fileName, directory = undefined) {
  return wrapExpoDatabase(await openDatabaseAsync(fileName, { useNewConnection: true }, directory));
}

/** Makes `connection` a copy of `source`, in one transaction. */
export function overwriteDatabase(connection, source) {
  return backupDatabaseAsync({
    sourceDatabase: source.database,
    destDatabase: connection.database,
  });
}

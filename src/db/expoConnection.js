// The connection over expo-sqlite, on Android, on iOS and in the browser.
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DATA_NAME } from './dataName.js';

export const LIVE_FILE = `${DATA_NAME}.db`;

function bindable(params = []) {
  if (Array.isArray(params)) return params;
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [`$${name}`, value]));
}

// Enough for the everyday screens. A pragma may act as it is prepared, so none is kept.
const MOST_STATEMENTS_KEPT = 100;
const REUSABLE = /^\s*(SELECT|WITH|INSERT|UPDATE|DELETE)\b/;

/** @returns {import('./connection.js').Connection} with expo-sqlite's own handle as `database` */
export function wrapExpoDatabase(database) {
  // Prepared statements that are not running, the longest unused first. Using one again saves
  // compiling it, triggers and all, and two of its five trips to SQLite's thread.
  const idle = new Map();

  function take(sql) {
    const statement = idle.get(sql);
    idle.delete(sql);
    return statement;
  }

  async function putAway(sql, statement) {
    if (!REUSABLE.test(sql) || idle.has(sql)) return statement.finalizeAsync();
    idle.set(sql, statement);
    if (idle.size > MOST_STATEMENTS_KEPT) await take(idle.keys().next().value).finalizeAsync();
  }

  // Stepping to the end lets a write with RETURNING finish, and leaves the statement holding no lock.
  async function runToEnd(statement, params) {
    const result = await statement.executeAsync(bindable(params));
    return { changes: result.changes, rows: await result.getAllAsync() };
  }

  async function execute(sql, params) {
    const statement = take(sql) ?? (await database.prepareAsync(sql));
    const result = await runToEnd(statement, params).catch(async (error) => {
      // A statement that failed fails again as it is finalized, in a browser without saying why.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    });
    await putAway(sql, statement);
    return result;
  }

  async function close() {
    await Promise.all([...idle.keys()].map((sql) => take(sql).finalizeAsync()));
    await database.closeAsync();
  }

  return {
    database,
    all: async (sql, params) => (await execute(sql, params)).rows,
    first: async (sql, params) => (await execute(sql, params)).rows[0] ?? null,
    run: async (sql, params) => (await execute(sql, params)).changes,
    script: (sql) => database.execAsync(sql),
    close,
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

// expo-sqlite's native side, played by real SQLite on the fake phone's disk.
import path from 'node:path';
import Database from 'better-sqlite3';
import { onDisk } from '../disk.js';
import { beforeStatement, beforeWrite, waitIfHeld } from '../faults.js';

// A string on a phone. Here it has to follow each test's new disk.
export const defaultDatabaseDirectory = { toString: () => onDisk('document', 'SQLite') };

function bound(params = []) {
  const value = (given) => (typeof given === 'boolean' ? Number(given) : (given ?? null));
  if (Array.isArray(params)) return params.map(value);
  return Object.fromEntries(
    Object.entries(params).map(([name, given]) => [name.slice(1), value(given)]),
  );
}

// A native module's errors are plain Errors, with none of better-sqlite3's codes.
function natively(call) {
  return async (...args) => {
    try {
      return await call(...args);
    } catch (error) {
      throw new Error(error.message);
    }
  };
}

export async function openDatabaseAsync(name, options, directory = defaultDatabaseDirectory) {
  const databasePath = path.join(String(directory), name);
  const database = new Database(databasePath);
  database.pragma('foreign_keys = OFF');
  return {
    databasePath,
    nativeDatabase: database,
    execAsync: natively((sql) => {
      beforeStatement(sql, sql === 'COMMIT');
      database.exec(sql);
    }),
    prepareAsync: natively((sql) => {
      const statement = database.prepare(sql);
      return {
        executeAsync: natively(async (params) => {
          beforeStatement(sql, !statement.readonly);
          await waitIfHeld(sql);
          if (!statement.reader)
            return { ...statement.run(bound(params)), getAllAsync: async () => [] };
          const rows = Array.from(statement.all(bound(params)), (row) => ({ ...row }));
          return { changes: rows.length, getAllAsync: async () => rows };
        }),
        finalizeAsync: async () => {},
      };
    }),
    closeAsync: natively(() => void database.close()),
  };
}

export const backupDatabaseAsync = natively(async ({ sourceDatabase, destDatabase }) => {
  beforeWrite();
  await sourceDatabase.nativeDatabase.backup(destDatabase.databasePath);
});

// expo-sqlite's native side, played by real SQLite on the pretend phone's disk.
import Database from 'better-sqlite3';
import { onDisk } from '../disk.js';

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

export async function openDatabaseAsync(name) {
  const databasePath = onDisk('document', 'SQLite', name);
  const database = new Database(databasePath);
  database.pragma('foreign_keys = OFF');
  return {
    databasePath,
    execAsync: natively((sql) => void database.exec(sql)),
    runAsync: natively((sql, params) => database.prepare(sql).run(bound(params))),
    getAllAsync: natively((sql, params) => {
      const statement = database.prepare(sql);
      if (statement.reader) return Array.from(statement.all(bound(params)), (row) => ({ ...row }));
      statement.run(bound(params));
      return [];
    }),
    closeAsync: natively(() => void database.close()),
  };
}

// The connection over better-sqlite3: in memory for tests and replays, on a file for the benchmark.
import Database from 'better-sqlite3';
import { openAcademyGate } from '../src/data/gate.js';
import { CONNECTION_SETTINGS } from '../src/db/connection.js';
import { upgradeSchema } from '../src/db/migrate.js';

function withIntegers(params) {
  const whole = (value) => (Number.isInteger(value) ? BigInt(value) : value);
  if (Array.isArray(params)) return params.map(whole);
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name, whole(value)]));
}

/**
 * `source` is a file name, a database's bytes, or nothing for an empty one in memory. Numbers are
 * bound as doubles, as on iOS, or with `integers` as whole numbers, as in the browser.
 */
export function openNodeConnection(source = ':memory:', { integers = false } = {}) {
  const database = new Database(source);
  const prepared = new Map();

  function execute(sql, params = []) {
    if (!prepared.has(sql)) prepared.set(sql, database.prepare(sql));
    const statement = prepared.get(sql);
    const bound = integers ? withIntegers(params) : params;
    return statement.reader
      ? { rows: statement.all(bound) }
      : { rows: [], ...statement.run(bound) };
  }

  return {
    database,
    all: async (sql, params) => execute(sql, params).rows,
    first: async (sql, params) => execute(sql, params).rows[0] ?? null,
    run: async (sql, params) => execute(sql, params).changes,
    script: async (sql) => void database.exec(sql),
    close: async () => void database.close(),
  };
}

/**
 * The database with no app around it: the gate, over a migrated `connection`. Set `today`, `pro` or `locked`
 * on the result to change what the next job sees.
 */
export async function openNodeDatabase({ today, pro = true, connection = openNodeConnection() }) {
  await connection.script(CONNECTION_SETTINGS);
  await upgradeSchema(connection);
  const gate = { today, pro, connection };
  return Object.assign(
    gate,
    openAcademyGate(connection, () => ({ today: gate.today, pro: gate.pro, locked: gate.locked })),
  );
}

// Brings a database up to this version's schema, one numbered step at a time.
import { inTransaction } from './connection.js';
import { FIRST_SCHEMA } from './migrations/001-first-schema.js';

const STEPS = [FIRST_SCHEMA];

export const SCHEMA_VERSION = STEPS.length;

export class NewerSchemaError extends Error {}

export async function readSchemaVersion(connection) {
  return (await connection.first('PRAGMA user_version')).user_version;
}

/** A database that a newer version wrote is refused untouched. */
export async function upgradeSchema(connection) {
  const found = await readSchemaVersion(connection);
  if (found > SCHEMA_VERSION) throw new NewerSchemaError();
  for (let version = found; version < SCHEMA_VERSION; version += 1) {
    await inTransaction(connection, () =>
      connection.script(`${STEPS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

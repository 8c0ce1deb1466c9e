// Brings a database up to this version's schema, one numbered step at a time.
import { atomically } from './connection.js';
import { FIRST_SCHEMA } from './migrations/001-first-schema.js';

const STEPS = [FIRST_SCHEMA];

export const SCHEMA_VERSION = STEPS.length;

export class NewerSchema extends Error {}

export async function schemaVersionOf(store) {
  return (await store.first('PRAGMA user_version')).user_version;
}

/** A database that a newer version wrote is refused untouched. */
export async function upgradeSchema(store) {
  const found = await schemaVersionOf(store);
  if (found > SCHEMA_VERSION) throw new NewerSchema();
  for (let version = found; version < SCHEMA_VERSION; version += 1) {
    await atomically(store, () =>
      store.script(`${STEPS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

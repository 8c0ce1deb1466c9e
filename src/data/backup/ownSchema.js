// The schema as our own migrations make it, which every other database is held against.
import { withConnection } from '../../db/fileStore.js';
import { MIGRATIONS, upgradeSchema } from '../../db/migrate.js';
import { readColumns, readSchema, readTableNames } from '../../db/tableChecks.js';

const schemas = new Map();

/** Equal for two databases only if one can be written over the other and be used as it is. */
export async function readSchemaText(db) {
  const settings = await db.first('SELECT * FROM pragma_page_size, pragma_encoding');
  const statements = (await readSchema(db)).map(({ sql }) => sql).sort();
  return JSON.stringify([settings, statements]);
}

async function createSchema(connection, version) {
  await upgradeSchema(connection, { migrations: MIGRATIONS.slice(0, version) });
  const tables = [];
  for (const name of await readTableNames(connection))
    tables.push({ name, columns: await readColumns(connection, name) });
  return { tables, objects: await readSchema(connection), text: await readSchemaText(connection) };
}

/** Gives that version's `tables` with their columns, all its `objects`, and its `text`. */
export async function readOwnSchema(fileStore, version) {
  if (!schemas.has(version))
    schemas.set(
      version,
      await withConnection(fileStore.stage([]), (connection) => createSchema(connection, version)),
    );
  return schemas.get(version);
}

// What can be asked of a database whatever its schema.

/** Every table, index, view and trigger, as `{ type, name, sql }`, in the order they were made. */
export function readSchema(db) {
  return db.all(
    `SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL AND name != 'sqlite_sequence'
     ORDER BY rowid`,
  );
}

export async function readTableNames(db) {
  const tables = await db.all(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name`,
  );
  return tables.map(({ name }) => name);
}

/** Each with its `name`, its `type` and its place in the key. None if there is no such table. */
export function readColumns(db, table) {
  return db.all(
    `SELECT c.name, c.type, c.pk, c.hidden FROM sqlite_schema t, pragma_table_xinfo(t.name) c
     WHERE t.type = 'table' AND t.name = ? ORDER BY c.cid`,
    [table],
  );
}

/** The number of rows in each table, whatever the schema's version. */
export async function countRows(db) {
  const tables = await readTableNames(db);
  const counts = tables.map((name) => `(SELECT count(*) FROM "${name}") AS "${name}"`);
  return db.first(`SELECT ${counts.join(', ')}`);
}

export async function hasBrokenForeignKey(db) {
  return Boolean(await db.first('SELECT 1 FROM pragma_foreign_key_check LIMIT 1'));
}

/** Checks a table's pages and its indexes. For `sqlite_schema`, SQLite checks the free pages too. */
export async function isIntact(db, table) {
  return (
    (await db.first(`PRAGMA integrity_check("${table.replaceAll('"', '""')}")`)).integrity_check ===
    'ok'
  );
}

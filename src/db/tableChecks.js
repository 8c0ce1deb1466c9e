// What can be asked of a database whatever its schema.

/** The number of rows in each table, whatever the schema's version. */
export async function countRows(db) {
  const tables = await db.all(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name`,
  );
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM "${name}") AS "${name}"`);
  return db.first(`SELECT ${counts.join(', ')}`);
}

export async function hasBrokenForeignKey(db) {
  return Boolean(await db.first('SELECT 1 FROM pragma_foreign_key_check LIMIT 1'));
}

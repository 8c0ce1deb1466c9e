// Many rows in one statement. Each call to SQLite is a round trip, so lists travel as JSON.

/** SQL for the values of a list bound as JSON text: `id IN ${jsonList('$ids')}`. */
export function jsonList(parameter) {
  return `(SELECT value FROM json_each(${parameter}))`;
}

function rowsOf(columns) {
  const picks = columns.map((column, index) => `value ->> ${index} AS ${column}`);
  return `SELECT ${picks.join(', ')} FROM json_each(?)`;
}

function packed(rows, columns) {
  return [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))];
}

/**
 * Inserts objects that all have the first one's keys. `ending` may add ON CONFLICT or RETURNING,
 * and the returned rows are the result.
 */
export async function insertRows(db, table, rows, ending = '') {
  if (rows.length === 0) return [];
  const columns = Object.keys(rows[0]);
  const sql = `INSERT INTO ${table} (${columns.join(', ')}) ${rowsOf(columns)} WHERE true ${ending}`;
  return db.all(sql, packed(rows, columns));
}

/** Writes each object's other keys to the row with its `id`. */
export async function updateRows(db, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const changes = columns.filter((name) => name !== 'id').map((name) => `${name} = given.${name}`);
  await db.run(
    `UPDATE ${table} SET ${changes.join(', ')}
     FROM (${rowsOf(columns)}) AS given WHERE ${table}.id = given.id`,
    packed(rows, columns),
  );
}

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
  if (ending.includes('RETURNING')) return db.all(sql, packed(rows, columns));
  await db.run(sql, packed(rows, columns));
  return [];
}

/** Writes each object's other keys to the row with its `id`, unless it has those values already. */
export async function updateRows(db, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const names = columns.filter((name) => name !== 'id');
  const of = (source) => `(${names.map((name) => `${source}.${name}`).join(', ')})`;
  await db.run(
    `UPDATE ${table} SET (${names.join(', ')}) = ${of('given')}
     FROM (${rowsOf(columns)}) AS given 
     WHERE ${table}.id = given.id AND ${of(table)} IS NOT ${of('given')}`,
    packed(rows, columns),
  );
}

// The connection: all that the app asks of SQLite. expoConnection.js is the phone's and the browser's.

/**
 * @typedef {object} Connection One connection. Parameters are an array for `?`, or an object for `$name`.
 * @property {(sql: string, params?: object) => Promise<object[]>} all
 * @property {(sql: string, params?: object) => Promise<object | null>} first
 * @property {(sql: string, params?: object) => Promise<number>} run gives the rows changed
 * @property {(sql: string) => Promise<void>} script several statements, with no parameters
 * @property {() => Promise<void>} close
 */

/**
 * Every connection starts with these. FULL makes a saved payment survive a flat battery. The cache
 * may grow to 16 MB: one class's fees in a large academy lie on more pages than the usual 2 MB hold.
 */
export const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000;
  PRAGMA foreign_keys = ON;`;

/** Runs `work` so that either all of it is stored or none. Without `commit`, none is. */
export async function inTransaction(connection, work, { commit = true } = {}) {
  await connection.script('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.script(commit ? 'COMMIT' : 'ROLLBACK');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and objects to being asked again.
    await connection
      .script('ROLLBACK')
      .catch((rollbackError) => Object.assign(error, { rollbackError }));
    throw error;
  }
}

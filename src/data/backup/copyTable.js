// Copies a table's rows from one database to another, trusting none of the source's indexes.
import { readColumns } from '../../db/tableChecks.js';
import { damageError, damagedUnless, unlessDamaged } from './damage.js';

const FEWEST_IN_BATCH = 5000;
const MOST_BATCHES = 30;

// What SQLite says of a row that our own table will not take.
const UNFIT_ROW = /constraint failed|cannot store|datatype mismatch|JSON cannot hold/;

async function countIn(source, rows) {
  // Unlike count(*), this reads from where it is told to.
  return (await source.first(`SELECT count(1) AS count FROM ${rows}`)).count;
}

/** Gives the SQL that reads the table's own pages, and how many rows they hold. */
async function locateRows(source, table) {
  const indexes = await source.all(
    `SELECT i.name, i.origin = 'pk' AND t.wr AS isTable
     FROM pragma_table_list($table) t, pragma_index_list($table) i WHERE NOT i.partial`,
    { table },
  );
  const through = ({ name }) => `"${table}" INDEXED BY "${name.replaceAll('"', '""')}"`;
  // A table WITHOUT ROWID is its primary key's index, and ignores NOT INDEXED.
  const own = indexes.find(({ isTable }) => isTable);
  const rows = own ? through(own) : `"${table}" NOT INDEXED`;
  const count = await countIn(source, rows);
  // An index that knows of more rows shows that the table has lost some.
  for (const index of indexes)
    damagedUnless((await unlessDamaged(countIn(source, through(index)))) <= count, 'lostRows');
  return { rows, count };
}

/** `columns` are those of the table in `target`. Anything short of every row is damage. */
export async function copyTable(source, target, { name, columns }, report) {
  const sameColumns = JSON.stringify(await readColumns(source, name)) === JSON.stringify(columns);
  damagedUnless(sameColumns, 'otherSchema');
  const { rows, count } = await locateRows(source, name);
  const names = columns.map((column) => `"${column.name}"`);
  const values = columns.map((column, index) => `value ->> ${index}`);
  const size = Math.max(FEWEST_IN_BATCH, Math.ceil(count / MOST_BATCHES));
  try {
    for (let copied = 0; copied < count; copied += size) {
      await report(copied / count);
      const { batch } = await source.first(
        `SELECT json_group_array(json_array(${names})) AS batch
         FROM (SELECT * FROM ${rows} LIMIT ${size} OFFSET ${copied})`,
      );
      await target.run(`INSERT INTO "${name}" SELECT ${values} FROM json_each(?)`, [batch]);
    }
  } catch (error) {
    throw UNFIT_ROW.test(error.message) ? damageError('unreadableValue', error) : error;
  }
}

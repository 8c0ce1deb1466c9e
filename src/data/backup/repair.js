// Repair: every record is copied into a new database of our own schema, and all that can be
// derived from the records is made again. It loses nothing, or it fails and changes nothing.
import { inTransaction } from '../../db/connection.js';
import { withConnection } from '../../db/fileStore.js';
import { defineLongJob } from '../../db/jobs.js';
import { readSchemaVersion } from '../../db/migrate.js';
import { holdsOnlyTotals, repairTotals } from '../../db/runningTotals.js';
import { readColumns } from '../../db/tableChecks.js';
import { ignoreProgress, progressRange } from '../../lib/progress.js';
import { checkDatabase } from './checks.js';
import { copyTable } from './copyTable.js';
import { damagedUnless, unlessDamaged } from './damage.js';
import { readOwnSchema } from './ownSchema.js';
import { repairPrices } from './prices.js';
import { hasUnreadableValue } from './values.js';

/** Whether a table of our own schema can be made again from the others. */
export function isDerived({ name, columns }) {
  return name === 'PlanPart' || holdsOnlyTotals(name, columns);
}

// If the highest ids ever given cannot be read, those of the rows just copied stand in for them.
async function copySequences(source, target) {
  const name = 'sqlite_sequence';
  const columns = await readColumns(source, name);
  if (columns.length === 0 || !(await unlessDamaged(source.all(`SELECT * FROM ${name}`)))) return;
  await target.script(`DELETE FROM ${name}`);
  await copyTable(source, target, { name, columns }, ignoreProgress);
}

async function copyRecords(source, target, tables, report) {
  for (const [index, table] of tables.entries()) {
    const reportTable = progressRange(report, index / tables.length, (index + 1) / tables.length);
    const copying = copyTable(source, target, table, reportTable);
    await (isDerived(table) ? unlessDamaged(copying) : copying);
    damagedUnless(!(await hasUnreadableValue(target, table.name)), 'unreadableValue');
  }
  await copySequences(source, target);
}

async function fillFrom(source, target, fileStore, report) {
  const version = await readSchemaVersion(source);
  damagedUnless(version > 0, 'noSchema');
  const { tables, objects } = await readOwnSchema(fileStore, version);
  const create = (...types) =>
    target.script(objects.flatMap(({ type, sql }) => (types.includes(type) ? sql : [])).join(';'));
  await create('table');
  await copyRecords(source, target, tables, progressRange(report, 0, 0.7));
  await create('index', 'view');
  await repairTotals(target, version, progressRange(report, 0.75, 1));
  await create('trigger');
  await repairPrices(target, version);
  const { application_id: stamp } = await source.first('PRAGMA application_id');
  await target.script(`PRAGMA user_version = ${version}; PRAGMA application_id = ${stamp}`);
}

/** Gives a sound, staged database with all the records of `source`. The caller closes it. */
export async function rebuildDatabase(source, fileStore, report) {
  const target = await fileStore.stage([]);
  try {
    // A wrong total may break a constraint until it is mended. The check then covers them all.
    await target.script('PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON');
    await inTransaction(target, () =>
      fillFrom(source, target, fileStore, progressRange(report, 0, 0.75)),
    );
    await target.script('PRAGMA ignore_check_constraints = OFF');
    await checkDatabase(target, fileStore, progressRange(report, 0.75, 1));
    return target;
  } catch (error) {
    await target.close();
    throw error;
  }
}

/** Throws an error that `isDamage` if some record cannot be read. */
export const repairDatabase = defineLongJob(
  'desk',
  async (db, fileStore, report = ignoreProgress) => {
    await withConnection(
      rebuildDatabase(db, fileStore, progressRange(report, 0, 0.75)),
      (rebuilt) => fileStore.overwrite(db, rebuilt),
    );
    // expo-sqlite does not look at how its copying ended.
    const checking = checkDatabase(db, fileStore, progressRange(report, 0.8, 1));
    if ((await unlessDamaged(checking)) === null) throw new Error('Unable to write the database');
  },
);

// Unpacks a backup's database apart from the records, and checks that it can be trusted.
import { findLedgerErrors } from '../../db/ledgerChecks.js';
import { SCHEMA_VERSION, readSchemaVersion, upgradeSchema } from '../../db/migrate.js';
import { countRows, hasBrokenForeignKey } from '../../db/tableChecks.js';
import { progressRange } from '../../lib/progress.js';
import { Refusal } from '../../rules/refusal.js';
import { readAcademy } from '../settings/academy.js';
import { entryPieces } from './zip.js';

// What SQLite says of a damaged file. Any other error is the app's or the phone's.
const DAMAGE = /malformed|not a database|unsupported file format|corrupt/i;

function damagedUnless(sound) {
  if (!sound) throw new Refusal('backupDamaged');
}

async function checkStructure(connection, manifest, report) {
  await connection.script('PRAGMA foreign_keys = ON');
  const version = await readSchemaVersion(connection);
  if (version > SCHEMA_VERSION) throw new Refusal('backupNewer');
  // An empty file passes every check below.
  damagedUnless(version > 0);
  damagedUnless((await connection.first('PRAGMA integrity_check(1)')).integrity_check === 'ok');
  await report(0.75);
  damagedUnless(!(await hasBrokenForeignKey(connection)));
  const counts = await countRows(connection);
  damagedUnless(Object.entries(manifest.counts).every(([table, rows]) => counts[table] === rows));
}

async function checkLedger(connection) {
  damagedUnless(await readAcademy(connection));
  if ((await findLedgerErrors(connection)).length > 0) throw new Refusal('backupUnbalanced');
}

/** Gives the archive's database, sound and at this version's schema. The caller closes it. */
export async function stageDatabase(fileStore, { records, manifest }, report) {
  const connection = await fileStore.stage(
    await entryPieces(records, progressRange(report, 0, 0.2)),
  );
  try {
    await report(0.25);
    await checkStructure(connection, manifest, report);
    await upgradeSchema(connection);
    await report(0.9);
    await checkLedger(connection);
    await report(1);
    return connection;
  } catch (error) {
    await connection.close();
    throw DAMAGE.test(error.message) ? new Refusal('backupDamaged', {}, { cause: error }) : error;
  }
}

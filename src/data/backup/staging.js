// Unpacks a backup's database apart from the records, and checks that it can be trusted.
import { SCHEMA_VERSION, schemaVersionOf, upgradeSchema } from '../../db/migrate.js';
import { stretch } from '../../lib/progress.js';
import { Refusal } from '../../rules/refusal.js';
import { findImbalances } from '../fees/ledgerChecks.js';
import { readAcademy } from '../settings/academy.js';
import { unlessDamaged } from './archive.js';
import { countRows } from './contents.js';
import { entryPieces } from './zip.js';

function damagedUnless(sound) {
  if (!sound) throw new Refusal('backupDamaged');
}

async function checkStructure(store, manifest, report) {
  await store.script('PRAGMA foreign_keys = ON');
  const version = await schemaVersionOf(store);
  if (version > SCHEMA_VERSION) throw new Refusal('backupNewer');
  // An empty file passes every check below.
  damagedUnless(version > 0);
  damagedUnless((await store.first('PRAGMA integrity_check(1)')).integrity_check === 'ok');
  await report(0.75);
  damagedUnless(!(await store.first('SELECT 1 FROM pragma_foreign_key_check LIMIT 1')));
  const counts = await countRows(store);
  damagedUnless(Object.entries(manifest.counts).every(([table, rows]) => counts[table] === rows));
}

async function checkLedger(store) {
  damagedUnless(await readAcademy(store));
  if ((await findImbalances(store)).length > 0) throw new Refusal('backupUnbalanced');
}

/** Gives the archive's database, sound and at this version's schema. The caller closes it. */
export async function stageRecords(vault, { records, manifest }, report) {
  const store = await vault.stage(await entryPieces(records, stretch(report, 0, 0.2)));
  try {
    await report(0.25);
    await unlessDamaged(() => checkStructure(store, manifest, report));
    await upgradeSchema(store);
    await report(0.9);
    await unlessDamaged(() => checkLedger(store));
    await report(1);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}

// The checks that a database must pass to be kept as a copy, sent as a backup or restored.
import { findLedgerErrors } from '../../db/ledgerChecks.js';
import { readSchemaVersion } from '../../db/migrate.js';
import { hasWrongTotal } from '../../db/runningTotals.js';
import { hasBrokenForeignKey, isIntact } from '../../db/tableChecks.js';
import { eachWithProgress, progressRange } from '../../lib/progress.js';
import { damagedUnless } from './damage.js';
import { readOwnSchema, readSchemaText } from './ownSchema.js';
import { hasWrongPrice } from './prices.js';
import { hasUnreadableValue } from './values.js';

/** For a database of this schema or an earlier one. Throws an error that `isDamage`. */
export async function checkDatabase(db, fileStore, report) {
  const version = await readSchemaVersion(db);
  // An empty file would pass every other check.
  damagedUnless(version > 0, 'noSchema');
  const { tables, text } = await readOwnSchema(fileStore, version);
  damagedUnless((await readSchemaText(db)) === text, 'otherSchema');
  await eachWithProgress(tables, progressRange(report, 0, 0.55), async ({ name }) => {
    damagedUnless(await isIntact(db, name), 'brokenPages');
    damagedUnless(!(await hasUnreadableValue(db, name)), 'unreadableValue');
  });
  damagedUnless(await isIntact(db, 'sqlite_schema'), 'brokenPages');
  damagedUnless(!(await hasBrokenForeignKey(db)), 'foreignKeys');
  damagedUnless(!(await hasWrongTotal(db, version, progressRange(report, 0.6, 0.9))), 'wrongSums');
  damagedUnless((await findLedgerErrors(db, version)).length === 0, 'wrongSums');
  damagedUnless(!(await hasWrongPrice(db, version)), 'wrongSums');
  await report(1);
}

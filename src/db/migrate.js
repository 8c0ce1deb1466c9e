// Brings a database up to this version's schema: all the missing steps, or none of them.
import { ignoreProgress, progressRange } from '../lib/progress.js';
import { inTransaction } from './connection.js';
import { findLedgerErrors, readMoneyTotals } from './ledgerChecks.js';
import { FIRST_SCHEMA } from './migrations/001-first-schema.js';
import { upgradeToSchema2 } from './migrations/002/index.js';
import { countRows, hasBrokenForeignKey } from './tableChecks.js';

/** Each step takes the connection and a `report` for its progress. A released one never changes. */
export const MIGRATIONS = [(connection) => connection.script(FIRST_SCHEMA), upgradeToSchema2];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {}

export async function readSchemaVersion(connection) {
  return (await connection.first('PRAGMA user_version')).user_version;
}

async function readContents(connection) {
  return { rows: await countRows(connection), money: await readMoneyTotals(connection) };
}

async function checkUpgrade(connection, before) {
  const { rows, money } = await readContents(connection);
  const failed = [
    ...Object.keys(before.rows).filter((table) => rows[table] < before.rows[table]),
    ...Object.keys(money).filter((total) => money[total] !== before.money[total]),
    ...((await hasBrokenForeignKey(connection)) ? ['foreignKeys'] : []),
    ...(await findLedgerErrors(connection)),
  ];
  if (failed.length > 0) throw new Error(`The upgrade failed its checks: ${failed.join(', ')}`);
}

/**
 * `saveCopy(connection)` is called first, unless the database is new or up to date. A database
 * that a newer version wrote is refused untouched.
 */
export async function upgradeSchema(
  connection,
  { saveCopy, report = ignoreProgress, migrations = MIGRATIONS } = {},
) {
  const version = await readSchemaVersion(connection);
  if (version > migrations.length) throw new NewerSchemaError();
  const steps = migrations.slice(version);
  if (steps.length === 0) return;
  const isNew = version === 0;
  if (!isNew) {
    await report(0);
    await saveCopy?.(connection);
  }
  // With foreign keys on, dropping a table to rebuild it deletes every row that refers to it.
  // Inside a transaction this pragma does nothing.
  await connection.script('PRAGMA foreign_keys = OFF');
  try {
    await inTransaction(connection, async () => {
      const before = isNew ? null : await readContents(connection);
      const reportSteps = isNew ? ignoreProgress : progressRange(report, 0.3, 0.8);
      for (const [index, step] of steps.entries())
        await step(
          connection,
          progressRange(reportSteps, index / steps.length, (index + 1) / steps.length),
        );
      if (before) await checkUpgrade(connection, before);
      await connection.script(`PRAGMA user_version = ${migrations.length}`);
    });
  } finally {
    await connection.script('PRAGMA foreign_keys = ON');
  }
}

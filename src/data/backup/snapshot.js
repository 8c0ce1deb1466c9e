// A snapshot is the database at one moment, in the staging folder. Every copy and backup starts as one.
import { STAGING, withConnection } from '../../db/fileStore.js';
import { defineLongJob } from '../../db/jobs.js';
import { countRows, isIntact, readTableNames } from '../../db/tableChecks.js';
import { eachWithProgress, ignoreProgress } from '../../lib/progress.js';
import { checkDatabase } from './checks.js';
import { readDatabaseSize, readPhotoNames, readRecordCounts } from './contents.js';
import { damagedUnless } from './damage.js';

export const SNAPSHOT = 'snapshot';

/** The only step that reads the live database. */
export async function writeSnapshot(db, fileStore, report = ignoreProgress) {
  // A copy made row by row has new indexes and no free pages, and so can hide damage to either.
  if (!fileStore.copiesPages)
    await eachWithProgress(
      [...(await readTableNames(db)), 'sqlite_schema'],
      report,
      async (table) => damagedUnless(await isIntact(db, table), 'brokenPages'),
    );
  await fileStore.copyDatabase(db, STAGING, SNAPSHOT);
}

export const takeSnapshot = defineLongJob('desk', writeSnapshot);

function readSnapshot(fileStore, read) {
  return withConnection(fileStore.openDatabase(STAGING, SNAPSHOT), read);
}

/** Gives a sound snapshot's `outline`, `size`, `counts` and `photos`. */
export function checkSnapshot(fileStore, report) {
  return readSnapshot(fileStore, async (connection) => {
    await checkDatabase(connection, fileStore, report);
    return {
      outline: await readRecordCounts(connection),
      size: await readDatabaseSize(connection),
      counts: await countRows(connection),
      photos: await readPhotoNames(connection),
    };
  });
}

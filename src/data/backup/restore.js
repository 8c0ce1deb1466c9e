// Putting a staged backup in the place of the records. Until one last transaction, files are only
// added; after it, only put away. So wherever a restore stops, the phone holds all the old records
// or all the new.
import { OLD_PHOTOS, PHOTOS, STAGING } from '../../db/fileStore.js';
import { defineLongJob } from '../../db/jobs.js';
import { eachWithProgress, ignoreProgress, progressRange } from '../../lib/progress.js';
import { Refusal } from '../../rules/refusal.js';
import { readAcademy } from '../settings/academy.js';
import { readPhotoNames } from './contents.js';
import { unlessDamaged } from './damage.js';
import { readPaymentsNotIn } from './lostPayments.js';

const RECEIPT_COUNTERS = ['nextReceiptNo', 'lastIssuedNo'];

/** The `academy` that is here and the payments that would be `lost`, each null if it cannot be read. */
export const compareWithStaged = defineLongJob('owner', async (db, staged) => ({
  academy: await unlessDamaged(readAcademy(db)),
  lost: await readPaymentsNotIn(db, staged.connection),
}));

export async function hasStamp(db, stamp) {
  return (await db.first('PRAGMA application_id')).application_id === stamp;
}

export function receiptCounters(academy) {
  return Object.fromEntries(
    Object.entries(academy).filter(([key]) => RECEIPT_COUNTERS.includes(key)),
  );
}

/** Raises the staged academy's receipt counters to the `counters` it has reached since, and adds its photos. */
export async function prepareStaged(fileStore, { connection }, counters, report) {
  for (const [column, reached] of Object.entries(receiptCounters(counters)))
    await connection.run(`UPDATE Academy SET ${column} = $reached WHERE ${column} < $reached`, {
      reached,
    });
  // A name is only ever given to one picture, so those already here are left alone.
  const wanted = new Set(await readPhotoNames(connection));
  const moves = [];
  for (const folder of [PHOTOS, STAGING, OLD_PHOTOS]) {
    const found = (await fileStore.list(folder)).filter((name) => wanted.delete(name));
    if (folder !== PHOTOS) moves.push(...found.map((name) => [folder, name]));
  }
  await eachWithProgress(moves, report, ([folder, name]) => fileStore.move(folder, name, PHOTOS));
}

export const replaceDatabase = defineLongJob(
  'owner',
  async (db, fileStore, staged, { counters = {}, report = ignoreProgress } = {}) => {
    const here = await readAcademy(db);
    const reached = here?.uuid === staged.outline.uuid ? here : counters;
    await prepareStaged(fileStore, staged, reached, progressRange(report, 0, 0.3));
    await fileStore.overwrite(db, staged.connection);
    // expo-sqlite does not look at how its copying ended.
    if (!(await hasStamp(db, staged.stamp))) throw new Refusal('restoreFailed');
    await report(1);
  },
);

/** After a restore, finished or not: puts away the photos that the records do not use. */
export const clearLeftovers = defineLongJob('desk', async (db, fileStore) => {
  const used = new Set(await readPhotoNames(db));
  for (const name of await fileStore.list(PHOTOS)) {
    if (!used.has(name)) await fileStore.move(PHOTOS, name, OLD_PHOTOS);
  }
  await db.script('PRAGMA wal_checkpoint(TRUNCATE)');
});

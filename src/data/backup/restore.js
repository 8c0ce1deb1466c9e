// Restoring a backup. Until one last transaction, files are only added; after it, only removed. So
// wherever a restore stops, the phone holds all the old records or all the new.
import { v4 as uuid } from 'uuid';
import { PHOTOS, SAFETY, STAGING, clearFolder } from '../../db/fileStore.js';
import { defineLongJob } from '../../db/jobs.js';
import { eachWithProgress, ignoreProgress, progressRange } from '../../lib/progress.js';
import { checkBackupSize } from '../../rules/backup.js';
import { Refusal } from '../../rules/refusal.js';
import { raiseReceiptCounter, readAcademy } from '../settings/academy.js';
import { openArchive } from './archive.js';
import { readPaymentsNotIn, readPhotoNames, readRecordCounts } from './contents.js';
import { replaceRefusal, saveArchive } from './create.js';
import { stageDatabase } from './staging.js';
import { entryPieces } from './zip.js';

/**
 * Unpacks and checks `file` (`{ size, read }`). Gives the staged backup: its `connection`, `manifest`,
 * `outline`, `photos` and `stamp`. Pass it to `deleteStaged` in the end.
 */
export async function stageBackup(fileStore, file, report = ignoreProgress) {
  checkBackupSize(file.size);
  const archive = await openArchive(await file.read());
  let connection;
  try {
    await report(0.2);
    connection = await stageDatabase(fileStore, archive, progressRange(report, 0.2, 0.85));
    await eachWithProgress(archive.photos, progressRange(report, 0.85, 1), async ([name, entry]) =>
      fileStore.write(STAGING, name, await entryPieces(entry)),
    );
    // The stamp travels in the database's header, and shows after a crash whether it arrived.
    const stamp = 1 + parseInt(uuid().slice(0, 7), 16);
    await connection.script(`PRAGMA application_id = ${stamp}`);
    const photos = archive.photos.map(([name]) => name);
    return {
      connection,
      stamp,
      photos,
      manifest: archive.manifest,
      outline: await readRecordCounts(connection),
    };
  } catch (error) {
    await deleteStaged(fileStore, { connection });
    throw error;
  }
}

export async function deleteStaged(fileStore, { connection }) {
  await connection?.close();
  await clearFolder(fileStore, STAGING);
}

export async function hasStamp(db, stamp) {
  return (await db.first('PRAGMA application_id')).application_id === stamp;
}

/** False for a database that opened, but has pages that cannot be read. */
async function isReadable(db) {
  const [check] = await Promise.allSettled([db.first('PRAGMA quick_check(1)')]);
  return check.value?.quick_check === 'ok';
}

/** The outline of what is `here`, and the payments that would be `lost`; or `unreadable`. */
export const compareWithStaged = defineLongJob(async (db, staged) => {
  if (!(await isReadable(db))) return { unreadable: true };
  return { here: await readRecordCounts(db), lost: await readPaymentsNotIn(db, staged.connection) };
});

/** Readies the staged database to take over from `academy`, if there is one, and adds its photos. */
export async function prepareStaged(fileStore, staged, academy, report) {
  if (academy) await raiseReceiptCounter(staged.connection, academy.nextReceiptNo);
  // A name is only ever given to one picture, so those already here are left alone.
  const here = new Set(await fileStore.list(PHOTOS));
  const missing = staged.photos.filter((name) => !here.has(name));
  await eachWithProgress(missing, report, (name) => fileStore.move(STAGING, name, PHOTOS));
}

/**
 * For the gate's `replace`. What is here is first archived as `safetyCopy`
 * (`{ name, madeAt, preferences }`), which is null only before onboarding.
 */
export const replaceDatabase = defineLongJob(
  async (db, fileStore, staged, { safetyCopy, report = ignoreProgress }) => {
    if (safetyCopy) {
      const archive = { folder: SAFETY, ...safetyCopy };
      await saveArchive(db, fileStore, archive, progressRange(report, 0, 0.7)).catch((error) => {
        throw replaceRefusal(error, 'safetyCopyFailed');
      });
    }
    await prepareStaged(fileStore, staged, await readAcademy(db), progressRange(report, 0.7, 0.8));
    await fileStore.overwrite(db, staged.connection);
    // expo-sqlite does not look at how its copying ended.
    if (!(await hasStamp(db, staged.stamp))) throw new Refusal('restoreFailed');
    await report(1);
  },
);

/** After a restore, finished or not: frees the space of all but the records and `safetyCopies`. */
export const clearLeftovers = defineLongJob(async (db, fileStore, { safetyCopies, keepPhotos }) => {
  await clearFolder(fileStore, SAFETY, safetyCopies);
  if (!keepPhotos) await clearFolder(fileStore, PHOTOS, await readPhotoNames(db));
  await db.script('PRAGMA wal_checkpoint(TRUNCATE)');
});

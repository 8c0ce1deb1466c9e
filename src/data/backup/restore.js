// Restoring a backup. Until one last transaction, files are only added; after it, only removed. So
// wherever a restore stops, the phone holds all the old records or all the new.
import { v4 as uuid } from 'uuid';
import { PHOTOS, SAFETY, STAGING, sweep } from '../../db/fileStore.js';
import { eachReported, stretch, unreported } from '../../lib/progress.js';
import { refuseOversize } from '../../rules/backup.js';
import { Refusal } from '../../rules/refusal.js';
import { raiseReceiptNumber, readAcademy } from '../settings/academy.js';
import { openArchive } from './archive.js';
import { readOutline, readPaymentsNotIn, readPhotoNames } from './contents.js';
import { archiveBooks, asOwnFault } from './create.js';
import { stageRecords } from './staging.js';
import { entryPieces } from './zip.js';

/**
 * Unpacks and checks `file` (`{ size, read }`). Gives the staged backup: its `store`, `manifest`,
 * `outline`, `photos` and `stamp`. Pass it to `dropStaged` in the end.
 */
export async function stageBackup(vault, file, report = unreported) {
  refuseOversize(file.size);
  const archive = await openArchive(await file.read());
  let store;
  try {
    await report(0.2);
    store = await stageRecords(vault, archive, stretch(report, 0.2, 0.85));
    await eachReported(archive.photos, stretch(report, 0.85, 1), async ([name, entry]) =>
      vault.write(STAGING, name, await entryPieces(entry)),
    );
    // The stamp travels in the database's header, and shows after a crash whether it arrived.
    const stamp = 1 + parseInt(uuid().slice(0, 7), 16);
    await store.script(`PRAGMA application_id = ${stamp}`);
    const photos = archive.photos.map(([name]) => name);
    return { store, stamp, photos, manifest: archive.manifest, outline: await readOutline(store) };
  } catch (error) {
    await dropStaged(vault, { store });
    throw error;
  }
}

export async function dropStaged(vault, { store }) {
  await store?.close();
  await sweep(vault, STAGING);
}

export async function bearsStamp(db, stamp) {
  return (await db.first('PRAGMA application_id')).application_id === stamp;
}

/** False for a database that opened, but has pages that cannot be read. */
async function isReadable(db) {
  const [check] = await Promise.allSettled([db.first('PRAGMA quick_check(1)')]);
  return check.value?.quick_check === 'ok';
}

/** The outline of what is `here`, and the payments that would be `lost`; or `unreadable`. */
export async function compareWithStaged(db, staged) {
  if (!(await isReadable(db))) return { unreadable: true };
  return { here: await readOutline(db), lost: await readPaymentsNotIn(db, staged.store) };
}

/** Readies the staged database to take over from `academy`, if there is one, and adds its photos. */
export async function readyStaged(vault, staged, academy, report) {
  if (academy) await raiseReceiptNumber(staged.store, academy.nextReceiptNo);
  // A name is only ever given to one picture, so those already here are left alone.
  const here = new Set(await vault.list(PHOTOS));
  const missing = staged.photos.filter((name) => !here.has(name));
  await eachReported(missing, report, (name) => vault.move(STAGING, name, PHOTOS));
}

/**
 * For the gate's `replace`. What is here is first archived as `safetyCopy`
 * (`{ name, madeAt, preferences }`), which is null only before onboarding.
 */
export async function replaceBooks(db, vault, staged, { safetyCopy, report = unreported }) {
  if (safetyCopy) {
    const archive = { folder: SAFETY, ...safetyCopy };
    await archiveBooks(db, vault, archive, stretch(report, 0, 0.7)).catch((error) => {
      throw asOwnFault(error, 'safetyCopyFailed');
    });
  }
  await readyStaged(vault, staged, await readAcademy(db), stretch(report, 0.7, 0.8));
  await vault.overwrite(db, staged.store);
  // expo-sqlite does not look at how its copying ended.
  if (!(await bearsStamp(db, staged.stamp))) throw new Refusal('restoreFailed');
  await report(1);
}

/** After a restore, finished or not: frees the space of all but the records and `safetyCopies`. */
export async function clearLeftovers(db, vault, { safetyCopies, keepPhotos }) {
  await sweep(vault, SAFETY, safetyCopies);
  if (!keepPhotos) await sweep(vault, PHOTOS, await readPhotoNames(db));
  await db.script('PRAGMA wal_checkpoint(TRUNCATE)');
}

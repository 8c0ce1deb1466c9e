// Making a backup. These jobs need the gate's turn but no transaction, so they run as reads.
import { OUTBOX, PHOTOS, STAGING, UNREADABLE, clearFolder } from '../../db/fileStore.js';
import { defineLongJob } from '../../db/jobs.js';
import { countRows } from '../../db/tableChecks.js';
import { eachWithProgress, ignoreProgress, progressRange } from '../../lib/progress.js';
import { Refusal } from '../../rules/refusal.js';
import { readAcademy } from '../settings/academy.js';
import { openArchive, packArchive } from './archive.js';
import { readPhotoNames } from './contents.js';
import { stageDatabase } from './staging.js';
import { zipPieces } from './zip.js';

async function readFiles(fileStore, folder, names, report) {
  const files = [];
  await eachWithProgress(names, report, async (name) =>
    files.push([name, await fileStore.read(folder, name)]),
  );
  return files;
}

// A function of its own, so that its bytes can be freed before the archive is read back.
async function writeArchive(db, fileStore, { folder, name, madeAt, preferences }, report) {
  const onPhone = new Set(await fileStore.list(PHOTOS));
  const names = (await readPhotoNames(db)).filter((photo) => onPhone.has(photo));
  const photos = await readFiles(fileStore, PHOTOS, names, progressRange(report, 0, 0.15));
  const manifest = {
    madeAt,
    academy: (await readAcademy(db)).name,
    counts: await countRows(db),
    photos: photos.length,
    preferences,
  };
  await report(0.2);
  const records = await fileStore.snapshot(db);
  await report(0.5);
  const pieces = await packArchive({ manifest, records, photos }, progressRange(report, 0.5, 0.9));
  await fileStore.write(folder, name, pieces);
  await report(1);
}

/** Writes an archive as `name` in `folder`, and gives it as read back from there. */
export async function saveArchive(db, fileStore, archive, report) {
  await writeArchive(db, fileStore, archive, progressRange(report, 0, 0.7));
  const readBack = await openArchive(await fileStore.read(archive.folder, archive.name));
  await report(1);
  return readBack;
}

/** Refusals speak of a file that the owner chose. For one that the app just made, `code` does. */
export function replaceRefusal(cause, code) {
  return cause instanceof Refusal ? new Refusal(code, {}, { cause }) : cause;
}

/**
 * Makes a backup in the outbox, puts it through a restore's checks, and gives its name. `madeAt`
 * is the local time, as 'YYYY-MM-DD HH:mm'.
 */
export const createBackupFile = defineLongJob(
  async (db, fileStore, { madeAt, preferences, report = ignoreProgress }) => {
    const name = `Qalamdan-${madeAt.replace(' ', '-').replace(':', '')}.zip`;
    const archive = { folder: OUTBOX, name, madeAt, preferences };
    await clearFolder(fileStore, OUTBOX);
    try {
      const readBack = await saveArchive(db, fileStore, archive, progressRange(report, 0, 0.5));
      await (await stageDatabase(fileStore, readBack, progressRange(report, 0.5, 1))).close();
      return name;
    } catch (error) {
      await clearFolder(fileStore, OUTBOX);
      throw replaceRefusal(error, 'backupFailedCheck');
    } finally {
      await clearFolder(fileStore, STAGING);
    }
  },
);

/** Puts the databases that would not open in the outbox as one zip, and gives its name. */
export async function zipUnreadableFiles(fileStore, report) {
  const name = 'Qalamdan-unreadable.zip';
  const files = await readFiles(
    fileStore,
    UNREADABLE,
    await fileStore.list(UNREADABLE),
    ignoreProgress,
  );
  await fileStore.write(OUTBOX, name, await zipPieces(files, report));
  return name;
}

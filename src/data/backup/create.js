// Making a backup: a checked snapshot and its photos, in one archive that is read back once written.
import { OUTBOX, PHOTOS, STAGING, UNREADABLE, clearFolder } from '../../db/fileStore.js';
import { defineLongJob } from '../../db/jobs.js';
import { eachWithProgress, ignoreProgress, progressRange } from '../../lib/progress.js';
import { backupFileName } from '../../rules/backup.js';
import { Refusal } from '../../rules/refusal.js';
import { openArchive, packArchive } from './archive.js';
import { SNAPSHOT, checkSnapshot, takeSnapshot } from './snapshot.js';
import { zipPieces } from './zip.js';

async function readFiles(fileStore, folder, names, report) {
  const files = [];
  await eachWithProgress(names, report, async (name) =>
    files.push([name, await fileStore.read(folder, name)]),
  );
  return files;
}

// A function of its own, so that its bytes can be freed before the archive is read back.
async function writeArchive(fileStore, snapshot, { folder, name, madeAt, preferences }, report) {
  const onPhone = new Set(await fileStore.list(PHOTOS));
  const names = snapshot.photos.filter((photo) => onPhone.has(photo));
  const photos = await readFiles(fileStore, PHOTOS, names, progressRange(report, 0, 0.05));
  const manifest = {
    madeAt,
    academy: snapshot.outline.name,
    counts: snapshot.counts,
    photos: photos.length,
    preferences,
  };
  const records = await fileStore.read(STAGING, SNAPSHOT, progressRange(report, 0.05, 0.1));
  const pieces = await packArchive({ manifest, records, photos }, progressRange(report, 0.1, 0.9));
  await fileStore.write(folder, name, pieces, progressRange(report, 0.9, 1));
}

async function checkArchive(fileStore, { folder, name }, report) {
  const bytes = await fileStore.read(folder, name, progressRange(report, 0, 0.1));
  const { records, photos } = await openArchive(bytes);
  await records.read(progressRange(report, 0.1, 0.8));
  await eachWithProgress(photos, progressRange(report, 0.8, 1), (photo) => photo.read());
}

/**
 * Packs the checked `snapshot` as `archive`: `{ folder, name, madeAt, preferences }`. `madeAt` is
 * the local time, as 'YYYY-MM-DD HH:mm'.
 */
export async function saveArchive(fileStore, snapshot, archive, report) {
  try {
    await writeArchive(fileStore, snapshot, archive, progressRange(report, 0, 0.65));
    await checkArchive(fileStore, archive, progressRange(report, 0.65, 1));
  } catch (cause) {
    await fileStore.remove(archive.folder, archive.name);
    // The archive's own refusals speak of a file that the owner chose.
    throw cause instanceof Refusal ? new Refusal('backupFailedCheck', {}, { cause }) : cause;
  }
}

/** Makes a backup in the outbox, and gives its name. Records that a restore would refuse get none. */
export const createBackupFile = defineLongJob(
  'owner',
  async (db, fileStore, { madeAt, preferences, report = ignoreProgress }) => {
    const archive = { folder: OUTBOX, name: backupFileName(madeAt), madeAt, preferences };
    await clearFolder(fileStore, OUTBOX);
    try {
      await takeSnapshot(db, fileStore, progressRange(report, 0, 0.1));
      const snapshot = await checkSnapshot(fileStore, progressRange(report, 0.12, 0.3));
      await saveArchive(fileStore, snapshot, archive, progressRange(report, 0.3, 1));
      return archive.name;
    } finally {
      await fileStore.remove(STAGING, SNAPSHOT);
    }
  },
);

/** Zips the databases that were set aside, with `others` as `[name, bytes]`. Gives its name in the outbox. */
export async function zipUnreadableFiles(fileStore, others, report) {
  const name = 'Qalamdan-unreadable.zip';
  const setAside = await readFiles(
    fileStore,
    UNREADABLE,
    await fileStore.list(UNREADABLE),
    ignoreProgress,
  );
  await fileStore.write(OUTBOX, name, await zipPieces([...others, ...setAside], report));
  return name;
}

// Making a backup. These jobs need the gate's turn but no transaction, so they run as reads.
import { OUTBOX, PHOTOS, SET_ASIDE, STAGING, sweep } from '../../db/fileStore.js';
import { eachReported, stretch, unreported } from '../../lib/progress.js';
import { Refusal } from '../../rules/refusal.js';
import { readAcademy } from '../settings/academy.js';
import { openArchive, packArchive } from './archive.js';
import { countRows, readPhotoNames } from './contents.js';
import { stageRecords } from './staging.js';
import { zipPieces } from './zip.js';

async function readFiles(vault, folder, names, report) {
  const files = [];
  await eachReported(names, report, async (name) =>
    files.push([name, await vault.read(folder, name)]),
  );
  return files;
}

// A function of its own, so that its bytes can be freed before the archive is read back.
async function writeArchive(db, vault, { folder, name, madeAt, preferences }, report) {
  const onPhone = new Set(await vault.list(PHOTOS));
  const names = (await readPhotoNames(db)).filter((photo) => onPhone.has(photo));
  const photos = await readFiles(vault, PHOTOS, names, stretch(report, 0, 0.15));
  const manifest = {
    madeAt,
    academy: (await readAcademy(db)).name,
    counts: await countRows(db),
    photos: photos.length,
    preferences,
  };
  await report(0.2);
  const records = await vault.snapshot(db);
  await report(0.5);
  const pieces = await packArchive({ manifest, records, photos }, stretch(report, 0.5, 0.9));
  await vault.write(folder, name, pieces);
  await report(1);
}

/** Writes an archive as `name` in `folder`, and gives it as read back from there. */
export async function archiveBooks(db, vault, archive, report) {
  await writeArchive(db, vault, archive, stretch(report, 0, 0.7));
  const readBack = await openArchive(await vault.read(archive.folder, archive.name));
  await report(1);
  return readBack;
}

/** Refusals speak of a file that the owner chose. For one that the app just made, `code` does. */
export function asOwnFault(cause, code) {
  return cause instanceof Refusal ? new Refusal(code, {}, { cause }) : cause;
}

/**
 * Makes a backup in the outbox, puts it through a restore's checks, and gives its name. `madeAt`
 * is the local time, as 'YYYY-MM-DD HH:mm'.
 */
export async function makeBackup(db, vault, { madeAt, preferences, report = unreported }) {
  const name = `Qalamdan-${madeAt.replace(' ', '-').replace(':', '')}.zip`;
  const archive = { folder: OUTBOX, name, madeAt, preferences };
  await sweep(vault, OUTBOX);
  try {
    const readBack = await archiveBooks(db, vault, archive, stretch(report, 0, 0.5));
    await (await stageRecords(vault, readBack, stretch(report, 0.5, 1))).close();
    return name;
  } catch (error) {
    await sweep(vault, OUTBOX);
    throw asOwnFault(error, 'backupFailedCheck');
  } finally {
    await sweep(vault, STAGING);
  }
}

/** Puts the databases that would not open in the outbox as one zip, and gives its name. */
export async function packSetAside(vault, report) {
  const name = 'Qalamdan-unreadable.zip';
  const files = await readFiles(vault, SET_ASIDE, await vault.list(SET_ASIDE), unreported);
  await vault.write(OUTBOX, name, await zipPieces(files, report));
  return name;
}

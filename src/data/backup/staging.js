// Unpacks a backup or a copy apart from the records, and makes sure that it can be trusted.
import { v4 as uuid } from 'uuid';
import {
  COPIES,
  OLD_PHOTOS,
  PHOTOS,
  STAGING,
  clearFolder,
  withConnection,
} from '../../db/fileStore.js';
import { SCHEMA_VERSION, readSchemaVersion, upgradeSchema } from '../../db/migrate.js';
import { countRows } from '../../db/tableChecks.js';
import { eachWithProgress, ignoreProgress, progressRange } from '../../lib/progress.js';
import { checkBackupSize } from '../../rules/backup.js';
import { Refusal } from '../../rules/refusal.js';
import { openArchive } from './archive.js';
import { checkDatabase } from './checks.js';
import { readPhotoNames, readRecordCounts } from './contents.js';
import { damagedUnless, isDamage } from './damage.js';
import { readOwnSchema } from './ownSchema.js';
import { isDerived, rebuildDatabase } from './repair.js';

/** Opens the database as it is if it is sound, and otherwise with its rows put into our own schema. */
async function openSound(fileStore, pieces, report) {
  const connection = await fileStore.stage(pieces);
  try {
    if ((await readSchemaVersion(connection)) > SCHEMA_VERSION) throw new Refusal('backupNewer');
    await checkDatabase(connection, fileStore, progressRange(report, 0.05, 0.7));
    return connection;
  } catch (error) {
    return withConnection(connection, () => {
      if (!isDamage(error)) throw error;
      return rebuildDatabase(connection, fileStore, progressRange(report, 0.7, 1));
    });
  }
}

async function checkCounts(connection, fileStore, expected) {
  const { tables } = await readOwnSchema(fileStore, await readSchemaVersion(connection));
  const counts = await countRows(connection);
  const agrees = ({ name }) => counts[name] === (expected[name] ?? counts[name]);
  damagedUnless(
    counts.Academy === 1 && tables.every((table) => isDerived(table) || agrees(table)),
    'lostRows',
  );
}

async function countMissingPhotos(connection, fileStore) {
  const folders = await Promise.all(
    [PHOTOS, OLD_PHOTOS, STAGING].map((folder) => fileStore.list(folder)),
  );
  const atHand = new Set(folders.flat());
  return (await readPhotoNames(connection)).filter((name) => !atHand.has(name)).length;
}

async function stage(fileStore, { manifest, records, photos }, report) {
  let connection;
  try {
    const pieces = await records.read(progressRange(report, 0, 0.3));
    connection = await openSound(fileStore, pieces, progressRange(report, 0.3, 0.8));
    await checkCounts(connection, fileStore, manifest.counts);
    await upgradeSchema(connection, { report: progressRange(report, 0.8, 0.9) });
    await eachWithProgress(photos, progressRange(report, 0.9, 1), async ({ name, read }) =>
      fileStore.write(STAGING, name, await read()),
    );
    // The stamp travels in the database's header, and shows after a crash whether it arrived.
    const stamp = 1 + parseInt(uuid().slice(0, 7), 16);
    await connection.script(`PRAGMA application_id = ${stamp}`);
    const missingPhotos = Math.max(
      manifest.photos - photos.length,
      await countMissingPhotos(connection, fileStore),
    );
    return {
      connection,
      stamp,
      manifest,
      missingPhotos,
      outline: await readRecordCounts(connection),
    };
  } catch (cause) {
    await deleteStaged(fileStore, { connection });
    if (!isDamage(cause)) throw cause;
    throw new Refusal(
      cause.values?.check === 'wrongSums' ? 'backupUnbalanced' : 'backupDamaged',
      {},
      { cause },
    );
  }
}

/**
 * Unpacks and checks `file` (`{ size, read }`). Gives the staged backup, at this version's schema:
 * its `connection`, `manifest`, `outline`, `missingPhotos` and `stamp`. Pass it to `deleteStaged`.
 */
export async function stageBackup(fileStore, file, report = ignoreProgress) {
  checkBackupSize(file.size);
  const archive = await openArchive(await file.read(progressRange(report, 0, 0.05)));
  return stage(fileStore, archive, progressRange(report, 0.05, 1));
}

/** The same for one of the phone's own copies. */
export function stageCopy(fileStore, { name, madeAt, preferences = {} }, report = ignoreProgress) {
  const records = { read: async (reportRead) => [await fileStore.read(COPIES, name, reportRead)] };
  const manifest = { madeAt, preferences, counts: {}, photos: 0 };
  return stage(fileStore, { manifest, records, photos: [] }, report).catch((cause) => {
    const damaged = ['backupDamaged', 'backupUnbalanced'].includes(cause.code);
    throw damaged ? new Refusal('copyDamaged', {}, { cause }) : cause;
  });
}

export async function deleteStaged(fileStore, { connection }) {
  await connection?.close();
  await clearFolder(fileStore, STAGING);
}

// The files of the automatic copies. A copy is `{ name, madeAt, reason, size, outline }`.
import { v4 as uuid } from 'uuid';
import { COPIES, OLD_PHOTOS, STAGING, withConnection } from '../../db/fileStore.js';
import { readSchemaVersion } from '../../db/migrate.js';
import { readDatabaseSize, readPhotoNames, readRecordCounts } from './contents.js';
import { unlessDamaged } from './damage.js';
import { readPaymentsNotIn } from './lostPayments.js';
import { SNAPSHOT } from './snapshot.js';

const COPY_NAME = /^(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)-(\w+)-\w+\.db$/;

/** Null if the copy has been damaged or emptied. */
function readCopy(fileStore, name, read) {
  return unlessDamaged(
    withConnection(fileStore.openDatabase(COPIES, name), async (connection) =>
      (await readSchemaVersion(connection)) > 0 ? read(connection) : null,
    ),
  );
}

/** Makes a copy of the checked snapshot, by moving it. */
export async function keepSnapshot(fileStore, { outline, size }, { madeAt, reason }) {
  const name = `${madeAt.replace(' ', '-').replace(':', '')}-${reason}-${uuid().slice(0, 8)}.db`;
  await fileStore.move(STAGING, SNAPSHOT, COPIES, name);
  return { name, madeAt, reason, size, outline };
}

/** The copies that are on the phone, newest first: those `listed`, and any that the list has missed. */
export async function findCopies(fileStore, listed) {
  const names = await fileStore.list(COPIES);
  const copies = listed.filter(({ name }) => names.includes(name));
  for (const name of names.sort()) {
    const [, day, hour, minute, reason] = name.match(COPY_NAME) ?? [];
    if (!day || listed.some((copy) => copy.name === name)) continue;
    const found = await readCopy(fileStore, name, async (connection) => ({
      outline: await readRecordCounts(connection),
      size: await readDatabaseSize(connection),
    }));
    const madeAt = `${day} ${hour}:${minute}`;
    if (found)
      copies.unshift({ name, madeAt, reason, ...found, irreplaceable: reason === 'restore' });
  }
  return copies;
}

/** Whether the copy has a payment that `other` lacks. */
export async function hasPaymentsNotIn(fileStore, { name }, other) {
  const lost = await readCopy(fileStore, name, (connection) =>
    readPaymentsNotIn(connection, other),
  );
  return lost?.count > 0;
}

/** Deletes the old photos that none of the `copies` uses. */
export async function deleteUnusedPhotos(fileStore, copies) {
  const unused = new Set(await fileStore.list(OLD_PHOTOS));
  for (const { name } of copies) {
    if (unused.size === 0) return;
    (await readCopy(fileStore, name, readPhotoNames))?.forEach((photo) => unused.delete(photo));
  }
  for (const photo of unused) await fileStore.remove(OLD_PHOTOS, photo);
}

/** What has been added since each of the copies with these `outlines`; null for another academy's. */
export async function readAddedSince(db, outlines) {
  const here = await readRecordCounts(db);
  const added = [];
  for (const outline of outlines) {
    const later = await db.first(
      'SELECT count(DISTINCT receiptNo) AS payments, total(amount) AS amount FROM Payment WHERE receiptNo >= ?',
      [outline.nextReceiptNo],
    );
    const more = (what) => Math.max(0, here[what] - outline[what]);
    // After an Undo, the records also have earlier receipts that the copy lacks.
    const payments = more('payments') > later.payments ? { payments: more('payments') } : later;
    const others = ['students', 'registers', 'tests', 'expenses'].map((what) => [what, more(what)]);
    added.push(outline.uuid === here.uuid ? { ...payments, ...Object.fromEntries(others) } : null);
  }
  return added;
}

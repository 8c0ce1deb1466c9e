// Academies and archives for the tests of backup and restore, and every way an archive goes bad.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import JSZip from 'jszip';
import { openMemoryStore } from '../../dev/nodeDatabase.js';
import { openFileVault } from '../../dev/nodeFileStore.js';
import { keepRegister } from '../../src/data/attendance/registers.js';
import { makeBackup } from '../../src/data/backup/create.js';
import { keepMarks, setTest } from '../../src/data/exams/tests.js';
import { keepExpense } from '../../src/data/expenses/expenses.js';
import { amendStudent } from '../../src/data/students/students.js';
import { OUTBOX, PHOTOS } from '../../src/db/fileStore.js';
import { aClass, aPayment, aStudent, booksAfter, everyRow } from './academy.js';

export const ALBUM = {
  'ali.jpg': fs.readFileSync('assets/cartoons/16.png'),
  'sana.jpg': fs.readFileSync('assets/cartoons/08.png'),
};

/** Three students, with photos, a family's receipt, a charge and a refund. Sana owes Rs 1,000. */
export async function smallAcademy(store = undefined) {
  const phone = '0300-0000001';
  const books = await booksAfter(
    [
      aClass(),
      aStudent('Ali', { phone }),
      aStudent('Sana', { phone }),
      aStudent('عمر'),
      aPayment('Ali', 3000, { family: true }),
      { do: 'charge', student: 'عمر', name: 'Notes', amount: 400 },
      aPayment('عمر', 3400, { method: 'bank' }),
      { do: 'refund', student: 'عمر', amount: 300 },
    ],
    store,
  );
  await books.write(async (db) => {
    await amendStudent(db, 1, { photoUri: 'ali.jpg' });
    await amendStudent(db, 2, { photoUri: 'sana.jpg' });
    await keepRegister(db, 1, db.today, { 1: 'present', 2: 'absent', 3: 'leave' });
    const testId = await setTest(db, {
      title: 'Algebra',
      classId: 1,
      date: db.today,
      maxMarks: 50,
    });
    await keepMarks(db, testId, { 1: '40', 3: '37.5' });
    await keepExpense(db, { category: 'rent', amount: 1500 });
  });
  return books;
}

export function temporaryFolder() {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'qalamdan-vault-'));
}

/** The bytes of a backup of `books`, made at nine in the morning of its day. */
export async function archiveOf(books, { photos = ALBUM, ...preferences } = {}) {
  const root = temporaryFolder();
  const vault = openFileVault(root);
  try {
    for (const [name, bytes] of Object.entries(photos)) await vault.write(PHOTOS, name, [bytes]);
    const name = await books.read(makeBackup, vault, {
      madeAt: `${books.today} 09:00`,
      preferences,
    });
    return Buffer.from(await vault.read(OUTBOX, name));
  } finally {
    fs.rmSync(root, { recursive: true });
  }
}

/** An archive's `manifest`, `rows` and `photos`, read without the app's help. */
export async function contentsOf(archive) {
  const zip = await JSZip.loadAsync(archive);
  const store = openMemoryStore(await zip.file('records.db').async('nodebuffer'));
  const photos = {};
  for (const entry of zip.file(/^photos\//))
    photos[path.basename(entry.name)] = await entry.async('nodebuffer');
  const manifest = JSON.parse(await zip.file('qalamdan.json').async('string'));
  return { manifest, photos, rows: await everyRow(store).finally(store.close) };
}

/** The files in a folder, by name. */
export function filesIn(folder) {
  const names = fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  return Object.fromEntries(names.map((name) => [name, fs.readFileSync(path.join(folder, name))]));
}

/** The archive with `change` made to its zip, and checksums that agree. */
export async function rezipped(archive, change, compression = 'STORE') {
  const zip = await JSZip.loadAsync(archive);
  await change(zip);
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

export function withManifest(archive, changes) {
  return rezipped(archive, async (zip) => {
    const { manifest } = await contentsOf(archive);
    zip.file('qalamdan.json', JSON.stringify({ ...manifest, ...changes }));
  });
}

export function afterSql(archive, sql) {
  return rezipped(archive, async (zip) => {
    const store = openMemoryStore(await zip.file('records.db').async('nodebuffer'));
    await store.script(sql);
    zip.file('records.db', store.database.serialize());
    await store.close();
  });
}

export function flipped(archive, at, bits = 1) {
  const copy = Buffer.from(archive);
  copy[at] ^= bits;
  return copy;
}

// Says in the zip's directory that its last entry unpacks to 600 MB.
function overstated(archive) {
  const copy = Buffer.from(archive);
  copy.writeUInt32LE(600e6, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}

/** For each refusal: how a good archive comes to earn it, and what the owner is told. */
export const BAD_FILES = {
  backupEmpty: [() => Buffer.alloc(0), /file is empty/],
  backupNotZip: [() => ALBUM['ali.jpg'], /not a backup/],
  backupForeign: [
    () => new JSZip().file('manifest.json', '{}').generateAsync({ type: 'nodebuffer' }),
    /not made by Qalamdan/,
  ],
  backupCutOff: [(archive) => archive.subarray(0, 50_000), /Only part of this backup/],
  backupDamaged: [(archive) => flipped(archive, 50_000), /backup is damaged/],
  backupNewer: [(archive) => withManifest(archive, { format: 2 }), /newer version/],
  backupUnbalanced: [
    (archive) => afterSql(archive, 'UPDATE Payment SET amount = amount + 100'),
    /do not add up/,
  ],
  backupTooLarge: [overstated, /more than 500 MB/],
};

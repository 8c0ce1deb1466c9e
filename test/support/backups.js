// Academies and archives for the tests of backup and restore, and every way an archive goes bad.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import JSZip from 'jszip';
import { openNodeConnection } from '../../dev/nodeDatabase.js';
import { openNodeFileStore } from '../../dev/nodeFileStore.js';
import { saveRegister } from '../../src/data/attendance/registers.js';
import { createBackupFile } from '../../src/data/backup/create.js';
import { createTest, saveTestMarks } from '../../src/data/exams/tests.js';
import { saveExpense } from '../../src/data/expenses/expenses.js';
import { updateStudentDetails } from '../../src/data/students/students.js';
import { OUTBOX, PHOTOS } from '../../src/db/fileStore.js';
import { defineWrite } from '../../src/db/jobs.js';
import { aClass, aPayment, aStudent, databaseAfter, everyRow } from './academy.js';

export const PHOTO_FOLDER = {
  'ali.jpg': fs.readFileSync('assets/cartoons/16.png'),
  'sana.jpg': fs.readFileSync('assets/cartoons/08.png'),
};

/** Three students, with photos, a family's receipt, a charge and a refund. Sana owes Rs 1,000. */
export async function smallAcademy(connection = undefined) {
  const phone = '0300-0000001';
  const gate = await databaseAfter(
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
    connection,
  );
  const addOtherRecords = defineWrite('desk', async (db) => {
    await updateStudentDetails(db, 1, { photoUri: 'ali.jpg' });
    await updateStudentDetails(db, 2, { photoUri: 'sana.jpg' });
    await saveRegister(db, 1, db.today, { 1: 'present', 2: 'absent', 3: 'leave' });
    const testId = await createTest(db, {
      title: 'Algebra',
      classId: 1,
      date: db.today,
      maxMarks: 50,
    });
    await saveTestMarks(db, testId, { 1: '40', 3: '37.5' });
    await saveExpense(db, { category: 'rent', amount: 1500 });
  });
  await gate.write(addOtherRecords);
  return gate;
}

export function temporaryFolder() {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'qalamdan-files-'));
}

/** The bytes of a backup of `gate`, made at nine in the morning of its day. */
export async function archiveOf(gate, { photos = PHOTO_FOLDER, ...preferences } = {}) {
  const root = temporaryFolder();
  const fileStore = openNodeFileStore(root);
  try {
    for (const [name, bytes] of Object.entries(photos))
      await fileStore.write(PHOTOS, name, [bytes]);
    const name = await gate.longJob(createBackupFile, fileStore, {
      madeAt: `${gate.today} 09:00`,
      preferences,
    });
    return Buffer.from(await fileStore.read(OUTBOX, name));
  } finally {
    fs.rmSync(root, { recursive: true });
  }
}

/** Every row of the database with these bytes. */
export function rowsOf(database) {
  const connection = openNodeConnection(database);
  return everyRow(connection).finally(connection.close);
}

const PAGE_BYTES = 4096;

/** A database's bytes with one page, counted from 1, zeroed. */
export function withZeroedPage(database, page) {
  return Buffer.from(database).fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);
}

/** The bytes of the gate's database, with the first page of a table or an index zeroed. */
export async function withBroken({ connection }, name) {
  const { rootpage } = await connection.first('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    name,
  ]);
  return withZeroedPage(connection.database.serialize(), rootpage);
}

/** An archive's `manifest`, `rows` and `photos`, read without the app's help. */
export async function contentsOf(archive) {
  const zip = await JSZip.loadAsync(archive);
  const photos = {};
  for (const entry of zip.file(/^photos\//))
    photos[path.basename(entry.name)] = await entry.async('nodebuffer');
  const manifest = JSON.parse(await zip.file('qalamdan.json').async('string'));
  return { manifest, photos, rows: await rowsOf(await zip.file('records.db').async('nodebuffer')) };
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
    const connection = openNodeConnection(await zip.file('records.db').async('nodebuffer'));
    await connection.script(sql);
    zip.file('records.db', connection.database.serialize());
    await connection.close();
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
  backupNotZip: [() => PHOTO_FOLDER['ali.jpg'], /not a backup/],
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

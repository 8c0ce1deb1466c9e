// Backup and restore under Node, on databases and archives in a real folder.
import fs from 'node:fs';
import path from 'node:path';
import { openNodeConnection, openNodeDatabase } from '../../../dev/nodeDatabase.js';
import { fileAt, openNodeFileStore } from '../../../dev/nodeFileStore.js';
import { describeLedgers } from '../../../dev/replay/history.js';
import { seededRandom } from '../../../dev/sample/random.js';
import { readPaymentsSinceBackup } from '../../../src/data/backup/contents.js';
import { createBackupFile } from '../../../src/data/backup/create.js';
import { readSchemaText } from '../../../src/data/backup/ownSchema.js';
import { compareWithStaged, replaceDatabase } from '../../../src/data/backup/restore.js';
import { deleteStaged, stageBackup } from '../../../src/data/backup/staging.js';
import { deletePayment } from '../../../src/data/payments/corrections.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { createStudentWithCharge } from '../../../src/data/students/students.js';
import { OUTBOX, PHOTOS, STAGING } from '../../../src/db/fileStore.js';
import { upgradeSchema } from '../../../src/db/migrate.js';
import { TODAY, everyRow, sampleDatabase } from '../../support/academy.js';
import {
  BAD_FILES,
  PHOTO_FOLDER,
  afterSql,
  archiveOf,
  contentsOf,
  filesIn,
  flipped,
  rezipped,
  smallAcademy,
  temporaryFolder,
  withBroken,
  withManifest,
} from '../../support/backups.js';

jest.mock('../../../src/db/migrate.js', () => {
  const actual = jest.requireActual('../../../src/db/migrate.js');
  return { ...actual, upgradeSchema: jest.fn(actual.upgradeSchema) };
});

const LABEL = { madeAt: `${TODAY} 15:04`, preferences: { language: 'ur' } };

let archive, original, root, fileStore, gate;

beforeAll(async () => {
  const source = await smallAcademy();
  [archive, original] = [await archiveOf(source), await source.read(everyRow)];
});

beforeEach(async () => {
  root = temporaryFolder();
  fileStore = openNodeFileStore(root);
  gate = await openNodeDatabase({
    today: TODAY,
    connection: openNodeConnection(path.join(root, 'live.db')),
  });
});

afterEach(async () => {
  await gate.close();
  fs.rmSync(root, { recursive: true });
});

function asFile(bytes) {
  return { size: bytes.length, read: async () => new Uint8Array(bytes) };
}

async function whileStaged(file, work) {
  const staged = await stageBackup(fileStore, file);
  return work(staged).finally(() => deleteStaged(fileStore, staged));
}

function restore(bytes) {
  return whileStaged(asFile(bytes), (staged) => gate.longJob(replaceDatabase, fileStore, staged));
}

/** The file store of a phone whose storage quietly changes a byte of what is written to `folder`. */
function spoilWritesTo(folder) {
  const { write } = fileStore;
  fileStore.write = (to, name, pieces) =>
    write(to, name, to === folder ? [flipped(Buffer.concat(pieces), 9000)] : pieces);
}

describe('a backup', () => {
  test('is one dated file with its counts, the preferences and the photos in use', async () => {
    await restore(archive);
    await fileStore.write(PHOTOS, 'nobody.jpg', [PHOTO_FOLDER['ali.jpg']]);
    const name = await gate.longJob(createBackupFile, fileStore, LABEL);
    expect(name).toBe('Qalamdan-2027-03-10-1504.zip');
    expect(await contentsOf(await fileStore.read(OUTBOX, name))).toEqual({
      manifest: {
        ...LABEL,
        format: 1,
        academy: 'Roshni Academy',
        photos: 2,
        counts: expect.objectContaining({ Student: 3, Receipt: 2, Payment: 3, Refund: 1 }),
      },
      photos: PHOTO_FOLDER,
      rows: original,
    });
    expect(await fileStore.list(STAGING)).toEqual([]);
  });

  test.each([
    ['does not read back as it was written', () => spoilWritesTo(OUTBOX), 'backupFailedCheck'],
    [
      'has wrong totals',
      () => gate.connection.run('UPDATE FeeMonth SET paid = 0'),
      'recordsDamaged',
    ],
  ])('that %s is never called done', async (title, spoil, code) => {
    await restore(archive);
    await spoil();
    await expect(gate.longJob(createBackupFile, fileStore, LABEL)).rejects.toThrow(code);
    expect(await fileStore.list(OUTBOX)).toEqual([]);
  });

  test('and its check each show progress that only rises, to the end', async () => {
    const [making, checking] = [[], []];
    const source = await sampleDatabase({ months: 10 });
    const report = (share) => making.push(share);
    const name = await source.longJob(createBackupFile, fileStore, { ...LABEL, report });
    const file = fileAt(fileStore.locate(OUTBOX, name));
    await deleteStaged(
      fileStore,
      await stageBackup(fileStore, file, (share) => checking.push(share)),
    );
    for (const shares of [making, checking]) {
      expect(shares).toEqual([...shares].sort((a, b) => a - b));
      expect(new Set(shares).size).toBeGreaterThan(5);
      expect(shares.at(-1)).toBe(1);
    }
  });
});

describe('a restore', () => {
  test('brings back every table and every photo', async () => {
    await restore(archive);
    expect(await gate.read(everyRow)).toEqual(original);
    expect(filesIn(fileStore.locate(PHOTOS))).toEqual(PHOTO_FOLDER);
  });

  test('opens the archive kept from format 1', async () => {
    await restore(fs.readFileSync('test/cases/backup/format-1.zip'));
    expect(await gate.read(describeLedgers)).toEqual({
      students: {
        Ali: { lines: ['2027-03 2000/2000 paid'], credit: 0, owes: 0, overdue: 0 },
        Sana: { lines: ['2027-03 1000/2000 partial'], credit: 0, owes: 1000, overdue: 0 },
        عمر: {
          lines: ['2027-03 2000/2000 paid', '2027-03 Notes 400/400 paid'],
          credit: 700,
          owes: 0,
          overdue: 0,
        },
      },
      receipts: [1, 2],
      collected: { '2027-03-10 cash': 2700, '2027-03-10 bank': 3400 },
    });
    expect(await fileStore.list(PHOTOS)).toEqual(['ali.jpg', 'sana.jpg']);
  });

  test.each([
    new TypeError('undefined is not a function'),
    new Error('malformed JSON'),
    new Error('database or disk is full'),
  ])('does not blame the backup for an error of ours or the phone’s: %s', async (error) => {
    upgradeSchema.mockRejectedValueOnce(error);
    await expect(restore(archive)).rejects.toBe(error);
    expect(await fileStore.list(STAGING)).toEqual([]);
  });

  test('takes a backup that was zipped again, or has lost a photo', async () => {
    const short = await rezipped(
      archive,
      (zip) => zip.remove('photos/ali.jpg').folder('photos'),
      'DEFLATE',
    );
    const countMissing = (bytes) =>
      whileStaged(asFile(bytes), async (staged) => staged.missingPhotos);
    expect([await countMissing(archive), await countMissing(short)]).toEqual([0, 1]);
    await restore(short);
    expect(await gate.read(everyRow)).toEqual(original);
    expect(await fileStore.list(PHOTOS)).toEqual(['sana.jpg']);
    await expect(gate.longJob(createBackupFile, fileStore, LABEL)).resolves.toBeDefined();
  });

  test('names the payments that would be lost, a family’s as one', async () => {
    await restore(archive);
    gate.today = '2027-04-02';
    await gate.write(createPayment, [1, 2], { amount: 5000 });
    await gate.write(createPayment, [3], { amount: 200 });
    const { lost } = await whileStaged(asFile(archive), (staged) =>
      gate.longJob(compareWithStaged, staged),
    );

    expect(lost).toEqual({
      count: 2,
      total: 5200_00,
      newest: [
        { receiptNo: 4, date: '2027-04-02', amount: 200_00, names: ['عمر'] },
        { receiptNo: 3, date: '2027-04-02', amount: 5000_00, names: ['Ali', 'Sana'] },
      ],
    });
    expect(await gate.read(readPaymentsSinceBackup, { fromReceiptNo: 3 })).toMatchObject({
      payments: 2,
    });
  });

  test('of an older backup gives no receipt number twice, even a deleted one', async () => {
    await restore(archive);
    await gate.write(createPayment, [2], { amount: 100 });
    await gate.write(deletePayment, await gate.write(createPayment, [2], { amount: 100 }));
    await restore(archive);
    expect(await gate.write(createPayment, [2], { amount: 100 })).toBe(5);
  });

  test('past 30 students is whole on the free plan, and blocks only new ones', async () => {
    const source = await sampleDatabase({ students: 40, months: 1 });
    gate.pro = false;
    await restore(await archiveOf(source));
    expect(await gate.read(everyRow)).toEqual(await source.read(everyRow));
    await gate.write(createPayment, [40], { amount: 100 });
    await expect(
      gate.write(createStudentWithCharge, { name: 'New', joinDate: TODAY }),
    ).rejects.toThrow('freeLimit');
  });

  test.each([
    [
      'a trigger added',
      'CREATE TRIGGER wipe AFTER UPDATE ON Academy BEGIN DELETE FROM Payment; END',
    ],
    ['a trigger missing', 'DROP TRIGGER Allocation_added'],
    ['a view added', 'CREATE VIEW Extra AS SELECT 1'],
    [
      'a view changed',
      'DROP VIEW StudentCredit; CREATE VIEW StudentCredit AS SELECT 0 AS studentId, 9 AS balance',
    ],
    ['a view missing', 'DROP VIEW OpenDue'],
    ['an index added', 'CREATE UNIQUE INDEX once ON Payment (studentId)'],
    ['an index missing', 'DROP INDEX FeeMonth_open'],
    ['a table added', 'CREATE TABLE "Ex""tra" (id)'],
    ['a table of totals missing', 'DROP TABLE ClassPaid'],
    ['larger pages', 'PRAGMA page_size = 8192; VACUUM'],
    ['a low receipt counter', 'UPDATE Academy SET nextReceiptNo = 1, lastIssuedNo = 0'],
  ])('of a backup with %s puts its rows into our own schema', async (title, sql) => {
    const ours = await readSchemaText(gate.connection);
    await restore(await afterSql(archive, sql));
    expect(await readSchemaText(gate.connection)).toBe(ours);
    expect(await gate.read(everyRow)).toEqual(original);
    expect(await gate.write(createPayment, [2], { amount: 100 })).toBe(3);
  });
});

describe('a file that cannot be trusted', () => {
  const withRecords = (change) =>
    rezipped(archive, async (zip) =>
      zip.file('records.db', change(await zip.file('records.db').async('nodebuffer'))),
    );

  async function expectRefusal(bytes, code) {
    await expect(restore(await bytes)).rejects.toThrow(code);
    expect(await fileStore.list(STAGING)).toEqual([]);
    expect(await fileStore.list(PHOTOS)).toEqual([]);
    expect((await gate.read(everyRow)).Academy).toEqual([]);
  }

  test.each(Object.keys(BAD_FILES))('is refused as %s', (code) =>
    expectRefusal(BAD_FILES[code][0](archive), code),
  );

  test.each([
    ['no database', () => rezipped(archive, (zip) => zip.remove('records.db'))],
    ['an empty database', () => withRecords(() => '')],
    ['a database that is none', () => withRecords(() => PHOTO_FOLDER['ali.jpg'])],
    [
      'a broken page',
      async () => {
        const broken = await withBroken(await smallAcademy(), 'Payment');
        return withRecords(() => broken);
      },
    ],
    ...[
      'DROP TABLE Template',
      'DROP TABLE Expense; CREATE VIEW Expense AS SELECT 1 AS id',
      'ALTER TABLE Expense DROP COLUMN note',
      `UPDATE Receipt SET parts = '{'`,
      `UPDATE Receipt SET parts = '[7]'`,
      `UPDATE ClassGroup SET days = '"Monday"'`,
      `UPDATE ClassGroup SET startTime = 'noon'`,
      `UPDATE Payment SET date = '2027-02-30'`,
      `UPDATE Student SET joinDate = 'soon'`,
      `UPDATE FeePlan SET billedThrough = '2027-13'`,
      `UPDATE Academy SET lastUsedOn = ''`,
      `UPDATE Academy SET country = 'XX'`,
      `UPDATE Student SET photoUri = '../SQLite/qalamdan.db'`,
      'UPDATE AttendanceRecord SET date = 5',
    ].map((sql) => [sql, () => afterSql(archive, sql)]),
    [
      'no academy',
      () =>
        afterSql(archive, 'DELETE FROM Academy').then((bytes) =>
          withManifest(bytes, { counts: {} }),
        ),
    ],
    ['fewer records than it says', () => afterSql(archive, 'DELETE FROM Expense')],
    [
      'marks of no student',
      () =>
        afterSql(archive, 'PRAGMA foreign_keys = OFF; UPDATE Mark SET studentId = studentId + 9'),
    ],
    [
      'a file of an unknown name',
      () => rezipped(archive, (zip) => zip.file('photos/../x.db', 'x')),
    ],
    ['a manifest with no date', () => withManifest(archive, { madeAt: null })],
  ])('with %s is called damaged', (title, spoil) => expectRefusal(spoil(), 'backupDamaged'));

  test('with a newer database asks for an update', () =>
    expectRefusal(afterSql(archive, 'PRAGMA user_version = 999'), 'backupNewer'));

  test('past the limit is not even read', async () => {
    const read = jest.fn();
    await expect(stageBackup(fileStore, { size: 501e6, read })).rejects.toThrow('backupTooLarge');
    expect(read).not.toHaveBeenCalled();
  });

  test('each of 200 corruptions is refused, or restores exactly the original', async () => {
    const random = seededRandom(1);
    // Most of an archive is under a checksum, so most blows go to the headers, which are not.
    const headers = [...archive.toString('latin1').matchAll(/PK[^\w\s]{2}/g)].map(
      ({ index }) => index,
    );
    const spot = () =>
      random.happens(0.3)
        ? random.upTo(archive.length)
        : Math.min(archive.length - 1, random.pick(headers) + random.upTo(62));
    const blows = [
      (at) => flipped(archive, at, 1 << random.upTo(8)),
      (at) => flipped(flipped(archive, at, 255), spot(), 16),
      (at) => Buffer.from(archive).fill(0, at, Math.min(archive.length, at + 1 + random.upTo(12))),
      (at) =>
        Buffer.concat([
          archive.subarray(0, at),
          archive.subarray(at + random.pick([-9, 1, 9, 1e9])),
        ]),
    ];
    const outcomes = new Set();
    for (let round = 0; round < 200; round += 1) {
      const refusal = await restore(random.pick(blows)(spot())).catch((error) => error);
      outcomes.add(refusal ? refusal.name : 'restored');
      if (refusal) continue;
      expect(await gate.read(everyRow)).toEqual(original);
      expect(filesIn(fileStore.locate(PHOTOS))).toEqual(PHOTO_FOLDER);
      await gate.connection.run('DELETE FROM Expense');
      fs.rmSync(fileStore.locate(PHOTOS), { recursive: true });
    }
    expect(outcomes).toEqual(new Set(['Refusal', 'restored']));
  });
});

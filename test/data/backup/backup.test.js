// Backup and restore under Node, on databases and archives in a real folder.
import fs from 'node:fs';
import path from 'node:path';
import { openDesk, openMemoryStore } from '../../../dev/nodeDatabase.js';
import { fileAt, openFileVault } from '../../../dev/nodeFileStore.js';
import { describeBooks } from '../../../dev/replay/history.js';
import { seededChance } from '../../../dev/sample/random.js';
import { readUncopied } from '../../../src/data/backup/contents.js';
import { makeBackup } from '../../../src/data/backup/create.js';
import {
  compareWithStaged,
  dropStaged,
  replaceBooks,
  stageBackup,
} from '../../../src/data/backup/restore.js';
import { removePayment, takePayment } from '../../../src/data/payments/payments.js';
import { admitStudent } from '../../../src/data/students/students.js';
import { OUTBOX, PHOTOS, SAFETY, STAGING } from '../../../src/db/fileStore.js';
import { upgradeSchema } from '../../../src/db/migrate.js';
import { TODAY, everyRow, sampleBooks } from '../../support/academy.js';
import {
  ALBUM,
  BAD_FILES,
  afterSql,
  archiveOf,
  contentsOf,
  filesIn,
  flipped,
  rezipped,
  smallAcademy,
  temporaryFolder,
  withManifest,
} from '../../support/backups.js';

jest.mock('../../../src/db/migrate.js', () => {
  const actual = jest.requireActual('../../../src/db/migrate.js');
  return { ...actual, upgradeSchema: jest.fn(actual.upgradeSchema) };
});

const LABEL = { madeAt: `${TODAY} 15:04`, preferences: { language: 'ur' } };

let archive, original, root, vault, desk;

beforeAll(async () => {
  const books = await smallAcademy();
  [archive, original] = [await archiveOf(books), await books.read(everyRow)];
});

beforeEach(async () => {
  root = temporaryFolder();
  vault = openFileVault(root);
  desk = await openDesk({ today: TODAY, store: openMemoryStore(path.join(root, 'live.db')) });
});

afterEach(async () => {
  await desk.close();
  fs.rmSync(root, { recursive: true });
});

function asFile(bytes) {
  return { size: bytes.length, read: async () => new Uint8Array(bytes) };
}

async function whileStaged(file, work) {
  const staged = await stageBackup(vault, file);
  return work(staged).finally(() => dropStaged(vault, staged));
}

function restore(bytes, safetyCopy = null) {
  return whileStaged(asFile(bytes), (staged) =>
    desk.replace(replaceBooks, vault, staged, { safetyCopy }),
  );
}

/** The vault of a phone whose storage quietly changes a byte of what is written to `folder`. */
function spoilWritesTo(folder) {
  const { write } = vault;
  vault.write = (to, name, pieces) =>
    write(to, name, to === folder ? [flipped(Buffer.concat(pieces), 9000)] : pieces);
}

describe('a backup', () => {
  test('is one dated file with its counts, the preferences and the photos in use', async () => {
    await restore(archive);
    await vault.write(PHOTOS, 'nobody.jpg', [ALBUM['ali.jpg']]);
    const name = await desk.read(makeBackup, vault, LABEL);
    expect(name).toBe('Qalamdan-2027-03-10-1504.zip');
    expect(await contentsOf(await vault.read(OUTBOX, name))).toEqual({
      manifest: {
        ...LABEL,
        format: 1,
        academy: 'Roshni Academy',
        photos: 2,
        counts: expect.objectContaining({ Student: 3, Receipt: 2, Payment: 3, Refund: 1 }),
      },
      photos: ALBUM,
      rows: original,
    });
    expect(await vault.list(STAGING)).toEqual([]);
  });

  test.each([
    ['does not read back as it was written', () => spoilWritesTo(OUTBOX)],
    ['a restore would refuse', () => desk.store.run('UPDATE FeeMonth SET paid = 0')],
  ])('that %s is never called done', async (title, spoil) => {
    await restore(archive);
    await spoil();
    await expect(desk.read(makeBackup, vault, LABEL)).rejects.toThrow('backupFailedCheck');
    expect(await vault.list(OUTBOX)).toEqual([]);
  });

  test('and its check each show progress that only rises, to the end', async () => {
    const [making, checking] = [[], []];
    const books = await sampleBooks({ months: 10 });
    const report = (share) => making.push(share);
    const name = await books.read(makeBackup, vault, { ...LABEL, report });
    const file = fileAt(vault.locate(OUTBOX, name));
    await dropStaged(vault, await stageBackup(vault, file, (share) => checking.push(share)));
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
    expect(await desk.read(everyRow)).toEqual(original);
    expect(filesIn(vault.locate(PHOTOS))).toEqual(ALBUM);
  });

  test('opens the archive kept from format 1', async () => {
    await restore(fs.readFileSync('test/cases/backup/format-1.zip'));
    expect(await desk.read(describeBooks)).toEqual({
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
    expect(await vault.list(PHOTOS)).toEqual(['ali.jpg', 'sana.jpg']);
  });

  test('brings an older backup up to date before it replaces anything', async () => {
    upgradeSchema.mockImplementationOnce((store) =>
      store.script('CREATE TABLE Later (id INTEGER); DELETE FROM Expense;'),
    );
    await restore(archive);
    expect(await desk.read(everyRow)).toEqual({ ...original, Later: [], Expense: [] });
  });

  test('takes a backup that was zipped again, or has lost a photo', async () => {
    await restore(
      await rezipped(archive, (zip) => zip.remove('photos/ali.jpg').folder('photos'), 'DEFLATE'),
    );
    expect(await desk.read(everyRow)).toEqual(original);
    expect(await vault.list(PHOTOS)).toEqual(['sana.jpg']);
    await expect(desk.read(makeBackup, vault, LABEL)).resolves.toBeDefined();
  });

  test('names the payments that would be lost, a family’s as one', async () => {
    await restore(archive);
    desk.today = '2027-04-02';
    await desk.write(takePayment, [1, 2], { amount: 5000 });
    await desk.write(takePayment, [3], { amount: 200 });
    const { here, lost } = await whileStaged(asFile(archive), (staged) =>
      desk.read(compareWithStaged, staged),
    );
    expect(here).toMatchObject({ name: 'Roshni Academy', students: 3, payments: 4 });
    expect(lost).toEqual({
      count: 2,
      total: 5200_00,
      newest: [
        { receiptNo: 4, date: '2027-04-02', amount: 200_00, names: ['عمر'] },
        { receiptNo: 3, date: '2027-04-02', amount: 5000_00, names: ['Ali', 'Sana'] },
      ],
    });
    expect(await desk.read(readUncopied, { fromReceiptNo: 3 })).toMatchObject({ payments: 2 });
  });

  test('of an older backup gives no receipt number twice, even a deleted one', async () => {
    await restore(archive);
    await desk.write(takePayment, [2], { amount: 100 });
    await desk.write(removePayment, await desk.write(takePayment, [2], { amount: 100 }));
    await restore(archive);
    expect(await desk.write(takePayment, [2], { amount: 100 })).toBe(5);
  });

  test('past 30 students is whole on the free plan, and blocks only new ones', async () => {
    const books = await sampleBooks({ students: 40, months: 1 });
    desk.pro = false;
    await restore(await archiveOf(books));
    expect(await desk.read(everyRow)).toEqual(await books.read(everyRow));
    await desk.write(takePayment, [40], { amount: 100 });
    await expect(desk.write(admitStudent, { name: 'New', joinDate: TODAY })).rejects.toThrow(
      'freeLimit',
    );
  });

  test('keeps what it replaces, and replaces nothing if it cannot', async () => {
    await restore(archive);
    await desk.write(takePayment, [2], { amount: 100 });
    const rows = await desk.read(everyRow);
    await restore(archive, { name: 'first.zip', ...LABEL });
    const kept = await vault.read(SAFETY, 'first.zip');
    expect(await contentsOf(kept)).toMatchObject({ rows, photos: ALBUM });

    const before = await desk.read(everyRow);
    spoilWritesTo(SAFETY);
    await expect(restore(kept, { name: 'second.zip', ...LABEL })).rejects.toThrow(
      'safetyCopyFailed',
    );
    expect(await desk.read(everyRow)).toEqual(before);
  });
});

describe('a file that cannot be trusted', () => {
  const withRecords = (change) =>
    rezipped(archive, async (zip) =>
      zip.file('records.db', change(await zip.file('records.db').async('nodebuffer'))),
    );

  async function expectRefusal(bytes, code) {
    await expect(restore(await bytes)).rejects.toThrow(code);
    expect(await vault.list(STAGING)).toEqual([]);
    expect(await vault.list(PHOTOS)).toEqual([]);
    expect((await desk.read(everyRow)).Academy).toEqual([]);
  }

  test.each(Object.keys(BAD_FILES))('is refused as %s', (code) =>
    expectRefusal(BAD_FILES[code][0](archive), code),
  );

  test.each([
    ['no database', () => rezipped(archive, (zip) => zip.remove('records.db'))],
    ['an empty database', () => withRecords(() => '')],
    ['a database that is none', () => withRecords(() => ALBUM['ali.jpg'])],
    ['a broken page', () => withRecords((bytes) => bytes.fill(7, 5 * 4096, 6 * 4096))],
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
    await expect(stageBackup(vault, { size: 501e6, read })).rejects.toThrow('backupTooLarge');
    expect(read).not.toHaveBeenCalled();
  });

  test('each of 200 corruptions is refused, or restores exactly the original', async () => {
    const chance = seededChance(1);
    // Most of an archive is under a checksum, so most blows go to the headers, which are not.
    const headers = [...archive.toString('latin1').matchAll(/PK[^\w\s]{2}/g)].map(
      ({ index }) => index,
    );
    const spot = () =>
      chance.happens(0.3)
        ? chance.upTo(archive.length)
        : Math.min(archive.length - 1, chance.pick(headers) + chance.upTo(62));
    const blows = [
      (at) => flipped(archive, at, 1 << chance.upTo(8)),
      (at) => flipped(flipped(archive, at, 255), spot(), 16),
      (at) => Buffer.from(archive).fill(0, at, Math.min(archive.length, at + 1 + chance.upTo(12))),
      (at) =>
        Buffer.concat([
          archive.subarray(0, at),
          archive.subarray(at + chance.pick([-9, 1, 9, 1e9])),
        ]),
    ];
    const outcomes = new Set();
    for (let round = 0; round < 200; round += 1) {
      const refusal = await restore(chance.pick(blows)(spot())).catch((error) => error);
      outcomes.add(refusal ? refusal.name : 'restored');
      if (refusal) continue;
      expect(await desk.read(everyRow)).toEqual(original);
      expect(filesIn(vault.locate(PHOTOS))).toEqual(ALBUM);
      await desk.store.run('DELETE FROM Expense');
      fs.rmSync(vault.locate(PHOTOS), { recursive: true });
    }
    expect(outcomes).toEqual(new Set(['Refusal', 'restored']));
  });
});

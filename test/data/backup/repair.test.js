// Finding damage, and rebuilding what can be derived with nothing lost.
import fs from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { openNodeConnection, openNodeDatabase } from '../../../dev/nodeDatabase.js';
import { openNodeFileStore } from '../../../dev/nodeFileStore.js';
import { describeLedgers, playHistory, replayFile } from '../../../dev/replay/history.js';
import { checkDatabase } from '../../../src/data/backup/checks.js';
import { rebuildDatabase, repairDatabase } from '../../../src/data/backup/repair.js';
import { openAcademyGate } from '../../../src/data/gate.js';
import { STAGING } from '../../../src/db/fileStore.js';
import { readSchema } from '../../../src/db/tableChecks.js';
import { ignoreProgress } from '../../../src/lib/progress.js';
import { TODAY, everyRow, sampleDatabase } from '../../support/academy.js';
import { temporaryFolder, withBroken } from '../../support/backups.js';
import { histories, seededRuns } from '../../support/histories.js';

const RELEASED = 'test/cases/released';

let root, fileStore;

beforeEach(() => {
  root = temporaryFolder();
  fileStore = openNodeFileStore(root);
});

afterEach(() => fs.rmSync(root, { recursive: true }));

const check = (connection) => checkDatabase(connection, fileStore, ignoreProgress);

function openLive(bytes) {
  fs.writeFileSync(path.join(root, 'live.db'), bytes);
  return openNodeDatabase({
    today: TODAY,
    connection: openNodeConnection(path.join(root, 'live.db')),
  });
}

/** The database's bytes after `sql`, run as a fault would: with no trigger or constraint in its way. */
async function afterFault(bytes, sql) {
  const connection = openNodeConnection(bytes);
  const triggers = (await readSchema(connection)).filter(({ type }) => type === 'trigger');
  await connection.script(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON;
    ${triggers.map(({ name }) => `DROP TRIGGER ${name};`).join('')}
    ${sql};
    ${triggers.map((trigger) => trigger.sql).join(';')}`);
  return connection.database.serialize();
}

describe('in the sample academy', () => {
  let sound, original;

  beforeAll(async () => {
    const gate = await sampleDatabase({ students: 40, months: 6 });
    [sound, original] = [gate.connection.database.serialize(), await gate.read(everyRow)];
  });

  test('nothing is found, and a rebuild changes no row', async () => {
    const gate = await openLive(sound);
    await check(gate.connection);
    await gate.longJob(repairDatabase, fileStore);
    expect(original.AttendanceRecord.length).toBeGreaterThan(5000);
    expect(await gate.read(everyRow)).toEqual(original);
    expect(await fileStore.list(STAGING)).toEqual([]);
  });

  test.each([
    'UPDATE FeeMonth SET paid = paid + 100 WHERE id = 7',
    'UPDATE Payment SET spare = spare + 100 WHERE id = 7',
    'UPDATE ClassGroup SET headcount = 0',
    'UPDATE ClassPaid SET paid = paid + 100',
    'DELETE FROM Register WHERE date = (SELECT max(date) FROM Register)',
    'UPDATE Attendee SET present = present - 1, absent = absent + 1 WHERE studentId = 7',
    'UPDATE FeePlan SET monthlyFee = 100',
    'DELETE FROM PlanPart',
  ])('%s is found and mended', async (sql) => {
    const gate = await openLive(await afterFault(sound, sql));
    await expect(check(gate.connection)).rejects.toThrow('recordsDamaged');
    await gate.longJob(repairDatabase, fileStore);
    expect(await gate.read(everyRow)).toEqual(original);
  });

  test.each([
    `UPDATE Payment SET amount = amount + 100 WHERE id = (SELECT min(id) FROM Payment
       WHERE studentId NOT IN (SELECT studentId FROM OpenDue))`,
    'DELETE FROM Allocation WHERE paymentId = 7',
    'DELETE FROM Payment WHERE id = 7',
  ])('%s is found, and no repair makes up a figure', async (sql) => {
    const gate = await openLive(await afterFault(sound, sql));
    const damaged = await gate.read(everyRow);
    await expect(gate.longJob(repairDatabase, fileStore)).rejects.toThrow('recordsDamaged');
    expect(await gate.read(everyRow)).toEqual(damaged);
  });

  test('a table that has lost a row which its index still has is not called repaired', async () => {
    const { pageno } = await openNodeConnection(sound).first(
      `SELECT pageno FROM dbstat WHERE name = 'Expense' AND pagetype = 'leaf'`,
    );
    const bytes = Buffer.from(sound);
    const cellCountAt = (pageno - 1) * 4096 + 3;
    bytes.writeUInt16BE(bytes.readUInt16BE(cellCountAt) - 1, cellCountAt);
    await expect((await openLive(bytes)).longJob(repairDatabase, fileStore)).rejects.toMatchObject({
      values: { check: 'lostRows' },
    });
  });
});

test('no written history ends in a state that is taken for damage', async () => {
  const files = fs
    .readdirSync('test/cases/ledger', { recursive: true })
    .filter((name) => name.endsWith('.json'));
  expect(files.length).toBeGreaterThan(20);
  for (const file of files) {
    const { gate } = await playHistory(
      JSON.parse(fs.readFileSync(`test/cases/ledger/${file}`, 'utf8')),
    );
    expect([file, await check(gate.connection).catch((error) => error.values ?? error)]).toEqual([
      file,
      undefined,
    ]);
  }
});

test('nor does a random one, and rebuilding it changes no ledger', () =>
  fc.assert(
    fc.asyncProperty(histories(40), async (history) => {
      const { gate } = await playHistory(history);
      await check(gate.connection);
      const connection = await rebuildDatabase(gate.connection, fileStore, ignoreProgress);
      const rebuilt = openAcademyGate(connection, () => ({ today: gate.today }));
      expect(await rebuilt.read(describeLedgers)).toEqual(await gate.read(describeLedgers));
      await rebuilt.close();
    }),
    seededRuns(40),
  ));

test.each([
  ['a damaged index', (connection) => withBroken({ connection }, 'FeeMonth_open')],
  [
    'a damaged unique index',
    (connection) => withBroken({ connection }, 'sqlite_autoindex_FeeMonth_1'),
  ],
  [
    'a wrong running total',
    ({ database }) => afterFault(database.serialize(), 'UPDATE FeeMonth SET paid = 0'),
  ],
])(
  'a database of version 1.0.0 with %s is repaired, upgraded and gives the right books',
  async (title, spoil) => {
    fs.cpSync(RELEASED, root, { recursive: true });
    const connection = openNodeConnection(path.join(root, 'schema-1.db'));
    await connection.script('PRAGMA journal_mode = DELETE');
    const spoiled = await spoil(connection);
    await connection.close();
    fs.writeFileSync(path.join(root, 'schema-1.db'), spoiled);
    const history = path.join(root, 'schema-1.json');
    expect(await replayFile(history)).toEqual(JSON.parse(fs.readFileSync(history, 'utf8')).expect);
  },
);

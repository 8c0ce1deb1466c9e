// Upgrading the released database and backup, through the real steps and through ones made to go wrong.
import fs from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { openNodeConnection } from '../../dev/nodeDatabase.js';
import { replayFile } from '../../dev/replay/history.js';
import { readSchemaText } from '../../src/data/backup/ownSchema.js';
import { CONNECTION_SETTINGS } from '../../src/db/connection.js';
import { MIGRATIONS, readSchemaVersion, upgradeSchema } from '../../src/db/migrate.js';
import { everyRow } from '../support/academy.js';
import { temporaryFolder } from '../support/backups.js';

const RELEASED = 'test/cases/released';

const SOURCES = {
  database: async () => fs.readFileSync(`${RELEASED}/schema-1.db`),
  async backup() {
    const zip = await JSZip.loadAsync(fs.readFileSync(`${RELEASED}/format-1.zip`));
    return zip.file('records.db').async('nodebuffer');
  },
};

let folder;
beforeEach(() => void (folder = temporaryFolder()));
afterEach(() => fs.rmSync(folder, { recursive: true }));

async function openReleased(source, name = 'live.db') {
  fs.writeFileSync(path.join(folder, name), await SOURCES[source]());
  const connection = openNodeConnection(path.join(folder, name));
  await connection.script(CONNECTION_SETTINGS);
  return connection;
}

/** The way that SQLite's manual gives for changing a table. */
async function rebuildStudent(connection) {
  const [table, ...attached] = await connection.all(
    `SELECT sql FROM sqlite_schema WHERE tbl_name = 'Student' AND sql NOT NULL ORDER BY type != 'table'`,
  );
  const { seq } = await connection.first(`SELECT seq FROM sqlite_sequence WHERE name = 'Student'`);
  await connection.script(`
    ${table.sql.replace(/"?Student"?/, 'NewStudent')};
    INSERT INTO NewStudent SELECT * FROM Student;
    DROP TABLE Student;
    PRAGMA legacy_alter_table = ON;
    ALTER TABLE NewStudent RENAME TO Student;
    PRAGMA legacy_alter_table = OFF;
    UPDATE sqlite_sequence SET seq = ${seq} WHERE name = 'Student';
    ${attached.map(({ sql }) => sql).join(';')}`);
}

test.each(Object.keys(SOURCES))(
  'the released %s keeps every row through a rebuild of Student',
  async (source) => {
    const [plain, rebuilt] = [await openReleased(source, 'plain.db'), await openReleased(source)];
    const { sqlite_sequence: sequences, ...released } = await everyRow(plain);
    await upgradeSchema(plain);
    await upgradeSchema(rebuilt, { migrations: [...MIGRATIONS, rebuildStudent] });
    const rows = await everyRow(rebuilt);
    expect(Object.keys(released).filter((table) => released[table].length === 0)).toEqual([]);
    // A running total that schema 2 no longer keeps, and a key that it works out again.
    released.Payment.forEach((payment) => delete payment.ownMonth);
    released.Student.forEach((student) => delete student.searchKey);
    expect(rows).toMatchObject(released);
    expect(rows).toEqual({
      ...(await everyRow(plain)),
      sqlite_sequence: expect.arrayContaining(sequences),
    });
    expect(await rebuilt.first('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
  },
);

test.each([
  ['loses rows', 'DELETE FROM Mark', /Mark/],
  ['breaks a foreign key', 'UPDATE Test SET classId = 999', /foreignKeys/],
  ['changes a total', 'UPDATE Expense SET amount = amount + 100', /expensesTotal/],
  ['unbalances the ledger', 'UPDATE Payment SET spare = 0', /payments/],
  ['spoils the class parts', 'UPDATE FeePart SET amount = amount + 100', /classParts/],
  ['fails half way', 'DELETE FROM Expense; SELECT nonsense', /nonsense/],
])('a step that %s changes nothing', async (title, sql, message) => {
  const connection = await openReleased('database');
  const before = await everyRow(connection);
  const migrations = [...MIGRATIONS, () => connection.script(sql)];
  await expect(upgradeSchema(connection, { migrations })).rejects.toMatchObject({
    message: expect.stringMatching(message),
  });
  expect(await everyRow(connection)).toEqual(before);
  expect(await readSchemaVersion(connection)).toBe(1);
  expect(await connection.first('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});

test('nothing is upgraded until a copy has been saved', async () => {
  const connection = await openReleased('database');
  const step = jest.fn();
  const saveCopy = () => Promise.reject(new Error('No space left on device'));
  await expect(
    upgradeSchema(connection, { saveCopy, migrations: [...MIGRATIONS, step] }),
  ).rejects.toThrow('No space');
  expect(step).not.toHaveBeenCalled();
  expect(await readSchemaVersion(connection)).toBe(1);
});

test.each(fs.readdirSync(RELEASED).filter((name) => name.endsWith('.json')))(
  '%s opens whole and goes on',
  async (name) => {
    const file = path.join(RELEASED, name);
    const history = JSON.parse(fs.readFileSync(file, 'utf8'));
    const readStart = () => fs.readFileSync(path.join(RELEASED, history.start));
    const bytes = readStart();
    expect(await replayFile(file)).toEqual(history.expect);
    expect(readStart().equals(bytes)).toBe(true);
  },
);

test.each([1, 2])('the steps still make schema %i as it was released', async (version) => {
  fs.copyFileSync(`${RELEASED}/schema-${version}.db`, path.join(folder, 'released.db'));
  const released = openNodeConnection(path.join(folder, 'released.db'));
  const made = openNodeConnection(path.join(folder, 'new.db'));
  await upgradeSchema(made, { migrations: MIGRATIONS.slice(0, version) });
  expect(await readSchemaText(made)).toBe(await readSchemaText(released));
});

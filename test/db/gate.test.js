// Failures, crowds and midnight at the write gate.
import { execFileSync } from 'node:child_process';
import { openNodeConnection, openNodeDatabase } from '../../dev/nodeDatabase.js';
import { moveToClass } from '../../src/data/classes/classActions.js';
import { catchUpBilling } from '../../src/data/fees/clock.js';
import { createCharge } from '../../src/data/fees/dues.js';
import { waiveClassMonth } from '../../src/data/fees/waivers.js';
import { deletePayment } from '../../src/data/payments/corrections.js';
import { createPayment } from '../../src/data/payments/payments.js';
import { createRefund } from '../../src/data/payments/refunds.js';
import { markLeft } from '../../src/data/students/leaving.js';
import { readStudent } from '../../src/data/students/studentList.js';
import { findLedgerErrors } from '../../src/db/ledgerChecks.js';
import { NewerSchemaError, SCHEMA_VERSION, upgradeSchema } from '../../src/db/migrate.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  databaseAfter,
  everyRow,
  manyStudents,
} from '../support/academy.js';

/** A connection that notes each statement, and fails the one at `failAt`. */
function watchedConnection() {
  const connection = openNodeConnection();
  const watch = { connection, seen: [], failAt: null };
  for (const method of ['all', 'first', 'run', 'script']) {
    const real = connection[method];
    connection[method] = async (sql, params) => {
      if (watch.seen.push(sql) === watch.failAt) throw new Error('disk I/O error');
      return real(sql, params);
    };
  }
  return watch;
}

const TICKED = { classId: 1, studentIds: [1, 2, 3] };

test.each([
  ['a payment', createPayment, [1], { amount: 5000 }],
  ['a family payment', createPayment, [1, 2], { amount: 5000 }],
  ['deleting a payment', deletePayment, 1, {}],
  ['a refund', createRefund, 3, { amount: 100 }],
  ['a class charge', createCharge, [1, 2, 3], { name: 'Notes', amount: 300 }],
  ['a class waiver', waiveClassMonth, { ...TICKED, month: '2027-03', whole: true }, null],
  ['a class move', moveToClass, { ...TICKED, toClassId: 2, thisMonth: true }, null],
  ['marking a class left', markLeft, [1, 2, 3], { waiveLastMonth: true }],
])('%s that fails at any statement changes nothing', async (name, job, subject, typed) => {
  const watch = watchedConnection();
  const gate = await databaseAfter(
    [aClass(), aClass('B', 900), ...manyStudents(3), aPayment('Student 003', 6000)],
    watch.connection,
  );
  // In a new month the job starts by billing, and that must be undone too.
  gate.today = '2027-04-02';
  const before = await gate.read(everyRow);
  let failures = 0;
  for (;;) {
    Object.assign(watch, { seen: [], failAt: failures + 1 });
    const error = await gate.write(job, subject, typed).then(
      () => null,
      (thrown) => thrown,
    );
    watch.failAt = null;
    if (!error) break;
    expect(error.message).toBe('disk I/O error');
    expect(await gate.read(everyRow)).toEqual(before);
    failures += 1;
  }
  expect(watch.seen.at(-1)).toBe('COMMIT');
  expect(failures).toBe(watch.seen.length);
  expect(await gate.read(findLedgerErrors)).toEqual([]);
});

test('a full disk refuses the write, and the next one works once there is room', async () => {
  const gate = await databaseAfter([aClass(), ...manyStudents(100)]);
  const ids = Array.from({ length: 100 }, (_, index) => index + 1);
  const before = await gate.read(everyRow);
  await gate.connection.script('PRAGMA max_page_count = 1');
  await expect(gate.write(createCharge, ids, { name: 'Notes', amount: 300 })).rejects.toMatchObject(
    {
      code: 'SQLITE_FULL',
    },
  );
  expect(await gate.read(everyRow)).toEqual(before);
  await gate.connection.script('PRAGMA max_page_count = 100000');
  await gate.write(createCharge, ids, { name: 'Notes', amount: 300 });
  expect((await gate.read(readStudent, 100)).owes).toBe(230_000);
});

test('20 payments started at once each get their own receipt, and a refused one spoils none', async () => {
  const gate = await databaseAfter([aClass(), aStudent('Ali')]);
  const amounts = [...Array(10).fill(150), 0, ...Array(10).fill(150)];
  const outcomes = await Promise.allSettled(
    amounts.map((amount) => gate.write(createPayment, [1], { amount })),
  );
  expect(outcomes.flatMap(({ value }) => value ?? [])).toEqual(
    Array.from({ length: 20 }, (_, index) => index + 1),
  );
  expect(await gate.read(readStudent, 1)).toMatchObject({ owes: 0, credit: 100_000 });
  expect(await gate.read(findLedgerErrors)).toEqual([]);
});

test('a charge for a class of 150 takes as many statements as for a class of 10', async () => {
  const counts = [];
  for (const size of [10, 150]) {
    const watch = watchedConnection();
    const students = manyStudents(size);
    const gate = await databaseAfter(
      [aClass(), ...students, ...students.map(({ student }) => aPayment(student, 2100))],
      watch.connection,
    );
    watch.seen = [];
    await gate.write(
      createCharge,
      students.map((_, index) => index + 1),
      { name: 'Notes', amount: 300 },
    );
    counts.push(watch.seen.length);
    expect((await gate.read(readStudent, size)).owes).toBe(20_000);
  }
  expect(counts[1]).toBe(counts[0]);
});

test('with nothing to bill, billing is one statement and writes nothing', async () => {
  const watch = watchedConnection();
  const gate = await databaseAfter([aClass(), aStudent('Ali')], watch.connection);
  watch.seen = [];
  await gate.write(catchUpBilling);
  expect(watch.seen).toEqual(['BEGIN IMMEDIATE', expect.stringMatching(/^SELECT/), 'COMMIT']);
});

test.each([
  ['Asia/Karachi', '2027-03-31T23:30:00+05:00'],
  ['America/Los_Angeles', '2027-03-31T23:30:00-07:00'],
])('in %s, payments either side of midnight fall on their own days and months', (TZ, moment) => {
  const output = execFileSync(
    process.execPath,
    [`${__dirname}/../support/acrossMidnight.js`, moment],
    { env: { ...process.env, TZ } },
  );
  expect(JSON.parse(output)).toMatchObject({
    collected: { '2027-03-31 cash': 1500, '2027-04-01 cash': 1500 },
    students: { Ali: { lines: ['2027-03 2000/2000 paid', '2027-04 1000/2000 partial'] } },
  });
});

test('the schema has all fourteen entities', async () => {
  const { connection } = await openNodeDatabase({ today: TODAY });
  const names = (await connection.all('SELECT name FROM sqlite_schema')).map(({ name }) => name);
  const entities =
    'Academy ClassGroup Student Enrollment FeeMonth Payment Allocation StudentCredit AttendanceRecord Test Mark Expense Template MessageLog';
  expect(names).toEqual(expect.arrayContaining(entities.split(' ')));
});

test('a database from a newer version is refused and left as it is', async () => {
  const gate = await databaseAfter([aClass(), aStudent('Ali')]);
  await gate.connection.script(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const before = gate.connection.database.serialize();
  await expect(upgradeSchema(gate.connection)).rejects.toBeInstanceOf(NewerSchemaError);
  expect(gate.connection.database.serialize().equals(before)).toBe(true);
});

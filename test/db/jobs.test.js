// The gate refuses to be misused, and tells the screens only of real changes.
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { openNodeConnection, openNodeDatabase } from '../../dev/nodeDatabase.js';
import { saveRegister } from '../../src/data/attendance/registers.js';
import { updateClassGroup } from '../../src/data/classes/classes.js';
import { catchUpBilling } from '../../src/data/fees/clock.js';
import { readLedger } from '../../src/data/fees/ledger.js';
import { createPayment } from '../../src/data/payments/payments.js';
import { createRefund } from '../../src/data/payments/refunds.js';
import { readAcademy, updateAcademy } from '../../src/data/settings/academy.js';
import { markLeft } from '../../src/data/students/leaving.js';
import { readStudent } from '../../src/data/students/studentList.js';
import { defineWrite } from '../../src/db/jobs.js';
import { Refusal } from '../../src/rules/refusal.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter, everyRow } from '../support/academy.js';
import { temporaryFolder } from '../support/backups.js';

let gate;

beforeEach(async () => {
  gate = await databaseAfter([aClass(), aStudent('Ali'), aPayment('Ali', 500)]);
});

const pay = (db) => createPayment(db, [1], { amount: 100 });

test.each([
  ['a write run as a read', () => gate.read(createPayment, [1], { amount: 100 }), /run as a read/],
  ['a write called by a read', () => gate.read(pay), /called from a read/],
  [
    'a read that changes a row',
    () => gate.read((db) => db.all('DELETE FROM Allocation')),
    /A read tried/,
  ],
  ['an undeclared write', () => gate.write(pay), /run as a write/],
  ['a read that calls the gate', () => gate.read(() => gate.read(readAcademy)), /called the gate/],
  [
    'a write that calls the gate half way',
    () =>
      gate.write(
        defineWrite('desk', async (db) => [
          await pay(db),
          await gate.write(createPayment, [1], { amount: 7 }),
        ]),
      ),
    /called the gate/,
  ],
])('%s throws, changes nothing and leaves the gate working', async (title, misuse, message) => {
  const before = await gate.read(everyRow);
  await expect(misuse()).rejects.toThrow(message);
  expect(await gate.read(everyRow)).toEqual(before);
});

test('a read waits for a slow write, and never sees half of it', async () => {
  const { run } = gate.connection;
  const reads = [];
  gate.connection.run = async (...statement) => {
    reads.push(gate.read(readStudent, 1));
    await new Promise((resolve) => setTimeout(resolve, 80));
    return run(...statement);
  };
  await gate.write(createPayment, [1], { amount: 700 });
  expect(reads.length).toBeGreaterThan(1);
  for (const student of await Promise.all(reads))
    expect(student).toMatchObject({ owes: 80_000, credit: 0 });
});

test('only a write that changed a row makes the screens read again', async () => {
  const saveAll = async () => {
    await gate.write(catchUpBilling);
    await gate.write(updateAcademy, { graceDays: 3 });
    await gate.write(saveRegister, 1, TODAY, { 1: 'absent' });
  };
  const listener = jest.fn();
  gate.onChange(listener);
  await saveAll();
  expect(listener).toHaveBeenCalledTimes(2);
  await saveAll();
  await expect(gate.write(createRefund, 1, { amount: 5 })).rejects.toBeInstanceOf(Refusal);
  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  ['a class’s fee is raised', updateClassGroup, 1, { monthlyFee: '9000' }],
  ['a student is marked left', markLeft, [1], {}],
])('missed months are billed at their own price before %s', async (title, job, ...args) => {
  gate.today = '2027-05-02';
  await gate.write(job, ...args);
  expect(await gate.read(readLedger, 1)).toMatchObject(
    ['2027-03', '2027-04', '2027-05'].map((month) => ({ month, amount: 200_000 })),
  );
});

test('a commit is synced to the disk, and foreign keys are on', async () => {
  const file = join(temporaryFolder(), 'live.db');
  const { connection } = await openNodeDatabase({ connection: openNodeConnection(file) });
  expect(
    await connection.first(
      'SELECT * FROM pragma_synchronous, pragma_journal_mode, pragma_foreign_keys',
    ),
  ).toEqual({ synchronous: 2, journal_mode: 'wal', foreign_keys: 1 });
  await connection.close();
  fs.rmSync(dirname(file), { recursive: true });
});

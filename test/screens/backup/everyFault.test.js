// Each page of the database zeroed in turn, and each step of a copy and a repair cut short. For
// speed, the app runs here without its screens, which damage.test.js covers.
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openNodeConnection } from '../../../dev/nodeDatabase.js';
import { unlessDamaged } from '../../../src/data/backup/damage.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { withConnection } from '../../../src/db/fileStore.js';
import { fileStore } from '../../../src/device/fileStore';
import { startAutomaticCopies } from '../../../src/state/automaticCopies.js';
import { backUp } from '../../../src/state/backup.js';
import { updateBackupLog, useBackupLog } from '../../../src/state/backupLog.js';
import { runAlone } from '../../../src/state/backupQueue.js';
import { startDay } from '../../../src/state/clock.js';
import { runRead, runWrite, useDatabase } from '../../../src/state/database.js';
import { openRecords } from '../../../src/state/openRecords.js';
import { loadPin } from '../../../src/state/pin.js';
import { restoreCopy, resumeRestore } from '../../../src/state/restore.js';
import { setDay } from '../../phone/app.js';
import { freshDisk, onDisk } from '../../phone/disk.js';
import { endFault, failAfter, failStorageToo } from '../../phone/faults.js';
import { copiesOnPhone, filesInFolder, liveFile, quitApp, stepAway } from '../../phone/restore.js';
import { TODAY, everyRow } from '../../support/academy.js';
import {
  contentsOf,
  filesIn,
  rowsOf,
  smallAcademy,
  withBroken,
  withZeroedPage,
} from '../../support/backups.js';

const NEXT_DAY = '2027-03-11';

let stopCopies, phone;

async function start(day) {
  setDay(day);
  await loadPin();
  await openRecords().then(resumeRestore);
  await unlessDamaged(startDay());
  stopCopies = startAutomaticCopies();
  await runAlone(() => {});
}

async function stop() {
  stopCopies();
  await quitApp();
}

// The academy's own row notes each day's use, and the highest ids are no record.
async function readRecords() {
  const { Academy, sqlite_sequence: sequences, ...records } = await runRead(everyRow);
  return records;
}

/** Puts back the phone as `beforeEach` left it, but with this database. */
async function resetPhone(database) {
  freshDisk();
  await AsyncStorage.clear();
  await AsyncStorage.setItem('qalamdan/backupLog', phone.log);
  fs.writeFileSync(liveFile(), database);
  for (const [name, bytes] of Object.entries(phone.copies))
    await fileStore.write('copies', name, [bytes]);
}

beforeAll(failStorageToo);
afterEach(() => stopCopies());

// A copy, then a payment that it lacks, and some free pages.
beforeEach(async () => {
  const { connection } = await smallAcademy();
  await connection.script('CREATE TABLE Gone AS SELECT zeroblob(20000); DROP TABLE Gone');
  fs.writeFileSync(liveFile(), connection.database.serialize());
  await start(TODAY);
  await stepAway();
  const copied = await readRecords();
  await runWrite(createPayment, [2], { amount: 600 });
  const records = await readRecords();
  await stop();
  phone = {
    copied,
    records,
    database: fs.readFileSync(liveFile()),
    copies: filesInFolder('copies'),
    log: await AsyncStorage.getItem('qalamdan/backupLog'),
  };
});

test('whichever page is zeroed, every record is kept or the copy is offered, and a backup can follow', async () => {
  const outcomes = { whole: 0, repaired: 0, fromCopy: 0, paymentListed: 0 };
  for (let page = 1; page <= phone.database.length / 4096; page += 1) {
    await resetPhone(withZeroedPage(phone.database, page));
    await start(NEXT_DAY);
    await stepAway();
    const { failure, justRepaired } = useDatabase.getState();
    if (failure) {
      expect([page, failure.code]).toEqual([page, 'recordsDamaged']);
      await restoreCopy(copiesOnPhone()[0], () => true);
      const { paymentsToEnter, lastReceiptUnknown } = useBackupLog.getState();
      // Only when nothing at all can be read is the payment not listed, and then the owner is asked.
      expect([page, paymentsToEnter?.total ?? lastReceiptUnknown]).toEqual([
        page,
        paymentsToEnter ? 600_00 : true,
      ]);
      outcomes.fromCopy += 1;
      outcomes.paymentListed += paymentsToEnter ? 1 : 0;
    } else outcomes[justRepaired ? 'repaired' : 'whole'] += 1;

    const expected = failure ? phone.copied : phone.records;
    expect([page, await readRecords()]).toEqual([page, expected]);
    expect([page, await runRead((db) => db.first('PRAGMA integrity_check'))]).toEqual([
      page,
      { integrity_check: 'ok' },
    ]);
    const { outgoing } = await backUp();
    expect((await contentsOf(fs.readFileSync(outgoing.file.path))).rows).toMatchObject(expected);
    await stop();
  }

  expect(outcomes.repaired).toBeGreaterThan(20);
  expect(outcomes.paymentListed).toBeGreaterThan(outcomes.fromCopy / 2);
}, 600_000);

describe.each(['stopped', 'full'])('a phone that is %s at any step', (fault) => {
  test.each([
    ['a copy', async () => phone.database],
    [
      'a repair',
      () =>
        withConnection(openNodeConnection(liveFile()), (connection) =>
          withBroken({ connection }, 'Mark_by_student'),
        ),
    ],
  ])('of %s keeps its records and its earlier copy', async (title, prepare) => {
    const database = await prepare();
    let steps = 0;
    for (let struck = true; struck; steps += 1) {
      await resetPhone(database);
      await start(NEXT_DAY);
      await updateBackupLog({
        changedOn: NEXT_DAY,
        folder: { uri: onDisk('outside'), backups: [] },
      });
      failAfter(steps, fault);
      await stepAway();
      expect(useDatabase.getState().failure).toBeNull();
      await stop();
      struck = endFault();

      await start(NEXT_DAY);
      await stepAway();
      expect([steps, await readRecords()]).toEqual([steps, phone.records]);
      const [newest, earlier] = copiesOnPhone().map(({ name }) => filesInFolder('copies')[name]);
      expect(await rowsOf(newest)).toMatchObject(phone.records);
      expect(earlier.equals(Object.values(phone.copies)[0])).toBe(true);
      const [backup, ...others] = Object.values(filesIn(onDisk('outside')));
      expect([
        steps,
        (await contentsOf(backup)).rows,
        others.filter((file) => file.length > 0),
      ]).toMatchObject([steps, phone.records, []]);
      await stop();
    }
    expect(steps).toBeGreaterThan(5);
    console.error.mockClear();
  });
});

// The automatic copies and the daily backup to a folder, through the real routes on each phone.
import fs from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openNodeConnection } from '../../../dev/nodeDatabase.js';
import { readAcademy } from '../../../src/data/settings/academy.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { withConnection } from '../../../src/db/fileStore.js';
import { fileStore } from '../../../src/device/fileStore';
import { shiftDay } from '../../../src/rules/days.js';
import { noteActivity } from '../../../src/state/backupQueue.js';
import { saveCopyBefore } from '../../../src/state/copies.js';
import { runRead, runWrite } from '../../../src/state/database.js';
import { writeWithPhoto } from '../../../src/state/studentPhotos.js';
import {
  expectFigure,
  expectGone,
  expectText,
  openApp,
  returnToApp,
  setDay,
  tap,
} from '../../phone/app.js';
import { disk, onDisk } from '../../phone/disk.js';
import { holdStatement } from '../../phone/faults.js';
import {
  agreeToRestore,
  closeFollowUp,
  copiesOnPhone,
  filesInFolder,
  goTo,
  liveFile,
  pickBackup,
  quitApp,
  sanaPays,
  stepAway,
} from '../../phone/restore.js';
import { everyRow } from '../../support/academy.js';
import { PHOTO_FOLDER, archiveOf, contentsOf, smallAcademy } from '../../support/backups.js';

const BACKUP_SCREEN = '/settings/backup';
const STOPPED = 'Automatic copies have stopped';

const copyDays = () => copiesOnPhone().map(({ madeAt }) => madeAt.slice(5, 10));

async function comeBackOn(day, time = undefined) {
  setDay(day, time);
  await returnToApp();
  await act(() => runRead(readAcademy));
}

/** A payment on each of `count` days from `first`. */
async function workDays(first, count) {
  for (let day = 0; day < count; day += 1) {
    await comeBackOn(shiftDay(first, day));
    await sanaPays(10);
    await stepAway();
  }
}

test('each day with a change gets a copy, which Backup lists with what going back would lose', async () => {
  await openApp({ database: await smallAcademy() });
  await stepAway();
  await comeBackOn('2027-03-11');
  await stepAway();
  await comeBackOn('2027-03-12');
  await sanaPays(600);
  await stepAway();
  expect(copyDays()).toEqual(['03-12', '03-10']);

  await goTo(BACKUP_SCREEN);
  await expectText('Going back loses no payment');
  await expectText(/^10 March, 2:\d\d am$/);
  await tap(/Going back loses 1 payment \(Rs.600\)/);
  await expectText('Receipt 3 · Today');
  await agreeToRestore();
  await closeFollowUp();
  await expectFigure('Outstanding Rs 1,000');
  expect(await sanaPays(100)).toBe(4);
});

test('a change that no copy caught before the app was ended goes into its own day’s copy', async () => {
  await openApp({ database: await smallAcademy() });
  await stepAway();
  await sanaPays(600);
  await quitApp();
  await openApp({ today: '2027-03-11' });
  await stepAway();
  expect(copiesOnPhone()).toMatchObject([{ madeAt: '2027-03-10 23:59', outline: { payments: 3 } }]);
});

test('starting makes no copy; an idle moment does, and a payment does not wait for it', async () => {
  const copying = holdStatement(/VACUUM INTO/);
  await openApp({ database: await smallAcademy() });
  await expectFigure('Outstanding Rs 1,000');
  expect(copying.reached).toBe(false);

  // The last tap was a minute ago.
  const minuteAgo = performance.now() - 60_000;
  jest.spyOn(performance, 'now').mockReturnValueOnce(minuteAgo);
  noteActivity();
  await waitFor(() => expect(copying.reached).toBe(true));
  await sanaPays(600);
  await expectFigure('Outstanding Rs 400');
  copying.release();
  await waitFor(() => expect(copiesOnPhone()).toHaveLength(1));
});

test('when storage is short no copy is made, and Home says so until there is room', async () => {
  disk.freeBytes = 50e6;
  await openApp({ database: await smallAcademy() });
  await stepAway();
  await act(() => saveCopyBefore('import'));
  expect(filesInFolder('copies')).toEqual({});
  await tap(STOPPED);
  await expectText(/phone is nearly full/);
  disk.freeBytes = 8e9;
  await tap('Try again');
  await expectText('Going back loses no payment');
  await expectGone(/phone is nearly full/);
  await act(() => saveCopyBefore('import'));
  await expectText(/Before an import/);
});

test('an upgrade shows its progress, and keeps a copy that can be gone back to', async () => {
  fs.copyFileSync('test/cases/released/schema-1.db', liveFile());
  const { lastUsedOn } = await withConnection(openNodeConnection(liveFile()), readAcademy);
  const copying = holdStatement(/VACUUM INTO/);
  await openApp({ today: lastUsedOn, path: BACKUP_SCREEN });
  await expectText('Updating your records');
  copying.release();
  await tap(/Before the app was updated/);
  await expectText(/No payment would be lost/);
  await agreeToRestore();
});

test('a deleted photo lasts for as long as a copy uses it', async () => {
  await fileStore.write('photos', 'ali.jpg', [PHOTO_FOLDER['ali.jpg']]);
  await openApp({ database: await smallAcademy() });
  await stepAway();
  await comeBackOn('2027-03-11');
  await act(() =>
    writeWithPhoto({ photoUri: null, before: 'ali.jpg' }, (photoUri) =>
      runWrite(updateStudentDetails, 1, { photoUri }),
    ),
  );
  await workDays('2027-03-11', 6);
  expect(Object.keys(filesInFolder('old-photos'))).toEqual(['ali.jpg']);
  await workDays('2027-03-17', 1);
  expect(filesInFolder('old-photos')).toEqual({});
});

if (Platform.OS === 'ios') {
  test('an iPhone, which forgets a picked folder, is offered no daily backup', async () => {
    await openApp({ database: await smallAcademy(), path: BACKUP_SCREEN });
    await tap(/Save to a folder/);
    await tap('Not yet');
    await workDays('2027-03-11', 1);
    expect(fs.readdirSync(onDisk('outside'))).toHaveLength(1);
    expect(screen.queryByText('Daily backup to a folder')).toBeNull();
  });
}

if (Platform.OS === 'android') {
  const dailyFiles = () =>
    fs.readdirSync(onDisk('outside')).filter((name) => name.includes('daily'));
  const dailyDays = () => dailyFiles().map((name) => name.slice(20, 25));

  test('the first backup offers a folder, which then gets a full backup on each day of use', async () => {
    await fileStore.write('photos', 'ali.jpg', [PHOTO_FOLDER['ali.jpg']]);
    await openApp({ database: await smallAcademy(), path: BACKUP_SCREEN });
    await tap('Back up now');
    await tap('Not yet');
    await tap('Choose a folder');
    await expectText('A backup will go to this folder every day');
    await stepAway();
    await quitApp();
    await openApp({ today: '2027-03-12' });
    await stepAway();
    expect(dailyDays()).toEqual(['03-10', '03-12']);
    expect(await contentsOf(fs.readFileSync(onDisk('outside', dailyFiles()[1])))).toMatchObject({
      rows: await runRead(everyRow),
      photos: { 'ali.jpg': PHOTO_FOLDER['ali.jpg'] },
    });

    await goTo(BACKUP_SCREEN);
    await tap(/Daily backup to a folder/);
    await tap('Turn off');
    await workDays('2027-03-13', 1);
    expect(dailyDays()).toHaveLength(2);
  });

  test('thinning spares other files, another academy’s backups and the only one with a payment', async () => {
    const database = await smallAcademy();
    const old = await archiveOf(database);
    fs.writeFileSync(onDisk('outside', 'Qalamdan-daily-2027-01-01-0900.zip'), 'another phone’s');
    await openApp({ database: await smallAcademy(), path: BACKUP_SCREEN });
    await tap(/Save to a folder/);
    await tap('Not yet');
    for (const first of ['2027-03-10', '2027-03-14']) {
      await workDays(first, 2);
      await goTo(BACKUP_SCREEN);
      await pickBackup(old);
      await agreeToRestore();
      await closeFollowUp();
    }
    await workDays('2027-03-16', 10);
    expect(dailyDays().join(' ')).toBe(
      '01-01 03-10 03-11 03-15 03-19 03-20 03-21 03-22 03-23 03-24 03-25',
    );
    expect(fs.readdirSync(onDisk('outside'))).toHaveLength(12);
  });

  test('if the folder goes, Home says so, and the copies on the phone go on', async () => {
    await openApp({ database: await smallAcademy(), path: BACKUP_SCREEN });
    await tap(/Save to a folder/);
    await tap('Not yet');
    await quitApp();
    fs.rmSync(onDisk('outside'), { recursive: true });
    await openApp();
    await workDays('2027-03-11', 2);
    expect(copyDays()).toEqual(['03-12', '03-11']);
    await tap(STOPPED);
    fs.mkdirSync(onDisk('outside'));
    await tap('Choose a folder');
    await expectText('A backup will go to this folder every day');
    expect(dailyDays()).toEqual(['03-12']);
  });
}

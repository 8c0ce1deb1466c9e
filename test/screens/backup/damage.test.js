// Damaged records, as the owner meets them on each phone.
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';
import { openNodeConnection } from '../../../dev/nodeDatabase.js';
import { withConnection } from '../../../src/db/fileStore.js';
import { runRead } from '../../../src/state/database.js';
import { expectFigure, expectGone, expectText, find, openApp, tap } from '../../phone/app.js';
import { onDisk } from '../../phone/disk.js';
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
import { archiveOf, smallAcademy, withBroken } from '../../support/backups.js';

const DAMAGED = 'Your records are damaged';
const REPAIRED = 'Your records were repaired. Nothing was lost.';

/** A phone with yesterday's copy and, since then, Rs 600 from Sana. The app is closed. */
async function phoneAheadOfItsCopy() {
  await openApp({ database: await smallAcademy() });
  await stepAway();
  await sanaPays(600);
  await quitApp();
}

async function breakOnPhone(name) {
  const broken = await withConnection(openNodeConnection(liveFile()), (connection) =>
    withBroken({ connection }, name),
  );
  fs.writeFileSync(liveFile(), broken);
  return broken;
}

async function shareDamagedFile(name) {
  shareAsync.mockClear();
  await tap(/Share the damaged file/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const zip = await JSZip.loadAsync(
    fs.readFileSync(shareAsync.mock.lastCall[0].replace('file://', '')),
  );
  return zip.file(name).async('nodebuffer');
}

test('an index that a screen finds broken is repaired at once', async () => {
  await phoneAheadOfItsCopy();
  await breakOnPhone('FeeMonth_open');
  await openApp({ today: '2027-04-01' });
  await expectText(REPAIRED);
  await goTo('/student/2');
  await expectFigure('Owes Rs 2,400');
});

test('a wrong running total stops neither a backup nor the Undo of a restore', async () => {
  const database = await smallAcademy();
  const archive = await archiveOf(database);
  const spoil = () =>
    withConnection(openNodeConnection(liveFile()), (live) =>
      live.run('UPDATE FeeMonth SET paid = 0'),
    );
  await openApp({ database, path: '/settings/backup' });
  await spoil();
  await tap(/Save to a folder/);
  await tap('Not yet');
  await sanaPays(600);
  await spoil();
  await pickBackup(archive);
  await agreeToRestore();
  await tap(/Undo/);
  await agreeToRestore();
  await closeFollowUp();
  await expectFigure('Outstanding Rs 400');
});

test('a database of version 1.0.0 with a broken index is repaired, and then upgraded', async () => {
  fs.copyFileSync('test/cases/released/schema-1.db', liveFile());
  const before = await withConnection(openNodeConnection(liveFile()), everyRow);
  await breakOnPhone('Payment_by_student');
  await openApp({ today: before.Academy[0].lastUsedOn });
  await expectText(REPAIRED);
  expect((await runRead(everyRow)).FeeMonth).toMatchObject(before.FeeMonth);
  expect(copiesOnPhone()).toMatchObject([{ reason: 'upgrade' }]);
});

test.each([
  ['Mark', 'Receipt 3 · 10 March'],
  ['Payment', 'Receipt 3'],
])(
  'with its %s table past repair, the app offers its copy and lists the later payment',
  async (table, detail) => {
    await phoneAheadOfItsCopy();
    await breakOnPhone(table);
    const copies = filesInFolder('copies');
    await openApp({ today: '2027-03-11' });
    await stepAway();
    await expectText(DAMAGED);
    expect(filesInFolder('copies')).toEqual(copies);

    await tap('Go back to the copy');
    await expectText(/1 later payment of Rs.600 can still be read/);
    await agreeToRestore();
    await closeFollowUp();
    await tap('1 payment to enter again');
    await expectText('Sana');
    await expectText(detail);
    await tap('I have entered them');
    await expectGone('1 payment to enter again');
    expect(await sanaPays(600)).toBe(4);
  },
);

test('the owner can carry on with damaged records, and Home and Back up go on saying so', async () => {
  await phoneAheadOfItsCopy();
  await breakOnPhone('Mark');
  await openApp({ today: '2027-03-11' });
  await stepAway();
  await tap('Carry on for now');
  expect(await sanaPays(100)).toBe(4);
  await tap(DAMAGED);
  await tap('Back up now');
  await find('Go back to the copy');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a copy that is damaged too is passed over for the one before it', async () => {
  await phoneAheadOfItsCopy();
  await openApp({ today: '2027-03-11' });
  await sanaPays(100);
  await stepAway();
  await quitApp();
  fs.truncateSync(onDisk('document', 'qalamdan-copies', copiesOnPhone()[0].name), 50_000);
  fs.truncateSync(liveFile(), 50_000);
  await openApp({ today: '2027-03-11' });
  await tap('Go back to the copy');
  await expectFigure('In the copy: Payments 2');
  await agreeToRestore();
  await expectText('Last receipt number issued');
  await closeFollowUp();
  expect(await sanaPays(100)).toBe(5);
});

test.each([
  ['', () => {}],
  [', even with the stored settings gone too', () => AsyncStorage.clear()],
])('a file cut to nothing does not open Onboarding%s', async (title, alsoLose) => {
  await phoneAheadOfItsCopy();
  fs.truncateSync(liveFile());
  await alsoLose();
  await openApp();
  await expectText('Your records are missing');
  await quitApp();
  await openApp();
  await tap('Go back to the copy');
  await agreeToRestore();
  await closeFollowUp();
  await expectFigure('Outstanding Rs 1,000');
});

test('the owner can start a new academy instead, and the old one’s copy is kept', async () => {
  await phoneAheadOfItsCopy();
  fs.truncateSync(liveFile());
  await openApp();
  await tap('Start a new academy');
  await find('اردو', 'radio');
  await quitApp();
  await openApp();
  await find('اردو', 'radio');
  expect(copiesOnPhone()).toMatchObject([{ irreplaceable: true }]);
});

test('a file that will not open is left alone, and can be shared before a restore and after it', async () => {
  const database = await smallAcademy();
  const damaged = database.connection.database.serialize().fill(7, 0, 100);
  fs.writeFileSync(liveFile(), damaged);
  await openApp();
  await tap('Try again');
  await expectText(DAMAGED);
  expect(damaged.equals(await shareDamagedFile('qalamdan.db'))).toBe(true);

  await pickBackup(await archiveOf(database));
  await expectText(/cannot be compared/);
  await agreeToRestore();
  await expectText('Last receipt number issued');
  await closeFollowUp();
  expect(await runRead(everyRow)).toEqual(await database.read(everyRow));
  await goTo('/settings/backup');
  expect(damaged.equals(await shareDamagedFile('1.db'))).toBe(true);
});

test('a newer version’s file asks for an update', async () => {
  const database = await smallAcademy();
  await database.connection.script('PRAGMA user_version = 999');
  await openApp({ database });
  await expectText(/Update the app to open them/);
});

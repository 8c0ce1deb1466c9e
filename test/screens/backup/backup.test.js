// Backup and restore, through the real routes on each phone.
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { purchases } from '../../../dev/localPurchases.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { raiseReceiptNumber } from '../../../src/data/settings/academy.js';
import { locatePhoto } from '../../../src/device/photos';
import { readStoredUnder } from '../../../src/device/storage.js';
import { runRead } from '../../../src/state/database.js';
import { saveDraft } from '../../../src/state/drafts.js';
import { usePreferences } from '../../../src/state/preferences.js';
import { useEntitlement } from '../../../src/state/pro.js';
import { useOverlays } from '../../../src/ui/overlays.js';
import {
  expectFigure,
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  pressBackKey,
  returnToApp,
  tap,
  willPickFile,
} from '../../phone/app.js';
import { cutPower, freshDisk, onDisk } from '../../phone/disk.js';
import { failAfter, holdStatement } from '../../phone/faults.js';
import { screenLock } from '../../phone/modules/expo-keep-awake.js';
import {
  agreeToRestore,
  closeFollowUp,
  copiesOnPhone,
  filesInFolder,
  goTo,
  pickBackup,
  quitApp,
  sanaPays,
} from '../../phone/restore.js';
import { databaseAfter, everyRow, sampleDatabase } from '../../support/academy.js';
import {
  BAD_FILES,
  PHOTO_FOLDER,
  archiveOf,
  contentsOf,
  filesIn,
  rezipped,
  smallAcademy,
} from '../../support/backups.js';

const NUDGE = /\. Back up now/;
const BACKUP_SCREEN = '/settings/backup';

let database, archive, original;

beforeEach(async () => {
  database = await smallAcademy();
  [archive, original] = [await archiveOf(database), await database.read(everyRow)];
});

/** Android offers a daily backup after the first one. */
async function declineDailyBackup() {
  if (Platform.OS === 'android') await tap('Not now');
}

test('Acceptance 10: a backup saved to a folder brings everything back on a wiped phone', async () => {
  fs.mkdirSync(onDisk('document', 'qalamdan-photos'));
  for (const [name, bytes] of Object.entries(PHOTO_FOLDER))
    fs.writeFileSync(onDisk('document', 'qalamdan-photos', name), bytes);
  await openApp({ database, path: '/settings', pro: true, theme: 'dark' });
  await tap(/Backup and restore/);
  await tap(/Save to a folder/);
  await tap('Not yet');
  const [[name, saved]] = Object.entries(filesIn(onDisk('outside')));
  expect(name).toMatch(/^Qalamdan-2027-03-10-02\d\d\.zip$/);
  const { preferences } = (await contentsOf(saved)).manifest;
  expect(Object.keys(preferences)).toEqual(['language', 'theme', 'accent', 'reminders']);

  await quitApp();
  freshDisk();
  await AsyncStorage.clear();
  await openApp();
  await pickBackup(saved);
  await expectFigure('In the backup: Students 3');
  await agreeToRestore('Restore');
  await closeFollowUp();
  await expectFigure('Outstanding Rs 1,000');
  expect(await runRead(everyRow)).toEqual(original);
  expect(filesInFolder('photos')).toEqual(PHOTO_FOLDER);
  expect(JSON.parse(await AsyncStorage.getItem('qalamdan/preferences')).theme).toBe('dark');
  expect(useEntitlement.getState().active).toBe(false);
});

describe('getting a copy off the phone', () => {
  test('only the owner’s yes counts as a copy that left, and Home asks again 7 days on', async () => {
    await openApp({ database, path: BACKUP_SCREEN });
    await expectText('2 payments are only on this phone');
    await tap('Back up now');
    await tap('Not yet');
    await declineDailyBackup();
    const shared = fs.readFileSync(shareAsync.mock.lastCall[0].replace('file://', ''));
    expect((await contentsOf(shared)).rows).toEqual(original);
    await expectText('No backup yet');
    await tap('Back up now');
    await tap('Yes, it is safe elsewhere');
    await expectText('Last backup today');

    await quitApp();
    await openApp({ today: '2027-03-17' });
    await expectText(NUDGE);
    await goTo('/settings');
    await expectText('Last backup 10 March');
  });

  test('the work shows its progress and keeps the screen on, and neither a tap nor Back gets past it', async () => {
    await openApp({ database, path: BACKUP_SCREEN });
    await expectText('2 payments are only on this phone');
    const copying = holdStatement(/VACUUM INTO/);
    await tap('Back up now');
    await pressBackKey();
    await expectText('Making the backup');
    await expectGone('Back up now');
    expect(screenLock.holders).toBe(1);
    copying.release();
    await tap('Not yet');
    expect(screenLock.holders).toBe(0);
    await declineDailyBackup();
    await find('Back up now');
  });

  test('Home asks at the twentieth payment, and stops once a copy has left', async () => {
    for (let paid = 2; paid < 19; paid += 1)
      await database.write(createPayment, [2], { amount: 10 });
    await openApp({ database });
    await expectFigure('Outstanding Rs 830');
    await expectGone(NUDGE);
    await sanaPays(10);
    await tap(NUDGE);
    await tap('Yes, it is safe elsewhere');
    await expectText('Backup done');
    await declineDailyBackup();
    await expectGone(NUDGE);
  });

  test('an academy that never made a copy is asked after its first 7 days', async () => {
    await openApp({ database });
    await expectFigure('Outstanding Rs 1,000');
    await quitApp();
    await openApp({ today: '2027-03-17' });
    await expectText('No backup yet. Back up now');
  });

  test('a folder keeps both of two backups, and nothing of a cancelled or failed one', async () => {
    await openApp({ database, path: BACKUP_SCREEN });
    Directory.pickDirectoryAsync.mockRejectedValueOnce(
      new Error('The file picker was cancelled by the user'),
    );
    await tap(/Save to a folder/);
    await waitFor(() => expect(Directory.pickDirectoryAsync).toHaveBeenCalled());

    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {});
    await tap(/Save to a folder/);
    await expectText(/could not be saved in that folder/);
    await tap('OK');
    expect(filesIn(onDisk('outside'))).toEqual({});

    for (const count of [1, 2]) {
      await tap(/Save to a folder/);
      await tap('Not yet');
      expect(fs.readdirSync(onDisk('outside'))).toHaveLength(count);
    }
  });
});

describe('restoring over the records', () => {
  test('shows what would be lost, changes nothing until agreed, and can be undone', async () => {
    await openApp({ database, path: BACKUP_SCREEN });
    await sanaPays(600);
    await saveDraft('register', { 1: 'absent' });
    const newer = await runRead(everyRow);

    await pickBackup(archive);
    await expectText(/1 payment of Rs 600 is not in the backup/);
    await expectText('Receipt 3 · Today');
    await expectText('Today, 9:00 am');
    await expectFigure('In the backup: Payments 2');
    await expectFigure('On this phone: Payments 3');
    await tap('Cancel');
    expect(await runRead(everyRow)).toEqual(newer);
    expect([filesInFolder('staging'), filesInFolder('copies'), filesInFolder('photos')]).toEqual([
      {},
      {},
      {},
    ]);

    await pickBackup(archive);
    await agreeToRestore();
    expect(await runRead(everyRow)).toEqual({ ...original, Academy: newer.Academy });
    expect(Object.hasOwn(await readStoredUnder('draft/'), 'register')).toBe(false);
    await expectGone(/Last receipt number|Restore purchases/);

    await tap(/Undo/);
    await expectText(/No payment would be lost/);
    await agreeToRestore();
    await closeFollowUp();
    await expectFigure('Outstanding Rs 400');
    expect(await runRead(everyRow)).toEqual(newer);
    expect(Object.keys(filesInFolder('copies'))).toHaveLength(2);
  });

  async function restoreAndClose(bytes) {
    await goTo(BACKUP_SCREEN);
    await pickBackup(bytes);
    await agreeToRestore();
    await closeFollowUp();
  }

  test('payments that are in no backup can be brought back after any number of restores', async () => {
    await openApp({ database });
    await sanaPays(600);
    for (let round = 0; round < 7; round += 1) await restoreAndClose(archive);
    await goTo(BACKUP_SCREEN);
    expect(await screen.findAllByText(/Before a restore/)).toHaveLength(6);
    await tap(/Kept for its payments/);
    await agreeToRestore();
    await closeFollowUp();
    await expectFigure('Outstanding Rs 400');
    expect(copiesOnPhone().filter((copy) => copy.irreplaceable)).toEqual([]);
    expect(Object.keys(filesInFolder('copies'))).toHaveLength(5);
  });

  test('another academy’s backup brings its own receipt numbers, and Undo brings ours back', async () => {
    const other = await smallAcademy();
    await other.write(raiseReceiptNumber, 5001);
    await openApp({ database, path: BACKUP_SCREEN });
    await sanaPays(100);
    await sanaPays(100);
    await tap('Back up now');
    await tap('Yes, it is safe elsewhere');
    await declineDailyBackup();
    await pickBackup(await archiveOf(other));
    await expectText(/not of the academy/);
    await agreeToRestore();
    await screen.findByDisplayValue('5000');

    await tap(/Undo/);
    await expectText('Go back to this copy?');
    await expectGone(/not of the academy/);
    await agreeToRestore();
    await expectGone('Last receipt number issued');
    await closeFollowUp();
    expect(await sanaPays(100)).toBe(5);
    await goTo(BACKUP_SCREEN);
    await expectText('Last backup today');

    await restoreAndClose(await archiveOf(other));
    expect(await sanaPays(100)).toBe(5001);
    await restoreAndClose(archive);
    expect(await sanaPays(100)).toBe(6);
  });

  test('Undo works after the battery is pulled, and brings the photos back', async () => {
    fs.mkdirSync(onDisk('document', 'qalamdan-photos'));
    for (const [name, bytes] of Object.entries(PHOTO_FOLDER))
      fs.writeFileSync(onDisk('document', 'qalamdan-photos', name), bytes);
    await openApp({ database, path: BACKUP_SCREEN });
    await pickBackup(await archiveOf(await databaseAfter([]), { photos: {} }));
    await agreeToRestore();
    await quitApp();
    cutPower();
    await openApp();
    await tap(/Undo/);
    await agreeToRestore();
    expect(await runRead(everyRow)).toEqual(original);
    expect(filesInFolder('photos')).toEqual(PHOTO_FOLDER);
  });

  test('a safety copy that version 1.0.0 made can still be gone back to', async () => {
    fs.mkdirSync(onDisk('document', 'qalamdan-safety'));
    fs.copyFileSync(
      'test/cases/backup/format-1.zip',
      onDisk('document', 'qalamdan-safety', 'a.zip'),
    );
    const outline = {
      uuid: 'old',
      name: 'Old Academy',
      nextReceiptNo: 3,
      students: 3,
      payments: 2,
    };
    const safetyCopies = [{ name: 'a.zip', madeAt: '2027-03-01 10:00', outline }];
    await AsyncStorage.setItem('qalamdan/backupLog', JSON.stringify({ safetyCopies }));
    await openApp({ database: await databaseAfter([]), path: BACKUP_SCREEN });
    await tap(/Old Academy/);
    await agreeToRestore();
    await closeFollowUp();
    await expectFigure('Outstanding Rs 1,000');
  });

  test('a backup that has lost its photos says so', async () => {
    await openApp({ database, path: BACKUP_SCREEN });
    await pickBackup(
      await rezipped(archive, (zip) => zip.remove('photos/ali.jpg').remove('photos/sana.jpg')),
    );
    await expectText('2 of its photos are missing.');
  });

  test('each kind of bad file, and a full disk, has its own message and changes nothing', async () => {
    await openApp({ database, path: BACKUP_SCREEN });
    await sanaPays(600);
    const before = await runRead(everyRow);
    for (const [spoil, message] of Object.values(BAD_FILES)) {
      await pickBackup(await spoil(archive));
      await expectText(message);
      await tap('OK');
    }
    await pickBackup(archive);
    await find('Replace my records');
    failAfter(0, 'full');
    await tap('Replace my records');
    await expectText(/may be out of space/);
    expect(await runRead(everyRow)).toEqual(before);
    expect([filesInFolder('staging'), filesInFolder('photos')]).toEqual([{}, {}]);
  });
});

describe('restoring on a new phone', () => {
  test('keeps all 40 students, bills the new month, asks for the last receipt and offers Pro back', async () => {
    const large = await archiveOf(await sampleDatabase({ students: 40, months: 1 }));
    await openApp({ today: '2027-04-02' });
    await pickBackup(large);
    await agreeToRestore('Restore');
    const { FeeMonth } = await runRead(everyRow);
    expect(FeeMonth.filter(({ month }) => month === '2027-04')).toHaveLength(40);

    await purchases.purchase('lifetime');
    await tap(/Restore purchases/);
    await expectText(/Pro is active/);
    await fill({ 'Last receipt number issued': '1' });
    await tap('Done');
    await expectText(/Enter a number from/);
    await fill({ 'Last receipt number issued': '120' });
    await closeFollowUp();
    expect(await sanaPays(100)).toBe(121);
  });

  test('the question about the last receipt comes back until it is answered, and a slip can be put right', async () => {
    await openApp();
    await pickBackup(archive);
    await agreeToRestore('Restore');
    await closeFollowUp('Close');
    await waitFor(() => expect(useOverlays.getState().sheet).toBeNull());
    await returnToApp();
    await expectText('Last receipt number issued');
    await pressBackKey();

    await quitApp();
    await openApp();
    await fill({ 'Last receipt number issued': '4040' });
    await tap('Done');
    await waitFor(() => expect(useOverlays.getState().sheet).toBeNull());
    await quitApp();
    await openApp({ path: '/settings/academy' });
    fireEvent.changeText(await screen.findByDisplayValue('4041'), '5');
    await expectGone('Last receipt number issued');
    await tap('Save');
    await expectText('Saved');
    expect(await sanaPays(100)).toBe(5);
  });

  test('an owner who chose Urdu is asked in Urdu, whatever the backup’s language', async () => {
    await openApp();
    await tap('اردو', 'radio');
    willPickFile('backup.zip', await archiveOf(database, { language: 'en', theme: 'dark' }));
    await tap('بیک اپ بحال کریں');
    await agreeToRestore('بحال کریں');
    await expectText('آخری دی گئی رسید کا نمبر');
    expect(usePreferences.getState()).toMatchObject({ language: 'ur', theme: 'dark' });
  });

  test('an Urdu backup’s questions outlast a restart, and the reload waits for their answers', async () => {
    await openApp();
    await pickBackup(await archiveOf(database, { language: 'ur', photos: {} }));
    await agreeToRestore('Restore');
    expect(await locatePhoto('ali.jpg')).toBeNull();

    await quitApp();
    await openApp();
    await fill({ 'آخری دی گئی رسید کا نمبر': '۹' });
    expect(reloadAppAsync).not.toHaveBeenCalled();
    await closeFollowUp('ہو گیا');
    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));

    await quitApp();
    await openApp({ language: 'ur' });
    expect(await sanaPays(100)).toBe(10);
    await expectGone('آپ کا ریکارڈ بحال ہو گیا');
  });
});

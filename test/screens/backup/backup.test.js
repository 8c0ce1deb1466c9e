// Backup and restore, through the real routes on each phone.
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Directory, File } from 'expo-file-system';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';
import { purchases } from '../../../dev/localPurchases.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { locatePhoto } from '../../../src/device/photos';
import { readStoredUnder } from '../../../src/device/storage.js';
import { runRead, runWrite } from '../../../src/state/database.js';
import { saveDraft } from '../../../src/state/drafts.js';
import { useEntitlement } from '../../../src/state/pro.js';
import {
  expectFigure,
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  pressBackKey,
  tap,
} from '../../phone/app.js';
import { freshDisk, onDisk } from '../../phone/disk.js';
import { endFault, failAfter } from '../../phone/faults.js';
import {
  agreeToRestore,
  closeFollowUp,
  filesInFolder,
  pickBackup,
  quitApp,
} from '../../phone/restore.js';
import { everyRow, sampleDatabase } from '../../support/academy.js';
import {
  BAD_FILES,
  PHOTO_FOLDER,
  archiveOf,
  contentsOf,
  filesIn,
  smallAcademy,
} from '../../support/backups.js';

const NUDGE = /If the phone is lost/;
const BACKUP_SCREEN = '/settings/backup';

let database, archive, original;

beforeEach(async () => {
  database = await smallAcademy();
  [archive, original] = [await archiveOf(database), await database.read(everyRow)];
});

afterEach(() => void endFault());

function sanaPays(amount) {
  return act(() => runWrite(createPayment, [2], { amount }));
}

function goTo(path) {
  return act(async () => router.push(path));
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
  expect(name).toMatch(/^Qalamdan-2027-03-10-15\d\d\.zip$/);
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
    const shared = fs.readFileSync(shareAsync.mock.lastCall[0].replace('file://', ''));
    expect((await contentsOf(shared)).rows).toEqual(original);
    await expectText('No copy has left this phone yet');
    await tap('Back up now');
    await tap('Yes, it is safe elsewhere');
    await expectText('A copy last left this phone today');

    await quitApp();
    await openApp({ today: '2027-03-17' });
    await expectText(NUDGE);
    await goTo('/settings');
    await expectText('A copy last left this phone on 10 March');
  });

  test('the work shows its progress, and neither a tap nor Back gets past it', async () => {
    await openApp({ database, path: BACKUP_SCREEN });
    await expectText('2 payments are only on this phone');
    let carryOn;
    runRead(() => new Promise((resolve) => (carryOn = resolve)));
    await tap('Back up now');
    await pressBackKey();
    await expectText('Making the backup');
    await expectGone('Back up now');
    carryOn();
    await tap('Not yet');
    await find('Back up now');
  });

  test('Home asks at the twentieth payment, and stops once a copy has left', async () => {
    for (let paid = 2; paid < 19; paid += 1)
      await database.write(createPayment, [2], { amount: 10 });
    await openApp({ database });
    await expectFigure('Outstanding Rs 830');
    await expectGone(NUDGE);
    await sanaPays(10);
    await tap('Back up now');
    await tap('Yes, it is safe elsewhere');
    await expectText('Backup done');
    await expectGone(NUDGE);
  });

  test('an academy that never made a copy is asked after its first 7 days', async () => {
    await openApp({ database });
    await expectFigure('Outstanding Rs 1,000');
    await quitApp();
    await openApp({ today: '2027-03-17' });
    await expectText(/No copy has left this phone yet\. If the phone is lost/);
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
    expect([filesInFolder('staging'), filesInFolder('safety'), filesInFolder('photos')]).toEqual([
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
    expect(Object.keys(filesInFolder('safety'))).toHaveLength(2);
  });

  test('keeps the last three safety copies, and can go back to the oldest', async () => {
    await openApp({ database });
    for (let payments = 1; payments <= 4; payments += 1) {
      for (let paid = 0; paid < payments; paid += 1) await sanaPays(100);
      await goTo(BACKUP_SCREEN);
      await pickBackup(archive);
      await agreeToRestore();
      await closeFollowUp();
    }
    await goTo(BACKUP_SCREEN);
    expect(await screen.findAllByText(/Undo restore/)).toHaveLength(3);
    await tap(/3 students · 4 payments/);
    await agreeToRestore();
    await closeFollowUp();
    await expectFigure('Outstanding Rs 800');
    expect(Object.keys(filesInFolder('safety'))).toHaveLength(3);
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
    failAfter(2, 'full');
    await tap('Replace my records');
    await expectText(/may be out of space/);
    expect(await runRead(everyRow)).toEqual(before);
    expect([filesInFolder('staging'), filesInFolder('safety'), filesInFolder('photos')]).toEqual([
      {},
      {},
      {},
    ]);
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

describe('records that will not open', () => {
  async function openOn(bytes, path = '/') {
    fs.writeFileSync(onDisk('document', 'SQLite', 'qalamdan.db'), bytes);
    await openApp({ path });
  }

  test('a damaged file is left alone until a restore sets it aside, where it can be shared', async () => {
    const damaged = database.connection.database.serialize().fill(7, 0, 100);
    await openOn(damaged);
    await tap('Try again');
    await expectText(/The file may be damaged/);
    console.error.mockClear();
    await pickBackup(archive);
    await expectText(/cannot be compared/);
    await agreeToRestore();
    await expectText('Last receipt number issued');
    await closeFollowUp();
    expect(await runRead(everyRow)).toEqual(original);

    await goTo(BACKUP_SCREEN);
    await tap(/Records that would not open/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const zip = await JSZip.loadAsync(await new File(shareAsync.mock.lastCall[0]).bytes());
    expect(damaged.equals(await zip.file('1.db').async('nodebuffer'))).toBe(true);
  });

  test('a file that opens but has a broken page can be restored over too', async () => {
    const { rootpage } = await database.connection.first(
      `SELECT rootpage FROM sqlite_schema WHERE name = 'Mark'`,
    );
    await openOn(
      database.connection.database.serialize().fill(7, (rootpage - 1) * 4096, rootpage * 4096),
      BACKUP_SCREEN,
    );
    await sanaPays(100);
    await pickBackup(archive);
    await expectText(/cannot be compared/);
    await agreeToRestore();
    await closeFollowUp();
    await expectFigure('Outstanding Rs 1,000');
    expect(await sanaPays(100)).toBe(4);
  });

  test('a newer version’s file asks for an update', async () => {
    await database.connection.script('PRAGMA user_version = 999');
    await openApp({ database });
    await expectText(/Update the app to open them/);
    console.error.mockClear();
  });
});

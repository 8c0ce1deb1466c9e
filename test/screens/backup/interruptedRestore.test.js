// A restore that is cut short at each change it makes to the phone, and the start that follows.
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { fileStore } from '../../../src/device/fileStore';
import { readStoredUnder } from '../../../src/device/storage.js';
import { useBackupLog } from '../../../src/state/backupLog.js';
import { runRead, useDatabase } from '../../../src/state/database.js';
import { saveDraft } from '../../../src/state/drafts.js';
import { openRecords } from '../../../src/state/openRecords.js';
import { savePreferences, usePreferences } from '../../../src/state/preferences.js';
import { restoreBackupFile, resumeRestore } from '../../../src/state/restore.js';
import { openApp, setDay } from '../../phone/app.js';
import { freshDisk, onDisk } from '../../phone/disk.js';
import { endFault, failAfter, failStorageToo } from '../../phone/faults.js';
import { filesInFolder, quitApp } from '../../phone/restore.js';
import { TODAY, aClass, aStudent, databaseAfter, everyRow } from '../../support/academy.js';
import { archiveOf, rowsOf, smallAcademy } from '../../support/backups.js';

const OLD_PHOTOS = { 'zara.jpg': Buffer.from('zara') };
const NEW_PHOTOS = { 'ali.jpg': Buffer.from('ali') };

let archive, database, oldRows, newRows;

beforeAll(async () => {
  const [old, backedUp] = [await databaseAfter([aClass(), aStudent('Zara')]), await smallAcademy()];
  await old.write(updateStudentDetails, 1, { photoUri: 'zara.jpg' });
  database = old.connection.database.serialize();
  archive = await archiveOf(backedUp, { photos: NEW_PHOTOS, theme: 'dark' });
  [oldRows, newRows] = [await old.read(everyRow), await backedUp.read(everyRow)];

  failStorageToo();
});

/** Gives whether the fault struck before the restore was over. */
async function restoreUntil(changes, fault, startingFrom) {
  freshDisk();
  await AsyncStorage.clear();
  setDay(TODAY);
  fs.writeFileSync(onDisk('document', 'SQLite', 'qalamdan.db'), startingFrom);
  await fileStore.write('photos', 'zara.jpg', [OLD_PHOTOS['zara.jpg']]);
  await savePreferences({ theme: 'light' });
  await saveDraft('register', { 1: 'absent' });
  await openRecords().then(resumeRestore);

  failAfter(changes, fault);
  const file = { size: archive.length, read: async () => new Uint8Array(archive) };
  await Promise.allSettled([restoreBackupFile(file, () => true)]);
  await quitApp();
  // The fault itself is logged.
  console.error.mockClear();
  return endFault();
}

async function phoneAfterStart() {
  await openApp();
  const { safetyCopy } = useBackupLog.getState().justRestored ?? {};
  const phone = {
    rows: useDatabase.getState().failure ? 'unreadable' : await runRead(everyRow),
    photos: filesInFolder('photos'),
    theme: usePreferences.getState().theme,
    draft: Object.hasOwn(await readStoredUnder('draft/'), 'register'),
    asksLastReceipt: Boolean(useBackupLog.getState().justRestored?.newPhone),
    canUndo: safetyCopy
      ? [
          {
            rows: await rowsOf(filesInFolder('copies')[safetyCopy.name]),
            photos: filesInFolder('old-photos'),
          },
        ]
      : [],
    staging: filesInFolder('staging'),
  };

  await quitApp();
  return phone;
}

/** The phone after a fault at the first change, then at the second, and so on to none. */
async function phonesAfterEachStep(fault, startingFrom) {
  const phones = [];
  for (let struck = true; struck;) {
    struck = await restoreUntil(phones.length, fault, startingFrom);
    phones.push(await phoneAfterStart());
  }
  return phones;
}

function expectOldThenNew(phones, old, restored) {
  const turn = phones.findIndex(({ theme }) => theme === 'dark');
  expect(turn).toBeGreaterThan(5);
  const allOld = { theme: 'light', draft: true, asksLastReceipt: false, canUndo: [], ...old };
  const allNew = { rows: newRows, theme: 'dark', draft: false, asksLastReceipt: true, ...restored };
  phones.forEach((phone, step) =>
    expect(phone).toEqual({ ...(step < turn ? allOld : allNew), staging: {} }),
  );
}

test.each(['stopped', 'full'])(
  'a phone that is %s at any step holds all the old data or all the new',
  async (fault) => {
    const old = { rows: oldRows, photos: OLD_PHOTOS };
    expectOldThenNew(await phonesAfterEachStep(fault, database), old, {
      photos: NEW_PHOTOS,
      canUndo: [expect.objectContaining(old)],
    });
  },
);

test('a restore over a damaged file, stopped at any step, never leaves an empty academy', async () => {
  expectOldThenNew(
    await phonesAfterEachStep('stopped', Buffer.from(database).fill(7, 0, 100)),
    { rows: 'unreadable', photos: expect.objectContaining(OLD_PHOTOS) },
    { photos: { ...OLD_PHOTOS, ...NEW_PHOTOS }, canUndo: [] },
  );
});

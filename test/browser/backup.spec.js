// Backup and restore in Chromium, on its own SQLite, IndexedDB and downloads.
import { AxeBuilder } from '@axe-core/playwright';
import { createPayment } from '../../src/data/payments/payments.js';
import { everyRow, sampleDatabase } from '../support/academy.js';
import {
  BAD_FILES,
  PHOTO_FOLDER,
  archiveOf,
  contentsOf,
  smallAcademy,
} from '../support/backups.js';
import {
  control,
  downloadFile,
  expect,
  expectFigure,
  openApp,
  pickFile,
  tap,
  test,
} from './support/app.js';

const BACKUP_SCREEN = '/settings/backup';

function pickBackup(page, bytes) {
  return pickFile(page, /Restore a backup/, { name: 'DOC-20270310-WA0004', bytes });
}

async function downloadBackup(page) {
  await page.goto(BACKUP_SCREEN);
  const { name, bytes } = await downloadFile(page, 'Back up now');
  expect(name).toMatch(/^Qalamdan-2027-03-10-15\d\d\.zip$/);
  await tap(page, 'Yes, it is safe elsewhere');
  await expect(page.getByText('Last backup today')).toBeVisible();
  return bytes;
}

async function expectAccessible(page) {
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);
}

/** The academy, and a backup from before Sana paid Rs 600 more. */
async function academyAheadOfBackup() {
  const database = await smallAcademy();
  const archive = await archiveOf(database);
  await database.write(createPayment, [2], { amount: 600 });
  return { database, archive };
}

test('Acceptance 10: a backup restores every table and photo into a new profile', async ({
  page,
  browser,
}) => {
  const database = await smallAcademy();
  await openApp(page);
  await pickBackup(page, await archiveOf(database));
  await tap(page, 'Restore');
  await tap(page, 'Done');
  await expectFigure(page, 'Outstanding Rs 1,000');
  const saved = await downloadBackup(page);

  const newPhone = await (await browser.newContext()).newPage();
  await openApp(newPhone);
  await pickBackup(newPhone, saved);
  await expectFigure(newPhone, 'In the backup: Students 3');
  await tap(newPhone, 'Restore');
  await expect(control(newPhone, /Restore purchases/)).toBeVisible();
  await tap(newPhone, 'Done');
  await expectFigure(newPhone, 'Outstanding Rs 1,000');
  await newPhone.goto('/students');
  const sizesOf = (pictures) =>
    Promise.all(pictures.map(async ({ src }) => (await (await fetch(src)).blob()).size));
  await expect
    .poll(() => newPhone.locator('img').evaluateAll(sizesOf))
    .toEqual(expect.arrayContaining(Object.values(PHOTO_FOLDER).map(({ length }) => length)));
  const { rows, photos } = await contentsOf(await downloadBackup(newPhone));
  expect({ rows, photos }).toEqual({ rows: await database.read(everyRow), photos: PHOTO_FOLDER });
  await newPhone.context().close();
});

test('a restore shows the payment it would lose, and Undo brings it back after a reload', async ({
  page,
}) => {
  const { database, archive } = await academyAheadOfBackup();
  await openApp(page, { database, path: '/settings' });
  await tap(page, /Backup and restore/);
  await pickBackup(page, archive);
  await expect(page.getByText(/1 payment of Rs\s600 is not in the backup/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Replace my records');
  await tap(page, 'Done');
  await expectFigure(page, 'Outstanding Rs 1,000');

  await page.goto(BACKUP_SCREEN);
  await expect(control(page, /Before a restore/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, /Before a restore/);
  await tap(page, 'Replace my records');
  await tap(page, 'Done');
  await expectFigure(page, 'Outstanding Rs 400');
});

test('each kind of bad file has its own message and changes nothing', async ({ page }) => {
  const { database, archive } = await academyAheadOfBackup();
  await openApp(page, { database, path: BACKUP_SCREEN });
  for (const [spoil, message] of Object.values(BAD_FILES)) {
    await pickBackup(page, await spoil(archive));
    await expect(page.getByText(message)).toBeVisible();
    await tap(page, 'OK');
  }
  expect((await contentsOf(await downloadBackup(page))).rows).toEqual(
    await database.read(everyRow),
  );
});

test('storage that fills while the database is being replaced leaves the old records whole', async ({
  page,
  baseURL,
  faults,
}) => {
  const database = await smallAcademy();
  const larger = await archiveOf(await sampleDatabase({ students: 200, months: 10 }));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 2e6 });
  await openApp(page, { database, path: BACKUP_SCREEN });
  await pickBackup(page, larger);
  await tap(page, 'Replace my records');
  await expect(page.getByText(/may be out of space/)).toBeVisible();
  // SQLite logs the refused write.
  faults.length = 0;
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  expect((await contentsOf(await downloadBackup(page))).rows).toEqual(
    await database.read(everyRow),
  );
});

test.describe('records that are damaged or will not open', () => {
  // Each of these is logged as well as shown.
  test.afterEach(({ faults }) => void faults.splice(0));

  /** Writes `bytes` into the stored database, `at` that far from its start, and opens the app. */
  async function openAfterSpoiling(page, at, bytes) {
    await page.goto('/metadata.json');
    const spoil = async (change) => {
      const root = await navigator.storage.getDirectory();
      for await (const folder of root.values()) {
        for await (const file of folder.values()) {
          const text = new TextDecoder('latin1').decode(await (await file.getFile()).arrayBuffer());
          const start = text.indexOf('SQLite format 3');
          if (start < 0) continue;
          const writer = await file.createWritable({ keepExistingData: true });
          await writer.write({
            type: 'write',
            position: start + change.at,
            data: new Uint8Array(change.bytes),
          });
          await writer.close();
        }
      }
    };
    // The app's worker holds the files for a moment after its page has gone.
    await expect(() => page.evaluate(spoil, { at, bytes })).toPass();
    await page.goto('/');
  }

  for (const [what, at, message] of [
    ['a damaged database', 0, 'Your records are damaged'],
    ['a newer version’s database', 60, /Update the app to open them/],
  ]) {
    test(`${what} says so, and a backup can take its place`, async ({ page }) => {
      const { database, archive } = await academyAheadOfBackup();
      await openApp(page, { database });
      await openAfterSpoiling(page, at, [0, 0, 3, 9]);
      await tap(page, 'Try again');
      await expect(page.getByText(message)).toBeVisible();
      await pickBackup(page, archive);
      await tap(page, 'Replace my records');
      await tap(page, 'Done');
      await expectFigure(page, 'Outstanding Rs 1,000');
      await page.reload();
      await expectFigure(page, 'Outstanding Rs 1,000');
    });
  }

  /** Another tab comes in front for a moment, which is when the day's copy is made. */
  function lookAway(page) {
    return page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  /** Makes the day's copy, takes Sana's Rs 1,000, and zeroes the first page of a table or an index. */
  async function breakAfterCopy(page, name) {
    const database = await smallAcademy();
    await openApp(page, { database, path: BACKUP_SCREEN });
    await expect(page.getByText('Copies on this phone')).toBeVisible();
    await lookAway(page);
    await expect(control(page, /Going back loses no payment/)).toBeVisible();
    await page.goto('/student/2');
    await tap(page, 'Add payment');
    await tap(page, /^Save Rs/);
    await expect(control(page, 'Share receipt')).toBeVisible();
    const { rootpage } = await database.connection.first(
      'SELECT rootpage FROM sqlite_schema WHERE name = ?',
      [name],
    );
    await openAfterSpoiling(page, (rootpage - 1) * 4096, Array(4096).fill(0));
  }

  test('a broken index is repaired with nothing lost', async ({ page }) => {
    await breakAfterCopy(page, 'FeeMonth_open');
    await expect(page.getByText(/Your records were repaired/)).toBeVisible();
    expect((await contentsOf(await downloadBackup(page))).rows.Receipt).toHaveLength(3);
  });

  test('a broken table leads back to the day’s copy, and lists the later payment', async ({
    page,
  }) => {
    await breakAfterCopy(page, 'Mark');
    await page.goto(BACKUP_SCREEN);
    await tap(page, 'Back up now');
    await expect(page.getByText(/could not repair it/)).toBeVisible();
    await expectAccessible(page);
    expect(
      (await downloadFile(page, 'Share the damaged file')).bytes.includes('SQLite format 3'),
    ).toBe(true);
    await tap(page, 'Go back to the copy');
    await tap(page, 'Replace my records');
    await tap(page, 'Done');
    await expectFigure(page, 'Outstanding Rs 1,000');
    await expect(control(page, '1 payment to enter again')).toBeVisible();
  });

  test('a second tab offers no restore, and opens once the first is closed', async ({
    page,
    context,
  }) => {
    await openApp(page, { database: await smallAcademy() });
    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText(/open in another tab/)).toBeVisible();
    await expect(control(second, 'Restore a backup')).toHaveCount(0);
    await page.close();
    await tap(second, 'Try again');
    await expectFigure(second, 'Outstanding Rs 1,000');
  });
});

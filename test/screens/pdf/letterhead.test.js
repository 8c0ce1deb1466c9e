// The letterhead's form, through the real routes on each phone.
import fs from 'node:fs';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { readPhotoNames } from '../../../src/data/backup/contents.js';
import { readAcademy } from '../../../src/data/settings/academy.js';
import { PHOTOS } from '../../../src/db/fileStore.js';
import { fileStore } from '../../../src/device/fileStore';
import { runRead } from '../../../src/state/database.js';
import { fill, find, openApp, tap } from '../../phone/app.js';
import { onDisk } from '../../phone/disk.js';
import { databaseAfter } from '../../support/academy.js';

test('a logo is kept among the photos that are backed up, and its file goes when it is removed', async () => {
  await openApp({ database: await databaseAfter([]), path: '/settings' });
  const photos = () => fileStore.list(PHOTOS);
  fs.writeFileSync(onDisk('cache', 'picked.png'), 'logo');
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: `file://${onDisk('cache', 'picked.png')}` }],
  });
  await tap(/Letterhead/);
  await tap('Choose logo');
  await fill({ Address: 'x'.repeat(121) });
  await tap('Save');
  await find('Use at most 120 letters.', 'alert');
  await fill({ Address: 'Lahore' });
  await tap('Save');
  await tap(/Letterhead/);
  expect(await photos()).toEqual([expect.stringMatching(/\.png$/)]);
  expect(await runRead(readPhotoNames)).toEqual(await photos());

  await tap('Remove logo');
  await tap('Save');
  await find(/Letterhead/);
  expect(await photos()).toEqual([]);
  expect(await runRead(readAcademy)).toMatchObject({ logoUri: null, address: 'Lahore' });
});

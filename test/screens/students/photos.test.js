// A student's photo, from the camera or the gallery.
import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { closeApp, expectFigure, expectText, fill, openApp, tap } from '../../phone/app.js';
import { onDisk } from '../../phone/disk.js';
import { aClass, databaseAfter } from '../../support/academy.js';

function aPicture() {
  fs.writeFileSync(onDisk('cache', 'taken.jpg'), 'a face');
  return { canceled: false, assets: [{ uri: `file://${onDisk('cache', 'taken.jpg')}` }] };
}

function savedPhotos() {
  const album = onDisk('document', 'qalamdan-photos');
  return fs.readdirSync(album).map((name) => fs.readFileSync(`${album}/${name}`, 'utf8'));
}

beforeEach(async () => {
  await openApp({ database: await databaseAfter([aClass()]), path: '/student/form?classId=1' });
  await fill({ Name: 'Ali' });
  await tap(/More details/);
});

test('a photo is kept with the student, and deleted when a cartoon replaces it', async () => {
  launchCameraAsync.mockResolvedValueOnce(aPicture());
  await tap('Camera');
  await tap('Save');
  await expectFigure('Owes Rs 2,000');
  expect(savedPhotos()).toEqual(['a face']);

  await tap('Edit student');
  await tap('Cartoon');
  await tap('Cartoon 12');
  await tap('Save');
  await waitFor(() => expect(savedPhotos()).toEqual([]));
});

test('a refused camera says how to allow it', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap('Camera');
  await expectText(/not allowed to use the camera/);
});

test('if the phone closes only the screen behind the camera, the form comes back with the picture', async () => {
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap('Camera');
  await closeApp();
  getPendingResultAsync.mockResolvedValueOnce(aPicture());
  await openApp();
  await screen.findByDisplayValue('Ali');
  await tap('Save');
  await expectFigure('Owes Rs 2,000');
  expect(savedPhotos()).toEqual(['a face']);
});

test('if it ends the whole app, the form comes back and says that the photo is lost', async () => {
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap('Camera');
  await closeApp();
  await openApp();
  await expectText('The photo did not arrive');
  await tap('OK');
  await screen.findByDisplayValue('Ali');
});

// The phone's own parts: its pickers, its text fields, its theme and its cache.
import fs from 'node:fs';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform, TextInput, ToastAndroid } from 'react-native';
import { chooseFile } from '../../../src/device/files';
import { sharePdf } from '../../../src/device/pdf';
import { loadPdfFonts } from '../../../src/device/pdfFonts.js';
import { dayOf } from '../../../src/rules/days.js';
import { runRead } from '../../../src/state/database.js';
import { savePreferences } from '../../../src/state/preferences.js';
import {
  expectGone,
  fill,
  find,
  openApp,
  pickDateTime,
  pickOption,
  tap,
  willPickFile,
} from '../../phone/app.js';
import { onDisk } from '../../phone/disk.js';
import { quitApp, stepAway } from '../../phone/restore.js';
import { TODAY, aClass, aStudent, databaseAfter, everyRow } from '../../support/academy.js';

const android = Platform.OS === 'android';

async function openAli(path) {
  await openApp({ database: await databaseAfter([aClass(), aStudent('Ali')]), path });
}

function cachedFiles() {
  const entries = fs.readdirSync(onDisk('cache'), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

test('the date and choice pickers give the local day and the stored value, and offer no day to come', async () => {
  await openAli('/expenses');
  await tap('Add expense');
  await fill({ Amount: '2600' });
  await pickOption('Category', 'Bills');
  await tap('Date');
  const picker = android
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : (await screen.findByTestId('wheel')).props;
  expect([picker.value, picker.maximumDate].map(dayOf)).toEqual([TODAY, TODAY]);
  if (!android) await tap('Cancel');
  await pickDateTime('Date', '2027-03-01 00:30');
  await tap('Save');
  await expectGone('Category');
  expect((await runRead(everyRow)).Expense).toMatchObject([
    { category: 'bills', date: '2027-03-01' },
  ]);
});

test('an amount is selected once, when its field gains the focus', async () => {
  await openAli('/student/1');
  await tap('Add payment');
  await find('Save Rs 2,000 cash');
  const field = screen.getByLabelText('Amount');
  const { length } = field.props.value;
  // With this prop, Android selects again at the next layout, over whatever has been typed by then.
  expect(field.props.selectTextOnFocus).toBe(!android);
  await act(async () => void fireEvent(field, 'focus'));
  await fill({ Amount: '1' });
  expect(TextInput.prototype.setSelection.mock.calls).toEqual(android ? [[0, length]] : []);
});

test('the phone’s dialogs and navigation bar follow the app’s theme', async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp({ database: await databaseAfter([]), theme: 'dark' });
  await act(() => savePreferences({ theme: 'system' }));
  expect(setScheme.mock.calls.flat()).toEqual(['dark', 'unspecified']);
  expect(NavigationBar.setStyle.mock.calls.flat()).toEqual(android ? ['light', 'dark'] : []);
});

test('Android’s folder picker starts in Documents, with a hint over it', async () => {
  await openAli('/settings/backup');
  await tap(/Save to a folder/);
  await tap('Not yet');
  expect(Directory.pickDirectoryAsync.mock.lastCall).toEqual(
    android ? [expect.stringMatching(/primary%3ADocuments$/)] : [],
  );
  expect(ToastAndroid.show.mock.calls.map(([hint]) => hint)).toEqual(
    android ? [expect.stringMatching(/Choose Documents/)] : [],
  );
});

test('a picked file is measured before Android copies it, and leaves no copy once read', async () => {
  const pickersOwn = android ? [] : ['picked'];
  willPickFile('students.csv', Buffer.from('Name\nAli'));
  const file = await chooseFile();
  expect([file.size, cachedFiles()]).toEqual([8, pickersOwn]);
  expect(Buffer.from(await file.read()).toString()).toBe('Name\nAli');
  expect(cachedFiles()).toEqual(pickersOwn);

  willPickFile('from a cloud drive.csv', Buffer.from('Name'), { size: null });
  expect((await chooseFile()).size).toBe(4);
});

test('a shared PDF stays for the app it was shared with, and is deleted a day later', async () => {
  await openAli('/');
  await sharePdf({ name: 'Receipt', html: '', page: {} });
  await stepAway();
  expect(cachedFiles()).toEqual(['Receipt.pdf']);
  await quitApp();
  await openApp({ today: '2027-03-12' });
  await stepAway();
  expect(cachedFiles()).toEqual([]);
});

test('an Urdu PDF finds its font again after the cache is cleared', async () => {
  const fonts = await loadPdfFonts();
  fs.rmSync(onDisk('cache', 'ExponentAsset'));
  expect(await loadPdfFonts()).toEqual(fonts);
});

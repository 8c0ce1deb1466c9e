// Settings, through the real routes on each phone.
import { waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { closeApp, expectText, fill, find, openApp, tap } from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

test('a phone set to Urdu starts in Urdu, and is not reloaded under a half-filled onboarding', async () => {
  getLocales.mockReturnValue([{ languageCode: 'ur' }]);
  await openApp();
  await find('شروع کریں');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('choosing Urdu turns the layout and reloads once, even on a phone that ignores it', async () => {
  const turns = ['allowRTL', 'forceRTL'].map((call) => jest.spyOn(I18nManager, call));
  await openApp({ database: await databaseAfter([]), path: '/settings' });
  await tap('اردو', 'radio');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
  turns.forEach((turn) => expect(turn).toHaveBeenLastCalledWith(true));

  await closeApp();
  await openApp();
  await find('فیس وصول کریں');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the theme and the colour outlast a restart', async () => {
  await openApp({ database: await databaseAfter([]), path: '/settings' });
  await tap('Dark', 'radio');
  await tap('Teal', 'radio');
  await closeApp();
  await openApp({ path: '/settings' });
  expect(await find('Dark', 'radio')).toBeChecked();
  expect(await find('Teal', 'radio')).toBeChecked();
});

test('less grace, another currency and a renamed wallet show at once', async () => {
  const steps = [
    aClass(),
    aStudent('Ali', { joined: '2027-03-01' }),
    aPayment('Ali', 500, { method: 'wallet_a' }),
  ];
  await openApp({ database: await databaseAfter(steps), path: '/settings/academy' });
  await fill({ 'Fee day': '29' });
  await tap('Save');
  await expectText('Enter a number from 1 to 28.');
  await fill({ 'Fee day': '5', 'Grace days': '4', Currency: 'PKR', 'First wallet': 'SadaPay' });
  await tap('Save');
  await expectText('1 overdue');
  await tap('Collection', 'tab');
  await find('SadaPay PKR 500', 'group');
});

// The owner's PIN, through the real routes on each phone.
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { OWNER_ROUTES } from '../../../src/components/pin/routeAccess.js';
import { readStudent } from '../../../src/data/students/studentList.js';
import { plainDigits } from '../../../src/rules/text.js';
import { backUp } from '../../../src/state/backup.js';
import { runRead } from '../../../src/state/database.js';
import {
  closeApp,
  expectFigure,
  expectGone,
  expectText,
  fill,
  leaveApp,
  openApp,
  returnToApp,
  tap,
} from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const PIN = 'Owner’s PIN';

function minutesPass(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

async function awayFor(minutes) {
  await leaveApp();
  minutesPass(minutes);
  await returnToApp();
}

/** Sets the PIN to 2468 and starts the app again at `path`. Gives the recovery code. */
async function openLocked(path = '/') {
  const database = await databaseAfter([aClass(), aStudent('Ali'), aPayment('Ali', 500)]);
  await openApp({ database, pro: true, path: '/settings' });
  await tap(/Owner’s PIN/);
  await fill({ 'PIN (4 digits)': '۲۴۶۸', 'PIN again': '2468' });
  await tap('Save');
  const { children: code } = (await screen.findByText(/^\d{4}-\d{4}-\d{4}$/)).props;
  await closeApp();
  await openApp({ path });
  return code;
}

test('locked, Home hides its totals and a payment is taken, but deleting one asks for the PIN', async () => {
  await openLocked();
  await expectText('Unlock to see totals');
  await expectGone(/Rs.500|Outstanding/);
  await tap('Add payment');
  await tap(/^Ali/);
  await tap('Save Rs 1,500 cash');
  await tap('Undo');
  await tap('Cancel');
  await expectText('This needs the owner’s PIN.');
  await tap('OK');
  expect((await runRead(readStudent, 1)).owes).toBe(0);

  await tap('Undo');
  await fill({ [PIN]: '2468' });
  await expectFigure('Outstanding Rs 1,500');
  await tap('Lock');
  await expectGone(/Outstanding/);
  await tap('Collection', 'tab');
  await expectText(/Receipt 1/);
  await expectGone('Total');
});

test('backing out of unlocking the totals says nothing', async () => {
  await openLocked();
  await tap('Unlock to see totals');
  await tap('Cancel');
  await tap('Add payment');
  await expectText('Who is paying?');
  await expectGone('This needs the owner’s PIN.');
});

test('no link opens an owner’s screen', async () => {
  await openLocked();
  await expectText('Unlock to see totals');
  for (const route of OWNER_ROUTES) {
    await act(async () => router.push(`/${route.replace('/index', '').replace('[id]', '1')}`));
    await expectText('Enter the PIN');
    await expectGone(/Rs/);
    await tap('Back');
    await expectGone('Enter the PIN');
  }
});

test('a short trip away keeps it open, and a long one locks the screen and closes its sheet', async () => {
  await openLocked('/expenses');
  await fill({ [PIN]: '2468' });
  await tap('Add expense');
  await awayFor(4);
  await expectText('Category');
  await awayFor(5);
  await expectText('Enter the PIN');
  await expectGone(/Category|Net/);
});

test('a form that was being filled in is still there after unlocking', async () => {
  await openLocked('/class/form');
  await fill({ [PIN]: '2468' });
  await fill({ 'Class name': 'Physics' });
  await awayFor(30);
  await fill({ [PIN]: '2468' });
  expect(await screen.findByDisplayValue('Physics')).toBeOnTheScreen();
});

test('wrong tries wait longer and longer, across a restart, but the recovery code never waits', async () => {
  const code = await openLocked('/history');
  for (const guess of ['1111', '2222', '3333']) await fill({ [PIN]: guess });
  await expectText('That is not the PIN.');
  await closeApp();
  await openApp({ path: '/history' });
  await fill({ [PIN]: '2468' });
  await expectText(/Try again in 1 minute\./);
  for (const minutes of [1, 2, 5, 10, 15, 15]) {
    minutesPass(15);
    await fill({ [PIN]: '0000' });
    await fill({ [PIN]: '2468' });
    await expectText(new RegExp(`Try again in ${minutes} minute`));
  }
  await tap('Forgot the PIN?');
  await fill({ 'Recovery code': '0000-0000-0000' });
  await expectText('That is not the recovery code.');
  await fill({ 'Recovery code': code });
  await expectText('The PIN was cleared with its recovery code.');
});

test('with no code, a request shows on Home, clears the PIN after three days, and stays in the history', async () => {
  await openLocked('/settings');
  await tap('Forgot the PIN?');
  await tap(/^No code/);
  await closeApp();
  await openApp({ today: '2027-03-12' });
  await expectText(/will be cleared on 13 March/);
  await expectText('Unlock to see totals');
  await closeApp();
  await openApp({ today: '2027-03-14', path: '/history' });
  await expectText(/The PIN was cleared without its code/);
});

test('the owner can stop such a request', async () => {
  await openLocked('/settings');
  await tap('Forgot the PIN?');
  await tap(/^No code/);
  await tap('Back');
  await tap(/Tap to keep it/);
  await fill({ [PIN]: '2468' });
  await expectText('The PIN stays');
  await closeApp();
  await openApp({ today: '2027-03-14' });
  await expectText('Unlock to see totals');
});

test('only salted hashes are stored, and a backup holds neither', async () => {
  const code = await openLocked('/settings/backup');
  const { pin, recoveryCode, ...rest } = JSON.parse(await AsyncStorage.getItem('qalamdan/pin'));
  expect(JSON.stringify(rest)).not.toMatch(new RegExp(`2468|${plainDigits(code)}`));
  expect([pin, recoveryCode]).toEqual(
    Array(2).fill({ salt: expect.any(String), hash: expect.stringMatching(/^\w{64}$/) }),
  );
  expect(pin.salt).not.toBe(recoveryCode.salt);
  await fill({ [PIN]: '2468' });
  await expectText('Back up now');
  const { outgoing } = await act(backUp);
  expect(fs.readFileSync(outgoing.file.path, 'latin1')).not.toContain(pin.hash);
});

// What a phone does to an app and a browser cannot: the background, Back, being ended, and a failing disk.
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';
import { takeInterruptedPick } from '../../../src/device/picking.js';
import { runRead } from '../../../src/state/database.js';
import {
  closeApp,
  expectFigure,
  expectText,
  fill,
  find,
  leaveApp,
  mark,
  openApp,
  pressBackKey,
  returnToApp,
  setDay,
  tap,
} from '../../phone/app.js';
import { failStatement } from '../../phone/faults.js';
import { goTo } from '../../phone/restore.js';
import { aClass, aStudent, databaseAfter, everyRow } from '../../support/academy.js';
import { overdueDatabase } from '../../support/messages.js';

async function openAli(path = '/student/1') {
  await openApp({ database: await databaseAfter([aClass(), aStudent('Ali')]), path });
}

test('a payment taken while UTC is still on yesterday is dated today', async () => {
  await openAli();
  expect(new Date().toISOString()).toMatch(/^2027-03-09/);
  await tap('Add payment');
  await tap('Save Rs 2,000 cash');
  await find('Share receipt');
  expect((await runRead(everyRow)).Payment).toMatchObject([{ date: '2027-03-10' }]);
});

test('a month that begins while the app is in the background is billed on its return', async () => {
  await openAli();
  await expectFigure('Owes Rs 2,000');
  await leaveApp();
  setDay('2027-04-01');
  await returnToApp();
  expect((await runRead(everyRow)).FeeMonth).toHaveLength(2);
  await expectFigure('Owes Rs 4,000');
});

test('Back asks before it drops a half-taken register', async () => {
  await openAli('/');
  await goTo('/register?classId=1');
  await mark('Ali', 'Absent');
  await pressBackKey();
  await tap('Keep editing');
  expect(screen).toHavePathname('/register');
  await pressBackKey();
  await tap('Discard changes');
  expect(screen).toHavePathname('/');
  expect((await runRead(everyRow)).AttendanceRecord).toEqual([]);
});

test('ended behind WhatsApp, the app still knows that the reminder was opened', async () => {
  Linking.openURL.mockResolvedValue(true);
  const database = await overdueDatabase();
  await openApp({ database, path: '/student/1' });
  await tap('Send reminder');
  await leaveApp();
  await closeApp();
  await openApp({ today: database.today, path: '/student/1' });
  await expectText(/Reminder opened in WhatsApp/);
});

test('ended behind the file picker, the app says so once and goes back to where it was', async () => {
  await openAli('/settings/backup');
  getDocumentAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap(/Restore a backup/);
  await closeApp();
  await openApp();
  await expectText(/closed Qalamdan while you were choosing/);
  await tap('OK');
  await find(/Restore a backup/);
  expect(await takeInterruptedPick()).toBeNull();
});

test.each([
  ['bulk insert', /INSERT INTO Allocation/],
  ['COMMIT', /^COMMIT/],
])(
  'a payment whose %s fails saves nothing, says so, and can be saved again',
  async (title, statement) => {
    await openAli();
    await tap('Add payment');
    await fill({ Amount: '700' });
    await find('Save Rs 700 cash');
    const before = await runRead(everyRow);
    failStatement(statement);
    await tap('Save Rs 700 cash');
    await expectText(/Check that the phone has free space/);
    expect(await runRead(everyRow)).toEqual(before);
    await tap('OK');
    await tap('Save Rs 700 cash');
    await find('Share receipt');
    expect((await runRead(everyRow)).Payment).toMatchObject([{ receiptNo: 1, amount: 700_00 }]);
    console.error.mockClear();
  },
);

// The fee-day and weekly-backup reminders, through the real routes on each phone.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { rescheduleNotifications } from '../../../src/state/notifications.js';
import {
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  pickDateTime,
  returnToApp,
  tap,
} from '../../phone/app.js';
import {
  AndroidImportance,
  freshTray,
  requestPermissionsAsync,
  tapNotification,
  tray,
} from '../../phone/modules/expo-notifications.js';
import { agreeToRestore, pickBackup, quitApp } from '../../phone/restore.js';
import { databaseAfter } from '../../support/academy.js';
import { archiveOf } from '../../support/backups.js';

const BANNER = /not letting Qalamdan show notifications/;
const FEE_DAY = { type: 'monthly', day: 5, hour: 9, minute: 0, channelId: 'reminders' };
const BACKUP = { type: 'weekly', weekday: 1, hour: 19, minute: 0, channelId: 'reminders' };

beforeEach(freshTray);

async function openSettings() {
  await openApp({ database: await databaseAfter([]), path: '/settings' });
}

function expectScheduled(...triggers) {
  return waitFor(() =>
    expect(new Set(Object.values(tray.scheduled).map(({ trigger }) => trigger))).toEqual(
      new Set(triggers),
    ),
  );
}

async function flip(label, on) {
  const toggle = await screen.findByLabelText(label);
  await act(async () => void fireEvent(toggle, 'valueChange', on));
}

test('both are on from the start, and opening the app again neither doubles them nor asks twice', async () => {
  await openSettings();
  await expectScheduled(FEE_DAY, BACKUP);
  expect(tray.scheduled.feeDay.content.title).toBe('Today is fee day');
  await quitApp();
  await openApp();
  await returnToApp();
  await expectScheduled(FEE_DAY, BACKUP);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('they follow their switches, their times, the fee day and the language', async () => {
  await openSettings();
  await pickDateTime('Time on fee day', '2027-03-10 16:30');
  await flip('Weekly backup reminder', false);
  await expectScheduled({ ...FEE_DAY, hour: 16, minute: 30 });

  await tap(/Academy and fees/);
  await fill({ 'Fee day': '12' });
  await tap('Save');
  await flip('Weekly backup reminder', true);
  await expectScheduled({ ...FEE_DAY, day: 12, hour: 16, minute: 30 }, BACKUP);

  await tap('اردو', 'radio');
  await waitFor(() => expect(tray.scheduled.feeDay.content.title).toBe('آج فیس کی تاریخ ہے'));
});

test('they follow a restore, and a setting that makes no sense falls back', async () => {
  const reminders = { feeDay: { on: true, time: '07:15' }, backup: { on: true, time: 'noon' } };
  const archive = await archiveOf(await databaseAfter([{ do: 'settings', feeDay: 20 }]), {
    reminders,
    language: 'fr',
  });
  await openSettings();
  await tap(/Backup and restore/);
  await pickBackup(archive);
  await expectText(/not of the academy that was set up on this phone/);
  await agreeToRestore();
  await expectScheduled({ ...FEE_DAY, day: 20, hour: 7, minute: 15 }, BACKUP);
});

test('a tap opens the right screen on the free plan, also from a closed app, and only once', async () => {
  await openSettings();
  await expectScheduled(FEE_DAY, BACKUP);
  await act(async () => tapNotification('feeDay'));
  await find('Outstanding', 'heading');

  await quitApp();
  tapNotification('backup');
  await openApp();
  await find('Backup and restore', 'heading');

  await quitApp();
  await openApp();
  await find('Roshni Academy', 'heading');
});

test('without permission a banner leads to the phone’s settings, and goes once it is given', async () => {
  tray.answer = false;
  await openSettings();
  await expectText(BANNER);
  await tap('Open the phone’s settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  tray.granted = true;
  await returnToApp();
  await expectScheduled(FEE_DAY, BACKUP);
  await expectGone(BANNER);

  if (Platform.OS !== 'android') return;
  tray.channels.reminders.importance = AndroidImportance.NONE;
  await returnToApp();
  await expectText(BANNER);
});

test('a reminder that is late still fires after the app is returned to, or started', async () => {
  await openApp({
    database: await databaseAfter([{ do: 'settings', feeDay: 10 }]),
    path: '/settings',
  });
  await expectScheduled({ ...FEE_DAY, day: 10 }, BACKUP);
  tray.late.add('feeDay');
  await returnToApp();
  await flip('Weekly backup reminder', false);
  await expectScheduled({ ...FEE_DAY, day: 10 });
  await quitApp();
  await openApp();
  await act(() => rescheduleNotifications());
  expect([...tray.late]).toEqual(['feeDay']);
});

test('alarms that a force-stop dropped are set again at the next start', async () => {
  await openSettings();
  await expectScheduled(FEE_DAY, BACKUP);
  await quitApp();
  tray.alarms.clear();
  await openApp();
  await waitFor(() => expect([...tray.alarms]).toEqual(['feeDay', 'backup']));
});

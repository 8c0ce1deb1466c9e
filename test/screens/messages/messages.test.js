// Messages and documents as each phone hands them over: the exact links, and the shared files.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { readLastMessage } from '../../../src/data/messages/messageLog.js';
import { updateMessageChannel } from '../../../src/data/messages/templates.js';
import { runRead } from '../../../src/state/database.js';
import { closeApp, expectText, fill, openApp, tap } from '../../phone/app.js';
import { REMINDER_FOR_ALI, aSibling, overdueDatabase } from '../../support/messages.js';

const TEXT = encodeURIComponent(REMINDER_FOR_ALI);
const WHATSAPP_LINK = `whatsapp://send?phone=923000000001&text=${TEXT}`;
const SMS_LINK = {
  android: `sms:+923000000001?body=${TEXT}`,
  ios: `sms:+923000000001&body=${TEXT}`,
}[Platform.OS];

/** As on a phone, a link that no app takes is rejected. */
function phoneOpens(...schemes) {
  Linking.openURL.mockImplementation(async (link) => {
    if (!schemes.includes(link.split(':')[0])) throw new Error(`Unable to open URL: ${link}`);
    return true;
  });
}

function linksTried() {
  return Linking.openURL.mock.calls.flat();
}

async function remindAli(database) {
  await openApp({ database: database ?? (await overdueDatabase()), path: '/student/1' });
  await tap('Send reminder');
}

test('a reminder opens WhatsApp with the text filled in', async () => {
  phoneOpens('whatsapp', 'sms');
  await remindAli();
  await expectText(/^Reminder opened in WhatsApp · Today$/);
  expect(linksTried()).toEqual([WHATSAPP_LINK]);
});

test('without WhatsApp it opens SMS, and with neither it says so and logs nothing', async () => {
  phoneOpens();
  await remindAli();
  await expectText(/Neither WhatsApp nor SMS could be opened/);
  expect(await runRead(readLastMessage, 1)).toBeNull();
  await tap('OK');

  phoneOpens('sms');
  await tap('Send reminder');
  await expectText(/Reminder opened in SMS/);
  expect(linksTried().slice(2)).toEqual([WHATSAPP_LINK, SMS_LINK]);
});

test('an owner who chooses SMS is never taken to WhatsApp', async () => {
  const database = await overdueDatabase();
  await database.write(updateMessageChannel, 'sms');
  phoneOpens('whatsapp', 'sms');
  await remindAli(database);
  await expectText(/Reminder opened in SMS/);
  expect(linksTried()).toEqual([SMS_LINK]);
});

test('bulk reminders carry on after the phone closes the app', async () => {
  phoneOpens('whatsapp');
  await openApp({
    database: await overdueDatabase([aSibling('Ali', 1), aSibling('Bilal', 2)]),
    path: '/reminders',
    pro: true,
  });
  await tap('Start reminders');
  await tap('Open in WhatsApp');
  await expectText('Parent 2 of 2');
  await closeApp();
  await openApp({ path: '/reminders', today: '2027-02-20' });
  await expectText(/is due for Bilal/);
  expect(linksTried()).toEqual([WHATSAPP_LINK]);
});

test('a tapped placeholder goes in at the cursor, in an Urdu template too', async () => {
  await openApp({ database: await overdueDatabase(), path: '/templates' });
  await tap('اردو', 'tab');
  await tap(/^Fee reminder/);
  await fill({ Message: 'محترم  صاحب' });
  const nativeEvent = { selection: { start: 6, end: 6 } };
  await act(async () =>
    fireEvent(screen.getByLabelText('Message'), 'selectionChange', { nativeEvent }),
  );
  await tap('Insert Father');
  await expectText('محترم نور احمد صاحب');
});

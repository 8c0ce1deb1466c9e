// Messages and documents as each phone hands them over: the exact links, and the shared files.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { readLastMessage } from '../../../src/data/messages/messageLog.js';
import {
  updateMessageChannel,
  updateMessageLanguage,
} from '../../../src/data/messages/templates.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { runRead, runWrite } from '../../../src/state/database.js';
import { expectText, fill, find, openApp, tap } from '../../phone/app.js';
import { aPayment, aStudent } from '../../support/academy.js';
import {
  REMINDER_FOR_ALI,
  overdueDatabase,
  siblingDatabase,
  twicePaidDatabase,
} from '../../support/messages.js';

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

test('a landline is never opened in WhatsApp, and a second number takes its place', async () => {
  const database = await overdueDatabase([aStudent('Ali', { phone: '042-35761234' })]);
  phoneOpens('whatsapp');
  await openApp({ database, path: '/student/1' });
  await expectText('Add a mobile number to send messages');
  expect(await find('Send reminder')).toBeDisabled();
  await act(() => runWrite(updateStudentDetails, 1, { phone2: '0300-0000001' }));
  await tap('Send reminder');
  await expectText(/Reminder opened/);
  expect(linksTried()).toEqual([WHATSAPP_LINK]);
});

test('Share receipt shares the PDF and then opens the message, but not after a PDF that failed', async () => {
  phoneOpens('whatsapp');
  await openApp({ database: await twicePaidDatabase(), path: '/student/1' });
  await tap('Payments', 'tab');
  await tap(/Receipt 1/);
  printToFileAsync.mockRejectedValueOnce(new Error('No printer'));
  await tap('Share receipt');
  await tap('OK');
  let closeShareSheet;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeShareSheet = resolve)));
  await tap('Share receipt');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(linksTried()).toEqual([]);
  closeShareSheet();
  await waitFor(() =>
    expect(linksTried()).toEqual([expect.stringContaining('received%20Rs%202500')]),
  );
});

test('a family receipt goes to the number of the child from whose page it is sent', async () => {
  phoneOpens('whatsapp');
  const database = await siblingDatabase([
    aPayment('Ali', 6000, { family: true }),
    { do: 'editStudent', student: 'Sara', phone: '0300-0000007' },
  ]);
  await openApp({ database, path: '/student/2' });
  await tap('Payments', 'tab');
  await tap(/Receipt 1/);
  await tap('Send message');
  await waitFor(() =>
    expect(linksTried()).toEqual([expect.stringContaining('phone=923000000007')]),
  );
});

test('Templates opens in the app’s language, and one switch leads to Roman Urdu', async () => {
  const database = await overdueDatabase();
  await database.write(updateMessageLanguage, 'ur');
  await openApp({ database, path: '/templates' });
  await expectText(/Rs 1500 is due for Ayesha Noor/);
  expect(screen.queryByText(/\{/)).toBeNull();
  await tap('Roman Urdu', 'tab');
  await expectText(/Ayesha Noor ki fees/);
  await tap('Send messages in Roman Urdu');
  await expectText('Parents get their messages in Roman Urdu.');
});

test('a wallet’s number is checked beside its field, and then appears in the reminder', async () => {
  await openApp({ database: await overdueDatabase(), path: '/templates' });
  await tap(/^Where to pay/);
  await fill({ 'JazzCash number': '0300/1' });
  await tap('Save');
  await find('Use only digits and English letters.', 'alert');
  await fill({ 'JazzCash number': '0300 0000009' });
  await tap('Save');
  await expectText(/JazzCash: 03000000009/);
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

// Reminders, promises and notices, through the real routes on each phone.
import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import {
  closeApp,
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  pickDateTime,
  tap,
} from '../../phone/app.js';
import { aClass, aPayment, aStudent } from '../../support/academy.js';
import { aSibling, overdueDatabase, siblingDatabase } from '../../support/messages.js';

const THREE = [aSibling('Ali', 1), aSibling('Bilal', 2), aSibling('Hira', 3)];

beforeEach(() => Linking.openURL.mockResolvedValue(true));

function messagesOpened() {
  return Linking.openURL.mock.calls.map(([link]) => decodeURIComponent(link));
}

async function openReminders(students = THREE) {
  await openApp({ database: await overdueDatabase(students), path: '/reminders', pro: true });
}

async function openFirstParent() {
  await tap('Start reminders');
  await tap('Open in WhatsApp');
  await expectText('Parent 2 of 3');
}

async function expectTicks(ticks) {
  for (const [name, checked] of Object.entries(ticks))
    expect(
      await screen.findByRole('checkbox', { name: new RegExp(`^${name}`), checked }),
    ).toBeOnTheScreen();
}

test('a round carries on after the phone closes the app', async () => {
  await openReminders();
  await openFirstParent();
  await closeApp();
  await openApp({ path: '/reminders', today: '2027-02-20' });
  await tap('Continue');
  await expectText(/is due for Bilal/);
  expect(messagesOpened()).toHaveLength(1);
});

test('five weeks later the list is today’s, and the old round says when it began', async () => {
  await openReminders([...THREE, aSibling('Omar', 4), aPayment('Omar', 1500)]);
  await openFirstParent();
  await closeApp();
  await openApp({ path: '/reminders', today: '2027-03-27' });
  await expectTicks({ Ali: true, Bilal: true, Hira: true, Omar: true });
  await expectText('Unfinished: 1 of 3 opened. Started: 20 February.');
  await tap('Continue');
  await expectText('This list was made on 20 February.');
  await tap('See today’s list');
  await tap('Start reminders');
  await expectText('Parent 1 of 4');
});

test('after Stop the rest are named, and those reminded today start unticked', async () => {
  await openReminders();
  await openFirstParent();
  await tap('Stop');
  await expectText('1 opened, 2 skipped');
  await find(/^Hira/);
  await tap('Done');
  await expectTicks({ Ali: false, Bilal: true, Hira: true });
  await expectGone(/Unfinished/);
});

test('the owner goes back to open a message again, and to a skipped parent from the end', async () => {
  await openReminders([...THREE, aStudent('Zain')]);
  await openFirstParent();
  await tap('Previous');
  await tap('Open again in WhatsApp');
  await tap('Skip');
  await expectText('Parent 3 of 3');
  await tap('Open in WhatsApp');
  await expectText('These parents were left out');
  expect(await find(/^Zain/)).toHaveTextContent(/No number/);
  await tap(/^Bilal/);
  await tap('Open in WhatsApp');
  await expectText('3 opened, 0 skipped');
  expect(messagesOpened().map((text) => text.match(/due for (\w+)/)[1])).toEqual([
    'Ali',
    'Ali',
    'Hira',
    'Bilal',
  ]);
});

test('pending fees can be reminded by class, and leavers are listed apart', async () => {
  await openReminders([
    ...THREE,
    aClass('B'),
    { on: '2027-02-18', do: 'leave', student: 'Hira' },
    aSibling('Omar', 4),
    aSibling('Sara', 5, { classes: ['B'] }),
  ]);
  await find('Overdue 2', 'tab');
  await tap('Left 1', 'tab');
  await expectTicks({ Hira: true });
  await tap('Pending 2', 'tab');
  await tap('B', 'radio');
  await tap('Start reminders');
  await expectText('Parent 1 of 1');
  await expectText(/Rs 2000 is due for Sara/);
});

test('a promise covers the siblings, unticks them, and is on Home when its day comes', async () => {
  await openReminders([...THREE, aSibling('Sara', 1)]);
  await tap(/Will pay on…: Ali/);
  await pickDateTime('Will pay on', '2027-02-19');
  await tap('Save');
  await find('Choose today or a later day.', 'alert');
  await pickDateTime('Will pay on', '2027-02-25');
  await tap('Save');
  await expectTicks({ Ali: false, Sara: false, Bilal: true });
  await closeApp();
  await openApp({ today: '2027-02-25' });
  await tap(/Promises: 2 today/);
  await tap(/Will pay today: Sara/);
  await tap('Remove the promise');
  await expectText('No promises to follow up');
});

test('a holiday is shared to a group, and Home asks for no register that day', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp({ database: await siblingDatabase(), path: '/notice' });
  await pickDateTime('Until', '2027-03-10');
  await tap('Share to a group');
  await screen.findByRole('alert');
  await pickDateTime('Until', '2027-03-12');
  await fill({ 'Add a line (optional)': 'Eid Mubarak! [{academy}]' });
  await tap('Share to a group');
  await expectText('Marked as a holiday');
  expect(share.mock.calls).toEqual([
    [
      {
        message:
          'Assalam-o-Alaikum,\nThere will be no lessons from Thursday 11 March to Friday 12 March.\nEid Mubarak! [{academy}]\nThank you,\nRoshni Academy',
      },
    ],
  ]);
  await closeApp();
  await openApp({ today: '2027-03-12' });
  await expectText('Holiday');
  await expectGone('Not marked');
});

test('without Pro, a notice goes round a class’s parents, each in the family’s language', async () => {
  const database = await siblingDatabase([
    aClass('B'),
    aSibling('Omar', 2),
    aSibling('Zain', 3, { classes: ['B'] }),
  ]);
  await openApp({ database, path: '/notice' });
  await tap('Other', 'radio');
  await tap('Send one by one');
  await find('Write the notice.', 'alert');
  await tap('Test', 'radio');
  await tap('A', 'checkbox');
  await tap('Send one by one');
  await tap('Open in WhatsApp');
  await expectText('Parent 2 of 2');
  await tap('English: Language of messages');
  await tap('Roman Urdu', 'radio');
  await expectText(/test hoga/);
  await tap('Open in WhatsApp');
  await expectText('Every message was opened');
  expect(messagesOpened()).toEqual([
    expect.stringContaining('There will be a test for A on Thursday 11 March.'),
    expect.stringContaining('Jumerat 11 March ko A ka test hoga.'),
  ]);
});

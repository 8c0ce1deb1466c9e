// What leaving and coming back do to a student's fees, through the real routes on each phone.
import { saveRegister } from '../../../src/data/attendance/registers.js';
import { expectFigure, expectGone, expectText, find, openApp, tap } from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const SINCE_JANUARY = [
  aClass(),
  aClass('B', 1000),
  aStudent('Ali', { joined: '2027-01-04', classes: ['A', 'B'] }),
];

async function openMenu(database) {
  await openApp({ database, path: '/student/1' });
  await tap('More actions');
}

test('leaving from the day last present shows the months waived, and can be undone', async () => {
  const database = await databaseAfter([...SINCE_JANUARY, aPayment('Ali', 1000)]);
  await database.write(saveRegister, 1, '2027-01-20', { 1: 'present' });
  await database.write(saveRegister, 1, '2027-01-21', { 1: 'absent' });
  await openMenu(database);
  await tap('Mark left');
  await expectFigure('Still owed Rs 8,000');
  await tap('Use the day last present: 20 January');
  await expectText('Leaves A, B February 2027: Rs 3,000 is waived March 2027: Rs 3,000 is waived');
  await find('Also waive January’s unpaid Rs 2,000', 'checkbox');
  await tap('Yes, mark left');
  await expectText('Left on 20 January 2027');
  await expectFigure('Owes Rs 2,000');
  await tap('Undo');
  await expectFigure('Owes Rs 8,000');
  await expectGone('Left on 20 January 2027');
});

test('restoring says when it bills nothing, and offers to undo the waivers that leaving made', async () => {
  await openMenu(
    await databaseAfter([...SINCE_JANUARY, { do: 'leave', student: 'Ali', date: '2027-02-10' }]),
  );
  await tap('Restore student');
  await expectText('Nothing is billed now');
  await tap(/Undo the waivers made on leaving/, 'checkbox');
  await expectText('March 2027: Rs 3,000 is due again');
  await tap('Yes, restore');
  await expectFigure('Owes Rs 9,000');
});

test('restoring in a later month shows that month’s fee, and none for the months away', async () => {
  await openMenu(
    await databaseAfter([
      ...SINCE_JANUARY,
      { do: 'leave', student: 'Ali' },
      { on: '2027-05-20', do: 'open' },
    ]),
  );
  await tap('Restore student');
  await expectText('May 2027: Rs 3,000 is billed');
  await tap('Yes, restore');
  await expectFigure('Owes Rs 12,000');
});

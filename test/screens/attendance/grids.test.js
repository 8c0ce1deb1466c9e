// The attendance and fee grids, and those who missed three lessons, through the real routes.
import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { saveRegister } from '../../../src/data/attendance/registers.js';
import { expectGone, expectText, find, openApp, tap } from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

async function openClass(path) {
  const joined = '2027-02-01';
  const database = await databaseAfter([
    aClass(),
    aStudent('Ali', { joined }),
    aStudent('Hira', { joined, phone: '0300-0000001' }),
    aPayment('Ali', 2500),
  ]);
  await database.write(saveRegister, 1, '2027-03-01', { 1: 'absent', 2: 'present' });
  for (const day of [2, 3, 4])
    await database.write(saveRegister, 1, `2027-03-0${day}`, { 1: 'present', 2: 'absent' });
  await openApp({ database, path });
}

test('a cell of the month opens its register, and shows the correction', async () => {
  await openClass('/attendance-grid?classId=1');
  await expectText('3/4 · 75%');
  await tap('Ali, 1 March, Absent');
  await expectText('Monday, 1 March');
  await tap('All present');
  await tap('Save');
  await expectText('4/4 · 100%');
});

test('a cell of the year opens its fee, and shows the waiver', async () => {
  await openClass('/fee-grid?classId=1');
  await find('Ali, March 2027, 500 of 2,000');
  await tap('Hira, February 2027, 2,000 Overdue');
  await tap(/^Waive/);
  await expectText('Reason (optional)');
  await tap('Waive this month');
  await find('Hira, February 2027, — Waived');
});

test('a student who missed three lessons can be called, messaged and marked left', async () => {
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openClass('/attendance-grid?classId=1');
  await tap('1 student missed the last three lessons');
  await expectText('Last came on 1 March');
  await tap('Call: Hira');
  await tap('Message: Hira');
  await waitFor(() =>
    expect(opened.mock.calls.flat()).toEqual([
      expect.stringMatching(/^tel:\+923000000001/),
      expect.stringMatching(/^whatsapp:.*Hira/),
    ]),
  );
  await tap('Mark left: Hira');
  await tap('Yes, mark left');
  await expectGone(/missed the last three lessons/);
});

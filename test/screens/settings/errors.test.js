// Faults of the app's own: a screen that cannot be drawn, a read that fails, and the error log.
import fs from 'node:fs';
import { shareAsync } from 'expo-sharing';
import { useDatabase } from '../../../src/state/database.js';
import { closeApp, expectGone, expectText, openApp, tap } from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { contentsOf } from '../../support/backups.js';

const aliPaid = () => databaseAfter([aClass(), aStudent('Ali'), aPayment('Ali', 500)]);

function lastSharedFile() {
  return shareAsync.mock.lastCall[0].replace('file://', '');
}

test('a screen that fails offers a backup, the log and another try', async () => {
  const summary = jest
    .spyOn(require('../../../src/components/students/StudentSummary.jsx'), 'StudentSummary')
    .mockImplementation(() => {
      const cause = new Error('Unable to open Ali Raza 03001234567 علی.pdf: disk full');
      throw new TypeError('Cannot read property of undefined', { cause });
    });
  await openApp({ database: await aliPaid(), path: '/student/1' });
  await expectText('This screen could not be shown');

  await tap('Back up now');
  await tap('Not yet');
  expect((await contentsOf(fs.readFileSync(lastSharedFile()))).rows.Payment).toHaveLength(1);

  await tap(/Share the error log/);
  const log = fs.readFileSync(lastSharedFile(), 'utf8');
  expect(log).toMatch(
    /TypeError: Cannot read property of undefined[^]*Caused by Error: Unable to open …: disk full/,
  );
  expect(log).not.toMatch(/Ali|Raza|0300|علی/);

  summary.mockRestore();
  await tap('Try again');
  await expectText('Add payment');
  console.error.mockClear();
});

test('a student cannot be deleted while the money that would go cannot be read', async () => {
  await openApp({ database: await aliPaid(), path: '/student/1' });
  await tap('More actions');
  const { gate } = useDatabase.getState();
  const read = jest.spyOn(gate, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
  await tap('Delete student');
  await expectText('The records could not be read.');
  await expectGone('Delete for good');
  read.mockRestore();
  await tap('Try again');
  await expectText(/Rs.500 that they paid/);
  console.error.mockClear();

  await closeApp();
  await openApp({ path: '/settings' });
  await tap(/Share the error log/);
  expect(fs.readFileSync(lastSharedFile(), 'utf8')).toContain('Error: disk I/O error');
});

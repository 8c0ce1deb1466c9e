// When Home asks for a backup, and when the owner's reminders come.
import { lastReceiptSchema, needsBackup } from '../../src/rules/backup.js';
import { parseInput } from '../../src/rules/inputs.js';
import { planNotifications } from '../../src/rules/notifications.js';

test.each([
  ['not after 6 days and 19 payments', { since: '2027-02-25', payments: 19 }, false],
  ['after 7 days', { since: '2027-02-24', payments: 0 }, true],
  ['after 20 payments', { since: '2027-03-03', payments: 20 }, true],
  ['when the last is dated by a wrong clock', { since: '2031-01-01', payments: 0 }, true],
  ['never with no student', { since: '2026-01-01', payments: 0, hasStudents: 0 }, false],
])('a copy is asked for %s', (title, state, due) => {
  expect(needsBackup({ hasStudents: 1, ...state }, '2027-03-03')).toBe(due);
});

test('the last receipt issued cannot be before the backup’s own', () => {
  const entry = lastReceiptSchema({ nextReceiptNo: 41 });
  expect(parseInput(entry, { lastReceiptNo: '۴۰' })).toEqual({ lastReceiptNo: 40 });
  expect(() => parseInput(entry, { lastReceiptNo: '39' })).toThrow('outOfRange');
});

test('only the reminders that are switched on are planned', () => {
  const choices = { feeDay: { on: true, time: '08:05' }, backup: { on: false, time: '19:00' } };
  expect(planNotifications(choices, 28)).toEqual([{ kind: 'feeDay', day: 28, hour: 8, minute: 5 }]);
});

// Whose turn it is in a round of bulk reminders.
import { roundProgress } from '../../src/rules/reminderRound.js';

const [ali, bilal, sara, cousin, noPhone] = [
  { id: 1, phoneKey: '+923000000001' },
  { id: 2, phoneKey: '+923000000002' },
  { id: 3, phoneKey: '+923000000001' },
  { id: 4, phoneKey: '+923000000001', notSibling: 1 },
  { id: 5, phoneKey: null },
];
const round = { studentIds: [1, 2, 3, 4, 5], skippedIds: [] };

test('siblings share one turn, and a cousin on the same number has their own', () => {
  expect(roundProgress(round, [ali, bilal, sara, cousin, noPhone], [])).toMatchObject({
    parents: 3,
    children: [ali, sara],
  });
});

test('a parent who pays during the round is not reminded', () => {
  expect(roundProgress(round, [bilal], [])).toMatchObject({ parents: 1, children: [bilal] });
});

test('the round ends when every parent is opened or skipped', () => {
  expect(roundProgress({ ...round, skippedIds: [2] }, [ali, bilal, sara], [1, 3])).toEqual({
    parents: 2,
    opened: 1,
    skipped: 1,
    children: null,
  });
});

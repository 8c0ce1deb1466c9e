// Whose turn it is in a round of messages.
import { messagePhone } from '../../src/rules/recipients.js';
import { roundProgress, withSkipped, withTurnOf } from '../../src/rules/rounds.js';

const child = (id, parent, more) => ({ id, phoneKey: parent && `+92300000000${parent}`, ...more });
const ROUND = { topic: { kind: 'reminder' }, skippedIds: [], currentId: null };
const STUDENTS = [
  child(1, 1),
  child(2, 2),
  child(3, 1),
  child(4, 1, { notSibling: 1 }),
  child(5, null),
];
const LANDLINE = '+924235761234';

const idsOf = ({ parents }) => parents.map(({ students }) => students.map(({ id }) => id));

test('siblings share a reminder or a notice, and each has their own absence or result', () => {
  const turns = (kind) => idsOf(roundProgress({ ...ROUND, topic: { kind } }, STUDENTS, []));
  for (const kind of ['reminder', 'notice']) expect(turns(kind)).toEqual([[1, 3], [2], [4]]);
  for (const kind of ['absence', 'result']) expect(turns(kind)).toEqual([[1], [2], [3], [4]]);
});

test('the turn passes over the opened and the skipped, and can go back to either', () => {
  const { parents } = roundProgress(ROUND, STUDENTS, []);
  const round = withSkipped(ROUND, [parents[1]]);
  expect(roundProgress(round, STUDENTS, [1, 3])).toMatchObject({ opened: 1, skipped: 1, turn: 2 });
  expect(roundProgress(withTurnOf(round, parents[0]), STUDENTS, [1, 3]).turn).toBe(0);
  expect(roundProgress(round, STUDENTS, [1, 3, 4])).toMatchObject({
    turn: -1,
    withoutPhone: [{ id: 5 }],
  });
  expect(roundProgress(round, STUDENTS, [1, 2, 3, 4])).toMatchObject({ opened: 3, skipped: 0 });
});

test('a child whose number joins a family that has had its turn is not passed over', () => {
  expect(roundProgress(ROUND, [child(1, 1), child(5, 1)], [1]).turn).toBe(0);
});

test('a message goes to the first number that is not a landline', () => {
  expect(messagePhone({ phoneKey: '+923000000001', phoneKey2: '+923000000002' })).toBe(
    '+923000000001',
  );
  expect(messagePhone({ phoneKey: LANDLINE, phoneKey2: '+923000000002' })).toBe('+923000000002');
  expect(messagePhone({ phoneKey: LANDLINE, phoneKey2: null })).toBeNull();
});

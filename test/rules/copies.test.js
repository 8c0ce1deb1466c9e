// Which automatic copies are kept, and when a new one is due.
import { copiesToKeep, needsCopy } from '../../src/rules/copies.js';
import { shiftDay } from '../../src/rules/days.js';

const aCopy = (day, more) => ({ madeAt: `${day} 18:00`, reason: 'daily', size: 1e6, ...more });
const daysOf = (copies) => copies.map(({ madeAt }) => madeAt.slice(5, 10));

/** What is left after a copy on each of `days` days from 1 January, thinned each time. */
function afterDays(days, more, earlier = []) {
  let copies = earlier;
  for (let day = 0; day < days; day += 1)
    copies = copiesToKeep([aCopy(shiftDay('2027-01-01', day), more), ...copies]);
  return copies;
}

test('a year leaves the last seven days, then the ends of weeks, then the ends of months', () => {
  expect(daysOf(afterDays(365)).join(' ')).toBe(
    '12-31 12-30 12-29 12-28 12-27 12-26 12-25 12-18 12-11 12-04 11-30 10-31 09-30 08-31 07-31',
  );
});

test('the oldest go first to stay within the space, but two always stay', () => {
  expect(daysOf(afterDays(40, { size: 120e6 }))).toEqual(['02-09', '02-08', '02-07', '02-06']);
  expect(daysOf(afterDays(40, { size: 490e6 }))).toEqual(['02-09', '02-08']);
});

test('the only copy of a payment outlasts both age and space', () => {
  const only = aCopy('2026-06-01', { reason: 'restore', irreplaceable: true, size: 490e6 });
  expect(afterDays(365, { size: 120e6 }, [only])).toContain(only);
});

test('many imports in a day push out no daily copy', () => {
  const imports = Array.from({ length: 20 }, () => aCopy('2027-01-07', { reason: 'import' }));
  const week = afterDays(7);
  expect(copiesToKeep([...imports, ...week])).toEqual([...imports.slice(0, 5), ...week]);
});

test.each(['2031-01-01', '2010-01-01'])(
  'a clock that says %s pushes out one day at most',
  (day) => {
    const week = afterDays(7);
    expect(copiesToKeep([aCopy(day), ...week])).toEqual(expect.arrayContaining(week.slice(0, 6)));
  },
);

test.each([
  ['nothing has changed', null, '2027-03-12 09:00', false],
  ['the last is minutes old', '2027-03-10', '2027-03-10 18:30', false],
  ['the last is an hour old', '2027-03-10', '2027-03-10 19:00', true],
  ['the last is yesterday’s', '2027-03-10', '2027-03-11 00:01', true],
  ['the clock has gone back', '2027-03-10', '2027-03-10 09:00', true],
])('whether a copy is due when %s', (title, changedOn, now, due) => {
  const copies = [aCopy('2027-03-10', { outline: { uuid: 'ours' } })];
  expect(needsCopy({ copies, changedOn }, { uuid: 'ours' }, now)).toBe(due);
  expect(needsCopy({ copies, changedOn }, { uuid: 'another' }, now)).toBe(true);
});

// Holidays, and what they do to a day's classes.
import {
  deleteHolidays,
  markHoliday,
  readHolidaysFrom,
} from '../../../src/data/attendance/holidays.js';
import { readClassesOn } from '../../../src/data/attendance/registers.js';
import { TODAY, aClass, aStudent, databaseAfter } from '../../support/academy.js';

let gate;
beforeEach(async () => {
  gate = await databaseAfter([aClass(), aClass('B'), aStudent('Ali')]);
});

async function classesOff(date) {
  const classes = await gate.read(readClassesOn, date);
  return classes.filter(({ holiday }) => holiday).map(({ name }) => name);
}

test('a holiday is for the classes named, or for all, and for its own days only', async () => {
  await gate.write(markHoliday, { first: TODAY, classIds: [2] });
  await gate.write(markHoliday, { first: '2027-03-12', last: '2027-03-13' });
  const days = ['09', '10', '11', '12', '13', '14'];
  expect(await Promise.all(days.map((day) => classesOff(`2027-03-${day}`)))).toEqual([
    [],
    ['B'],
    [],
    ['A', 'B'],
    ['A', 'B'],
    [],
  ]);
  expect(await gate.read(readHolidaysFrom, TODAY)).toMatchObject([
    { date: TODAY, forAll: false },
    { date: '2027-03-12', forAll: true },
    { date: '2027-03-13', forAll: true },
  ]);
});

test('taking a holiday back keeps one that was marked before it', async () => {
  await gate.write(markHoliday, { first: TODAY, classIds: [2] });
  await gate.write(deleteHolidays, await gate.write(markHoliday, { first: TODAY }));
  expect(await classesOff(TODAY)).toEqual(['B']);
});

test.each([
  [{ first: '2027-02-30' }, 'badDate'],
  [{ first: TODAY, last: '2027-03-09' }, 'holidayEndsEarly'],
  [{ first: TODAY, last: '2028-03-10' }, 'holidayTooLong'],
])('%j is refused: %s', async (typed, code) => {
  await expect(gate.write(markHoliday, typed)).rejects.toMatchObject({ code });
});

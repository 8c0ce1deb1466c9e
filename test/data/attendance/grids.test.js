// A class's attendance for a month, its fees for a year, and who has stopped coming.
import {
  readAttendanceGrid,
  readBlankAttendanceGrid,
} from '../../../src/data/attendance/attendanceGrid.js';
import { markHoliday } from '../../../src/data/attendance/holidays.js';
import { readMissedLessons } from '../../../src/data/attendance/missedLessons.js';
import { saveRegister } from '../../../src/data/attendance/registers.js';
import { readFeeGrid } from '../../../src/data/classes/feeGrid.js';
import { markLeft } from '../../../src/data/students/leaving.js';
import { readStudent } from '../../../src/data/students/studentList.js';
import { MINOR } from '../../../src/rules/money.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const JOINED = { joined: '2027-03-01' };
const MARCH = { classId: 1, month: '2027-03' };
const MARKS = { P: 'present', A: 'absent', L: 'leave' };

/** Each student's letters are their marks from 1 March on. */
async function classWith(lettersByName) {
  const names = Object.keys(lettersByName);
  const gate = await databaseAfter([
    aClass(),
    aClass('B'),
    ...names.map((name) => aStudent(name, JOINED)),
  ]);
  for (const [index, name] of names.entries())
    for (const [day, letter] of [...lettersByName[name]].entries())
      if (MARKS[letter])
        await gate.write(saveRegister, 1, `2027-03-0${day + 1}`, { [index + 1]: MARKS[letter] });
  return gate;
}

const namesIn = ({ students }) => students.map(({ name }) => name);

test('the month has each student’s marks and counts for this class alone', async () => {
  const gate = await classWith({ Ali: 'PALP', Hira: '-P' });
  await gate.write(saveRegister, 2, '2027-03-05', { 1: 'absent' });
  await gate.write(saveRegister, 1, '2027-02-28', { 1: 'absent' });
  await gate.write(markHoliday, { first: '2027-03-23' });
  const { days, students } = await gate.read(readAttendanceGrid, MARCH);
  expect(students.map(({ marks }) => marks.slice(0, 5))).toEqual([
    ['present', 'absent', 'leave', 'present', null],
    [null, 'present', null, null, null],
  ]);
  expect(students[0].counts).toEqual({ present: 2, absent: 1, leave: 1 });
  expect(days).toHaveLength(31);
  expect(days[1].register).toMatchObject({ present: 1, absent: 1 });
  expect(days.filter(({ holiday }) => holiday)).toMatchObject([{ date: '2027-03-23' }]);
});

test('a leaver is on the sheet of their last month, but not on a blank one or the next', async () => {
  const gate = await classWith({ Ali: 'P', Hira: '' });
  await gate.write(markLeft, [2]);
  expect(namesIn(await gate.read(readAttendanceGrid, MARCH))).toEqual(['Ali', 'Hira']);
  expect(namesIn(await gate.read(readBlankAttendanceGrid, MARCH))).toEqual(['Ali']);
  expect(namesIn(await gate.read(readAttendanceGrid, { classId: 1, month: '2027-04' }))).toEqual([
    'Ali',
  ]);
});

test('only those still in the class and absent from its last three lessons are pointed out', async () => {
  const gate = await classWith({
    Ali: 'PPAAA',
    Bilal: 'AAAAA',
    Hira: 'AAAAP',
    Omar: 'AAALA',
    Sana: '---AA',
    Zain: 'PPAAA',
  });
  await gate.write(markLeft, [6]);
  expect(await gate.read(readMissedLessons, 1)).toMatchObject({
    date: '2027-03-05',
    students: [
      { name: 'Ali', lastCame: '2027-03-02' },
      { name: 'Bilal', lastCame: null },
    ],
  });
});

test('the year has each class’s own part of a fee, so that the classes add up', async () => {
  const gate = await databaseAfter([
    { on: '2027-01-02', ...aClass() },
    aClass('B', 1000),
    aStudent('Ali', { classes: ['A', 'B'] }),
    aStudent('Hira'),
    { on: TODAY, ...aPayment('Ali', 4500) },
    { do: 'waive', student: 'Hira', month: '2027-02' },
    { do: 'charge', student: 'Hira', name: 'Notes', amount: 300 },
  ]);
  const [a, b] = await Promise.all(
    [1, 2].map((classId) => gate.read(readFeeGrid, { classId, lastMonth: '2027-03' })),
  );
  const cells = ({ fees }) =>
    fees
      .filter(Boolean)
      .map(({ paid, amount, status }) => `${paid / MINOR}/${amount / MINOR} ${status}`);
  expect(a.students.map(cells)).toEqual([
    ['2000/2000 paid', '1000/2000 partial', '0/2000 pending'],
    ['0/2000 overdue', '0/0 waived', '0/2000 pending'],
  ]);
  expect(b.students.map(cells)).toEqual([['1000/1000 paid', '500/1000 partial', '0/1000 pending']]);
  expect(a.months).toHaveLength(12);
  expect(a.months[9]).toEqual({
    month: '2027-01',
    due: 400_000,
    paid: 200_000,
    outstanding: 200_000,
  });
  expect(a.students[0].outstanding + b.students[0].outstanding).toBe(
    (await gate.read(readStudent, 1)).owes,
  );
});

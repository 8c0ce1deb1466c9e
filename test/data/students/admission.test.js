// Admission, old fees that are kept, and a tutor's lessons, on real SQLite.
import { readClassesOn, readStudentAttendance } from '../../../src/data/attendance/registers.js';
import { addToClass } from '../../../src/data/classes/addToClass.js';
import { readClassPage } from '../../../src/data/classes/classActions.js';
import {
  createClassGroup,
  readClasses,
  updateClassGroup,
} from '../../../src/data/classes/classes.js';
import { readHome } from '../../../src/data/home/home.js';
import { readMonthReport } from '../../../src/data/reports/monthReport.js';
import { admitNewStudent, readTwins } from '../../../src/data/students/admission.js';
import { readDefaultCartoon } from '../../../src/data/students/cartoons.js';
import { readLessons, saveLesson } from '../../../src/data/students/lessons.js';
import { readStudent } from '../../../src/data/students/studentList.js';
import { createStudents } from '../../../src/data/students/students.js';
import { DEFAULT_CARTOONS } from '../../../src/rules/cartoons.js';
import { NEW_CLASS } from '../../../src/rules/classes.js';
import { MINOR } from '../../../src/rules/money.js';
import { TODAY, aClass, aStudent, databaseAfter, manyStudents } from '../../support/academy.js';
import { aTutoredStudent, readBilledLines, tutorDatabase } from '../../support/tutor.js';

describe('twins', () => {
  const steps = [
    aClass(),
    aClass('B'),
    aStudent('Ali Raza', { father: 'Tariq', phone: '0300-0000001', roll: '7' }),
    aStudent('Sana', { roll: '7' }),
  ];
  async function twinsOf(typed, studentId, more = []) {
    const gate = await databaseAfter([...steps, ...more]);
    const twins = await gate.read(readTwins, { joinDate: TODAY, ...typed }, studentId);
    return [twins.sameName, twins.sameRoll].map((list) => list.map(({ id }) => id));
  }

  test.each([
    [{ name: 'ALI RAZA', fatherName: 'tariq' }, [[1], []]],
    [{ name: 'Ali Raza', phone2: '۰۳۰۰۰۰۰۰۰۰۱' }, [[1], []]],
    [{ name: 'Ali Raza', fatherName: 'Asif', phone: '0300-0000002' }, [[], []]],
    [{ name: 'Sana' }, [[], []]],
    [{ name: 'Hira', fatherName: 'Tariq', phone: '0300-0000001' }, [[], []]],
    [{ name: 'Hira', rollNo: '7', classIds: [1] }, [[], [1, 2]]],
    [{ name: 'Hira', rollNo: '7', classIds: [2] }, [[], []]],
  ])('%j', async (typed, expected) => {
    expect(await twinsOf(typed)).toEqual(expected);
  });

  test('a leaver is still a twin, but their roll number is free', async () => {
    const typed = { name: 'Ali Raza', fatherName: 'Tariq', rollNo: '7', classIds: [1] };
    expect(await twinsOf(typed, null, [{ do: 'leave', student: 'Ali Raza' }])).toEqual([[1], [2]]);
  });

  test('a change asks only about those that it adds', async () => {
    const typed = { name: 'Ali Raza', fatherName: 'Tariq', rollNo: '7', classIds: [1] };
    expect(await twinsOf(typed, 2)).toEqual([[1], []]);
  });
});

test('keeping the old fee changes no present student’s next bill, whatever it came from', async () => {
  const gate = await databaseAfter([
    aClass(),
    aClass('B', 1000),
    aStudent('Plain'),
    aStudent('Two classes', { classes: ['A', 'B'], discount: '10%' }),
    aStudent('Free', { discount: 2000 }),
    aStudent('Agreed', { fee: 1200 }),
    aStudent('Leaver'),
    { do: 'leave', student: 'Leaver' },
  ]);
  const { result } = await gate.write(updateClassGroup, 1, {
    monthlyFee: '2600',
    keepOldFee: true,
  });
  expect(result).toEqual([]);
  await gate.write(admitNewStudent, { name: 'New', classIds: [1], joinDate: TODAY });
  const fees = [];
  for (const id of [1, 2, 3, 4, 5, 6])
    fees.push((await gate.read(readStudent, id)).monthlyFee / MINOR);
  expect(fees).toEqual([2000, 2700, 0, 1200, 2600, 2600]);
});

test('a part month belongs to the join month, so starting later bills whole months', async () => {
  const gate = await databaseAfter([]);
  const typed = { name: 'Ali', agreedFee: '3000', firstFee: '900', joinDate: '2027-02-20' };
  for (const billFrom of ['2027-02', '2027-03'])
    await gate.write(admitNewStudent, { ...typed, billFrom });
  expect(await gate.read(readBilledLines, 1)).toEqual(['2027-02 900', '2027-03 3000']);
  expect(await gate.read(readBilledLines, 2)).toEqual(['2027-03 3000']);
});

test('no two of forty classmates get the same cartoon, whether added together or one by one', async () => {
  const gate = await databaseAfter([
    aClass(),
    aClass('B'),
    ...manyStudents(3),
    aStudent('Other', { classes: ['B'] }),
  ]);
  const newcomer = { name: 'New', classIds: [1], joinDate: TODAY };
  await gate.write(createStudents, Array(36).fill(newcomer));
  const shown = await gate.read(readDefaultCartoon, [1]);
  expect((await gate.write(admitNewStudent, newcomer)).avatarIndex).toBe(shown);
  const { students } = await gate.read(readClassPage, 1);
  expect(students.map(({ avatarIndex }) => avatarIndex).sort()).toEqual(DEFAULT_CARTOONS);
  expect((await gate.write(admitNewStudent, { ...newcomer, avatarIndex: 0 })).avatarIndex).toBe(0);
});

describe('a tutor', () => {
  async function taught() {
    const gate = await tutorDatabase([
      aTutoredStudent('Ayesha', { joined: '2027-02-01' }),
      aTutoredStudent('Bilal'),
    ]);
    const marks = {
      '2027-02-27': 'present',
      '2027-03-01': 'present',
      '2027-03-03': 'absent',
      [TODAY]: 'present',
    };
    for (const [date, mark] of Object.entries(marks)) await gate.write(saveLesson, 1, date, mark);
    return gate;
  }

  test('counts the lessons that each student came to this month', async () => {
    expect(await (await taught()).read(readLessons, { date: TODAY })).toMatchObject([
      { name: 'Ayesha', lessons: 2, mark: 'present' },
      { name: 'Bilal', lessons: 0, mark: null },
    ]);
  });

  test('has no class in any list or report', async () => {
    const gate = await taught();
    expect(await gate.read(readClasses)).toEqual([]);
    expect(await gate.read(readClassesOn, TODAY)).toEqual([]);
    expect((await gate.read(readMonthReport, '2027-03')).classes).toEqual([]);
    expect((await gate.read(readHome)).hasClasses).toBeFalsy();
  });

  test('can start a class, and a student who joins it keeps their fee and their lessons', async () => {
    const gate = await taught();
    expect(await gate.write(createClassGroup, { ...NEW_CLASS, name: 'Group' })).toBe(1);
    await gate.write(addToClass, { classId: 1, studentIds: [1] });
    expect(await gate.read(readLessons, { date: '2027-03-09' })).toMatchObject([{ name: 'Bilal' }]);
    expect((await gate.read(readStudent, 1)).monthlyFee).toBe(300_000);
    expect((await gate.read(readStudentAttendance, 1, '2027-03')).counts).toMatchObject({
      present: 3,
      absent: 1,
    });
  });
});

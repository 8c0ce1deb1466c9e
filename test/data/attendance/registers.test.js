// Registers, marks and rankings.
import {
  keepRegister,
  readClassRegisters,
  readPresence,
  readRegister,
} from '../../../src/data/attendance/registers.js';
import { moveToClass } from '../../../src/data/classes/classActions.js';
import { removeClass } from '../../../src/data/classes/classes.js';
import { keepMarks, readResults, setTest } from '../../../src/data/exams/tests.js';
import { readHome } from '../../../src/data/home/home.js';
import { markLeft } from '../../../src/data/students/leaving.js';
import { admitStudent, amendStudent, eraseStudent } from '../../../src/data/students/students.js';
import { TODAY, aClass, aStudent, booksAfter, everyRow } from '../../support/academy.js';

const EARLIER = '2027-03-05';
const TEST = { title: 'Algebra', classId: 1, date: TODAY, maxMarks: 50 };

let desk;
beforeEach(async () => {
  desk = await booksAfter([
    aClass(),
    aClass('B'),
    ...['Ali', 'Hira', 'Omar', 'Sana'].map((name) => aStudent(name, { joined: '2027-03-01' })),
  ]);
  await desk.write(admitStudent, { name: 'Zain', classIds: [1], joinDate: TODAY });
  await desk.write(setTest, TEST);
});

async function marksOn(date) {
  return (await desk.read(readRegister, 1, date)).students.map(
    ({ name, mark }) => `${name} ${mark}`,
  );
}

describe('a register', () => {
  test('starts with those enrolled by then present, and later arrivals unmarked', async () => {
    expect(await marksOn(EARLIER)).toEqual([
      'Ali present',
      'Hira present',
      'Omar present',
      'Sana present',
      'Zain null',
    ]);
  });

  test('once saved keeps the unmarked unmarked, and those who have since left or moved', async () => {
    await desk.write(keepRegister, 1, EARLIER, { 1: 'absent', 2: 'leave', 3: null });
    await desk.write(markLeft, [1, 3]);
    await desk.write(amendStudent, 2, { classIds: [2] });
    expect(await marksOn(EARLIER)).toEqual(['Ali absent', 'Hira leave', 'Sana null', 'Zain null']);

    const before = await desk.read(everyRow);
    await desk.write(keepRegister, 1, EARLIER, { 1: 'absent', 2: 'leave', 4: null, 5: null });
    expect(await desk.read(everyRow)).toEqual(before);
  });

  test('is refused for a future day', async () => {
    await expect(desk.write(keepRegister, 1, '2027-03-11', { 1: 'present' })).rejects.toMatchObject(
      { code: 'futureDate' },
    );
  });

  test('gives a student their corrected counts, and keeps no mark once they are deleted', async () => {
    await desk.write(keepRegister, 1, EARLIER, { 1: 'present', 2: 'present' });
    await desk.write(keepRegister, 2, TODAY, { 1: 'absent' });
    await desk.write(keepRegister, 2, TODAY, { 1: 'leave' });
    const { counts } = await desk.read(readPresence, 1, '2027-03');
    expect(counts).toEqual({ present: 1, absent: 0, leave: 1 });

    await desk.write(eraseStudent, 1);
    await expect(desk.write(keepRegister, 1, TODAY, { 1: 'present' })).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
    });
    expect(await desk.read(everyRow)).toMatchObject({
      AttendanceRecord: [{ studentId: 2 }],
      Attendee: [{ studentId: 2, present: 1 }],
      Register: [{ classId: 1, present: 1 }],
    });
  });

  test('keeps its counts through a correction and a deleted student', async () => {
    await desk.write(keepRegister, 1, TODAY, {
      1: 'present',
      2: 'present',
      3: 'absent',
      4: 'present',
    });
    await desk.write(keepRegister, 1, TODAY, { 2: 'leave' });
    await desk.write(eraseStudent, 3);
    expect(await desk.read(readClassRegisters, { classId: 1, limit: 5 })).toMatchObject([
      { date: TODAY, present: 2, absent: 0, leave: 1 },
    ]);
    expect((await desk.read(readHome)).classes).toMatchObject([
      { present: 2, headcount: 4 },
      { present: null, headcount: 0 },
    ]);
  });
});

test('a deleted class’s attendance and results stay on its students’ pages', async () => {
  await desk.write(keepRegister, 1, TODAY, { 1: 'present' });
  await desk.write(keepMarks, 1, { 1: '30' });
  await desk.write(moveToClass, { classId: 1, toClassId: 2, studentIds: [1, 2, 3, 4, 5] });
  await desk.write(removeClass, 1);
  expect((await desk.read(readPresence, 1, '2027-03')).marks).toEqual([
    { studentId: 1, date: TODAY, mark: 'present' },
  ]);
  expect(await desk.read(readResults, [1])).toMatchObject([{ className: 'A', marks: 3000 }]);
});

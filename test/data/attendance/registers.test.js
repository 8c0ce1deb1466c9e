// Registers, marks and rankings.
import {
  deleteRegister,
  moveRegister,
  readClassRegisters,
  readRegister,
  readStudentAttendance,
  saveRegister,
} from '../../../src/data/attendance/registers.js';
import { moveToClass } from '../../../src/data/classes/classActions.js';
import { deleteClassGroup } from '../../../src/data/classes/classes.js';
import { createTest, readResults, saveTestMarks } from '../../../src/data/exams/tests.js';
import { readHome } from '../../../src/data/home/home.js';
import { deleteStudent } from '../../../src/data/students/deleteStudent.js';
import { markLeft, restoreStudent } from '../../../src/data/students/leaving.js';
import {
  createStudentWithCharge,
  updateStudentDetails,
} from '../../../src/data/students/students.js';
import { TODAY, aClass, aStudent, databaseAfter, everyRow } from '../../support/academy.js';

const EARLIER = '2027-03-05';
const TEST = { title: 'Algebra', classId: 1, date: TODAY, maxMarks: 50 };

let gate;
beforeEach(async () => {
  gate = await databaseAfter([
    aClass(),
    aClass('B'),
    ...['Ali', 'Hira', 'Omar', 'Sana'].map((name) => aStudent(name, { joined: '2027-03-01' })),
  ]);
  await gate.write(createStudentWithCharge, { name: 'Zain', classIds: [1], joinDate: TODAY });
  await gate.write(createTest, TEST);
});

async function countsOf(studentId) {
  return (await gate.read(readStudentAttendance, studentId, '2027-03')).counts;
}

async function marksOn(date, classId = 1) {
  return (await gate.read(readRegister, classId, date)).students.map(
    ({ name, mark, apart }) => `${name} ${apart ? 'apart, ' : ''}${mark}`,
  );
}

describe('a register', () => {
  test('starts with those enrolled by then present, and later arrivals unmarked', async () => {
    expect(await marksOn(EARLIER)).toEqual([
      'Ali present',
      'Hira present',
      'Omar present',
      'Sana present',
      'Zain apart, null',
    ]);
  });

  test('once saved keeps the unmarked unmarked, and those who have since left or moved', async () => {
    await gate.write(saveRegister, 1, EARLIER, { 1: 'absent', 2: 'leave', 3: null });
    await gate.write(markLeft, [1, 3]);
    await gate.write(updateStudentDetails, 2, { classIds: [2] });
    expect(await marksOn(EARLIER)).toEqual([
      'Ali absent',
      'Hira leave',
      'Omar null',
      'Sana null',
      'Zain apart, null',
    ]);

    const before = await gate.read(everyRow);
    await gate.write(saveRegister, 1, EARLIER, { 1: 'absent', 2: 'leave', 4: null, 5: null });
    expect(await gate.read(everyRow)).toEqual(before);
  });

  test('that was missed lists its students of that day, after the class has moved', async () => {
    await gate.write(moveToClass, { classId: 1, toClassId: 2, studentIds: [1, 2, 5] });
    expect(await marksOn(EARLIER)).toEqual([
      'Ali present',
      'Hira present',
      'Omar present',
      'Sana present',
    ]);
    expect(await marksOn(EARLIER, 2)).toEqual([
      'Ali apart, null',
      'Hira apart, null',
      'Zain apart, null',
    ]);
    gate.today = '2027-03-11';
    expect(await marksOn(gate.today)).toEqual(['Omar present', 'Sana present']);
    expect(await marksOn(gate.today, 2)).toEqual(['Ali present', 'Hira present', 'Zain present']);
  });

  test('lists a student who left and came back for the days they were there', async () => {
    await gate.write(markLeft, [1]);
    expect(await marksOn(TODAY)).toContain('Ali null');
    gate.today = '2027-03-20';
    expect(await marksOn('2027-03-15')).not.toContainEqual(expect.stringContaining('Ali'));
    await gate.write(restoreStudent, 1);
    expect(await marksOn(TODAY)).toContain('Ali present');
    expect(await marksOn('2027-03-15')).toContain('Ali apart, null');
    expect(await marksOn('2027-03-20')).toContain('Ali present');
  });

  test('takes in a later arrival once they are marked, and lets them go when that is cleared', async () => {
    await gate.write(saveRegister, 1, EARLIER, { 1: 'present', 5: 'absent' });
    expect(await marksOn(EARLIER)).toContain('Zain absent');
    await gate.write(saveRegister, 1, EARLIER, { 5: null });
    expect(await marksOn(EARLIER)).toEqual([
      'Ali present',
      'Hira null',
      'Omar null',
      'Sana null',
      'Zain apart, null',
    ]);
    expect(await countsOf(5)).toEqual({ present: 0, absent: 0, leave: 0 });
  });

  test('is undone by saving what its save gave', async () => {
    const first = await gate.write(saveRegister, 1, TODAY, { 1: 'present', 2: 'absent' });
    const saved = await marksOn(TODAY);
    const second = await gate.write(saveRegister, 1, TODAY, { 1: null, 2: 'leave', 3: 'absent' });
    await gate.write(saveRegister, 1, TODAY, second);
    expect(await marksOn(TODAY)).toEqual(saved);
    await gate.write(saveRegister, 1, TODAY, first);
    expect(await gate.read(readClassRegisters, { classId: 1 })).toEqual([]);
  });

  test('counts for nothing once it is deleted, and leaves the day’s others alone', async () => {
    await gate.write(saveRegister, 1, TODAY, { 1: 'absent', 2: 'present' });
    await gate.write(saveRegister, 2, TODAY, { 1: 'leave' });
    expect(await gate.write(deleteRegister, 1, TODAY)).toEqual({ 1: 'absent', 2: 'present' });
    expect(await countsOf(1)).toEqual({ present: 0, absent: 0, leave: 1 });
    expect(await gate.read(readClassRegisters, { classId: 1 })).toEqual([]);
    await expect(gate.write(deleteRegister, 1, TODAY)).rejects.toMatchObject({ code: 'gone' });
  });

  test('saved on the wrong day moves to the right one', async () => {
    await gate.write(saveRegister, 1, TODAY, { 1: 'absent', 2: 'leave' });
    await gate.write(moveRegister, 1, TODAY, { date: EARLIER });
    expect(await gate.read(readClassRegisters, { classId: 1 })).toMatchObject([
      { date: EARLIER, present: 0, absent: 1, leave: 1 },
    ]);
    expect(await countsOf(1)).toEqual({ present: 0, absent: 1, leave: 0 });
  });

  test.each([
    [TODAY, 'sameDay'],
    [EARLIER, 'dayHasRegister'],
    ['2027-03-11', 'futureDate'],
  ])('is not moved to %s: %s', async (date, code) => {
    await gate.write(saveRegister, 1, TODAY, { 1: 'absent' });
    await gate.write(saveRegister, 1, EARLIER, { 2: 'present' });
    const before = await gate.read(everyRow);
    await expect(gate.write(moveRegister, 1, TODAY, { date })).rejects.toMatchObject({ code });
    expect(await gate.read(everyRow)).toEqual(before);
  });

  test('is refused for a future day', async () => {
    await expect(gate.write(saveRegister, 1, '2027-03-11', { 1: 'present' })).rejects.toMatchObject(
      { code: 'futureDate' },
    );
  });

  test('gives a student their corrected counts, and keeps no mark once they are deleted', async () => {
    await gate.write(saveRegister, 1, EARLIER, { 1: 'present', 2: 'present' });
    await gate.write(saveRegister, 2, TODAY, { 1: 'absent' });
    await gate.write(saveRegister, 2, TODAY, { 1: 'leave' });
    const { counts } = await gate.read(readStudentAttendance, 1, '2027-03');
    expect(counts).toEqual({ present: 1, absent: 0, leave: 1 });

    await gate.write(deleteStudent, 1);
    await expect(gate.write(saveRegister, 1, TODAY, { 1: 'present' })).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
    });
    expect(await gate.read(everyRow)).toMatchObject({
      AttendanceRecord: [{ studentId: 2 }],
      Attendee: [{ studentId: 2, present: 1 }],
      Register: [{ classId: 1, present: 1 }],
    });
  });

  test('keeps its counts through a correction and a deleted student', async () => {
    await gate.write(saveRegister, 1, TODAY, {
      1: 'present',
      2: 'present',
      3: 'absent',
      4: 'present',
    });
    await gate.write(saveRegister, 1, TODAY, { 2: 'leave' });
    await gate.write(deleteStudent, 3);
    expect(await gate.read(readClassRegisters, { classId: 1, limit: 5 })).toMatchObject([
      { date: TODAY, present: 2, absent: 0, leave: 1 },
    ]);
    expect((await gate.read(readHome)).classes).toMatchObject([
      { present: 2, headcount: 4 },
      { present: null, headcount: 0 },
    ]);
  });
});

test('a deleted class’s attendance and results stay on its students’ pages', async () => {
  await gate.write(saveRegister, 1, TODAY, { 1: 'present' });
  await gate.write(saveTestMarks, 1, { 1: '30' });
  await gate.write(moveToClass, { classId: 1, toClassId: 2, studentIds: [1, 2, 3, 4, 5] });
  await gate.write(deleteClassGroup, 1);
  expect((await gate.read(readStudentAttendance, 1, '2027-03')).marks).toEqual([
    { studentId: 1, date: TODAY, mark: 'present' },
  ]);
  expect(await gate.read(readResults, [1])).toMatchObject([{ className: 'A', marks: 3000 }]);
});

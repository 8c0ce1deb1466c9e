// Registers, marks and rankings.
import {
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
import { markLeft } from '../../../src/data/students/leaving.js';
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

async function marksOn(date) {
  return (await gate.read(readRegister, 1, date)).students.map(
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
    await gate.write(saveRegister, 1, EARLIER, { 1: 'absent', 2: 'leave', 3: null });
    await gate.write(markLeft, [1, 3]);
    await gate.write(updateStudentDetails, 2, { classIds: [2] });
    expect(await marksOn(EARLIER)).toEqual(['Ali absent', 'Hira leave', 'Sana null', 'Zain null']);

    const before = await gate.read(everyRow);
    await gate.write(saveRegister, 1, EARLIER, { 1: 'absent', 2: 'leave', 4: null, 5: null });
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

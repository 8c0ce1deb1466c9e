// Tests, marks and rankings.
import {
  createTest,
  readMarksSheet,
  readRanking,
  readResults,
  saveTestMarks,
  updateTest,
} from '../../../src/data/exams/tests.js';
import { markLeft } from '../../../src/data/students/leaving.js';
import {
  createStudentWithCharge,
  updateStudentDetails,
} from '../../../src/data/students/students.js';
import { WAS_ABSENT } from '../../../src/rules/marks.js';
import { TODAY, aClass, aStudent, databaseAfter } from '../../support/academy.js';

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

async function ranks() {
  return (await gate.read(readRanking, 1)).students.map(
    ({ name, position }) => `${name} ${position}`,
  );
}

describe('a ranking', () => {
  const MARKS = { 1: WAS_ABSENT, 2: '40', 3: '', 4: '۴۰٫۰۰', 5: '0' };

  test('shares ranks, keeps ties in roll order, and puts blanks and then absentees last', async () => {
    await gate.write(updateStudentDetails, 2, { rollNo: '10' });
    await gate.write(updateStudentDetails, 4, { rollNo: '9' });
    await gate.write(saveTestMarks, 1, MARKS);
    await gate.write(saveTestMarks, 1, MARKS);
    expect(await ranks()).toEqual(['Sana 1', 'Hira 1', 'Zain 3', 'Omar null', 'Ali null']);
    expect((await gate.read(readRanking, 1)).average).toEqual({
      marks: 2667,
      percent: 53,
      highest: 4000,
    });
    expect(await gate.read(readResults, [5])).toMatchObject([
      { title: 'Algebra', marks: 0, position: 3, sat: 3 },
    ]);
  });

  test('keeps a leaver, and the maximum cannot fall below their marks', async () => {
    await gate.write(saveTestMarks, 1, { 1: '40.25' });
    await gate.write(markLeft, [1, 2, 3, 4]);
    expect(await ranks()).toEqual(['Ali 1', 'Zain null']);
    await expect(gate.write(updateTest, 1, { ...TEST, maxMarks: 40 })).rejects.toMatchObject({
      code: 'belowEnteredMark',
    });
  });

  test('takes nothing from a sheet with one bad mark', async () => {
    await expect(gate.write(saveTestMarks, 1, { 1: '20', 2: '51' })).rejects.toMatchObject({
      code: 'outOfRange',
    });
    expect(await gate.read(readResults, [1])).toEqual([]);
  });
});

test('saving unchanged marks changes no row', async () => {
  await gate.write(saveTestMarks, 1, { 1: WAS_ABSENT, 2: '40', 3: '0' });
  const changed = jest.fn();
  gate.onChange(changed);
  await gate.write(saveTestMarks, 1, { 1: WAS_ABSENT, 2: '40.00', 3: '0', 4: '' });
  expect(changed).not.toHaveBeenCalled();
  await gate.write(saveTestMarks, 1, { 3: '' });
  expect(changed).toHaveBeenCalledTimes(1);
});

test('a sheet and a ranking list the students of the test’s day', async () => {
  await gate.write(createTest, { ...TEST, classId: 2 });
  gate.today = '2027-03-12';
  await gate.write(updateStudentDetails, 1, { classIds: [2] });
  await gate.write(markLeft, [2]);
  expect(await ranks()).toEqual(['Ali null', 'Hira null', 'Omar null', 'Sana null', 'Zain null']);

  expect((await gate.read(readMarksSheet, 2)).students).toMatchObject([{ name: 'Ali', apart: 1 }]);
  expect((await gate.read(readRanking, 2)).students).toEqual([]);
  await gate.write(saveTestMarks, 2, { 1: '10' });
  expect((await gate.read(readRanking, 2)).students).toMatchObject([{ name: 'Ali', position: 1 }]);
});

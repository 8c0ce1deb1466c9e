// Tests, marks and rankings.
import {
  amendTest,
  keepMarks,
  readRanking,
  readResults,
  setTest,
} from '../../../src/data/exams/tests.js';
import { markLeft } from '../../../src/data/students/leaving.js';
import { admitStudent, amendStudent } from '../../../src/data/students/students.js';
import { WAS_ABSENT } from '../../../src/rules/marks.js';
import { TODAY, aClass, aStudent, booksAfter } from '../../support/academy.js';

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

async function ranks() {
  return (await desk.read(readRanking, 1)).students.map(({ name, rank }) => `${name} ${rank}`);
}

describe('a ranking', () => {
  const MARKS = { 1: WAS_ABSENT, 2: '40', 3: '', 4: '۴۰٫۰۰', 5: '0' };

  test('shares ranks, keeps ties in roll order, and puts blanks and then absentees last', async () => {
    await desk.write(amendStudent, 2, { rollNo: '10' });
    await desk.write(amendStudent, 4, { rollNo: '9' });
    await desk.write(keepMarks, 1, MARKS);
    await desk.write(keepMarks, 1, MARKS);
    expect(await ranks()).toEqual(['Sana 1', 'Hira 1', 'Zain 3', 'Omar null', 'Ali null']);
    expect((await desk.read(readRanking, 1)).average).toEqual({ marks: 2667, percent: 53 });
    expect(await desk.read(readResults, [5])).toMatchObject([
      { title: 'Algebra', marks: 0, rank: 3, sat: 3 },
    ]);
  });

  test('keeps a leaver, and the maximum cannot fall below their marks', async () => {
    await desk.write(keepMarks, 1, { 1: '40.25' });
    await desk.write(markLeft, [1, 2, 3, 4]);
    expect(await ranks()).toEqual(['Ali 1', 'Zain null']);
    await expect(desk.write(amendTest, 1, { ...TEST, maxMarks: 40 })).rejects.toMatchObject({
      code: 'belowEnteredMark',
    });
  });

  test('takes nothing from a sheet with one bad mark', async () => {
    await expect(desk.write(keepMarks, 1, { 1: '20', 2: '51' })).rejects.toMatchObject({
      code: 'outOfRange',
    });
    expect(await desk.read(readResults, [1])).toEqual([]);
  });
});

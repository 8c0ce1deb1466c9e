// Totals, grades and positions in an exam.
import fs from 'node:fs';
import path from 'node:path';
import { describeExams } from '../../../dev/replay/exams.js';
import { replayFile } from '../../../dev/replay/history.js';
import { seededRandom } from '../../../dev/sample/random.js';
import { readExamResult, readExamResults } from '../../../src/data/exams/examResults.js';
import { saveGradeBands } from '../../../src/data/exams/gradeBands.js';
import { readResultSummary } from '../../../src/data/exams/resultSummary.js';
import { readStudentResults } from '../../../src/data/exams/studentResults.js';
import { readTest, saveTestMarks, updateTest } from '../../../src/data/exams/tests.js';
import { logOpenedMessage, readOpenedIds } from '../../../src/data/messages/messageLog.js';
import { examStandings } from '../../../src/rules/standings.js';
import { aClass, aStudent, databaseAfter } from '../../support/academy.js';
import { BOYS_AND_GIRLS, aPaper, examDatabase } from '../../support/exams.js';

test('the worked example gives its totals, grades and positions, in order', async () => {
  const file = path.join(__dirname, '../../cases/exam.json');
  const { expect: wanted } = JSON.parse(fs.readFileSync(file, 'utf8'));
  const { exams } = await replayFile(file);
  expect(JSON.stringify(exams)).toBe(JSON.stringify(wanted.exams));
});

test('positions go by the exact percentage, and grades by the rounded one', async () => {
  const gate = await databaseAfter([
    ...BOYS_AND_GIRLS,
    aPaper('Boys', 'Maths', { Ali: 79.5, Omar: 79.49, Zia: 0 }),
    aPaper('Girls', 'Maths', { Sana: 24, Hira: 9.75 }, { max: 30 }),
  ]);
  expect((await gate.read(describeExams))['Round 1']).toEqual({
    Sana: { total: '24/30', grade: 'A+', inClass: 1, overall: 1 },
    Ali: { total: '79.5/100', grade: 'A+', inClass: 1, overall: 2 },
    Omar: { total: '79.49/100', grade: 'A', inClass: 2, overall: 3 },
    Hira: { total: '9.75/30', grade: 'E', inClass: 2, overall: 4 },
    Zia: { total: '0/100', grade: 'F', inClass: 3, overall: 5 },
  });
});

test('a student in two classes has one total, a position in each, and a shared subject once', async () => {
  const gate = await databaseAfter([
    aClass(),
    aClass('B'),
    aStudent('Ali', { classes: ['A', 'B'] }),
    aStudent('Omar'),
    aStudent('Sana', { classes: ['B'] }),
    aPaper('A', 'Physics', { Ali: 60, Omar: 90 }),
    aPaper('A', 'English', { Ali: 70 }),
    aPaper('B', 'Chemistry', { Ali: 80, Sana: 50 }),
    aPaper('B', 'English', { Ali: 'absent' }),
  ]);
  const inClass = async (classId) =>
    (await gate.read(readExamResult, { examId: 1, classId }, 1)).student.result;
  expect(await inClass(1)).toMatchObject({
    marks: 21_000,
    maxMarks: 300,
    position: 2,
    overall: 2,
    satOverall: 3,
  });
  expect(await inClass(2)).toMatchObject({ marks: 21_000, position: 1, sat: 2 });
  expect((await gate.read(readExamResults, { examId: 1, classId: 2 })).subjects).toHaveLength(3);
});

test('in any exam, a position is one more than the students who did better', () => {
  const random = seededRandom(39);
  for (let round = 0; round < 200; round += 1) {
    const tests = [1, 2].flatMap((classId) =>
      ['A', 'B', 'C'].map((title) => {
        const maxMarks = random.pick([2, 3, 4]);
        const marks = [1, 2, 3, 4, 5]
          .filter(() => random.happens(0.7))
          .map((seat) => [
            classId * 10 + seat,
            random.happens(0.3) ? null : 100 * random.upTo(maxMarks + 1),
          ]);
        return { title, classId, maxMarks, marks };
      }),
    );
    const standings = examStandings(tests);
    const sat = standings.filter(({ scores }) => scores.some(({ marks }) => marks !== null));
    for (const own of standings) {
      const ahead = sat.filter(
        ({ marks, maxMarks }) => marks / maxMarks > own.marks / own.maxMarks,
      );
      const classmates = ahead.filter(({ classId }) => classId === own.classId);
      expect([own.position, own.overall]).toEqual(
        sat.includes(own) ? [classmates.length + 1, ahead.length + 1] : [null, null],
      );
    }
  }
});

describe('grade bands', () => {
  const bands = (...pairs) => ({ bands: pairs.map(([grade, from]) => ({ grade, from })) });

  test('are the owner’s, typed in any order', async () => {
    const gate = await examDatabase();
    await gate.write(saveGradeBands, bands(['Pass', '۵۰'], ['Merit', '80'], ['Fail', '0']));
    const { students } = await gate.read(readExamResults, { examId: 1 });
    expect(students.map(({ result }) => result.grade)).toEqual([
      'Merit',
      'Pass',
      'Pass',
      'Fail',
      null,
    ]);
  });

  test.each([
    [['a', '40'], 'gradeTwice'],
    [['B', '80'], 'gradeStartTwice'],
    [['B', '0'], 'gradeFromZero'],
    [['B', '101'], 'outOfRange'],
  ])('refuse %j', async (band, code) => {
    const gate = await examDatabase();
    await expect(
      gate.write(saveGradeBands, bands(['A', '80'], band, ['F', '0'])),
    ).rejects.toMatchObject({ code });
  });
});

test('a student’s page and their message agree with the sheet', async () => {
  const gate = await examDatabase();
  const omar = {
    title: 'Round 1',
    marks: 8000,
    maxMarks: 200,
    percent: 40,
    grade: 'D',
    position: 2,
  };
  expect(await gate.read(readStudentResults, 2)).toMatchObject([omar]);
  expect(await gate.read(readResultSummary, { examId: 1 }, 2)).toMatchObject({
    ...omar,
    subjects: [
      { title: 'Maths', marks: 8000 },
      { title: 'Biology', marks: null },
    ],
  });
});

test('a corrected mark or maximum clears the tick of those whose result it changes', async () => {
  const gate = await examDatabase();
  const subjects = [{ examId: 1 }, { testId: 1 }].map((about) => ({
    ...about,
    kind: 'result',
    studentIds: [1, 2],
  }));
  const opened = () => Promise.all(subjects.map((subject) => gate.read(readOpenedIds, subject)));
  for (const subject of subjects) await gate.write(logOpenedMessage, subject, 'sms', '15:00');
  await gate.write(saveTestMarks, 1, { 1: '71', 2: '80' });
  expect(await opened()).toEqual([[2], [2]]);
  await gate.write(updateTest, 1, { ...(await gate.read(readTest, 1)), maxMarks: 90 });
  expect(await opened()).toEqual([[], []]);
});

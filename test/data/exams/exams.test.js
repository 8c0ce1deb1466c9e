// Setting, changing, combining and deleting exams.
import { combineTests } from '../../../src/data/exams/combineTests.js';
import { saveExamRemark } from '../../../src/data/exams/examResults.js';
import { createExam, deleteExam, readExam, updateExam } from '../../../src/data/exams/exams.js';
import { readTestsAndExams } from '../../../src/data/exams/testList.js';
import { deleteTest, saveTestMarks, updateTest } from '../../../src/data/exams/tests.js';
import { examFormValues, repeatedExam } from '../../../src/rules/exams.js';
import { TODAY, aClass, everyRow } from '../../support/academy.js';
import { examDatabase } from '../../support/exams.js';

const subject = (title, more) => ({ title, date: TODAY, maxMarks: '100', ...more });
const refusal = (code, field) => ({ code, ...(field && { values: { field } }) });

let gate;
let form;
beforeEach(async () => {
  gate = await examDatabase([aClass('Evening')]);
  form = examFormValues(await gate.read(readExam, 1));
});

async function papers(examId = 1) {
  const { tests } = await gate.read(readExam, examId);
  return tests.map((test) => `${test.className} ${test.title} ${test.entered} of ${test.maxMarks}`);
}

test.each([
  ['no class', { classIds: [] }, 'classesMissing'],
  ['no subject', { subjects: [] }, 'subjectsMissing'],
  ['a subject twice', { subjects: [subject('Maths'), subject(' maths ')] }, 'subjectTwice'],
  ['a maximum of 0', { subjects: [subject('Maths', { maxMarks: '0' })] }, 'outOfRange'],
])('an exam with %s is refused', async (name, fields, code) => {
  await expect(gate.write(createExam, { ...form, ...fields })).rejects.toMatchObject({ code });
});

test('renaming a subject keeps its marks, and a new class or subject gets its sheets', async () => {
  const [maths, biology] = form.subjects;
  const removed = await gate.write(updateExam, 1, {
    ...form,
    classIds: [1, 3],
    subjects: [{ ...maths, title: 'Algebra', maxMarks: '80' }, biology, subject('Urdu')],
  });
  expect(removed.map(({ id }) => id)).toEqual([3, 4]);
  expect((await papers()).sort()).toEqual([
    'Boys Algebra 3 of 80',
    'Boys Biology 3 of 100',
    'Boys Urdu 0 of 100',
    'Evening Algebra 0 of 80',
    'Evening Biology 0 of 100',
    'Evening Urdu 0 of 100',
  ]);
});

test('saving the form unchanged leaves a class its own maximum and its own subjects', async () => {
  await gate.write(updateTest, 3, { ...subject('Maths'), classId: 2, maxMarks: 90 });
  await gate.write(deleteTest, 4);
  const before = await gate.read(everyRow);
  await gate.write(updateExam, 1, form);
  expect(await gate.read(everyRow)).toEqual(before);
});

test('a maximum below any class’s marks is refused beside its subject', async () => {
  form.subjects[0].maxMarks = '85';
  await expect(gate.write(updateExam, 1, form)).rejects.toMatchObject(
    refusal('belowEnteredMark', 'subjects.0.maxMarks'),
  );
});

test('the next exam starts today, with its subjects as far apart and its number raised', async () => {
  form.subjects[1].date = '2027-03-13';
  await gate.write(updateExam, 1, form);
  expect(repeatedExam(await gate.read(readExam, 1), '2027-04-29')).toEqual({
    name: 'Round 2',
    classIds: [1, 2],
    subjects: [
      subject('Maths', { date: '2027-04-29' }),
      subject('Biology', { date: '2027-05-02' }),
    ],
  });
});

test('a deleted exam takes its marks and remarks, and so does the deletion of its last test', async () => {
  await gate.write(saveExamRemark, 1, 1, { text: 'Good' });
  const other = await examDatabase();
  await gate.write(deleteExam, 1);
  for (const id of [1, 2, 3, 4]) await other.write(deleteTest, id);
  for (const emptied of [gate, other])
    expect(await emptied.read(everyRow)).toMatchObject({
      Exam: [],
      Test: [],
      Mark: [],
      ExamRemark: [],
    });
});

describe('single tests', () => {
  const combine = (...titles) =>
    gate.write(combineTests, {
      name: 'Again',
      tests: titles.map((title, index) => ({ testId: index + 1, title })),
    });
  beforeEach(() => gate.write(deleteExam, 1, { keepTests: true }));

  test('are combined under their subjects, with their marks', async () => {
    expect(await gate.read(readTestsAndExams, { limit: 20 })).toHaveLength(4);
    expect(await papers(await combine('Maths', 'Bio', 'Maths'))).toEqual([
      'Boys Maths 3 of 100',
      'Boys Bio 3 of 100',
      'Girls Maths 2 of 100',
    ]);
    expect(await gate.read(readTestsAndExams, { limit: 20 })).toMatchObject([
      { name: 'Again' },
      { title: 'Biology' },
    ]);
    expect(await gate.read(readTestsAndExams, { classId: 3, limit: 20 })).toEqual([]);
  });

  test('cannot be one subject if they share a class or a student', async () => {
    await expect(combine('Maths', 'Maths')).rejects.toMatchObject(
      refusal('subjectTwice', 'tests.1.title'),
    );
    await gate.write(saveTestMarks, 3, { 1: '10' });
    await expect(combine('Maths', 'Bio', 'Maths')).rejects.toMatchObject(
      refusal('subjectTwice', 'tests.2.title'),
    );
  });
});

// Registers and marks sheets, through the real routes on each phone.
import { createTest } from '../../../src/data/exams/tests.js';
import { closeApp, expectText, fill, mark, openApp, tap } from '../../phone/app.js';
import { TODAY, aClass, databaseAfter, manyStudents } from '../../support/academy.js';

// Watched, not replaced: each row of either sheet draws one ClassStudentRow.
const drawnRows = jest.spyOn(
  require('../../../src/components/classes/ClassStudentRow.jsx'),
  'ClassStudentRow',
);

async function openClassOf(size, path) {
  const database = await databaseAfter([aClass(), ...manyStudents(size)]);
  await database.write(createTest, { title: 'Algebra', classId: 1, date: TODAY, maxMarks: 50 });
  await openApp({ database, path });
  await expectText('Student 002');
}

test.each([
  [
    'a tap in a register',
    '/register?classId=1',
    () => mark('Student 002', 'Absent'),
    'Present 149',
  ],
  [
    'a typed mark',
    '/tests/marks?id=1',
    () => fill({ 'Marks: Student 002': '4' }),
    '1 of 150 entered',
  ],
])(
  'in a class of 150, %s redraws its own row and the counts, not the list',
  async (name, path, change, count) => {
    await openClassOf(150, path);
    expect(drawnRows).toHaveBeenCalled();
    drawnRows.mockClear();
    await change();
    await expectText(count);
    expect(drawnRows.mock.calls.map(([{ student }]) => student.name)).toEqual(['Student 002']);
  },
);

test('a half-taken register outlives the app, and counts only once saved', async () => {
  await openClassOf(3, '/register?classId=1');
  await mark('Student 002', 'Leave');
  await closeApp();
  await openApp();
  await tap('Not saved');
  await expectText('Leave 1');
  await tap('Save');
  await tap(/2 present/);
  await tap('All present');
  await tap('Save');
  await expectText('3 present');
});

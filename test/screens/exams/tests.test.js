// Tests and marks sheets, through the real routes on each phone.
import { screen } from '@testing-library/react-native';
import { createTest } from '../../../src/data/exams/tests.js';
import { closeApp, expectText, fill, find, openApp, tap } from '../../phone/app.js';
import { TODAY, aClass, databaseAfter, manyStudents } from '../../support/academy.js';

async function openClassOf(size, path) {
  const database = await databaseAfter([aClass(), ...manyStudents(size)]);
  await database.write(createTest, { title: 'Algebra', classId: 1, date: TODAY, maxMarks: 50 });
  await openApp({ database, path });
  await expectText('Student 002');
}

test('a bad mark is flagged on its own row, and the sheet outlives the app', async () => {
  await openClassOf(4, '/tests/marks?id=1');
  await fill({
    'Marks: Student 001': '40.5',
    'Marks: Student 002': '51',
    'Marks: Student 003': 'x',
    'Marks: Student 004': '-1',
  });
  await tap('Save');
  await expectText(/Correct the marks for Student 002 first/);
  await closeApp();

  await openApp({ path: '/tests' });
  await tap(/No marks/);
  expect(await screen.findByLabelText('Marks: Student 001')).toHaveDisplayValue('40.5');
  expect(screen.getAllByText('Enter a number from 0 to 50.')).toHaveLength(2);
  await find('Use digits only.', 'alert');
  await fill({ 'Marks: Student 002': '50', 'Marks: Student 003': '' });
  await tap('Absent: Student 004', 'checkbox');
  await tap('Save');
  await expectText('45.25/50 · 91%');
});

test('a test is edited and deleted', async () => {
  await openClassOf(2, '/tests/1');
  await tap('Edit test');
  await fill({ Title: 'Geometry' });
  await tap('Save');
  await expectText('Geometry');
  await tap('Edit test');
  await tap('Delete test');
  await tap('Yes, delete');
  await expectText('No tests yet');
});

// Tests and marks sheets, through the real routes on each phone.
import { act, screen } from '@testing-library/react-native';
import { createTest, saveTestMarks } from '../../../src/data/exams/tests.js';
import { runWrite } from '../../../src/state/database.js';
import { useDrafts } from '../../../src/state/drafts.js';
import { closeApp, expectText, fill, find, openApp, tap } from '../../phone/app.js';
import { TODAY, aClass, databaseAfter, manyStudents } from '../../support/academy.js';
import { BOYS_AND_GIRLS } from '../../support/exams.js';

async function classWithTest(size) {
  const database = await databaseAfter([aClass(), ...manyStudents(size)]);
  await database.write(createTest, { title: 'Algebra', classId: 1, date: TODAY, maxMarks: 50 });
  return database;
}

async function openClassOf(size, path) {
  await openApp({ database: await classWithTest(size), path });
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
  await tap(/Not saved/);
  expect(await screen.findByLabelText('Marks: Student 001')).toHaveDisplayValue('40.5');
  expect(screen.getAllByText('Enter a number from 0 to 50.')).toHaveLength(2);
  await find('Use digits only.', 'alert');
  await fill({ 'Marks: Student 002': '50', 'Marks: Student 003': '' });
  await tap('Absent: Student 004', 'checkbox');
  await tap('Save');
  await expectText('45.25/50 · 91%');
});

test('a test is edited, and deleting it drops its draft and leaves its screens', async () => {
  await openApp({ database: await classWithTest(2), path: '/tests' });
  await tap(/^Algebra/);
  await fill({ 'Marks: Student 001': '40' });
  await tap('Edit test');
  await fill({ Title: 'Geometry' });
  await tap('Save');
  await expectText('Geometry');
  await tap('Edit test');
  await tap('Delete test');
  await tap('Yes, delete');
  await expectText('No tests yet');
  expect(screen.queryByText('Leave without saving?')).toBeNull();
  expect(useDrafts.getState()).toEqual({});
});

test('turning Absent on and off keeps the typed mark, through a re-read of the records', async () => {
  await openClassOf(2, '/tests/marks?id=1');
  await fill({ 'Marks: Student 001': '40' });
  await tap('Absent: Student 001', 'checkbox');
  await act(() => runWrite(saveTestMarks, 1, { 1: '5', 2: '7' }));
  await screen.findByDisplayValue('7');
  expect(await find('Absent: Student 001', 'checkbox')).toBeChecked();
  await tap('Absent: Student 001', 'checkbox');
  expect(screen.getByLabelText('Marks: Student 001')).toHaveDisplayValue('40');
});

test('one form sets a test for two classes at the last maximum, and their sheets follow', async () => {
  const database = await databaseAfter(BOYS_AND_GIRLS);
  await database.write(createTest, { title: 'Sets', classId: 1, date: TODAY, maxMarks: 25 });
  await openApp({ database, path: '/tests/form' });
  await fill({ Title: 'Angles' });
  await tap('Save');
  await find('Choose at least one class.', 'alert');
  await tap('Boys', 'checkbox');
  await tap('Girls', 'checkbox');
  await tap('Save');
  await fill({ 'Marks: Ali': '20' });
  await expectText('1 of 3 entered · Next: Girls');
  await tap('Save');
  await fill({ 'Marks: Hira': '15' });
  await tap('Save');
  await expectText('15/25 · 60%');
});

// Registers and marks sheets, through the real routes on each phone.
import { screen } from '@testing-library/react-native';
import { setTest } from '../../src/data/tests.js';
import { closeApp, expectText, fill, find, mark, openApp, tap } from '../phone/app.js';
import { TODAY, aClass, booksAfter, manyStudents } from '../support/books.js';

// Watched, not replaced: each row of either sheet draws one RollLine.
const drawnRows = jest.spyOn(require('../../src/parts/classroom/RollLine.jsx'), 'RollLine');
const drawnLists = jest.spyOn(require('../../src/ui/lists.jsx'), 'LongList');

async function openClassOf(size, path) {
  const books = await booksAfter([aClass(), ...manyStudents(size)]);
  await books.write(setTest, { title: 'Algebra', classId: 1, date: TODAY, maxMarks: 50 });
  await openApp({ books, path });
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
    expect(drawnLists).toHaveBeenCalled();
    [drawnRows, drawnLists].forEach((spy) => spy.mockClear());
    await change();
    await expectText(count);
    expect(drawnRows.mock.calls.map(([{ student }]) => student.name)).toEqual(['Student 002']);
    expect(drawnLists).not.toHaveBeenCalled();
  },
);

test('a half-taken register outlives the app, and counts only once saved', async () => {
  await openClassOf(3, '/register?classId=1');
  await mark('Student 002', 'Leave');
  await closeApp();
  await openApp();
  await tap(/Not marked/);
  await expectText('Leave 1');
  await tap('Save');
  await tap(/2 present/);
  await tap('All present');
  await tap('Save');
  await expectText('3 present');
});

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

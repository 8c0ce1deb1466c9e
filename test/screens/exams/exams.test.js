// Exams and grades, through the real routes on each phone.
import { waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { readExam } from '../../../src/data/exams/exams.js';
import { createTest, saveTestMarks } from '../../../src/data/exams/tests.js';
import { runRead } from '../../../src/state/database.js';
import { expectFigure, expectText, fill, find, openApp, tap } from '../../phone/app.js';
import { TODAY, databaseAfter } from '../../support/academy.js';
import { BOYS_AND_GIRLS, aPaper, examDatabase } from '../../support/exams.js';
import { localeOn } from '../../support/messages.js';

test('an exam is set, its faults are shown beside their fields, and marks go in subject after subject', async () => {
  await openApp({ database: await databaseAfter(BOYS_AND_GIRLS), path: '/tests' });
  await tap(/^Add exam/);
  await fill({ 'Exam name': 'Mid-term' });
  await tap('Remove: Subject 1');
  await tap('Save');
  await find('Choose at least one class.', 'alert');
  await find('Add at least one subject.', 'alert');

  await tap('Girls', 'checkbox');
  await tap('Add subject');
  await fill({ 'Maximum marks': '50' });
  await tap('Add subject');
  await fill({ 'Subject 1': 'Maths', 'Subject 2': 'maths' });
  await tap('Save');
  await find('This subject is already in the exam.', 'alert');
  await fill({ 'Subject 2': 'Urdu' });
  await tap('Save');

  await expectFigure('Marks sheets entered 0 of 2');
  await tap('Enter marks');
  await fill({ 'Marks: Hira': '40', 'Marks: Sana': '45' });
  await tap('Save');
  await find('Urdu', 'heading');
  await fill({ 'Marks: Hira': '35' });
  await tap('Absent: Sana', 'checkbox');
  await tap('Save');
  await expectText('75/100');
  await expectText('45% · D');
  await tap('Back');
  await find(/Results ready/);
});

test('removing a subject or the exam says which marks go', async () => {
  await openApp({ database: await examDatabase(), path: '/tests' });
  await tap(/Round 1/);
  await tap('Edit exam');
  await tap('Remove: Subject 2');
  await tap('Save');
  await expectText('Biology (3 students)');
  await expectText('Biology (1 student)');
  await tap('Cancel');
  expect((await runRead(readExam, 1)).tests).toHaveLength(4);
  await tap('Save');
  await tap('Yes, delete');
  await expectText('90/100');

  await tap('Edit exam');
  await fill({ 'Exam name': 'Half typed' });
  await tap('Delete exam');
  await expectText('Maths (2 students)');
  await tap('Yes, delete');
  await expectText('No tests yet');
});

test('sharing while a subject has no marks says so first, and the sheet needs no Pro', async () => {
  await openApp({ database: await examDatabase([aPaper('Boys', 'Urdu', {})]), path: '/exams/1' });
  await tap('Results', 'tab');
  await tap('Share results');
  await tap('Result sheet PDF');
  await expectText('Some marks are still to enter');
  expect(printToFileAsync).not.toHaveBeenCalled();
  await tap('Share anyway');
  await waitFor(() =>
    expect(shareAsync.mock.lastCall[0]).toMatch('Result sheet - Round 1 - All classes.pdf'),
  );
});

test('a student’s Results tab charts their progress, and a remark typed there is on the card', async () => {
  const database = await examDatabase([aPaper('Boys', 'Maths', { Ali: 90 }, { exam: 'Round 2' })]);
  await openApp({ database, path: '/student/1', pro: true });
  await tap('Results', 'tab');
  await expectFigure('Round 1 75%, Round 2 90%');
  await tap(/Round 2/);
  await fill({ 'Remark on the card (optional)': 'Well done' });
  await tap('Save');
  await tap('Result card PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(localeOn(printToFileAsync.mock.lastCall[0].html)).toMatch(
    'Progress 75% Round 1 90% Round 2 Teacher’s remarks Well done',
  );
});

test('a changed grade band regrades the results', async () => {
  await openApp({ database: await examDatabase(), path: '/exams/1' });
  await expectText('80% · A+');
  await tap('Grades');
  await fill({ 'From (%): Grade 1': '70' });
  await tap('Save');
  await find('Another grade starts here.', 'alert');
  await fill({ 'From (%): Grade 1': '90' });
  await tap('Save');
  await expectText('80% · A');
});

test('two tests are combined into an exam, once each has a subject of its own', async () => {
  const database = await databaseAfter(BOYS_AND_GIRLS);
  for (const maxMarks of [20, 30]) {
    const testId = await database.write(createTest, {
      title: 'Weekly',
      classId: 1,
      date: TODAY,
      maxMarks,
    });
    await database.write(saveTestMarks, testId, { 1: '15' });
  }
  await openApp({ database, path: '/exams/form' });
  await tap('Combine existing tests');
  await tap(/Out of 20/, 'checkbox');
  await fill({ 'Exam name': 'March' });
  await tap('Save');
  await find('Tick at least two tests.', 'alert');
  await tap(/Out of 30/, 'checkbox');
  await tap('Save');
  await find('This subject is already in the exam.', 'alert');
  await tap(/Out of 20/, 'checkbox');
  await fill({ Subject: 'Physics' });
  await tap(/Out of 20/, 'checkbox');
  await tap('Save');
  await expectText('30/50');
  await expectText('Physics');
});

// Importing and exporting, through the real routes on each phone.
import fs from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import {
  closeApp,
  expectFigure,
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  pickDateTime,
  tap,
  willPickFile,
} from '../../phone/app.js';
import { freshDisk, onDisk } from '../../phone/disk.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { csvFile, longCsvFile, pickedFile, xlsxFile } from '../../support/spreadsheets.js';
import '../../phone/withoutBuffer.js';

// Hermes has no Worker of any kind.
jest.mock('worker_threads', () => ({}));

async function startImport({ name, bytes }) {
  await openApp({ database: await databaseAfter([]), path: '/students' });
  await tap('Import students');
  willPickFile(name, bytes);
  await tap('Choose a file');
}

async function pick(label, option) {
  // On iOS the wheel is hidden until it is opened.
  const [picker] = (await screen.findAllByLabelText(label, { includeHiddenElements: true })).slice(
    -1,
  );
  const { children } = screen.UNSAFE_getAllByProps({
    accessibilityLabel: label,
    mode: 'dropdown',
  })[0].props;
  const index = children.findIndex((item) => item.props.label === option);
  await act(async () => void fireEvent(picker, 'valueChange', children[index].props.value, index));
}

test('the owner mends a column and a row, answers a question, and Home agrees', async () => {
  await startImport(
    csvFile(
      'Bacha,Father,Subject,Fee,Dues',
      'Ali,Tariq,Maths,2000,500',
      'Ali,Tariq,Physics,,300',
      'Sana,Tariq,Maths,1500,two months',
      'Omar,Javed,Maths,2000,-100',
    ),
  );
  await expectText(/No name column was found/);
  await pick('Bacha', 'Name');
  await tap('Next');

  await tap(/Row 4 · Sana/);
  await fill({ Balance: '3000' });
  await tap('Use this row');
  await tap('Next');
  await tap(/Add them up: Rs 800/);
  await tap('Next');
  await tap('Leave out and go on');

  await fill({ 'Monthly fee of Physics': 'lots' });
  await tap('Next');
  await expectText('Check the fee of these classes');
  await tap('OK');
  await fill({ 'Monthly fee of Physics': '1000' });
  await tap('Next');

  expect(await find('Import 2 students')).toBeDisabled();
  await tap(/^No, add it/, 'radio');
  await expectFigure('Due for March Rs 4,500');
  await tap('Import 2 students');
  await expectFigure('Due Rs 4,500');
  await expectFigure('Old dues Rs 3,800');
});

test('the owner says what a column holds, sees the working, and undoes the import', async () => {
  await startImport(
    csvFile(
      'Name,Phone,Fee,Udhaar,Paid,Remarks',
      'Ali,0300,1500,3000,500,',
      'Sana,,1500,,1500,Left in Nov',
    ),
  );
  expect(await find('Next')).toBeDisabled();
  await tap('Balance', 'radio');
  await tap(/^Udhaar \+ Fee minus payment/, 'radio');
  await expectFigure('Balance Rs 4,000');
  await tap('Next');
  await find('To fix later 1', 'radio');
  await tap('Next');
  await tap('Has left');
  await tap('Next');
  await tap('Next');
  await tap(/^Yes, included/, 'radio');
  await expectFigure('Owed in all Rs 4,000');
  await tap('Import 2 students');
  await expectFigure('Old dues Rs 2,500');
  await tap('Undo');
  await expectGone(/Old dues/);
});

test('a copy of the records is saved before an import', async () => {
  await openApp({ database: await databaseAfter([aClass(), aStudent('Ali')]), path: '/import' });
  willPickFile('list.csv', csvFile('Name,Class', 'Sana,A').bytes);
  for (const button of ['Choose a file', 'Next', 'Next']) await tap(button);
  await tap(/^Yes, bill it/, 'radio');
  await tap('Import 1 student');
  await expectFigure('Due Rs 4,000');
  expect(fs.readdirSync(onDisk('document'), { recursive: true })).toContainEqual(
    expect.stringMatching(/import/),
  );
});

test('the free tier says how many fit before anything is saved', async () => {
  const unicodeText = Buffer.from(`\uFEFF${longCsvFile(32).bytes}`, 'utf16le');
  await startImport(pickedFile('list.txt', unicodeText));
  await expectText(/room for 30 of these 32 students/);
});

test('a damaged .xls is refused with what to do, and a large workbook opens with no Worker', async () => {
  expect(globalThis.Worker).toBeUndefined();
  await startImport(pickedFile('list.xls', Buffer.from([0xd0, 0xcf, 0x11, 0xe0])));
  await expectText(/This file is damaged/);
  await tap('OK');
  // The unzipper hands anything over half a megabyte to a Worker.
  const rows = Array.from({ length: 400 }, (_, at) => [
    `Student ${at}`,
    `${at} ${'note '.repeat(380)}`,
  ]);
  const { name, bytes } = await xlsxFile({ IX: [['Name', 'Notes'], ...rows] });
  willPickFile(name, bytes);
  await tap('Choose a file');
  expect(await find('No room 370', 'radio')).toBeOnTheScreen();
});

test('an export moves a student and their advance to another phone', async () => {
  await openApp({
    database: await databaseAfter([aClass(), aStudent('Ali'), aPayment('Ali', 2500)]),
    path: '/export',
  });
  await tap('Make the Excel file');
  await tap('Share');
  expect(shareAsync.mock.lastCall[0]).toMatch(/Qalamdan-records-2027-03-10\.xlsx$/);
  await tap('Save to phone');
  await expectText('Saved');
  const [name] = fs.readdirSync(onDisk('outside'));
  const bytes = fs.readFileSync(onDisk('outside', name));
  await closeApp();
  freshDisk();

  await startImport({ name, bytes });
  await find('To add 1', 'radio');
  await tap('Next');
  await tap('Next');
  await tap(/^No, start next month/, 'radio');
  await pick('Method', 'Cash');
  expect(await find('Import 1 student')).toBeDisabled();
  await pickDateTime('Date', '2027-03-02');
  await tap('Import 1 student');
  await expectFigure('Collected Rs 500');
});

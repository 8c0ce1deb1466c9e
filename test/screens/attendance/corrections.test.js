// Putting a register right, and never losing what was tapped, through the real routes.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readAttendanceBetween, saveRegister } from '../../../src/data/attendance/registers.js';
import { createTest } from '../../../src/data/exams/tests.js';
import { refreshScreens, runRead } from '../../../src/state/database.js';
import {
  closeApp,
  expectGone,
  expectText,
  fill,
  find,
  mark,
  openApp,
  pickDateTime,
  returnToApp,
  setDay,
  tap,
} from '../../phone/app.js';
import { TODAY, aClass, aStudent, databaseAfter } from '../../support/academy.js';

const YESTERDAY = '2027-03-09';

/** Ali and Hira have been in the class all month, and Zain joined today. */
async function openClass(path, registers = {}) {
  const joined = '2027-03-01';
  const database = await databaseAfter([
    aClass(),
    aStudent('Ali', { joined }),
    aStudent('Hira', { joined }),
    aStudent('Zain'),
  ]);
  await database.write(createTest, { title: 'Algebra', classId: 1, date: TODAY, maxMarks: 50 });
  for (const [date, marks] of Object.entries(registers))
    await database.write(saveRegister, 1, date, marks);
  await openApp({ database, path });
}

async function savedMarks() {
  const marks = await runRead(readAttendanceBetween, [1, 2, 3], '2027-03-01', '2027-03-31');
  return marks
    .map(({ date, studentId, mark: kind }) => `${date.slice(8)} ${studentId} ${kind}`)
    .sort();
}

test('correcting yesterday, stepping to today and saving saves both', async () => {
  await openClass(`/register?classId=1&date=${YESTERDAY}`, { [YESTERDAY]: { 1: 'absent' } });
  await mark('Ali', 'Leave');
  await tap('Next day');
  await tap('Keep editing');
  await expectText('Tuesday, 9 March');
  await tap('Next day');
  await expectText('Save this day first?');
  await tap('Save');
  await expectText('Saved: Tuesday, 9 March');
  await expectText('Present 3');
  await tap('Save');
  await expectText('3 present');
  expect(await savedMarks()).toEqual([
    '09 1 leave',
    '10 1 present',
    '10 2 present',
    '10 3 present',
  ]);
});

test('a later arrival is listed apart, and All present leaves them unmarked', async () => {
  await openClass(`/register?classId=1&date=${YESTERDAY}`);
  await expectText('Not in this class that day');
  await tap('All present');
  await tap('Save');
  await expectText('Saved');
  expect(await savedMarks()).toEqual(['09 1 present', '09 2 present']);
});

test('All present marks today’s students on a day before any had joined', async () => {
  await openClass('/register?classId=1&date=2027-02-20');
  await expectText('Present 0');
  await tap('All present');
  await expectText('Present 3');
});

test('the wrong student’s mark is cleared, and Undo brings it back', async () => {
  await openClass('/register?classId=1', { [TODAY]: { 1: 'present', 2: 'leave' } });
  await tap('Hira');
  await tap('Clear the mark');
  await tap('Save');
  await expectText('Saved');
  expect(await savedMarks()).toEqual(['10 1 present']);
  await tap('Undo');
  await expectText('Undone');
  expect(await savedMarks()).toEqual(['10 1 present', '10 2 leave']);
});

test('undoing a new register leaves its absentees too', async () => {
  await openClass('/');
  await tap(/Not marked/);
  await mark('Hira', 'Absent');
  await tap('Save');
  await expectText('Notify absentees');
  await tap('Undo');
  await expectGone('Notify absentees');
  await expectText('Not marked');
  expect(await savedMarks()).toEqual([]);
});

test('a saved register keeps its Notify button', async () => {
  await openClass('/register?classId=1', { [TODAY]: { 1: 'absent' } });
  await tap('Notify');
  await expectText('Notify absentees');
});

test('a register is deleted, and Undo brings it back', async () => {
  await openClass('/register?classId=1', { [TODAY]: { 1: 'present', 2: 'absent' } });
  await tap('More actions');
  await tap('Delete this day’s attendance');
  await expectText('Not marked');
  await tap('Undo');
  await expectText('1 present');
  expect(await savedMarks()).toEqual(['10 1 present', '10 2 absent']);
});

test('a register moves to a day that has none, with its unsaved changes', async () => {
  await openClass('/register?classId=1', {
    [YESTERDAY]: { 2: 'present' },
    [TODAY]: { 1: 'absent' },
  });
  await mark('Hira', 'Leave');
  await tap('More actions');
  await tap('Move to another day');
  await pickDateTime('The right day', YESTERDAY);
  await tap('Move attendance');
  await expectText(/already has attendance for 9 March/);
  await pickDateTime('The right day', '2027-03-08');
  await tap('Move attendance');
  await expectText('Monday, 8 March');
  await expectText('Leave 1');
  expect(await savedMarks()).toEqual(['08 1 absent', '09 2 present']);
  await tap('Undo');
  await expectText('Today, 10 March');
  expect(await savedMarks()).toEqual(['09 2 present', '10 1 absent']);
});

test.each([
  ['the records are read again', refreshScreens, () => tap('Save')],
  [
    'Save is at work',
    () => fireEvent.press(screen.getByRole('button', { name: 'Save' })),
    () => {},
  ],
])('a tap on Absent while %s is saved', async (name, begin, finish) => {
  await openClass('/register?classId=1');
  const absent = within(await screen.findByLabelText('Hira')).getByRole('radio', {
    name: 'Absent',
  });
  await act(async () => {
    begin();
    fireEvent.press(absent);
  });
  await finish();
  await expectText('Saved');
  expect(await savedMarks()).toEqual(['10 1 present', '10 2 absent', '10 3 present']);
});

test('Home has one line for what is not saved, until it is saved or discarded', async () => {
  await openClass(`/register?classId=1&date=${YESTERDAY}`);
  await mark('Hira', 'Leave');
  await closeApp();
  await openApp({ path: `/attendance?date=${YESTERDAY}` });
  await find(/Not saved$/);
  await closeApp();
  await openApp({ path: '/tests/marks?id=1' });
  await fill({ 'Marks: Ali': '40' });
  await closeApp();

  await openApp();
  await tap('Not saved: 2 attendance or marks sheets');
  await tap(/^Algebra marks/);
  await screen.findByDisplayValue('40');
  await tap('Back');
  await tap('Discard changes');
  await tap('Not saved: A attendance');
  await expectText('Leave 1');
  await tap('Save');
  await expectText('Not marked');
  await expectGone(/Not saved/);
});

test.each(['/collection', '/attendance'])(
  '%s stepped back to Today follows midnight',
  async (path) => {
    await openClass(path);
    await tap('Previous day');
    await tap('Next day');
    await expectText('Today, 10 March');
    setDay('2027-03-11');
    await returnToApp();
    await expectText('Today, 11 March');
  },
);

test('a register being taken stays on its own day at midnight', async () => {
  await openClass(`/register?classId=1&date=${YESTERDAY}`);
  await tap('Next day');
  await expectText('Today, 10 March');
  await mark('Hira', 'Leave');
  setDay('2027-03-11');
  await returnToApp();
  await expectText('Wednesday, 10 March');
  await tap('Save');
  await expectText('Saved');
  expect(await savedMarks()).toEqual(['10 1 present', '10 2 leave', '10 3 present']);
});

test('two taps that reach a busy phone together open one register', async () => {
  await openClass('/');
  const link = await find('Not marked');
  await act(async () => {
    for (const pageX of [100, 104]) fireEvent.press(link, { nativeEvent: { pageX, pageY: 400 } });
  });
  await tap('Back');
  await expectGone('All present');
  expect(router.canGoBack()).toBe(false);
});

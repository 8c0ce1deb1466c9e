// A home tutor's set-up, lessons and fee days, through the real routes on each phone.
import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { readAcademy } from '../../../src/data/settings/academy.js';
import { readStudent } from '../../../src/data/students/studentList.js';
import { runRead } from '../../../src/state/database.js';
import { expectText, fill, find, openApp, pickDateTime, pickOption, tap } from '../../phone/app.js';
import { aClass, aStudent, databaseAfter } from '../../support/academy.js';
import { aTutoredStudent, tutorDatabase } from '../../support/tutor.js';

test('a tutor sets up with no class, and a student’s fee is due on their joining day', async () => {
  await openApp({ today: '2027-03-31' });
  await fill({ 'Fee day': '99' });
  await tap('A home tutor', 'radio');
  await fill({ 'Your name, as parents see it': 'Miss Hina' });
  await tap('Get started');
  await tap('Add student');
  await fill({ Name: 'Ayesha', 'Monthly fee': '3000' });
  await expectText('Saving will bill 1 month, Rs 3,000. Fee day 28.');
  expect(screen.queryByText('Add class')).toBeNull();
  await pickDateTime('Join date', '2027-03-17');
  await tap('Save');
  await expectText('Ayesha added');
  expect(await runRead(readStudent, 1)).toMatchObject({ classIds: [], feeDay: 17, owes: 300_000 });
});

test('the country starts from the phone’s time zone, is shown, and reads an Indian mobile', async () => {
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'GB' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Calcutta' }]);
  await openApp();
  await expectText('India');
  await pickOption('Country for phones', 'Qatar');
  expect(screen.getByLabelText('Currency')).toHaveDisplayValue('QAR');
  await fill({ 'Academy name': 'Roshni', Currency: '₹' });
  await pickOption('Country for phones', 'India');
  await tap('Get started');
  await tap('Add student');
  await fill({ Name: 'Arjun', Phone: '98765 43210' });
  await tap('Save');
  await expectText('Arjun added');
  expect(await runRead(readStudent, 1)).toMatchObject({ phoneKey: '+919876543210', feeDay: null });
  expect((await runRead(readAcademy)).currency).toBe('₹');
});

test('an academy takes up tutoring too, and a tap marks a lesson or takes it back', async () => {
  const database = await databaseAfter([aClass(), aStudent('Ali'), aTutoredStudent('Ayesha')]);
  await openApp({ database, path: '/settings/academy' });
  fireEvent(await screen.findByLabelText('I teach students one by one'), 'valueChange', true);
  await tap('Save');
  await tap('Today’s lesson: Ayesha', 'checkbox');
  await expectText('1 lesson in March');
  await expectText('Today’s classes');
  expect(screen.queryByLabelText('Today’s lesson: Ali')).toBeNull();
  await tap('Today’s lesson: Ayesha', 'checkbox');
  await expectText('0 lessons in March');
});

test('Home says whose fee is due today, until it is paid', async () => {
  const steps = [
    aTutoredStudent('Ayesha', { feeDay: 10 }),
    aTutoredStudent('Bilal', { feeDay: 10, fee: 2000 }),
    aTutoredStudent('Hamza', { feeDay: 11 }),
  ];
  await openApp({ database: await tutorDatabase(steps) });
  await tap('Due today: 2 students, Rs 5,000');
  await tap(/Bilal/);
  await tap('Save Rs 2,000 cash');
  await tap('Done');
  await find('Due today: Ayesha, Rs 3,000');
});

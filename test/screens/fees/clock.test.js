// A wrong date on the phone, through the real routes on each phone.
import {
  expectFigure,
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  pickDateTime,
  pickOption,
  returnToApp,
  setDay,
  tap,
} from '../../phone/app.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { expectRow } from '../../support/listRows.js';

const ALI = [aClass(), aStudent('Ali Raza')];

async function typeDate(Day, month, Year) {
  await fill({ Day, Year });
  await pickOption('Month', month);
  await tap('Confirm the date');
}

test('a date far ahead is typed before billing, and its fees can be removed once it is set back', async () => {
  await openApp({ database: await databaseAfter(ALI), today: '2027-06-01' });
  await expectText('What is today’s date?');
  await tap('Close');
  await expectFigure('Due Rs 0');
  await tap('Confirm today’s date to go on saving');
  await typeDate('1', 'June', '2027');
  await tap('Bill all 3 fees (Rs 6,000)');
  await expectFigure(/Rs 6,000/);

  setDay(TODAY);
  await returnToApp();
  await typeDate('۱۰', 'March', '2027');
  await tap('Some records are dated after today');
  await expectText(/3 fees, Rs 6,000 in all, are for months that have not begun/);
  await tap('Remove those fees');
  await expectGone('Some records are dated after today');
  await expectFigure('Due Rs 2,000');
});

test('after a long break the owner can start from this month', async () => {
  await openApp({ database: await databaseAfter(ALI), today: '2027-06-01', path: '/student/1' });
  await typeDate('1', 'June', '2027');
  await tap('Start from June 2027 (Rs 2,000)');
  await expectFigure('Owes Rs 4,000');
  await expectGone('April 2027');
});

test('with the clock at 2010 nothing is saved, until the phone’s date is put right', async () => {
  await openApp({ database: await databaseAfter(ALI), today: '2010-01-01', path: '/student/1' });
  await typeDate('32', 'March', '2027');
  await find('Enter a number from 1 to 31.', 'alert');
  await typeDate('10', 'March', '2027');
  await expectText(/The phone says today is 1 January 2010/);
  await tap('OK');
  await tap('Close');
  await tap('Discard changes');
  await tap('Add payment');
  await tap('Save Rs 2,000 cash');
  await expectText(/date has jumped, so nothing was saved/);
  await tap('OK');

  setDay(TODAY);
  await returnToApp();
  await tap('Save Rs 2,000 cash');
  await expectText('Receipt 1 · Cash · Today');
});

test('the question goes away by itself once the phone’s date is put right', async () => {
  await openApp({ database: await databaseAfter(ALI), today: '2010-01-01' });
  await fill({ Day: '10' });
  setDay(TODAY);
  await returnToApp();
  await tap('Add payment');
  await expectText('Who is paying?');
});

test('a payment left in the future is pointed out, and its date corrected', async () => {
  const database = await databaseAfter([...ALI, aPayment('Ali Raza', 700, { on: '2027-03-25' })]);
  await openApp({ database, today: TODAY });
  await typeDate('10', 'March', '2027');
  await tap('Some records are dated after today');
  await tap(/Receipt 1 · 25 March/);
  await tap('Correct');
  await pickDateTime('Date', TODAY);
  await tap('Save');
  await expectRow(/Collected today/, /Rs 700/);
  await expectGone('Some records are dated after today');
});

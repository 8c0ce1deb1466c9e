// The fee desk, through the real routes on each phone.
import { screen } from '@testing-library/react-native';
import { readBooks } from '../../src/state/books.js';
import {
  closeApp,
  expectFigure,
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  pickMoment,
  pickOption,
  pressBackKey,
  returnToApp,
  setDay,
  tap,
} from '../phone/app.js';
import { TODAY, aClass, aPayment, aStudent, booksAfter } from '../support/books.js';

const ALI = [aClass(), aStudent('Ali Raza')];

async function openAli(...steps) {
  await openApp({ books: await booksAfter([...ALI, ...steps]), path: '/student/1' });
}

test('from the first run to a payment that is still there after a restart', async () => {
  await openApp({ path: '/students' });
  await fill({ 'Academy name': 'Roshni Academy' });
  await tap('Get started');
  await tap(/Add your first class/);
  await fill({ 'Class name': 'Class 9', 'Monthly fee': '3,000' });
  await tap('Save');

  await tap('Add student');
  await fill({ Name: 'Ali Raza' });
  await tap('Class 9', 'checkbox');
  await tap('Percent', 'radio');
  await fill({ 'Percent off each month': '۱۰' });
  await expectText(/Saving will bill 1 month, Rs 2,700/);
  await tap('Save');
  await expectFigure('Owes Rs 2,700');

  await tap('Add payment');
  await fill({ Amount: '1000' });
  await tap('Save Rs 1,000 cash');
  await expectText('Payment saved');

  await closeApp();
  await openApp();
  await expectFigure('Collected Rs 1,000');
  await expectFigure('Outstanding Rs 1,700');
});

describe('bad input gets its message beside the field, and stays as typed', () => {
  test('in a payment', async () => {
    await openAli();
    await tap('Add payment');
    await pickMoment('Date', '2027-03-11');
    const amounts = {
      0: /more than zero/,
      '-5': /less than zero/,
      10.5: /whole number/,
      '10,000,001': /at most Rs 10,000,000/,
    };
    for (const [Amount, message] of Object.entries(amounts)) {
      await fill({ Amount });
      await tap('Save');
      await find(message, 'alert');
      expect(screen.getByLabelText('Amount')).toHaveDisplayValue(Amount);
    }
    await find('Choose today or an earlier day.', 'alert');
  });

  test('in a student', async () => {
    await openApp({ books: await booksAfter([aClass()]), path: '/student/form' });
    await tap('Percent', 'radio');
    await fill({ Name: '  ', 'Father’s name': 'Tariq', 'Percent off each month': '101' });
    await tap('Save');
    await find('Enter a name.', 'alert');
    await find('A discount cannot be more than 100%.', 'alert');
    expect(screen.getByLabelText('Father’s name')).toHaveDisplayValue('Tariq');
  });

  test('in a class', async () => {
    await openApp({ books: await booksAfter([aClass()]), path: '/class/form' });
    await fill({ 'Class name': ' a', 'Monthly fee': '900' });
    await pickMoment('Ends', `${TODAY} 15:30`);
    await tap('Save');
    await find('A class must end after it starts.', 'alert');
    await pickMoment('Starts', `${TODAY} 14:00`);
    await tap('Save');
    await expectText('There is already a class with this name.');
  });
});

test('a failed write says so, changes nothing and keeps what was typed', async () => {
  await openAli();
  await tap('Add payment');
  await fill({ Amount: '700' });
  await readBooks((db) =>
    db.script(
      `CREATE TEMP TRIGGER broken AFTER INSERT ON Allocation BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`,
    ),
  );
  await tap('Save Rs 700 cash');
  await expectText(/Something went wrong/);
  expect(console.error).toHaveBeenCalledWith(new Error('disk I/O error'));
  console.error.mockClear();
  await tap('OK');
  await readBooks((db) => db.script('DROP TRIGGER broken'));
  await tap('Save Rs 700 cash');
  await expectText(/Receipt 1 /);
  await tap('Done');
  await expectFigure('Owes Rs 1,300');
});

test('an earlier join date asks where billing starts, and "Save and add another" keeps the class', async () => {
  await openApp({ books: await booksAfter([aClass()]), path: '/student/form?classId=1' });
  await fill({ Name: 'Ali', 'Admission fee (optional)': '500' });
  await pickMoment('Join date', '2026-09-15');
  await expectText(/Saving will bill 7 months, Rs 14,000/);
  await tap('Save and add another');
  await find('From September 2026 (7 months, Rs 14,000)');
  await find('From April 2027 (nothing now)');
  await tap('From March 2027 (1 month, Rs 2,000)');
  await expectText('Ali added');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(await find('A', 'checkbox')).toBeChecked();
  await tap('Back');
  await expectFigure('Due Rs 2,500');
});

test('a past due, an edit, a waiver and its undoing, all in the history', async () => {
  await openAli(aPayment('Ali Raza', 1500));
  await tap('Add past due');
  await tap('Next month');
  await tap('Save');
  await expectText(/March 2027 already has a fee/);
  await tap('Previous month');
  await fill({ Amount: '700' });
  await tap('Save');
  await expectFigure('Overdue Rs 700');

  await tap(/February 2027/);
  await tap('Edit amount');
  await fill({ Amount: '0' });
  await tap('Save');
  await expectText('To charge nothing, waive it instead.');
  await fill({ Amount: '600', 'Reason (optional)': 'Miscounted' });
  await tap('Save');

  await tap(/March 2027/);
  await find(/Waive the whole month/);
  await tap(/Forgive the remaining Rs 500/);
  await tap('Forgive the remaining Rs 500');
  await expectFigure('Owes Rs 600');
  await tap(/March 2027/);
  await tap('Undo waiver');
  await expectFigure('Owes Rs 1,100');

  await tap('History', 'tab');
  await expectText('February 2027 Rs 700 → Rs 600 Reason: Miscounted');
  await expectText('March 2027 Rs 2,000 → Rs 1,500');
});

test('a payment is corrected under its own number, and then deleted', async () => {
  await openAli(aPayment('Ali Raza', 2000));
  await tap('Payments', 'tab');
  await tap(/Receipt 1/);
  await tap('Correct');
  await pickOption('Method', 'JazzCash');
  await pickMoment('Date', '2027-03-08');
  await tap('Save');
  await tap(/8 March · JazzCash/);
  await tap('Delete');
  await tap('Yes, delete');
  await expectFigure('Owes Rs 2,000');
});

test('a leaver with an advance is offered a refund, and can be restored', async () => {
  await openAli(aPayment('Ali Raza', 3000));
  await tap('More actions');
  await tap('Mark left');
  await tap('Yes, mark left');
  await tap('Refund advance');
  await fill({ Amount: '1001' });
  await tap('Save refund');
  await expectText('Only the advance can be refunded: Rs 1,000 at most.');
  await fill({ Amount: '600' });
  await tap('Save refund');
  await expectFigure('Advance Rs 400');
  await expectText('Left on 10 March 2027');
  await tap('More actions');
  await tap(/Restore student/);
  await expectGone('Left on 10 March 2027');
});

test('deleting a student names the money that goes, and needs the word typed', async () => {
  await openAli(aPayment('Ali Raza', 1200));
  await tap('More actions');
  await tap('Delete student');
  await expectText('Rs 1,200 that they paid will come out of past totals.');
  expect(await find('Delete for good')).toBeDisabled();
  await fill({ 'Type DELETE to confirm': 'Delete ' });
  await tap('Delete for good');
  await expectFigure('Collected Rs 0');
});

test('raising a fee offers to reprice this month, and a class with students is closed, not deleted', async () => {
  await openApp({ books: await booksAfter(ALI), path: '/class/1' });
  await tap('Edit class');
  await fill({ 'Monthly fee': '2500' });
  await tap('Save');
  await expectText('Rs 2,000 → Rs 2,500');
  await tap('Change March too');
  await expectFigure('Due Rs 2,500');

  await tap('Edit class');
  await tap('Delete class');
  await expectText(/1 student is enrolled/);
  await tap('Make it inactive');
  await expectText('Inactive');
});

test('expenses come off the month’s collection', async () => {
  await openApp({
    books: await booksAfter([...ALI, aPayment('Ali Raza', 2000)]),
    path: '/expenses',
  });
  await tap('Add expense');
  await fill({ Amount: '2600' });
  await pickOption('Category', 'Bills');
  await tap('Save');
  await expectFigure('Net −Rs 600');
  await tap(/Bills/);
  await tap('Delete');
  await tap('Yes, delete');
  await expectFigure('Net Rs 2,000');
});

test('Back closes a sheet before it leaves the screen, and asks before losing what was typed', async () => {
  await openAli();
  await tap('Add payment');
  await fill({ Amount: '5' });
  await pressBackKey();
  await expectText('Leave without saving?');
  await pressBackKey();
  await find('Save Rs 5 cash');
  await pressBackKey();
  await tap('Discard changes');

  await tap('Edit student');
  await fill({ Name: 'Someone else' });
  await tap('Back');
  await tap('Discard changes');
  await expectFigure('Owes Rs 2,000');
  expect(screen).toHavePathname('/student/1');
});

test('a date far ahead is questioned before billing, and its fees can be removed once it is set back', async () => {
  await openApp({ books: await booksAfter(ALI), today: '2027-06-01' });
  await expectText('Is today 1 June 2027?');
  await tap('No, I will correct the phone’s date');
  await expectFigure('Due Rs 0');
  await tap('Check the date');
  await tap('Yes, the date is right');
  await expectFigure('Arrears from earlier months Rs 6,000');

  setDay(TODAY);
  await returnToApp();
  await expectText(/3 fees are for months that have not begun/);
  await tap('Check the date');
  await tap('Yes, remove those fees');
  await expectGone('Check the date');
  await expectFigure('Due Rs 2,000');
});

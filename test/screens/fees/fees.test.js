// Fees, through the real routes on each phone.
import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectFigure,
  expectText,
  fill,
  find,
  openApp,
  pickDateTime,
  tap,
} from '../../phone/app.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { expectRow } from '../../support/listRows.js';

const ALI = [aClass(), aStudent('Ali Raza')];

async function openAli(...steps) {
  await openApp({ database: await databaseAfter([...ALI, ...steps]), path: '/student/1' });
}

describe('bad input gets its message beside the field, and stays as typed', () => {
  test('in a payment', async () => {
    await openAli();
    await tap('Add payment');
    await pickDateTime('Date', '2027-03-11');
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
    await openApp({ database: await databaseAfter([aClass()]), path: '/student/form' });
    await tap('Percent', 'radio');
    await fill({ Name: '  ', 'Father’s name': 'Tariq', 'Percent off each month': '101' });
    await tap('Save');
    await find('Enter a name.', 'alert');
    await find('A discount cannot be more than 100%.', 'alert');
    expect(screen.getByLabelText('Father’s name')).toHaveDisplayValue('Tariq');
  });

  test('in a class', async () => {
    await openApp({ database: await databaseAfter([aClass()]), path: '/class/form' });
    await fill({ 'Class name': ' a', 'Monthly fee': '900' });
    await pickDateTime('Ends', `${TODAY} 15:30`);
    await tap('Save');
    await find('A class must end after it starts.', 'alert');
    await pickDateTime('Starts', `${TODAY} 14:00`);
    await tap('Save');
    await expectText('There is already a class with this name.');
  });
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
  await expectText('Rs 700 overdue');

  await tap(/February 2027/);
  await tap('Edit amount');
  await fill({ Amount: '0' });
  await tap('Save');
  await expectText('To charge nothing, waive it instead.');
  await fill({ Amount: '600', 'Reason (optional)': 'Miscounted' });
  await tap('Save');

  await tap(/March 2027/);
  await find(/Waive the whole month/);
  await tap(/Waive the remaining Rs 500/);
  await tap('Waive the remaining Rs 500');
  await expectFigure('Owes Rs 600');
  await tap(/March 2027/);
  await tap('Undo waiver');
  await expectText('March 2027: Rs 500 is due again');
  await tap('Yes, undo the waiver');
  await expectFigure('Owes Rs 1,100');

  await tap('History', 'tab');
  await expectText('Rs 700 was added for February 2027.');
  await expectText('February 2027 was changed from Rs 700 to Rs 600.');
  await expectText('Reason: Miscounted');
  await expectText('Rs 500 was waived for March 2027.');
  await expectText('The waiver of Rs 500 for March 2027 was undone.');
});

test('raising a fee offers to reprice this month, and a class with students is closed, not deleted', async () => {
  await openApp({ database: await databaseAfter(ALI), path: '/class/1' });
  await tap('Edit class');
  await fill({ 'Monthly fee': '2500' });
  await tap('Save');
  await expectText('Rs 2,000 → Rs 2,500');
  await tap('Change March too');
  await expectFigure('Due Rs 2,500');

  await tap('Edit class');
  await tap('Delete class');
  await expectText(/1 student is in it/);
  await tap('Make it inactive');
  await expectText('Inactive');
});

describe('with March paid and April open', () => {
  const MARCH_PAID = [aPayment('Ali Raza', 2000), { on: '2027-04-02', do: 'open' }];

  test('waiving March shows where its money goes, and Undo puts it back', async () => {
    await openAli(...MARCH_PAID);
    await tap(/March 2027/);
    await tap(/Waive the whole month/);
    await expectText('March 2027: Rs 2,000 is waived Rs 2,000 already paid goes to April 2027');
    await expectFigure('Still owed Rs 0');
    await tap('Waive the whole month');
    await expectRow('April 2027', /Paid/);
    await tap('Undo');
    await expectRow('April 2027', /Pending/);
    await expectRow('March 2027', /Paid/);
  });

  test('editing March down and back shows the money going and returning', async () => {
    await openAli(...MARCH_PAID);
    const previews = {
      1500: 'March 2027: Rs 2,000 → Rs 1,500 Rs 500 already paid goes to April 2027',
      2000: 'March 2027: Rs 1,500 → Rs 2,000 Rs 500 is taken back from April 2027',
    };
    for (const [Amount, preview] of Object.entries(previews)) {
      await tap(/March 2027/);
      await tap('Edit amount');
      await fill({ Amount });
      await expectText(preview);
      await tap('Save');
    }
    await expectRow('April 2027', /Pending/);
  });
});

test('Home’s overdue count opens those students, whatever was last searched for', async () => {
  await openApp({ database: await databaseAfter(ALI), today: '2027-03-21', path: '/students' });
  const search = await screen.findByLabelText(/^Name, father/);
  fireEvent.changeText(search, 'Zubair');
  await expectText('No one matches');
  await tap('Home', 'tab');
  await tap('1 overdue');
  await find(/^Ali Raza/);
});

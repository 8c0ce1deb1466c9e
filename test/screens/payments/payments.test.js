// Payments, through the real routes on each phone.
import { screen } from '@testing-library/react-native';
import { defineLongJob } from '../../../src/db/jobs.js';
import { runLongJob } from '../../../src/state/database.js';
import {
  closeApp,
  expectFigure,
  expectText,
  fill,
  find,
  openApp,
  pickDateTime,
  pickOption,
  pressBackKey,
  tap,
} from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const ALI = [aClass(), aStudent('Ali Raza')];

async function openAli(...steps) {
  await openApp({ database: await databaseAfter([...ALI, ...steps]), path: '/student/1' });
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
  await tap('Class 9 · Rs 3,000', 'checkbox');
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

test('a failed write says so, changes nothing and keeps what was typed', async () => {
  await openAli();
  await tap('Add payment');
  await fill({ Amount: '700' });
  await runLongJob(
    defineLongJob('desk', (db) =>
      db.script(
        `CREATE TEMP TRIGGER broken AFTER INSERT ON Allocation BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`,
      ),
    ),
  );
  await tap('Save Rs 700 cash');
  await expectText(/Something went wrong/);
  expect(console.error).toHaveBeenCalledWith(new Error('disk I/O error'));
  console.error.mockClear();
  await tap('OK');
  await runLongJob(defineLongJob('desk', (db) => db.script('DROP TRIGGER broken')));
  await tap('Save Rs 700 cash');
  await expectText(/Receipt 1 /);
  await tap('Done');
  await expectFigure('Owes Rs 1,300');
});

test('a payment is corrected under its own number, and then deleted', async () => {
  await openAli(aPayment('Ali Raza', 2000));
  await tap('Payments', 'tab');
  await tap(/Receipt 1/);
  await tap('Correct');
  await pickOption('Method', 'JazzCash');
  await pickDateTime('Date', '2027-03-08');
  await tap('Save');
  await tap(/8 March · JazzCash/);
  await tap('Delete');
  await tap('Yes, delete');
  await expectFigure('Owes Rs 2,000');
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

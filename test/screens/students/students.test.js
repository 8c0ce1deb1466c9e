// Adding, marking left and deleting students, through the real routes on each phone.
import { screen } from '@testing-library/react-native';
import {
  expectFigure,
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  pickDateTime,
  tap,
} from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const ALI = [aClass(), aStudent('Ali Raza')];

async function openAli(...steps) {
  await openApp({ database: await databaseAfter([...ALI, ...steps]), path: '/student/1' });
}

test('an earlier join date asks where billing starts, and "Save and add another" keeps the class', async () => {
  await openApp({ database: await databaseAfter([aClass()]), path: '/student/form?classId=1' });
  await fill({ Name: 'Ali', 'Admission fee (optional)': '500' });
  await pickDateTime('Join date', '2026-09-15');
  await expectText(/Saving will bill 7 months and admission, Rs 14,500/);
  await tap('Save and add another');
  await find('From September 2026 (7 months and admission, Rs 14,500)');
  await find('From April 2027 (admission, Rs 500)');
  await tap('From March 2027 (1 month and admission, Rs 2,500)');
  await expectText('Ali added');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(await find('A · Rs 2,000', 'checkbox')).toBeChecked();
  await tap('Back');
  await expectFigure('Due Rs 2,500');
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

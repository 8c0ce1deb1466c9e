// Taking back and correcting payments and refunds, through the real routes on each phone.
import { screen } from '@testing-library/react-native';
import {
  expectFigure,
  expectText,
  fill,
  find,
  openApp,
  pickDateTime,
  returnToApp,
  setDay,
  tap,
} from '../../phone/app.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { expectRow } from '../../support/listRows.js';

async function openAt(path, ...steps) {
  await openApp({
    database: await databaseAfter([aClass(), aStudent('Ali'), aStudent('Sana'), ...steps]),
    path,
  });
}

test('Undo on a new receipt cancels it, and its number is not used again', async () => {
  await openAt('/student/1');
  await tap('Add payment');
  await tap('Save Rs 2,000 cash');
  await tap('Undo');
  await expectText('Receipt 1 cancelled');
  await tap('Add payment');
  await tap('Save Rs 2,000 cash');
  await expectText(/^Receipt 2 /);
});

describe('with 1,500 paid and the rest waived', () => {
  const SETTLED = [aPayment('Ali', 1500), { do: 'waive', student: 'Ali', month: '2027-03' }];

  async function openReceipt() {
    await openAt('/student/1', ...SETTLED);
    await tap('Payments', 'tab');
    await tap(/Receipt 1/);
  }

  test('a new amount issues a new receipt, and the rest stays waived', async () => {
    await openReceipt();
    await tap('Correct');
    await fill({ Amount: '1200' });
    await expectText('Receipt 1 will be cancelled, and receipt 2 issued in its place.');
    await expectFigure('Still owed Rs 300');
    await tap('Save');
    await find('Correct');
    await tap('Close');
    await expectFigure('Owes Rs 300');
    await expectRow('Receipt 1', /Cancelled/);
    await tap('Fees', 'tab');
    await expectRow('March 2027', /Rs 500 waived · Rs 1,200 paid/);
  });

  test('deleting the payment says that the waiver goes too', async () => {
    await openReceipt();
    await tap('Delete');
    await expectText('The waiver of the rest of March 2027 is undone too.');
    await expectFigure('Still owed Rs 2,000');
    await tap('Yes, delete');
    await expectFigure('Owes Rs 2,000');
  });
});

test('a payment given to another student stays in Collection, struck through and uncounted', async () => {
  await openAt('/collection', aPayment('Ali', 1500));
  await tap(/^Ali/);
  await tap('Correct');
  await tap(/Change student/);
  await tap(/^Sana/);
  await fill({ 'Reason (optional)': 'Wrong child' });
  await expectText(/Receipt 1 will be cancelled/);
  await tap('Save');
  await find('Correct');
  await tap('Close');
  await expectRow('Sana', /Receipt 2/);
  await expectFigure('Total Rs 1,500');
  expect(screen.getByText('Ali')).toHaveStyle({ textDecorationLine: 'line-through' });
  await tap('Cancelled');
  await expectText(/Receipt 2 took its place. Reason: Wrong child/);
  await expectText('Ali');
});

test('a refund opens to be read, corrected and deleted', async () => {
  await openAt('/student/1', aPayment('Ali', 6000), {
    do: 'refund',
    student: 'Ali',
    amount: 4000,
    note: 'Moving away',
  });
  await tap('Payments', 'tab');
  await tap(/^Refund/);
  await expectText('Moving away');
  await tap('Correct');
  await fill({ Amount: '4500' });
  await tap('Save');
  await find('Only the advance can be refunded: Rs 4,000 at most.', 'alert');
  await fill({ Amount: '3000' });
  await pickDateTime('Date', '2027-02-20');
  await tap('Save');
  await find(/had not been paid in advance by this date/, 'alert');
  await pickDateTime('Date', TODAY);
  await tap('Save');
  await expectRow('Refund', /−Rs 3,000/);

  await tap(/^Refund/);
  await tap('Delete');
  await tap('Yes, delete');
  await tap('Fees', 'tab');
  await expectFigure('Advance Rs 4,000');
});

test('a payment added from a past day in Collection is dated that day', async () => {
  await openAt('/collection', aPayment('Sana', 300, { date: '2027-03-09' }));
  await tap('Previous day');
  await expectFigure('Total Rs 300');
  await tap('Add payment');
  await tap(/^Ali/);
  await tap('Save Rs 2,000 cash');
  await expectText('Receipt 2 · Cash · 9 March');
  await tap('Done');
  await expectFigure('Total Rs 2,300');
});

test('Collection stepped back to Today moves on at midnight', async () => {
  await openAt('/collection', aPayment('Ali', 1500));
  await tap('Previous day');
  await tap('Next day');
  await expectFigure('Total Rs 1,500');
  setDay('2027-03-11');
  await returnToApp();
  await expectText('Today, 11 March');
  await expectText('No payments');
});

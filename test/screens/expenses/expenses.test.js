// Expenses, through the real routes on each phone.
import { saveExpense } from '../../../src/data/expenses/expenses.js';
import { expectFigure, expectText, fill, openApp, pickOption, tap } from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const ALI = [aClass(), aStudent('Ali Raza')];

test('expenses come off the month’s collection', async () => {
  await openApp({
    database: await databaseAfter([...ALI, aPayment('Ali Raza', 2000)]),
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

test('last month’s expenses are repeated as ticked, with a new amount, and undone', async () => {
  const database = await databaseAfter(ALI);
  await database.write(saveExpense, { category: 'rent', amount: 9000, date: '2027-02-01' });
  await database.write(saveExpense, {
    category: 'bills',
    amount: 2000,
    date: '2027-02-12',
    note: 'Gas',
    method: 'bank',
  });
  await openApp({ database, path: '/expenses' });
  await tap(/^Repeat last month’s expenses/);
  await fill({ 'Amount: Gas': '17.5', 'Amount: Rent': '' });
  await tap(/^Rent/, 'checkbox');
  await tap('Add Rs 0');
  await expectText('Enter a whole number, with no decimals.');
  await fill({ 'Amount: Gas': '1750' });
  await tap('Add Rs 1,750');
  await expectText('Today · Bank · Gas');
  await expectFigure('Net −Rs 1,750');
  await tap('Undo');
  await expectFigure('Net Rs 0');
});

// Expenses, through the real routes on each phone.
import { expectFigure, fill, openApp, pickOption, tap } from '../../phone/app.js';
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

// The fee desk, through the real routes on each phone.
import { closeApp, expectFigure, expectText, fill, openApp, tap } from '../phone/app.js';

test('from the first run to a payment that is still there after a restart', async () => {
  await openApp();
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

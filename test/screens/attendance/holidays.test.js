// Marking a holiday and taking it back, through the real routes.
import { within } from '@testing-library/react-native';
import { expectGone, expectText, find, openApp, pickDateTime, tap } from '../../phone/app.js';
import { aClass, aStudent, databaseAfter } from '../../support/academy.js';

async function expectStatus(className, status) {
  await within(await find(className)).findByText(status);
}

async function openHolidaySheet() {
  await openApp({ database: await databaseAfter([aClass(), aClass('B'), aStudent('Ali')]) });
  await tap('Take attendance');
  await tap('Mark a holiday');
}

test('Home asks for no register on a holiday, until it is taken back', async () => {
  await openHolidaySheet();
  await tap('Save for all classes');
  await expectText('Holiday for all classes');
  await tap('Back');
  await expectText('Holiday');
  await expectGone('Not marked');

  await tap('Take attendance');
  await tap(/^Remove/);
  await tap('Back');
  await expectStatus('A', 'Not marked');
});

test('a holiday for one class leaves the others to be marked', async () => {
  await openHolidaySheet();
  await tap('B', 'checkbox');
  await pickDateTime('Until', '2027-03-09');
  await tap('Save for 1 class');
  await expectText('This cannot be before the first day.');
  await pickDateTime('Until', '2027-03-11');
  await tap('Save for 1 class');
  await expectStatus('B', 'Holiday');
  await expectStatus('A', 'Not marked');
  await tap('Mark a holiday');
  await tap('Remove: Thursday, 11 March');
  await expectGone('Thursday, 11 March');
});

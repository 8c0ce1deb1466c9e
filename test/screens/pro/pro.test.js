// The paywall and the entitlement, through the real routes on each phone.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { purchases, revokePurchase, setPurchaseBehaviour } from '../../../dev/localPurchases.js';
import { PurchaseError } from '../../../src/rules/pro.js';
import {
  expectFigure,
  expectGone,
  expectText,
  fill,
  find,
  openApp,
  returnToApp,
  tap,
} from '../../phone/app.js';
import { aClass, databaseAfter, manyStudents } from '../../support/academy.js';
import { testPurchaseAdapter } from '../../support/purchaseAdapter.js';

const LOCAL = { ...purchases };
afterEach(() => Object.assign(purchases, LOCAL));

describe('the local store', () =>
  testPurchaseAdapter(() => ({ purchases, behave: setPurchaseBehaviour })));

test('a link to the form cannot pass the limit; a double tap buys once, and the form is still filled', async () => {
  purchases.purchase = jest.fn(LOCAL.purchase);
  await openApp({
    database: await databaseAfter([aClass(), ...manyStudents(30)]),
    path: '/student/form?classId=1',
  });
  await fill({ Name: 'Zain' });
  await tap('Save');
  const purchase = await find('Purchase');
  await act(async () => void [fireEvent.press(purchase), fireEvent.press(purchase)]);
  await tap('Save');
  await expectFigure('Owes Rs 2,000');
  expect(purchases.purchase.mock.calls).toEqual([['yearly']]);
});

test('a purchase under way outlasts the paywall, and once it is cancelled Monthly buys Monthly', async () => {
  let cancel;
  purchases.purchase = jest
    .fn(LOCAL.purchase)
    .mockReturnValueOnce(new Promise((resolve, reject) => (cancel = reject)));
  await openApp({ database: await databaseAfter([]), path: '/settings' });
  await tap(/^Get Pro/);
  await tap('Purchase');
  await tap('Back');
  await tap(/^Get Pro/);
  expect(await find('Waiting for the store')).toBeDisabled();
  await act(async () => cancel(new PurchaseError('cancelled')));
  await tap(/^Monthly/, 'radio');
  await tap('Purchase');
  await expectText('Pro until 10 April 2027');
  expect(purchases.purchase.mock.calls).toEqual([['yearly'], ['monthly']]);
});

test('a store that never answers holds up no screen, and a return to the app asks again', async () => {
  purchases.currentEntitlement = () => new Promise(() => {});
  await openApp({ database: await databaseAfter([aClass()]), pro: true });
  await expectFigure('Due Rs 0');
  await expectGone('Advertisement');

  purchases.currentEntitlement = LOCAL.currentEntitlement;
  await revokePurchase();
  await returnToApp();
  await expectText('Advertisement');
});

test('with no store plugged in, as in a release, the paywall says so and sells nothing', async () => {
  // The path is spelled so that Jest does not swap in the local version.
  Object.assign(purchases, require('../../../src/device/purchases').purchases);
  await openApp({ database: await databaseAfter([]), path: '/paywall' });
  await expectText('Purchases are not available in this version of the app.');
  expect(screen.queryByText('Purchase')).toBeNull();
});

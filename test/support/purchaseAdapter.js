// What every Billing adapter must do. Call it from a test file with a way to drive the app store.
import { PurchaseError } from '../../src/rules/pro.js';

const FREE = { active: false, lifetime: false, expiresAt: null };

/**
 * `start()` gives `{ purchases, behave }` for an account that has bought nothing. `behave(how)` makes
 * the app store act 'normal', 'cancel', 'refuse', 'unreachable' or 'offline'.
 */
export function testPurchaseAdapter(start) {
  let purchases;
  let behave;
  beforeEach(async () => {
    ({ purchases, behave } = await start());
  });

  async function expectFailure(request, reason) {
    await expect(request).rejects.toBeInstanceOf(PurchaseError);
    await expect(request).rejects.toMatchObject({ reason });
  }

  test('lists the three products with their prices', async () => {
    const price = expect.stringMatching(/\d/);
    expect(await purchases.getProducts()).toEqual(
      ['monthly', 'yearly', 'lifetime'].map((id) => ({ id, price })),
    );
  });

  test('grants nothing before a purchase', async () => {
    expect([await purchases.currentEntitlement(), await purchases.restore()]).toEqual([FREE, FREE]);
  });

  test.each(['monthly', 'yearly', 'lifetime'])(
    'grants %s, and gives it again when asked',
    async (id) => {
      const bought = await purchases.purchase(id);
      expect(bought).toMatchObject({ active: true, lifetime: id === 'lifetime' });
      if (bought.lifetime) expect(bought.expiresAt).toBeNull();
      else expect(Date.parse(bought.expiresAt)).toBeGreaterThan(Date.now());
      expect([await purchases.currentEntitlement(), await purchases.restore()]).toEqual([
        bought,
        bought,
      ]);
    },
  );

  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
  ])('grants nothing on "%s"', async (how, reason) => {
    await behave(how);
    await expectFailure(purchases.purchase('yearly'), reason);
    await behave('normal');
    expect(await purchases.currentEntitlement()).toEqual(FREE);
  });

  test.each(['unreachable', 'offline'])(
    'when %s, fails rather than answer "not Pro"',
    async (how) => {
      await purchases.purchase('lifetime');
      await behave(how);
      for (const call of ['getProducts', 'purchase', 'restore', 'currentEntitlement'])
        await expectFailure(purchases[call]('yearly'), how);
    },
  );
}

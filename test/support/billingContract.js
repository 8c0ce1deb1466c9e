// What every Billing adapter must do. Call it from a test file with a way to drive the store.
import { BillingFailure } from '../../src/rules/pro.js';

const FREE = { active: false, lifetime: false, expiresAt: null };

/**
 * `start()` gives `{ billing, behave }` for an account that has bought nothing. `behave(how)` makes
 * the store act 'normal', 'cancel', 'refuse', 'unreachable' or 'offline'.
 */
export function keepsTheBillingContract(start) {
  let billing;
  let behave;
  beforeEach(async () => {
    ({ billing, behave } = await start());
  });

  async function expectFailure(request, reason) {
    await expect(request).rejects.toBeInstanceOf(BillingFailure);
    await expect(request).rejects.toMatchObject({ reason });
  }

  test('lists the three products with their prices', async () => {
    const price = expect.stringMatching(/\d/);
    expect(await billing.getProducts()).toEqual(
      ['monthly', 'yearly', 'lifetime'].map((id) => ({ id, price })),
    );
  });

  test('grants nothing before a purchase', async () => {
    expect([await billing.currentEntitlement(), await billing.restore()]).toEqual([FREE, FREE]);
  });

  test.each(['monthly', 'yearly', 'lifetime'])(
    'grants %s, and gives it again when asked',
    async (id) => {
      const bought = await billing.purchase(id);
      expect(bought).toMatchObject({ active: true, lifetime: id === 'lifetime' });
      if (bought.lifetime) expect(bought.expiresAt).toBeNull();
      else expect(Date.parse(bought.expiresAt)).toBeGreaterThan(Date.now());
      expect([await billing.currentEntitlement(), await billing.restore()]).toEqual([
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
    await expectFailure(billing.purchase('yearly'), reason);
    await behave('normal');
    expect(await billing.currentEntitlement()).toEqual(FREE);
  });

  test.each(['unreachable', 'offline'])(
    'when %s, fails rather than answer "not Pro"',
    async (how) => {
      await billing.purchase('lifetime');
      await behave(how);
      for (const call of ['getProducts', 'purchase', 'restore', 'currentEntitlement'])
        await expectFailure(billing[call]('yearly'), how);
    },
  );
}

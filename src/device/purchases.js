// The Billing interface. A store's adapter replaces `billing` below; see docs/RELEASING.md.

/**
 * @typedef {{ active: boolean, lifetime: boolean, expiresAt: string | null }} Entitlement
 *   `expiresAt` is an ISO 8601 moment, or null for a lifetime purchase and for no purchase.
 *
 * @typedef {object} Billing Each call gives the store's answer or rejects with a `BillingFailure`.
 * @property {() => Promise<{ id: 'monthly' | 'yearly' | 'lifetime', price: string }[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} currentEntitlement
 */
import { BillingFailure } from '../rules/pro.js';

async function noStore() {
  throw new BillingFailure('unavailable');
}

/** With no store plugged in, nothing can be bought and Pro is never granted. */
export const billing = {
  getProducts: noStore,
  purchase: noStore,
  restore: noStore,
  currentEntitlement: noStore,
};

// The Billing interface. An app store's adapter replaces `purchases` below; see docs/RELEASING.md.

/**
 * @typedef {{ active: boolean, lifetime: boolean, expiresAt: string | null }} Entitlement
 *   `expiresAt` is an ISO 8601 moment, or null for a lifetime purchase and for no purchase.
 *
 * @typedef {object} Billing Each call gives the app store's answer or rejects with a `PurchaseError`.
 * @property {() => Promise<{ id: 'monthly' | 'yearly' | 'lifetime', price: string }[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} currentEntitlement
 */
import { PurchaseError } from '../rules/pro.js';

async function unavailable() {
  throw new PurchaseError('unavailable');
}

/** With no app store plugged in, nothing can be bought and Pro is never granted. */
export const purchases = {
  getProducts: unavailable,
  purchase: unavailable,
  restore: unavailable,
  currentEntitlement: unavailable,
};

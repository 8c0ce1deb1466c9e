// A store that lives on the phone: three fixed products, and a purchase that survives a reload.
import dayjs from 'dayjs';
import { forget, recall, retain } from '../src/device/storage.js';
import { BillingFailure } from '../src/rules/pro.js';

const PURCHASE = 'dev/purchase';
const BEHAVIOUR = 'dev/store';
const SLOW_MS = 15_000;

const PRODUCTS = [
  { id: 'monthly', price: 'Rs 499', lasts: 'month' },
  { id: 'yearly', price: 'Rs 3,999', lasts: 'year' },
  { id: 'lifetime', price: 'Rs 9,999', lasts: null },
];

/** 'normal', 'cancel', 'refuse', 'slow', 'unreachable' or 'offline'. */
export function setStoreBehaviour(behaviour) {
  return retain(BEHAVIOUR, behaviour);
}

export function revokePurchase() {
  return forget(PURCHASE);
}

async function reachStore() {
  const behaviour = await recall(BEHAVIOUR);
  if (behaviour === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    throw new BillingFailure('unreachable');
  }
  if (behaviour === 'unreachable' || behaviour === 'offline') throw new BillingFailure(behaviour);
  return behaviour;
}

async function owned() {
  await reachStore();
  const purchase = await recall(PURCHASE);
  const active = Boolean(purchase) && (purchase.lifetime || dayjs().isBefore(purchase.expiresAt));
  return { lifetime: false, expiresAt: null, ...purchase, active };
}

export const billing = {
  async getProducts() {
    await reachStore();
    return PRODUCTS.map(({ id, price }) => ({ id, price }));
  },
  async purchase(productId) {
    const behaviour = await reachStore();
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (behaviour === 'cancel') throw new BillingFailure('cancelled');
    if (behaviour === 'refuse' || !product) throw new BillingFailure('refused');
    const expiresAt = product.lasts && dayjs().add(1, product.lasts).toISOString();
    await retain(PURCHASE, { lifetime: !product.lasts, expiresAt });
    return owned();
  },
  restore: owned,
  currentEntitlement: owned,
};

// For trying the failures by hand, from the debugger's console.
globalThis.localStore = { behave: setStoreBehaviour, revoke: revokePurchase };

// Purchases with no app store behind them: three fixed products, and a purchase that survives a reload.
import dayjs from 'dayjs';
import { deleteStored, readStored, saveStored } from '../src/device/storage.js';
import { PurchaseError } from '../src/rules/pro.js';

const PURCHASE = 'dev/purchase';
const BEHAVIOUR = 'dev/store';
const SLOW_MS = 15_000;
const LINGER_MS = 18_000;

const PRODUCTS = [
  { id: 'monthly', price: 'Rs 499', lasts: 'month' },
  { id: 'yearly', price: 'Rs 3,999', lasts: 'year' },
  { id: 'lifetime', price: 'Rs 9,999', lasts: null },
];

/**
 * 'normal', 'cancel', 'refuse', 'slow', 'unreachable' or 'offline'; or 'linger', for an owner who
 * takes a while over the payment sheet and then pays.
 */
export function setPurchaseBehaviour(behaviour) {
  return saveStored(BEHAVIOUR, behaviour);
}

export function revokePurchase() {
  return deleteStored(PURCHASE);
}

async function connect() {
  const behaviour = await readStored(BEHAVIOUR);
  if (behaviour === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    throw new PurchaseError('unreachable');
  }
  if (behaviour === 'unreachable' || behaviour === 'offline') throw new PurchaseError(behaviour);
  return behaviour;
}

async function owned() {
  await connect();
  const purchase = await readStored(PURCHASE);
  const active = Boolean(purchase) && (purchase.lifetime || dayjs().isBefore(purchase.expiresAt));
  return { lifetime: false, expiresAt: null, ...purchase, active };
}

export const purchases = {
  async getProducts() {
    await connect();
    return PRODUCTS.map(({ id, price }) => ({ id, price }));
  },
  async purchase(productId) {
    const behaviour = await connect();
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (behaviour === 'linger') await new Promise((resolve) => setTimeout(resolve, LINGER_MS));
    if (behaviour === 'cancel') throw new PurchaseError('cancelled');
    if (behaviour === 'refuse' || !product) throw new PurchaseError('refused');
    const expiresAt = product.lasts && dayjs().add(1, product.lasts).toISOString();
    await saveStored(PURCHASE, { lifetime: !product.lasts, expiresAt });
    return owned();
  },
  restore: owned,
  currentEntitlement: owned,
};

// For trying the failures by hand, from the debugger's console.
globalThis.localStore = { behave: setPurchaseBehaviour, revoke: revokePurchase };

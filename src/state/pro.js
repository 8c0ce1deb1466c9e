// Whether the owner has Pro. Only an answer from the app store changes it; an error never does.
import { create } from 'zustand';
import { purchases } from '../device/purchases.js';
import { readStored, saveStored } from '../device/storage.js';
import { withTimeout } from '../lib/timeout.js';
import { PurchaseError } from '../rules/pro.js';

const ENTITLEMENT = 'entitlement';
const PURCHASE_TIMEOUT_MS = 10_000;
const FREE = { active: false, lifetime: false, expiresAt: null, verifiedAt: null };

export const useEntitlement = create(() => FREE);

export function usePro() {
  return useEntitlement((entitlement) => entitlement.active);
}

export async function loadEntitlement() {
  useEntitlement.setState((await readStored(ENTITLEMENT)) ?? FREE);
}

async function saveEntitlement({ active, lifetime, expiresAt }) {
  const entitlement = { active, lifetime, expiresAt, verifiedAt: Date.now() };
  useEntitlement.setState(entitlement);
  await saveStored(ENTITLEMENT, entitlement);
  return entitlement;
}

/** Stops waiting for a slow app store. The request goes on, so a late answer still counts. */
function withPurchaseTimeout(request) {
  return withTimeout(PURCHASE_TIMEOUT_MS, request, () => new PurchaseError('unreachable'));
}

/** Checks with the app store in the background. No signal is normal, and keeps the cached state. */
export async function recheckEntitlement() {
  const before = useEntitlement.getState();
  try {
    const answer = await purchases.currentEntitlement();
    // A purchase made while this was on its way is the newer answer.
    if (useEntitlement.getState() === before) await saveEntitlement(answer);
  } catch (error) {
    if (!(error instanceof PurchaseError)) throw error;
  }
}

export function fetchProProducts() {
  return withPurchaseTimeout(purchases.getProducts());
}

/** The `productId` that the app store is taking payment for, or null. */
export const usePurchaseUnderWay = create(() => ({ productId: null }));

/**
 * The owner may take any time over the payment sheet, so only reaching the app store is timed.
 * The paywall starts no second purchase meanwhile.
 */
export async function buyPro(productId) {
  usePurchaseUnderWay.setState({ productId });
  try {
    await fetchProProducts();
    return await saveEntitlement(await purchases.purchase(productId));
  } finally {
    usePurchaseUnderWay.setState({ productId: null });
  }
}

export function restorePro() {
  return withPurchaseTimeout(purchases.restore().then(saveEntitlement));
}

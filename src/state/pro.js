// Whether the owner has Pro. Only an answer from the store changes it; an error never does.
import { create } from 'zustand';
import { billing } from '../device/purchases.js';
import { recall, retain } from '../device/storage.js';
import { within } from '../lib/timeout.js';
import { BillingFailure } from '../rules/pro.js';

const ENTITLEMENT = 'entitlement';
const STORE_PATIENCE_MS = 10_000;
const FREE = { active: false, lifetime: false, expiresAt: null, verifiedAt: null };

export const useEntitlement = create(() => FREE);

export function usePro() {
  return useEntitlement((entitlement) => entitlement.active);
}

export async function loadEntitlement() {
  useEntitlement.setState((await recall(ENTITLEMENT)) ?? FREE);
}

async function believe({ active, lifetime, expiresAt }) {
  const entitlement = { active, lifetime, expiresAt, verifiedAt: Date.now() };
  useEntitlement.setState(entitlement);
  await retain(ENTITLEMENT, entitlement);
  return entitlement;
}

/** Stops waiting for a slow store. The request goes on, so a late answer still counts. */
function patiently(request) {
  return within(STORE_PATIENCE_MS, request, () => new BillingFailure('unreachable'));
}

/** Checks with the store in the background. No signal is normal, and keeps the cached state. */
export async function recheckEntitlement() {
  const before = useEntitlement.getState();
  try {
    const answer = await billing.currentEntitlement();
    // A purchase made while this was on its way is the newer answer.
    if (useEntitlement.getState() === before) await believe(answer);
  } catch (error) {
    if (!(error instanceof BillingFailure)) throw error;
  }
}

export function fetchProProducts() {
  return patiently(billing.getProducts());
}

let purchaseUnderWay = null;

/** Trying again while the store still has a purchase waits for that one, and buys nothing more. */
export function buyPro(productId) {
  purchaseUnderWay ??= billing
    .purchase(productId)
    .then(believe)
    .finally(() => {
      purchaseUnderWay = null;
    });
  return patiently(purchaseUnderWay);
}

export function restorePro() {
  return patiently(billing.restore().then(believe));
}

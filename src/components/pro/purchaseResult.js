// Asking the store, and telling the owner how it went.
import { BillingFailure } from '@/rules/pro.js';
import { restorePro } from '@/state/pro.js';
import { wordsNow } from '@/state/useLocale.js';
import { askOwner, flash } from '@/ui/index.js';

/** `{ answer }`, or `{ failure }` with the store's reason. Any other error is thrown. */
export async function storeOutcome(request) {
  try {
    return { answer: await request };
  } catch (error) {
    if (error instanceof BillingFailure) return { failure: error.reason };
    throw error;
  }
}

/** Welcomes the owner if `request` brings Pro. Otherwise gives the setback, unless they cancelled. */
export async function tryForPro(request) {
  const { answer, failure = 'nothingFound' } = await storeOutcome(request);
  if (!answer?.active) return failure === 'cancelled' ? null : failure;
  flash(wordsNow().t('pro.welcome'));
  return null;
}

/** Restore purchases, away from the paywall. */
export async function restoreProAndTell() {
  const { t } = wordsNow();
  const setback = await tryForPro(restorePro());
  if (setback) askOwner({ title: t('pro.restore'), body: t(`pro.setbacks.${setback}`) });
}

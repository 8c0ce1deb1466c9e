// Asking the store, and telling the owner how it went.
import { BillingFailure } from '../../rules/pro.js';
import { restorePro } from '../../state/pro.js';
import { wordsNow } from '../../state/useWords.js';
import { askOwner, flash } from '../../ui/index.js';

/** `{ answer }`, or `{ failure }` with the store's reason. Any other error is thrown. */
export async function storeOutcome(request) {
  try {
    return { answer: await request };
  } catch (error) {
    if (error instanceof BillingFailure) return { failure: error.reason };
    throw error;
  }
}

/** Restore purchases, away from the paywall. */
export async function restoreProAndTell() {
  const { t } = wordsNow();
  const { answer, failure = 'nothingFound' } = await storeOutcome(restorePro());
  if (answer?.active) flash(t('pro.welcome'));
  else if (failure !== 'cancelled')
    askOwner({ title: t('pro.restore'), body: t(`pro.setbacks.${failure}`) });
}

// Asking the app store, and telling the owner how it went.
import { PurchaseError } from '@/rules/pro.js';
import { getLocale } from '@/state/locale.js';
import { restorePro } from '@/state/pro.js';
import { showDialog, showSnackbar } from '@/ui/index.js';

/** `{ answer }`, or `{ failure }` with the app store's reason. Any other error is thrown. */
export async function purchaseResult(request) {
  try {
    return { answer: await request };
  } catch (error) {
    if (error instanceof PurchaseError) return { failure: error.reason };
    throw error;
  }
}

/** Welcomes the owner if `request` brings Pro. Otherwise gives the reason, unless they cancelled. */
export async function tryForPro(request) {
  const { answer, failure = 'nothingFound' } = await purchaseResult(request);
  if (!answer?.active) return failure === 'cancelled' ? null : failure;
  showSnackbar(getLocale().t('pro.welcome'));
  return null;
}

/** Restore purchases, away from the paywall. */
export async function restorePurchasesAndReport() {
  const { t } = getLocale();
  const purchaseError = await tryForPro(restorePro());
  if (purchaseError)
    showDialog({ title: t('pro.restore'), body: t(`pro.errors.${purchaseError}`) });
}

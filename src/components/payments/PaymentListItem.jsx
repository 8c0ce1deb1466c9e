// A payment or a refund in a list. It opens the receipt, or the refund's deletion.
import { DeletionSheet } from '@/components/fees/DeletionSheet.jsx';
import { deleteRefund } from '@/data/payments/refunds.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { AppText, ListItem, openSheet } from '@/ui/index.js';
import { ReceiptSheet } from './ReceiptSheet.jsx';

export function paymentKey({ receiptNo, refundId }) {
  return receiptNo ?? -refundId;
}

/** An `entry` with `names` is titled by them; one without, by its receipt number. */
export function PaymentListItem({ entry, undated }) {
  const { t, money, method, shortDay, joinDetails, list } = useLocale();
  const { receiptNo, refundId, amount, names } = entry;
  const what = refundId ? t('refund.one') : t('payments.receipt', { number: receiptNo });

  function openEntry() {
    if (!refundId) return openSheet(ReceiptSheet, { receiptNo });
    return openSheet(DeletionSheet, {
      title: t('refund.deleteTitle'),
      effect: t('refund.deleteEffect', { amount: money(-amount) }),
      remove: (typed) => runWrite(deleteRefund, refundId, typed),
    });
  }

  return (
    <ListItem
      title={names ? list(names) : what}
      detail={joinDetails(
        names && what,
        !undated && shortDay(entry.date),
        method(entry.method),
        entry.note,
      )}
      trail={
        <AppText kind="strong" tone={refundId ? 'bad' : 'good'}>
          {money(amount)}
        </AppText>
      }
      onPress={openEntry}
    />
  );
}

// A payment or a refund in a list. It opens the receipt, or the refund's deletion.
import { DeletionSheet } from '@/components/fees/DeletionSheet.jsx';
import { removeRefund } from '@/data/payments/refunds.js';
import { writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { Ink, ListLine, raiseSheet } from '@/ui/index.js';
import { ReceiptSheet } from './ReceiptSheet.jsx';

export function moneyKey({ receiptNo, refundId }) {
  return receiptNo ?? -refundId;
}

/** An `entry` with `names` is titled by them; one without, by its receipt number. */
export function MoneyLine({ entry, undated }) {
  const { t, money, method, nearDay, dotted, list } = useWords();
  const { receiptNo, refundId, amount, names } = entry;
  const what = refundId ? t('refund.one') : t('payment.receipt', { number: receiptNo });

  function openEntry() {
    if (!refundId) return raiseSheet(ReceiptSheet, { receiptNo });
    return raiseSheet(DeletionSheet, {
      title: t('refund.deleteTitle'),
      effect: t('refund.deleteEffect', { amount: money(-amount) }),
      remove: (typed) => writeBooks(removeRefund, refundId, typed),
    });
  }

  return (
    <ListLine
      title={names ? list(names) : what}
      detail={dotted(
        names && what,
        !undated && nearDay(entry.date),
        method(entry.method),
        entry.note,
      )}
      trail={
        <Ink kind="strong" tone={refundId ? 'bad' : 'good'}>
          {money(amount)}
        </Ink>
      }
      onPress={openEntry}
    />
  );
}

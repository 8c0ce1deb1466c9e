// A payment, a refund or a cancelled receipt in a list. It opens to be read.
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, ListItem, StatusTag, VStack, openSheet } from '@/ui/index.js';
import { CancelledReceiptSheet } from './CancelledReceiptSheet.jsx';
import { ReceiptSheet } from './ReceiptSheet.jsx';
import { RefundDetailsSheet } from './RefundSheet.jsx';

export function paymentKey({ receiptNo, refundId, cancelled }) {
  return [receiptNo, refundId, cancelled].join();
}

/** An `entry` with `names` is titled by them; one without, by its receipt number. */
export function PaymentListItem({ entry, undated, studentId }) {
  const { t, money, method, shortDay, joinDetails, list } = useLocale();
  const { receiptNo, refundId, amount, names, cancelled } = entry;
  const what = refundId ? t('refund.one') : t('payments.receipt', { number: receiptNo });
  const trail = cancelled ? (
    <VStack align="end" gap="xs">
      <AppText struck tone="secondary">
        {money(cancelled)}
      </AppText>
      <StatusTag tone="secondary">{t('payments.cancelled')}</StatusTag>
    </VStack>
  ) : (
    <AppText kind="strong" tone={refundId ? 'bad' : 'good'}>
      {money(amount)}
    </AppText>
  );

  function openDetails() {
    if (refundId) openSheet(RefundDetailsSheet, { refundId });
    else openSheet(cancelled ? CancelledReceiptSheet : ReceiptSheet, { receiptNo, studentId });
  }

  return (
    <ListItem
      title={names ? list(names) : what}
      struck={Boolean(cancelled)}
      tone={cancelled ? 'secondary' : undefined}
      detail={joinDetails(
        names && what,
        !undated && shortDay(entry.date),
        method(entry.method),
        entry.note,
      )}
      trail={trail}
      onPress={openDetails}
    />
  );
}

// A receipt that was cancelled: what it was for, and when and why it went.
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { readCancelledReceipt } from '@/data/payments/corrections.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppText, HStack, Notice, SheetFrame } from '@/ui/index.js';

export function CancelledReceiptSheet({ receiptNo }) {
  const { t, money, method, date, shortDay, isolate, joinDetails, list } = useLocale();
  const title = t('payments.receipt', { number: receiptNo });
  return (
    <ReadSheet result={useRead(readCancelledReceipt, receiptNo)} title={title}>
      {(receipt) => (
        <SheetFrame title={title} detail={list(receipt.names)}>
          <HStack spread wrap>
            <AppText struck kind="hero" tone="secondary">
              {money(receipt.amount)}
            </AppText>
            <AppText kind="secondary">
              {joinDetails(method(receipt.method), shortDay(receipt.date))}
            </AppText>
          </HStack>
          <Notice>
            {[
              t('payments.cancelledOn', { date: date(receipt.cancelledOn) }),
              receipt.replacedBy && t('payments.replacedBy', { number: receipt.replacedBy }),
              receipt.studentDeleted && t('payments.studentDeleted'),
              receipt.reason && t('history.reason', { reason: isolate(receipt.reason) }),
            ]
              .filter(Boolean)
              .join('\n')}
          </Notice>
        </SheetFrame>
      )}
    </ReadSheet>
  );
}

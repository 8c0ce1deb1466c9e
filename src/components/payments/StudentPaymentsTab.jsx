// The student's payments and refunds, newest first.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readPaymentsAndRefunds } from '@/data/payments/paymentsAndRefunds.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { EmptyMessage } from '@/ui/index.js';
import { PaymentListItem, paymentKey } from './PaymentListItem.jsx';

export function StudentPaymentsTab({ student, header }) {
  const { t } = useLocale();
  return (
    <ReadList
      result={useRead(readPaymentsAndRefunds, student.id, { withCancelled: true })}
      keyOf={paymentKey}
      header={header}
      empty={
        <EmptyMessage
          icon="receipt-outline"
          title={t('payments.none')}
          detail={t('payments.noneHint')}
        />
      }
      renderRow={(entry) => <PaymentListItem entry={entry} studentId={student.id} />}
    />
  );
}

// The receipts whose transaction number matches a search.
import { useLocale } from '@/i18n/useLocale.js';
import { ListGroup } from '@/ui/index.js';
import { PaymentListItem } from './PaymentListItem.jsx';

export function ReceiptsFound({ receipts }) {
  const { t, ltr } = useLocale();
  return (
    <ListGroup>
      {receipts.map((receipt) => (
        <PaymentListItem
          key={receipt.receiptNo}
          entry={{
            ...receipt,
            note: t('payments.transaction', { number: ltr(receipt.transactionNo) }),
          }}
        />
      ))}
    </ListGroup>
  );
}

// What was collected over some days: the totals, and every receipt and refund.
import { router } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { LockedTotals } from '@/components/pin/PinNotices.jsx';
import { readCollectionEntries } from '@/data/payments/collection.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import { useLocked } from '@/state/pin.js';
import { usePagedRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage } from '@/ui/index.js';
import { CollectionTotals } from './CollectionTotals.jsx';
import { PaymentListItem, paymentKey } from './PaymentListItem.jsx';

export function CollectionList({ first, last }) {
  const { t } = useLocale();
  const today = useToday();
  const isPastDay = first === last && last !== today;
  return (
    <ReadList
      result={usePagedRead(readCollectionEntries, { first, last })}
      keyOf={paymentKey}
      header={useLocked() ? <LockedTotals /> : <CollectionTotals first={first} last={last} />}
      empty={
        <EmptyMessage icon="wallet-outline" title={t('collection.none')}>
          <AppButton
            icon="cash-outline"
            title={t('payments.add')}
            onPress={() => router.push(isPastDay ? `/pay?date=${first}` : '/pay')}
          />
        </EmptyMessage>
      }
      renderRow={(entry) => <PaymentListItem entry={entry} undated={first === last} />}
    />
  );
}

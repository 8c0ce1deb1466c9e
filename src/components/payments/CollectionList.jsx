// What was collected over some days: the total, each method's share, and every receipt and refund.
import { router } from 'expo-router';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { readCollection } from '@/data/payments/collection.js';
import { useLocale } from '@/i18n/useLocale.js';
import { PAYMENT_METHODS } from '@/rules/payments.js';
import { usePagedRead } from '@/state/useRead.js';
import {
  AppButton,
  EmptyMessage,
  FigureRow,
  FigureText,
  Separator,
  Surface,
  VirtualList,
} from '@/ui/index.js';
import { PaymentListItem, paymentKey } from './PaymentListItem.jsx';

export function CollectionList({ first, last, isToday }) {
  const locale = useLocale();
  const { t, money } = locale;
  const result = usePagedRead(readCollection, { first, last });
  return (
    <ReadResult result={result}>
      {({ entries, byMethod, total }) => (
        <VirtualList
          items={entries}
          keyOf={paymentKey}
          more={result.more}
          empty={
            <EmptyMessage icon="wallet-outline" title={t('collection.none')}>
              <AppButton
                icon="cash-outline"
                title={t('payments.add')}
                onPress={() =>
                  router.push(first === last && !isToday ? `/pay?date=${first}` : '/pay')
                }
              />
            </EmptyMessage>
          }
          header={
            <Surface today={isToday}>
              <FigureText kind="hero" label={t('collection.total')} value={money(total)} />
              <Separator />
              {PAYMENT_METHODS.map((method) => (
                <FigureRow
                  key={method}
                  label={locale.method(method)}
                  value={money(byMethod[method])}
                  tone={byMethod[method] ? 'text' : 'secondary'}
                />
              ))}
            </Surface>
          }
          renderRow={(entry) => <PaymentListItem entry={entry} undated={first === last} />}
        />
      )}
    </ReadResult>
  );
}

// What was collected over some days: the total, each method's share, and every receipt and refund.
import { router } from 'expo-router';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { readCollection } from '@/data/payments/collection.js';
import { PAYMENT_METHODS } from '@/rules/payments.js';
import { useWords } from '@/state/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { Hairline, LongList, NothingYet, PushButton, Slab, Tally, TallyLine } from '@/ui/index.js';
import { MoneyLine, moneyKey } from './PaymentListItem.jsx';

export function CollectionList({ first, last, isToday }) {
  const words = useWords();
  const { t, money } = words;
  const reading = usePagedRead(readCollection, { first, last });
  return (
    <WhenRead reading={reading}>
      {({ entries, byMethod, total }) => (
        <LongList
          items={entries}
          keyOf={moneyKey}
          more={reading.more}
          empty={
            <NothingYet icon="wallet-outline" title={t('collection.none')}>
              <PushButton
                icon="cash-outline"
                title={t('payment.add')}
                onPress={() => router.push('/pay')}
              />
            </NothingYet>
          }
          header={
            <Slab today={isToday}>
              <Tally kind="hero" label={t('collection.total')} value={money(total)} />
              <Hairline />
              {PAYMENT_METHODS.map((method) => (
                <TallyLine
                  key={method}
                  label={words.method(method)}
                  value={money(byMethod[method])}
                  tone={byMethod[method] ? 'text' : 'secondary'}
                />
              ))}
            </Slab>
          }
          renderLine={(entry) => <MoneyLine entry={entry} undated={first === last} />}
        />
      )}
    </WhenRead>
  );
}

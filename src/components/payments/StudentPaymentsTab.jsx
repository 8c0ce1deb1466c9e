// The student's payments and refunds, newest first.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readMoneyMoves } from '@/data/fees/ledger.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { NothingYet } from '@/ui/index.js';
import { MoneyLine, moneyKey } from './PaymentListItem.jsx';

export function ReceiptsTab({ student, header }) {
  const { t } = useWords();
  return (
    <ReadList
      reading={useRead(readMoneyMoves, student.id)}
      keyOf={moneyKey}
      header={header}
      empty={
        <NothingYet
          icon="receipt-outline"
          title={t('payment.none')}
          detail={t('payment.noneHint')}
        />
      }
      renderLine={(entry) => <MoneyLine entry={entry} />}
    />
  );
}

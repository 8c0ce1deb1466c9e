// The student's payments and refunds, newest first.
import { readMoneyMoves } from '../../data/ledger.js';
import { useRead } from '../../state/useRead.js';
import { useWords } from '../../state/useWords.js';
import { NothingYet } from '../../ui/index.js';
import { MoneyLine, moneyKey } from '../payment/MoneyLine.jsx';
import { ReadList } from '../WhenRead.jsx';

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

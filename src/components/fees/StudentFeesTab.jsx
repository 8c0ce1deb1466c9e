// The student's ledger, newest month first.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { AmountAndStatus } from '@/components/students/StudentListItem.jsx';
import { readLedger } from '@/data/fees/ledger.js';
import { groupedBy } from '@/lib/lists.js';
import { monthOf, shiftMonth } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Across, ListLine, NothingYet, PushButton, raiseSheet } from '@/ui/index.js';
import { ChargeSheet } from './ChargeSheet.jsx';
import { DueSheet } from './DueSheet.jsx';
import { PastDueSheet } from './PastDueSheet.jsx';

function newestMonthFirst(dues) {
  return [...groupedBy(dues, (due) => due.month).values()].reverse().flat();
}

function latestMonthWithoutFee(dues, today) {
  const billed = new Set(dues.filter((due) => !due.name).map((due) => due.month));
  let month = shiftMonth(monthOf(today), -1);
  while (billed.has(month)) month = shiftMonth(month, -1);
  return month;
}

export function LedgerTab({ student, header }) {
  const { t, month } = useWords();
  const today = useToday();
  const reading = useRead(readLedger, student.id);
  const addPastDue = () =>
    raiseSheet(PastDueSheet, { student, month: latestMonthWithoutFee(reading.data ?? [], today) });
  const startsLater = student.status === 'active' && student.monthlyFee !== null;
  return (
    <ReadList
      reading={reading}
      itemsOf={newestMonthFirst}
      header={
        <>
          {header}
          <Across even>
            <PushButton kind="outline" title={t('ledger.addPastDue')} onPress={addPastDue} />
            <PushButton
              kind="outline"
              title={t('charge.add')}
              onPress={() => raiseSheet(ChargeSheet, { students: [student] })}
            />
          </Across>
        </>
      }
      empty={
        <NothingYet
          icon="calendar-outline"
          title={t('ledger.none')}
          detail={
            startsLater
              ? t('ledger.startsIn', { month: month(student.billFrom) })
              : t('ledger.needsClass')
          }
        />
      }
      renderLine={(due) => <DueLine due={due} />}
    />
  );
}

function DueLine({ due }) {
  const { t, money, month, dueName, dotted } = useWords();
  const partPaid = due.paid > 0 && due.paid < due.amount;
  return (
    <ListLine
      title={dueName(due)}
      detail={dotted(
        (due.name || due.carried) && month(due.month),
        due.source === 'past_due' && !due.carried && t('ledger.pastDue'),
        due.edited && t('ledger.edited'),
        partPaid && t('ledger.paidPart', { amount: money(due.paid) }),
        partPaid && due.overdue && t('ledger.overduePart', { amount: money(due.overdue) }),
      )}
      trail={<AmountAndStatus amount={due.amount} status={due.status} tone="text" />}
      onPress={() => raiseSheet(DueSheet, { due })}
    />
  );
}

// The student's ledger, newest month first.
import { StyleSheet } from 'react-native';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { TextButton } from '@/components/common/TextButton.jsx';
import { AmountAndStatus } from '@/components/students/StudentListItem.jsx';
import { readLedger } from '@/data/fees/ledger.js';
import { useLocale } from '@/i18n/useLocale.js';
import { groupBy } from '@/lib/lists.js';
import { monthOf, shiftMonth } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { EmptyMessage, GAP, HStack, ListItem, openSheet } from '@/ui/index.js';
import { AddChargeSheet } from './AddChargeSheet.jsx';
import { DueSheet, formatPartialWaiver } from './DueSheet.jsx';
import { PastDueSheet } from './PastDueSheet.jsx';

function newestMonthFirst(dues) {
  return [...groupBy(dues, (due) => due.month).values()].reverse().flat();
}

function latestMonthWithoutFee(dues, today) {
  const billed = new Set(dues.filter((due) => !due.name).map((due) => due.month));
  let month = shiftMonth(monthOf(today), -1);
  while (billed.has(month)) month = shiftMonth(month, -1);
  return month;
}

export function StudentFeesTab({ student, header }) {
  const { t, month } = useLocale();
  const today = useToday();
  const result = useRead(readLedger, student.id);
  const addPastDue = () =>
    openSheet(PastDueSheet, { student, month: latestMonthWithoutFee(result.data ?? [], today) });
  const startsLater = student.status === 'active' && student.monthlyFee !== null;
  return (
    <ReadList
      result={result}
      itemsOf={newestMonthFirst}
      header={
        <>
          {header}
          <HStack wrap spread gap="none" style={styles.adding}>
            <TextButton icon="add" title={t('fees.addPastDue')} onPress={addPastDue} />
            <TextButton
              icon="add"
              title={t('charge.add')}
              onPress={() => openSheet(AddChargeSheet, { students: [student] })}
            />
          </HStack>
        </>
      }
      empty={
        <EmptyMessage
          icon="calendar-outline"
          title={t('fees.none')}
          detail={
            startsLater
              ? t('fees.startsIn', { month: month(student.billFrom) })
              : t('fees.needsClass')
          }
        />
      }
      renderRow={(due) => <DueRow due={due} />}
    />
  );
}

function DueRow({ due }) {
  const locale = useLocale();
  const { t, money, month, dueName, joinDetails } = locale;
  const partPaid = due.paid > 0 && due.paid < due.amount;
  return (
    <ListItem
      title={dueName(due)}
      detail={joinDetails(
        (due.name || due.carried) && month(due.month),
        due.source === 'past_due' && !due.carried && t('fees.pastDue'),
        due.edited && t('fees.edited'),
        ...due.partialWaivers.map((waiver) => formatPartialWaiver(waiver, locale)),
        partPaid && t('fees.paidPart', { amount: money(due.paid) }),
        partPaid && due.overdue && t('fees.overduePart', { amount: money(due.overdue) }),
      )}
      trail={<AmountAndStatus amount={due.amount} status={due.status} tone="text" />}
      onPress={() => openSheet(DueSheet, { due })}
    />
  );
}

const styles = StyleSheet.create({ adding: { marginVertical: -GAP.sm } });

// Home's line for the students whose own fee day is today, which leads to their payments.
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { AttentionRow, ListGroup, SheetFrame, openSheet } from '@/ui/index.js';
import { StudentListItem } from './StudentListItem.jsx';

export function FeesDueToday({ students }) {
  const { t, money, who, isolate } = useLocale();
  if (students.length === 0) return null;
  return (
    <AttentionRow
      tone="info"
      icon="calendar-outline"
      text={t('dueToday.line', {
        who: isolate(who(students)),
        amount: money(sumBy(students, ({ owes }) => owes)),
      })}
      onPress={() =>
        students.length === 1
          ? startPayment(students[0].id)
          : openSheet(DueTodaySheet, { students })
      }
    />
  );
}

function DueTodaySheet({ students }) {
  return (
    <SheetFrame title={useLocale().t('dueToday.title')}>
      <ListGroup>
        {students.map((student) => (
          <StudentListItem
            key={student.id}
            student={student}
            onPress={() => startPayment(student.id)}
          />
        ))}
      </ListGroup>
    </SheetFrame>
  );
}

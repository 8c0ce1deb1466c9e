// The students behind a class's fees for a month, each with that class's part alone.
import { useLocalSearchParams } from 'expo-router';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { ClassFeesRow } from '@/components/reports/ClassFeesRow.jsx';
import {
  AmountAndStatus,
  StudentListItem,
  goToStudent,
} from '@/components/students/StudentListItem.jsx';
import { readClassFees } from '@/data/reports/classFees.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  EmptyMessage,
  ListGroup,
  PageFrame,
  VirtualList,
  goBack,
} from '@/ui/index.js';

export default function ClassFeesScreen() {
  const locale = useLocale();
  const { t } = locale;
  const [month] = useRouteMonth();
  const classId = Number(useLocalSearchParams().classId) || null;
  return (
    <ReadPage result={useRead(readClassFees, { classId, month })} title={t('reports.fees')}>
      {({ name, students, totals }) => (
        <PageFrame title={name ?? t('reports.noClass')}>
          <VirtualList
            items={students}
            header={
              <ListGroup>
                <ClassFeesRow title={locale.month(month)} fees={totals} />
              </ListGroup>
            }
            empty={
              <EmptyMessage icon="list-outline" title={t('figures.nothingBilled')}>
                <AppButton kind="outline" title={t('common.goBack')} onPress={goBack} />
              </EmptyMessage>
            }
            renderRow={(student) => <StudentPart student={student} />}
          />
        </PageFrame>
      )}
    </ReadPage>
  );
}

function StudentPart({ student }) {
  const { t, money } = useLocale();
  const { due, paid, outstanding } = student;
  return (
    <StudentListItem
      student={student}
      detail={
        paid && outstanding
          ? t('reports.paidOfDue', { paid: money(paid), due: money(due) })
          : undefined
      }
      trail={
        outstanding ? (
          <AppText kind="strong" tone="bad">
            {money(outstanding)}
          </AppText>
        ) : (
          <AmountAndStatus amount={paid} status="paid" />
        )
      }
      onPress={() => goToStudent(student.id)}
    />
  );
}

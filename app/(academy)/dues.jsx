// The students behind a month's Due, Paid, Outstanding or Arrears, leavers included.
import { router, useLocalSearchParams } from 'expo-router';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { StudentListItem, goToStudent } from '@/components/students/StudentListItem.jsx';
import { DUE_FIGURES, readStudentsInFigure } from '@/data/reports/figures.js';
import { useLocale } from '@/i18n/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { AppButton, AppText, EmptyMessage, FigureText, PageFrame, Surface } from '@/ui/index.js';

export default function DuesScreen() {
  const { t, money } = useLocale();
  const params = useLocalSearchParams();
  const figure = DUE_FIGURES.includes(params.figure) ? params.figure : 'outstanding';
  const tone = { due: 'text', paid: 'good' }[figure] ?? 'bad';
  const [month, setMonth] = useRouteMonth();
  const result = usePagedRead(readStudentsInFigure, { figure, month });
  const { count, total } = result.data ?? {};
  return (
    <PageFrame
      title={t(`figures.${figure}`)}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
    >
      <ReadList
        result={result}
        itemsOf={({ students }) => students}
        header={
          count > 0 && (
            <Surface>
              <FigureText
                kind="hero"
                label={t('students.count', { count })}
                value={money(total)}
                tone={tone}
              />
            </Surface>
          )
        }
        empty={
          <EmptyMessage
            icon="checkmark-done"
            title={t(
              { due: 'figures.nothingBilled', paid: 'payments.none' }[figure] ?? 'fees.nothingOwed',
            )}
          >
            <AppButton
              kind="outline"
              title={t('students.showAll')}
              onPress={() => router.dismissTo('/students')}
            />
          </EmptyMessage>
        }
        renderRow={(student) => (
          <StudentListItem
            student={student}
            trail={
              <AppText kind="strong" tone={tone}>
                {money(student.part)}
              </AppText>
            }
            onPress={() => goToStudent(student.id)}
          />
        )}
      />
    </PageFrame>
  );
}

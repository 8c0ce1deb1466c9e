// The students behind a month's Due, Outstanding or Arrears, leavers included.
import { router, useLocalSearchParams } from 'expo-router';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { StudentLine, visitStudent } from '@/components/students/StudentListItem.jsx';
import { DUE_FIGURES, readStudentsBehind } from '@/data/reports/figures.js';
import { useWords } from '@/state/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { Ink, NothingYet, PageFrame, PushButton, Slab, Tally } from '@/ui/index.js';

export default function StudentsBehindFigure() {
  const { t, money } = useWords();
  const params = useLocalSearchParams();
  const figure = DUE_FIGURES.includes(params.figure) ? params.figure : 'outstanding';
  const tone = figure === 'due' ? 'text' : 'bad';
  const [month, setMonth] = useRouteMonth();
  const reading = usePagedRead(readStudentsBehind, { figure, month });
  const { count, total } = reading.data ?? {};
  return (
    <PageFrame
      title={t(`figures.${figure}`)}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
    >
      <ReadList
        reading={reading}
        itemsOf={({ students }) => students}
        header={
          count > 0 && (
            <Slab>
              <Tally
                kind="hero"
                label={t('students.count', { count })}
                value={money(total)}
                tone={tone}
              />
            </Slab>
          )
        }
        empty={
          <NothingYet
            icon="checkmark-done"
            title={t(figure === 'due' ? 'figures.nothingBilled' : 'ledger.nothingOwed')}
          >
            <PushButton
              kind="outline"
              title={t('students.showAll')}
              onPress={() => router.dismissTo('/students')}
            />
          </NothingYet>
        }
        renderLine={(student) => (
          <StudentLine
            student={student}
            trail={
              <Ink kind="strong" tone={tone}>
                {money(student.part)}
              </Ink>
            }
            onPress={() => visitStudent(student.id)}
          />
        )}
      />
    </PageFrame>
  );
}

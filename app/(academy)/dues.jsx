// The students behind a month's Due, Outstanding or Arrears, leavers included.
import { router, useLocalSearchParams } from 'expo-router';
import { DUE_FIGURES, readStudentsBehind } from '../../src/data/figures.js';
import { MonthStepper } from '../../src/parts/MonthStepper.jsx';
import { StudentLine, visitStudent } from '../../src/parts/StudentLine.jsx';
import { useRouteMonth } from '../../src/parts/useRouteMonth.js';
import { ReadList } from '../../src/parts/WhenRead.jsx';
import { usePagedRead } from '../../src/state/useRead.js';
import { useWords } from '../../src/state/useWords.js';
import { Ink, NothingYet, PageFrame, PushButton, Slab, Tally } from '../../src/ui/index.js';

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

// Tests and exams, newest first: on their own screen, and as a tab of a class's page.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readTestsAndExams } from '@/data/exams/testList.js';
import { useLocale } from '@/i18n/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage } from '@/ui/index.js';
import { goToNewTest } from './testRoutes.js';
import { ExamRow, TestRow } from './testRows.jsx';

/** Without a `classId` it lists every class's. `nextStep` shows when there are none. */
export function TestList({ classId, nextStep, ...list }) {
  const { t } = useLocale();
  return (
    <ReadList
      result={usePagedRead(readTestsAndExams, { classId })}
      keyOf={({ uuid }) => uuid}
      empty={
        <EmptyMessage icon="school-outline" title={t('tests.none')} detail={t('tests.noneHint')}>
          {nextStep}
        </EmptyMessage>
      }
      renderRow={(entry) =>
        entry.tests ? (
          <ExamRow exam={entry} classId={classId} />
        ) : (
          <TestRow test={entry} withClass={!classId} />
        )
      }
      {...list}
    />
  );
}

export function ClassTestsTab({ classGroup, header }) {
  const { t } = useLocale();
  const withAdd = (
    <>
      {header}
      <AppButton
        kind="outline"
        icon="add"
        title={t('tests.add')}
        onPress={() => goToNewTest(classGroup.id)}
      />
    </>
  );
  return <TestList classId={classGroup.id} header={withAdd} />;
}

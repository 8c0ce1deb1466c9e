// Tests, newest first: on their own screen, and as a tab of a class's page.
import { router } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readTests } from '@/data/exams/tests.js';
import { useWords } from '@/state/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { ListLine, NothingYet, PushButton, StatusTag } from '@/ui/index.js';

export function startTest(classId) {
  router.push({ pathname: '/tests/form', params: { classId } });
}

/** Without a `classId` it lists every class's. `nextStep` shows when there are none. */
export function TestList({ classId, nextStep, ...list }) {
  const { t, nearDay, dotted } = useWords();
  return (
    <ReadList
      reading={usePagedRead(readTests, { classId })}
      empty={
        <NothingYet icon="school-outline" title={t('tests.none')} detail={t('tests.noneHint')}>
          {nextStep}
        </NothingYet>
      }
      renderLine={({ id, title, className, date, maxMarks, entered }) => (
        <ListLine
          title={title}
          detail={dotted(!classId && className, nearDay(date), t('tests.outOf', { maxMarks }))}
          trail={
            <StatusTag tone={entered ? 'good' : 'warn'}>
              {entered ? t('tests.entered', { students: entered }) : t('tests.noMarks')}
            </StatusTag>
          }
          onPress={() => router.push(entered ? `/tests/${id}` : `/tests/marks?id=${id}`)}
        />
      )}
      {...list}
    />
  );
}

export function ClassTestsTab({ group, header }) {
  const { t } = useWords();
  const withAdd = (
    <>
      {header}
      <PushButton
        kind="outline"
        icon="add"
        title={t('tests.add')}
        onPress={() => startTest(group.id)}
      />
    </>
  );
  return <TestList classId={group.id} header={withAdd} />;
}

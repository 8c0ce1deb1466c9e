// Tests, newest first: on their own screen, and as a tab of a class's page.
import { router } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readTests } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, ListItem, StatusTag } from '@/ui/index.js';

export function goToNewTest(classId) {
  router.push({ pathname: '/tests/form', params: { classId } });
}

/** Without a `classId` it lists every class's. `nextStep` shows when there are none. */
export function TestList({ classId, nextStep, ...list }) {
  const { t, shortDay, joinDetails } = useLocale();
  return (
    <ReadList
      result={usePagedRead(readTests, { classId })}
      empty={
        <EmptyMessage icon="school-outline" title={t('tests.none')} detail={t('tests.noneHint')}>
          {nextStep}
        </EmptyMessage>
      }
      renderRow={({ id, title, className, date, maxMarks, entered }) => (
        <ListItem
          title={title}
          detail={joinDetails(
            !classId && className,
            shortDay(date),
            t('tests.outOf', { maxMarks }),
          )}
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

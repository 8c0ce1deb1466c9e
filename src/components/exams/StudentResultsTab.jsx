// The student's results: each test with marks and rank.
import { router } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readResults } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, ListItem } from '@/ui/index.js';
import { startResultCard } from './ResultCardSheet.jsx';
import { RankBadge, ScoreTrail } from './scores.jsx';

export function StudentResultsTab({ student, header }) {
  const { t, joinDetails, shortDay } = useLocale();
  const results = useRead(readResults, [student.id]);
  return (
    <ReadList
      result={results}
      keyOf={(result) => result.testId}
      header={
        <>
          {header}
          {results.data?.length > 0 && (
            <AppButton
              kind="outline"
              icon="ribbon-outline"
              title={t('resultCards.share')}
              onPress={() => startResultCard(student)}
            />
          )}
        </>
      }
      empty={
        <EmptyMessage icon="school-outline" title={t('tests.noResults')}>
          <AppButton kind="outline" title={t('tests.open')} onPress={() => router.push('/tests')} />
        </EmptyMessage>
      }
      renderRow={(result) => (
        <ListItem
          title={result.title}
          detail={joinDetails(shortDay(result.date), result.className)}
          lead={<RankBadge rank={result.rank} />}
          trail={<ScoreTrail result={result} maxMarks={result.maxMarks} />}
          onPress={() => router.push(`/tests/${result.testId}`)}
        />
      )}
    />
  );
}

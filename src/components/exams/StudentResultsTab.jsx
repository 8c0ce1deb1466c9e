// The student's results: their progress, then each exam and test with its marks and position.
import { router } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readStudentResults } from '@/data/exams/studentResults.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, ListItem, openSheet } from '@/ui/index.js';
import { ExamResultSheet } from './ExamResultSheet.jsx';
import { ProgressChart } from './ProgressChart.jsx';
import { startResultCard } from './ResultCardSheet.jsx';
import { PositionBadge, ScoreTrail } from './scores.jsx';

export function StudentResultsTab({ student, header }) {
  const { t, joinDetails, shortDay } = useLocale();
  const results = useRead(readStudentResults, student.id);
  return (
    <ReadList
      result={results}
      keyOf={({ examId, testId }) => `${examId}/${testId}`}
      header={
        <>
          {header}
          {results.data && <ProgressChart results={results.data} />}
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
          lead={<PositionBadge position={result.position} />}
          trail={<ScoreTrail result={result} maxMarks={result.maxMarks} />}
          onPress={() =>
            result.examId
              ? openSheet(ExamResultSheet, { examId: result.examId, studentId: student.id })
              : router.push(`/tests/${result.testId}`)
          }
        />
      )}
    />
  );
}

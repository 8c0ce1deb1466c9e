// The student's results: each test with marks and rank.
import { router } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readResults } from '@/data/exams/tests.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { ListLine, NothingYet, PushButton } from '@/ui/index.js';
import { startResultCard } from './ResultCardSheet.jsx';
import { RankBadge, ScoreTrail } from './scores.jsx';

export function MarksTab({ student, header }) {
  const { t, dotted, nearDay } = useWords();
  const reading = useRead(readResults, [student.id]);
  return (
    <ReadList
      reading={reading}
      keyOf={(result) => result.testId}
      header={
        <>
          {header}
          {reading.data?.length > 0 && (
            <PushButton
              kind="outline"
              icon="ribbon-outline"
              title={t('cards.share')}
              onPress={() => startResultCard(student)}
            />
          )}
        </>
      }
      empty={
        <NothingYet icon="school-outline" title={t('tests.noResults')}>
          <PushButton
            kind="outline"
            title={t('tests.open')}
            onPress={() => router.push('/tests')}
          />
        </NothingYet>
      }
      renderLine={(result) => (
        <ListLine
          title={result.title}
          detail={dotted(nearDay(result.date), result.className)}
          lead={<RankBadge rank={result.rank} />}
          trail={<ScoreTrail result={result} maxMarks={result.maxMarks} />}
          onPress={() => router.push(`/tests/${result.testId}`)}
        />
      )}
    />
  );
}

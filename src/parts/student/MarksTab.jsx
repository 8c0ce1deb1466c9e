// The student's results: each test with marks and rank.
import { router } from 'expo-router';
import { readResults } from '../../data/tests.js';
import { useRead } from '../../state/useRead.js';
import { useWords } from '../../state/useWords.js';
import { ListLine, NothingYet, PushButton } from '../../ui/index.js';
import { RankBadge, ScoreTrail } from '../classroom/scores.jsx';
import { startResultCard } from '../papers/CardPeriodSheet.jsx';
import { ReadList } from '../WhenRead.jsx';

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

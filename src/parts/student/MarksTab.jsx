// The student's results: each test with marks and rank.
import { router } from 'expo-router';
import { readResults } from '../../data/tests.js';
import { useRead } from '../../state/useRead.js';
import { useWords } from '../../state/useWords.js';
import { ListLine, NothingYet, PushButton } from '../../ui/index.js';
import { RankBadge, ScoreTrail } from '../classroom/scores.jsx';
import { ReadList } from '../WhenRead.jsx';

export function MarksTab({ student, header }) {
  const { t, dotted, nearDay } = useWords();
  return (
    <ReadList
      reading={useRead(readResults, [student.id])}
      keyOf={(result) => result.testId}
      header={header}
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

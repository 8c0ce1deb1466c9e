// A test's ranking: shared ranks, percentages and the class average, with absentees last.
import { router, useLocalSearchParams } from 'expo-router';
import { readRanking } from '../../../src/data/tests.js';
import { RankBadge, ScoreTrail } from '../../../src/parts/classroom/scores.jsx';
import { testHeading } from '../../../src/parts/classroom/testHeading.js';
import { visitStudent } from '../../../src/parts/StudentLine.jsx';
import { PageWhenRead } from '../../../src/parts/WhenRead.jsx';
import { marksOutOf } from '../../../src/rules/marks.js';
import { useRead } from '../../../src/state/useRead.js';
import { useWords } from '../../../src/state/useWords.js';
import {
  Across,
  Gauge,
  ListLine,
  LongList,
  PageFrame,
  PushButton,
  Slab,
  Tally,
} from '../../../src/ui/index.js';

export default function TestRanking() {
  const words = useWords();
  return (
    <PageWhenRead
      reading={useRead(readRanking, Number(useLocalSearchParams().id))}
      title={words.t('tests.ranking')}
    >
      {({ test, students, average }) => (
        <PageFrame {...testHeading(test, words)}>
          <LongList
            items={students}
            header={<AverageCard test={test} average={average} />}
            renderLine={(student) => <RankedLine student={student} test={test} />}
          />
        </PageFrame>
      )}
    </PageWhenRead>
  );
}

function AverageCard({ test, average }) {
  const { t, ltr, percent, dotted } = useWords();
  const shown = average
    ? dotted(ltr(marksOutOf(average.marks, test.maxMarks)), percent(average.percent))
    : percent(null);
  return (
    <Slab>
      <Tally kind="figure" label={t('tests.average')} value={shown} />
      <Gauge label={t('tests.average')} percent={average?.percent ?? 0} />
      <Across even>
        <PushButton
          kind="outline"
          title={t('tests.editMarks')}
          onPress={() => router.push(`/tests/marks?id=${test.id}`)}
        />
      </Across>
    </Slab>
  );
}

function RankedLine({ student, test }) {
  const { t, dotted } = useWords();
  return (
    <ListLine
      title={student.name}
      detail={dotted(
        student.status === 'left' && t('status.left'),
        student.rollNo,
        student.fatherName,
      )}
      lead={<RankBadge rank={student.rank} />}
      trail={<ScoreTrail result={student} maxMarks={test.maxMarks} />}
      onPress={() => visitStudent(student.id)}
    />
  );
}

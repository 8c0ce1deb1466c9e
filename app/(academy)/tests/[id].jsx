// A test's ranking: shared ranks, percentages and the class average, with absentees last.
// Each row sends its result, or shares its result card.
import { router, useLocalSearchParams } from 'expo-router';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { LineAction } from '@/components/common/TextButton.jsx';
import { usePaperButton } from '@/components/common/usePdfButton.js';
import { RankBadge, ScoreTrail } from '@/components/exams/scores.jsx';
import { testHeading } from '@/components/exams/testHeading.js';
import { MessageTick, useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { visitStudent } from '@/components/students/StudentListItem.jsx';
import { readRanking } from '@/data/exams/tests.js';
import { marksOutOf } from '@/rules/marks.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  Gauge,
  ListLine,
  LongList,
  PageFrame,
  PushButton,
  Slab,
  Tally,
} from '@/ui/index.js';

export default function TestRanking() {
  const { t } = useWords();
  return (
    <PageWhenRead
      reading={useRead(readRanking, Number(useLocalSearchParams().id))}
      title={t('tests.ranking')}
    >
      {(ranking) => <RankedClass {...ranking} />}
    </PageWhenRead>
  );
}

function RankedClass({ test, students, average }) {
  const topic = { kind: 'result', testId: test.id };
  const openedIds = useOpenedIds(topic, students);
  return (
    <PageFrame {...testHeading(test, useWords())}>
      <LongList
        items={students}
        header={<AverageCard test={test} students={students} average={average} />}
        renderLine={(student) => (
          <>
            <RankedLine student={student} test={test} />
            {student.absent !== null && (
              <ResultSharing
                student={student}
                topic={topic}
                opened={openedIds.includes(student.id)}
              />
            )}
          </>
        )}
      />
    </PageFrame>
  );
}

function AverageCard({ test, students, average }) {
  const { t, ltr, percent, dotted } = useWords();
  const cards = usePaperButton('resultCards', {
    testId: test.id,
    studentIds: students.map(({ id }) => id),
  });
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
        <PushButton
          title={t('cards.wholeClass')}
          busy={cards.busy}
          disabled={test.entered === 0}
          onPress={cards.onPress}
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

function ResultSharing({ student, topic, opened }) {
  const { t } = useWords();
  const card = usePaperButton('resultCards', { testId: topic.testId, studentIds: [student.id] });
  return (
    <>
      <Across even gap="none">
        <MessageTick
          title={t('messages.sendResult')}
          topic={topic}
          student={student}
          opened={opened}
        />
        <LineAction {...card} title={t('cards.one')} about={student.name} />
      </Across>
      <PhoneHint student={student} />
    </>
  );
}

// A test's ranking: shared ranks, percentages and the class average, with absentees last.
// Each row sends its result, or shares its result card.
import { router, useLocalSearchParams } from 'expo-router';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { TextButton } from '@/components/common/TextButton.jsx';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { RankBadge, ScoreTrail } from '@/components/exams/scores.jsx';
import { testHeading } from '@/components/exams/testHeading.js';
import { MessageButton, useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { goToStudent } from '@/components/students/StudentListItem.jsx';
import { readRanking } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { marksOutOf } from '@/rules/marks.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  FigureText,
  HStack,
  ListItem,
  PageFrame,
  PercentBar,
  Surface,
  VirtualList,
} from '@/ui/index.js';

export default function RankingScreen() {
  const { t } = useLocale();
  return (
    <ReadPage
      result={useRead(readRanking, Number(useLocalSearchParams().id))}
      title={t('tests.ranking')}
    >
      {(ranking) => <RankingList {...ranking} />}
    </ReadPage>
  );
}

function RankingList({ test, students, average }) {
  const topic = { kind: 'result', testId: test.id };
  const openedIds = useOpenedIds(topic, students);
  return (
    <PageFrame {...testHeading(test, useLocale())}>
      <VirtualList
        items={students}
        header={<AverageCard test={test} students={students} average={average} />}
        renderRow={(student) => (
          <>
            <RankingRow student={student} test={test} />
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
  const { t, ltr, percent, joinDetails } = useLocale();
  const cards = usePdfButton('resultCards', {
    testId: test.id,
    studentIds: students.map(({ id }) => id),
  });
  const shown = average
    ? joinDetails(ltr(marksOutOf(average.marks, test.maxMarks)), percent(average.percent))
    : percent(null);
  return (
    <Surface>
      <FigureText kind="figure" label={t('tests.average')} value={shown} />
      <PercentBar label={t('tests.average')} percent={average?.percent ?? 0} />
      <HStack even>
        <AppButton
          kind="outline"
          title={t('tests.editMarks')}
          onPress={() => router.push(`/tests/marks?id=${test.id}`)}
        />
        <AppButton
          title={t('resultCards.wholeClass')}
          busy={cards.busy}
          disabled={test.entered === 0}
          onPress={cards.onPress}
        />
      </HStack>
    </Surface>
  );
}

function RankingRow({ student, test }) {
  const { t, joinDetails } = useLocale();
  return (
    <ListItem
      title={student.name}
      detail={joinDetails(
        student.status === 'left' && t('status.left'),
        student.rollNo,
        student.fatherName,
      )}
      lead={<RankBadge rank={student.rank} />}
      trail={<ScoreTrail result={student} maxMarks={test.maxMarks} />}
      onPress={() => goToStudent(student.id)}
    />
  );
}

function ResultSharing({ student, topic, opened }) {
  const { t } = useLocale();
  const card = usePdfButton('resultCards', { testId: topic.testId, studentIds: [student.id] });
  return (
    <>
      <HStack even gap="none">
        <MessageButton
          title={t('messages.sendResult')}
          topic={topic}
          student={student}
          opened={opened}
        />
        <TextButton {...card} title={t('resultCards.one')} about={student.name} />
      </HStack>
      <PhoneHint student={student} />
    </>
  );
}

// A test's ranking: shared positions, percentages and the class average, with absentees last.
import { useLocalSearchParams } from 'expo-router';
import { NoClassStudents } from '@/components/classes/ClassStudentRow.jsx';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { RankingRow } from '@/components/exams/RankingRow.jsx';
import { ResultsFooter } from '@/components/exams/ResultsFooter.jsx';
import { RANKING_PDF, TEST_CARDS_PDF } from '@/components/exams/resultPdfs.js';
import { testHeading } from '@/components/exams/testHeading.js';
import { goToMarks } from '@/components/exams/testRoutes.js';
import { useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { readRanking } from '@/data/exams/tests.js';
import { classWording } from '@/i18n/resultText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { fullTestTitle, marksOutOf } from '@/rules/marks.js';
import { messagePhone } from '@/rules/recipients.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  FigureText,
  HStack,
  Notice,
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
  const locale = useLocale();
  const topic = { kind: 'result', testId: test.id };
  const openedIds = useOpenedIds(topic, students);
  const marked = students.filter(({ absent }) => absent !== null);
  const studentIds = marked.map(({ id }) => id);
  const unreachable = marked.filter((student) => !messagePhone(student));
  const cards = { pdf: TEST_CARDS_PDF, which: { testId: test.id, studentIds } };
  return (
    <PageFrame
      {...testHeading(test, locale)}
      footer={
        marked.length > 0 && (
          <ResultsFooter
            cards={cards}
            about={[fullTestTitle(test), test.className]}
            pdf={RANKING_PDF}
            which={test.id}
            topic={topic}
            studentIds={studentIds}
          />
        )
      }
    >
      <VirtualList
        items={students}
        header={<AverageCard test={test} average={average} />}
        empty={<NoClassStudents classId={test.classId} />}
        footer={
          unreachable.length > 0 && (
            <Notice tone="warn">
              {locale.t('tests.noPhone', { who: locale.isolate(locale.who(unreachable)) })}
            </Notice>
          )
        }
        renderRow={(student) => (
          <RankingRow student={student} test={test} opened={openedIds.includes(student.id)} />
        )}
      />
    </PageFrame>
  );
}

function AverageCard({ test, average }) {
  const { t, ltr, percent, joinDetails } = useLocale();
  const shown = average
    ? joinDetails(ltr(marksOutOf(average.marks, test.maxMarks)), percent(average.percent))
    : percent(null);
  return (
    <Surface>
      <HStack spread wrap>
        <FigureText kind="heading" label={t('tests.average', classWording(test))} value={shown} />
        <AppButton kind="outline" title={t('tests.editMarks')} onPress={() => goToMarks(test.id)} />
      </HStack>
      <PercentBar label={t('tests.average', classWording(test))} percent={average?.percent ?? 0} />
    </Surface>
  );
}

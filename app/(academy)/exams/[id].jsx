// An exam: its marks sheets until they are all entered, and then its results.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ClassChips } from '@/components/classes/ClassChips.jsx';
import { ReadPage, ReadResult } from '@/components/common/ReadResult.jsx';
import { ExamMarksTab } from '@/components/exams/ExamMarksTab.jsx';
import { ExamResultsGrid } from '@/components/exams/ExamResultsGrid.jsx';
import { ResultsFooter } from '@/components/exams/ResultsFooter.jsx';
import { confirmUnmarked } from '@/components/exams/examQuestions.jsx';
import { EXAM_CARDS_PDF, RESULT_SHEET_PDF } from '@/components/exams/resultPdfs.js';
import { goToMarks } from '@/components/exams/testRoutes.js';
import { readExamResults } from '@/data/exams/examResults.js';
import { readExam } from '@/data/exams/exams.js';
import { useLocale } from '@/i18n/useLocale.js';
import { classesOf, testsOfClass, testsToMark } from '@/rules/exams.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, PageFrame, UnderlinedTabs } from '@/ui/index.js';

export default function ExamScreen() {
  const { t } = useLocale();
  const { id, classId } = useLocalSearchParams();
  return (
    <ReadPage result={useRead(readExam, Number(id))} title={t('exams.one')}>
      {(exam) => <ExamPage exam={exam} openedOn={Number(classId)} />}
    </ReadPage>
  );
}

function ExamPage({ exam, openedOn }) {
  const { t, daySpan } = useLocale();
  const [chosenTab, setTab] = useState(null);
  const [chosenClassId, setClassId] = useState(openedOn);
  const classes = classesOf(exam.tests);
  const classGroup = classes.find(({ id }) => id === chosenClassId);
  const which = { examId: exam.id, classId: classGroup?.id };
  const [next] = testsToMark(testsOfClass(exam, which.classId));
  const tab = chosenTab ?? (next ? 'marks' : 'results');
  const results = useRead(readExamResults, which);
  const before = () => confirmUnmarked(which);

  function chooseClass(classId) {
    setTab(tab);
    setClassId(classId);
  }

  const students = results.data?.students ?? [];
  const entering = next && (tab === 'marks' || students.length === 0);
  const footer = entering ? (
    <AppButton title={t('tests.enterMarks')} onPress={() => goToMarks(next.id)} />
  ) : (
    students.length > 0 && (
      <ResultsFooter
        cards={{ pdf: EXAM_CARDS_PDF, which, before }}
        about={[exam.name, classGroup?.name]}
        pdf={RESULT_SHEET_PDF}
        which={which}
        topic={{ kind: 'result', examId: exam.id }}
        studentIds={students.map(({ id }) => id)}
        before={before}
      />
    )
  );

  return (
    <PageFrame
      title={exam.name}
      detail={daySpan(exam.firstDate, exam.date)}
      actions={[
        {
          icon: 'options-outline',
          label: t('grades.title'),
          onPress: () => router.push('/settings/grades'),
        },
        {
          icon: 'create-outline',
          label: t('exams.edit'),
          onPress: () => router.push(`/exams/form?id=${exam.id}`),
        },
      ]}
      pinned={
        <>
          <UnderlinedTabs
            options={[
              { value: 'marks', label: t('tests.marks') },
              { value: 'results', label: t('exams.results') },
            ]}
            value={tab}
            onChange={setTab}
          />
          {classes.length > 1 && (
            <ClassChips classes={classes} value={which.classId} onChange={chooseClass} />
          )}
        </>
      }
      footer={footer}
    >
      {tab === 'marks' ? (
        <ExamMarksTab exam={exam} classId={which.classId} />
      ) : (
        <ReadResult result={results}>{(sheet) => <ExamResultsGrid {...sheet} />}</ReadResult>
      )}
    </PageFrame>
  );
}

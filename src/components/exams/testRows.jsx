// The rows of a test and of an exam, each with how far its marks have come.
import { router } from 'expo-router';
import { memo } from 'react';
import { useLocale } from '@/i18n/useLocale.js';
import { subjectsOf, testsOfClass, testsToMark } from '@/rules/exams.js';
import { useDrafts } from '@/state/drafts.js';
import { marksDraftName } from '@/state/sheetDrafts.js';
import { ListItem, StatusTag } from '@/ui/index.js';
import { goToMarks } from './testRoutes.js';

function useMarksDrafted(tests) {
  return useDrafts((drafts) => tests.some((test) => marksDraftName(test) in drafts));
}

function MarksTag({ drafted, done, children }) {
  const { t } = useLocale();
  if (drafted) return <StatusTag tone="bad">{t('drafts.notSaved')}</StatusTag>;
  return <StatusTag tone={done ? 'good' : 'warn'}>{children}</StatusTag>;
}

function enteredText({ entered, students }, t) {
  if (entered === 0) return t('tests.noMarks');
  return entered < students
    ? t('tests.progress', { entered, students })
    : t('tests.entered', { students: entered });
}

export const TestRow = memo(function TestRow({ test, withClass }) {
  const { t, shortDay, joinDetails } = useLocale();
  const { id, title, className, date, maxMarks, entered } = test;
  const drafted = useMarksDrafted([test]);
  return (
    <ListItem
      title={title}
      detail={joinDetails(
        (withClass && className) || t('tests.outOf', { maxMarks }),
        shortDay(date),
      )}
      trail={
        <MarksTag drafted={drafted} done={entered > 0}>
          {enteredText(test, t)}
        </MarksTag>
      }
      onPress={() => (entered && !drafted ? router.push(`/tests/${id}`) : goToMarks(id))}
    />
  );
});

/** With a `classId` it tells of that class, and opens on it. */
export const ExamRow = memo(function ExamRow({ exam, classId }) {
  const { t, daySpan, joinDetails } = useLocale();
  const tests = testsOfClass(exam, classId);
  const { length: waiting } = testsToMark(tests);
  const drafted = useMarksDrafted(tests);
  const marked = tests.some(({ entered }) => entered > 0);
  return (
    <ListItem
      title={exam.name}
      detail={joinDetails(
        t('exams.one'),
        t('exams.subjectCount', { count: subjectsOf(tests).length }),
        daySpan(exam.firstDate, exam.date),
      )}
      trail={
        <MarksTag drafted={drafted} done={marked && !waiting}>
          {waiting
            ? t('exams.toEnter', { tests: waiting })
            : t(marked ? 'exams.ready' : 'tests.noMarks')}
        </MarksTag>
      }
      onPress={() => router.push({ pathname: '/exams/[id]', params: { id: exam.id, classId } })}
    />
  );
});

// Marks entry. The keyboard's Next goes down the class, and a typed mark redraws only its own row.
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { NoClassStudents } from '@/components/classes/ClassStudentRow.jsx';
import { DraftPage } from '@/components/common/DraftPage.jsx';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { MarksRow, faultInMarks, typedMarks } from '@/components/exams/MarksRow.jsx';
import { testHeading } from '@/components/exams/testHeading.js';
import { readMarksEntry } from '@/data/exams/marksEntry.js';
import { saveTestMarks } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { WAS_ABSENT } from '@/rules/marks.js';
import { Refusal } from '@/rules/refusal.js';
import { runWrite } from '@/state/database.js';
import { draftValue, marksDraftName, useDraftChanges, useSheetDraft } from '@/state/sheetDrafts.js';
import { useRead } from '@/state/useRead.js';
import { AppText, GAP, Subheading, VirtualList, goBack } from '@/ui/index.js';

function textsOf(students, changes) {
  return students.map((student) => draftValue(changes, student.id, typedMarks(student)));
}

export default function MarksScreen() {
  const { t } = useLocale();
  // `others` are the same test in the other classes that it was just set for.
  const { id, others = '' } = useLocalSearchParams();
  const [firstId] = useState(Number(id));
  const otherIds = others.split('-').map(Number);
  return (
    <ReadPage result={useRead(readMarksEntry, Number(id), otherIds)} title={t('tests.enterMarks')}>
      {(sheet) => <MarksForm key={sheet.test.id} inSeries={sheet.test.id !== firstId} {...sheet} />}
    </ReadPage>
  );
}

function MarksForm({ test, students, nextTest, inSeries }) {
  const draft = useSheetDraft(marksDraftName(test));
  const locale = useLocale();
  // A correction goes back to where it came from. Only new marks lead on to the next sheet.
  const [correcting] = useState(test.entered > 0);
  const next = correcting ? undefined : nextTest;
  const list = useRef(null);
  const fields = useRef([]);
  const textsNow = () => textsOf(students, draft.changes());
  // Near the top of the list, a field is clear of any keyboard and the rows below it are drawn.
  const bringUp = (index) =>
    list.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
  const scrollNear = ({ index, averageItemLength }) =>
    list.current.scrollToOffset({ offset: index * averageItemLength });

  function focusAfter(index) {
    const below = textsNow().findIndex((text, at) => at > index && text !== WAS_ABSENT);
    if (below === -1) return Keyboard.dismiss();
    bringUp(below);
    return fields.current[below]?.focus();
  }

  function saveSheet() {
    const texts = textsNow();
    const faulty = texts.findIndex((text) => faultInMarks(text, test));
    if (faulty !== -1) {
      bringUp(faulty);
      throw new Refusal('markFlagged', { name: locale.isolate(students[faulty].name) });
    }
    return runWrite(
      saveTestMarks,
      test.id,
      Object.fromEntries(students.map(({ id }, at) => [id, texts[at]])),
    );
  }

  function moveOn() {
    if (next) router.setParams({ id: next.id });
    else if (!test.examId) router.dismissTo(`/tests/${test.id}`);
    else if (correcting) goBack();
    else router.dismissTo(`/exams/${test.examId}`);
  }

  return (
    <DraftPage
      {...testHeading(test, locale)}
      draft={draft}
      savable={students.length > 0}
      save={saveSheet}
      after={moveOn}
      pinned={
        <>
          {/* The confirmation of the last sheet's save covers the header for a moment. */}
          {inSeries && (
            <Subheading lines={1}>{locale.joinDetails(test.title, test.className)}</Subheading>
          )}
          <EnteredCount
            students={students}
            draft={draft}
            next={next && (next.classId === test.classId ? next.title : next.className)}
          />
        </>
      }
    >
      <VirtualList
        items={students}
        empty={<NoClassStudents classId={test.classId} />}
        list={{ ref: list, onScrollToIndexFailed: scrollNear, removeClippedSubviews: false }}
        renderRow={(student, index) => (
          <>
            {student.apart && !students[index - 1]?.apart ? (
              <AppText kind="label" style={styles.apart}>
                {locale.t('tests.others')}
              </AppText>
            ) : null}
            <MarksRow
              ref={(field) => void (fields.current[index] = field)}
              student={student}
              test={test}
              draft={draft}
              returnKeyType={index === students.length - 1 ? 'done' : 'next'}
              onSubmitEditing={() => focusAfter(index)}
            />
          </>
        )}
      />
    </DraftPage>
  );
}

function EnteredCount({ students, draft, next }) {
  const { t, isolate, joinDetails } = useLocale();
  const entered = textsOf(students, useDraftChanges(draft)).filter((text) => text !== '').length;
  return (
    <AppText kind="secondary">
      {joinDetails(
        t('tests.progress', { entered, students: students.length }),
        next && t('tests.next', { name: isolate(next) }),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ apart: { paddingHorizontal: GAP.md, paddingTop: GAP.md } });

// Marks entry. The keyboard's Next goes down the class, and a typed mark redraws only its own row.
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EmptyRoll, RollLine } from '@/components/classes/ClassStudentRow.jsx';
import { DraftPage } from '@/components/common/DraftPage.jsx';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { tryAndTell } from '@/components/common/actions.js';
import { testHeading } from '@/components/exams/testHeading.js';
import { keepMarks, readMarksSheet } from '@/data/exams/tests.js';
import { tryReading } from '@/rules/inputs.js';
import { WAS_ABSENT, readMarks, writtenMarks } from '@/rules/marks.js';
import { Refusal } from '@/rules/refusal.js';
import { writeBooks } from '@/state/database.js';
import { drafted, openDraft, useDraftRow } from '@/state/drafts.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Ink, LongList, ToggleButton, WritingBox } from '@/ui/index.js';

async function readSheetAndDraft(db, testId) {
  const sheet = await readMarksSheet(db, testId);
  return { ...sheet, draft: await openDraft(`marks/${sheet.test.uuid}`) };
}

function storedText({ absent, marks }) {
  if (absent) return WAS_ABSENT;
  return marks === null ? '' : writtenMarks(marks);
}

function textsOf(students, changes) {
  return students.map((student) => drafted(changes, student.id, storedText(student)));
}

function faultIn(text, test) {
  return tryReading(() => readMarks(text, test.maxMarks)).refusal;
}

export default function MarksEntryPage() {
  const { t } = useWords();
  return (
    <PageWhenRead
      reading={useRead(readSheetAndDraft, Number(useLocalSearchParams().id))}
      title={t('tests.enterMarks')}
    >
      {(sheet) => <OpenMarksSheet {...sheet} />}
    </PageWhenRead>
  );
}

function OpenMarksSheet({ test, students, draft }) {
  const words = useWords();
  const list = useRef(null);
  const fields = useRef([]);
  const textsNow = () => textsOf(students, draft.store.getState());
  // Near the top of the list, a field is clear of any keyboard and the rows below it are drawn.
  const bringUp = (index) =>
    list.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
  const scrollNear = ({ index, averageItemLength }) =>
    list.current.scrollToOffset({ offset: index * averageItemLength });

  function focusAfter(index) {
    const next = textsNow().findIndex((text, at) => at > index && text !== WAS_ABSENT);
    if (next === -1) return Keyboard.dismiss();
    bringUp(next);
    return fields.current[next]?.focus();
  }

  function saveSheet() {
    const texts = textsNow();
    const faulty = texts.findIndex((text) => faultIn(text, test));
    if (faulty !== -1) {
      bringUp(faulty);
      throw new Refusal('markFlagged', { name: words.own(students[faulty].name) });
    }
    return writeBooks(
      keepMarks,
      test.id,
      Object.fromEntries(students.map(({ id }, at) => [id, texts[at]])),
    );
  }

  return (
    <DraftPage
      {...testHeading(test, words)}
      draft={draft}
      savable={students.length > 0}
      save={saveSheet}
      after={() => router.dismissTo(`/tests/${test.id}`)}
      pinned={<EnteredCount students={students} draft={draft} />}
    >
      <LongList
        items={students}
        empty={<EmptyRoll classId={test.classId} />}
        list={{ ref: list, onScrollToIndexFailed: scrollNear, removeClippedSubviews: false }}
        renderLine={(student, index) => (
          <MarksLine
            ref={(field) => void (fields.current[index] = field)}
            student={student}
            test={test}
            draft={draft}
            returnKeyType={index === students.length - 1 ? 'done' : 'next'}
            onSubmitEditing={() => focusAfter(index)}
          />
        )}
      />
    </DraftPage>
  );
}

function EnteredCount({ students, draft }) {
  const entered = textsOf(students, useStore(draft.store)).filter((text) => text !== '').length;
  return (
    <Ink kind="secondary">
      {useWords().t('tests.progress', { entered, students: students.length })}
    </Ink>
  );
}

function MarksLine({ student, test, draft, ...field }) {
  const { t, problem } = useWords();
  const text = useDraftRow(draft, student.id, storedText(student));
  const change = (value) => tryAndTell(() => draft.change({ [student.id]: value }));
  const absent = text === WAS_ABSENT;
  const fault = faultIn(text, test);
  return (
    <RollLine student={student} error={fault && problem(fault)}>
      <WritingBox
        digits
        label={`${t('tests.marks')}: ${student.name}`}
        inputMode="decimal"
        submitBehavior="submit"
        blurOnSubmit={false}
        selectTextOnFocus
        maxLength={10}
        value={text ?? ''}
        invalid={Boolean(fault)}
        onChange={change}
        style={styles.field}
        {...field}
      />
      <ToggleButton
        title={t('register.absent')}
        label={`${t('register.absent')}: ${student.name}`}
        on={absent}
        onPress={() => change(absent ? '' : WAS_ABSENT)}
      />
    </RollLine>
  );
}

const styles = StyleSheet.create({ field: { width: 76 } });

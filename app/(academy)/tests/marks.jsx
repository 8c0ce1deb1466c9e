// Marks entry. The keyboard's Next goes down the class, and a typed mark redraws only its own row.
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ClassStudentRow, NoClassStudents } from '@/components/classes/ClassStudentRow.jsx';
import { DraftPage } from '@/components/common/DraftPage.jsx';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { runAction } from '@/components/common/actions.js';
import { testHeading } from '@/components/exams/testHeading.js';
import { readMarksSheet, saveTestMarks } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { tryParse } from '@/rules/inputs.js';
import { WAS_ABSENT, formatMarks, parseMarks } from '@/rules/marks.js';
import { Refusal } from '@/rules/refusal.js';
import { runWrite } from '@/state/database.js';
import { draftValue, useDraftChanges, useDraftRow, useSheetDraft } from '@/state/sheetDrafts.js';
import { useRead } from '@/state/useRead.js';
import { AppText, InputBox, ToggleButton, VirtualList } from '@/ui/index.js';

function storedText({ absent, marks }) {
  if (absent) return WAS_ABSENT;
  return marks === null ? '' : formatMarks(marks);
}

function textsOf(students, changes) {
  return students.map((student) => draftValue(changes, student.id, storedText(student)));
}

function faultIn(text, test) {
  return tryParse(() => parseMarks(text, test.maxMarks)).refusal;
}

export default function MarksScreen() {
  const { t } = useLocale();
  return (
    <ReadPage
      result={useRead(readMarksSheet, Number(useLocalSearchParams().id))}
      title={t('tests.enterMarks')}
    >
      {(sheet) => <MarksForm {...sheet} />}
    </ReadPage>
  );
}

function MarksForm({ test, students }) {
  const draft = useSheetDraft(`marks/${test.uuid}`);
  const locale = useLocale();
  const list = useRef(null);
  const fields = useRef([]);
  const textsNow = () => textsOf(students, draft.changes());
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
      throw new Refusal('markFlagged', { name: locale.isolate(students[faulty].name) });
    }
    return runWrite(
      saveTestMarks,
      test.id,
      Object.fromEntries(students.map(({ id }, at) => [id, texts[at]])),
    );
  }

  return (
    <DraftPage
      {...testHeading(test, locale)}
      draft={draft}
      savable={students.length > 0}
      save={saveSheet}
      after={() => router.dismissTo(`/tests/${test.id}`)}
      pinned={<EnteredCount students={students} draft={draft} />}
    >
      <VirtualList
        items={students}
        empty={<NoClassStudents classId={test.classId} />}
        list={{ ref: list, onScrollToIndexFailed: scrollNear, removeClippedSubviews: false }}
        renderRow={(student, index) => (
          <MarksRow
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
  const entered = textsOf(students, useDraftChanges(draft)).filter((text) => text !== '').length;
  return (
    <AppText kind="secondary">
      {useLocale().t('tests.progress', { entered, students: students.length })}
    </AppText>
  );
}

function MarksRow({ student, test, draft, ...field }) {
  const { t, errorText } = useLocale();
  const text = useDraftRow(draft, student.id, storedText(student));
  const change = (value) => runAction(() => draft.change({ [student.id]: value }));
  const absent = text === WAS_ABSENT;
  const fault = faultIn(text, test);
  return (
    <ClassStudentRow student={student} error={fault && errorText(fault)}>
      <InputBox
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
        title={t('attendance.absent')}
        label={`${t('attendance.absent')}: ${student.name}`}
        on={absent}
        onPress={() => change(absent ? '' : WAS_ABSENT)}
      />
    </ClassStudentRow>
  );
}

const styles = StyleSheet.create({ field: { width: 76 } });

// A student's row in a marks sheet. It lays the sheet's draft over what is stored.
import { StyleSheet } from 'react-native';
import { ClassStudentRow } from '@/components/classes/ClassStudentRow.jsx';
import { runAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { tryParse } from '@/rules/inputs.js';
import { WAS_ABSENT, formatMarks, parseMarks } from '@/rules/marks.js';
import { useDraftRow } from '@/state/sheetDrafts.js';
import { InputBox, ToggleButton } from '@/ui/index.js';

/** A stored mark as it would be typed. */
export function typedMarks({ absent, marks }) {
  if (absent) return WAS_ABSENT;
  return marks === null ? '' : formatMarks(marks);
}

export function faultInMarks(text, test) {
  return tryParse(() => parseMarks(text, test.maxMarks)).refusal;
}

export function MarksRow({ student, test, draft, ...field }) {
  const { t, errorText } = useLocale();
  const text = useDraftRow(draft, student.id, typedMarks(student));
  const change = (value, more) => runAction(() => draft.change({ [student.id]: value, ...more }));
  const absent = text === WAS_ABSENT;
  const fault = faultInMarks(text, test);
  // The draft holds what was typed for as long as Absent covers it.
  const covered = `${student.id}/covered`;
  const toggleAbsent = () =>
    absent ? change(draft.changes()[covered] ?? '') : change(WAS_ABSENT, { [covered]: text });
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
        onChange={(typed) => change(typed)}
        style={styles.field}
        {...field}
      />
      <ToggleButton
        title={t('attendance.absent')}
        label={`${t('attendance.absent')}: ${student.name}`}
        on={absent}
        onPress={toggleAbsent}
      />
    </ClassStudentRow>
  );
}

const styles = StyleSheet.create({ field: { width: 76 } });

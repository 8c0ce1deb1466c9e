// A student's row in a register or a marks sheet, with its control at the end or underneath.
import { StyleSheet, View } from 'react-native';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { StudentAvatar } from '@/components/students/StudentAvatar.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { URDU_LETTER } from '@/lib/scripts.js';
import {
  AppButton,
  AppText,
  DetailLine,
  EmptyMessage,
  GAP,
  HStack,
  TOUCH_TARGET,
  Touchable,
  VStack,
  useIsNarrow,
} from '@/ui/index.js';

// A name with more letters than this fills the row's height, so its roll number shares its last line.
const LONG_NAME = { latin: 22, urdu: 16 };

/**
 * On a narrow screen the control goes under the name, unless it is `inline`, when the picture makes
 * way for it. With `onPress` the name is a button.
 */
export function ClassStudentRow({ student, error, inline, onPress, children }) {
  const narrow = useIsNarrow();
  const under = narrow && !inline;
  const Who = onPress ? Touchable : View;
  return (
    <VStack gap="xs" style={[styles.line, under && styles.tall]}>
      <HStack>
        <Who style={styles.who} {...(onPress && { onPress })}>
          {!(narrow && inline) && <StudentAvatar student={student} size="small" />}
          <StudentName student={student} />
        </Who>
        {!under && children}
      </HStack>
      {under && <HStack style={styles.under}>{children}</HStack>}
      {error ? (
        <AppText kind="secondary" tone="bad" role="alert">
          {error}
        </AppText>
      ) : null}
    </VStack>
  );
}

/** The name is never cut, since names in one class often differ only at their ends. */
function StudentName({ student: { name, status, rollNo, fatherName } }) {
  const { t, isolate, joinDetails } = useLocale();
  const detail = joinDetails(
    status === 'left' && t('status.left'),
    rollNo ? t('student.roll', { rollNo: isolate(rollNo) }) : fatherName,
  );
  const script = URDU_LETTER.test(name) ? 'urdu' : 'latin';
  const nameText = (
    <AppText kind="strong" style={styles[script]}>
      {name}
    </AppText>
  );
  if (rollNo && status !== 'left' && name.length > LONG_NAME[script])
    return (
      <AppText grow style={[styles[script], styles.sans]}>
        {nameText}{' '}
        <AppText kind="secondary" style={styles.detail}>
          {isolate(detail.replace(/ /g, '\u00A0'))}
        </AppText>
      </AppText>
    );
  return (
    <VStack grow>
      {nameText}
      <DetailLine text={detail} style={styles.detail} />
    </VStack>
  );
}

export function NoClassStudents({ classId }) {
  const { t } = useLocale();
  return (
    <EmptyMessage icon="people-outline" title={t('classes.noStudents')}>
      <AppButton
        icon="person-add-outline"
        title={t('students.add')}
        onPress={() => goToNewStudent(classId)}
      />
    </EmptyMessage>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 10, paddingVertical: 3 },
  tall: { paddingBottom: GAP.sm },
  who: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: TOUCH_TARGET,
  },
  under: { justifyContent: 'flex-end' },
  latin: { fontSize: 14, lineHeight: 16 },
  urdu: { fontSize: 15, lineHeight: 23 },
  sans: { fontFamily: 'System' },
  detail: { fontSize: 12, lineHeight: 18 },
});

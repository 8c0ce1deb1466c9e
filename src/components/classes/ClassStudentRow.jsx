// A student's row in a register or a marks sheet, with its control at the end or underneath.
import { StyleSheet } from 'react-native';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { StudentAvatar } from '@/components/students/StudentAvatar.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, AppText, EmptyMessage, GAP, HStack, VStack, useIsNarrow } from '@/ui/index.js';

export function ClassStudentRow({ student, error, children }) {
  const { t, joinDetails } = useLocale();
  const detail = joinDetails(
    student.status === 'left' && t('status.left'),
    student.rollNo ?? student.fatherName,
  );
  const narrow = useIsNarrow();
  return (
    <VStack gap="xs" style={styles.line}>
      <HStack>
        <StudentAvatar student={student} size="small" />
        <VStack grow>
          <AppText kind="strong" lines={2}>
            {student.name}
          </AppText>
          {detail ? (
            <AppText kind="secondary" lines={1}>
              {detail}
            </AppText>
          ) : null}
        </VStack>
        {!narrow && children}
      </HStack>
      {narrow && <HStack style={styles.under}>{children}</HStack>}
      {error ? (
        <AppText kind="secondary" tone="bad" role="alert">
          {error}
        </AppText>
      ) : null}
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
  under: { justifyContent: 'flex-end' },
  line: { paddingHorizontal: 10, paddingVertical: GAP.sm },
});

// A student's row: who they are, and where their account stands.
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { balanceStatus } from '@/rules/fees.js';
import { AppText, HStack, ListItem, StatusTag, VStack } from '@/ui/index.js';
import { StudentAvatar } from './StudentAvatar.jsx';

export const STATUS_TONES = {
  paid: 'good',
  advance: 'good',
  pending: 'warn',
  partial: 'warn',
  overdue: 'bad',
  waived: 'info',
};

/** With both lines of details. */
export const STUDENT_ROW_HEIGHT = 77;

export function goToStudent(studentId) {
  router.push(`/student/${studentId}`);
}

/** Takes ListItem's props too. It ends in the student's balance unless given another `trail`. */
export function StudentListItem({ student, onPress, ticked, detail, trail }) {
  return (
    <ListItem
      title={student.name}
      detail={detail ?? <StudentDetails student={student} />}
      lead={<StudentAvatar student={student} />}
      trail={trail === undefined ? <BalanceStatus student={student} /> : trail}
      ticked={ticked}
      onPress={onPress}
    />
  );
}

/** What tells namesakes apart. Each part is its own text, so a long one is cut at its own end. */
const StudentDetails = memo(function StudentDetails({
  student: { rollNo, fatherName, status, feeDay, classNames = [] },
}) {
  const { t, list } = useLocale();
  return (
    <>
      <DetailLine
        text={list(classNames)}
        uncut={
          status === 'left' ? t('status.left') : feeDay && t('student.ownFeeDay', { day: feeDay })
        }
      />
      <DetailLine text={fatherName} uncut={rollNo && t('student.roll', { rollNo })} />
    </>
  );
});

function DetailLine({ text, uncut }) {
  const line = (part, style) => (
    <AppText kind="secondary" lines={1} style={style}>
      {part}
    </AppText>
  );
  if (!text || !uncut) return text || uncut ? line(text || uncut) : null;
  return (
    <HStack gap="xs">
      {line(text)}
      {line('·', styles.uncut)}
      {line(uncut, styles.uncut)}
    </HStack>
  );
}

const BalanceStatus = memo(function BalanceStatus({ student }) {
  const status = student.credit > 0 ? 'advance' : balanceStatus(student);
  return <AmountAndStatus amount={student.owes || student.credit || null} status={status} />;
});

/** A bold amount over its status. */
export function AmountAndStatus({ amount, status, tone = STATUS_TONES[status] }) {
  const { t, money } = useLocale();
  return (
    <VStack align="end" gap="xs">
      {amount !== null && (
        <AppText kind="strong" tone={tone}>
          {money(amount)}
        </AppText>
      )}
      <StatusTag tone={STATUS_TONES[status]}>{t(`status.${status}`)}</StatusTag>
    </VStack>
  );
}

const styles = StyleSheet.create({ uncut: { flexShrink: 0, maxWidth: '70%' } });

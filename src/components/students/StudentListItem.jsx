// A student's row: who they are, and where their account stands.
import { router } from 'expo-router';
import { memo } from 'react';
import { useLocale } from '@/i18n/useLocale.js';
import { balanceStatus } from '@/rules/fees.js';
import { AppText, DetailLine, ListItem, StatusTag, VStack } from '@/ui/index.js';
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

/** What tells namesakes apart. */
const StudentDetails = memo(function StudentDetails({
  student: { rollNo, fatherName, status, feeDay, classNames = [] },
}) {
  const { t, list, joinDetails } = useLocale();
  const note =
    status === 'left' ? t('status.left') : feeDay && t('student.ownFeeDay', { day: feeDay });
  const roll = rollNo && t('student.roll', { rollNo });
  return (
    <>
      <DetailLine keepsEnd text={joinDetails(list(classNames), note)} />
      <DetailLine keepsEnd text={joinDetails(fatherName, roll)} />
    </>
  );
});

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

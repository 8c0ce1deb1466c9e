// A student's row: who they are, and where their account stands.
import { router } from 'expo-router';
import { useLocale } from '@/i18n/useLocale.js';
import { balanceStatus } from '@/rules/fees.js';
import { AppText, ListItem, StatusTag, VStack } from '@/ui/index.js';
import { StudentAvatar } from './StudentAvatar.jsx';

export const STATUS_TONES = {
  paid: 'good',
  advance: 'good',
  pending: 'warn',
  partial: 'warn',
  overdue: 'bad',
  waived: 'info',
};

export function goToStudent(studentId) {
  router.push(`/student/${studentId}`);
}

/** Takes ListItem's props too. It ends in the student's balance unless given another `trail`. */
export function StudentListItem({ student, onPress, ticked, detail, trail }) {
  const { t, joinDetails } = useLocale();
  const { name, rollNo, fatherName, status, classNames = [] } = student;
  return (
    <ListItem
      title={name}
      detail={
        detail ??
        joinDetails(status === 'left' && t('status.left'), rollNo, fatherName, ...classNames)
      }
      lead={<StudentAvatar student={student} />}
      trail={trail === undefined ? <BalanceStatus student={student} /> : trail}
      ticked={ticked}
      onPress={onPress}
    />
  );
}

function BalanceStatus({ student }) {
  const status = student.credit > 0 ? 'advance' : balanceStatus(student);
  return <AmountAndStatus amount={student.owes || student.credit || null} status={status} />;
}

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

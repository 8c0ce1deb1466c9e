// A student's row: who they are, and where their account stands.
import { router } from 'expo-router';
import { standingOf } from '@/rules/fees.js';
import { useWords } from '@/state/useLocale.js';
import { Down, Ink, ListLine, StatusTag } from '@/ui/index.js';
import { Portrait } from './StudentAvatar.jsx';

export const STATUS_TONES = {
  paid: 'good',
  advance: 'good',
  pending: 'warn',
  partial: 'warn',
  overdue: 'bad',
  waived: 'info',
};

export function visitStudent(studentId) {
  router.push(`/student/${studentId}`);
}

/** Takes ListLine's props too. It ends in the student's balance unless given another `trail`. */
export function StudentLine({ student, onPress, ticked, detail, trail }) {
  const { t, dotted } = useWords();
  const { name, rollNo, fatherName, status, classNames = [] } = student;
  return (
    <ListLine
      title={name}
      detail={
        detail ?? dotted(status === 'left' && t('status.left'), rollNo, fatherName, ...classNames)
      }
      lead={<Portrait student={student} />}
      trail={trail === undefined ? <Standing student={student} /> : trail}
      ticked={ticked}
      onPress={onPress}
    />
  );
}

function Standing({ student }) {
  const status = student.credit > 0 ? 'advance' : standingOf(student);
  return <AmountAndStatus amount={student.owes || student.credit || null} status={status} />;
}

/** A bold amount over its status. */
export function AmountAndStatus({ amount, status, tone = STATUS_TONES[status] }) {
  const { t, money } = useWords();
  return (
    <Down align="end" gap="xs">
      {amount !== null && (
        <Ink kind="strong" tone={tone}>
          {money(amount)}
        </Ink>
      )}
      <StatusTag tone={STATUS_TONES[status]}>{t(`status.${status}`)}</StatusTag>
    </Down>
  );
}

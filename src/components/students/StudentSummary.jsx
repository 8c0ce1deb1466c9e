// The top of the student's page: who they are, what they owe or have in advance, and the main actions.
import { LineAction } from '@/components/common/TextButton.jsx';
import { usePaperButton } from '@/components/common/usePdfButton.js';
import { LatestOpening } from '@/components/messages/LastMessage.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { useReminderButton } from '@/components/messages/useMessageButton.js';
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { standingOf } from '@/rules/fees.js';
import { useWords } from '@/state/useLocale.js';
import {
  Across,
  Down,
  Hairline,
  Ink,
  PushButton,
  Slab,
  StatusTag,
  Tallies,
  Tally,
} from '@/ui/index.js';
import { Portrait } from './StudentAvatar.jsx';
import { STATUS_TONES } from './StudentListItem.jsx';

export function AccountCard({ student }) {
  const { t, money, date, dotted, ltr } = useWords();
  const { owes, overdue, credit, monthlyFee, rollNo, phone } = student;
  const lines = [
    student.fatherName,
    phone && ltr(phone),
    dotted(
      rollNo && t('student.roll', { rollNo }),
      monthlyFee !== null && t('classes.feeAMonth', { amount: money(monthlyFee) }),
    ),
    student.notes,
  ];
  return (
    <Slab>
      <Across gap="md">
        <Portrait student={student} size="large" />
        <Down grow align="start">
          <Ink kind="heading">{student.name}</Ink>
          {lines.filter(Boolean).map((line) => (
            <Ink key={line} kind="secondary">
              {line}
            </Ink>
          ))}
          {student.status === 'left' && (
            <StatusTag tone="secondary">
              {t('student.leftOn', { date: date(student.leftDate) })}
            </StatusTag>
          )}
        </Down>
      </Across>
      <Hairline />
      <Tallies>
        <Tally
          kind="figure"
          label={t('ledger.owed')}
          value={money(owes)}
          tone={owes ? STATUS_TONES[standingOf(student)] : 'text'}
        />
        {overdue > 0 ? (
          <Tally kind="figure" label={t('status.overdue')} value={money(overdue)} tone="bad" />
        ) : (
          <Tally
            kind="figure"
            label={t('status.advance')}
            value={money(credit)}
            tone={credit ? 'good' : 'secondary'}
          />
        )}
      </Tallies>
      <PushButton
        icon="cash-outline"
        title={t('payment.add')}
        onPress={() => startPayment(student.id)}
      />
      <ForTheParent student={student} />
    </Slab>
  );
}

function ForTheParent({ student }) {
  const { t } = useWords();
  return (
    <Down>
      <Across even gap="none">
        <LineAction {...useReminderButton([student])} title={t('messages.remind')} />
        <LineAction
          {...usePaperButton('statement', student.id)}
          title={t('papers.shareStatement')}
        />
      </Across>
      <PhoneHint student={student} />
      {student.owes === 0 && (
        <Ink kind="secondary" centred>
          {t('refused.nothingToRemind')}
        </Ink>
      )}
      <LatestOpening studentId={student.id} />
    </Down>
  );
}

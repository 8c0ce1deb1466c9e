// The top of the student's page: who they are, what they owe or have in advance, and the main actions.
import { TextButton } from '@/components/common/TextButton.jsx';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { LastMessage } from '@/components/messages/LastMessage.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { useReminderButton } from '@/components/messages/useMessageButton.js';
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { readStatement } from '@/data/fees/statement.js';
import { useLocale } from '@/i18n/useLocale.js';
import { statementPdf } from '@/pdf/statement.js';
import { balanceStatus } from '@/rules/fees.js';
import {
  AppButton,
  AppText,
  FigureGroup,
  FigureText,
  HStack,
  Separator,
  StatusTag,
  Surface,
  VStack,
} from '@/ui/index.js';
import { StudentAvatar } from './StudentAvatar.jsx';
import { STATUS_TONES } from './StudentListItem.jsx';

export function StudentSummary({ student }) {
  const { t, money, date, joinDetails, ltr } = useLocale();
  const { owes, overdue, credit, monthlyFee, rollNo, phone } = student;
  const lines = [
    student.fatherName,
    phone && ltr(phone),
    joinDetails(
      rollNo && t('student.roll', { rollNo }),
      monthlyFee !== null && t('classes.feeAMonth', { amount: money(monthlyFee) }),
    ),
    student.notes,
  ];
  return (
    <Surface>
      <HStack gap="md">
        <StudentAvatar student={student} size="large" />
        <VStack grow align="start">
          <AppText kind="heading">{student.name}</AppText>
          {lines.filter(Boolean).map((line) => (
            <AppText key={line} kind="secondary">
              {line}
            </AppText>
          ))}
          {student.status === 'left' && (
            <StatusTag tone="secondary">
              {t('student.leftOn', { date: date(student.leftDate) })}
            </StatusTag>
          )}
        </VStack>
      </HStack>
      <Separator />
      <FigureGroup>
        <FigureText
          kind="figure"
          label={t('fees.owed')}
          value={money(owes)}
          tone={owes ? STATUS_TONES[balanceStatus(student)] : 'text'}
        />
        {overdue > 0 ? (
          <FigureText kind="figure" label={t('status.overdue')} value={money(overdue)} tone="bad" />
        ) : (
          <FigureText
            kind="figure"
            label={t('status.advance')}
            value={money(credit)}
            tone={credit ? 'good' : 'secondary'}
          />
        )}
      </FigureGroup>
      <AppButton
        icon="cash-outline"
        title={t('payments.add')}
        onPress={() => startPayment(student.id)}
      />
      <ParentActions student={student} />
    </Surface>
  );
}

function ParentActions({ student }) {
  const { t } = useLocale();
  return (
    <VStack>
      <HStack even gap="none">
        <TextButton {...useReminderButton([student])} title={t('messages.remind')} />
        <TextButton
          {...usePdfButton({ read: readStatement, render: statementPdf }, student.id)}
          title={t('pdf.shareStatement')}
        />
      </HStack>
      <PhoneHint student={student} />
      {student.owes === 0 && (
        <AppText kind="secondary" centered>
          {t('refused.nothingToRemind')}
        </AppText>
      )}
      <LastMessage studentId={student.id} />
    </VStack>
  );
}

// The top of the student's page: who they are, what they owe, and the main actions.
import { StyleSheet } from 'react-native';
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
  FigureText,
  GAP,
  HStack,
  StatusTag,
  Surface,
  VStack,
} from '@/ui/index.js';
import { CallButton } from './CallButton.jsx';
import { StudentAvatar } from './StudentAvatar.jsx';
import { STATUS_TONES } from './StudentListItem.jsx';

const STATEMENT_PDF = { read: readStatement, render: statementPdf };

export function StudentSummary({ student }) {
  const { t, money, date, joinDetails, ltr } = useLocale();
  const { monthlyFee, rollNo, feeDay } = student;
  const phones = [student.phone, student.phone2].filter(Boolean);
  const lines = [
    joinDetails(student.fatherName, rollNo && t('student.roll', { rollNo })),
    joinDetails(...phones.map(ltr)),
    joinDetails(
      monthlyFee !== null && t('classes.feeAMonth', { amount: money(monthlyFee) }),
      feeDay && t('student.ownFeeDay', { day: feeDay }),
    ),
  ];
  return (
    <Surface style={styles.card}>
      <HStack gap="md">
        <StudentAvatar student={student} size="large" />
        <VStack grow align="start">
          {lines.map((line, index) =>
            line ? (
              <AppText key={index} kind="secondary">
                {line}
              </AppText>
            ) : null,
          )}
          {student.status === 'left' && (
            <StatusTag tone="secondary">
              {t('student.leftOn', { date: date(student.leftDate) })}
            </StatusTag>
          )}
        </VStack>
        {phones.length > 0 && <CallButton student={student} />}
      </HStack>
      {student.notes ? (
        <AppText kind="secondary" style={styles.below}>
          {student.notes}
        </AppText>
      ) : null}
      <HStack wrap gap="md" style={styles.below}>
        <AmountOwed student={student} />
        <AppButton
          icon="cash-outline"
          title={t('payments.add')}
          style={styles.pay}
          onPress={() => startPayment(student.id)}
        />
      </HStack>
      <HStack even gap="none">
        <TextButton {...useReminderButton([student])} title={t('messages.remind')} />
        <TextButton {...usePdfButton(STATEMENT_PDF, student.id)} title={t('pdf.shareStatement')} />
      </HStack>
      <PhoneHint student={student} />
      <LastMessage studentId={student.id} />
    </Surface>
  );
}

function AmountOwed({ student }) {
  const { t, money } = useLocale();
  const { owes, overdue } = student;
  if (owes === 0) return <StatusTag tone="good">{t('fees.nothingOwed')}</StatusTag>;
  return (
    <VStack>
      <FigureText
        kind="figure"
        label={t('fees.owed')}
        value={money(owes)}
        tone={STATUS_TONES[balanceStatus(student)]}
      />
      {overdue > 0 && overdue < owes && (
        <AppText kind="secondary" tone="bad">
          {t('fees.overduePart', { amount: money(overdue) })}
        </AppText>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: GAP.xs },
  below: { marginTop: GAP.sm },
  pay: { flexGrow: 1 },
});

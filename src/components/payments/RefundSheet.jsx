// Gives back some or all of a student's advance, and opens a refund to be read or corrected.
import { DeletionSheet } from '@/components/common/DeletionSheet.jsx';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { FormAmount, FormPaymentDetails, FormReason } from '@/components/common/formFields.jsx';
import { correctRefund, createRefund, deleteRefund, readRefund } from '@/data/payments/refunds.js';
import { useLocale } from '@/i18n/useLocale.js';
import { formatAmount } from '@/rules/money.js';
import { paymentCorrectionSchema, paymentSchema } from '@/rules/payments.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { AppText, HStack, SheetFrame, openSheet } from '@/ui/index.js';
import { CorrectOrDelete } from './CorrectOrDelete.jsx';

export function RefundSheet({ student, onSaved }) {
  const { t, joinDetails, balance } = useLocale();
  return (
    <FormSheet
      title={t('refund.give')}
      detail={joinDetails(student.name, balance(student))}
      schema={paymentSchema(useToday())}
      initial={{ amount: formatAmount(student.credit), method: 'cash', date: '', note: '' }}
      save={(typed) => runWrite(createRefund, student.id, typed)}
      button={{ title: t('refund.save') }}
      onSaved={onSaved}
    >
      {(form) => <RefundFields form={form} />}
    </FormSheet>
  );
}

function RefundFields({ form }) {
  return (
    <>
      <FormAmount form={form} large />
      <FormPaymentDetails form={form} />
    </>
  );
}

export function RefundDetailsSheet({ refundId }) {
  const { t, money, method, shortDay, joinDetails } = useLocale();

  function askToDelete({ amount }) {
    openSheet(DeletionSheet, {
      title: t('refund.deleteTitle'),
      effect: t('refund.deleteEffect', { amount: money(amount) }),
      remove: (typed) => runWrite(deleteRefund, refundId, typed),
    });
  }

  return (
    <ReadSheet result={useRead(readRefund, refundId)} title={t('refund.one')}>
      {(refund) => (
        <SheetFrame
          title={t('refund.one')}
          detail={refund.studentName}
          footer={
            <CorrectOrDelete
              onCorrect={() => openSheet(CorrectRefundSheet, { refund })}
              onDelete={() => askToDelete(refund)}
            />
          }
        >
          <HStack spread wrap>
            <AppText kind="hero">{money(refund.amount)}</AppText>
            <AppText kind="secondary">
              {joinDetails(method(refund.method), shortDay(refund.date))}
            </AppText>
          </HStack>
          {refund.note ? <AppText>{refund.note}</AppText> : null}
        </SheetFrame>
      )}
    </ReadSheet>
  );
}

function CorrectRefundSheet({ refund: { id, studentName, amount, method, date, note } }) {
  return (
    <FormSheet
      title={useLocale().t('refund.correctTitle')}
      detail={studentName}
      schema={paymentCorrectionSchema(useToday())}
      initial={{ amount: formatAmount(amount), method, date, note: note ?? '', reason: '' }}
      save={(typed) => runWrite(correctRefund, id, typed)}
    >
      {(form) => (
        <>
          <RefundFields form={form} />
          <FormReason form={form} />
        </>
      )}
    </FormSheet>
  );
}

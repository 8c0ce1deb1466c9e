// A receipt as it was issued, with what can be done to it.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { ReadResult, ReadSheet } from '@/components/common/ReadResult.jsx';
import { FormPaymentDetails, FormReason } from '@/components/common/formFields.jsx';
import { DeletionSheet } from '@/components/fees/DeletionSheet.jsx';
import { deletePayment, updatePaymentDetails } from '@/data/payments/payments.js';
import { readReceipt, readWaivedDuesPaidBy } from '@/data/payments/receipts.js';
import { useLocale } from '@/i18n/useLocale.js';
import { paymentCorrectionSchema } from '@/rules/payments.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppIcon,
  AppText,
  DeleteButton,
  HStack,
  Notice,
  SheetFrame,
  closeSheet,
  openSheet,
} from '@/ui/index.js';
import { AllocationList } from './AllocationList.jsx';
import { ReceiptSharing } from './ReceiptSharing.jsx';

export function ReceiptSheet({ receiptNo, justSaved }) {
  return (
    <ReadResult result={useRead(readReceipt, receiptNo)}>
      {(receipt) => <IssuedReceipt receipt={receipt} justSaved={justSaved} />}
    </ReadResult>
  );
}

function IssuedReceipt({ receipt, justSaved }) {
  const { t, money, method, shortDay, joinDetails, list } = useLocale();
  const students = receipt.parts.map((part) => part.student);
  const number = t('payments.receipt', { number: receipt.receiptNo });
  const corrections = (
    <HStack even>
      <AppButton
        kind="outline"
        icon="create-outline"
        title={t('payments.correct')}
        onPress={() => openSheet(CorrectionSheet, { receipt })}
      />
      <DeleteButton
        title={t('common.delete')}
        onPress={() => openSheet(ReceiptDeletionSheet, { receipt })}
      />
    </HStack>
  );
  return (
    <SheetFrame
      title={justSaved ? t('payments.saved') : number}
      detail={list(students.map(({ name }) => name))}
      lead={
        <AppIcon
          name={justSaved ? 'checkmark-circle' : 'receipt-outline'}
          tone={justSaved ? 'good' : 'brand'}
          size={36}
        />
      }
      footer={
        <>
          <ReceiptSharing receiptNo={receipt.receiptNo} students={students} />
          {justSaved ? (
            <AppButton kind="outline" title={t('common.done')} onPress={closeSheet} />
          ) : (
            corrections
          )}
        </>
      }
    >
      <HStack spread wrap>
        <AppText kind="hero">{money(receipt.amount)}</AppText>
        <AppText kind="secondary">
          {joinDetails(justSaved && number, method(receipt.method), shortDay(receipt.date))}
        </AppText>
      </HStack>
      {receipt.note ? <AppText>{receipt.note}</AppText> : null}
      <AllocationList label={t('payments.itPaid')} parts={receipt.parts} students={students} />
    </SheetFrame>
  );
}

function CorrectionSheet({ receipt: { receiptNo, method, date, note } }) {
  const { t } = useLocale();
  return (
    <FormSheet
      title={t('payments.correctTitle', { number: receiptNo })}
      detail={t('payments.correctHint')}
      schema={paymentCorrectionSchema(useToday())}
      initial={{ method, date, note: note ?? '', reason: '' }}
      save={(typed) => runWrite(updatePaymentDetails, receiptNo, typed)}
    >
      {(form) => (
        <>
          <FormPaymentDetails form={form} />
          <FormReason form={form} />
        </>
      )}
    </FormSheet>
  );
}

function ReceiptDeletionSheet({ receipt }) {
  const title = useLocale().t('payments.deleteTitle', { number: receipt.receiptNo });
  return (
    <ReadSheet result={useRead(readWaivedDuesPaidBy, receipt.receiptNo)} title={title}>
      {(waived) => <ReceiptDeletion title={title} receipt={receipt} waived={waived} />}
    </ReadSheet>
  );
}

function ReceiptDeletion({ title, receipt: { receiptNo, amount, parts }, waived }) {
  const { t, money, list, dueName } = useLocale();

  return (
    <DeletionSheet
      title={title}
      effect={t(parts.length > 1 ? 'payments.deleteFamilyEffect' : 'payments.deleteEffect', {
        amount: money(amount),
      })}
      remove={(typed) => runWrite(deletePayment, receiptNo, typed)}
    >
      {waived.length > 0 && (
        <Notice tone="warn">
          {t('payments.staysWaived', { months: list(waived.map(dueName)) })}
        </Notice>
      )}
    </DeletionSheet>
  );
}

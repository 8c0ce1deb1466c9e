// A receipt as it was issued, with what can be done to it.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { BoundMoneyDetails, BoundReason } from '@/components/common/formFields.jsx';
import { DeletionSheet } from '@/components/fees/DeletionSheet.jsx';
import { correctPayment, removePayment } from '@/data/payments/payments.js';
import { readReceipt, readWaivedDuesPaidBy } from '@/data/payments/receipts.js';
import { paymentCorrectionEntry } from '@/rules/payments.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  Advice,
  DeleteButton,
  Glyph,
  Ink,
  PushButton,
  SheetFrame,
  lowerSheet,
  raiseSheet,
} from '@/ui/index.js';
import { PaidLines } from './AllocationList.jsx';
import { ReceiptSharing } from './ReceiptSharing.jsx';

export function ReceiptSheet({ receiptNo, justSaved }) {
  return (
    <WhenRead reading={useRead(readReceipt, receiptNo)}>
      {(receipt) => <IssuedReceipt receipt={receipt} justSaved={justSaved} />}
    </WhenRead>
  );
}

function IssuedReceipt({ receipt, justSaved }) {
  const { t, money, method, nearDay, dotted, list } = useWords();
  const students = receipt.parts.map((part) => part.student);
  const number = t('payment.receipt', { number: receipt.receiptNo });
  const corrections = (
    <Across even>
      <PushButton
        kind="outline"
        icon="create-outline"
        title={t('payment.correct')}
        onPress={() => raiseSheet(CorrectionSheet, { receipt })}
      />
      <DeleteButton
        title={t('common.delete')}
        onPress={() => raiseSheet(ReceiptDeletionSheet, { receipt })}
      />
    </Across>
  );
  return (
    <SheetFrame
      title={justSaved ? t('payment.saved') : number}
      detail={list(students.map(({ name }) => name))}
      lead={
        <Glyph
          name={justSaved ? 'checkmark-circle' : 'receipt-outline'}
          tone={justSaved ? 'good' : 'brand'}
          size={36}
        />
      }
      footer={
        <>
          <ReceiptSharing receiptNo={receipt.receiptNo} students={students} />
          {justSaved ? (
            <PushButton kind="outline" title={t('common.done')} onPress={lowerSheet} />
          ) : (
            corrections
          )}
        </>
      }
    >
      <Across spread wrap>
        <Ink kind="hero">{money(receipt.amount)}</Ink>
        <Ink kind="secondary">
          {dotted(justSaved && number, method(receipt.method), nearDay(receipt.date))}
        </Ink>
      </Across>
      {receipt.note ? <Ink>{receipt.note}</Ink> : null}
      <PaidLines label={t('payment.itPaid')} parts={receipt.parts} students={students} />
    </SheetFrame>
  );
}

function CorrectionSheet({ receipt: { receiptNo, method, date, note } }) {
  const { t } = useWords();
  return (
    <FormSheet
      title={t('payment.correctTitle', { number: receiptNo })}
      detail={t('payment.correctHint')}
      schema={paymentCorrectionEntry(useToday())}
      initial={{ method, date, note: note ?? '', reason: '' }}
      save={(typed) => writeBooks(correctPayment, receiptNo, typed)}
    >
      {(form) => (
        <>
          <BoundMoneyDetails form={form} />
          <BoundReason form={form} />
        </>
      )}
    </FormSheet>
  );
}

function ReceiptDeletionSheet({ receipt: { receiptNo, amount, parts } }) {
  const { t, money, list, dueName } = useWords();
  const { data: waived = [] } = useRead(readWaivedDuesPaidBy, receiptNo);
  return (
    <DeletionSheet
      title={t('payment.deleteTitle', { number: receiptNo })}
      effect={t(parts.length > 1 ? 'payment.deleteFamilyEffect' : 'payment.deleteEffect', {
        amount: money(amount),
      })}
      remove={(typed) => writeBooks(removePayment, receiptNo, typed)}
    >
      {waived.length > 0 && (
        <Advice tone="warn">
          {t('payment.staysWaived', { months: list(waived.map(dueName)) })}
        </Advice>
      )}
    </DeletionSheet>
  );
}

// A receipt as it was issued, with what can be done to it.
import { DeletionSheet } from '@/components/common/DeletionSheet.jsx';
import { ReadResult, ReadSheet } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { BalanceAfter } from '@/components/fees/LedgerChanges.jsx';
import { PromiseButton } from '@/components/messages/PromiseButton.jsx';
import { deletePayment } from '@/data/payments/corrections.js';
import { readReceipt } from '@/data/payments/receipts.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { usePreview, useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppIcon,
  AppText,
  HStack,
  Notice,
  SheetFrame,
  closeSheet,
  openSheet,
  showSnackbar,
} from '@/ui/index.js';
import { AllocationList } from './AllocationList.jsx';
import { CorrectOrDelete } from './CorrectOrDelete.jsx';
import { CorrectPaymentSheet } from './CorrectPaymentSheet.jsx';
import { ReceiptSharing } from './ReceiptSharing.jsx';

/** `studentId` is the child from whose page it was opened, if it was. */
export function ReceiptSheet({ receiptNo, justSaved, studentId }) {
  return (
    <ReadSheet
      result={useRead(readReceipt, receiptNo)}
      title={useLocale().t('payments.receipt', { number: receiptNo })}
    >
      {(receipt) => <IssuedReceipt receipt={receipt} justSaved={justSaved} studentId={studentId} />}
    </ReadSheet>
  );
}

function IssuedReceipt({ receipt, justSaved, studentId }) {
  const { t, money, method, shortDay, joinDetails, list, ltr } = useLocale();
  const students = receipt.parts.map((part) => part.student);
  const paidFor = receipt.parts.filter((part) => part.amount > 0);
  const stillOwing = justSaved && students.find(({ owes }) => owes > 0);
  const number = t('payments.receipt', { number: receipt.receiptNo });
  const [undo, undoing] = useAction(async () => {
    await runWrite(deletePayment, receipt.receiptNo);
    closeSheet();
    showSnackbar(t('payments.wasCancelled', { number: receipt.receiptNo }));
  });
  const onReissued = (receiptNo) => openSheet(ReceiptSheet, { receiptNo });
  const actions = justSaved ? (
    <HStack even>
      <AppButton
        kind="outline"
        icon="arrow-undo-outline"
        title={t('common.undo')}
        busy={undoing}
        onPress={undo}
      />
      <AppButton kind="outline" title={t('common.done')} onPress={closeSheet} />
    </HStack>
  ) : (
    <CorrectOrDelete
      onCorrect={() => openSheet(CorrectPaymentSheet, { receipt, onReissued })}
      onDelete={() => openSheet(DeletePaymentSheet, { receipt })}
    />
  );
  return (
    <SheetFrame
      title={justSaved ? t('payments.saved') : number}
      detail={list(paidFor.map((part) => part.student.name))}
      lead={
        <AppIcon
          name={justSaved ? 'checkmark-circle' : 'receipt-outline'}
          tone={justSaved ? 'good' : 'brand'}
          size={36}
        />
      }
      footer={
        <>
          <ReceiptSharing receiptNo={receipt.receiptNo} students={students} studentId={studentId} />
          {actions}
        </>
      }
    >
      <HStack spread wrap>
        <AppText kind="hero">{money(receipt.amount)}</AppText>
        <AppText kind="secondary">
          {joinDetails(justSaved && number, method(receipt.method), shortDay(receipt.date))}
        </AppText>
      </HStack>
      {receipt.transactionNo ? (
        <AppText>{t('payments.transaction', { number: ltr(receipt.transactionNo) })}</AppText>
      ) : null}
      {receipt.note ? <AppText>{receipt.note}</AppText> : null}
      <AllocationList label={t('payments.itPaid')} parts={receipt.parts} students={students} />
      {stillOwing && (
        <PromiseButton
          student={stillOwing}
          onSaved={() => openSheet(ReceiptSheet, { receiptNo: receipt.receiptNo, justSaved })}
        />
      )}
    </SheetFrame>
  );
}

function DeletePaymentSheet({ receipt: { receiptNo, amount, parts } }) {
  const { t, money, list, dueName } = useLocale();
  const preview = usePreview(deletePayment, receiptNo);
  return (
    <DeletionSheet
      title={t('payments.deleteTitle', { number: receiptNo })}
      disabled={!preview.ready}
      effect={t(parts.length > 1 ? 'payments.deleteFamilyEffect' : 'payments.deleteEffect', {
        amount: money(amount),
      })}
      remove={(typed) => runWrite(deletePayment, receiptNo, typed)}
    >
      <ReadResult result={preview}>
        {({ students, reopened }) => (
          <>
            {reopened.length > 0 && (
              <Notice tone="warn">
                {t('payments.undoesWaiver', { months: list(reopened.map(dueName)) })}
              </Notice>
            )}
            <BalanceAfter students={students} />
          </>
        )}
      </ReadResult>
    </DeletionSheet>
  );
}

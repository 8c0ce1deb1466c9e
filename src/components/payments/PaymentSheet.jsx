// Takes a payment for a student or their family, showing what it will pay as it is typed.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { FormAmount, SubmitButton } from '@/components/common/formFields.jsx';
import { NOT_SAVED, useSchemaForm } from '@/components/common/useSchemaForm.js';
import { StudentAvatar } from '@/components/students/StudentAvatar.jsx';
import { createPayment } from '@/data/payments/payments.js';
import { readReceipt } from '@/data/payments/receipts.js';
import { readFamilyDues } from '@/data/students/families.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { previewPayment } from '@/rules/allocation.js';
import { tryParse } from '@/rules/inputs.js';
import { formatAmount, parseAmount } from '@/rules/money.js';
import { paymentSchema, withRestWaived, withTransactionNo } from '@/rules/payments.js';
import { runWrite, useToday } from '@/state/database.js';
import { prefetchRead, useRead } from '@/state/useRead.js';
import { AppText, ListGroup, ListItem, SheetFrame, openSheet, toggleItem } from '@/ui/index.js';
import { AllocationList } from './AllocationList.jsx';
import { PaymentDetailFields, confirmTransactionNo } from './PaymentDetailFields.jsx';
import { ReceiptSheet } from './ReceiptSheet.jsx';

/** `options` are the `date` to open on, if not today, and `onSaved`. */
export function startPayment(studentId, options) {
  prefetchRead(readFamilyDues, studentId);
  openSheet(PaymentSheet, { studentId, ...options });
}

function PaymentSheet({ studentId, ...options }) {
  return (
    <ReadSheet result={useRead(readFamilyDues, studentId)} title={useLocale().t('payments.add')}>
      {(account) => <PaymentFields {...account} {...options} />}
    </ReadSheet>
  );
}

function owedBy(students) {
  return sumBy(students, (student) => student.owes);
}

function suggestedAmount(students) {
  return owedBy(students) ? formatAmount(owedBy(students)) : '';
}

function PaymentFields({ family, dues, usualMethod, date = '', onSaved }) {
  const locale = useLocale();
  const { t, money } = locale;
  const today = useToday();
  const [student] = family;
  const [payerIds, setPayerIds] = useState([student.id]);
  // The tick holds only for the rest that it was put beside.
  const [restWaived, setRestWaived] = useState(null);
  const among = (ids) => family.filter(({ id }) => ids.includes(id));

  const form = useSchemaForm({
    schema: withTransactionNo(paymentSchema(today)),
    initial: {
      amount: suggestedAmount([student]),
      method: 'cash',
      date,
      note: '',
      transactionNo: '',
    },
    async save(typed) {
      if (!(await confirmTransactionNo(typed))) return NOT_SAVED;
      const receiptNo = await runWrite(createPayment, payerIds, { ...typed, waiveRest });
      await prefetchRead(readReceipt, receiptNo);
      return receiptNo;
    },
    after(receiptNo) {
      openSheet(ReceiptSheet, { receiptNo, justSaved: true });
      onSaved?.();
    },
  });
  const [typedAmount, method] = useWatch({ control: form.control, name: ['amount', 'method'] });
  const { value: amount } = tryParse(() => parseAmount(typedAmount));
  const parts = amount
    ? previewPayment(
        amount,
        among(payerIds),
        dues.filter((due) => payerIds.includes(due.studentId)),
      )
    : [];
  const rest = sumBy(parts, (part) => part.balance);
  const waiveRest = rest === restWaived;

  function choosePayers(ids) {
    if (typedAmount === suggestedAmount(among(payerIds)))
      form.resetField('amount', { defaultValue: suggestedAmount(among(ids)) });
    setPayerIds(ids);
  }

  const how =
    method === 'cash' ? t('payments.inCash') : t('payments.by', { method: locale.method(method) });
  return (
    <SheetFrame
      title={student.name}
      detail={locale.balance(student)}
      lead={<StudentAvatar student={student} />}
      unsaved={form.unsaved}
      footer={
        <SubmitButton
          form={form}
          title={amount ? t('payments.save', { amount: money(amount), how }) : t('common.save')}
        />
      }
    >
      {family.length > 1 && (
        <FamilyChecklist family={family} payerIds={payerIds} onChange={choosePayers} />
      )}
      <FormAmount form={form} large />
      <PaymentDetailFields form={form} usualMethod={usualMethod} />
      {parts.length > 0 && (
        <AllocationList
          label={t('payments.thisPays')}
          students={family}
          parts={waiveRest ? withRestWaived(parts) : parts}
        />
      )}
      {rest > 0 && (
        <ListGroup>
          <ListItem
            title={t('fees.waiveRest', { unpaid: money(rest) })}
            ticked={waiveRest}
            onPress={() => setRestWaived(waiveRest ? null : rest)}
          />
        </ListGroup>
      )}
    </SheetFrame>
  );
}

/** The student the payment was started from is always in it, and keeps any excess. */
function FamilyChecklist({ family, payerIds, onChange }) {
  const { t, money, list } = useLocale();
  const [student] = family;
  const forFamily = payerIds.length > 1;
  return (
    <ListGroup>
      <ListItem
        title={t('family.payForAll')}
        detail={list(family.map(({ name }) => name))}
        trail={<AppText kind="strong">{money(owedBy(family))}</AppText>}
        ticked={forFamily}
        onPress={() => onChange(forFamily ? [student.id] : family.map(({ id }) => id))}
      />
      {forFamily &&
        family.map((sibling) => (
          <ListItem
            key={sibling.id}
            title={sibling.name}
            detail={sibling.status === 'left' && t('status.left')}
            trail={<AppText tone="secondary">{money(sibling.owes)}</AppText>}
            ticked={payerIds.includes(sibling.id)}
            onPress={
              sibling === student ? undefined : () => onChange(toggleItem(payerIds, sibling.id))
            }
          />
        ))}
    </ListGroup>
  );
}

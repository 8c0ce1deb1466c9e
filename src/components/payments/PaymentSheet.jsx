// Takes a payment for a student or their family, showing what it will pay as it is typed.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { BoundAmount, BoundMoneyDetails, SubmitButton } from '@/components/common/formFields.jsx';
import { useEntryForm } from '@/components/common/useSchemaForm.js';
import { Portrait } from '@/components/students/StudentAvatar.jsx';
import { takePayment } from '@/data/payments/payments.js';
import { readFamilyDues } from '@/data/students/families.js';
import { sumOf } from '@/lib/lists.js';
import { planPayment } from '@/rules/allocation.js';
import { tryReading } from '@/rules/inputs.js';
import { groupedAmount, readAmount } from '@/rules/money.js';
import { paymentEntry } from '@/rules/payments.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Ink, ListLine, Ruled, SheetFrame, raiseSheet, toggled } from '@/ui/index.js';
import { PaidLines } from './AllocationList.jsx';
import { ReceiptSheet } from './ReceiptSheet.jsx';

export function startPayment(studentId, onSaved) {
  raiseSheet(PaymentSheet, { studentId, onSaved });
}

function PaymentSheet({ studentId, onSaved }) {
  return (
    <WhenRead reading={useRead(readFamilyDues, studentId)}>
      {(account) => <PaymentEntry {...account} onSaved={onSaved} />}
    </WhenRead>
  );
}

function owedBy(students) {
  return sumOf(students, (student) => student.owes);
}

function suggestedAmount(students) {
  return owedBy(students) ? groupedAmount(owedBy(students)) : '';
}

function PaymentEntry({ family, dues, onSaved }) {
  const words = useWords();
  const { t, money } = words;
  const today = useToday();
  const [student] = family;
  const [payerIds, setPayerIds] = useState([student.id]);
  const among = (ids) => family.filter(({ id }) => ids.includes(id));

  const form = useEntryForm({
    schema: paymentEntry(today),
    initial: { amount: suggestedAmount([student]), method: 'cash', date: '', note: '' },
    save: (typed) => writeBooks(takePayment, payerIds, typed),
    after(receiptNo) {
      raiseSheet(ReceiptSheet, { receiptNo, justSaved: true });
      onSaved?.();
    },
  });
  const [typedAmount, method] = useWatch({ control: form.control, name: ['amount', 'method'] });
  const { value: amount } = tryReading(() => readAmount(typedAmount));

  function choosePayers(ids) {
    if (typedAmount === suggestedAmount(among(payerIds)))
      form.resetField('amount', { defaultValue: suggestedAmount(among(ids)) });
    setPayerIds(ids);
  }

  const how =
    method === 'cash' ? t('payment.inCash') : t('payment.by', { method: words.method(method) });
  return (
    <SheetFrame
      title={student.name}
      detail={words.balance(student)}
      lead={<Portrait student={student} />}
      unsaved={form.unsaved}
      footer={
        <SubmitButton
          form={form}
          title={amount ? t('payment.save', { amount: money(amount), how }) : t('common.save')}
        />
      }
    >
      {family.length > 1 && (
        <FamilyTicks family={family} payerIds={payerIds} onChange={choosePayers} />
      )}
      <BoundAmount form={form} large />
      <BoundMoneyDetails form={form} />
      {amount ? (
        <PaidLines
          label={t('payment.thisPays')}
          students={family}
          parts={planPayment(
            amount,
            among(payerIds),
            dues.filter((due) => payerIds.includes(due.studentId)),
          )}
        />
      ) : null}
    </SheetFrame>
  );
}

/** The student the payment was started from is always in it, and keeps any excess. */
function FamilyTicks({ family, payerIds, onChange }) {
  const { t, money, list } = useWords();
  const [student] = family;
  const together = payerIds.length > 1;
  return (
    <Ruled>
      <ListLine
        title={t('family.payForAll')}
        detail={list(family.map(({ name }) => name))}
        trail={<Ink kind="strong">{money(owedBy(family))}</Ink>}
        ticked={together}
        onPress={() => onChange(together ? [student.id] : family.map(({ id }) => id))}
      />
      {together &&
        family.map((child) => (
          <ListLine
            key={child.id}
            title={child.name}
            detail={child.status === 'left' && t('status.left')}
            trail={<Ink tone="secondary">{money(child.owes)}</Ink>}
            ticked={payerIds.includes(child.id)}
            onPress={child === student ? undefined : () => onChange(toggled(payerIds, child.id))}
          />
        ))}
    </Ruled>
  );
}

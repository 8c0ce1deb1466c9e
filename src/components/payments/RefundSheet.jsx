// Gives back some or all of a student's advance.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { BoundAmount, BoundMoneyDetails } from '@/components/common/formFields.jsx';
import { giveRefund } from '@/data/payments/refunds.js';
import { groupedAmount } from '@/rules/money.js';
import { paymentEntry } from '@/rules/payments.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';

export function RefundSheet({ student }) {
  const { t, dotted, balance } = useWords();
  return (
    <FormSheet
      title={t('refund.give')}
      detail={dotted(student.name, balance(student))}
      schema={paymentEntry(useToday())}
      initial={{ amount: groupedAmount(student.credit), method: 'cash', date: '', note: '' }}
      save={(typed) => writeBooks(giveRefund, student.id, typed)}
      button={{ title: t('refund.save') }}
    >
      {(form) => (
        <>
          <BoundAmount form={form} large />
          <BoundMoneyDetails form={form} />
        </>
      )}
    </FormSheet>
  );
}

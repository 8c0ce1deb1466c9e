// Gives back some or all of a student's advance.
import { giveRefund } from '../../data/refunds.js';
import { paymentEntry } from '../../rules/entries.js';
import { groupedAmount } from '../../rules/money.js';
import { useToday, writeBooks } from '../../state/books.js';
import { useWords } from '../../state/useWords.js';
import { BoundAmount, BoundMoneyDetails } from '../fields.jsx';
import { FormSheet } from '../FormSheet.jsx';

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

// Gives back some or all of a student's advance.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormAmount, FormPaymentDetails } from '@/components/common/formFields.jsx';
import { createRefund } from '@/data/payments/refunds.js';
import { useLocale } from '@/i18n/useLocale.js';
import { formatAmount } from '@/rules/money.js';
import { paymentSchema } from '@/rules/payments.js';
import { runWrite, useToday } from '@/state/database.js';

export function RefundSheet({ student }) {
  const { t, joinDetails, balance } = useLocale();
  return (
    <FormSheet
      title={t('refund.give')}
      detail={joinDetails(student.name, balance(student))}
      schema={paymentSchema(useToday())}
      initial={{ amount: formatAmount(student.credit), method: 'cash', date: '', note: '' }}
      save={(typed) => runWrite(createRefund, student.id, typed)}
      button={{ title: t('refund.save') }}
    >
      {(form) => (
        <>
          <FormAmount form={form} large />
          <FormPaymentDetails form={form} />
        </>
      )}
    </FormSheet>
  );
}

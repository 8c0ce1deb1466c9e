// Adds a due for a month that has no fee, such as one from before the app.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { FormAmount, useFormField } from '@/components/common/formFields.jsx';
import { createPastDue } from '@/data/fees/dues.js';
import { useLocale } from '@/i18n/useLocale.js';
import { pastDueSchema } from '@/rules/dues.js';
import { formatAmount } from '@/rules/money.js';
import { runWrite, useToday } from '@/state/database.js';
import { FieldFrame } from '@/ui/index.js';

export function PastDueSheet({ student, month }) {
  return (
    <FormSheet
      title={useLocale().t('fees.addPastDue')}
      detail={student.name}
      schema={pastDueSchema(useToday())}
      initial={{ month, amount: student.monthlyFee ? formatAmount(student.monthlyFee) : '' }}
      save={(typed) => runWrite(createPastDue, student.id, typed)}
    >
      {(form) => (
        <>
          <FormMonth form={form} />
          <FormAmount form={form} large />
        </>
      )}
    </FormSheet>
  );
}

function FormMonth({ form }) {
  const [{ error, ...stepper }] = useFormField({ form, name: 'month' });
  return (
    <FieldFrame label={useLocale().t('common.month')} error={error}>
      <MonthStepper {...stepper} />
    </FieldFrame>
  );
}

// Adds a due for a month that has no fee, such as one from before the app.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { BoundAmount, useBound } from '@/components/common/formFields.jsx';
import { addPastDue } from '@/data/fees/dues.js';
import { pastDueEntry } from '@/rules/dues.js';
import { groupedAmount } from '@/rules/money.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { Labelled } from '@/ui/index.js';

export function PastDueSheet({ student, month }) {
  return (
    <FormSheet
      title={useWords().t('ledger.addPastDue')}
      detail={student.name}
      schema={pastDueEntry(useToday())}
      initial={{ month, amount: student.monthlyFee ? groupedAmount(student.monthlyFee) : '' }}
      save={(typed) => writeBooks(addPastDue, student.id, typed)}
    >
      {(form) => (
        <>
          <BoundMonth form={form} />
          <BoundAmount form={form} large />
        </>
      )}
    </FormSheet>
  );
}

function BoundMonth({ form }) {
  const [{ error, ...stepper }] = useBound({ form, name: 'month' });
  return (
    <Labelled label={useWords().t('common.month')} error={error}>
      <MonthStepper {...stepper} />
    </Labelled>
  );
}

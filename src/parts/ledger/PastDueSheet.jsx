// Adds a due for a month that has no fee, such as one from before the app.
import { addPastDue } from '../../data/dues.js';
import { pastDueEntry } from '../../rules/entries.js';
import { groupedAmount } from '../../rules/money.js';
import { useToday, writeBooks } from '../../state/books.js';
import { useWords } from '../../state/useWords.js';
import { Labelled } from '../../ui/index.js';
import { BoundAmount, useBound } from '../fields.jsx';
import { FormSheet } from '../FormSheet.jsx';
import { MonthStepper } from '../MonthStepper.jsx';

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

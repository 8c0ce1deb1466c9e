// Pays a teacher. It opens on what remains.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { confirmWithUndo } from '@/components/common/actions.js';
import { FormAmount, FormPaymentDetails } from '@/components/common/formFields.jsx';
import { NOT_SAVED } from '@/components/common/useSchemaForm.js';
import { deleteExpenses } from '@/data/expenses/expenses.js';
import { createPayout } from '@/data/teachers/accounts.js';
import { describeRemaining } from '@/i18n/teacherText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { NEW_EXPENSE, expenseSchema } from '@/rules/expenses.js';
import { formatAmount, parseAmount } from '@/rules/money.js';
import { runWrite, useToday } from '@/state/database.js';
import { confirmPayout } from './confirmPayout.js';

export function PayoutSheet({ teacher: { id, name, remaining } }) {
  const locale = useLocale();
  const { t, money, isolate } = locale;
  const { label, value } = describeRemaining(remaining, locale);

  async function save(typed) {
    if (!(await confirmPayout(id, parseAmount(typed.amount)))) return NOT_SAVED;
    return runWrite(createPayout, id, typed);
  }

  function offerUndo({ amount }, expenseId) {
    const text = t('teachers.wasPaid', { name: isolate(name), amount: money(parseAmount(amount)) });
    confirmWithUndo(text, () => runWrite(deleteExpenses, [expenseId]));
  }

  return (
    <FormSheet
      title={name}
      detail={`${label} ${value}`}
      schema={expenseSchema(useToday())}
      initial={{
        ...NEW_EXPENSE,
        category: 'salary',
        amount: remaining > 0 ? formatAmount(remaining) : '',
      }}
      save={save}
      onSaved={offerUndo}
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

// Adds an expense on `date`, or corrects or deletes the `expense` given, which may be a payout.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { confirmDeletion } from '@/components/common/actions.js';
import { FormAmount, FormPaymentDetails, FormPicker } from '@/components/common/formFields.jsx';
import { NOT_SAVED } from '@/components/common/useSchemaForm.js';
import { confirmPayout } from '@/components/teachers/confirmPayout.js';
import { deleteExpenses, saveExpense } from '@/data/expenses/expenses.js';
import { useLocale } from '@/i18n/useLocale.js';
import {
  EXPENSE_CATEGORY_KEYS,
  NEW_EXPENSE,
  expenseFormValues,
  expenseSchema,
} from '@/rules/expenses.js';
import { parseAmount } from '@/rules/money.js';
import { runWrite, useToday } from '@/state/database.js';
import { DeleteButton, closeSheet } from '@/ui/index.js';

export function ExpenseSheet({ expense, date, onSaved }) {
  const { t, joinDetails } = useLocale();
  const teacherId = expense?.teacherId;
  const categories = EXPENSE_CATEGORY_KEYS.map((value) => ({
    value,
    label: t(`expenses.kinds.${value}`),
  }));

  async function save(typed) {
    if (teacherId && !(await confirmPayout(teacherId, parseAmount(typed.amount) - expense.amount)))
      return NOT_SAVED;
    return runWrite(saveExpense, typed, expense?.id);
  }

  const remove = () =>
    confirmDeletion({ title: t('expenses.deleteTitle') }, () =>
      runWrite(deleteExpenses, [expense.id]).then(closeSheet),
    );

  return (
    <FormSheet
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      detail={teacherId && joinDetails(t('expenses.kinds.salary'), expense.teacherName)}
      schema={expenseSchema(useToday())}
      initial={expense ? expenseFormValues(expense) : { ...NEW_EXPENSE, date }}
      save={save}
      onSaved={onSaved}
    >
      {(form) => (
        <>
          <FormAmount form={form} large />
          {!teacherId && (
            <FormPicker
              form={form}
              name="category"
              label={t('expenses.category')}
              options={categories}
            />
          )}
          <FormPaymentDetails form={form} />
          {expense ? <DeleteButton title={t('common.delete')} onPress={remove} /> : null}
        </>
      )}
    </FormSheet>
  );
}

// English: expenses.
export default {
  expenses: {
    add: 'Add expense',
    edit: 'Edit expense',
    category: 'Category',
    less: 'Less expenses',
    none: 'No expenses this month',
    noneHint: 'Record rent, salaries and bills to see what is left.',
    deleteTitle: 'Delete this expense?',
    kinds: {
      rent: 'Rent',
      salary: 'Salary',
      bills: 'Bills',
      other: 'Other',
    },
  },
};

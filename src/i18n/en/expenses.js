// English: expenses.
export default {
  expenses: {
    add: 'Add expense',
    edit: 'Edit expense',
    category: 'Category',
    none: 'No expenses this month',
    noneHint: 'Record rent, salaries and bills to see what is left.',
    deleteTitle: 'Delete this expense?',
    repeat: 'Repeat last month’s expenses',
    repeatSave: 'Add {{amount}}',
    repeated_one: '{{count}} expense added',
    repeated_other: '{{count}} expenses added',
    amountOf: 'Amount: {{name}}',
    kinds: {
      rent: 'Rent',
      salary: 'Salary',
      bills: 'Bills',
      other: 'Other',
    },
  },
};

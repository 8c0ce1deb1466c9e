// English: the exported workbook.
export default {
  export: {
    intro: 'One Excel file with all your records, to keep or to open on a computer.',
    notBackup: 'This is not a backup: only its Students sheet can be imported again.',
    make: 'Make the Excel file',
    ready: 'The file is ready',
    share: 'Share',
    saveToPhone: 'Save to phone',
    sheets: {
      students: 'Students',
      fees: 'Fees',
      payments: 'Payments',
      expenses: 'Expenses',
      attendance: 'Attendance',
      marks: 'Marks',
      exams: 'Exams',
      teachers: 'Teachers',
      earnings: 'Teachers by month',
    },
    holds: {
      students: 'Classes, balances and advances',
      fees: 'Every month, charge and waiver',
      payments: 'Receipts and refunds',
      expenses: 'Rent, salaries and bills',
      attendance: 'Each student, month by month',
      marks: 'Every test',
      exams: 'Totals, grades and positions',
      teachers: 'Earned, paid out and remaining',
    },
    active: 'Active',
    left: 'Left',
    item: 'For',
    receipt: 'Receipt',
    kind: 'Type',
    payment: 'Payment',
    familyPayment: 'Family payment',

    cancelledAmount: 'Cancelled amount',

    rate: 'Attendance %',
    test: 'Test',
  },
};

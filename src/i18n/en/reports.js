// English: a month’s figures, Collection’s totals, Reports and the dues list.
export default {
  figures: {
    due: 'Due',
    collected: 'Collected',
    outstanding: 'Outstanding',
    arrears: 'Arrears from earlier months',
    expenses: 'Expenses',
    net: 'Net',
    paidShare: 'Share of the month’s fees paid',
    nothingBilled: 'Nothing was billed for this month',
    paid: 'Paid',
  },
  collection: {
    chooseRange: 'Show several days',
    chooseDay: 'Show one day',
    from: 'From',
    to: 'To',
    share: 'Share',
    cash: {
      received: 'Cash received',
      refunded: 'Cash refunded',
      spent: 'Cash spent',
      inHand: 'Cash in hand',
    },
  },
  duesList: {
    total: 'Total owed',
    wholeBalance: 'Each amount is all that the student owes, for {{name}} and any other class.',
  },
  reports: {
    fees: 'Fees',
    adjustments: 'Adjustments',
    adjustmentsHint:
      'Due includes charges and leaves out what was waived. Refunds are taken off Collected.',
    charges: 'Charges',
    waived: 'Waived',
    refunds: 'Refunds',
    noneThisMonth: 'None in this month',
    trend: 'Last six months',
    feesByClass: 'Fees by class',
    noClass: 'No class',
    total: 'Total',
    paidOfDue: '{{paid}} paid of {{due}}',
    attendance: 'Attendance by class',
    days: 'Days',
  },
};

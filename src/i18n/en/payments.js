// English: payments, refunds and Collection.
export default {
  methods: {
    cash: 'Cash',
    bank: 'Bank',
  },
  payments: {
    add: 'Add payment',
    who: 'Who is paying?',
    method: 'Method',
    inCash: 'cash',
    by: 'by {{method}}',
    save: 'Save {{amount}} {{how}}',
    thisPays: 'This pays',
    itPaid: 'It paid',
    forLater: 'For coming months',
    stillOwed: 'Still owed',
    saved: 'Payment saved',
    receipt: 'Receipt {{number}}',
    none: 'No payments yet',
    noneHint: 'Tap Add payment to record the first.',
    correct: 'Correct',
    correctTitle: 'Correct receipt {{number}}',
    correctHint: 'To change the amount, delete the payment and take it again.',
    deleteTitle: 'Delete receipt {{number}}?',
    deleteEffect:
      '{{amount}} comes out of the collection, and what it paid is owed again. The number will not be reused.',
    deleteFamilyEffect:
      'This is a family’s receipt. All {{amount}} comes out of the collection, and what it paid for each child is owed again.',
    staysWaived: '{{months}} will stay waived. Undo the waiver if this money is still owed.',
  },
  refund: {
    one: 'Refund',
    give: 'Refund advance',
    save: 'Save refund',
    deleteTitle: 'Delete this refund?',
    deleteEffect: '{{amount}} goes back into the student’s account and that day’s collection.',
    offerTitle: 'Refund the advance?',
    offerBody: '{{name}} has {{amount}} in advance.',
  },
  collection: {
    total: 'Total',
    payments_one: '{{count}} payment',
    payments_other: '{{count}} payments',
    none: 'No payments',
  },
  refused: {
    fundedRefund: 'A refund was given out of this payment. Delete the refund first.',
    refundAboveAdvance: 'Only the advance can be refunded: {{amount}} at most.',
  },
};

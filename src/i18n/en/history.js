// English: the history of changes.
export default {
  history: {
    none: 'No corrections',
    noneHint:
      'Waivers, edited amounts, refunds, and corrected or deleted payments are listed here.',
    waived: 'Waived',
    waiverUndone: 'Waiver undone',
    edited: 'Amount edited',
    repriced: 'New fee applied',
    dueDeleted: 'Due deleted',
    refunded: 'Advance refunded',
    refundDeleted: 'Refund deleted',
    paymentCorrected: 'Payment corrected',
    paymentDeleted: 'Payment deleted',
    noNote: 'No note',
    reason: 'Reason: {{reason}}',
  },
};

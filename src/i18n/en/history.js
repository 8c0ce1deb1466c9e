// English: the history of changes.
export default {
  history: {
    none: 'Nothing has been changed',
    noneHint:
      'Waivers, edited amounts, refunds, and corrected or deleted payments are listed here.',
    reason: 'Reason: {{reason}}',
    blank: 'blank',
    theAdvance: 'the advance',
    wentTo: '{{amount}} paid on it went to {{places}}.',
    cameFrom: '{{amount}} came back to it from {{places}}.',
    receipts: 'Receipts: {{numbers}}',
    andMore: 'And {{others}} more like it',
    kinds: {
      waived: '{{amount}} was waived for {{due}}.',
      classWaived: '{{amount}} for {{className}} was waived for {{due}}.',
      waiverUndone: 'The waiver of {{amount}} for {{due}} was undone.',
      edited: '{{due}} was changed from {{from}} to {{to}}.',
      repriced: '{{due}} went from {{from}} to the new fee, {{to}}.',
      dueDeleted: '{{due}} ({{amount}}) was deleted.',
      refunded: '{{amount}} of the advance was refunded ({{method}}, {{date}}).',
      refundCorrected: 'A refund was corrected.',
      refundDeleted: 'A refund of {{amount}} ({{method}}, {{date}}) was deleted.',
      paymentCorrected: 'Receipt {{number}} was corrected.',
      paymentDeleted: 'Receipt {{number}} for {{amount}} ({{method}}, {{date}}) was cancelled.',
      paymentReplaced:
        'Receipt {{number}} for {{from}} was cancelled, and receipt {{next}} for {{to}} issued in its place.',
      left: 'Marked as left on {{date}}.',
      restored: 'Restored as a student.',
      moved: 'Moved from {{className}} to {{toClassName}}.',
      undone: 'The change before this was undone.',
      studentDeleted: '{{name}} was deleted. They had paid {{amount}}.',
      dateConfirmed: 'The phone’s date jumped from {{date}}, and was confirmed.',
      monthsSkipped: 'The months after {{date}} were not billed, up to this one.',
      futureFeesDeleted: 'Fees of {{amount}} for months that had not begun were removed.',
    },
  },
};

// English: messages to parents, their templates, and bulk reminders.
export default {
  messages: {
    remind: 'Send reminder',
    remindFamily: 'Send one reminder for the family',
    sendReceipt: 'Send message',
    sendResult: 'Send result',
    notify: 'Notify',
    opened: 'Opened',
    addPhone: 'Add phone',
    needsPhone: 'Add a valid phone number to send messages',
    noneOpened: 'No message opened yet',
    channels: {
      messaging_app: 'WhatsApp',
      sms: 'SMS',
    },
    latest: {
      reminder: 'Reminder opened in {{channel}}',
      absence: 'Absence notice opened in {{channel}}',
      receipt: 'Receipt opened in {{channel}}',
      result: 'Result opened in {{channel}}',
    },
  },
  absentees: {
    title: 'Notify absentees',
    progress: '{{opened}} of {{students}} opened',
    none: 'No one is marked absent',
  },
  bulkReminders: {
    hint: 'Messages open one parent at a time, and you send each. Siblings share one message.',
    none: 'Fees that pass their grace days will be listed here.',
    remindedOn: 'Reminded: {{day}}',
    neverReminded: 'Not reminded yet',
    begin: 'Start reminders',
    turn: 'Parent {{turn}} of {{parents}}',
    tally: '{{opened}} opened, {{skipped}} skipped',
    open: 'Open in {{channel}}',
    skip: 'Skip',
    stop: 'Stop',
    finished: 'That was the last parent',
  },
  templates: {
    language: 'Language of messages',
    likeApp: 'Same as app',
    channel: 'Open messages in',
    channelHint: 'Without WhatsApp on this phone, SMS opens. You always press Send yourself.',
    kinds: {
      reminder: 'Fee reminder',
      absence: 'Absence notice',
      receipt: 'Receipt',
      result: 'Test result',
    },
    changed: 'Your wording',
    body: 'Message',
    insert: 'Tap to insert',
    insertOne: 'Insert {{name}}',
    preview: 'Preview, with an example student',
    reset: 'Reset to the standard wording',
    placeholders: {
      student: 'Student',
      father: 'Father',
      class: 'Class',
      month: 'Month',
      date: 'Date',
      amount: 'Amount',
      balance: 'Balance',
      marks: 'Marks',
      test: 'Test',
      academy: 'Academy',
    },
    example: {
      student: 'Ayesha Noor',
      father: 'Noor Ahmed',
      class: 'Class 9',
      test: 'Chapter 3',
    },
    advance: 'advance',
    absent: 'absent',
    standard: {
      reminder:
        'Assalam-o-Alaikum,\nThis is a gentle reminder that {amount} is due for {student} ({month}). The total balance is {balance}. Kindly pay as soon as you can.\nThank you,\n{academy}',
      absence:
        'Assalam-o-Alaikum,\n{student} was absent from {class} on {date}. We hope all is well. Kindly let us know the reason.\nThank you,\n{academy}',
      receipt:
        'Assalam-o-Alaikum,\nWe received {amount} for {student} ({month}) on {date}. The remaining balance is {balance}.\nThank you,\n{academy}',
      result:
        'Assalam-o-Alaikum,\nHere is the test result for {student}, {class}.\nTest: {test} ({date})\nMarks: {marks}\nThank you,\n{academy}',
    },
  },
  refused: {
    templateEmpty: 'Write the message, or reset it to the standard wording.',
    unknownPlaceholder:
      '{{placeholder}} cannot be filled in. Remove it, or tap one of those below.',
    nothingToRemind: 'Nothing is owed, so no reminder is needed.',
    noPhone: 'This student has no phone number that a message can reach.',
    noMessenger:
      'Neither WhatsApp nor SMS could be opened. Check that one of them is on this phone.',
    tabBlocked: 'The browser blocked the message. Allow pop-ups for this page, then try again.',
  },
};

// English: the first run, Settings, and trouble with the date or the database.
export default {
  start: {
    promise: 'Fees, attendance and results, all on this phone.',
    begin: 'Get started',
    wontOpen: 'Your records could not be opened',
  },
  academy: {
    title: 'Academy and fees',
    summary_one: 'Fee day {{feeDay}}, {{count}} grace day',
    summary_other: 'Fee day {{feeDay}}, {{count}} grace days',
    name: 'Academy name',
    currency: 'Currency',
    feeDay: 'Fee day',
    graceDays: 'Grace days',
    graceHint:
      'Fees are due on the fee day (1 to 28), and overdue once the grace days have passed.',
    walletA: 'First wallet',
    walletB: 'Second wallet',
    country: 'Country for phone numbers',
    nextReceipt: 'Next receipt number',
    nextReceiptHint: 'Raise it to follow a paper receipt book. It cannot be lowered again.',
    countries: {
      PK: 'Pakistan',
      IN: 'India',
      BD: 'Bangladesh',
      AF: 'Afghanistan',
      AE: 'United Arab Emirates',
      SA: 'Saudi Arabia',
      QA: 'Qatar',
      OM: 'Oman',
      KW: 'Kuwait',
      BH: 'Bahrain',
      GB: 'United Kingdom',
      US: 'United States',
      CA: 'Canada',
      AU: 'Australia',
    },
  },
  settings: {
    language: 'Language',
    theme: 'Theme',
    themes: {
      light: 'Light',
      dark: 'Dark',
      system: 'System',
    },
    accent: 'App colour',
    accents: {
      navy: 'Navy',
      teal: 'Teal',
      green: 'Green',
      maroon: 'Maroon',
      purple: 'Purple',
      charcoal: 'Charcoal',
    },
    records: 'Your records',
    importStudents: 'Import students',
    exportRecords: 'Export to Excel',
    version: 'Qalamdan {{version}}',
  },
  clock: {
    isToday: 'Is today {{date}}?',
    wrong: 'No, I will correct the phone’s date',
    check: 'Check the date',
    aheadBody:
      'The app was last used more than two months before that. If the date is right, the months between will be billed.',
    aheadYes: 'Yes, the date is right',
    paused: 'Fees and payments are on hold until the phone’s date is confirmed.',
    futureFees_one:
      '{{count}} fee is for a month that has not begun. The phone’s date may have changed.',
    futureFees_other:
      '{{count}} fees are for months that have not begun. The phone’s date may have changed.',
    behindBody:
      'If it is, the fees for later months can be removed. What was paid on them is kept, and they are billed again when their time comes.',
    behindYes: 'Yes, remove those fees',
  },
  refused: {
    currencyMissing: 'Enter a label, such as Rs.',
    receiptLowered: 'Receipt numbers only rise. Enter {{least}} or more.',
    dateUnconfirmed:
      'The phone says today is {{date}}. Correct its date, or confirm it on Home, first.',
    newerDatabase:
      'They were saved by a newer version of Qalamdan. Update the app to open them. Nothing has been changed.',
    openElsewhere: 'Qalamdan is open in another tab or window. Close that one, then try again.',
    databaseWontOpen:
      'The file may be damaged, or the phone may be out of space. Nothing has been deleted.',
  },
};

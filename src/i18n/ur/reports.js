// Urdu: a month’s figures, Reports and the dues list.
export default {
  figures: {
    due: 'کل فیس',
    collected: 'وصولی',
    outstanding: 'بقایا',
    arrears: 'پچھلے مہینوں کا بقایا',
    expenses: 'اخراجات',
    net: 'بچت',
    paidShare: 'مہینے کی فیس کا ادا شدہ حصہ',
    nothingBilled: 'اس مہینے کوئی فیس نہیں لگی',
    paid: 'ادا شدہ',
  },
  duesList: {
    total: 'کل بقایا',
    wholeBalance: 'ہر رقم پورا بقایا ہے، جس میں {{name}} کے ساتھ دوسری کلاسوں کی فیس بھی شامل ہے۔',
  },
  reports: {
    fees: 'فیس',
    adjustments: 'کمی بیشی',
    adjustmentsHint:
      'کل فیس میں اضافی فیس شامل ہے، معاف کی گئی نہیں۔ واپس کی گئی رقم وصولی سے نکال دی گئی ہے۔',
    charges: 'اضافی فیس',
    waived: 'معاف',
    refunds: 'رقم کی واپسی',
    noneThisMonth: 'اس مہینے کوئی اندراج نہیں',
    trend: 'پچھلے چھ مہینے',
    attendance: 'کلاسوں کی حاضری',
    days: 'دن',
  },
};

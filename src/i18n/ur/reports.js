// Urdu: a month’s figures, Collection’s totals, Reports and the dues list.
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
  collection: {
    chooseRange: 'کئی دن دیکھیں',
    chooseDay: 'ایک دن دیکھیں',
    from: 'کب سے',
    to: 'کب تک',
    share: 'بھیجیں',
    cash: {
      received: 'نقد آیا',
      refunded: 'نقد واپس کیا',
      spent: 'نقد خرچ ہوا',
      inHand: 'ہاتھ میں نقد',
    },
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
    feesByClass: 'کلاسوں کی فیس',
    noClass: 'کلاس کے بغیر',
    total: 'کل',
    paidOfDue: '{{due}} میں سے {{paid}} ادا',
    attendance: 'کلاسوں کی حاضری',
    days: 'دن',
  },
};

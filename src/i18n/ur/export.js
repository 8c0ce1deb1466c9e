// Urdu: the exported workbook.
export default {
  export: {
    intro: 'آپ کا سارا ریکارڈ ایک ایکسل فائل میں، سنبھال رکھنے یا کمپیوٹر پر کھولنے کے لیے۔',
    notBackup: 'یہ بیک اپ نہیں: اس میں سے صرف طلبہ کی شیٹ دوبارہ لائی جا سکتی ہے۔',
    make: 'فائل بنائیں',
    ready: 'فائل تیار ہے',
    share: 'بھیجیں',
    saveToPhone: 'فون میں محفوظ کریں',
    sheets: {
      students: 'طلبہ',
      fees: 'فیس',
      payments: 'ادائیگیاں',
      expenses: 'اخراجات',
      attendance: 'حاضری',
      marks: 'نتائج',
      exams: 'امتحانات',
      teachers: 'اساتذہ',
      earnings: 'اساتذہ مہینہ وار',
    },
    holds: {
      students: 'کلاسیں، بقایا اور ایڈوانس',
      fees: 'ہر مہینہ، اضافی فیس اور معافی',
      payments: 'رسیدیں اور رقم کی واپسی',
      expenses: 'کرایہ، تنخواہیں اور بل',
      attendance: 'ہر طالب علم کی، مہینہ وار',
      marks: 'ہر ٹیسٹ کے نمبر',
      exams: 'کل نمبر، گریڈ اور پوزیشن',
      teachers: 'کمائی، ادائیگی اور باقی رقم',
    },
    active: 'زیرِ تعلیم',
    left: 'خارج',
    item: 'کس چیز کی',
    receipt: 'رسید',
    kind: 'قسم',
    payment: 'ادائیگی',
    familyPayment: 'گھر کی ادائیگی',

    cancelledAmount: 'منسوخ رقم',

    rate: 'حاضری فیصد',
    test: 'ٹیسٹ',
  },
};

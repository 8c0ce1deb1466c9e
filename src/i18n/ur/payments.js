// Urdu: payments, refunds and Collection.
export default {
  methods: {
    cash: 'نقد',
    bank: 'بینک',
  },
  payments: {
    add: 'فیس وصول کریں',
    who: 'فیس کس کی ہے؟',
    method: 'طریقہ',
    inCash: 'نقد',
    by: 'بذریعہ {{method}}',
    save: '{{amount}} {{how}} محفوظ کریں',
    thisPays: 'اس رقم سے ادا ہوگا',
    itPaid: 'اس رقم سے ادا ہوا',
    forLater: 'اگلے مہینوں کے لیے',
    stillOwed: 'اس کے بعد بقایا',
    saved: 'ادائیگی محفوظ ہو گئی',
    receipt: 'رسید {{number}}',
    none: 'ابھی کوئی ادائیگی نہیں',
    noneHint: 'پہلی ادائیگی لکھنے کے لیے ”فیس وصول کریں“ دبائیں۔',
    correct: 'درست کریں',
    correctTitle: 'رسید {{number}} درست کریں',
    correctHint: 'رقم بدلنی ہو تو یہ ادائیگی حذف کر کے دوبارہ درج کریں۔',
    deleteTitle: 'رسید {{number}} حذف کریں؟',
    deleteEffect:
      '{{amount}} وصولی سے نکل جائیں گے اور ان سے ادا ہوئی فیس دوبارہ بقایا ہو جائے گی۔ یہ نمبر دوبارہ استعمال نہیں ہوگا۔',
    deleteFamilyEffect:
      'یہ پورے گھر کی رسید ہے۔ پورے {{amount}} وصولی سے نکل جائیں گے اور ہر بچے کی فیس دوبارہ بقایا ہو جائے گی۔',
    staysWaived: '{{months}} کی معافی برقرار رہے گی۔ اگر یہ رقم اب بھی لینی ہے تو معافی واپس لیں۔',
  },
  refund: {
    one: 'رقم کی واپسی',
    give: 'ایڈوانس واپس کریں',
    save: 'واپسی محفوظ کریں',
    deleteTitle: 'یہ واپسی حذف کریں؟',
    deleteEffect: '{{amount}} دوبارہ طالب علم کے کھاتے اور اس دن کی وصولی میں شامل ہو جائیں گے۔',
    offerTitle: 'ایڈوانس واپس کرنا ہے؟',
    offerBody: '{{name}} کے {{amount}} ایڈوانس جمع ہیں۔',
  },
  collection: {
    total: 'کل وصولی',
    payments_one: '{{count}} ادائیگی',
    payments_other: '{{count}} ادائیگیاں',
    none: 'کوئی ادائیگی نہیں',
  },
  refused: {
    fundedRefund: 'اس ادائیگی میں سے رقم واپس کی جا چکی ہے۔ پہلے وہ واپسی حذف کریں۔',
    refundAboveAdvance: 'صرف ایڈوانس واپس ہو سکتا ہے، زیادہ سے زیادہ {{amount}}۔',
  },
};

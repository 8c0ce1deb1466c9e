// Urdu: the history of changes.
export default {
  history: {
    none: 'کوئی درستی نہیں ہوئی',
    noneHint: 'معافی، بدلی ہوئی رقم، واپسی اور درست یا حذف کی گئی ادائیگیاں یہاں نظر آئیں گی۔',
    waived: 'معاف کیا گیا',
    waiverUndone: 'معافی واپس لی گئی',
    edited: 'رقم بدلی گئی',
    repriced: 'نئی فیس لگائی گئی',
    dueDeleted: 'بقایا حذف کیا گیا',
    refunded: 'ایڈوانس واپس کیا گیا',
    refundDeleted: 'واپسی حذف کی گئی',
    paymentCorrected: 'ادائیگی درست کی گئی',
    paymentDeleted: 'ادائیگی حذف کی گئی',
    noNote: 'کوئی نوٹ نہیں',
    reason: 'وجہ: {{reason}}',
  },
};

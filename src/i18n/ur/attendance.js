// Urdu: attendance.
export default {
  attendance: {
    take: 'حاضری لگائیں',
    whichClass: 'کلاس چنیں',
    present: 'حاضر',
    absent: 'غیر حاضر',
    leave: 'رخصت',
    unmarked: 'باقی',
    letters: {
      present: 'ح',
      absent: 'غ',
      leave: 'ر',
    },
    allPresent: 'سب حاضر',
    somePresent: '{{students}} حاضر',
    notTaken: 'حاضری باقی',
    savedBefore: 'پہلے سے محفوظ',

    none: 'ابھی حاضری نہیں لگی',
    rate: 'اب تک کی حاضری',
  },
  drafts: {
    resumed: 'پچھلا اندراج واپس آ گیا ہے۔ اسے محفوظ کر لیں۔',
  },
  refused: {
    noOneMarked: 'پہلے کم از کم ایک طالب علم کی حاضری لگائیں۔',
  },
};

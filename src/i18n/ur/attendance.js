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
    resumed: 'آپ کا پچھلا اندراج واپس آ گیا ہے۔ محفوظ کرنے پر ہی شمار ہوگا۔',
    none: 'ابھی حاضری نہیں لگی',
    rate: 'اب تک کی حاضری',
  },
  refused: {
    noOneMarked: 'پہلے کم از کم ایک طالب علم کی حاضری لگائیں۔',
  },
};

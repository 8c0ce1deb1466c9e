// Urdu: Home.
export default {
  home: {
    collectedToday: 'آج کی وصولی',
    overdue: '{{students}} کی فیس لیٹ',
    classesToday: 'آج کی کلاسیں',
    noClassToday: 'آج کوئی کلاس نہیں',
    firstSteps: 'یہاں سے شروع کریں',
    firstStudent: 'پہلا طالب علم شامل کریں',
    importHint: 'اپنی پہلے سے بنی ایکسل فہرست سے۔',
    allClasses: 'تمام {{classes}} کلاسیں',
  },
};

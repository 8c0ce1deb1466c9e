// Urdu: Home.
export default {
  home: {
    collectedToday: 'آج کی وصولی',
    overdue: '{{students}} کی فیس لیٹ',
    classesToday: 'آج کی کلاسیں',
    noClassToday: 'آج کوئی کلاس نہیں',
  },
};

// Urdu: expenses.
export default {
  expenses: {
    add: 'خرچ لکھیں',
    edit: 'خرچ بدلیں',
    category: 'قسم',
    none: 'اس مہینے کوئی خرچ نہیں',
    noneHint: 'کرایہ، تنخواہیں اور بل لکھیں تاکہ بچت معلوم ہو۔',
    deleteTitle: 'یہ خرچ حذف کریں؟',
    repeat: 'پچھلے مہینے والے خرچ دوبارہ لکھیں',
    repeatSave: '{{amount}} لکھیں',
    repeated_one: '{{count}} خرچ لکھ لیا',
    repeated_other: '{{count}} خرچ لکھ لیے',
    amountOf: 'رقم: {{name}}',
    kinds: {
      rent: 'کرایہ',
      salary: 'تنخواہ',
      bills: 'بل',
      other: 'دیگر',
    },
  },
};

// Urdu: expenses.
export default {
  expenses: {
    add: 'خرچ لکھیں',
    edit: 'خرچ بدلیں',
    category: 'قسم',
    less: 'اخراجات منہا',
    none: 'اس مہینے کوئی خرچ نہیں',
    noneHint: 'کرایہ، تنخواہیں اور بل لکھیں تاکہ بچت معلوم ہو۔',
    deleteTitle: 'یہ خرچ حذف کریں؟',
    kinds: {
      rent: 'کرایہ',
      salary: 'تنخواہ',
      bills: 'بل',
      other: 'دیگر',
    },
  },
};

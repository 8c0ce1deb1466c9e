// Urdu: messages to parents, their templates, and bulk reminders.
export default {
  messages: {
    remind: 'یاد دہانی بھیجیں',
    remindFamily: 'پورے گھر کی ایک یاد دہانی بھیجیں',
    sendReceipt: 'پیغام بھیجیں',
    sendResult: 'نتیجہ بھیجیں',
    notify: 'اطلاع دیں',
    opened: 'کھولا گیا',
    addPhone: 'فون نمبر لکھیں',
    needsPhone: 'پیغام کے لیے درست فون نمبر لکھیں',
    noneOpened: 'ابھی کوئی پیغام نہیں کھولا گیا',
    channels: {
      messaging_app: 'واٹس ایپ',
      sms: 'ایس ایم ایس',
    },
    latest: {
      reminder: 'یاد دہانی {{channel}} میں کھولی گئی',
      absence: 'غیر حاضری کی اطلاع {{channel}} میں کھولی گئی',
      receipt: 'رسید {{channel}} میں کھولی گئی',
      result: 'نتیجہ {{channel}} میں کھولا گیا',
    },
  },
  absentees: {
    title: 'غیر حاضری کی اطلاع',
    progress: '{{students}} میں سے {{opened}} کا پیغام کھولا گیا',
    none: 'کسی کی غیر حاضری نہیں لگی',
  },
  bulkReminders: {
    hint: 'پیغام باری باری کھلیں گے اور ہر پیغام آپ خود بھیجیں گے۔ بہن بھائیوں کا ایک ہی پیغام بنے گا۔',
    none: 'جن کی فیس کی مہلت گزر جائے گی وہ یہاں نظر آئیں گے۔',
    remindedOn: 'یاد دہانی: {{day}}',
    neverReminded: 'یاد دہانی نہیں ہوئی',
    begin: 'یاد دہانی شروع کریں',
    turn: '{{parents}} میں سے پیغام {{turn}}',
    tally: 'کھولے گئے: {{opened}}، چھوڑے گئے: {{skipped}}',
    open: '{{channel}} میں کھولیں',
    skip: 'چھوڑ دیں',
    stop: 'ختم کریں',
    finished: 'فہرست پوری ہو گئی',
  },
  templates: {
    language: 'پیغامات کی زبان',
    likeApp: 'ایپ والی',
    channel: 'پیغام کہاں کھلے',
    channelHint: 'فون میں واٹس ایپ نہ ہو تو ایس ایم ایس کھلے گا۔ پیغام ہمیشہ آپ خود بھیجتے ہیں۔',
    kinds: {
      reminder: 'فیس کی یاد دہانی',
      absence: 'غیر حاضری کی اطلاع',
      receipt: 'رسید',
      result: 'ٹیسٹ کا نتیجہ',
    },
    changed: 'آپ کی عبارت',
    body: 'پیغام',
    insert: 'شامل کرنے کے لیے دبائیں',
    insertOne: '{{name}} شامل کریں',
    preview: 'مثال کے طور پر پیغام ایسا ہوگا',
    reset: 'اصل عبارت واپس لائیں',
    placeholders: {
      student: 'نام',
      father: 'والد',
      class: 'کلاس',
      month: 'مہینہ',
      date: 'تاریخ',
      amount: 'رقم',
      balance: 'بقایا',
      marks: 'نمبر',
      test: 'ٹیسٹ',
      academy: 'اکیڈمی',
    },
    example: {
      student: 'عائشہ نور',
      father: 'نور احمد',
      class: 'جماعت نہم',
      test: 'باب 3',
    },
    advance: 'ایڈوانس',
    absent: 'غیر حاضر',
    standard: {
      reminder:
        'السلام علیکم،\nآپ کو یاد دلانا تھا کہ {student} کی فیس ({month}) کے {amount} ابھی باقی ہیں۔ کل بقایا {balance} ہے۔ مہربانی فرما کر جلد ادا کر دیں۔\nشکریہ، {academy}',
      absence:
        'السلام علیکم،\nاطلاع دینی تھی کہ {date} کو {class} میں {student} کی غیر حاضری لگی ہے۔ امید ہے سب خیریت ہوگی۔ مہربانی فرما کر وجہ بتا دیں۔\nشکریہ، {academy}',
      receipt:
        'السلام علیکم،\nہمیں {date} کو {student} کی فیس ({month}) کے {amount} وصول ہوئے۔ اس کے بعد بقایا {balance} ہے۔\nشکریہ، {academy}',
      result:
        'السلام علیکم،\nآپ کی خدمت میں {student} کا نتیجہ پیش ہے۔\nکلاس: {class}\nٹیسٹ: {test}\nتاریخ: {date}\nنمبر: {marks}\nشکریہ، {academy}',
    },
  },
  refused: {
    templateEmpty: 'پیغام لکھیں، یا اصل عبارت واپس لائیں۔',
    unknownPlaceholder:
      'ایپ \u2068{{placeholder}}\u2069 کو نہیں پہچانتی۔ اسے ہٹا دیں، یا نیچے سے کوئی چنیں۔',
    nothingToRemind: 'کوئی بقایا نہیں، یاد دہانی کی ضرورت نہیں۔',
    noPhone: 'ایسا کوئی فون نمبر درج نہیں جس پر پیغام جا سکے۔',
    noMessenger:
      'نہ واٹس ایپ کھل سکا نہ ایس ایم ایس۔ دیکھ لیں کہ ان میں سے کوئی اس فون میں موجود ہے۔',
    tabBlocked:
      'براؤزر نے پیغام روک دیا۔ اس صفحے کے لیے پاپ اپ کی اجازت دیں، پھر دوبارہ کوشش کریں۔',
  },
};

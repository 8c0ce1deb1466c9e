// Roman Urdu: only what parents read. Months, and whatever else is not here, are as in English.
export default {
  calendar: {
    weekdays: ['Itwar', 'Peer', 'Mangal', 'Budh', 'Jumerat', 'Juma', 'Hafta'],
    dayParts: ['raat', 'subah', 'dopahar', 'shaam', 'raat'],
    time: '{{part}} {{time}}',
  },
  fees: { previousBalance: 'Purana baqaya' },
  accounts: { name: 'Account ka naam' },
  templates: {
    absent: 'ghair hazir',
    position: '{{position}} (kul students {{sat}})',
    standard: {
      reminder:
        'Assalam-o-Alaikum,\nAap ko yaad dilana tha ke {student} ki fees ({month}) ke {amount} abhi baqi hain.[\nKul baqaya {balance} hai.]\nMeharbani farma kar jald ada kar dein.[\nFees yahan bhi bhej sakte hain:\n{accounts}]\nShukriya,\n{academy}',
      absence:
        'Assalam-o-Alaikum,\n{date} ko[ {class} mein] {student} ki ghair haziri lagi hai. Umeed hai sab khairiyat hogi. Meharbani farma kar wajah bata dein.\nShukriya,\n{academy}',
      receipt:
        'Assalam-o-Alaikum,\nHamein {date} ko {student} ki fees ({month}) ke {amount} wasool hue. Is ke baad baqaya {balance} hai.\nShukriya,\n{academy}',
      result:
        'Assalam-o-Alaikum,\n{student} ka result yeh hai.[\nClass: {class}]\nTest: {test}\nTareekh: {date}\nNumber: {marks}[\nPosition: {position}][\nHar subject ke number:\n{subjects}]\nShukriya,\n{academy}',
    },
  },
  notices: {
    standard: {
      holiday:
        'Assalam-o-Alaikum,\n{date} ko[ {class} ki] chutti hogi.[\n{note}]\nShukriya,\n{academy}',
      holidays:
        'Assalam-o-Alaikum,\n{date} se {lastDate} tak[ {class} ki] chuttiyan hongi.[\n{note}]\nShukriya,\n{academy}',
      time: 'Assalam-o-Alaikum,\n{date} se[ {class} ki] parhai {time} baje shuru hua karegi.[\n{note}]\nShukriya,\n{academy}',
      test: 'Assalam-o-Alaikum,\n{date} ko[ {class} ka] test hoga.[\n{note}]\nMeharbani farma kar bachon ko tayyari ke saath bhejein.\nShukriya,\n{academy}',
      other: 'Assalam-o-Alaikum,\n{note}\nShukriya,\n{academy}',
    },
  },
};

// Made-up people and classes for the sample academy, in English and in Urdu.

function pairs(english, urdu) {
  const inUrdu = urdu.split('،');
  return english.split(',').map((name, index) => ({ en: name.trim(), ur: inUrdu[index].trim() }));
}

export const GIRLS = pairs(
  'Ayesha, Fatima, Hira, Sana, Maryam, Zainab, Iqra, Mahnoor, Laiba, Areeba, Khadija, Amna, Rabia, Nimra, Hafsa, Alishba, Eman, Sidra, Kinza, Bushra',
  'عائشہ، فاطمہ، حرا، ثنا، مریم، زینب، اقرا، ماہ نور، لائبہ، اریبہ، خدیجہ، آمنہ، رابعہ، نمرہ، حفصہ، علشبہ، ایمان، سدرہ، کنزہ، بشریٰ',
);
export const BOYS = pairs(
  'Ali, Bilal, Hamza, Omar, Usman, Hassan, Zain, Saad, Abdullah, Fahad, Talha, Danish, Haris, Ibrahim, Rehan, Waleed, Anas, Junaid, Moiz, Shayan',
  'علی، بلال، حمزہ، عمر، عثمان، حسن، زین، سعد، عبداللہ، فہد، طلحہ، دانش، حارث، ابراہیم، ریحان، ولید، انس، جنید، معیز، شایان',
);
export const FATHERS = pairs(
  'Tariq, Asif, Imran, Javed, Khalid, Nadeem, Shahid, Rashid, Naveed, Arshad, Sajid, Zahid, Kamran, Waseem',
  'طارق، آصف، عمران، جاوید، خالد، ندیم، شاہد، راشد، نوید، ارشد، ساجد، زاہد، کامران، وسیم',
);
export const SURNAMES = pairs(
  'Raza, Khan, Shah, Iqbal, Akram, Malik, Qureshi, Siddiqui, Sheikh, Abbasi, Mirza, Ansari, Awan, Hashmi, Aslam, Rana',
  'رضا، خان، شاہ، اقبال، اکرم، ملک، قریشی، صدیقی، شیخ، عباسی، مرزا، انصاری، اعوان، ہاشمی، اسلم، رانا',
);
export const COURSES = pairs(
  'Class 9, Class 10, FSc Physics, Spoken English, Class 8, FSc Chemistry, FSc Maths',
  'جماعت نہم، جماعت دہم، ایف ایس سی فزکس، انگریزی بول چال، جماعت ہشتم، ایف ایس سی کیمسٹری، ایف ایس سی ریاضی',
);
export const [ACADEMY, CHAPTER, NOTES, CARETAKER] = pairs(
  'Roshni Science Academy, Chapter, Notes, Caretaker',
  'روشنی سائنس اکیڈمی، باب، نوٹس، چوکیدار',
);

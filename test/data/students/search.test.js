// Searching for names as people spell them. The spellings here are model-labelled.
import fs from 'node:fs';
import { openNodeConnection, openNodeDatabase } from '../../../dev/nodeDatabase.js';
import { replayFile } from '../../../dev/replay/history.js';
import { searchStudents } from '../../../src/data/students/studentList.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { MIGRATIONS, upgradeSchema } from '../../../src/db/migrate.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const SPELLINGS = `
  Mahmood Mehmud Mahmoud محمود; Muhammad Mohammed Mohamad محمد; Ahmed Ahmad احمد; Hamid Hamed حامد;
  Hassan Hasan حسن; Hussain Husain Hussein Hossain حسین; Khadija Khadeeja Khadijah خدیجہ;
  Maryam Mariam Marium مریم; Yasir Yasser Yaser یاسر; Javed Jawaid Javaid جاوید; Owais Awais Uwais اویس;
  Saif_Ullah Saifullah Saifulla سیف_اللہ; Mah_Noor Mahnoor Mahnur ماہ_نور; Zia_ul_Haq Ziaulhaq ضیاء_الحق;
  Salahuddin Salah_ud_Din صلاح_الدین; Abdul_Samad Abdussamad Abdus_Samad عبدالصمد; Abdullah Abdulla عبداللہ;
  Habib_ur_Rehman Habibur_Rahman حبیب_الرحمن; Usman Osman Uthman عثمان; Ishaq Ishaque اسحاق;
  Mustafa Mustapha Mostafa مصطفیٰ; Bushra Boshra بشریٰ; Iqra Ikra اقرا اقراء; Saad Sad سعد; Saeed Said سعید;
  Chaudhry Choudhary Chaudhary چوہدری; Qureshi Quraishi Kureshi قریشی; Siddiqui Siddiqi Sidiki صدیقی;
  Sheikh Shaikh شیخ; Rabia Rabiya Rabiah رابعہ; Sumaira Sumera Sumayra سمیرا; Ghulam Gulam غلام;
  Zubair Zubayr Zubeir زبیر; Ibrahim Ibraheem Ebrahim ابراہیم; Ismail Ismaeel Esmail اسماعیل; Talha Talhah طلحہ;
  Waqas Wakas Vaqas وقاص; Shoaib Shuaib Shoiab شعیب; Noman Nauman Nouman نعمان; Yahya Yahia Yehya یحییٰ;
    Ubaid_Ullah Obaidullah عبیداللہ; Rizwan Rizvan رضوان; Tayyaba Tayyiba Taiba طیبہ; Faisal Faysal Feisal فیصل; Hira Hera حرا; Sana Sanaa ثنا ثناء`
  .split(';')
  .map((line) =>
    line
      .trim()
      .split(' ')
      .map((name) => name.replace(/_/g, ' ')),
  );

async function namesFound(gate, query, chip) {
  return (await gate.read(searchStudents, { query, chip })).students.map(({ name }) => name);
}

test('the worked example puts the right name first, or finds no one', async () => {
  const file = 'test/cases/search.json';
  const { found } = await replayFile(file);
  const firsts = Object.entries(found).map(([query, names]) => [query, names[0] ?? null]);
  expect(Object.fromEntries(firsts)).toEqual(JSON.parse(fs.readFileSync(file, 'utf8')).first);
});

test.each([
  ['Latin', 0],
  ['Urdu', -1],
])('every spelling of a name written in %s letters puts it first', async (script, at) => {
  const gate = await databaseAfter([
    aClass('9'),
    ...SPELLINGS.map((names) => aStudent(names.at(at), { classes: ['9'] })),
  ]);
  const wrong = [];
  for (const names of SPELLINGS) {
    for (const query of names) {
      const found = await namesFound(gate, query);
      // A name that holds the very letters typed comes before one that sounds like them.
      const first = found.find(
        (name) => name === names.at(at) || !name.toLowerCase().includes(query.toLowerCase()),
      );
      if (first !== names.at(at)) wrong.push(`${query}: ${found}`);
    }
  }
  expect(wrong).toEqual([]);
});

test('an exact roll number comes first, then the start of a word, its inside, and its sound', async () => {
  const gate = await databaseAfter([
    aClass(),
    aStudent('علی'),
    aStudent('Khalid', { roll: '120' }),
    aStudent('Babar', { father: 'Ali', roll: '312' }),
    aStudent('Alishba'),
    aStudent('Zain Ali', { roll: '012' }),
    aStudent('Lala'),
  ]);
  expect(await namesFound(gate, 'ali')).toEqual(['Zain Ali', 'Alishba', 'Babar', 'Khalid', 'علی']);
  expect(await namesFound(gate, '12')).toEqual(['Zain Ali', 'Khalid', 'Babar']);
});

test('names that only share their consonants are not confused', async () => {
  const gate = await databaseAfter([
    aClass(),
    ...['Hamid', 'Hussain', 'Maryam', 'Saleem'].map((name) => aStudent(name)),
  ]);
  for (const query of ['ahmed', 'ahsan', 'aslam', 'mohammed'])
    expect(await namesFound(gate, query)).toEqual([]);
});

test('a second number is searched too', async () => {
  const gate = await databaseAfter([aClass(), aStudent('Ali'), aStudent('Sana')]);
  await gate.write(updateStudentDetails, 2, { phone2: '+92 321 5550002' });
  expect(await namesFound(gate, '0321 555')).toEqual(['Sana']);
});

test('with nothing typed, a payment lists those who owe first', async () => {
  const gate = await databaseAfter([
    aClass(),
    aStudent('Ali'),
    aStudent('Zain'),
    aPayment('Ali', 2000),
  ]);
  expect(await namesFound(gate, '', 'payers')).toEqual(['Zain', 'Ali']);
});

test('students saved by version 1.0.0 are found by sound', async () => {
  const connection = openNodeConnection();
  await upgradeSchema(connection, { migrations: MIGRATIONS.slice(0, 1) });
  await connection.script(`
    INSERT INTO Academy (id, uuid, name, currency, feeDay, graceDays, lastUsedOn) VALUES (1, '', 'A', 'Rs', 5, 10, '${TODAY}');
    INSERT INTO Student (nameKey, searchKey, uuid, name, avatarIndex, discountType, discountValue, joinDate)
    VALUES ('usman', 'usman' || char(10, 10), '', 'Usman', 0, 'none', 0, '${TODAY}')`);
  expect(await namesFound(await openNodeDatabase({ connection, today: TODAY }), 'عثمان')).toEqual([
    'Usman',
  ]);
});

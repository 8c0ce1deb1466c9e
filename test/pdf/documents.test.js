// What the documents say, read from the records and laid out under Node.
import { playExamPaper } from '../../dev/replay/exams.js';
import { saveRegister } from '../../src/data/attendance/registers.js';
import { readExamResults, saveExamRemark } from '../../src/data/exams/examResults.js';
import { readExamCards, readResultCards } from '../../src/data/exams/resultCards.js';
import { createTest, readRanking, saveTestMarks } from '../../src/data/exams/tests.js';
import { saveExpense } from '../../src/data/expenses/expenses.js';
import { readStatement } from '../../src/data/fees/statement.js';
import { readReceipt } from '../../src/data/payments/receipts.js';
import { readDuesList } from '../../src/data/reports/duesList.js';
import { readMonthFigures } from '../../src/data/reports/figures.js';
import {
  ADJUSTMENT_KINDS,
  readAdjustments,
  readMonthReport,
} from '../../src/data/reports/monthReport.js';
import { readAcademy } from '../../src/data/settings/academy.js';
import { saveLetterhead } from '../../src/data/settings/letterhead.js';
import { createLocale } from '../../src/i18n/locale.js';
import { sumBy } from '../../src/lib/lists.js';
import { duesListPdf } from '../../src/pdf/duesList.js';
import { examCardsPdf } from '../../src/pdf/examCards.js';
import { monthReportPdf } from '../../src/pdf/monthReport.js';
import { withNastaliq } from '../../src/pdf/nastaliq.js';
import { rankingPdf } from '../../src/pdf/ranking.js';
import { receiptPdf } from '../../src/pdf/receipt.js';
import { resultCardsPdf } from '../../src/pdf/resultCards.js';
import { resultSheetPdf } from '../../src/pdf/resultSheet.js';
import { spellAmount } from '../../src/pdf/spellAmount.js';
import { statementPdf } from '../../src/pdf/statement.js';
import { WAS_ABSENT } from '../../src/rules/marks.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  databaseAfter,
  manyStudents,
  sampleDatabase,
} from '../support/academy.js';
import { aPaper, examDatabase } from '../support/exams.js';
import { AWKWARD_NAME, localeOn, siblingDatabase } from '../support/messages.js';

const RECEIPT = [readReceipt, receiptPdf];
const STATEMENT = [readStatement, statementPdf];
const CARDS = [readResultCards, resultCardsPdf];
const EXAM_CARDS = [readExamCards, examCardsPdf];
const SHEET = [readExamResults, resultSheetPdf];
const RANKING = [readRanking, rankingPdf];
const DUES = [readDuesList, duesListPdf];
const REPORT = [readMonthReport, monthReportPdf];

const EVENTFUL_MARCH = [
  { do: 'charge', student: 'Ali', name: 'Notes', amount: 300 },
  aPayment('Ali', 2000),
  { do: 'waive', student: 'Ali', month: '2027-03' },
  aPayment('Ali', 1000, { method: 'bank' }),
  { do: 'refund', student: 'Ali', amount: 200 },
];

async function laidOut(
  ledgers,
  [read, render],
  which,
  { language = 'en', repeatsHeadings = true, photos } = {},
) {
  const academy = await ledgers.read(readAcademy);
  const bare = render(await ledgers.read(read, which), {
    academy,
    repeatsHeadings,
    photos,
    today: ledgers.today,
    locale: createLocale(language, academy),
    colour: 'navy',
  });
  const pdf = await withNastaliq(bare, () => ({ regular: 'REGULAR', bold: 'BOLD' }));
  return { ...pdf, text: localeOn(pdf.html) };
}

async function createMarkedTest(ledgers, title, date, marks) {
  await ledgers.write(
    saveTestMarks,
    await ledgers.write(createTest, { title, date, classId: 1, maxMarks: 50 }),
    marks,
  );
}

test('a family’s receipt lists each child, and the money once', async () => {
  const ledgers = await siblingDatabase([
    aPayment('Ali', 5000, { family: true, method: 'wallet_a' }),
  ]);
  const { text, name, page } = await laidOut(ledgers, RECEIPT, 1);
  expect([name, page.name]).toEqual(['Fee receipt - 1 - Ali, Sara', 'A5']);
  expect(text).toMatch(/No\. 1 .* Method JazzCash .* Five Thousand Rupees only Rs 5,000/);
  expect(text).toMatch(
    'Ali A Nothing owed Rs 3,000 February 2027 Paid Rs 1,500 March 2027 Paid Rs 1,500',
  );
  expect(text).toMatch(
    'Sara A Owes Rs 1,000 Rs 2,000 February 2027 Paid Rs 1,500 March 2027 Rs 1,000 remaining Rs 500',
  );
  expect(text).toMatch('Balance after this payment Rs 1,000');
});

test('a receipt for more than was owed shows the advance', async () => {
  const { text } = await laidOut(await siblingDatabase([aPayment('Ali', 3500)]), RECEIPT, 1);
  expect(text).toMatch('For coming months Advance Rs 500 Advance after this payment Rs 500');
});

test.each([
  ['en', 'Rs', 'One Lakh Twenty Five Thousand Rupees only'],
  ['en', 'AED', 'One Lakh Twenty Five Thousand AED only'],
  ['ur', 'Rs', 'مبلغ ایک لاکھ پچیس ہزار روپے صرف'],
])('125,000 is written out in %s with %s', (language, currency, spelled) => {
  expect(spellAmount(12_500_000, currency, createLocale(language))).toBe(spelled);
});

test('a statement shows charges, waivers and refunds in its running balance', async () => {
  const { text } = await laidOut(await siblingDatabase(EVENTFUL_MARCH), STATEMENT, 1);
  expect(text).toMatch(
    [
      '1 February 2027 Fee for February 2027 Rs 1,500 Rs 1,500',
      '1 March 2027 Fee for March 2027 Rs 1,500 Rs 3,000',
      'Waived · March 2027 −Rs 1,000 Rs 2,000',
      '10 March 2027 Notes Rs 300 Rs 2,300',
      '10 March 2027 Receipt 1 · Cash Rs 2,000 Rs 300',
      '10 March 2027 Receipt 2 · Bank Rs 1,000 Advance Rs 700',
      '10 March 2027 Refund · Cash −Rs 200 Advance Rs 500',
      'Total Rs 2,300 Rs 2,800 Advance Rs 500',
    ].join(' '),
  );
});

test('a statement says where to pay once an account is set, and a receipt its transaction number', async () => {
  const ledgers = await siblingDatabase([aPayment('Ali', 1000)]);
  expect((await laidOut(ledgers, STATEMENT, 1)).text).not.toMatch('JazzCash');
  await ledgers.connection.run(`UPDATE Academy SET walletANumber = '0300-0000009'`);
  expect((await laidOut(ledgers, STATEMENT, 1)).text).toMatch('JazzCash 0300-0000009');
  const withNumber = async (db) => ({ ...(await readReceipt(db, 1)), transactionNo: 'TX42' });
  expect((await laidOut(ledgers, [withNumber, receiptPdf])).text).toMatch('Transaction no. TX42');
});

test('statements, the dues list and the chart agree with the rest of the app', async () => {
  const ledgers = await sampleDatabase({ students: 30, months: 7 });
  for (const { id } of await ledgers.connection.all('SELECT id FROM Student')) {
    const { student, lines } = await ledgers.read(readStatement, id);
    expect(lines.at(-1).balance).toBe(student.owes - student.credit);
  }
  const { figures, trend } = await ledgers.read(readMonthReport, '2027-03');
  expect((await ledgers.read(readDuesList)).owe).toBe(figures.outstanding + figures.arrears);
  expect(trend).toHaveLength(6);
  for (const bars of trend)
    expect(await ledgers.read(readMonthFigures, bars.month)).toMatchObject(bars);
});

test('the monthly report gives the figures, a loss, and a class’s pooled attendance', async () => {
  const ledgers = await siblingDatabase([...EVENTFUL_MARCH, aClass('B')]);
  await ledgers.write(saveExpense, { category: 'rent', amount: 4000 });
  await ledgers.write(saveRegister, 1, '2027-02-26', { 1: 'absent', 2: 'absent' });
  await ledgers.write(saveRegister, 1, '2027-03-01', { 1: 'present', 2: 'leave' });
  await ledgers.write(saveRegister, 1, '2027-03-02', { 1: 'present', 2: 'absent' });
  const { text } = await laidOut(ledgers, REPORT, '2027-03');
  expect(text).toMatch(/Due Rs 2,300 Paid Rs 800 Outstanding Rs 1,500 [\w ]+ Rs 1,500/);
  expect(text).toMatch('Collected Rs 2,800 Expenses Rs 4,000 Net −Rs 1,200');
  expect(text).toMatch('Cash Rs 1,800 Bank Rs 1,000');
  expect(text).toMatch('Charges Rs 300 Waived Rs 1,000 Refunds Rs 200');
  expect(text).toMatch('A 2 2 1 1 67% Printed');
  expect(text).toMatch('No class Rs 300 Rs 300 Rs 0 Total Rs 2,300 Rs 800 Rs 1,500');

  const { adjustments } = await ledgers.read(readMonthReport, '2027-03');
  for (const kind of ADJUSTMENT_KINDS) {
    const behind = await ledgers.read(readAdjustments, { kind, month: '2027-03' });
    expect(sumBy(behind, (entry) => entry.part)).toBe(adjustments[kind]);
  }
});

test('result cards hold one test or a period, with the 30 days up to today', async () => {
  const ledgers = await siblingDatabase([aStudent('Unmarked')]);
  await createMarkedTest(ledgers, 'Sets', '2027-02-10', { 1: '30', 2: '45' });
  await createMarkedTest(ledgers, 'Algebra', '2027-03-01', { 1: '40.5', 2: '40.5' });
  await createMarkedTest(ledgers, 'Angles', '2027-03-05', { 1: WAS_ABSENT });
  for (const [date, mark] of [
    ['2027-02-08', 'absent'],
    ['2027-02-09', 'absent'],
    [TODAY, 'present'],
  ])
    await ledgers.write(saveRegister, 1, date, { 1: mark });

  const wholeClass = await laidOut(ledgers, CARDS, { studentIds: [1, 2, 3], testId: 2 });
  expect(wholeClass.name).toBe('Result card - A - Algebra');
  expect(
    wholeClass.text.match(/Marks 40.5\/50 Percentage 81% Grade A\+ Position 1 of 2/g),
  ).toHaveLength(2);
  expect(wholeClass.text).toMatch('Present 1 Absent 1 Leave 0 Attendance 50%');
  expect(wholeClass.text).not.toMatch(/Sets|Unmarked/);

  const since = (first) => laidOut(ledgers, CARDS, { studentIds: [1], first, last: TODAY });
  expect((await since('2027-02-10')).text).toMatch(
    /Sets .* 2 of 2 Algebra .* Absent — — — Total 70.5\/100 Percentage 71% Grade A/,
  );
  expect((await since('2027-02-11')).text).not.toMatch('Sets');
  await expect(since('2027-03-06')).rejects.toThrow('noResultsForCard');
});

test('a class’s dues list keeps its leavers, and leaves out the paid and other classes', async () => {
  const ledgers = await siblingDatabase([
    aClass('B'),
    aStudent('Bilal', { classes: ['B'] }),
    aPayment('Ali', 3000),
    { do: 'leave', student: 'Sara' },
  ]);
  const { text } = await laidOut(ledgers, DUES, { classId: 1 });
  expect(text).toMatch('1 Sara · Left A 0300-0000001 Rs 1,500 Rs 3,000 Total Rs 1,500 Rs 3,000');
  expect(await ledgers.read(readDuesList, { limit: 1 })).toMatchObject({
    count: 2,
    owe: 500_000,
    students: [{ name: 'Bilal' }],
  });
});

test('where the printer repeats no headings, a long list brings its own and loses no one', async () => {
  const ledgers = await databaseAfter([aClass(), ...manyStudents(30)]);
  const { text } = await laidOut(ledgers, DUES, {}, { repeatsHeadings: false });
  expect(text.match(/Father’s name/g)).toHaveLength(3);
  expect(new Set(text.match(/Student \d{3}/g)).size).toBe(30);
});

test.each(['en', 'ur'])(
  'what the owner typed stays text in every document in %s',
  async (language) => {
    const ledgers = await databaseAfter([
      aClass(AWKWARD_NAME),
      aStudent(AWKWARD_NAME, { classes: [AWKWARD_NAME] }),
      { do: 'charge', student: AWKWARD_NAME, name: AWKWARD_NAME, amount: 500 },
      aPayment(AWKWARD_NAME, 2200, { note: AWKWARD_NAME }),
    ]);
    await createMarkedTest(ledgers, AWKWARD_NAME, TODAY, { 1: '1' });
    await playExamPaper(
      ledgers,
      aPaper(AWKWARD_NAME, AWKWARD_NAME, { [AWKWARD_NAME]: 1 }, { exam: AWKWARD_NAME }),
    );
    await ledgers.write(saveExamRemark, 1, 1, { text: AWKWARD_NAME });
    await ledgers.write(saveLetterhead, {
      address: `At ${AWKWARD_NAME}`,
      phone: '۰۴۲ 111',
      footLine: `Foot ${AWKWARD_NAME}`,
      logoUri: 'logo.png',
    });
    const pdfs = [
      [RECEIPT, 1],
      [STATEMENT, 1],
      [CARDS, { studentIds: [1], testId: 1 }],
      [EXAM_CARDS, { examId: 1 }],
      [SHEET, { examId: 1 }],
      [RANKING, 1],
      [DUES, { classId: 1 }],
      [REPORT, '2027-03'],
    ];
    for (const [pdf, which] of pdfs) {
      const { html, text, name } = await laidOut(ledgers, pdf, which, {
        language,
        photos: { 'logo.png': 'data:LOGO' },
      });
      expect(text).toMatch(/Roshni Academy At .* 042 111 .* Foot /);
      expect(html).toContain('url(data:LOGO)');
      expect(text).toContain('&lt;b&gt;{amount}&lt;/b&gt; &amp; 50% #1/2');
      expect(text).not.toMatch(/undefined|null|NaN|[a-z]\.[a-z]/);
      expect(html).not.toContain('<b>{amount}');
      expect(html.includes('base64,REGULAR')).toBe(language === 'ur');
      expect(name).not.toMatch(/[<>/{}%#]/);
    }
  },
);

test('an English document carries the Urdu font for an Urdu name, under a name the phone can store', async () => {
  const ledgers = await databaseAfter([aClass(), aStudent('ﷲعلی'.repeat(20))]);
  const { html, name } = await laidOut(ledgers, STATEMENT, 1);
  expect(html).toContain('base64,BOLD');
  expect(Buffer.byteLength(`${name}.pdf`)).toBeLessThanOrEqual(255);
});

test('an exam’s card has the photo, each subject beside its class, and no exam that came later', async () => {
  const ledgers = await examDatabase([
    aPaper('Girls', 'Maths', { Hira: 60 }, { exam: 'Round 2', on: '2027-03-11' }),
    aPaper('Girls', 'Maths', { Hira: 50 }, { exam: 'Round 3', on: '2027-03-12' }),
  ]);
  await ledgers.connection.run(`UPDATE Student SET photoUri = id || '.jpg'`);
  const { text, html } = await laidOut(
    ledgers,
    EXAM_CARDS,
    { examId: 1, classId: 2 },
    { photos: { '5.jpg': 'data:HIRA' } },
  );
  expect(html.match(/<img src="[^"]*"/g)).toEqual(['<img src="data:HIRA"']);
  expect(text).toMatch(
    'Maths 90/100 A+ 82.5 90 Biology 69.5/100 A 69.5 69.5 Total 159.5/200 Percentage 80% Grade A+ Class position 1 of 2 Overall position 1 of 4',
  );
  expect(text).toMatch('Class highest Maths 75/100 A 82.5 90 Total 75/100');
  expect(text).not.toMatch(/Ali|Progress/);
  expect((await laidOut(ledgers, EXAM_CARDS, { examId: 2 })).text).toMatch(
    'Progress 80% Round 1 60% Round 2 Teacher’s',
  );
});

// What a column means, from the English or Urdu heading over it.
import { exactly, holding, madeOf, squashed } from '../../rules/import/spelling.js';

export const UNUSED = 'unused';

/** What the owner can say that a column holds. */
export const MEANINGS = [
  UNUSED,
  'name',
  'surname',
  'father',
  'phone',
  'roll',
  'classes',
  'subject',
  'joined',
  'fee',
  'netFee',
  'discount',
  'flatOff',
  'percentOff',
  'status',
  'leftMark',
  'balance',
  'advance',
  'notes',
  'ref',
];

const STUDENT = `students? pupils? child(ren|s)? candidates? stu std talib[ei]?ilm
  طالب(علم|ہ|ات)? طلب(ہ|اء?) ا?سٹوڈنٹ بچ[ےہی]`;
const NAME = 'names? naam نام';
const FATHER = 'fathers? guardians? parents? wal[ai]d والد(ین)? سرپرست';
const CLASS = 'class(es)? grade batch standard std jama+t کلاس(یں|ز)? جماعت درجہ';
const SUBJECT = 'subjects? subj courses? program(me)? مضمون مضامین کورس سبجیکٹ';
const FEE = 'fees? tuition monthly فیس ماہانہ ماہوار';
const DISCOUNT = 'disc(ount)?(?!ipl|ont) concession scholarship rebate رعایت ڈسکاؤنٹ';
const NUMBER = 'number num no نمبر';
const OF = 'of the in or and ka کا کی';
const MONEY = 'rs pkr rupees amount amt رقم روپے';

function whenAll(...tests) {
  return { test: (key) => tests.every((each) => each.test(key)) };
}

function without(patterns) {
  const barred = holding(patterns);
  return { test: (key) => !barred.test(key) };
}

/** A heading that has one of `words`, and otherwise only what may stand `beside` it. */
function phrase(words, beside) {
  return whenAll(holding(words), madeOf(`${words} ${beside} ${OF}`));
}

const NOT_AN_AMOUNT = without('(?<!to)date day status since ^duemonths?$ ^(noof)?months تاریخ');

// The first that fits wins. Of two columns with one meaning, the one that fits earlier is used.
const HEADINGS = [
  ['ref', exactly('qalamdanno قلمداننمبر')],
  ['name', exactly('(student)?name((and|with)?fathers?name|(and|with)parentage) نامب?معہ?ولدیت')],
  [
    'father',
    phrase(
      `${FATHER} fname [sd]o sdo sonof daughterof parentage waldiy?at ولدیت ولد بنت`,
      `${NAME} ${STUDENT} husbands? full wo`,
    ),
  ],
  ['surname', exactly('surname lastname familyname')],
  ['name', phrase(NAME, `${STUDENT} full first complete english urdu پورا مکمل`)],
  [
    'classes',
    phrase(CLASS, `${STUDENT} ${NAME} ${SUBJECT} sec(tion)? group current level enrolled سیکشن`),
  ],
  ['name', exactly(`${STUDENT} sname`)],
  ['subject', phrase(SUBJECT, `${STUDENT} ${NAME} enrolled taken`)],
  [
    'phone',
    whenAll(
      holding(
        `phone mob cell(?!ed) contact whatsapp ^(ph|tel)(${NUMBER})?\\d?$ (${FATHER})(کا)?(${NUMBER})$ فون موبائل رابطہ واٹس`,
      ),
      without('name$ person address mail'),
    ),
  ],
  ['roll', whenAll(holding('^(student|class)?roll ^rno$ ^رول'), NOT_AN_AMOUNT)],
  [
    'roll',
    exactly(
      `(gr|reg|regd|registration|adm|رجسٹر(یشن)?)(${NUMBER})? (student)?id (admission|enroll?ment|داخلہ)(${NUMBER})`,
    ),
  ],
  [
    'leftMark',
    whenAll(
      holding('^(has|is|date)?left(on|date)?$ leaving ^dol$ اخراج ^خارج$'),
      without('reason'),
    ),
  ],
  [
    'joined',
    whenAll(
      holding(
        'join admi(ss|tt) ^admn?d(ate|t) dateofadm ^do[aj]$ enrol ^start(ing|ed)?(date|on)?$ ^reg(istration)?date داخل شمولیت',
      ),
      without(`fee charge status class test form فیس ${MONEY}`),
    ),
  ],
  ['netFee', holding('^(net|final|discounted|agreed)(monthly)?fee feeafter رعایتکےبعد رعایتیفیس')],
  ['percentOff', whenAll(holding(DISCOUNT), holding('% percent فیصد'))],
  ['flatOff', whenAll(holding(DISCOUNT), holding(`(${MONEY})$`))],
  ['discount', whenAll(holding(DISCOUNT), without('reason type وجہ'))],
  [
    'advance',
    whenAll(
      holding('advance ^adv$ ^credit$ ایڈوانس پیشگی'),
      NOT_AN_AMOUNT,
      without('^bal ^due ^بقایا'),
    ),
  ],
  [
    'balance',
    whenAll(
      holding('(total|net|closing|current)(bal|due|outstanding|pending) کل(بقایا|واجب)'),
      NOT_AN_AMOUNT,
    ),
  ],
  [
    'balance',
    whenAll(
      holding('balance ^bal$ outstanding remaining بیلنس'),
      NOT_AN_AMOUNT,
      without('prev old opening last'),
    ),
  ],
  [
    'balance',
    whenAll(
      holding(
        'balance bal$ arr?ears? due outstanding pending unpaid ^(amount)?ow(e[sd]|ing) receivable baqa+ya ba+qi بقای باقی واجب',
      ),
      NOT_AN_AMOUNT,
    ),
  ],
  ['fee', phrase(FEE, `${MONEY} per month p?m actual class charges ٹیوشن`)],
  ['fee', phrase(FEE, `${MONEY} total payable کل`)],
  [
    'status',
    phrase(
      'status active حیثیت حالت ا?سٹیٹس صورتحال',
      `${STUDENT} current is left inactive yn yesno`,
    ),
  ],
  ['notes', exactly('notes? remarks? comments? نوٹ کیفیت ریمارکس')],
  ['classes', exactly('group level گروپ')],
];

const LONGEST_HEADING = 60;

function rankOf(heading) {
  if (!heading || heading.length > LONGEST_HEADING) return -1;
  const fitting = (key) => HEADINGS.findIndex(([, fits]) => fits.test(key));
  const rank = fitting(squashed(heading.replace('#', 'no')));
  return rank < 0 && heading.includes('(') ? fitting(squashed(heading.split('(')[0])) : rank;
}

export function meaningOf(heading) {
  return HEADINGS[rankOf(heading)]?.[0] ?? UNUSED;
}

/** How many different things a row's cells would mean as headings. */
export function headingCount(cells) {
  return new Set(cells.map(meaningOf).filter((meaning) => meaning !== UNUSED)).size;
}

// Spares the rows of students from being tried against every heading.
const HINT_OF_NAME = /na+m|stu|pupil|child|candid|talib|نام|طا?لب|سٹوڈ|بچ/i;

export function isNameHeading(cell) {
  return HINT_OF_NAME.test(cell) && meaningOf(cell) === 'name';
}

/** Phones and notes may take several columns. Every other meaning has at most one. */
export function mayRepeat(meaning) {
  return [UNUSED, 'phone', 'notes'].includes(meaning);
}

export function meaningsOf(headings) {
  const ranks = headings.map(rankOf);
  const meanings = headings.map(meaningOf);
  // In "Total due, Paid, Balance", only what comes after Paid is still owed.
  const paidAt = headings.findIndex((heading) => /\b(paid|received)\b|وصول|ادا شدہ/i.test(heading));
  const afterPaid = paidAt < 0 ? -1 : meanings.indexOf('balance', paidAt);
  if (afterPaid >= 0) ranks[afterPaid] = 0;
  return meanings.map((meaning, column) => {
    const outranked = (other, at) =>
      other === meaning && (ranks[at] - ranks[column] || at - column) < 0;
    return !mayRepeat(meaning) && meanings.some(outranked) ? UNUSED : meaning;
  });
}

const SERIAL = exactly('(s|sr|serial)?(no|number)? (نمبر)?شمار');

export function isSerialHeading(heading) {
  return SERIAL.test(squashed(heading));
}

const STUDENT_SQL = holding(STUDENT);

/** Whether a phone column is the child's own, and so second to a parent's. */
export function isStudentsOwn(heading) {
  return STUDENT_SQL.test(squashed(heading));
}

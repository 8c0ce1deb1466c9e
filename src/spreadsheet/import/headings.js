// What the English or Urdu heading over a column suggests that it holds.
import { containing, exactly, madeOf, squash } from '../../rules/import/spelling.js';
import { monthOfHeading } from './dates.js';

export const STUDENT_WORDS = `students? pupils? child(ren|s)? candidates? stu std talib[ei]?ilm
  طالب(علم|ہ|ات)? طلب(ہ|اء?) ا?سٹوڈنٹ بچ[ےہی]`;
const NAME = 'names? naam نام';
const PARENT = 'fathers? guardians? parents? wal[ai]d والد(ین)? سرپرست';
const FATHER = `${PARENT} fname [sd]o sdo sonof daughterof parentage waldiy?at ولدیت ولد بنت`;
const CLASS = 'class(es)? grade batch standard std jama+t کلاس(یں|ز)? جماعت درجہ';
const SECTION = 'sec(tion)? سیکشن فریق';
const SUBJECT = 'subjects? subj courses? program(me)? مضمون مضامین کورس سبجیکٹ';
const NUMBER = '(number num no نمبر)';
const MONEY = '(rs pkr rupees amount amt رقم روپے)';
const FILLER = `${STUDENT_WORDS} ${NAME} of the in or and details? info(rmation)? ka کا کی`;
const PHONE = `phone mob cell(?!ed) contact whatsapp ^(ph|tel)${NUMBER}?\\d?$ (${PARENT})(کا)?${NUMBER}$
  فون موبائل رابطہ واٹس`;
const ROLL = `(student|class)?roll${NUMBER}? rno رول${NUMBER}? (student)?id
  (gr|reg|regd|registration|adm|رجسٹر(یشن)?)${NUMBER}? (admission|enroll?ment|داخلہ)${NUMBER}`;
const JOINED = `join admi(ss|tt) ^admn?d(ate|t) dateofadm ^do[aj]$ enrol ^start(ing|ed)?(date|on)?$
  ^reg(istration)?date داخل شمولیت`;
const NOT_MONEY = `cnic bform birth ^dob$ ^age$ address mother ^marks ^year$ ^session$ code$
  ^receipt${NUMBER} reason شناختی پیدائش ^عمر$ پتہ والدہ رسیدنمبر`;
const AGREED = `^(net|final|discounted|agreed)(monthly)?fee feeafter رعایتکےبعد رعایتیفیس طےشدہفیس`;
const DISCOUNT = '(disc(ount)?(?!ipl|ont) concession scholarship rebate رعایت ڈسکاؤنٹ)';
const PAID = 'paid rec(ei|ie)ved ^re?cv?d recover deposited payment collect وصول ادا جمع';
const OWED = `balance bal$ arr?ears? due outstanding pending remaining unpaid ow(e[sd]|ing)$ receivable
  (fees?|amount)left months$ baqa+ya ba+qi بقای باقی واجب بیلنس مہینے$`;

/** A heading that has one of `words`, and otherwise only what may stand `beside` it. */
function phrase(words, beside = NAME) {
  const [has, only] = [containing(words), madeOf(`${words} ${beside} ${FILLER}`)];
  return { test: (text) => has.test(text) && only.test(text) };
}

// As `[meaning, pattern, exceptions]`. The first that fits wins.
const HEADINGS = [
  ['ref', exactly('qalamdanno قلمداننمبر')],
  ['serial', exactly('(s|sr|serial)?(no|number) sr serial (نمبر)?شمار')],
  ['name', exactly('(student)?name((and|with)?fathers?name|(and|with)parentage) نامب?معہ?ولدیت')],
  ['father', phrase(FATHER, 'husbands? full wo')],
  ['middleName', exactly('(student)?(middle|second)name درمیانینام')],
  ['lastName', exactly('(student)?(sur|last|family)name آخرینام خاندانینام')],
  ['name', phrase(NAME, 'full first given complete english urdu پورا مکمل پہلا')],
  ['classes', phrase(CLASS, `${SUBJECT} ${SECTION} group current level enrolled`)],
  ['name', exactly(`(${STUDENT_WORDS})(details?|info(rmation)?)? sname`)],
  ['section', exactly(SECTION)],
  ['subjects', phrase(SUBJECT, 'enrolled taken')],
  ['phone', containing(PHONE), containing('name$ person address mail')],
  ['unused', containing(NOT_MONEY)],
  ['roll', exactly(ROLL)],
  ['feeDay', exactly('(fee|due|feedue)(day|date) فیسکادن فیسکیتاریخ')],
  ['paidUntil', containing('(paid|clear(ed)?)(up)?(till|until|to)(month)?$ تکادا')],
  ['left', containing('^(has|is|date)?left(on|date)?$ leaving ^dol$ اخراج ^خارج$')],
  ['joined', containing(JOINED), containing(`fee charge status class test form فیس ${MONEY}`)],
  ['percentOff', containing(`${DISCOUNT}.*(%|percent|فیصد) %${DISCOUNT}`)],
  ['advance', containing('advance ^adv$ ^credit$ ایڈوانس پیشگی'), containing('^bal ^due ^بقایا')],
  ['paid', containing(PAID), containing('(un|not|tobe)paid (due|pending)pay mentdue واجب قابل')],
  ['balance', containing(OWED)],
  ['agreedFee', containing(AGREED)],
  ['flatOff', containing(`${DISCOUNT}.*${MONEY}$`)],
  ['discount', containing(DISCOUNT), containing('type وجہ')],
  ['fee', phrase('fees? tuition monthly فیس ماہانہ ماہوار', `${MONEY} per month p?m class ٹیوشن`)],
  ['total', containing('total payable ^net$ ^کل ٹوٹل میزان قابل')],
  ['status', phrase('status active حیثیت حالت ا?سٹیٹس صورتحال', 'current is left inactive yn')],
  ['notes', exactly('notes? remarks? comments? نوٹ کیفیت ریمارکس تبصرہ')],
  ['classes', exactly('group level گروپ')],
  ['unused', containing(`${NUMBER}$`), containing('yesno$')],
];

/** The place of the first pattern that fits, or -1. Of two columns alike, the lower rank is used. */
export function rankOf(heading) {
  if (!heading || heading.length > 60) return -1;
  const text = squash(heading.replace('#', 'no'));
  const rank = HEADINGS.findIndex(([, fits, unless]) => fits.test(text) && !unless?.test(text));
  const hasAside = /\((?!.*(year|annual|term|quarter))/i.test(heading);
  return rank < 0 && hasAside ? rankOf(heading.split('(')[0]) : rank;
}

/** Undefined for a heading that is not known. */
export function meaningOf(heading) {
  const [meaning] = HEADINGS[rankOf(heading)] ?? [];
  const isMonth = !meaning && heading?.length < 30 && monthOfHeading(heading, '2000-01');
  return isMonth ? 'month' : meaning;
}

/** How many different things a line's cells would mean as headings. */
export function countMeanings(cells) {
  return new Set(cells.map(meaningOf).filter(Boolean)).size;
}

export function isNameHeading(cell) {
  // The first test spares the rows of students from being tried against every heading.
  const mayBe = /na+m|stu|pupil|child|candid|talib|نام|طا?لب|سٹوڈ|بچ/i.test(cell);
  return mayBe && meaningOf(cell) === 'name';
}

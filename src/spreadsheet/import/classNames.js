// Where a spreadsheet names its classes: in a cell, on a line over a group of rows, or on a sheet's tab.
import { exactly, holding, madeOf, squashed } from '../../rules/import/spelling.js';
import { cleanText } from '../../rules/text.js';
import { MONTH_NAMES } from './dates.js';

const LEVEL = `\\d\\d?(st|nd|rd|th) i{1,3} i[vx] vi{0,3} xi{0,2}
  اول دوم سوم چہارم پنجم ششم ہفتم ہشتم نہم دہم`;
const COURSE = `class grade batch year matric fsc ics icom [oa]levels? mdcat ecat nursery prep kg
  playgroup math(s|ematics)? physics chemistry biology english computer کلاس جماعت میٹرک`;
const STREAM = 'section group shift boys girls science arts morning evening طالبات طلب(ہ|اء?)';
const DETAIL = `\\d\\d? one two three four five six seven eight nine ten first second part
  pre(medical|engineering) [a-f] الف ب`;
const ONLY_LEVEL = exactly(LEVEL);
const NAMES_COURSE = holding(`${COURSE} \\d(st|nd|rd|th)`);
const CLASS_WORDS = madeOf(`${LEVEL} ${COURSE} ${STREAM} ${DETAIL}`);
const ONLY_STREAM = madeOf(`${STREAM} section[a-f]`);

const PLAIN_TAB =
  madeOf(`(work)?sheet table book page tab students? list data roster register records?
  all main master final new old copy of names? admissions? fees? dues balances? session .*academy export
  active current left ورق شیٹ طلب(ہ|اء?) فہرست رجسٹر فیس ${MONTH_NAMES.join(' ')}`);
const LEAVERS = holding('^(students?)?left ^leavers ^struckoff ^dropouts? ^خارج ^چھوڑ');
const OTHER_RECORDS_TAB =
  holding(`payment receipt expens attendance ^marks result staff teacher salar
  summary instruction ادائیگ اخراجات حاضری نتائج اساتذہ تنخواہ خلاصہ`);

/** The class that a cell such as "Class 9" or "Subject: Physics" announces, or ''. */
export function announcedClass(cell) {
  const labelled = /^(?:class|subject|batch|کلاس|جماعت|مضمون) ?:-? ?(.+)/i.exec(cleanText(cell));
  const key = squashed(cell);
  const isClass = ONLY_LEVEL.test(key) || (NAMES_COURSE.test(key) && CLASS_WORDS.test(key));
  return labelled?.[1] ?? (isClass ? cleanText(cell) : '');
}

/** A line such as "Girls" or "Evening shift", which parts a class but names none. */
export function isStreamLabel(cell) {
  return ONLY_STREAM.test(squashed(cell));
}

export function isLeaversLabel(name) {
  return LEAVERS.test(squashed(name));
}

/** A sheet of staff or payments has names on it too, but they are not admissions. */
export function isOtherRecordsTab(name) {
  return OTHER_RECORDS_TAB.test(squashed(name));
}

/** The class that a sheet is named for, or '' for "Sheet1", "Students 2026" or "March". */
export function classOfTab(name) {
  const key = squashed(name);
  const words = key.replace(/\d/g, '');
  const plain = words ? PLAIN_TAB.test(words) : key.length > 2;
  return plain || isLeaversLabel(name) || isOtherRecordsTab(name) ? '' : cleanText(name);
}

/** "Maths, Physics" is two classes. "9/A" and "FSc (Part 1, Boys)" are each one. */
export function splitClasses(cell) {
  return cell
    .split(/[,،;؛|\n](?![^(]*\))/)
    .flatMap((part) => {
      const pieces = part.split(/(?:[/+&]| and | اور )(?![^(]*\))/i).map(cleanText);
      return pieces.every((piece) => piece.length > 2) ? pieces : [cleanText(part)];
    })
    .filter(Boolean);
}

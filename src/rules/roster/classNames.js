// Where a roster names its classes: in a cell, on a line over a group of rows, or on a sheet's tab.
import { tidy } from '../text.js';
import { MONTH_NAMES } from './dates.js';
import { exactly, holding, madeOf, squashed } from './spelling.js';

const LEVEL = `(\\d\\d?(st|nd|rd|th)?|[ivx]{1,4}|one|two|three|four|five|six|seven|eight|nine|ten|اول|دوم|سوم|چہارم|پنجم|ششم|ہفتم|ہشتم|نہم|دہم)`;
const CLASS = '(class|grade|کلاس|جماعت)';
const STREAM = '((section)?[a-f]|boys|girls|science|arts|morning|evening|الف|ب)?';
const CLASS_LABEL = exactly(
  `${CLASS}${LEVEL}${STREAM} ${LEVEL}${CLASS}${STREAM} \\d\\d?(st|nd|rd|th)${STREAM}`,
);

const PLAIN_TAB =
  madeOf(`(work)?sheet table book page tab students? list data roster register records?
  all main master final new old copy of names? admissions? fees? dues balances? session academy export
  active current left ورق شیٹ طلب(ہ|اء?) فہرست رجسٹر فیس ${MONTH_NAMES.join(' ')}`);
const LEAVERS_TAB = holding('^left left$ leavers struckoff dropouts? خارج چھوڑ');
const OTHER_RECORDS_TAB =
  holding(`payment receipt expens attendance ^marks result staff teacher salar
  summary instruction ادائیگ اخراجات حاضری نتائج اساتذہ تنخواہ خلاصہ`);

/** The class that a cell such as "Class 9" or "Subject: Physics" announces, or ''. */
export function announcedClass(cell) {
  const labelled = /^(?:class|subject|batch|کلاس|جماعت|مضمون) ?:-? ?(.+)/i.exec(tidy(cell));
  return labelled?.[1] ?? (CLASS_LABEL.test(squashed(cell)) ? tidy(cell) : '');
}

export function isLeaversTab(name) {
  return LEAVERS_TAB.test(squashed(name));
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
  return plain || isLeaversTab(name) || isOtherRecordsTab(name) ? '' : tidy(name);
}

/** "Maths, Physics" is two classes. "9/A" and "FSc (Part 1, Boys)" are each one. */
export function splitClasses(cell) {
  return cell
    .split(/[,،;؛|\n](?![^(]*\))/)
    .flatMap((part) => {
      const pieces = part.split(/(?:[/+&]| and | اور )(?![^(]*\))/i).map(tidy);
      return pieces.every((piece) => piece.length > 2) ? pieces : [tidy(part)];
    })
    .filter(Boolean);
}

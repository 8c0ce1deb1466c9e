// What a sheet's tab, or a line over a group of rows, says about the students under it.
import { classKey } from '../../rules/import/classNames.js';
import { containing, madeOf, squash } from '../../rules/import/spelling.js';
import { cleanText } from '../../rules/text.js';
import { MONTH_NAMES } from './dates.js';

const COURSE = `batch year matric fsc ics icom [oa]levels? mdcat ecat nursery prep kg playgroup
  math(s|ematics)? physics chemistry biology english computer hifz nazra میٹرک حفظ ناظرہ`;
const STREAM = 'section group shift boys girls science arts morning evening طالبات طلب(ہ|اء?)';
const NAMES_CLASS = containing(`${COURSE} ^\\d`);
const CLASS_WORDS = madeOf(
  `${COURSE} ${STREAM} \\d\\d?(?!\\d) part pre(medical|engineering) [a-f]$ الف ب`,
);
const STREAM_WORDS = madeOf(`${STREAM} section[a-f]`);
const DATED = `old copy \\d{4} ${MONTH_NAMES}`;
const PLAIN_TAB = madeOf(`(work)?sheet table book page tab students? list data register records? all
  main master final new of names? admissions? fees? dues balances? session .*academy export active
  current ورق شیٹ طلب(ہ|اء?) فہرست رجسٹر فیس \\d+ ${DATED}`);
const DATED_TAB = containing(DATED);
const LEAVERS = containing('^(students?)?left ^leavers ^struckoff ^dropouts? ^خارج ^چھوڑ');
const OTHER_RECORDS =
  containing(`payment receipt expens attendance ^marks result staff teacher salar
  summary instruction ادائیگ اخراجات حاضری نتائج اساتذہ تنخواہ خلاصہ`);

/** The class that a cell such as "Class 9" or "Subject: Physics" announces, or ''. */
export function announcedClass(cell) {
  const text = cleanText(cell);
  const [, labelled] = /^(?:class|subject|batch|کلاس|جماعت|مضمون) ?:-? ?(.+)/i.exec(text) ?? [];
  const key = squash(classKey(text));
  const isClass = /\D/.test(squash(text)) && NAMES_CLASS.test(key) && CLASS_WORDS.test(key);
  return labelled ?? (isClass ? text : '');
}

/** A line such as "Girls" or "Evening shift", which parts a class but names none. */
export const isStreamLabel = (cell) => STREAM_WORDS.test(squash(cell));

export const isLeaversLabel = (text) => LEAVERS.test(squash(text));

/** A sheet of staff or payments has names on it too, but they are not admissions. */
export const isOtherRecordsTab = (name) => OTHER_RECORDS.test(squash(name));

/** The class that a sheet is named for, or '' for "Sheet1", "Students 2026" or "March". */
export function classOfTab(name) {
  const plain = PLAIN_TAB.test(squash(name)) && squash(name).length > 2;
  return plain || isLeaversLabel(name) || isOtherRecordsTab(name) ? '' : cleanText(name);
}

/** "March", "2025" or "Old list": perhaps an earlier state of another sheet. */
export const isDatedTab = (name) => !classOfTab(name) && DATED_TAB.test(squash(name));

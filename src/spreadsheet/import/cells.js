// What each field of a row may say. The same rules read the file and check the owner's correction.
import * as v from 'valibot';
import { containing, hasLostLetters, squash } from '../../rules/import/spelling.js';
import { LONGEST_NAME, checkLength, parseInput, parsedBy, tryParse } from '../../rules/inputs.js';
import { cleanPhone, internationalPhone, looksLikePhone } from '../../rules/phones.js';
import { Refusal } from '../../rules/refusal.js';
import { studentSchema } from '../../rules/students.js';
import { cleanText } from '../../rules/text.js';
import { parseBalanceCell, parseDiscountCell, parseFeeCell } from './amounts.js';
import { parseDateCell } from './dates.js';
import { workOutBalance } from './working.js';

const BLANK = /^([-–—_.۔\s\u200B-\u200F]*|n[./ ]*a\.?|not (available|given)|ندارد)$/i;
const NONE = /^(nill?|null|nan|none|no( phone| number)?|unknown|0|(کوئی )?نہیں|نامعلوم)$/i;
const EXCEL_ERROR = /^#(#+|[A-Z/0]+[!?]|N\/A)$/;
const LEFT = containing(`^(left|inactive|notactive|drop|struck|withdraw|discontinu|quit)
  ^pass(ed)?out ^expelled ^(no|n|false)$ ^(نام)?خارج ^چھوڑ ^فارغ ^غیرفعال`);
const BETWEEN_PHONES = /[^\d +.-]+| (?=(?:03|\+92)[\d -]{9})/;

/** No student is held back by one of these. Its text goes into their notes, to be mended later. */
const OPTIONAL = ['father', 'phone', 'phone2', 'roll', 'joined', 'feeDay', 'section'];

/** Empty, or a dash or "N/A" that stands for empty. */
export const isBlank = (cell) => !cell || BLANK.test(cell);

function parseName(value, { exported }) {
  if (!exported && !/[^\d%]/.test(squash(value))) throw new Refusal('notAName', { value });
  return checkLength(value, LONGEST_NAME);
}

/** The usable numbers in a cell, as `{ phone, key }`. One that the app exported is kept as it is. */
function parsePhones(value, { country, exported }) {
  if (exported && looksLikePhone(value))
    return [{ phone: checkLength(value, 30), key: internationalPhone(value, country) }];
  let text = cleanPhone(value).replace(/^(\d+)\.00?$/, '$1');
  if (/^\d{1,3}(,\d{3})+$/.test(text)) text = text.replace(/,/g, '');
  const [scientific, decimals = '', power] = /^\d(?:[.,](\d+))?e\+?(\d+)$/i.exec(text) ?? [];
  if (scientific) text = String(Number(text.replace(',', '.')));
  // 9.23E+11, perhaps saved again as a plain number.
  if (decimals.length < power || /^92\d{1,4}0{6,}$/.test(text))
    throw new Refusal('phoneRounded', { value });
  function usable(typed) {
    const key = looksLikePhone(typed) && internationalPhone(typed, country);
    return key ? [{ phone: /^[0+].{0,20}$/.test(typed) ? typed : key, key }] : [];
  }
  const pieces = text.split(BETWEEN_PHONES).map(cleanText).flatMap(usable);
  const phones = pieces.length > 0 ? pieces : usable(text);
  if (phones.length === 0) throw new Refusal('phoneUnusable', { value });
  return phones;
}

function parseJoinDate(value, { monthFirst }) {
  const day = parseDateCell(value, monthFirst);
  if (!day) throw new Refusal('dateUnclear', { value });
  return day;
}

function parseClassList(value, { exported, classes }, typed) {
  if (classes.some(({ name }) => name === value)) return [value];
  const names = typed.split(exported ? '\n' : /[,،;؛|\n](?![^(]*\))/).map(cleanText);
  return names.filter(exported ? Boolean : squash).map((name) => checkLength(name, LONGEST_NAME));
}

const PARSERS = {
  name: parseName,
  father: parseName,
  phone: parsePhones,
  phone2: parsePhones,
  roll: (value) => parseInput(studentSchema.entries.rollNo, value.replace(/^(\d+)\.0$/, '$1')),
  classes: parseClassList,
  section: (value) => checkLength(value, LONGEST_NAME),
  subjects: parseClassList,
  joined: parseJoinDate,
  fee: parseFeeCell,
  agreedFee: parseFeeCell,
  discount: parseDiscountCell,
  feeDay: (value) => parseInput(studentSchema.entries.feeDay, value.replace(/st|nd|rd|th/i, '')),
  status: (value) => LEFT.test(squash(value)),
  balance: parseBalanceCell,
  advance: parseBalanceCell,
};

function parseField(field, typed, context) {
  const value = typed && cleanText(typed);
  const isNone = (OPTIONAL.includes(field) || field === 'classes') && NONE.test(value);
  if (context.exported ? !value : isBlank(value) || isNone) {
    if (field === 'name') throw new Refusal('rowNameMissing');
    return null;
  }
  if (!context.exported && EXCEL_ERROR.test(value)) throw new Refusal('formulaFailed', { value });
  if (!context.exported && hasLostLetters(value)) throw new Refusal('lettersLost', { value });
  return PARSERS[field](value, context, typed);
}

/** For the form in which a row is corrected. */
export function importRowSchema(academy, { exported }) {
  const required = Object.keys(PARSERS).filter((field) => !OPTIONAL.includes(field));
  const rule = (field) => parsedBy((typed) => parseField(field, typed, { ...academy, exported }));
  return v.looseObject(Object.fromEntries(required.map((field) => [field, rule(field)])));
}

/**
 * The row with the `values` of what is `typed` in it, or null and its `faults`. Optional fields that
 * could not be read are listed as `unread`. With no balance typed, its `steps` give the `working`.
 */
export function parseRow(row, academy) {
  const context = { ...academy, exported: row.exported, monthFirst: row.monthFirst };
  const [values, faults, unread] = [{}, [], []];
  function attempt(field, parse) {
    const { value = null, refusal } = tryParse(parse);
    if (refusal) (OPTIONAL.includes(field) ? unread : faults).push({ field, refusal });
    return value;
  }
  for (const field of Object.keys(PARSERS))
    values[field] = attempt(field, () => parseField(field, row.typed[field], context));
  if (!row.exported && values.fee && values.discount?.discountValue > values.fee)
    faults.push({ field: 'discount', refusal: new Refusal('discountAboveFee') });

  const isWorkedOut = row.steps.length > 0 && !row.typed.balance && faults.length === 0;
  const sum = isWorkedOut && attempt('balance', () => workOutBalance(row.steps, values, academy));
  if (sum) values.balance = Math.max(0, sum.balance);
  if (sum?.balance < 0) values.advance ||= -sum.balance;
  // No one owes before joining, so it is the date that is wrong.
  if (values.balance && values.joined?.slice(0, 7) > academy.today.slice(0, 7)) {
    unread.push({ field: 'joined', refusal: new Refusal('owesBeforeJoining') });
    values.joined = null;
  }
  // A leaver does not owe for the months after they left, so a remark's answer may change the sum.
  const asLeaver = row.remark && { ...row, remark: null, typed: { ...row.typed, status: 'Left' } };
  const parsed = { values: faults[0] ? null : values, faults, unread, working: sum?.working };
  return { ...row, ...parsed, ifLeft: asLeaver && parseRow(asLeaver, academy) };
}

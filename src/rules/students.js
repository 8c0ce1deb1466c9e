// What a student accepts, in their form and in the write behind it.
import * as v from 'valibot';
import { CARTOON_COUNT } from './cartoons.js';
import { parseDay } from './days.js';
import { FULL_PRICE } from './fees.js';
import {
  LONGEST_NAME,
  checkLength,
  crossFieldRule,
  numberSet,
  oneOf,
  optionalAmountField,
  optionalText,
  parseInput,
  parsedBy,
  requiredText,
  wholeBetween,
} from './inputs.js';
import { LARGEST_AMOUNT, MINOR, formatAmount, parseWholeNumber } from './money.js';
import { cleanPhone, looksLikePhone } from './phones.js';
import { Refusal } from './refusal.js';
import { cleanText, westernDigits } from './text.js';

export const DISCOUNT_TYPES = ['none', 'flat', 'percent'];

export const LONGEST_NOTES = 2000;

const phoneField = parsedBy((typed) => {
  const phone = checkLength(cleanPhone(typed), 30);
  if (phone && !looksLikePhone(phone)) throw new Refusal('badPhone');
  return phone || null;
});

const DISCOUNT = ['discountType', 'discountValue'];

const DISCOUNT_UNIT = { none: 0, flat: MINOR, percent: 1 };

function discountAtMost(type, most) {
  return (student) => student.discountType !== type || student.discountValue <= most;
}

/** A student with any `extra` fields of a form's own. A flat discount comes out in minor units. */
function studentWith(extra) {
  return v.pipe(
    v.object({
      name: requiredText(LONGEST_NAME),
      fatherName: optionalText(LONGEST_NAME),
      phone: phoneField,
      phone2: phoneField,
      rollNo: parsedBy((typed) => checkLength(westernDigits(cleanText(typed)), 20) || null),
      classIds: numberSet,
      discountType: oneOf(DISCOUNT_TYPES, 'none'),
      discountValue: parsedBy((typed) => parseWholeNumber(cleanText(typed) || 0)),
      agreedFee: optionalAmountField,
      feeDay: parsedBy((typed) =>
        cleanText(typed) ? parseInput(wholeBetween(1, 28), typed) : null,
      ),
      joinDate: parsedBy(parseDay),
      notes: parsedBy((typed) => checkLength(typed.trim(), LONGEST_NOTES) || null),
      photoUri: optionalText(100),
      avatarIndex: v.nullish(wholeBetween(0, CARTOON_COUNT - 1)),
      ...extra,
    }),
    crossFieldRule(
      DISCOUNT,
      ({ discountType, discountValue }) => discountType === 'none' || discountValue > 0,
      'discountMissing',
    ),
    crossFieldRule(DISCOUNT, discountAtMost('percent', 100), 'discountOver100'),
    crossFieldRule(DISCOUNT, discountAtMost('flat', LARGEST_AMOUNT / MINOR), 'amountTooLarge', {
      amount: LARGEST_AMOUNT,
    }),
    v.transform((student) => ({ ...student, ...storedDiscount(student) })),
  );
}

/** A discount in whole units or per cent, as it is stored. An agreed fee takes its place. */
function storedDiscount({ discountType, discountValue, agreedFee }) {
  if (agreedFee) return FULL_PRICE;
  return { discountType, discountValue: discountValue * DISCOUNT_UNIT[discountType] };
}

export const studentSchema = studentWith({});

export const admissionSchema = studentWith({
  admissionFee: optionalAmountField,
  firstFee: optionalAmountField,
});

/** A stored student, as the form holds one. */
export function studentFormValues(student) {
  const { name, classIds, discountType, discountValue, joinDate, photoUri, avatarIndex } = student;
  return {
    name,
    fatherName: student.fatherName ?? '',
    phone: student.phone ?? '',
    phone2: student.phone2 ?? '',
    rollNo: student.rollNo ?? '',
    classIds,
    discountType,
    discountValue: discountValue ? String(discountValue / DISCOUNT_UNIT[discountType]) : '',
    agreedFee: student.agreedFee ? formatAmount(student.agreedFee) : '',
    feeDay: String(student.feeDay ?? ''),
    joinDate,
    notes: student.notes ?? '',
    photoUri,
    avatarIndex,
  };
}

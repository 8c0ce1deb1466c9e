// What the fee desk's forms accept. Each schema checks both the form and the write behind it.
import * as v from 'valibot';
import { monthOf, readDay, readMonth } from './days.js';
import {
  accept,
  amountField,
  limited,
  oneOf,
  optionalText,
  pastDayField,
  readBy,
  requiredText,
  together,
  wholeBetween,
} from './inputs.js';
import { LARGEST_AMOUNT, MINOR, groupedAmount, readAmount, readWhole } from './money.js';
import { PHONE_COUNTRIES, looksLikePhone, tidyPhone } from './phones.js';
import { Refusal } from './refusal.js';
import { tidy, westernDigits } from './text.js';

export const PAYMENT_METHODS = ['cash', 'wallet_a', 'wallet_b', 'bank'];
export const EXPENSE_KINDS = ['rent', 'salary', 'bills', 'other'];
export const DISCOUNT_TYPES = ['none', 'flat', 'percent'];
export const CARTOON_COUNT = 24;
/** The first cartoons suit any child, so only these are given without asking. */
export const NEUTRAL_CARTOONS = 8;
export const LONGEST_NAME = 80;
export const LONGEST_NOTES = 2000;
export const LAST_RECEIPT_NO = 999_999_999;

const reasonField = optionalText(200);

const timeField = readBy((time) => {
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) throw new Refusal('badTime');
  return time;
});

const phoneField = readBy((typed) => {
  const phone = limited(tidyPhone(typed), 30);
  if (phone && !looksLikePhone(phone)) throw new Refusal('badPhone');
  return phone || null;
});

const numberSet = readBy((numbers) => [...new Set(numbers)].sort((a, b) => a - b));

export const firstRunEntry = v.object({
  name: requiredText(LONGEST_NAME),
  currency: requiredText(8, 'currencyMissing'),
  feeDay: wholeBetween(1, 28),
  graceDays: wholeBetween(0, 365),
});

/** The next receipt number can be raised from `nextReceiptNo`, and never lowered. */
export function academyEntry({ nextReceiptNo }) {
  return v.object({
    ...firstRunEntry.entries,
    walletA: requiredText(24),
    walletB: requiredText(24),
    country: oneOf(PHONE_COUNTRIES),
    nextReceiptNo: readBy((typed) => {
      const number = accept(wholeBetween(1, LAST_RECEIPT_NO), typed);
      if (number < nextReceiptNo) throw new Refusal('receiptLowered', { least: nextReceiptNo });
      return number;
    }),
  });
}

export const classEntry = v.pipe(
  v.object({
    name: requiredText(LONGEST_NAME),
    days: numberSet,
    startTime: timeField,
    endTime: timeField,
    monthlyFee: amountField,
    active: v.optional(v.boolean(), true),
  }),
  together(['startTime', 'endTime'], (times) => times.endTime > times.startTime, 'endsBeforeStart'),
);

/** A stored class, as the form holds one. */
export function classAsTyped({ name, days, startTime, endTime, monthlyFee, active }) {
  return { name, days, startTime, endTime, monthlyFee: groupedAmount(monthlyFee), active };
}

const DISCOUNT = ['discountType', 'discountValue'];
const DISCOUNT_UNIT = { none: 0, flat: MINOR, percent: 1 };

function discountAtMost(type, most) {
  return (entry) => entry.discountType !== type || entry.discountValue <= most;
}

/** A student with any `extra` fields of a form's own. A flat discount comes out in minor units. */
function studentWith(extra) {
  return v.pipe(
    v.object({
      name: requiredText(LONGEST_NAME),
      fatherName: optionalText(LONGEST_NAME),
      phone: phoneField,
      rollNo: readBy((typed) => limited(westernDigits(tidy(typed)), 20) || null),
      classIds: numberSet,
      discountType: oneOf(DISCOUNT_TYPES, 'none'),
      discountValue: readBy((typed) => readWhole(tidy(typed) || 0)),
      joinDate: readBy(readDay),
      notes: readBy((typed) => limited(typed.trim(), LONGEST_NOTES) || null),
      photoUri: optionalText(100),
      avatarIndex: v.nullish(wholeBetween(0, CARTOON_COUNT - 1)),
      ...extra,
    }),
    together(DISCOUNT, (e) => e.discountType === 'none' || e.discountValue > 0, 'discountMissing'),
    together(DISCOUNT, discountAtMost('percent', 100), 'discountOver100'),
    together(DISCOUNT, discountAtMost('flat', LARGEST_AMOUNT / MINOR), 'amountTooLarge', {
      amount: LARGEST_AMOUNT,
    }),
    v.transform((entry) => ({ ...entry, ...storedDiscount(entry) })),
  );
}

/** A discount in whole units or per cent, as it is stored. */
function storedDiscount({ discountType, discountValue }) {
  return { discountType, discountValue: discountValue * DISCOUNT_UNIT[discountType] };
}

export const studentEntry = studentWith({});

export const admissionEntry = studentWith({
  admissionFee: readBy((typed) => (tidy(typed) ? readAmount(typed) : null)),
});

/** A stored student, as the form holds one. */
export function studentAsTyped(student) {
  const { name, classIds, discountType, discountValue, joinDate, photoUri, avatarIndex } = student;
  return {
    name,
    fatherName: student.fatherName ?? '',
    phone: student.phone ?? '',
    rollNo: student.rollNo ?? '',
    classIds,
    discountType,
    discountValue: discountValue ? String(discountValue / DISCOUNT_UNIT[discountType]) : '',
    joinDate,
    notes: student.notes ?? '',
    photoUri,
    avatarIndex,
  };
}

function moneyDetails(today) {
  return { method: oneOf(PAYMENT_METHODS, 'cash'), date: pastDayField(today), note: reasonField };
}

/** A payment or a refund. */
export function paymentEntry(today) {
  return v.object({ amount: amountField, ...moneyDetails(today) });
}

export function paymentCorrectionEntry(today) {
  return v.object({ ...moneyDetails(today), reason: reasonField });
}

export function pastDueEntry(today) {
  const month = readBy((typed) => {
    if (readMonth(typed) > monthOf(today)) throw new Refusal('futureMonth');
    return typed;
  });
  return v.object({ month, amount: amountField });
}

export function chargeEntry(today) {
  return v.object({ name: requiredText(60), amount: amountField, date: pastDayField(today) });
}

export const dueEditEntry = v.object({
  amount: readBy((typed) => {
    if (readWhole(typed) === 0) throw new Refusal('editToZero');
    return readAmount(typed);
  }),
  reason: reasonField,
});

export const reasonEntry = v.object({ reason: reasonField });

export function expenseEntry(today) {
  return v.object({
    category: oneOf(EXPENSE_KINDS),
    amount: amountField,
    date: pastDayField(today),
    note: reasonField,
  });
}

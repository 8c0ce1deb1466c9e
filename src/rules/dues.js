// What a past due, a charge or an edited amount accepts.
import * as v from 'valibot';
import { monthOf, readMonth } from './days.js';
import { amountField, pastDayField, readBy, reasonField, requiredText } from './inputs.js';
import { readAmount, readWhole } from './money.js';
import { Refusal } from './refusal.js';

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

// What a past due, a charge or an edited amount accepts.
import * as v from 'valibot';
import { monthOf, parseMonth } from './days.js';
import { amountField, parsedBy, pastDayField, reasonField, requiredText } from './inputs.js';
import { parseAmount, parseWholeNumber } from './money.js';
import { Refusal } from './refusal.js';

export function pastDueSchema(today) {
  const month = parsedBy((typed) => {
    if (parseMonth(typed) > monthOf(today)) throw new Refusal('futureMonth');
    return typed;
  });
  return v.object({ month, amount: amountField });
}

export function chargeSchema(today) {
  return v.object({ name: requiredText(60), amount: amountField, date: pastDayField(today) });
}

export const dueEditSchema = v.object({
  amount: parsedBy((typed) => {
    if (parseWholeNumber(typed) === 0) throw new Refusal('editToZero');
    return parseAmount(typed);
  }),
  reason: reasonField,
});

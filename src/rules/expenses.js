// What an expense accepts, and which ones come round every month.
import * as v from 'valibot';
import { amountField, oneOf, pastDayField, reasonField } from './inputs.js';
import { formatAmount } from './money.js';
import { PAYMENT_METHODS } from './payments.js';
import { normalizeText } from './text.js';

export const EXPENSE_CATEGORY_KEYS = ['rent', 'salary', 'bills', 'other'];

export const NEW_EXPENSE = { category: 'rent', amount: '', method: 'cash', date: '', note: '' };

export function expenseSchema(today) {
  return v.object({
    category: oneOf(EXPENSE_CATEGORY_KEYS),
    amount: amountField,
    method: oneOf(PAYMENT_METHODS, 'cash'),
    date: pastDayField(today),
    note: reasonField,
  });
}

/** A stored expense, as the form holds one. */
export function expenseFormValues({ category, amount, method, date, note }) {
  return { category, amount: formatAmount(amount), method, date, note: note ?? '' };
}

/** Earlier expenses to write again on one date. Only the ticked ones need an amount. */
export function repeatSchema(today) {
  const expense = v.variant('ticked', [
    v.object({ ticked: v.literal(true), id: v.number(), amount: amountField }),
    v.object({ ticked: v.literal(false) }),
  ]);
  return v.object({ expenses: v.array(expense), date: pastDayField(today) });
}

const sameNote = (one, other) =>
  one.category === other.category && normalizeText(one.note) === normalizeText(other.note);
const sameAmount = (one, other) => one.category === other.category && one.amount === other.amount;
const sameBoth = (one, other) => sameNote(one, other) && sameAmount(one, other);

/**
 * Last month's regular expenses that this month lacks. Rent, salaries and bills are regular, and
 * so is anything else that came two months running. An expense of this month stands for one of
 * the same category with its note (a bill varies) or else its amount ("March rent", "April rent").
 */
export function expensesToRepeat({ thisMonth, lastMonth, monthBefore }) {
  const unpaired = new Set(thisMonth);
  let lacking = lastMonth.filter(
    (expense) => expense.category !== 'other' || monthBefore.some((old) => sameNote(old, expense)),
  );
  for (const matches of [sameBoth, sameNote, sameAmount]) {
    lacking = lacking.filter((expense) => {
      const twin = [...unpaired].find((other) => matches(expense, other));
      unpaired.delete(twin);
      return !twin;
    });
  }
  return lacking;
}

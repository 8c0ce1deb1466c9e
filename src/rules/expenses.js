// What an expense accepts.
import * as v from 'valibot';
import { amountField, oneOf, pastDayField, reasonField } from './inputs.js';

export const EXPENSE_KINDS = ['rent', 'salary', 'bills', 'other'];

export function expenseEntry(today) {
  return v.object({
    category: oneOf(EXPENSE_KINDS),
    amount: amountField,
    date: pastDayField(today),
    note: reasonField,
  });
}

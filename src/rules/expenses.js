// What an expense accepts.
import * as v from 'valibot';
import { amountField, oneOf, pastDayField, reasonField } from './inputs.js';

export const EXPENSE_CATEGORY_KEYS = ['rent', 'salary', 'bills', 'other'];

export function expenseSchema(today) {
  return v.object({
    category: oneOf(EXPENSE_CATEGORY_KEYS),
    amount: amountField,
    date: pastDayField(today),
    note: reasonField,
  });
}

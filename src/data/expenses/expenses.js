// What the academy spends.
import { v4 as uuid } from 'uuid';
import { insertRows, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { monthSpan } from '../../rules/days.js';
import { expenseSchema } from '../../rules/expenses.js';
import { parseInput } from '../../rules/inputs.js';
import { readMonthFigures } from '../reports/figures.js';

/** A month's expenses, newest first, with its figures. */
export async function readExpenses(db, month) {
  const expenses = await db.all(
    'SELECT * FROM Expense WHERE date BETWEEN ? AND ? ORDER BY date DESC, id DESC',
    monthSpan(month),
  );
  return { expenses, figures: await readMonthFigures(db, month) };
}

/** Adds an expense, or with an `expenseId` changes that one. */
export const saveExpense = defineWrite(async (db, typed, expenseId = null) => {
  const expense = parseInput(expenseSchema(db.today), typed);
  if (expenseId) await updateRows(db, 'Expense', [{ ...expense, id: expenseId }]);
  else await insertRows(db, 'Expense', [{ ...expense, uuid: uuid() }]);
});

export const deleteExpenseRecord = defineWrite(async (db, expenseId) => {
  await db.run('DELETE FROM Expense WHERE id = ?', [expenseId]);
});

// What the academy spends. A teacher's payout is one of these, with a `teacherId`.
import { v4 as uuid } from 'uuid';
import { insertRows, jsonList, updateRows } from '../../db/bulk.js';
import { defineOwnerRead, defineWrite } from '../../db/jobs.js';
import { monthOf, monthSpan, shiftMonth } from '../../rules/days.js';
import { expenseSchema, expensesToRepeat, repeatSchema } from '../../rules/expenses.js';
import { parseInput } from '../../rules/inputs.js';
import { requireRecord } from '../../rules/refusal.js';
import { normalizeText } from '../../rules/text.js';
import { addHistory } from '../history/history.js';
import { readMonthFigures } from '../reports/figures.js';

/** The expenses that match `where`, newest first. A payout has its `teacherName`. */
export function selectExpenses(db, where, params) {
  return db.all(
    `SELECT e.*, t.name AS teacherName FROM Expense e LEFT JOIN Teacher t ON t.id = teacherId
     WHERE ${where} ORDER BY date DESC, e.id DESC`,
    params,
  );
}

/** Gives their ids. */
export async function insertExpenses(db, expenses) {
  const rows = expenses.map((expense) => ({ ...expense, uuid: uuid() }));
  return (await insertRows(db, 'Expense', rows, 'RETURNING id')).map(({ id }) => id);
}

// A teacher is paid from their own page, so no payout is offered, nor a salary noted with their name.
async function readExpensesToRepeat(db, month) {
  const readMonth = (back) =>
    selectExpenses(
      db,
      'date BETWEEN ? AND ? AND teacherId IS NULL',
      monthSpan(shiftMonth(month, -back)),
    );
  const thisMonth = await readMonth(0);
  const isClosed = month < monthOf(db.today) && thisMonth.length > 0;
  if (isClosed || month > monthOf(db.today)) return [];
  const teachers = await db.all('SELECT nameKey FROM Teacher');
  const namesTeacher = ({ category, note }) =>
    category === 'salary' && teachers.some(({ nameKey }) => nameKey === normalizeText(note));
  const lastMonth = (await readMonth(1)).filter((expense) => !namesTeacher(expense)).reverse();
  return expensesToRepeat({ thisMonth, lastMonth, monthBefore: await readMonth(2) });
}

/** A month's `expenses`, newest first, its `figures`, and the last month's that are left `toRepeat`. */
export const readExpenses = defineOwnerRead(async (db, month) => {
  return {
    expenses: await selectExpenses(db, 'date BETWEEN ? AND ?', monthSpan(month)),
    figures: await readMonthFigures(db, month),
    toRepeat: await readExpensesToRepeat(db, month),
  };
});

async function readExpense(db, expenseId) {
  const [expense] = await selectExpenses(db, 'e.id = ?', [expenseId]);
  return requireRecord(expense);
}

/** The history's entry for an expense that goes from its amount to `after`. */
function historyEntry({ amount, method, date, category, note, teacherName }, kind, after) {
  const expense = { category, note: teacherName ?? note };
  return { kind, expense, money: { method, date }, before: amount, after };
}

/** Adds an expense, or with an `expenseId` changes that one. A payout stays a salary. */
export const saveExpense = defineWrite('owner', async (db, typed, expenseId = null) => {
  const expense = parseInput(expenseSchema(db.today), typed);
  if (!expenseId) {
    await insertExpenses(db, [expense]);
    return;
  }
  const old = await readExpense(db, expenseId);
  if (old.teacherId) expense.category = 'salary';
  await updateRows(db, 'Expense', [{ ...expense, id: expenseId }]);
  if (expense.amount !== old.amount)
    await addHistory(db, [historyEntry(old, 'expenseEdited', expense.amount)]);
});

/** Takes what `repeatSchema` does, and gives the new expenses' ids. */
export const repeatExpenses = defineWrite('owner', async (db, typed) => {
  const { expenses, date } = parseInput(repeatSchema(db.today), typed);
  const copies = [];
  for (const { id, amount } of expenses.filter(({ ticked }) => ticked)) {
    const { category, method, note } = await readExpense(db, id);
    copies.push({ category, method, note, amount, date });
  }
  return insertExpenses(db, copies);
});

export const deleteExpenses = defineWrite('owner', async (db, expenseIds) => {
  const ids = [JSON.stringify(expenseIds)];
  const expenses = await selectExpenses(db, `e.id IN ${jsonList('?')}`, ids);
  await db.run(`DELETE FROM Expense WHERE id IN ${jsonList('?')}`, ids);
  await addHistory(
    db,
    expenses.map((expense) => historyEntry(expense, 'expenseDeleted', 0)),
  );
});

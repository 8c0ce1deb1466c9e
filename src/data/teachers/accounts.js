// What each teacher has earned, what was paid out, and what remains.
import { jsonList } from '../../db/bulk.js';
import { defineOwnerRead, defineWrite } from '../../db/jobs.js';
import { sumBy } from '../../lib/lists.js';
import { monthOf, monthsFrom } from '../../rules/days.js';
import { expenseSchema } from '../../rules/expenses.js';
import { parseInput } from '../../rules/inputs.js';
import { earningsByMonth, leftFrom } from '../../rules/teachers.js';
import { insertExpenses, selectExpenses } from '../expenses/expenses.js';
import { readTeacher, selectTeachers } from './teachers.js';

function classIdsIn(terms) {
  return JSON.stringify(terms.flatMap(({ shares }) => shares.map(({ classId }) => classId)));
}

/** Adds `months` (see `earningsByMonth`, newest first), `earned`, `paid` and `remaining`. */
async function withAccounts(db, teachers) {
  if (teachers.length === 0) return [];
  const terms = teachers.flatMap((teacher) => teacher.terms);

  const fees = await db.all(
    `SELECT classId, json_group_object(month, paid) AS byMonth FROM ClassPaid
     WHERE classId IN ${jsonList('?')} GROUP BY classId`,
    [classIdsIn(terms)],
  );
  const payouts = await db.all(
    'SELECT teacherId, sum(amount) AS paid FROM Expense WHERE teacherId IS NOT NULL GROUP BY teacherId',
  );
  const feesPaid = new Map(fees.map(({ classId, byMonth }) => [classId, JSON.parse(byMonth)]));
  const feesPaidTo = (classId, month) => feesPaid.get(classId)?.[month] ?? 0;
  const [firstMonth] = terms.map(({ fromMonth }) => fromMonth).sort();
  const monthsSoFar = monthsFrom(firstMonth, monthOf(db.today)).reverse();

  return teachers.map((teacher) => {
    const months = earningsByMonth(teacher, monthsSoFar, feesPaidTo);
    const earned = sumBy(months, (month) => month.earned);
    const paid = payouts.find(({ teacherId }) => teacherId === teacher.id)?.paid ?? 0;
    return { ...teacher, months, earned, paid, remaining: earned - paid };
  });
}

/** Every teacher's account, by name. Those who have left come last. */
export const readTeacherAccounts = defineOwnerRead(async (db) => {
  const accounts = await withAccounts(db, await selectTeachers(db));
  return [...accounts.filter((each) => !leftFrom(each)), ...accounts.filter(leftFrom)];
});

/** One teacher's account, with their `payouts`, newest first. */
export const readTeacherAccount = defineOwnerRead(async (db, teacherId) => {
  const [account] = await withAccounts(db, [await readTeacher(db, teacherId)]);
  return { ...account, payouts: await selectExpenses(db, 'teacherId = ?', [teacherId]) };
});

/** The same, where each share also says how many `students` were billed and their `feesDue`. */
export const readTeacherStatement = defineOwnerRead(async (db, teacherId) => {
  const account = await readTeacherAccount(db, teacherId);

  const billed = await db.all(
    `SELECT month, classId, sum(due > 0) AS students, sum(due) AS feesDue FROM ClassFee
     WHERE month >= ? AND +classId IN ${jsonList('?')} GROUP BY month, classId`,
    [account.terms[0].fromMonth, classIdsIn(account.terms)],
  );
  const months = account.months.map((earning) => ({
    ...earning,
    shares: earning.shares.map((share) => ({
      ...billed.find(({ month, classId }) => month === earning.month && classId === share.classId),
      ...share,
    })),
  }));
  return { ...account, months };
});

/** Writes a salary expense that names the teacher, and gives its id. It may exceed what remains. */
export const createPayout = defineWrite('owner', async (db, teacherId, typed) => {
  await readTeacher(db, teacherId);
  const payout = parseInput(expenseSchema(db.today), { ...typed, category: 'salary' });
  const [id] = await insertExpenses(db, [{ ...payout, teacherId }]);
  return id;
});

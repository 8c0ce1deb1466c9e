// Changes made by hand to what a student owes: past dues, charges, edits and waivers.
import { jsonList, updateRows } from '../../db/bulk.js';
import { IS_MONTHLY_FEE } from '../../db/dueKinds.js';
import { defineWrite } from '../../db/jobs.js';
import { dayInMonth, monthOf } from '../../rules/days.js';
import { chargeSchema, dueEditSchema, pastDueSchema } from '../../rules/dues.js';
import { parseInput, reasonSchema } from '../../rules/inputs.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import { addHistory } from '../history/history.js';
import { createDues } from './billing.js';
import { applyCredit, releaseSurplus } from './credit.js';

export const createPastDue = defineWrite(async (db, studentId, typed) => {
  const { month, amount } = parseInput(pastDueSchema(db.today), typed);
  const billed = await db.first(
    `SELECT 1 FROM FeeMonth WHERE studentId = ? AND month = ? AND ${IS_MONTHLY_FEE}`,
    [studentId, month],
  );
  if (billed) throw new Refusal('monthHasFee', { month, field: 'month' });
  const source = month < monthOf(db.today) ? 'past_due' : 'manual';
  await createDues(db, [{ studentId, month, amount, source, graceFrom: dayInMonth(month, 1) }]);
});

export const createCharge = defineWrite(async (db, studentIds, typed) => {
  const { name, amount, date } = parseInput(chargeSchema(db.today), typed);
  const month = monthOf(date);
  const places = await db.all(
    `SELECT id AS studentId,
       (SELECT coalesce(max(place), 0) + 1 FROM FeeMonth WHERE studentId = s.id AND month = ?) AS place
     FROM Student s WHERE id IN ${jsonList('?')}`,
    [month, JSON.stringify(studentIds)],
  );
  const charge = { month, name, amount, source: 'manual', graceFrom: date };
  await createDues(
    db,
    places.map((place) => ({ ...place, ...charge })),
  );
});

export const updateDueAmount = defineWrite(async (db, dueId, typed) => {
  const { amount, reason } = parseInput(dueEditSchema, typed);
  const due = await readDue(db, dueId);
  if (due.waived) throw new Refusal('editWaived');
  await updateDues(db, [{ due, kind: 'edited', amount, reason }]);
});

/** Forgives what is unpaid; with `whole`, what was paid also becomes credit. */
export const waiveDue = defineWrite(async (db, dueId, { whole = false, ...typed } = {}) => {
  const { reason } = parseInput(reasonSchema, typed);
  const due = await readDue(db, dueId);
  if (due.waived) throw new Refusal('alreadyWaived');
  if (!whole && due.paid > 0 && due.paid === due.amount) throw new Refusal('nothingToForgive');
  await updateDues(db, [{ due, kind: 'waived', waived: 1, keeps: whole ? 0 : due.paid, reason }]);
});

export const undoWaiver = defineWrite(async (db, dueId) => {
  const due = await readDue(db, dueId);
  if (!due.waived) throw new Refusal('notWaived');
  await updateDues(db, [{ due, kind: 'waiverUndone' }]);
});

/** Only for a due or charge added by hand. What it held becomes credit. */
export const deleteDue = defineWrite(async (db, dueId, typed = {}) => {
  const { reason } = parseInput(reasonSchema, typed);
  const due = await readDue(db, dueId);
  if (due.source === 'auto') throw new Refusal('automaticFee');
  await updateDues(db, [{ due, kind: 'dueDeleted', amount: 0, reason }]);
  await db.run('DELETE FROM FeeMonth WHERE id = ?', [dueId]);
});

async function readDue(db, dueId) {
  return requireRecord(await db.first('SELECT * FROM FeeMonth WHERE id = ?', [dueId]));
}

/**
 * Gives each `due` a new `amount` or `waived`, releases the money beyond what it `keeps`, and
 * notes the change as `kind` in the student's history.
 */
export async function updateDues(db, wanted) {
  const changes = wanted.map(
    ({ due, amount = due.amount, waived = 0, keeps = amount, ...note }) => ({
      due,
      amount,
      waived,
      keeps,
      ...note,
    }),
  );
  await releaseSurplus(db, changes);
  await updateRows(
    db,
    'FeeMonth',
    changes.map(({ due, kind, amount, waived }) => ({
      id: due.id,
      amount,
      waived,
      edited: kind === 'edited' ? 1 : due.edited,
    })),
  );
  await addHistory(
    db,
    changes.map(({ due, kind, reason, amount, waived, keeps }) => ({
      studentId: due.studentId,
      kind,
      reason,
      due: { month: due.month, name: due.name, carried: due.carried },
      before: due.waived ? due.paid : due.amount,
      after: waived ? keeps : amount,
    })),
  );
  await applyCredit(
    db,
    changes.map(({ due }) => due.studentId),
  );
}

// Changes made by hand to what a student owes: past dues, charges, edits and waivers.
import { listed, updateRows } from '../../db/bulk.js';
import { dayInMonth, monthOf } from '../../rules/days.js';
import { chargeEntry, dueEditEntry, pastDueEntry } from '../../rules/dues.js';
import { accept, reasonEntry } from '../../rules/inputs.js';
import { Refusal, stillThere } from '../../rules/refusal.js';
import { noteCorrections } from '../history/history.js';
import { catchUp, raiseDues } from './billing.js';
import { applyCredit, releaseSurplus } from './credit.js';

export async function addPastDue(db, studentId, typed) {
  const { month, amount } = accept(pastDueEntry(db.today), typed);
  await catchUp(db);
  const billed = await db.first(
    'SELECT 1 FROM FeeMonth WHERE studentId = ? AND month = ? AND place = 0',
    [studentId, month],
  );
  if (billed) throw new Refusal('monthHasFee', { month, field: 'month' });
  const source = month < monthOf(db.today) ? 'past_due' : 'manual';
  await raiseDues(db, [{ studentId, month, amount, source, graceFrom: dayInMonth(month, 1) }]);
}

export async function addCharge(db, studentIds, typed) {
  const { name, amount, date } = accept(chargeEntry(db.today), typed);
  const month = monthOf(date);
  await catchUp(db);
  const places = await db.all(
    `SELECT id AS studentId,
       (SELECT coalesce(max(place), 0) + 1 FROM FeeMonth WHERE studentId = s.id AND month = ?) AS place
     FROM Student s WHERE id IN ${listed('?')}`,
    [month, JSON.stringify(studentIds)],
  );
  const charge = { month, name, amount, source: 'manual', graceFrom: date };
  await raiseDues(
    db,
    places.map((place) => ({ ...place, ...charge })),
  );
}

export async function editDue(db, dueId, typed) {
  const { amount, reason } = accept(dueEditEntry, typed);
  const due = await currentDue(db, dueId);
  if (due.waived) throw new Refusal('editWaived');
  await reviseDues(db, [{ due, kind: 'edited', amount, reason }]);
}

/** Forgives what is unpaid; with `whole`, what was paid also becomes credit. */
export async function waiveDue(db, dueId, { whole = false, ...typed } = {}) {
  const { reason } = accept(reasonEntry, typed);
  const due = await currentDue(db, dueId);
  if (due.waived) throw new Refusal('alreadyWaived');
  if (!whole && due.paid > 0 && due.paid === due.amount) throw new Refusal('nothingToForgive');
  await reviseDues(db, [{ due, kind: 'waived', waived: 1, keeps: whole ? 0 : due.paid, reason }]);
}

export async function undoWaiver(db, dueId) {
  const due = await currentDue(db, dueId);
  if (!due.waived) throw new Refusal('notWaived');
  await reviseDues(db, [{ due, kind: 'waiverUndone' }]);
}

/** Only for a due or charge added by hand. What it held becomes credit. */
export async function removeDue(db, dueId, typed = {}) {
  const { reason } = accept(reasonEntry, typed);
  const due = await currentDue(db, dueId);
  if (due.source === 'auto') throw new Refusal('automaticFee');
  await reviseDues(db, [{ due, kind: 'dueDeleted', amount: 0, reason }]);
  await db.run('DELETE FROM FeeMonth WHERE id = ?', [dueId]);
}

async function currentDue(db, dueId) {
  await catchUp(db);
  return stillThere(await db.first('SELECT * FROM FeeMonth WHERE id = ?', [dueId]));
}

/**
 * Gives each `due` a new `amount` or `waived`, releases the money beyond what it `keeps`, and
 * notes the change as `kind` in the student's history.
 */
export async function reviseDues(db, wanted) {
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
  await noteCorrections(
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

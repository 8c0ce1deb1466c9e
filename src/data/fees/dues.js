// Changes made by hand to what a student owes: past dues, charges and edits.
import { jsonList } from '../../db/bulk.js';
import { IS_MONTHLY_FEE } from '../../db/dueKinds.js';
import { defineWrite, requireOwner } from '../../db/jobs.js';
import { dayInMonth, monthOf } from '../../rules/days.js';
import { chargeSchema, dueEditSchema, pastDueSchema } from '../../rules/dues.js';
import { parseInput, reasonSchema } from '../../rules/inputs.js';
import { Refusal } from '../../rules/refusal.js';
import { addHistory } from '../history/history.js';
import { createDues } from './billing.js';
import { trackChanges } from './changeTracking.js';
import { readDue, updateDues } from './dueChanges.js';

async function createDuesByHand(db, dues) {
  await createDues(db, dues);
  await addHistory(
    db,
    dues.map(({ studentId, month, name, amount }) => ({
      studentId,
      kind: 'dueAdded',
      due: { month, name },
      before: 0,
      after: amount,
    })),
  );
}

export const createPastDue = defineWrite('owner', async (db, studentId, typed) => {
  const { month, amount } = parseInput(pastDueSchema(db.today), typed);
  const billed = await db.first(
    `SELECT 1 FROM FeeMonth WHERE studentId = ? AND month = ? AND ${IS_MONTHLY_FEE}`,
    [studentId, month],
  );
  if (billed) throw new Refusal('monthHasFee', { month, field: 'month' });
  const source = month < monthOf(db.today) ? 'past_due' : 'manual';
  const due = { studentId, month, amount, source, graceFrom: dayInMonth(month, 1) };
  return trackChanges(db, [studentId], () => createDuesByHand(db, [due]));
});

export const createCharge = defineWrite('desk', async (db, studentIds, typed) => {
  const { name, amount, date } = parseInput(chargeSchema(db.today), typed);
  if (date < db.today) requireOwner(db);
  const month = monthOf(date);
  const places = await db.all(
    `SELECT id AS studentId,
       (SELECT coalesce(max(place), 0) + 1 FROM FeeMonth WHERE studentId = s.id AND month = ?) AS place
     FROM Student s WHERE id IN ${jsonList('?')}`,
    [month, JSON.stringify(studentIds)],
  );
  const charge = { month, name, amount, source: 'manual', graceFrom: date };
  return trackChanges(db, studentIds, () =>
    createDuesByHand(
      db,
      places.map((place) => ({ ...place, ...charge })),
    ),
  );
});

export const updateDueAmount = defineWrite('owner', async (db, dueId, typed) => {
  const { amount, reason } = parseInput(dueEditSchema, typed);
  const due = await readDue(db, dueId);
  if (due.waived) throw new Refusal('editWaived');
  return trackChanges(db, [due.studentId], () =>
    updateDues(db, [{ due, kind: 'edited', amount, reason, flags: { edited: 1 } }]),
  );
});

/** Only for a due or charge added by hand. What it held becomes credit. */
export const deleteDue = defineWrite('owner', async (db, dueId, typed = {}) => {
  const { reason } = parseInput(reasonSchema, typed);
  const due = await readDue(db, dueId);
  if (due.source === 'auto') throw new Refusal('automaticFee');
  await updateDues(db, [{ due, kind: 'dueDeleted', amount: 0, reason }]);
  await db.run('DELETE FROM FeeMonth WHERE id = ?', [dueId]);
});

// Waiving a due or one class's part of it, and undoing that.
import { insertRows, jsonList } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { parseInput, reasonSchema } from '../../rules/inputs.js';
import { Refusal } from '../../rules/refusal.js';
import { readClass } from '../classes/classes.js';
import { trackChanges } from './changeTracking.js';
import { readDue, selectDues, updateDues } from './dueChanges.js';

/** For `updateDues`: waives what is unpaid. With `whole`, what was paid becomes credit too. */
export function waiverOf(due, { whole = false, ...more } = {}) {
  return { due, kind: 'waived', waived: 1, keeps: whole ? 0 : due.paid, ...more };
}

function partOf(due, classId) {
  return due.parts.find((part) => part.classId === classId)?.amount ?? 0;
}

/** For `updateDues`: adds `change` to the due, and to one class's part if a class is named. */
function withChange(due, change, classId) {
  const others = due.parts.filter((part) => part.classId !== classId);
  const parts = [...others, { classId, amount: partOf(due, classId) + change }];
  return { due, amount: due.amount + change, parts: classId ? parts : undefined };
}

/** Lowers each `due` by `amount`, which comes off the part of `classId` if there is one. */
export async function createPartialWaivers(db, waivers, entry) {
  await insertRows(
    db,
    'PartialWaiver',
    waivers.map(({ due, amount, classId = null }) => ({ feeMonthId: due.id, classId, amount })),
  );
  await updateDues(
    db,
    waivers.map(({ due, amount, classId }) => ({
      ...withChange(due, -amount, classId),
      ...entry,
      kind: 'waived',
      flags: { lowered: 1 },
    })),
  );
}

export const waiveDue = defineWrite(
  'owner',
  async (db, dueId, { whole = false, ...typed } = {}) => {
    const { reason } = parseInput(reasonSchema, typed);
    const due = await readDue(db, dueId);
    if (due.waived) throw new Refusal('alreadyWaived');
    if (due.amount === 0) throw new Refusal('nothingToWaive');
    if (!whole && due.paid === due.amount) throw new Refusal('fullyPaid');
    return trackChanges(db, [due.studentId], () =>
      updateDues(db, [waiverOf(due, { whole, reason })]),
    );
  },
);

/** Undoes the due's own waiver or, if it has none, its latest partial one. */
export const undoWaiver = defineWrite('owner', async (db, dueId) => {
  const due = await readDue(db, dueId);
  const kind = 'waiverUndone';
  return trackChanges(db, [due.studentId], async () => {
    if (due.waived) return updateDues(db, [{ due, kind }]);
    const latest = await db.first(
      `DELETE FROM PartialWaiver WHERE id = (SELECT max(id) FROM PartialWaiver WHERE feeMonthId = ?)
       RETURNING classId, amount`,
      [dueId],
    );
    if (!latest) throw new Refusal('notWaived');
    return updateDues(db, [{ ...withChange(due, latest.amount, latest.classId), kind }]);
  });
});

/**
 * Waives what a class was billed for a month: for everyone, whoever is in it now, or only for
 * `studentIds`. With `whole`, what was paid for the class becomes credit; otherwise it stays.
 */
export const waiveClassMonth = defineWrite(
  'owner',
  async (db, { classId, month, studentIds = null, whole = false, ...typed }) => {
    const entry = {
      ...parseInput(reasonSchema, typed),
      className: (await readClass(db, classId)).name,
    };
    const billed = await selectDues(
      db,
      `month = $month AND NOT waived AND ($ids IS NULL OR studentId IN ${jsonList('$ids')})
     AND EXISTS (SELECT 1 FROM FeePart WHERE feeMonthId = f.id AND classId = $classId)`,
      { classId, month, ids: studentIds && JSON.stringify(studentIds) },
    );
    const dues = billed.filter((due) => whole || due.paid < due.amount);
    const [alone, shared] = [true, false].map((only) =>
      dues.filter((due) => (due.parts.length === 1) === only),
    );
    const amountOff = (due) =>
      Math.min(partOf(due, classId), whole ? Infinity : due.amount - due.paid);
    const changes = await trackChanges(
      db,
      dues.map((due) => due.studentId),
      async () => {
        await updateDues(
          db,
          alone.map((due) => waiverOf(due, { whole, ...entry })),
        );
        await createPartialWaivers(
          db,
          shared.map((due) => ({ due, classId, amount: amountOff(due) })),
          entry,
        );
      },
    );
    return { ...changes, holdsMoney: billed.some((due) => due.paid > 0) };
  },
);

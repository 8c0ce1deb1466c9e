// The one path by which a due's amount or waiver changes, with the money that then has to move.
import { updateRows } from '../../db/bulk.js';
import { requireOwner } from '../../db/jobs.js';
import { groupBy, sumBy } from '../../lib/lists.js';
import { scaleParts } from '../../rules/fees.js';
import { requireRecord } from '../../rules/refusal.js';
import { addHistory } from '../history/history.js';
import { partsSql, saveParts } from './classParts.js';
import { applyCredit, releaseSurplus, takeBackReleased } from './credit.js';

/** Dues, as `f`, that match `where`. Each has its class `parts`. */
export async function selectDues(db, where, params) {
  const dues = await db.all(
    `SELECT *, ${partsSql('FeePart', 'f.id')} AS parts FROM FeeMonth f WHERE ${where} ORDER BY month, place, studentId`,
    params,
  );
  return dues.map((due) => ({ ...due, parts: JSON.parse(due.parts) }));
}

export async function readDue(db, dueId) {
  const [due] = await selectDues(db, 'id = ?', [dueId]);
  return requireRecord(due);
}

function titleOf({ month, name, carried }) {
  return { month, name, carried };
}

/** Where money went or came from, each place once. Null stands for the student's credit. */
function placesOf(dues) {
  const titles = dues.map((due) => JSON.stringify(due ? titleOf(due) : null));
  return [...new Set(titles)].map((title) => JSON.parse(title));
}

function moneyMoved({ due, keeps }, takenBack = [], spent = []) {
  const total = (moves) => sumBy(moves, (move) => move.amount);
  if (takenBack.length > 0)
    return { amount: total(takenBack), from: placesOf(takenBack.map((move) => move.from)) };
  const amount = due.paid - keeps;
  if (amount <= 0) return undefined;
  return {
    amount,
    to: placesOf([...spent.map((move) => move.due), ...(total(spent) < amount ? [null] : [])]),
  };
}

/**
 * Gives each `due` a new `amount` (split as its `parts` were, unless new ones are given) or makes
 * it `waived`, and releases the money beyond what it `keeps`. `flags` are other columns to set.
 * The rest of a change, such as `kind` and `reason`, goes in the student's history.
 */
export async function updateDues(db, wanted) {
  if (wanted.length === 0) return;
  const changes = wanted.map(
    ({ due, amount = due.amount, waived = 0, keeps = amount, parts, flags, ...entry }) => ({
      due,
      amount,
      waived,
      keeps,
      parts,
      flags,
      entry,
    }),
  );
  if (changes.some(({ due, amount, waived }) => waived || amount < due.amount)) requireOwner(db);
  await releaseSurplus(db, changes);
  await updateRows(
    db,
    'FeeMonth',
    changes.map(({ due: { id, edited, lowered }, amount, waived, flags }) => ({
      id,
      amount,
      waived,
      edited,
      lowered,
      waivedByLeaving: 0,
      ...flags,
    })),
  );
  await saveParts(
    db,
    'FeePart',
    changes
      .filter(({ due, amount, parts }) => parts || amount !== due.amount)
      .map(({ due, amount, parts }) => ({
        id: due.id,
        parts: parts ?? scaleParts(due.parts, amount),
      })),
  );

  const reopened = changes.filter(
    ({ due, amount, waived }) => !waived && (due.waived || amount > due.amount),
  );
  const takenBack = groupBy(
    await takeBackReleased(
      db,
      reopened.map(({ due }) => due.id),
    ),
    (move) => move.feeMonthId,
  );
  const spent = groupBy(
    await applyCredit(
      db,
      changes.map(({ due }) => due.studentId),
    ),
    (move) => move.due.studentId,
  );
  await addHistory(
    db,
    changes.map(({ due, amount, waived, keeps, entry }) => ({
      ...entry,
      studentId: due.studentId,
      due: titleOf(due),
      before: due.waived ? due.paid : due.amount,
      after: waived ? keeps : amount,
      moved: moneyMoved({ due, keeps }, takenBack.get(due.id), spent.get(due.studentId)),
    })),
  );
}

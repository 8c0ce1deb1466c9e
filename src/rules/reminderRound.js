// Bulk reminders go round the parents one at a time. This works out whose turn it is.
import { groupBy } from '../lib/lists.js';

/**
 * `overdue` is who is overdue now, so a parent who has paid since the round began drops out of it.
 * Gives the counts of parents, and the `children` of the next one, or null when none is left.
 */
export function roundProgress({ studentIds, skippedIds }, overdue, openedIds) {
  const [chosen, skipped, opened] = [studentIds, skippedIds, openedIds].map((ids) => new Set(ids));
  const families = groupBy(
    overdue.filter(({ id, phoneKey }) => phoneKey && chosen.has(id)),
    (student) => (student.notSibling ? student.id : student.phoneKey),
  );
  const parents = groupBy(families.values(), (children) => {
    if (children.some(({ id }) => opened.has(id))) return 'opened';
    return children.some(({ id }) => skipped.has(id)) ? 'skipped' : 'waiting';
  });
  return {
    parents: families.size,
    opened: parents.get('opened')?.length ?? 0,
    skipped: parents.get('skipped')?.length ?? 0,
    children: parents.get('waiting')?.[0] ?? null,
  };
}

// A round takes the owner through many parents' messages, one at a time. This says whose turn it is.
import { groupBy } from '../lib/lists.js';
import { messagePhone } from './recipients.js';

/** Siblings share these. An absence or a result is about one child. */
const FAMILY_KINDS = ['reminder', 'notice'];

export function isFamilyKind(kind) {
  return FAMILY_KINDS.includes(kind);
}

/**
 * `students` are those of the round whom the message still concerns. Gives the `parents`, each with
 * an `id`, `students` and a `state`; how many are `opened` and `skipped`; the students
 * `withoutPhone`; and the index of the parent whose `turn` it is, which is -1 at the end.
 */
export function roundProgress({ topic, skippedIds, currentId }, students, openedIds) {
  const [opened, skipped] = [new Set(openedIds), new Set(skippedIds)];
  const byPhone = groupBy(students, (student) => {
    const phone = messagePhone(student);
    return phone && (isFamilyKind(topic.kind) && !student.notSibling ? phone : student.id);
  });
  const withoutPhone = byPhone.get(null) ?? [];
  byPhone.delete(null);

  // Every child counts, so one who joins a family after its turn is not passed over.
  function stateOf(children) {
    if (children.every(({ id }) => opened.has(id))) return 'opened';
    return children.every(({ id }) => opened.has(id) || skipped.has(id)) ? 'skipped' : 'waiting';
  }
  const parents = [...byPhone.values()].map((children) => ({
    id: children[0].id,
    students: children,
    state: stateOf(children),
  }));
  const count = (state) => parents.filter((parent) => parent.state === state).length;
  const chosenTurn = parents.findIndex(({ id }) => id === currentId);
  return {
    parents,
    withoutPhone,
    opened: count('opened'),
    skipped: count('skipped'),

    turn: chosenTurn >= 0 ? chosenTurn : parents.findIndex(({ state }) => state === 'waiting'),
  };
}

/** The round with `parent` on show. With none, it is the turn of the first who is waiting. */
export function withTurnOf(round, parent) {
  return { ...round, currentId: parent?.id ?? null };
}

/** The round with these `parents` passed over. */
export function withSkipped(round, parents) {
  const ids = parents.flatMap(({ students }) => students.map(({ id }) => id));
  return withTurnOf({ ...round, skippedIds: [...new Set([...round.skippedIds, ...ids])] });
}

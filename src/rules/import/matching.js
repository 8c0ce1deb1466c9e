// Which rows are the same child, and which are students who are already here.
import { groupBy } from '../../lib/lists.js';
import { normalizeText } from '../text.js';
import { squashed } from './spelling.js';

const ANOTHER_STUDENT = 'another';
const MOST_LOOKALIKES = 3;
const MUHAMMAD = /^(m[ou]hamm?[ae]d|m[ou]hd|md|m)[. ]+/;

function nameKeyOf(name) {
  return name ? squashed(normalizeText(name).replace(MUHAMMAD, 'muhammad')) || name : null;
}

function identityOf({ father, phoneKey, roll, classes, ref }) {
  return {
    fathers: father ? [nameKeyOf(father)] : [],
    phones: phoneKey ? [phoneKey] : [],
    roll,
    classes,
    ref,
  };
}

/** 1 if they share a value, -1 if both have some and share none, and otherwise 0. */
function agreement(ones, others) {
  if (ones.length === 0 || others.length === 0) return 0;
  return ones.some((one) => others.includes(one)) ? 1 : -1;
}

/** A bare name that an earlier import saved just as this row has it. */
function isSavedCopy(row, saved) {
  const bare = [row, saved].every(({ fathers, phones }) => fathers.length + phones.length === 0);
  const classes = agreement(row.classes.map(squashed), saved.classes.map(squashed));
  return bare && row.roll === saved.roll && classes >= 0;
}

/** Of a row and a child with the same name: 'same', 'unsure' or 'other'. */
function likeness(row, { identity, student }) {
  if (row.ref && identity.ref && row.ref !== identity.ref) return 'other';
  const father = agreement(row.fathers, identity.fathers);
  const phone = agreement(row.phones, identity.phones);
  if (father + phone === -2) return 'other';
  return father + phone > 0 || (student && isSavedCopy(row, identity)) ? 'same' : 'unsure';
}

/**
 * Gives the `children`, each with their `rows` and, if already here, their `student`; and a question
 * for each row that may or may not be a namesake. The answer is that child's key or
 * ANOTHER_STUDENT, and until then the row stands as another child.
 */
export function matchRowsToStudents(rows, students, answers) {
  const children = students.map((student) => ({
    key: `student ${student.id}`,
    identity: identityOf(student),
    student,
    rows: [],
  }));
  const byName = groupBy(children, ({ student }) => nameKeyOf(student.name));
  const questions = [];

  function childFor(row, identity, namesakes) {
    const being = (kind) => namesakes.filter((child) => likeness(identity, child) === kind);
    const same = being('same');
    if (same.length === 1 || same[0]?.student) return same[0];
    const lookalikes = (same.length > 0 ? same : being('unsure')).slice(0, MOST_LOOKALIKES);
    if (lookalikes.length === 0) return undefined;
    const key = `child ${row.key}`;
    const chosen = lookalikes.find((child) => child.key === answers[key]);
    const answer = chosen || answers[key] === ANOTHER_STUDENT ? answers[key] : undefined;
    const choices = [
      ...lookalikes.map((child) => ({ value: child.key, child })),
      { value: ANOTHER_STUDENT },
    ];
    questions.push({ key, kind: 'child', rows: [row], choices, answer });
    return chosen;
  }

  for (const row of rows) {
    const identity = identityOf({ ...row.says, ...row.says.phone, ref: row.typed.ref });
    const name = nameKeyOf(row.says.name);
    if (!byName.has(name)) byName.set(name, []);
    const known = childFor(row, identity, byName.get(name));
    if (known) {
      known.rows.push(row);
      known.identity.fathers.push(...identity.fathers);
      known.identity.phones.push(...identity.phones);
      known.identity.ref ||= identity.ref;
    } else {
      const child = { key: `row ${row.key}`, identity, rows: [row] };
      children.push(child);
      byName.get(name).push(child);
    }
  }
  return { children: children.filter((child) => child.rows.length > 0), questions };
}

// Which rows are the same child, and which are students who are already here.
import { normalizeText } from '../text.js';
import { classKey } from './classNames.js';
import { squash } from './spelling.js';

const ANOTHER = { value: 'another' };
const MOST_OFFERED = 3;
// Only the latest namesakes are compared, so that thousands of one name take no longer than others.
const MOST_COMPARED = 8;
const MUHAMMAD = /^(m[ou]hamm?[ae]d|m[ou]hd|md|m)[. ]+/;

function nameKey(name) {
  return name && (squash(normalizeText(name).replace(MUHAMMAD, 'muhammad')) || name);
}

/** 1 if both are given and the same, -1 if both are given and differ, and otherwise 0. */
function compare(one, other) {
  return one && other ? (one === other ? 1 : -1) : 0;
}

/** Of a row and a child with the same name: 'same', 'unsure' or 'other'. */
function likeness(row, { details, student }) {
  const agreement = (field) => compare(row[field], details[field]);
  const [ref, phone, roll, level] = ['ref', 'phone', 'roll', 'level'].map(agreement);
  // "Tariq" may be "Tariq Raza".
  const isShortened = row.father?.includes(details.father) || details.father?.includes(row.father);
  const father = Math.max(agreement('father'), isShortened ? 0 : -1);
  const sharesClass = row.classes.some((name) => details.classes.includes(name));
  if (ref > 0 && father >= 0) return 'same';
  if (ref < 0 && !student) return 'other';
  const isInPlace = sharesClass && phone === 0 && (student || roll > 0);
  if (father < 0) return phone > 0 || isInPlace ? 'unsure' : 'other';
  if (phone < 0 || roll < 0 || level < 0) return 'unsure';
  return father > 0 || phone > 0 || (roll > 0 && sharesClass) ? 'same' : 'unsure';
}

/**
 * Groups the rows into matches: one for each child, with their `rows` and, if they are already here,
 * their `student`. A student is also known by the `sources` that they were imported from.
 */
export function matchRowsToStudents(rows, students, ask) {
  const [matches, index, bySource, levels] = [[], new Map(), new Map(), new Map()];
  const keysOf = (name, { father, phone, ref, roll }) =>
    [father, phone, ref, roll]
      .filter(Boolean)
      .map((detail) => `${name} ${detail}`)
      .concat(name);

  function detailsOf({ father, roll }, classes, phone, ref) {
    const [first = ''] = classes;
    if (!levels.has(first)) levels.set(first, /^\d+/.exec(classKey(first))?.[0]);
    return { father: nameKey(father), roll, classes, phone, ref, level: levels.get(first) };
  }

  function add(match, names) {
    matches.push(match);
    for (const key of new Set(names.flatMap((name) => keysOf(name, match.details))))
      index.set(key, [match, ...(index.get(key) ?? []).slice(0, MOST_COMPARED)]);
    return match;
  }

  function matchFor(row) {
    const name = nameKey(row.values.name);
    const details = detailsOf(row.values, row.classes, row.values.phone?.[0].key, row.typed.ref);
    const namesakes = [...new Set(keysOf(name, details).flatMap((key) => index.get(key) ?? []))];
    const being = (kind) => namesakes.filter((match) => likeness(details, match) === kind);
    const same = being('same');
    const exact = same.find((match) => compare(match.details.ref, details.ref) > 0);
    if (exact || same.length === 1) return exact ?? same[0];
    const offered = (same.length > 0 ? same : being('unsure')).slice(0, MOST_OFFERED);
    const choices = [ANOTHER, ...offered.map((match) => ({ value: match.key, match }))];
    const question = { key: `child ${row.key}`, kind: 'child', rows: [row], choices };
    const chosen = offered.length > 0 && ask(question).match;
    return chosen || add({ key: `row ${row.key}`, details, rows: [] }, [name]);
  }

  for (const student of students) {
    const { id, name, classes, phoneKey, sources } = student;
    const details = detailsOf(student, classes, phoneKey, String(id));
    const names = [name, ...sources.map((source) => JSON.parse(source)[0])].map(nameKey);
    const match = add({ key: `student ${id}`, details, student, rows: [] }, names);
    sources.forEach((source) => bySource.set(source, match));
  }
  for (const row of rows)
    (bySource.get(row.source) ?? (row.values && matchFor(row)))?.rows.push(row);
  return matches.filter((match) => match.rows.length > 0);
}

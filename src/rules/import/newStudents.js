// Who a spreadsheet would add, once the owner's corrections and answers are taken in.
import { groupBy } from '../../lib/lists.js';
import { findRowClasses } from './classNames.js';
import { matchRowsToStudents } from './matching.js';
import { mergeStudent } from './merging.js';
import { choicesOf, collectQuestions } from './questions.js';

/** What the owner has said in the preview, before they have said anything. */
export const NO_CHOICES = {
  /** By row key: the row as corrected, and whether it is skipped. */
  corrected: {},
  skipped: {},
  /** By question key. */
  answers: {},
  /** `[from, to]` pairs of class names, in the order given. From '' is for those with no class. */
  renamed: [],
  keptWhole: {},
  bySection: false,
  /** `[class name, typed fee]` pairs. */
  fees: [],
  keepsExtras: false,
  includesThisMonth: null,
  advanceMethod: '',
  advanceDate: '',
};

/** Sorts the rows into `newStudents`, those `alreadyHere`, `problems` and `skipped`, with `questions`. */
export function findNewStudents(rowsAsRead, { students, classes }, choices) {
  const { ask, questions } = collectQuestions(choices.answers);
  const askAbout = (row, kind, values) =>
    ask({ key: `${kind} ${row.key}`, kind, rows: [row], choices: choicesOf(values) }).value;
  const isNoStudent = (row) => row.doubtful && askAbout(row, 'student', 'skip read') === 'skip';
  const saysLeft = (row) => askAbout(row, 'left', row.remark.left ? 'left active' : 'active left');
  const isLeaver = (row) => row.remark && !row.values.status && saysLeft(row) === 'left';
  const withStatus = (row) => (isLeaver(row) ? { ...row, ...row.ifLeft } : row);

  const rows = rowsAsRead.map((row) => choices.corrected[row.key] ?? row);
  const isSkipped = (row) => choices.skipped[row.key] ?? Boolean(row.skipped || isNoStudent(row));
  const groups = groupBy(rows, isSkipped);
  const [skipped = [], kept = []] = [groups.get(true), groups.get(false)];
  const sound = kept.filter(({ values }) => values);
  const { classesOf, classForRest, pairs } = findRowClasses(sound, classes, choices);
  const placed = kept.map((row) => (row.values ? { ...row, classes: classesOf(row) } : row));
  const matches = matchRowsToStudents(placed, students, ask);
  const alreadyHere = new Set(matches.flatMap((match) => (match.student ? match.rows : [])));
  const newStudents = matches
    .filter(({ student }) => !student)
    .map((match) => mergeStudent(match.key, match.rows.map(withStatus), classForRest, ask));
  const problems = kept.filter((row) => !row.values && !alreadyHere.has(row));
  return { newStudents, alreadyHere: [...alreadyHere], problems, skipped, pairs, questions };
}

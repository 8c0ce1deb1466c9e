// Who a spreadsheet would add, once the owner's corrections and answers are taken in.
import { matchRowsToStudents } from './matching.js';
import { mergeStudent } from './merging.js';
import { squashed } from './spelling.js';

/** What the owner has said in the preview, before they have said anything. */
export const NO_CHOICES = {
  /** By row key: the row as corrected, and whether it is left out. */
  corrected: {},
  leftOut: {},
  /** By question key. */
  answers: {},
  /** `[from, to]` pairs of class names, in the order given. From '' is for those with no class. */
  renamed: [],
  /** `[class name, typed fee]` pairs. */
  fees: [],
  includesThisMonth: null,
  advanceMethod: '',
  advanceDate: '',
};

/** The same answer for other questions of a kind. "Same child" fits only where there is one namesake. */
export function answersLike(chosen, questions) {
  const fitting = questions.filter(({ choices }) => !chosen.child || choices.length === 2);
  return Object.fromEntries(
    fitting.map(({ key, choices }) => [key, (chosen.child ? choices[0] : chosen).value]),
  );
}

/** Gives each class one spelling: that of the class already here, or else the first one met. */
function classSpeller(classes, inFile, renamed) {
  const exact = new Set(classes.map(({ name }) => name));
  const spellings = new Map(classes.map(({ name }) => [squashed(name), name]));
  function spelled(name) {
    if (exact.has(name)) return name;
    const key = squashed(name);
    if (!spellings.has(key)) spellings.set(key, name);
    exact.add(spellings.get(key));
    return spellings.get(key);
  }
  function afterRenaming(name, [from, to]) {
    if (name !== from) return name;
    return squashed(from) === squashed(to) ? to : spelled(to);
  }
  inFile.forEach(spelled);
  return (name) => renamed.reduce(afterRenaming, spelled(name));
}

/**
 * Sorts the rows into `newStudents`, children `alreadyHere`, `problems` and rows `leftOut`, and lists
 * the `questions`, each with its `choices` and any `answer`.
 */
export function findNewStudents(rowsAsRead, { students, classes }, choices) {
  const rows = rowsAsRead.map((row) => choices.corrected[row.key] ?? row);
  const kept = rows.filter(({ key }) => !choices.leftOut[key]);
  const inFile = kept.flatMap(({ says }) => says?.classes ?? []);
  const spell = classSpeller(classes, inFile, choices.renamed);
  const inClasses = (row, names) => ({
    ...row,
    says: { ...row.says, classes: [...new Set(names)] },
  });
  const sound = kept
    .filter(({ says }) => says)
    .map((row) => inClasses(row, row.says.classes.map(spell)));
  const { children, questions } = matchRowsToStudents(sound, students, choices.answers);

  const spare = spell('');
  function placed(child) {
    if (!spare || child.rows.some(({ says }) => says.classes.length > 0)) return child;
    return { ...child, rows: child.rows.map((row) => inClasses(row, [spare])) };
  }
  const newStudents = children
    .filter(({ student }) => !student)
    .map((child) => mergeStudent(placed(child), choices.answers));
  return {
    newStudents,
    alreadyHere: children.filter(({ student }) => student),
    problems: kept.filter(({ says }) => !says),
    leftOut: rows.filter(({ key }) => choices.leftOut[key]),
    questions: [...questions, ...newStudents.flatMap((child) => child.questions)],
  };
}

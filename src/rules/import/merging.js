// One student from all the rows about them, with a question wherever those rows disagree on money.
import { groupBy, sumBy } from '../../lib/lists.js';
import { applyDiscount } from '../fees.js';
import { LONGEST_NOTES } from '../students.js';

/** What a row says the student pays a month, taking `usualFee` where it gives no fee. */
export function paidMonthly({ fee, netFee, discount }, usualFee = null) {
  const gross = fee ?? usualFee;
  return netFee ?? (gross && applyDiscount(gross, discount));
}

function amountQuestion(kind, allRows) {
  const rows = allRows.filter(({ says }) => says[kind] > 0);
  const total = sumBy(rows, ({ says }) => says[kind]);
  // On a sheet for each month, a later 0 in the same class may mean that it has been paid.
  const cleared = allRows.findLast(
    (row) =>
      row.key > rows.at(-1)?.key && row.typed[kind] && classesKey(row) === classesKey(rows.at(-1)),
  );
  if (cleared) rows.push(cleared);
  if (rows.length < 2) return { choices: [{ amount: total }] };
  const choices = [
    { value: 'sum', amount: total },
    { value: 'first', row: rows[0], amount: rows[0].says[kind] },
    { value: 'last', row: rows.at(-1), amount: rows.at(-1).says[kind] },
  ];
  return { key: `${kind} ${rows.map((row) => row.key)}`, kind, rows, choices };
}

/** Rows for the same classes count once. If they differ in fee or status, one has to be chosen. */
function termsQuestion(rows) {
  const first =
    rows.find(({ says }) => paidMonthly(says) !== null || says.discount.discountValue) ?? rows[0];
  const differs = ({ says }) =>
    says.status !== first.says.status ||
    ![null, paidMonthly(first.says)].includes(paidMonthly(says)) ||
    ![0, first.says.discount.discountValue].includes(says.discount.discountValue);
  const other = rows.findLast(differs);
  if (!other) return { choices: [{ row: first }] };
  const pair = rows.filter((row) => row === first || row === other);
  const choices = [
    { value: 'first', row: pair[0] },
    { value: 'last', row: pair[1] },
  ];
  return { key: `terms ${pair.map((row) => row.key)}`, kind: 'terms', rows: pair, choices };
}

function classesKey({ says }) {
  return [...says.classes].sort().join();
}

/** `terms` are what the rows that set the student's classes and fee say. */
export function mergeStudent({ key, rows }, answers) {
  const questions = [];
  function settled(question) {
    if (!question.key) return question.choices[0];
    const answer = answers[question.key];
    questions.push({ ...question, answer });
    return question.choices.find(({ value }) => value === answer) ?? question.choices[0];
  }

  const said = rows.map((row) => row.says);
  const firstGiven = (field) => said.find((says) => says[field])?.[field] ?? null;
  // A row with no class, as on a sheet of fees, is about the classes that the other rows name.
  const allClasses = [...new Set(said.flatMap((says) => says.classes))];
  const placed = rows.map((row) =>
    row.says.classes.length > 0 ? row : { ...row, says: { ...row.says, classes: allClasses } },
  );
  const allTerms = overlapping(placed).map((alike) => settled(termsQuestion(alike)).row.says);
  const left = allTerms.every((says) => says.status);
  const terms = allTerms.filter((says) => says.status === left);
  const dropped = left ? [] : allTerms.flatMap((says) => (says.status ? says.classes : []));
  const { phone = null, phoneKey = null } = said.find((says) => says.phone.phone)?.phone ?? {};
  const notes = new Set(said.flatMap((says) => [says.notes, says.phone.aside]).filter(Boolean));
  return {
    key,
    rows,
    name: said[0].name,
    father: firstGiven('father'),
    phone,
    phoneKey,
    roll: firstGiven('roll'),
    joined:
      said
        .map((says) => says.joined)
        .filter(Boolean)
        .sort()[0] ?? null,
    notes: [...notes].join('\n').slice(0, LONGEST_NOTES),
    classes: allClasses.filter((name) => !dropped.includes(name)),
    terms,
    left,
    owes: settled(amountQuestion('balance', placed)).amount,
    advance: settled(amountQuestion('advance', placed)).amount,
    questions,
  };
}

/** The rows in groups, so that no class is in two groups and none is paid for twice. */
function overlapping(rows) {
  let groups = [];
  for (const alike of groupBy(rows, classesKey).values()) {
    const shares = (group) =>
      group.some(({ says }) => says.classes.some((name) => alike[0].says.classes.includes(name)));
    groups = [
      ...groups.filter((group) => !shares(group)),
      [...groups.filter(shares).flat(), ...alike],
    ];
  }
  return groups;
}

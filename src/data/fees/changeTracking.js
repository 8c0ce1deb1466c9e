// What a write did to some students' ledgers and enrolments, found by comparing their rows before
// and after. A sheet shows it from a preview of the write, and Undo puts the old rows back.
import { insertRows, jsonList, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { groupBy } from '../../lib/lists.js';
import { Refusal } from '../../rules/refusal.js';
import { addHistory } from '../history/history.js';
import { readStudents } from '../students/studentList.js';

const THEIRS = `IN ${jsonList('$ids')}`;
const DUES = `month IN BilledMonth AND studentId ${THEIRS}`;
const OF_DUES = 'feeMonthId IN TheirDue';

// In the order in which rows can be put back. `updated` rows are changed in place, because others
// refer to them. `derived` columns are kept by triggers.
const TABLES = Object.entries({
  // Only compared: a student must not go back to a class that has changed or gone since.
  ClassGroup: { where: 'true', key: 'id', values: 'monthlyFee active deleted', updated: true },
  Student: { where: `id ${THEIRS}`, key: 'id', values: 'status leftDate', updated: true },
  FeePlan: {
    where: `id ${THEIRS}`,
    key: 'id',
    values: 'monthlyFee billFrom billedThrough',
    updated: true,
  },
  PlanPart: { where: `studentId ${THEIRS}`, key: 'studentId classId', values: 'earlier amount' },
  Enrollment: { where: `studentId ${THEIRS}`, key: 'studentId classId', values: 'since' },
  PastEnrollment: { where: `studentId ${THEIRS}`, key: 'studentId classId since', values: 'until' },
  Payment: {
    where: `studentId ${THEIRS}`,
    key: 'id',
    values: 'amount',
    derived: 'spare',
    updated: true,
  },
  FeeMonth: {
    where: 'id IN TheirDue',
    key: 'id',
    values: 'studentId month name carried amount waived edited lowered waivedByLeaving',
    derived: 'paid',
    updated: true,
  },
  FeePart: { where: OF_DUES, key: 'feeMonthId classId', values: 'earlier amount' },
  PartialWaiver: { where: OF_DUES, key: 'id', values: 'feeMonthId classId amount' },
  ReleasedMoney: { where: OF_DUES, key: 'feeMonthId paymentId', values: 'amount' },
  Allocation: { where: OF_DUES, key: 'paymentId feeMonthId', values: 'amount' },
  PaymentPromise: { where: `studentId ${THEIRS}`, key: 'studentId', values: 'date' },
}).map(([name, { key, values, derived, ...table }]) => ({
  ...table,
  name,
  derived,
  key: key.split(' '),
  columns: [key, values, derived ?? []].flat().join(' ').split(' '),
}));

// A preview is never undone, so it compares only what a sheet shows.
const SHOWN = TABLES.filter(({ name }) => name === 'FeeMonth' || name === 'FeePlan');

/** Each table's rows for these students, as lines of JSON, which are cheap to compare. */
function readSnapshot(db, studentIds) {
  const tables = (db.previewing ? SHOWN : TABLES).map(
    ({ name, columns, where }) =>
      `(SELECT group_concat(json_array(${columns}), char(10)) FROM ${name} WHERE ${where}) AS ${name}`,
  );
  return db.first(
    `WITH TheirDue AS MATERIALIZED (SELECT id FROM FeeMonth WHERE ${DUES}) SELECT ${tables}`,
    { ids: JSON.stringify(studentIds) },
  );
}

/** The table's rows in one snapshot that the other does not have as they are. */
function rowsOnlyIn(snapshot, other, { name, columns }) {
  const others = new Set(other[name]?.split('\n'));
  return (snapshot[name]?.split('\n') ?? [])
    .filter((line) => !others.has(line))
    .map((line) => Object.fromEntries(JSON.parse(line).map((value, at) => [columns[at], value])));
}

/** The changed and new rows of a table, as `{ before, after }`. A new one has no `before`. */
function changedRows(before, after, name) {
  const table = TABLES.find((each) => each.name === name);
  const old = new Map(rowsOnlyIn(before, after, table).map((row) => [row.id, row]));
  return rowsOnlyIn(after, before, table).map((row) => ({ before: old.get(row.id), after: row }));
}

/**
 * Runs `work`, which may add and change dues but delete none. Gives its `result`, the `undo` that
 * `undoChanges` takes, and the `students` with their balances. Each has their changed `dues` and,
 * if it changed, their `plan`, as `{ before, after }`.
 */
export async function trackChanges(db, studentIds, work) {
  const before = await readSnapshot(db, studentIds);
  const result = await work();
  const after = await readSnapshot(db, studentIds);
  const dues = groupBy(
    changedRows(before, after, 'FeeMonth').sort((one, other) =>
      one.after.month.localeCompare(other.after.month),
    ),
    (due) => due.after.studentId,
  );
  const plans = new Map(changedRows(before, after, 'FeePlan').map((plan) => [plan.after.id, plan]));
  const students = (await readStudents(db, studentIds)).map((student) => ({
    ...student,
    dues: dues.get(student.id) ?? [],
    plan: plans.get(student.id),
  }));
  return { result, students, undo: { studentIds, before, after } };
}

async function deleteRows(db, { name, key }, rows) {
  if (rows.length === 0) return;
  await db.run(
    `DELETE FROM ${name} WHERE (${key}) IN (SELECT ${key.map((column) => `value ->> '${column}'`)} FROM json_each(?))`,
    [JSON.stringify(rows)],
  );
}

/** Puts back exactly what was there. Refused once anything else has changed for those students. */
export const undoChanges = defineWrite('owner', async (db, { studentIds, before, after }) => {
  const now = await readSnapshot(db, studentIds);
  if (TABLES.some(({ name }) => now[name] !== after[name])) throw new Refusal('undoTooLate');
  for (const table of [...TABLES].reverse()) {
    const added = table.updated
      ? changedRows(before, after, table.name).flatMap((row) => (row.before ? [] : row.after))
      : rowsOnlyIn(after, before, table);
    await deleteRows(db, table, added);
  }
  for (const table of TABLES) {
    const rows = rowsOnlyIn(before, after, table).map(
      ({ [table.derived]: derived, ...row }) => row,
    );
    await (table.updated ? updateRows : insertRows)(db, table.name, rows);
  }
  await addHistory(
    db,
    studentIds.map((studentId) => ({ studentId, kind: 'undone' })),
  );
});

// The figures that are stored although other rows give them: how to tell that one is wrong, and
// how to work it out again. A migration that adds such a figure adds it here too.
import { eachWithProgress } from '../lib/progress.js';

/** A column that must equal `value`. It is mended only where the row is `trusted`. */
function columnTotal(table, column, value, trusted = 'true') {
  const differs = `${column} IS NOT (${value})`;
  return {
    wrong: `SELECT 1 FROM ${table} WHERE ${differs}`,
    mend: `UPDATE ${table} SET ${column} = (${value}) WHERE ${differs} AND ${trusted}`,
  };
}

/** A table that has, for each of its `keys`, the `sums` over the rows of `source`. */
function totalsTable(table, keys, sums, source) {
  const columns = Object.keys(sums);
  const each = (sql, between = ', ') => columns.map(sql).join(between);
  const totals = `SELECT ${keys}, ${each((name) => `sum(${sums[name]}) AS ${name}`)}
    FROM ${source} WHERE true GROUP BY ${keys}`;
  return {
    table,
    columns: [...keys, ...columns],
    wrong: `SELECT 1 FROM (${totals} UNION ALL SELECT ${keys}, ${each((name) => `-${name}`)} FROM ${table})
      GROUP BY ${keys} HAVING ${each((name) => `sum(${name}) != 0`, ' OR ')}`,
    mend: `UPDATE ${table} SET ${each((name) => `${name} = 0`)};
      INSERT INTO ${table} (${keys}, ${columns}) ${totals}
      ON CONFLICT DO UPDATE SET ${each((name) => `${name} = excluded.${name}`)}`,
  };
}

const MARK_COUNTS = { absent: 'mark = 0', present: 'mark = 1', leave: 'mark = 2' };

// Grouping millions of marks by student needs more memory than a daily check may take. A sum in
// which each student and kind of mark has its own weight needs one pass.
function weightedMarks(table, { absent, present, leave }) {
  return `(SELECT coalesce(sum((1 + (studentId * 7919 + classId) % 65521)
    * ((${absent}) + 1009 * (${present}) + 1018081 * (${leave}))), 0) FROM ${table})`;
}

const highestReceiptIn = (table) => `(SELECT coalesce(max(receiptNo), 0) FROM ${table})`;

const TOTALS = [
  columnTotal(
    'ClassGroup',
    'headcount',
    `SELECT count(*) FROM Enrollment e CROSS JOIN Student s ON s.id = e.studentId
     WHERE e.classId = ClassGroup.id AND s.status = 'active'`,
  ),
  columnTotal(
    'FeeMonth',
    'paid',
    'SELECT coalesce(sum(amount), 0) FROM Allocation WHERE feeMonthId = FeeMonth.id',
  ),
  columnTotal(
    'Payment',
    'spare',
    `amount - (SELECT coalesce(sum(amount), 0) FROM Allocation WHERE paymentId = Payment.id)
      - (SELECT coalesce(sum(amount), 0) FROM RefundShare WHERE paymentId = Payment.id)`,
    // If the receipt shows another amount, the amount is what is wrong, and mending would make money.
    `amount IN (SELECT part.value ->> 'amount' FROM Receipt r, json_each(r.parts) part
      WHERE r.receiptNo = Payment.receiptNo AND part.value ->> 'studentId' = Payment.studentId)`,
  ),
  totalsTable('Register', ['date', 'classId'], MARK_COUNTS, 'AttendanceRecord'),
  {
    ...totalsTable('Attendee', ['classId', 'studentId'], MARK_COUNTS, 'AttendanceRecord'),
    wrong: `SELECT 1 WHERE ${weightedMarks('AttendanceRecord', MARK_COUNTS)}
      != ${weightedMarks('Attendee', { absent: 'absent', present: 'present', leave: 'leave' })}`,
  },
  columnTotal('Academy', 'nextReceiptNo', `max(nextReceiptNo, 1 + ${highestReceiptIn('Receipt')})`),
  {
    lastVersion: 1,
    ...columnTotal(
      'Academy',
      'nextReceiptNo',
      `max(nextReceiptNo, 1 + (SELECT coalesce(max(details ->> 'receiptNo'), 0) FROM Correction))`,
    ),
  },
  ...[
    totalsTable('ClassPaid', ['classId', 'month'], { paid: 'paid' }, 'ClassFee'),
    columnTotal(
      'Academy',
      'lastIssuedNo',
      `max(lastIssuedNo, ${highestReceiptIn('Receipt')}, ${highestReceiptIn('CancelledPayment')})`,
    ),
    columnTotal('Academy', 'nextReceiptNo', 'max(nextReceiptNo, lastIssuedNo + 1)'),
  ].map((total) => ({ firstVersion: 2, ...total })),
];

function totalsOf(version) {
  return TOTALS.filter(
    ({ firstVersion = 1, lastVersion = version }) =>
      firstVersion <= version && version <= lastVersion,
  );
}

/** Whether a table with these `columns` holds nothing that its source does not give. */
export function holdsOnlyTotals(table, columns) {
  const known = TOTALS.find((total) => total.table === table)?.columns ?? [];
  return columns.every(({ name }) => known.includes(name));
}

export async function hasWrongTotal(db, version, report) {
  let found = false;
  await eachWithProgress(totalsOf(version), report, async ({ wrong }) => {
    found ||= Boolean(await db.first(`${wrong} LIMIT 1`));
  });
  return found;
}

/** For a database whose triggers have yet to be made, as they would count each change again. */
export function repairTotals(db, version, report) {
  return eachWithProgress(totalsOf(version), report, ({ mend }) => db.script(mend));
}

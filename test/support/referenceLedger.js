// The fee rules written a second time, the slow and plain way, sharing no code with the app.
// It takes the steps that `npm run replay` takes, and gives the ledgers in the same shape.
import { billEveryone, laterOf, plusDays } from './reference/billing.js';
import { addTo, creditOf, paidOn, split, sum, unpaidOn } from './reference/rows.js';
import { REFERENCE_STEPS, StepRefused } from './reference/steps.js';

export function referenceAcademy({ feeDay, graceDays, firstReceipt = 1 }) {
  return { feeDay, graceDays, nextReceipt: firstReceipt, classes: [], students: [], refunds: [] };
}

/** Plays one step, and says whether it was accepted. */
export function playReferenceStep(academy, step) {
  academy.today = step.on ?? academy.today;
  billEveryone(academy);
  try {
    REFERENCE_STEPS[step.do](academy, step);
  } catch (error) {
    if (error instanceof StepRefused) return false;
    throw error;
  }
  billEveryone(academy);
  return true;
}

function describeStudent(academy, student) {
  const feeDay = String(student.feeDay ?? academy.feeDay).padStart(2, '0');
  const isLate = (row) =>
    academy.today > plusDays(laterOf(`${row.month}-${feeDay}`, row.graceFrom), academy.graceDays);

  function statusOf(row) {
    if (row.waived) return 'waived';
    if (unpaidOn(row) === 0) return 'paid';
    if (paidOn(row) > 0) return 'partial';
    return isLate(row) ? 'overdue' : 'pending';
  }

  return {
    lines: student.rows.map((row) =>
      [row.month, row.name, `${paidOn(row)}/${row.amount}`, statusOf(row)]
        .filter(Boolean)
        .join(' '),
    ),
    credit: creditOf(student.payments),
    owes: sum(student.rows, unpaidOn),
    overdue: sum(student.rows.filter(isLate), unpaidOn),
  };
}

function classFigures({ students }) {
  const paid = new Map();
  const due = new Map();
  for (const row of students.flatMap(({ rows }) => rows)) {
    for (const [name, held] of split(paidOn(row), row.parts)) {
      addTo(paid, `${row.month} ${name}`, held);
      addTo(due, `${row.month} ${name}`, row.waived ? held : row.parts.get(name));
    }
  }
  const billed = [...due].filter(([, amount]) => amount > 0);
  return Object.fromEntries(billed.map(([key, amount]) => [key, `${paid.get(key)}/${amount}`]));
}

export function referenceLedgers(history) {
  const academy = referenceAcademy(history.academy);
  const refused = history.steps.flatMap((step, index) =>
    playReferenceStep(academy, step) ? [] : index + 1,
  );
  const payments = academy.students.flatMap((student) => student.payments);
  const collected = new Map();
  for (const { date, method, amount } of [...payments, ...academy.refunds]) {
    addTo(collected, `${date} ${method}`, amount);
  }
  return {
    students: Object.fromEntries(
      academy.students.map((student) => [student.name, describeStudent(academy, student)]),
    ),
    receipts: [...new Set(payments.map(({ receipt }) => receipt))].sort((a, b) => a - b),
    collected: Object.fromEntries(collected),
    ...(history.report?.includes('classes') && { classes: classFigures(academy) }),
    refused,
  };
}

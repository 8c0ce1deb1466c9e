// Random writes of the kind that a sheet previews and then saves, drawn from the records at hand.
import { moveToClass } from '../../src/data/classes/classActions.js';
import { createCharge, deleteDue, updateDueAmount } from '../../src/data/fees/dues.js';
import { undoWaiver, waiveClassMonth, waiveDue } from '../../src/data/fees/waivers.js';
import { correctPayment, deletePayment } from '../../src/data/payments/corrections.js';
import { createPayment } from '../../src/data/payments/payments.js';
import { correctRefund, deleteRefund } from '../../src/data/payments/refunds.js';
import { deleteStudent } from '../../src/data/students/deleteStudent.js';
import { markLeft, restoreStudent } from '../../src/data/students/leaving.js';
import { shiftDay } from '../../src/rules/days.js';

const ACTIVE = `SELECT id FROM Student WHERE status = 'active'`;
const idsOf = (rows) => rows.map(({ id }) => id);

// Each write, the rows that it can act on, and its arguments for one of those rows.
const UNDOABLE = {
  edit: [
    updateDueAmount,
    'SELECT id FROM FeeMonth WHERE NOT waived',
    ({ id }, { amount }) => [id, { amount }],
  ],
  waive: [
    waiveDue,
    'SELECT id, paid = amount AS settled FROM FeeMonth WHERE NOT waived AND amount > 0',
    ({ id, settled }, { flag }) => [id, { whole: flag || Boolean(settled) }],
  ],
  undoWaiver: [
    undoWaiver,
    'SELECT id FROM FeeMonth WHERE waived OR id IN (SELECT feeMonthId FROM PartialWaiver)',
    ({ id }) => [id],
  ],
  waiveClass: [
    waiveClassMonth,
    'SELECT classId, month FROM ClassFee',
    (row, { flag }) => [{ ...row, whole: flag }],
  ],
  charge: [
    createCharge,
    ACTIVE,
    (row, { some, amount, date }) => [idsOf(some), { name: 'Trip', amount, date }],
  ],
  move: [
    moveToClass,
    `SELECT classId, c.id AS toClassId, json_group_array(studentId) AS ids FROM Enrollment, ClassGroup c
     WHERE c.active AND c.id != classId AND studentId IN (${ACTIVE}) GROUP BY classId, c.id`,
    ({ ids, ...row }, { flag }) => [{ ...row, studentIds: JSON.parse(ids), thisMonth: flag }],
  ],
  leave: [
    markLeft,
    ACTIVE,
    (row, { some, date, flag }) => [idsOf(some), { date, waiveLastMonth: flag }],
  ],
  restore: [
    restoreStudent,
    `SELECT id FROM Student WHERE status = 'left'`,
    ({ id }, { flag }) => [id, { undoWaivers: flag }],
  ],
};

const SHEET_WRITES = {
  ...UNDOABLE,
  payWaivingRest: [
    createPayment,
    'SELECT studentId FROM OpenDue',
    ({ studentId }, { amount }) => [[studentId], { amount, waiveRest: true }],
  ],
  correctAmount: [
    correctPayment,
    'SELECT receiptNo FROM Receipt',
    ({ receiptNo }, { amount, date }) => [receiptNo, { amount, date }],
  ],
  correctStudent: [
    correctPayment,
    'SELECT receiptNo, id FROM Receipt, Student',
    ({ receiptNo, id }, { date }) => [receiptNo, { studentIds: [id], date }],
  ],
  correctRefund: [
    correctRefund,
    'SELECT id, amount FROM Refund',
    ({ id, amount }) => [id, { amount: Math.ceil(amount / 200) }],
  ],
  deleteRefund: [deleteRefund, 'SELECT id FROM Refund', ({ id }) => [id]],
  deletePayment: [deletePayment, 'SELECT receiptNo FROM Receipt', ({ receiptNo }) => [receiptNo]],
  deleteDue: [deleteDue, `SELECT id FROM FeeMonth WHERE source != 'auto'`, ({ id }) => [id]],
  deleteStudent: [deleteStudent, 'SELECT id FROM Student', ({ id }) => [id]],
};

export const UNDOABLE_KINDS = Object.keys(UNDOABLE);
export const SHEET_KINDS = Object.keys(SHEET_WRITES);

/** Gives `[job, ...args]` for a write of this kind, or null if it has nothing to act on. */
export async function drawSheetWrite(gate, kind, { pick, happens }) {
  const [job, sql, argsFor] = SHEET_WRITES[kind];
  const rows = await gate.connection.all(sql);
  const row = pick(rows);
  if (!row) return null;
  const choices = {
    some: rows.filter((other) => other === row || happens(0.4)),
    flag: happens(0.5),
    amount: pick([300, 1050, 2000, 5000]),
    date: shiftDay(gate.today, pick([0, 0, -20, -70])),
  };
  return [job, ...argsFor(row, choices)];
}

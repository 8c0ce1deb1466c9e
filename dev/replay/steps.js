// Turns each step of a written history into the call that the app's own screen would make.
import {
  createClassGroup,
  readEnrolledIds,
  updateClassGroup,
} from '../../src/data/classes/classes.js';
import { catchUpBilling } from '../../src/data/fees/billing.js';
import {
  createCharge,
  createPastDue,
  undoWaiver,
  updateDueAmount,
  waiveDue,
} from '../../src/data/fees/dues.js';
import { repriceThisMonth } from '../../src/data/fees/feePlans.js';
import { readLedger } from '../../src/data/fees/ledger.js';
import { createPayment, deletePayment } from '../../src/data/payments/payments.js';
import { createRefund } from '../../src/data/payments/refunds.js';
import { updateAcademy } from '../../src/data/settings/academy.js';
import { readFamily } from '../../src/data/students/families.js';
import { markLeft, restoreStudent } from '../../src/data/students/leaving.js';
import { createStudentWithCharge, updateStudentDetails } from '../../src/data/students/students.js';
import { requireRecord } from '../../src/rules/refusal.js';

const TIMETABLE = { days: [1, 2, 3, 4, 5], startTime: '16:00', endTime: '17:00' };

function given(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

async function idNamed(db, table, name) {
  return requireRecord(await db.first(`SELECT id FROM ${table} WHERE name = ?`, [name])).id;
}

function studentOf(db, step) {
  return idNamed(db, 'Student', step.student);
}

export async function dueOf(db, step) {
  const dues = await readLedger(db, await studentOf(db, step));
  return requireRecord(
    dues.find((due) => due.month === step.month && due.name === (step.name ?? null)),
  ).id;
}

function discountFields(discount) {
  if (discount === undefined) return {};
  const discountValue = String(discount).replace('%', '');
  const kind = discountValue === String(discount) ? 'flat' : 'percent';
  return { discountType: discountValue === '0' ? 'none' : kind, discountValue };
}

async function studentFields(db, step) {
  const classIds =
    step.classes &&
    (await Promise.all(step.classes.map((name) => idNamed(db, 'ClassGroup', name))));
  return given({ classIds, phone: step.phone, ...discountFields(step.discount) });
}

export const STEPS = {
  open: catchUpBilling,
  settings: (db, { feeDay, graceDays }) => updateAcademy(db, given({ feeDay, graceDays })),
  addClass: (db, step) =>
    createClassGroup(db, { ...TIMETABLE, name: step.class, monthlyFee: step.fee }),
  async editClass(db, step) {
    const classId = await idNamed(db, 'ClassGroup', step.class);
    await updateClassGroup(db, classId, given({ monthlyFee: step.fee, active: step.active }));
    if (step.thisMonth) await repriceThisMonth(db, await readEnrolledIds(db, classId));
  },
  addStudent: async (db, step) =>
    createStudentWithCharge(db, {
      ...(await studentFields(db, step)),
      name: step.student,
      joinDate: step.joined ?? db.today,
      billFrom: step.billFrom,
    }),
  async editStudent(db, step) {
    const studentId = await studentOf(db, step);
    await updateStudentDetails(db, studentId, await studentFields(db, step));
    if (step.thisMonth) await repriceThisMonth(db, [studentId]);
  },
  leave: async (db, step) => markLeft(db, [await studentOf(db, step)]),
  restore: async (db, step) => restoreStudent(db, await studentOf(db, step)),
  async pay(db, step) {
    const family = (await readFamily(db, await studentOf(db, step))).map(({ id }) => id);
    return createPayment(db, step.family ? family : family.slice(0, 1), step);
  },
  deleteReceipt: (db, step) => deletePayment(db, step.receipt),
  pastDue: async (db, step) => createPastDue(db, await studentOf(db, step), step),
  editMonth: async (db, step) => updateDueAmount(db, await dueOf(db, step), step),
  waive: async (db, step) => waiveDue(db, await dueOf(db, step), step),
  unwaive: async (db, step) => undoWaiver(db, await dueOf(db, step)),
  charge: async (db, step) => createCharge(db, [await studentOf(db, step)], step),
  refund: async (db, step) => createRefund(db, await studentOf(db, step), step),
};

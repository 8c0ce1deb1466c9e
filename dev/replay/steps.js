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
import { DEFAULT_TIMETABLE } from '../../src/rules/classes.js';
import { requireRecord } from '../../src/rules/refusal.js';

function given(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

async function idNamed(gate, table, name) {
  return requireRecord(
    await gate.connection.first(`SELECT id FROM ${table} WHERE name = ?`, [name]),
  ).id;
}

function studentOf(gate, step) {
  return idNamed(gate, 'Student', step.student);
}

export async function dueOf(gate, step) {
  const dues = await gate.read(readLedger, await studentOf(gate, step));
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

async function studentFields(gate, step) {
  const classIds =
    step.classes &&
    (await Promise.all(step.classes.map((name) => idNamed(gate, 'ClassGroup', name))));
  return given({ classIds, phone: step.phone, ...discountFields(step.discount) });
}

export const STEPS = {
  open: (gate) => gate.write(catchUpBilling),
  settings: (gate, { feeDay, graceDays }) =>
    gate.write(updateAcademy, given({ feeDay, graceDays })),
  addClass: (gate, step) =>
    gate.write(createClassGroup, { ...DEFAULT_TIMETABLE, name: step.class, monthlyFee: step.fee }),
  async editClass(gate, step) {
    const classId = await idNamed(gate, 'ClassGroup', step.class);
    await gate.write(
      updateClassGroup,
      classId,
      given({ monthlyFee: step.fee, active: step.active }),
    );
    if (step.thisMonth)
      await gate.write(repriceThisMonth, await gate.read(readEnrolledIds, classId));
  },
  addStudent: async (gate, step) =>
    gate.write(createStudentWithCharge, {
      ...(await studentFields(gate, step)),
      name: step.student,
      joinDate: step.joined ?? gate.today,
      billFrom: step.billFrom,
    }),
  async editStudent(gate, step) {
    const studentId = await studentOf(gate, step);
    await gate.write(updateStudentDetails, studentId, await studentFields(gate, step));
    if (step.thisMonth) await gate.write(repriceThisMonth, [studentId]);
  },
  leave: async (gate, step) => gate.write(markLeft, [await studentOf(gate, step)]),
  restore: async (gate, step) => gate.write(restoreStudent, await studentOf(gate, step)),
  async pay(gate, step) {
    const family = (await gate.read(readFamily, await studentOf(gate, step))).map(({ id }) => id);
    return gate.write(createPayment, step.family ? family : family.slice(0, 1), step);
  },
  deleteReceipt: (gate, step) => gate.write(deletePayment, step.receipt),
  pastDue: async (gate, step) => gate.write(createPastDue, await studentOf(gate, step), step),
  editMonth: async (gate, step) => gate.write(updateDueAmount, await dueOf(gate, step), step),
  waive: async (gate, step) => gate.write(waiveDue, await dueOf(gate, step), step),
  unwaive: async (gate, step) => gate.write(undoWaiver, await dueOf(gate, step)),
  charge: async (gate, step) => gate.write(createCharge, [await studentOf(gate, step)], step),
  refund: async (gate, step) => gate.write(createRefund, await studentOf(gate, step), step),
};

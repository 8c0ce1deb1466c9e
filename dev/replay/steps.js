// Turns each step of a written history into the call that the app's own screen would make.
import {
  createClassGroup,
  readEnrolledIds,
  updateClassGroup,
} from '../../src/data/classes/classes.js';
import { catchUpBilling, deleteFutureFees } from '../../src/data/fees/clock.js';
import { createCharge, createPastDue, updateDueAmount } from '../../src/data/fees/dues.js';
import { repriceThisMonth } from '../../src/data/fees/feePlans.js';
import { undoWaiver, waiveClassMonth, waiveDue } from '../../src/data/fees/waivers.js';
import { deletePayment } from '../../src/data/payments/corrections.js';
import { createPayment } from '../../src/data/payments/payments.js';
import { createRefund } from '../../src/data/payments/refunds.js';
import { updateAcademy } from '../../src/data/settings/academy.js';
import { readFamily } from '../../src/data/students/families.js';
import { markLeft, restoreStudent } from '../../src/data/students/leaving.js';
import { createStudentWithCharge, updateStudentDetails } from '../../src/data/students/students.js';
import { DEFAULT_TIMETABLE } from '../../src/rules/classes.js';
import { playExamPaper } from './exams.js';
import { dueOf, idNamed, studentOf } from './lookups.js';
import { MESSAGE_STEPS } from './messages.js';
import { TEACHER_STEPS } from './teachers.js';

function given(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

function discountFields(discount) {
  if (discount === undefined) return {};
  const discountValue = String(discount).replace('%', '');
  const kind = discountValue === String(discount) ? 'flat' : 'percent';
  return { discountType: discountValue === '0' ? 'none' : kind, discountValue, agreedFee: null };
}

async function studentFields(gate, step) {
  const classIds =
    step.classes &&
    (await Promise.all(step.classes.map((name) => idNamed(gate, 'ClassGroup', name))));
  return given({
    classIds,
    phone: step.phone,
    fatherName: step.father,
    rollNo: step.roll,
    feeDay: step.feeDay,
    ...discountFields(step.discount),
    ...given({ agreedFee: step.fee }),
  });
}

export const STEPS = {
  ...MESSAGE_STEPS,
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
  leave: async (gate, step) => gate.write(markLeft, [await studentOf(gate, step)], step),
  restore: async (gate, step) => gate.write(restoreStudent, await studentOf(gate, step), step),
  async pay(gate, step) {
    const family = (await gate.read(readFamily, await studentOf(gate, step))).map(({ id }) => id);
    return gate.write(createPayment, step.family ? family : family.slice(0, 1), step);
  },
  examPaper: playExamPaper,
  deleteReceipt: (gate, step) => gate.write(deletePayment, step.receipt),
  pastDue: async (gate, step) => gate.write(createPastDue, await studentOf(gate, step), step),
  editMonth: async (gate, step) => gate.write(updateDueAmount, await dueOf(gate, step), step),
  waive: async (gate, step) => gate.write(waiveDue, await dueOf(gate, step), step),
  unwaive: async (gate, step) => gate.write(undoWaiver, await dueOf(gate, step)),
  charge: async (gate, step) => gate.write(createCharge, [await studentOf(gate, step)], step),
  waiveClass: async (gate, step) =>
    gate.write(waiveClassMonth, {
      ...step,
      classId: await idNamed(gate, 'ClassGroup', step.class),
    }),
  removeFuture: (gate) => gate.write(deleteFutureFees),
  ...TEACHER_STEPS,
  refund: async (gate, step) => gate.write(createRefund, await studentOf(gate, step), step),
};

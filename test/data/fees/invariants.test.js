// What holds after any history at all.
import * as fc from 'fast-check';
import { replayHistory } from '../../../dev/replay/history.js';
import { dueOf } from '../../../dev/replay/lookups.js';
import { STEPS } from '../../../dev/replay/steps.js';
import { moveToClass, readClassPage } from '../../../src/data/classes/classActions.js';
import { readEnrolledIds } from '../../../src/data/classes/classes.js';
import { catchUpBilling, confirmDate, deleteFutureFees } from '../../../src/data/fees/clock.js';
import { deleteDue } from '../../../src/data/fees/dues.js';
import { waiveClassMonth } from '../../../src/data/fees/waivers.js';
import { readHome } from '../../../src/data/home/home.js';
import { readCollection } from '../../../src/data/payments/collection.js';
import { correctPayment } from '../../../src/data/payments/corrections.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readReceipt } from '../../../src/data/payments/receipts.js';
import { deleteRefund } from '../../../src/data/payments/refunds.js';
import { readStudentsInFigure } from '../../../src/data/reports/figures.js';
import { deleteStudent } from '../../../src/data/students/deleteStudent.js';
import { readFamilyDues } from '../../../src/data/students/families.js';
import { searchStudents } from '../../../src/data/students/studentList.js';
import { findLedgerErrors } from '../../../src/db/ledgerChecks.js';
import { sumBy } from '../../../src/lib/lists.js';
import { previewPayment } from '../../../src/rules/allocation.js';
import { monthSpan, shiftDay } from '../../../src/rules/days.js';
import { balanceStatus } from '../../../src/rules/fees.js';
import { Refusal } from '../../../src/rules/refusal.js';
import { databaseAfter, everyRow } from '../../support/academy.js';
import { OTHER_STEPS, histories } from '../../support/histories.js';
import { referenceLedgers } from '../../support/referenceLedger.js';

const seed = Number(process.env.SEED ?? 2027);

const classA = async (gate, step) => ({
  ...step,
  classId: 1,
  toClassId: 2,
  studentIds: await gate.read(readEnrolledIds, 1),
});

const ACTS = {
  ...STEPS,
  correct: (gate, step) => gate.write(correctPayment, step.receipt, step),
  deleteDue: async (gate, step) => gate.write(deleteDue, await dueOf(gate, step)),
  deleteRefund: (gate, step) => gate.write(deleteRefund, step.id),
  waiveClass: async (gate, step) => gate.write(waiveClassMonth, await classA(gate, step)),
  moveClass: async (gate, step) => gate.write(moveToClass, await classA(gate, step)),
  erase: (gate, step) => gate.write(deleteStudent, step.id),
  async clockBack(gate, step) {
    gate.today = shiftDay(step.on, -40);
    await gate.write(confirmDate);
    if (step.remove) await gate.write(deleteFutureFees);
    gate.today = step.on;
    await gate.write(confirmDate);
  },
};

async function playChecking(steps) {
  const gate = await databaseAfter([{ on: steps[0].on, do: 'open' }]);
  for (const step of steps) {
    gate.today = step.on;
    await gate.write(confirmDate);
    const before = JSON.stringify(await gate.read(everyRow));
    const error = await ACTS[step.do](gate, step).then(
      () => null,
      (thrown) => thrown,
    );
    if (error && !(error instanceof Refusal)) throw error;
    if (error) expect(JSON.stringify(await gate.read(everyRow))).toBe(before);
    expect(await gate.read(findLedgerErrors)).toEqual([]);
  }
  return gate;
}

async function billingTwiceChangesNothing(gate) {
  const before = await gate.read(everyRow);
  await gate.write(catchUpBilling);
  expect(await gate.read(everyRow)).toEqual(before);
}

async function everyFigureIsItsList(gate) {
  const { figures, overdueCount } = await gate.read(readHome);
  const { month, due, outstanding, collected, refunded, forOtherMonths, paidInOtherMonths } =
    figures;
  for (const figure of ['due', 'outstanding', 'arrears']) {
    const { students } = await gate.read(readStudentsInFigure, { figure, month });
    expect(sumBy(students, ({ part }) => part)).toBe(figures[figure]);
  }
  const [first, last] = monthSpan(month);
  const { total, byMethod, entries } = await gate.read(readCollection, { first, last });
  expect([
    total,
    sumBy(Object.values(byMethod), Number),
    sumBy(entries, ({ amount }) => amount),
  ]).toEqual([collected, collected, collected]);

  const { own } = await gate.connection.first(
    `SELECT total(a.amount) AS own FROM Allocation a JOIN Payment p ON p.id = a.paymentId
     JOIN FeeMonth f ON f.id = a.feeMonthId WHERE f.month = $month AND p.date LIKE $month || '%'`,
    { month },
  );
  expect([forOtherMonths, paidInOtherMonths]).toEqual([
    collected + refunded - own,
    due - outstanding - own,
  ]);

  const { students, counts } = await gate.read(searchStudents);
  expect(overdueCount).toBe(counts.overdue);
  for (const chip of ['pending', 'paid', 'overdue']) {
    const expected = students.filter((student) => balanceStatus(student) === chip);
    expect((await gate.read(searchStudents, { chip })).students).toEqual(expected);
    expect(counts[chip]).toBe(expected.length);
  }
  for (const classId of [1, 2]) {
    const page = await gate.read(readClassPage, classId);
    expect(page.classGroup.headcount).toBe(page.students.length);
  }
}

async function thePreviewIsWhatGetsSaved(gate) {
  const payer = await gate.connection.first('SELECT max(id) AS id FROM Student');
  const before = await gate.read(readFamilyDues, payer.id);
  const preview = previewPayment(430_000, before.family, before.dues);
  const receiptNo = await gate.write(
    createPayment,
    before.family.map(({ id }) => id),
    { amount: 4300 },
  );
  const after = await gate.read(readFamilyDues, payer.id);

  expect((await gate.read(readReceipt, receiptNo)).parts).toMatchObject(preview);
  const left = (due) => after.dues.find(({ id }) => id === due.id)?.unpaid ?? 0;
  const saved = after.family.map(({ id, owes, credit }) => ({
    balance: owes,
    credit,
    lines: before.dues
      .filter((due) => due.studentId === id && left(due) !== due.unpaid)
      .map((due) => ({ month: due.month, amount: due.unpaid - left(due), left: left(due) })),
  }));
  expect(preview).toMatchObject(saved);
}

test('the ledger balances after every step, and its figures agree at the end', () =>
  fc.assert(
    fc.asyncProperty(histories(OTHER_STEPS), async ({ steps }) => {
      const gate = await playChecking(steps);
      await billingTwiceChangesNothing(gate);
      await everyFigureIsItsList(gate);
      await thePreviewIsWhatGetsSaved(gate);
      await gate.close();
    }),
    { seed, numRuns: 80 },
  ));

test('the app and a clerk working on paper close the books alike', () =>
  fc.assert(
    fc.asyncProperty(histories(), async (history) => {
      expect(await replayHistory(history)).toEqual(referenceLedgers(history));
    }),
    { seed, numRuns: 150 },
  ));

// What holds after any history at all.
import * as fc from 'fast-check';
import { replayHistory } from '../../../dev/replay/history.js';
import { STEPS, dueOf } from '../../../dev/replay/steps.js';
import {
  moveToClass,
  readClassPage,
  waiveClassMonth,
} from '../../../src/data/classes/classActions.js';
import { readEnrolledIds } from '../../../src/data/classes/classes.js';
import { catchUp, confirmDate, removeFutureFees } from '../../../src/data/fees/billing.js';
import { removeDue } from '../../../src/data/fees/dues.js';
import { findImbalances } from '../../../src/data/fees/ledgerChecks.js';
import { readHome } from '../../../src/data/home/home.js';
import { readCollection } from '../../../src/data/payments/collection.js';
import { correctPayment, takePayment } from '../../../src/data/payments/payments.js';
import { readReceipt } from '../../../src/data/payments/receipts.js';
import { removeRefund } from '../../../src/data/payments/refunds.js';
import { readStudentsBehind } from '../../../src/data/reports/figures.js';
import { readFamilyDues } from '../../../src/data/students/families.js';
import { searchStudents } from '../../../src/data/students/studentList.js';
import { eraseStudent } from '../../../src/data/students/students.js';
import { sumOf } from '../../../src/lib/lists.js';
import { planPayment } from '../../../src/rules/allocation.js';
import { monthSpan, shiftDay } from '../../../src/rules/days.js';
import { standingOf } from '../../../src/rules/fees.js';
import { Refusal } from '../../../src/rules/refusal.js';
import { booksAfter, everyRow } from '../../support/academy.js';
import { OTHER_STEPS, histories } from '../../support/histories.js';
import { workOnPaper } from '../../support/referenceLedger.js';

const seed = Number(process.env.SEED ?? 2027);

const classA = async (db, step) => ({
  ...step,
  classId: 1,
  toClassId: 2,
  studentIds: await readEnrolledIds(db, 1),
});

const ACTS = {
  ...STEPS,
  correct: (db, step) => correctPayment(db, step.receipt, step),
  deleteDue: async (db, step) => removeDue(db, await dueOf(db, step)),
  deleteRefund: (db, step) => removeRefund(db, step.id),
  waiveClass: async (db, step) => waiveClassMonth(db, await classA(db, step)),
  moveClass: async (db, step) => moveToClass(db, await classA(db, step)),
  erase: (db, step) => eraseStudent(db, step.id),
  async clockBack(db, step) {
    const earlier = { ...db, today: shiftDay(db.today, -40) };
    await catchUp(earlier);
    if (step.remove) await removeFutureFees(earlier);
    await catchUp(db);
  },
};

async function playChecking(steps) {
  const desk = await booksAfter([{ on: steps[0].on, do: 'open' }]);
  for (const step of steps) {
    desk.today = step.on;
    await desk.write(confirmDate);
    const before = JSON.stringify(await desk.read(everyRow));
    const error = await desk.write(ACTS[step.do], step).then(
      () => null,
      (thrown) => thrown,
    );
    if (error && !(error instanceof Refusal)) throw error;
    if (error) expect(JSON.stringify(await desk.read(everyRow))).toBe(before);
    expect(await desk.read(findImbalances)).toEqual([]);
  }
  return desk;
}

async function billingTwiceChangesNothing(desk) {
  const before = await desk.read(everyRow);
  await desk.write(catchUp);
  expect(await desk.read(everyRow)).toEqual(before);
}

async function everyFigureIsItsList(desk) {
  const { figures, overdueCount } = await desk.read(readHome);
  const { month, due, outstanding, collected, refunded, forOtherMonths, paidInOtherMonths } =
    figures;
  for (const figure of ['due', 'outstanding', 'arrears']) {
    const { students } = await desk.read(readStudentsBehind, { figure, month });
    expect(sumOf(students, ({ part }) => part)).toBe(figures[figure]);
  }
  const [first, last] = monthSpan(month);
  const { total, byMethod, entries } = await desk.read(readCollection, { first, last });
  expect([
    total,
    sumOf(Object.values(byMethod), Number),
    sumOf(entries, ({ amount }) => amount),
  ]).toEqual([collected, collected, collected]);

  const { own } = await desk.store.first(
    `SELECT total(a.amount) AS own FROM Allocation a JOIN Payment p ON p.id = a.paymentId
     JOIN FeeMonth f ON f.id = a.feeMonthId WHERE f.month = $month AND p.date LIKE $month || '%'`,
    { month },
  );
  expect([forOtherMonths, paidInOtherMonths]).toEqual([
    collected + refunded - own,
    due - outstanding - own,
  ]);

  const { students, counts } = await desk.read(searchStudents);
  expect(overdueCount).toBe(counts.overdue);
  for (const chip of ['pending', 'paid', 'overdue']) {
    const expected = students.filter((student) => standingOf(student) === chip);
    expect((await desk.read(searchStudents, { chip })).students).toEqual(expected);
    expect(counts[chip]).toBe(expected.length);
  }
  for (const classId of [1, 2]) {
    const page = await desk.read(readClassPage, classId);
    expect(page.group.headcount).toBe(page.students.length);
  }
}

async function thePreviewIsWhatGetsSaved(desk) {
  const payer = await desk.store.first('SELECT max(id) AS id FROM Student');
  const before = await desk.read(readFamilyDues, payer.id);
  const preview = planPayment(430_000, before.family, before.dues);
  const receiptNo = await desk.write(
    takePayment,
    before.family.map(({ id }) => id),
    { amount: 4300 },
  );
  const after = await desk.read(readFamilyDues, payer.id);

  expect((await desk.read(readReceipt, receiptNo)).parts).toMatchObject(preview);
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
      const desk = await playChecking(steps);
      await billingTwiceChangesNothing(desk);
      await everyFigureIsItsList(desk);
      await thePreviewIsWhatGetsSaved(desk);
      await desk.close();
    }),
    { seed, numRuns: 80 },
  ));

test('the app and a clerk working on paper close the books alike', () =>
  fc.assert(
    fc.asyncProperty(histories(), async (history) => {
      expect(await replayHistory(history)).toEqual(workOnPaper(history));
    }),
    { seed, numRuns: 150 },
  ));

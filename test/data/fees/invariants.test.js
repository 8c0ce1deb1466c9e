// What holds after any history at all.
import * as fc from 'fast-check';
import { describeLedgers, playHistory } from '../../../dev/replay/history.js';
import { STEPS } from '../../../dev/replay/steps.js';
import { seededRandom } from '../../../dev/sample/random.js';
import { readClassPage } from '../../../src/data/classes/classActions.js';
import { readClasses } from '../../../src/data/classes/classes.js';
import { undoChanges } from '../../../src/data/fees/changeTracking.js';
import { catchUpBilling, confirmDate, deleteFutureFees } from '../../../src/data/fees/clock.js';
import { readAcademyHistory } from '../../../src/data/history/history.js';
import { readHome } from '../../../src/data/home/home.js';
import { readCollection } from '../../../src/data/payments/collection.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readReceipt } from '../../../src/data/payments/receipts.js';
import { DUE_FIGURES, readStudentsInFigure } from '../../../src/data/reports/figures.js';
import { readAcademy } from '../../../src/data/settings/academy.js';
import { readFamilyDues } from '../../../src/data/students/families.js';
import { searchStudents } from '../../../src/data/students/studentList.js';
import { findLedgerErrors } from '../../../src/db/ledgerChecks.js';
import { describeHistory } from '../../../src/i18n/historyText.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { sumBy } from '../../../src/lib/lists.js';
import { previewPayment } from '../../../src/rules/allocation.js';
import { dateJump } from '../../../src/rules/clock.js';
import { monthSpan, shiftDay } from '../../../src/rules/days.js';
import { balanceStatus } from '../../../src/rules/fees.js';
import { Refusal } from '../../../src/rules/refusal.js';
import { everyRow } from '../../support/academy.js';
import { histories, seededRuns } from '../../support/histories.js';
import { openOn } from '../../support/ledgers.js';
import { referenceLedgers } from '../../support/referenceLedger.js';
import { SHEET_KINDS, UNDOABLE_KINDS, drawSheetWrite } from '../../support/sheetWrites.js';

// These steps pick a row from the ledger on screen, so the app has been opened before them.
const ON_A_ROW = ['editMonth', 'waive', 'unwaive'];

/** Checks `property(gate, random)` on the databases that `count` random histories leave. */
function afterAnyHistory(count, property) {
  return fc.assert(
    fc.asyncProperty(histories(40), fc.noShrink(fc.nat()), async (history, seed) => {
      const { gate } = await playHistory(history);
      await property(gate, seededRandom(seed));
      await gate.close();
    }),
    seededRuns(count),
  );
}

function outcomeOf(promise) {
  return promise.then(
    (result) => ({ result }),
    (error) => (error instanceof Refusal ? { refusal: error.code } : Promise.reject(error)),
  );
}

async function storedText(gate) {
  return JSON.stringify(await gate.read(everyRow));
}

async function expectSoundLedger(gate) {
  expect(await gate.read(findLedgerErrors)).toEqual([]);
  const all = (sql) => gate.connection.all(sql);
  expect(await all('SELECT * FROM ClassPaid WHERE paid != 0')).toEqual(
    await all(
      'SELECT classId, month, sum(paid) AS paid FROM ClassFee GROUP BY classId, month HAVING sum(paid) != 0',
    ),
  );
  expect(
    await all(
      'SELECT feeMonthId AS id, sum(due) AS due, sum(paid) AS paid FROM ClassFee GROUP BY feeMonthId ORDER BY id',
    ),
  ).toEqual(
    await all(
      `SELECT id, iif(waived, paid, amount) AS due, paid FROM FeeMonth
       WHERE id IN (SELECT feeMonthId FROM FeePart) ORDER BY id`,
    ),
  );
}

test('each step bills for itself and leaves the ledger sound, and a refused one changes nothing', () =>
  fc.assert(
    fc.asyncProperty(histories(), async (history) => {
      const { gate } = await playHistory({
        ...history,
        steps: [{ on: history.steps[0].on, do: 'open' }],
      });
      for (const step of history.steps) {
        gate.today = step.on ?? gate.today;
        const { lastUsedOn } = await gate.read(readAcademy);
        if (dateJump(lastUsedOn, gate.today) || ON_A_ROW.includes(step.do))
          await gate.write(confirmDate);

        const before = await storedText(gate);
        const { refusal } = await outcomeOf(STEPS[step.do](gate, step));
        const after = await storedText(gate);
        await gate.write(catchUpBilling);
        expect(after).toBe(refusal ? before : await storedText(gate));
        await expectSoundLedger(gate);
      }
      expect(referenceLedgers(history)).toMatchObject(await gate.read(describeLedgers));
      await gate.close();
    }),
    seededRuns(25),
  ));

test('every figure is the sum of the list behind it', () =>
  afterAnyHistory(30, async (gate) => {
    const { figures, overdueCount, collectedToday } = await gate.read(readHome);
    const { month, collected } = figures;
    for (const figure of DUE_FIGURES) {
      const { students } = await gate.read(readStudentsInFigure, { figure, month });
      expect(sumBy(students, ({ part }) => part)).toBe(figures[figure]);
    }
    for (const [[first, last], expected] of [
      [monthSpan(month), collected],
      [[gate.today, gate.today], collectedToday],
    ]) {
      const { total, byMethod, entries } = await gate.read(readCollection, { first, last });
      expect([
        total,
        sumBy(Object.values(byMethod), Number),
        sumBy(entries, ({ amount }) => amount),
      ]).toEqual([expected, expected, expected]);
    }

    const { students, counts } = await gate.read(searchStudents);
    expect(overdueCount).toBe(counts.overdue);
    for (const chip of ['pending', 'paid', 'overdue']) {
      const expected = students.filter((student) => balanceStatus(student) === chip);
      expect((await gate.read(searchStudents, { chip })).students).toEqual(expected);
      expect(counts[chip]).toBe(expected.length);
    }
  }));

test('the class pages and "no class" add up to the academy', () =>
  afterAnyHistory(20, async (gate) => {
    const { figures } = await gate.read(readHome);
    const totals = await gate.connection.all(
      `SELECT iif(waived, paid, amount) AS due, paid FROM FeeMonth
       WHERE month = ? AND id NOT IN (SELECT feeMonthId FROM FeePart)`,
      [figures.month],
    );
    for (const { id } of await gate.read(readClasses)) {
      const page = await gate.read(readClassPage, id);
      expect(page.classGroup.headcount).toBe(page.students.length);
      totals.push(page.totals);
    }
    expect(figures).toMatchObject({
      due: sumBy(totals, ({ due }) => due),
      paid: sumBy(totals, ({ paid }) => paid),
    });
  }));

test('the clock set back and forward again changes nothing billed, owed or in credit', () =>
  afterAnyHistory(40, async (gate, { pick }) => {
    const readBalances = async () => ({
      students: Object.values((await gate.read(describeLedgers)).students).map(
        ({ owes, credit }) => ({ owes, credit }),
      ),
      billed: await gate.connection.all(
        `SELECT studentId, month, place, f.amount, waived, classId, p.amount AS part
         FROM FeeMonth f LEFT JOIN FeePart p ON feeMonthId = id ORDER BY studentId, month, place, classId`,
      ),
    });
    const { latest } = await gate.connection.first(
      `SELECT max(?, coalesce(max(month), '') || '-01') AS latest FROM FeeMonth`,
      [gate.today],
    );
    const today = shiftDay(latest, pick([0, 40]));
    await openOn(gate, today);
    const before = await readBalances();

    await openOn(gate, shiftDay(today, pick([-42, -100, -4000])));
    await gate.write(deleteFutureFees);
    await expectSoundLedger(gate);
    await openOn(gate, today);
    expect(await readBalances()).toEqual(before);
  }));

test('a payment does what its preview showed', () =>
  afterAnyHistory(20, async (gate) => {
    const before = await gate.read(readFamilyDues, 2);
    const preview = previewPayment(430_000, before.family, before.dues);
    const receiptNo = await gate.write(
      createPayment,
      before.family.map(({ id }) => id),
      { amount: 4300 },
    );
    const after = await gate.read(readFamilyDues, 2);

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
  }));

function withoutUndo({ result, refusal }) {
  return { refusal, result: result?.undo ? { ...result, undo: undefined } : result };
}

test('a sheet’s preview stores nothing and equals its save, which the history can put in words', async () => {
  const saved = new Set();
  const locales = ['en', 'ur'].map((language) =>
    createLocale(language, { currency: 'Rs', walletA: 'JazzCash', walletB: 'Easypaisa' }),
  );
  await afterAnyHistory(25, async (gate, random) => {
    for (const kind of SHEET_KINDS) {
      const write = await drawSheetWrite(gate, kind, random);
      if (!write) continue;
      const before = await storedText(gate);
      const preview = await outcomeOf(gate.preview(...write));
      expect(await storedText(gate)).toBe(before);
      const outcome = await outcomeOf(gate.write(...write));
      // Only the save keeps the rows that Undo needs.
      expect(withoutUndo(outcome)).toEqual(withoutUndo(preview));
      await expectSoundLedger(gate);
      if (!preview.refusal) saved.add(kind);
    }
    const entries = (await gate.read(readAcademyHistory)).flat();
    const words = locales.flatMap((locale) =>
      entries.map((entry) => describeHistory(entry, locale)),
    );
    expect(JSON.stringify(words)).not.toMatch(/{{|history\.|undefined|NaN|\(\)|  /);
  });
  expect(saved).toEqual(new Set(SHEET_KINDS));
});

test('Undo puts back every row', async () => {
  // The history and the id counters go on, and a class's paid total may be left as a 0.
  async function readRecords(gate) {
    const { Correction, sqlite_sequence: counters, ...rows } = await gate.read(everyRow);
    return {
      ...rows,
      Student: rows.Student.map(({ updatedAt, ...student }) => student),
      ClassPaid: rows.ClassPaid.filter(({ paid }) => paid !== 0),
    };
  }

  const undone = new Set();
  await afterAnyHistory(25, async (gate, random) => {
    for (const kind of UNDOABLE_KINDS) {
      const write = await drawSheetWrite(gate, kind, random);
      if (!write) continue;
      const before = await readRecords(gate);
      await gate.write(undoChanges, (await gate.write(...write)).undo);
      expect(await readRecords(gate)).toEqual(before);
      undone.add(kind);
      await gate.write(...write);
    }
  });
  expect(undone).toEqual(new Set(UNDOABLE_KINDS));
});

// Saving an imported spreadsheet, by the same operations that admit, bill and take payment by hand.
import { defineLongWrite } from '../../db/jobs.js';
import { groupBy } from '../../lib/lists.js';
import { ignoreProgress, inBatches, progressRange } from '../../lib/progress.js';
import { previewPayment } from '../../rules/allocation.js';
import { DEFAULT_TIMETABLE } from '../../rules/classes.js';
import { laterOf, monthOf, parsePastDay, shiftMonth } from '../../rules/days.js';
import { graceStart } from '../../rules/fees.js';
import { findNewStudents } from '../../rules/import/newStudents.js';
import { planImport } from '../../rules/import/plan.js';
import { oneOf, parseInput } from '../../rules/inputs.js';
import { PAYMENT_METHODS } from '../../rules/payments.js';
import { Refusal } from '../../rules/refusal.js';
import { LONGEST_NOTES, studentFormValues } from '../../rules/students.js';
import { createClassGroup, readClasses } from '../classes/classes.js';
import { createDues } from '../fees/billing.js';
import { readOpenDues } from '../fees/credit.js';
import { addHistory } from '../history/history.js';
import { createReceipts } from '../payments/payments.js';
import { readAcademy } from '../settings/academy.js';
import { STUDENT_SQL } from '../students/studentList.js';
import { createStudents, readPlacesLeft } from '../students/students.js';
import { createImportRecord } from './imports.js';

/** All that reading, matching and planning a spreadsheet need to know of the academy. */
export async function readAcademyForImport(db) {
  const { country, currency, feeDayFromJoining } = await readAcademy(db);
  const students = await db.all(
    `SELECT id, name, fatherName AS father, phone, phoneKey, rollNo AS roll,
       ${STUDENT_SQL.classNames} AS classes, coalesce(sources, '[]') AS sources
     FROM Student s LEFT JOIN ImportedStudent ON studentId = id`,
  );
  return {
    today: db.today,
    country,
    currency,
    feeDayFromJoining,
    classes: await readClasses(db),
    students: students.map(({ classes, sources, ...student }) => ({
      ...student,
      classes: JSON.parse(classes),
      sources: JSON.parse(sources),
    })),
    placesLeft: await readPlacesLeft(db),
  };
}

/**
 * Plans again from the `rows` and the owner's `choices`, so that saving twice adds no one. Gives
 * the import's `id` and the `count` of students added.
 */
export const saveImport = defineLongWrite(
  'owner',
  async (db, rows, choices, report = ignoreProgress) => {
    const academy = await readAcademyForImport(db);
    const { newStudents, questions } = findNewStudents(rows, academy, choices);
    if (choices.includesThisMonth === null || questions.some(({ answer }) => !answer))
      throw new Refusal('importUnanswered');
    await report(0.1);
    const plan = planImport(newStudents, academy, choices);
    if (plan.students.length === 0) return { id: null, count: 0 };
    const classIds = new Map(academy.classes.map(({ name, id }) => [name, id]));
    for (const { name, typedFee } of plan.newClasses)
      classIds.set(
        name,
        await createClassGroup(db, { ...DEFAULT_TIMETABLE, name, monthlyFee: typedFee }),
      );

    const saved = await inBatches(plan.students, progressRange(report, 0.1, 1), async (batch) => {
      const ids = await createStudents(
        db,
        batch.map((student) => ({
          ...admissionOf(student, classIds, choices),
          billFrom: plan.billFrom,
        })),
      );
      const students = batch.map((student, at) => ({ ...student, id: ids[at] }));
      await createDues(
        db,
        students.flatMap((student) => openingDues(student, plan)),
      );
      await createAdvances(
        db,
        students.filter(({ advance }) => advance > 0),
        choices,
      );
      return students;
    });
    await addHistory(db, [
      { kind: 'imported', count: saved.length, before: 0, after: plan.figures.owed },
    ]);
    const id = await createImportRecord(
      db,
      saved,
      plan.newClasses.map(({ name }) => classIds.get(name)),
    );
    return { id, count: saved.length };
  },
);

/** The rows' own notes, any cell that was not read in full, and the unused columns if they are kept. */
function notesOf({ rows, phones }, { keepsExtras }) {
  const lines = rows.flatMap(({ typed, unread, extras }) => [
    typed.notes,
    ...unread.map(({ field }) => typed[field]),
    ...[typed.phone, typed.phone2].filter(
      (cell) => phones.length > 2 || /\d.*[a-zء-ے]{2}/i.test(cell),
    ),
    ...(keepsExtras ? extras.map((extra) => extra.filter(Boolean).join(': ')) : []),
  ]);
  return [...new Set(lines.filter(Boolean))].join('\n').slice(0, LONGEST_NOTES);
}

function admissionOf(student, classIds, choices) {
  const { name, father, phones, roll, classes, terms, feeDay, joinDate, left } = student;
  const typed = studentFormValues({
    ...terms,
    name,
    fatherName: father,
    phone: phones[0]?.phone,
    phone2: phones[1]?.phone,
    rollNo: roll,
    classIds: classes.map((className) => classIds.get(className)),
    feeDay,
    joinDate,
    notes: notesOf(student, choices),
  });
  return { ...typed, left };
}

/**
 * The previous balance is last month's, or stands beside this month's fee for a student who has only
 * just joined. This month's fee is among them only where billing, which starts next month, won't raise it.
 */
function openingDues({ id: studentId, previous, thisMonth, joinDate }, { month, billFrom }) {
  const due = (dueMonth, amount, carried) => ({
    studentId,
    month: dueMonth,
    amount,
    carried,
    place: dueMonth === month ? carried : 0,
    source: dueMonth === month ? 'manual' : 'past_due',
    graceFrom: graceStart(dueMonth, joinDate),
  });
  return [
    due(laterOf(shiftMonth(month, -1), monthOf(joinDate)), previous, 1),
    due(month, billFrom > month ? thisMonth : 0, 0),
  ].filter(({ amount }) => amount > 0);
}

async function createAdvances(db, students, { advanceMethod, advanceDate }) {
  if (students.length === 0) return;
  const method = parseInput(oneOf(PAYMENT_METHODS), advanceMethod);
  const date = parsePastDay(advanceDate, db.today);
  const open = await readOpenDues(
    db,
    students.map(({ id }) => id),
  );
  const dues = groupBy(open, (due) => due.studentId);
  await createReceipts(
    db,
    students.map(({ id, advance }) => ({
      parts: previewPayment(advance, [{ id, credit: 0 }], dues.get(id) ?? []),
      method,
      date,
      note: null,
    })),
  );
}

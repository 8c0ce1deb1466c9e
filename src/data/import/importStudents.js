// Saving an imported spreadsheet, by the same operations that admit, bill and take payment by hand.
import { defineLongWrite } from '../../db/jobs.js';
import { groupBy } from '../../lib/lists.js';
import { ignoreProgress, inBatches } from '../../lib/progress.js';
import { previewPayment } from '../../rules/allocation.js';
import { DEFAULT_TIMETABLE } from '../../rules/classes.js';
import { dayInMonth, parsePastDay, shiftMonth } from '../../rules/days.js';
import { graceStart } from '../../rules/fees.js';
import { findNewStudents } from '../../rules/import/newStudents.js';
import { planImport } from '../../rules/import/plan.js';
import { oneOf, parseInput } from '../../rules/inputs.js';
import { PAYMENT_METHODS } from '../../rules/payments.js';
import { Refusal } from '../../rules/refusal.js';
import { studentFormValues } from '../../rules/students.js';
import { createClassGroup, readClasses } from '../classes/classes.js';
import { createDues } from '../fees/billing.js';
import { readOpenDues } from '../fees/credit.js';
import { createReceipts } from '../payments/payments.js';
import { readAcademy } from '../settings/academy.js';
import { STUDENT_SQL } from '../students/studentList.js';
import { createStudents, readPlacesLeft } from '../students/students.js';

/** All that reading, matching and planning a spreadsheet need to know of the academy. */
export async function readAcademyForImport(db) {
  const { country, currency } = await readAcademy(db);
  const students = await db.all(
    `SELECT id, name, fatherName AS father, phone, phoneKey, rollNo AS roll,
       ${STUDENT_SQL.classNames} AS classes
     FROM Student s`,
  );
  return {
    today: db.today,
    country,
    currency,
    classes: await readClasses(db),
    students: students.map((student) => ({ ...student, classes: JSON.parse(student.classes) })),
    placesLeft: await readPlacesLeft(db),
  };
}

/**
 * Plans again from the `rows` and the owner's `choices`, so that saving twice adds no one. Gives
 * the number of students added.
 */
export const saveImport = defineLongWrite(async (db, rows, choices, report = ignoreProgress) => {
  const academy = await readAcademyForImport(db);
  const { newStudents, questions } = findNewStudents(rows, academy, choices);
  if (choices.includesThisMonth === null || questions.some(({ answer }) => !answer)) {
    throw new Refusal('importUnanswered');
  }
  const plan = planImport(newStudents, academy, choices);
  const classIds = new Map(academy.classes.map(({ name, id }) => [name, id]));
  for (const { name, typedFee } of plan.newClasses) {
    classIds.set(
      name,
      await createClassGroup(db, { ...DEFAULT_TIMETABLE, name, monthlyFee: typedFee }),
    );
  }

  async function saveBatch(batch) {
    const ids = await createStudents(
      db,
      batch.map((student) => asAdmission(student, classIds, plan)),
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
    return ids;
  }
  return (await inBatches(plan.students, report, saveBatch)).length;
});

function asAdmission(student, classIds, { billFrom }) {
  const { name, father, phone, roll, classes, discount, joinDate, notes, left } = student;
  const typed = studentFormValues({
    ...discount,
    name,
    fatherName: father,
    phone,
    rollNo: roll,
    classIds: classes.map((className) => classIds.get(className)),
    joinDate,
    notes,
  });
  return { ...typed, billFrom, left };
}

/** This month's row is among them only where billing, which starts next month, won't raise it. */
function openingDues({ id: studentId, previous, thisMonth, joinDate }, { month, billFrom }) {
  const lastMonth = shiftMonth(month, -1);
  return [
    {
      studentId,
      month: lastMonth,
      amount: previous,
      source: 'past_due',
      carried: 1,
      graceFrom: dayInMonth(lastMonth, 1),
    },
    {
      studentId,
      month,
      amount: billFrom > month ? thisMonth : 0,
      source: 'manual',
      carried: 0,
      graceFrom: graceStart(month, joinDate),
    },
  ].filter(({ amount }) => amount > 0);
}

async function createAdvances(db, students, { advanceMethod, advanceDate }) {
  if (students.length === 0) return;
  const method = parseInput(oneOf(PAYMENT_METHODS), advanceMethod);
  const date = parsePastDay(advanceDate, db.today);
  const dues = groupBy(
    await readOpenDues(
      db,
      students.map(({ id }) => id),
    ),
    (due) => due.studentId,
  );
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

// A home tutor's database, and a short way to read what a student was billed.
import { selectDues } from '../../src/data/fees/dueChanges.js';
import { updateAcademy } from '../../src/data/settings/academy.js';
import { MINOR } from '../../src/rules/money.js';
import { aStudent, databaseAfter } from './academy.js';

export const aTutoredStudent = (name, more) => aStudent(name, { classes: [], fee: 3000, ...more });

export async function tutorDatabase(steps) {
  const gate = await databaseAfter(steps);
  await gate.write(updateAcademy, { tutoring: true, feeDayFromJoining: true });
  return gate;
}

/** The student's dues, oldest first, as "2027-03 2000", with any name and waiver. */
export async function readBilledLines(db, studentId) {
  const dues = await selectDues(db, 'studentId = ?', [studentId]);
  return dues.map(({ month, name, amount, waived }) =>
    [month, name, String(amount / MINOR), waived && 'waived'].filter(Boolean).join(' '),
  );
}

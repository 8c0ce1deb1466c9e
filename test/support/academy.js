// Databases to start a test from, written in the steps that `npm run replay` takes.
import { openNodeDatabase } from '../../dev/nodeDatabase.js';
import { playHistory } from '../../dev/replay/history.js';
import { fillSampleAcademy } from '../../dev/sample/academy.js';

/** A Wednesday, inside the grace of fee day 5 with 10 days. */
export const TODAY = '2027-03-10';

export const aClass = (name = 'A', fee = 2000) => ({ do: 'addClass', class: name, fee });
export const aStudent = (student, more) => ({ do: 'addStudent', student, classes: ['A'], ...more });
export const aPayment = (student, amount, more) => ({ do: 'pay', student, amount, ...more });

/** "Student 001" onwards, in class A. */
export function manyStudents(count, more) {
  return Array.from({ length: count }, (_, index) =>
    aStudent(`Student ${String(index + 1).padStart(3, '0')}`, more),
  );
}

/** A gate on TODAY, or on the last step's day. Ids count from 1 in the order added. */
export async function databaseAfter(steps, connection = undefined) {
  const academy = { name: 'Roshni Academy', feeDay: 5, graceDays: 10 };
  const opening = { on: steps[0]?.on ?? TODAY, do: 'open' };
  const { gate, refused } = await playHistory({ academy, steps: [opening, ...steps] }, connection);
  if (refused.length > 0) throw new Error(`Step ${refused[0] - 1} of the set-up was refused`);
  return gate;
}

export async function sampleDatabase(options, connection = undefined) {
  const gate = await openNodeDatabase({ today: TODAY, connection });
  await gate.write(fillSampleAcademy, { students: 78, months: 6, ...options });
  return gate;
}

/** Every row of every table, for showing that nothing changed. */
export async function everyRow(db) {
  const tables = await db.all(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`);
  const rows = {};
  for (const { name } of tables) rows[name] = await db.all(`SELECT * FROM ${name}`);
  return rows;
}

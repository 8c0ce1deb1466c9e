// Reading a test academy's ledgers, in the whole units and lines that `npm run replay` prints.
import { describeLedgers } from '../../dev/replay/history.js';
import { confirmDate } from '../../src/data/fees/clock.js';

export async function accountOf(gate, name = 'Ali') {
  return (await gate.read(describeLedgers)).students[name];
}

export async function linesOf(gate, name = 'Ali') {
  return (await accountOf(gate, name)).lines;
}

/** Opens the app on `day`, with the date confirmed. */
export function openOn(gate, day, options = undefined) {
  gate.today = day;
  return gate.write(confirmDate, options);
}

/** Each class's part of each fee, as "Ali 2027-03 Maths 500/2000". */
export async function classPartsOf({ connection }) {
  const rows = await connection.all(
    `SELECT format('%s %s %s %d/%d', s.name, month, c.name, paid / 100, due / 100) AS line
     FROM ClassFee JOIN Student s ON s.id = studentId JOIN ClassGroup c ON c.id = classId
     ORDER BY studentId, month, classId`,
  );
  return rows.map(({ line }) => line);
}

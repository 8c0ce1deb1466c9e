// The academy's own record: its name, fee settings and receipt counter.
import { v4 as uuid } from 'uuid';
import { insertRows, updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { academySchema, onboardingSchema } from '../../rules/academy.js';
import { NO_CLASS_ID } from '../../rules/classes.js';
import { parseInput } from '../../rules/inputs.js';
import { internationalPhone } from '../../rules/phones.js';

/** Null until onboarding is done. */
export function readAcademy(db) {
  return db.first('SELECT * FROM Academy');
}

/** A tutor starts with fees due on each student's joining day. */
export const createAcademy = defineWrite('desk', async (db, typed) => {
  const academy = parseInput(onboardingSchema, typed);
  await insertRows(db, 'Academy', [
    {
      ...academy,
      id: 1,
      uuid: uuid(),
      feeDayFromJoining: academy.tutoring,
      lastUsedOn: db.today,
      billedOn: db.today,
    },
  ]);
  if (academy.tutoring) await createNoClassRow(db);
});

function createNoClassRow(db) {
  return db.run(
    `INSERT INTO ClassGroup (id, uuid, name, nameKey, days, startTime, endTime, active)
     VALUES (?, ?, '', '', '[]', '', '', 0) ON CONFLICT DO NOTHING`,
    [NO_CLASS_ID, uuid()],
  );
}

/** Changes the settings given, and keeps the rest. */
export const updateAcademy = defineWrite('owner', async (db, typed) => {
  const before = await readAcademy(db);
  const academy = parseInput(academySchema(before), { ...before, ...typed });
  await updateRows(db, 'Academy', [{ id: before.id, ...academy }]);
  if (academy.tutoring) await createNoClassRow(db);
  if (academy.country !== before.country) await updatePhoneKeys(db, academy.country);
});

/** Makes the next receipt number at least `next`. It never falls. */
export const raiseReceiptNumber = defineWrite('owner', async (db, next) => {
  await db.run('UPDATE Academy SET nextReceiptNo = $next WHERE nextReceiptNo < $next', { next });
});

async function updatePhoneKeys(db, country) {
  const students = await db.all('SELECT id, phone, phone2 FROM Student');
  const keys = students.map(({ id, phone, phone2 }) => ({
    id,
    phoneKey: internationalPhone(phone, country),
    phoneKey2: internationalPhone(phone2, country),
  }));
  await updateRows(db, 'Student', keys);
}

// The academy's own record: its name, fee settings and receipt counter.
import { v4 as uuid } from 'uuid';
import { updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { academySchema, onboardingSchema } from '../../rules/academy.js';
import { parseInput } from '../../rules/inputs.js';
import { internationalPhone } from '../../rules/phones.js';

/** Null until onboarding is done. */
export function readAcademy(db) {
  return db.first('SELECT * FROM Academy');
}

export const createAcademy = defineWrite(async (db, typed) => {
  await db.run(
    `INSERT INTO Academy (id, uuid, name, currency, feeDay, graceDays, lastUsedOn, billedOn)
     VALUES (1, $uuid, $name, $currency, $feeDay, $graceDays, $today, $today)`,
    { ...parseInput(onboardingSchema, typed), uuid: uuid(), today: db.today },
  );
});

/** Changes the settings given, and keeps the rest. */
export const updateAcademy = defineWrite(async (db, typed) => {
  const before = await readAcademy(db);
  const academy = parseInput(academySchema(before), { ...before, ...typed });
  await updateRows(db, 'Academy', [{ id: before.id, ...academy }]);
  if (academy.country !== before.country) await updatePhoneKeys(db, academy.country);
});

/** Makes the next receipt number at least `next`. It never falls. */
export async function raiseReceiptCounter(db, next) {
  await db.run('UPDATE Academy SET nextReceiptNo = $next WHERE nextReceiptNo < $next', { next });
}

export const raiseReceiptNumber = defineWrite(raiseReceiptCounter);

async function updatePhoneKeys(db, country) {
  const students = await db.all('SELECT id, phone, phone2 FROM Student');
  const keys = students.map(({ id, phone, phone2 }) => ({
    id,
    phoneKey: internationalPhone(phone, country),
    phoneKey2: internationalPhone(phone2, country),
  }));
  await updateRows(db, 'Student', keys);
}

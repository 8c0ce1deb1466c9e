// Each student's next fee and its class parts are stored, although their classes and discount give them.
import { inTransaction } from '../../db/connection.js';
import { SCHEMA_VERSION } from '../../db/migrate.js';
import { savePrices } from '../fees/feePlans.js';

/** Gives the ids of those whose price changed. Today's pricing can read only today's schema. */
export async function repairPrices(db, version, which = 'true') {
  if (version < SCHEMA_VERSION) return [];
  const students = await db.all(`SELECT id FROM Student WHERE ${which}`);
  return (
    await savePrices(
      db,
      students.map(({ id }) => id),
    )
  ).map(({ id }) => id);
}

export async function hasWrongPrice(db, version) {
  const tryMending = () => repairPrices(db, version, `status = 'active'`);
  return (await inTransaction(db, tryMending, { commit: false })).length > 0;
}

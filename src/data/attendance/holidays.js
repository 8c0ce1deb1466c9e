// Holidays: days on which a class does not meet, so that no register is asked for.
import { insertRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { groupBy } from '../../lib/lists.js';
import { daysFrom, holidaySchema } from '../../rules/attendance.js';
import { parseInput } from '../../rules/inputs.js';

/**
 * Marks the days from `first` to `last`, or `first` alone. With no `classIds` it is for every active
 * class. Gives the holidays that it added, each as `{ date, classId }`.
 */
export const markHoliday = defineWrite('desk', async (db, typed) => {
  const { first, last, classIds } = parseInput(holidaySchema, typed);
  const active = await db.all('SELECT id FROM ClassGroup WHERE active');
  const chosen = classIds.length > 0 ? classIds : active.map(({ id }) => id);
  const holidays = daysFrom(first, last ?? first).flatMap((date) =>
    chosen.map((classId) => ({ date, classId })),
  );
  return insertRows(db, 'Holiday', holidays, 'ON CONFLICT DO NOTHING RETURNING date, classId');
});

/** Takes back these `holidays`, each `{ date, classId }`. */
export const deleteHolidays = defineWrite('desk', async (db, holidays) => {
  await db.run(
    `DELETE FROM Holiday
     WHERE (date, classId) IN (SELECT value ->> 'date', value ->> 'classId' FROM json_each(?))`,
    [JSON.stringify(holidays)],
  );
});

/** Each day from `first` on that has any: its `date`, its `holidays`, and whether it is `forAll`. */
export async function readHolidaysFrom(db, first) {
  const rows = await db.all(
    `SELECT date, classId, name AS className, (SELECT sum(active) FROM ClassGroup) AS classes
     FROM Holiday CROSS JOIN ClassGroup ON id = classId
     WHERE date >= ? AND active ORDER BY date, startTime, id`,
    [first],
  );
  return [...groupBy(rows, ({ date }) => date)].map(([date, holidays]) => ({
    date,
    holidays,
    forAll: holidays.length === holidays[0].classes,
  }));
}

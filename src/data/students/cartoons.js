// The cartoons in use, so that a new student's seldom repeats a classmate's.
import { createCartoonPicker } from '../../rules/cartoons.js';
import { NO_CLASS_ID } from '../../rules/classes.js';

/** See `createCartoonPicker`. */
export async function readCartoonPicker(db) {
  return createCartoonPicker(
    await db.all(
      `SELECT coalesce(classId, ${NO_CLASS_ID}) AS classId, avatarIndex, count(*) AS count
       FROM Student LEFT JOIN Enrollment ON studentId = id
       WHERE status = 'active' AND photoUri IS NULL GROUP BY 1, 2`,
    ),
  );
}

/** The one that the next student admitted to these classes would get. */
export async function readDefaultCartoon(db, classIds) {
  return (await readCartoonPicker(db))(classIds);
}

// The cartoons in use, so that a new student's seldom repeats a classmate's.
import { cartoonDealer } from '../../rules/cartoons.js';
import { NO_CLASS_ID } from '../../rules/classes.js';

/** See `cartoonDealer`. */
export async function readCartoonDealer(db) {
  return cartoonDealer(
    await db.all(
      `SELECT coalesce(classId, ${NO_CLASS_ID}) AS classId, avatarIndex, count(*) AS count
       FROM Student LEFT JOIN Enrollment ON studentId = id
       WHERE status = 'active' AND photoUri IS NULL GROUP BY 1, 2`,
    ),
  );
}

/** The one that the next student admitted to these classes would get. */
export async function readDefaultCartoon(db, classIds) {
  return (await readCartoonDealer(db))(classIds);
}

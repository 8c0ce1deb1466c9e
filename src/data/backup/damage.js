// Telling damage to a database from every other kind of error.
import { Refusal } from '../../rules/refusal.js';

// What SQLite says of a damaged file. Any other error is the app's or the phone's.
const SQLITE_DAMAGE =
  /disk image is malformed|malformed database schema|not a database|unsupported file format/;

/** `check` names what found it. */
export function damageError(check, cause = new Error(`The database failed a check: ${check}`)) {
  return new Refusal('recordsDamaged', { check }, { cause });
}

export function damagedUnless(sound, check) {
  if (!sound) throw damageError(check);
}

export function isDamage(error) {
  return error.code === 'recordsDamaged' || SQLITE_DAMAGE.test(error.message);
}

/** Gives what `reading` does, or null if it meets damage. */
export function unlessDamaged(reading) {
  return reading.catch((error) => {
    if (isDamage(error)) return null;
    throw error;
  });
}

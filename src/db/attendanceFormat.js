// Attendance is most of the database, so its dates and marks are stored as small integers.

/** A mark is stored as its place in this list. */
export const STORED_MARKS = ['absent', 'present', 'leave'];

/** '2027-01-07' is stored as 20270107. */
export function packDay(day) {
  return Number(day.replace(/-/g, ''));
}

export function unpackDay(number) {
  return String(number).replace(/^(\d{4})(\d\d)/, '$1-$2-');
}

// Lets a new result share its unchanged parts with the last, so that what shows them is not redrawn.

const isPlain = (value) => value?.constructor === Object;

/** Equal to `next`, but made of the arrays and plain objects of `last` wherever they are equal. */
export function keepUnchanged(last, next) {
  const bothArrays = Array.isArray(last) && Array.isArray(next);
  if (!bothArrays && !(isPlain(last) && isPlain(next))) return next;
  const lastKeys = Object.keys(last);
  const entries = Object.entries(next).map(([key, value]) => [
    key,
    keepUnchanged(last[key], value),
  ]);
  const unchanged =
    entries.length === lastKeys.length &&
    entries.every(([key, value], index) => key === lastKeys[index] && value === last[key]);
  if (unchanged) return last;
  return bothArrays ? entries.map(([, value]) => value) : Object.fromEntries(entries);
}

// Sums and groups, which Hermes has no built-ins for.

export function sumBy(items, pick) {
  return items.reduce((total, item) => total + pick(item), 0);
}

/** A Map from each key to its items, both in the order met. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

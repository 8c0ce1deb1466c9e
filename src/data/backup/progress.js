// Progress through long work. A `report` takes the share done, from 0 to 1, and is awaited, which
// is the screen's chance to draw.

export function unreported() {}

/** The `report` for a step that takes the whole job from one share to another. */
export function stretch(report, from, to) {
  return (share) => report(from + (to - from) * share);
}

export async function eachReported(items, report, work) {
  for (const [index, item] of items.entries()) {
    await report(index / items.length);
    await work(item);
  }
  await report(1);
}

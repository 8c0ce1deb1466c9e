// Progress through long work. A `report` takes the share done, from 0 to 1, and is awaited, which
// is the screen's chance to draw.

const FEWEST_IN_BATCH = 50;
const MOST_BATCHES = 20;

export function ignoreProgress() {}

/** The `report` for a step that takes the whole job from one share to another. */
export function progressRange(report, from, to) {
  return (share) => report(from + (to - from) * share);
}

export async function eachWithProgress(items, report, work) {
  for (const [index, item] of items.entries()) {
    await report(index / items.length);
    await work(item);
  }
  await report(1);
}

/** Joins the lists that `work` gives for each batch of `items`. */
export async function inBatches(items, report, work) {
  const size = Math.max(FEWEST_IN_BATCH, Math.ceil(items.length / MOST_BATCHES));
  const results = [];
  for (let start = 0; start < items.length; start += size) {
    results.push(await work(items.slice(start, start + size)));
    await report(Math.min(1, (start + size) / items.length));
  }
  return results.flat();
}

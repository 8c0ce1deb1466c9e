// Long work in batches, so that its progress can be shown.

const FEWEST_IN_BATCH = 50;
const MOST_BATCHES = 20;

/** Joins the lists that `work` gives. `onProgress` gets the share done, and may be async. */
export async function inBatches(items, work, onProgress) {
  const size = Math.max(FEWEST_IN_BATCH, Math.ceil(items.length / MOST_BATCHES));
  const results = [];
  for (let start = 0; start < items.length; start += size) {
    results.push(await work(items.slice(start, start + size)));
    await onProgress?.(Math.min(1, (start + size) / items.length));
  }
  return results.flat();
}

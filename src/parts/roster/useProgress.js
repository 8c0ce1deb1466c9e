// How far a long job has got, for a screen that has to stay alive while it runs.
import { useState } from 'react';

/**
 * Gives `[percent, track]`; `percent` is null between jobs. `track(job)` runs `job(stage)`, where
 * `stage(from, to)` makes the `onProgress` for the part of the work between those percentages.
 */
export function useProgress() {
  const [percent, setPercent] = useState(null);

  function show(now) {
    setPercent(Math.round(now));
    // The work holds the thread, so the bar is drawn only if it pauses.
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  async function track(job) {
    try {
      await show(0);
      return await job((from, to) => (share) => show(from + (to - from) * share));
    } finally {
      setPercent(null);
    }
  }

  return [percent, track];
}
